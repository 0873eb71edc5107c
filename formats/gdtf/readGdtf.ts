import type {FixtureType} from '../../domain/fixtures/FixtureType';
import {ImportError} from '../../domain/imports/ImportError';
import {deriveId} from '../../domain/records/deriveId';
import {createSubtask, type Task} from '../../domain/tasks/Task';
import type {FileStore} from '../../services/FileStore';
import {requireEntry} from '../archive/Archive';
import {openArchive} from '../archive/openArchive';
import {readXmlEntry} from '../xml/readXml';
import {findChild, listChildren} from '../xml/XmlElement';
import {isPlaceholder} from './isPlaceholder';
import {readPhysicalData} from './physicalData';
import {readModes} from './readModes';

export const GDTF_ENTRY_NAME = 'description.xml';

const SKIPPED_NAMES = new Set([
  'AttributeDefinitions',
  'CRIs',
  'DMXProfiles',
  'Emitters',
  'Filters',
  'FTMacros',
  'Models',
  'Protocols',
  'Wheels',
]);
const XML_PROGRESS_SHARE = 0.85;

/**
 * Reads the .gdtf file at path, which becomes the result's filePath. The id
 * depends only on the description, so a second import gives the same id.
 * Throws ImportError.
 */
export async function readGdtf(
  fileStore: FileStore,
  path: string,
  task: Task,
): Promise<FixtureType> {
  const archive = await openArchive(fileStore, path, task);
  const entry = requireEntry(archive, GDTF_ENTRY_NAME);
  const root = await readXmlEntry(
    archive,
    entry,
    createSubtask(task, 0, XML_PROGRESS_SHARE),
    {skippedNames: SKIPPED_NAMES},
  );
  const fixture = findChild(root, 'FixtureType');
  if (!fixture) {
    throw new ImportError({
      kind: 'invalidContent',
      detail: `${GDTF_ENTRY_NAME} has no FixtureType`,
    });
  }
  const {modes, channelDefinitions} = await readModes(
    fixture,
    createSubtask(task, XML_PROGRESS_SHARE, 1),
  );
  const getText = (name: string) => fixture.attributes[name]?.trim() ?? '';
  const gdtfUuid = getText('FixtureTypeID').toLowerCase();
  const revisions = listChildren(
    findChild(fixture, 'Revisions'),
    'Revision',
  ).map(({attributes}) => attributes.Text?.trim() ?? '');
  return {
    id: deriveId(`gdtf/${gdtfUuid}/${entry.sizeBytes}/${entry.checksum}`),
    updatedAt: 0,
    deletedAt: null,
    gdtfUuid,
    libraryRevisionId: null,
    manufacturer: getText('Manufacturer'),
    name: getText('Name') || getText('LongName'),
    longName: getText('LongName'),
    revision: revisions.at(-1) ?? '',
    source: isPlaceholder(fixture, revisions) ? 'placeholder' : 'file',
    modes,
    channelDefinitions,
    ...readPhysicalData(fixture),
    filePath: path,
    favorite: false,
    downloadedAt: 0,
  };
}
