import {createTemporaryPath} from '../../domain/files/paths';
import type {FixtureType} from '../../domain/fixtures/FixtureType';
import type {ShowContents} from '../../domain/imports/ShowContents';
import type {Task} from '../../domain/tasks/Task';
import type {FileStore} from '../../services/FileStore';
import {createEntryNamer} from '../archive/createEntryNamer';
import {writeArchive, type ArchiveSource} from '../archive/writeArchive';
import {getGdtfStem} from '../gdtf/getGdtfStem';
import {writeGdtf} from '../gdtf/writeGdtf';
import {formatXmlInSteps} from '../xml/writeXml';
import {createPlacementFinder} from './plotPlacements';
import {SCENE_ENTRY_NAME} from './readScene';
import {createSceneElement} from './writeScene';

/** An imported file is embedded unchanged. A generic or custom type gets a new one. */
async function getGdtfPath(
  fileStore: FileStore,
  fixtureType: FixtureType,
): Promise<string> {
  if (fixtureType.filePath) {
    return fixtureType.filePath;
  }
  const path = createTemporaryPath('gdtf');
  await fileStore.writeFile(path, writeGdtf(fixtureType));
  return path;
}

/** Writes the patch of a show, with its fixture files, as MVR 1.6. */
export async function writeMvr(
  fileStore: FileStore,
  path: string,
  {contents, appVersion}: {contents: ShowContents; appVersion: string},
  task: Task,
): Promise<void> {
  const {show, patchEntries, fixtureTypes, plots} = contents;
  const patchedTypeIds = new Set(
    patchEntries.map(entry => entry.fixtureTypeId),
  );
  const createEntryName = createEntryNamer();
  const sourcesByTypeId = new Map<string | null, ArchiveSource>();
  for (const fixtureType of fixtureTypes.filter(({id}) =>
    patchedTypeIds.has(id),
  )) {
    sourcesByTypeId.set(fixtureType.id, {
      name: createEntryName(getGdtfStem(fixtureType), 'gdtf'),
      sourcePath: await getGdtfPath(fileStore, fixtureType),
    });
  }
  await task.yieldIfDue();
  const getPlacement = createPlacementFinder(plots, patchEntries);
  await task.yieldIfDue();
  const root = await createSceneElement(
    {
      showId: show.id,
      patchEntries,
      providerVersion: appVersion,
      getPlacement,
      getGdtfSpec: ({fixtureTypeId, missingTypeName}) =>
        sourcesByTypeId.get(fixtureTypeId)?.name ??
        (missingTypeName && `${missingTypeName}.gdtf`),
    },
    task,
  );
  const scene = {
    name: SCENE_ENTRY_NAME,
    text: await formatXmlInSteps(root, task),
  };
  await writeArchive(
    fileStore,
    path,
    [scene, ...sourcesByTypeId.values()],
    task,
  );
}
