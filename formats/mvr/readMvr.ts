import uniq from 'lodash-es/uniq';
import uniqBy from 'lodash-es/uniqBy';
import {findMode, type FixtureType} from '../../domain/fixtures/FixtureType';
import {
  createShowContents,
  type ImportedShow,
} from '../../domain/imports/ShowContents';
import {
  createPatchEntry,
  createShow,
  type PatchEntry,
} from '../../domain/patch/records';
import {createPlotFromPatch} from '../../domain/plot/createPlotFromPatch';
import {mapInSteps} from '../../domain/tasks/mapInSteps';
import {createSubtask, type Task} from '../../domain/tasks/Task';
import type {Archive} from '../archive/Archive';
import {createPlacement} from './placement';
import {readEmbeddedTypes} from './readEmbeddedTypes';
import {readScene, type SceneFixture} from './readScene';
import {resolveAddresses} from './resolveAddresses';

const SCENE_PROGRESS_SHARE = 0.25;

/** Exporters write 0 or None for a fixture that has no number. */
function parseNumberText(text: string): string {
  return text.trim().replace(/^(0|None)$/, '');
}

function getOwnNumber(fixture: SceneFixture | undefined): string {
  return fixture
    ? parseNumberText(fixture.fixtureId) ||
        parseNumberText(fixture.numericFixtureId)
    : '';
}

/** A multipatched fixture has no number of its own, and takes that of the fixture it names. */
function createNumberFinder(fixtures: SceneFixture[]) {
  const fixturesByUuid = new Map(
    fixtures
      .filter(({uuid}) => uuid)
      .map(fixture => [fixture.uuid.toLowerCase(), fixture]),
  );
  return (fixture: SceneFixture) =>
    getOwnNumber(fixture) ||
    getOwnNumber(fixturesByUuid.get(fixture.multipatchUuid.toLowerCase()));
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
  const findNumber = createNumberFinder(fixtures);
  const patchEntries = await mapInSteps(fixtures, task, (fixture, sortIndex) =>
    createPatchEntry({
      ...convertFixture(fixture, typesBySpec.get(fixture.gdtfSpec)),
      fixtureNumber: findNumber(fixture),
      showId: show.id,
      sortIndex,
    }),
  );
  const fixtureTypes = uniqBy(
    [...typesBySpec.values()].filter(type => type !== undefined),
    'id',
  );
  const plot = await createPlotFromPatch(
    show,
    patchEntries,
    fixtureTypes,
    task,
  );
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
