import uniqBy from 'lodash-es/uniqBy';
import {findMode} from '../../domain/fixtures/FixtureType';
import {
  createShowContents,
  type ImportedShow,
} from '../../domain/imports/ShowContents';
import {
  createPatchEntry,
  createShow,
  type PatchEntry,
} from '../../domain/patch/records';
import {mapInSteps} from '../../domain/tasks/mapInSteps';
import type {Task} from '../../domain/tasks/Task';
import {
  getGroupKey,
  getListedTitle,
  type TypeMatch,
  type TypeMatches,
} from './matchTypes';
import type {ListRow} from './readListRows';

function convertRow(
  row: ListRow,
  match: TypeMatch | undefined,
): Partial<PatchEntry> {
  const modeName = match?.modeName ?? row.listedType.modeName;
  const breaks = findMode(match?.fixtureType, modeName)?.breaks ?? [];
  const hasEnoughBreaks = row.addresses.length <= breaks.length;
  return {
    ...row.fields,
    fixtureTypeId: match?.fixtureType.id ?? null,
    missingTypeName: match ? '' : getListedTitle(row.listedType),
    modeName,
    addresses: row.addresses.map((address, index) => ({
      dmxBreak: hasEnoughBreaks ? breaks[index].dmxBreak : index + 1,
      ...address,
    })),
  };
}

/** Builds a new show from the rows of a patch list and the types chosen for them. */
export async function createListShow(
  {name, rows, matches}: {name: string; rows: ListRow[]; matches: TypeMatches},
  task: Task,
): Promise<ImportedShow> {
  const show = createShow({name});
  const usedMatches = new Set<TypeMatch | undefined>();
  const patchEntries = await mapInSteps(rows, task, (row, sortIndex) => {
    const match = matches[getGroupKey(row.listedType)];
    usedMatches.add(match);
    return createPatchEntry({
      ...convertRow(row, match),
      showId: show.id,
      sortIndex,
    });
  });
  const fixtureTypes = uniqBy(
    [...usedMatches].flatMap(match => match?.fixtureType ?? []),
    'id',
  );
  return {
    contents: createShowContents({show, patchEntries, fixtureTypes}),
    unreadableFiles: [],
  };
}
