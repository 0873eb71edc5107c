import sortBy from 'lodash-es/sortBy';
import uniq from 'lodash-es/uniq';
import uniqBy from 'lodash-es/uniqBy';
import {
  findMode,
  type FixtureMode,
  type FixtureType,
} from '../../domain/fixtures/FixtureType';
import {
  createShowContents,
  type ImportedShow,
} from '../../domain/imports/ShowContents';
import {parseAddress} from '../../domain/patch/address';
import {
  createPatchEntry,
  createShow,
  type BreakAddress,
  type PatchEntry,
} from '../../domain/patch/records';
import {createPlotFromPatch} from '../../domain/plot/createPlotFromPatch';
import {mapInSteps} from '../../domain/tasks/mapInSteps';
import {createSubtask, type Task} from '../../domain/tasks/Task';
import type {Archive} from '../archive/Archive';
import {createPlacement} from './placement';
import {readEmbeddedTypes} from './readEmbeddedTypes';
import {readScene, type SceneFixture} from './readScene';

const SCENE_PROGRESS_SHARE = 0.25;

/** Exporters write 0 or None for a fixture that has no number. */
function parseNumberText(text: string): string {
  return text.trim().replace(/^(0|None)$/, '');
}

function resolveAddresses(
  fixture: SceneFixture,
  mode: FixtureMode | undefined,
): BreakAddress[] {
  const breakNumbers = mode?.breaks.map(({dmxBreak}) => dmxBreak) ?? [];
  const patched = fixture.addresses.flatMap(({breakIndex, text}) => {
    const address = parseAddress(text);
    return address ? [{breakIndex, address}] : [];
  });
  // For a mode with breaks 1 and 4, the second address can have index 3 or index 1.
  const isIndexedByNumber = patched.every(({breakIndex}) =>
    breakNumbers.includes(breakIndex + 1),
  );
  const addresses = patched.map(({breakIndex, address}) => ({
    dmxBreak:
      (isIndexedByNumber ? undefined : breakNumbers[breakIndex]) ??
      breakIndex + 1,
    ...address,
  }));
  return addresses.length > 1
    ? sortBy(uniqBy(addresses, 'dmxBreak'), 'dmxBreak')
    : addresses;
}

function convertFixture(
  fixture: SceneFixture,
  fixtureType: FixtureType | undefined,
): Partial<PatchEntry> {
  return {
    fixtureTypeId: fixtureType?.id ?? null,
    missingTypeName: fixtureType
      ? ''
      : fixture.gdtfSpec.trim().replace(/\.gdtf$/i, ''),
    modeName: fixture.modeName,
    addresses: resolveAddresses(
      fixture,
      findMode(fixtureType, fixture.modeName),
    ),
    fixtureNumber: parseNumberText(fixture.fixtureId),
    label: fixture.name,
    positionName: fixture.positionName,
    unitNumber: parseNumberText(fixture.unitNumber),
    notes: fixture.purpose.trim(),
    placement: createPlacement(fixture),
  };
}

/** Reads an MVR archive as a new show with a plot of its fixtures. Throws ImportError. */
export async function readMvr(
  archive: Archive,
  showName: string,
  task: Task,
): Promise<ImportedShow> {
  const fixtures = await readScene(
    archive,
    createSubtask(task, 0, SCENE_PROGRESS_SHARE),
  );
  const {typesBySpec, unreadableFiles} = await readEmbeddedTypes(
    archive,
    uniq(fixtures.map(({gdtfSpec}) => gdtfSpec)),
    createSubtask(task, SCENE_PROGRESS_SHARE, 1),
  );
  const show = createShow({name: showName});
  const patchEntries = await mapInSteps(fixtures, task, (fixture, sortIndex) =>
    createPatchEntry({
      ...convertFixture(fixture, typesBySpec.get(fixture.gdtfSpec)),
      showId: show.id,
      sortIndex,
    }),
  );
  const fixtureTypes = uniqBy(
    [...typesBySpec.values()].filter(type => type !== undefined),
    'id',
  );
  await task.yieldIfDue();
  const plot = createPlotFromPatch(show, patchEntries, fixtureTypes);
  return {
    contents: createShowContents({
      show,
      patchEntries,
      fixtureTypes,
      plots: plot ? [plot] : [],
    }),
    unreadableFiles,
  };
}
