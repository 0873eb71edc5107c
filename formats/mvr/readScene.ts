import {ImportError} from '../../domain/imports/ImportError';
import {MAX_FIXTURE_COUNT} from '../../domain/patch/Patch';
import type {Task} from '../../domain/tasks/Task';
import {requireEntry, type Archive} from '../archive/Archive';
import {readXmlEntry} from '../xml/readXml';
import {
  findChild,
  getChildText,
  listChildren,
  type XmlElement,
} from '../xml/XmlElement';
import {
  composeMatrices,
  IDENTITY_MATRIX,
  parseMatrix,
  type Matrix,
} from './matrix';

export const SCENE_ENTRY_NAME = 'GeneralSceneDescription.xml';

const SKIPPED_NAMES = new Set([
  'Alignments',
  'Connections',
  'CustomCommands',
  'Geometries',
  'Mappings',
  'Overwrites',
  'Symdef',
  'UserData',
]);

/** A Fixture element, with its text verbatim. */
export interface SceneFixture {
  uuid: string;
  name: string;
  fixtureId: string;
  numericFixtureId: string;
  /** The fixture whose number this one shares. Empty for most. */
  multipatchUuid: string;
  unitNumber: string;
  purpose: string;
  gdtfSpec: string;
  modeName: string;
  /** breakIndex counts from 0. */
  addresses: {breakIndex: number; text: string}[];
  positionName: string;
  layerName: string;
  /** In world space. */
  matrix: Matrix;
}

function readAddresses(fixture: XmlElement): SceneFixture['addresses'] {
  return listChildren(findChild(fixture, 'Addresses'), 'Address').map(
    ({attributes, text}) => ({
      breakIndex: Math.max(0, parseInt(attributes.break ?? '', 10) || 0),
      text,
    }),
  );
}

function readPositionNames(scene: XmlElement | undefined) {
  return new Map(
    listChildren(findChild(scene, 'AUXData'), 'Position').map(
      ({attributes}) => [attributes.uuid?.toLowerCase(), attributes.name],
    ),
  );
}

/** Lists the fixtures of an MVR archive in document order. Throws ImportError. */
export async function readScene(
  archive: Archive,
  task: Task,
): Promise<SceneFixture[]> {
  const root = await readXmlEntry(
    archive,
    requireEntry(archive, SCENE_ENTRY_NAME),
    task,
    {
      skippedNames: SKIPPED_NAMES,
    },
  );
  const scene = findChild(root, 'Scene');
  if (!scene) {
    throw new ImportError({
      kind: 'invalidContent',
      detail: `${SCENE_ENTRY_NAME} has no Scene`,
    });
  }
  const positionNames = readPositionNames(scene);
  const fixtures: SceneFixture[] = [];

  function addFixture(element: XmlElement, layerName: string, matrix: Matrix) {
    if (fixtures.length === MAX_FIXTURE_COUNT) {
      throw new ImportError({kind: 'tooManyFixtures'});
    }
    const positionUuid = getChildText(element, 'Position').trim().toLowerCase();
    fixtures.push({
      uuid: element.attributes.uuid ?? '',
      name: element.attributes.name ?? '',
      fixtureId: getChildText(element, 'FixtureID'),
      numericFixtureId: getChildText(element, 'FixtureIDNumeric'),
      multipatchUuid: element.attributes.multipatch ?? '',
      unitNumber: getChildText(element, 'UnitNumber'),
      purpose: getChildText(element, 'Function'),
      gdtfSpec: getChildText(element, 'GDTFSpec'),
      modeName: getChildText(element, 'GDTFMode'),
      addresses: readAddresses(element),
      positionName: positionNames.get(positionUuid) ?? '',
      layerName,
      matrix,
    });
  }

  async function visitElement(
    element: XmlElement,
    layerName: string,
    parentMatrix: Matrix,
  ) {
    const children = findChild(element, 'ChildList')?.children ?? [];
    const isFixture = element.name === 'Fixture';
    await task.yieldIfDue();
    if (!isFixture && children.length === 0) {
      return;
    }
    const matrix = composeMatrices(
      parentMatrix,
      parseMatrix(getChildText(element, 'Matrix')),
    );
    if (isFixture) {
      addFixture(element, layerName, matrix);
    }
    for (const child of children) {
      await visitElement(child, layerName, matrix);
    }
  }

  for (const layer of listChildren(findChild(scene, 'Layers'), 'Layer')) {
    await visitElement(layer, layer.attributes.name ?? '', IDENTITY_MATRIX);
  }
  return fixtures;
}
