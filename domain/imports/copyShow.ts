import {copyConsoleRecords} from '../console/copyConsoleRecords';
import {copyPlots, type PlotIdMaps} from '../plot/copyPlots';
import {createRecordFields} from '../records/StoredRecord';
import {mapInSteps} from '../tasks/mapInSteps';
import type {Task} from '../tasks/Task';
import type {OwnedRecords} from './ShowContents';

/** Replacement ids of shared records. An id that a map lacks is kept. */
type SharedIdMaps = Pick<PlotIdMaps, 'fixtureTypeIds' | 'customSymbolIds'>;

/** Gives a show and its records new ids, and remaps every reference between them. */
export async function copyShow(
  records: OwnedRecords,
  task: Task,
  sharedIdMaps: SharedIdMaps = {},
): Promise<OwnedRecords> {
  const show = {...records.show, ...createRecordFields()};
  const patchEntryIds = new Map<string, string>();
  const patchEntries = await mapInSteps(records.patchEntries, task, entry => {
    const copy = {
      ...entry,
      ...createRecordFields(),
      showId: show.id,
      fixtureTypeId:
        sharedIdMaps.fixtureTypeIds?.get(entry.fixtureTypeId ?? '') ??
        entry.fixtureTypeId,
    };
    patchEntryIds.set(entry.id, copy.id);
    return copy;
  });
  await task.yieldIfDue();
  const consoleRecords = copyConsoleRecords(records, show.id, patchEntryIds);
  await task.yieldIfDue();
  const plots = copyPlots(records.plots, {
    ...sharedIdMaps,
    showId: show.id,
    patchEntryIds,
  });
  return {show, patchEntries, ...consoleRecords, plots};
}
