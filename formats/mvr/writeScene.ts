import groupBy from 'lodash-es/groupBy';
import uniq from 'lodash-es/uniq';
import {getAbsoluteAddress} from '../../domain/patch/address';
import type {FixturePlacement, PatchEntry} from '../../domain/patch/records';
import {deriveId} from '../../domain/records/deriveId';
import {mapInSteps} from '../../domain/tasks/mapInSteps';
import type {Task} from '../../domain/tasks/Task';
import {createElement} from '../xml/writeXml';
import type {XmlElement} from '../xml/XmlElement';
import {formatMatrix, IDENTITY_MATRIX} from './matrix';
import {createPlacementMatrix} from './placement';
import {DEFAULT_LAYER_NAME} from './plotPlacements';

const PROVIDER_NAME = 'Trimheight';

/** MVR forbids the UUID of all zeros. */
const UUID_PATTERN = /^(?![0-]+$)[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

interface Scene {
  showId: string;
  patchEntries: readonly PatchEntry[];
  providerVersion: string;
  getGdtfSpec(entry: PatchEntry): string;
  getPlacement(entry: PatchEntry): FixturePlacement | null;
}

/** The schema allows only an integer, where 0 means none. */
function formatInteger(text: string): string {
  return /^\d{1,9}$/.test(text) ? text : '0';
}

/** Returns a function that gives each fixture a UUID that is unique, and the same in every export. */
function createUuidAssigner() {
  const usedUuids = new Set<string>();
  return ({id, placement}: PatchEntry): string => {
    const uuid =
      [placement?.source?.uuid ?? '', id].find(
        candidate =>
          UUID_PATTERN.test(candidate) &&
          !usedUuids.has(candidate.toLowerCase()),
      ) ?? deriveId(id);
    usedUuids.add(uuid.toLowerCase());
    return uuid;
  };
}

function createFixtureElement(
  entry: PatchEntry,
  placement: FixturePlacement | null,
  links: {uuid: string; gdtfSpec: string; positionUuid: string | undefined},
): XmlElement {
  const texts = {
    Matrix: formatMatrix(
      placement ? createPlacementMatrix(placement) : IDENTITY_MATRIX,
    ),
    GDTFSpec: links.gdtfSpec,
    GDTFMode: entry.modeName,
    Position: links.positionUuid,
    Function: entry.notes || undefined,
    FixtureID: entry.fixtureNumber,
    FixtureIDNumeric: formatInteger(entry.fixtureNumber),
    UnitNumber: formatInteger(entry.unitNumber),
  };
  // Absolute addresses, because the dotted form fails the schema and breaks some consoles.
  const addresses = entry.addresses.map(address =>
    createElement(
      'Address',
      {break: address.dmxBreak - 1},
      `${getAbsoluteAddress(address)}`,
    ),
  );
  return createElement('Fixture', {uuid: links.uuid, name: entry.label}, [
    ...Object.entries(texts).flatMap(([name, text]) =>
      text === undefined ? [] : createElement(name, {}, text),
    ),
    createElement('Addresses', {}, addresses),
  ]);
}

/** Builds the root element of an MVR 1.6 scene. */
export async function createSceneElement(
  scene: Scene,
  task: Task,
): Promise<XmlElement> {
  const {showId, patchEntries} = scene;
  const positionUuids = new Map(
    uniq(patchEntries.map(entry => entry.positionName))
      .filter(Boolean)
      .map(name => [name, deriveId(`${showId}/position/${name}`)]),
  );
  const assignUuid = createUuidAssigner();
  const fixtures = await mapInSteps(patchEntries, task, entry => ({
    layerName: entry.placement?.layerName ?? DEFAULT_LAYER_NAME,
    element: createFixtureElement(entry, scene.getPlacement(entry), {
      uuid: assignUuid(entry),
      gdtfSpec: scene.getGdtfSpec(entry),
      positionUuid: positionUuids.get(entry.positionName),
    }),
  }));
  const fixturesByLayer = groupBy(fixtures, 'layerName');
  const layers = uniq(fixtures.map(({layerName}) => layerName)).map(name =>
    createElement('Layer', {uuid: deriveId(`${showId}/layer/${name}`), name}, [
      createElement(
        'ChildList',
        {},
        fixturesByLayer[name].map(({element}) => element),
      ),
    ]),
  );
  const positions = [...positionUuids].map(([name, uuid]) =>
    createElement('Position', {uuid, name}),
  );
  return createElement(
    'GeneralSceneDescription',
    {
      verMajor: 1,
      verMinor: 6,
      provider: PROVIDER_NAME,
      providerVersion: scene.providerVersion,
    },
    [
      createElement('Scene', {}, [
        createElement('AUXData', {}, positions),
        createElement('Layers', {}, layers),
      ]),
    ],
  );
}
