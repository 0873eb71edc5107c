import {copyConsoleRecords} from '../console/copyConsoleRecords';
import type {PatchEntry} from '../patch/records';
import {copyPlots, type PlotIdMaps} from '../plot/copyPlots';
import {createRecordFields} from '../records/StoredRecord';
import {mapInSteps} from '../tasks/mapInSteps';
import type {Task} from '../tasks/Task';
import type {OwnedRecords} from './ShowContents';

/** Replacement ids of shared records. An id that a map lacks is kept. */
type SharedIdMaps = Pick<PlotIdMaps, 'fixtureTypeIds' | 'customSymbolIds'>;

function createShowCopier(records: OwnedRecords, sharedIdMaps: SharedIdMaps) {
  const show = {...records.show, ...createRecordFields()};
  const patchEntryIds = new Map<string, string>();

  function copyEntry(entry: PatchEntry): PatchEntry {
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
  }

  /** Copies the records that refer to patchEntries, the results of copyEntry. */
  function finishCopy(patchEntries: PatchEntry[]): OwnedRecords {
    return {
      show,
      patchEntries,
      ...copyConsoleRecords(records, show.id, patchEntryIds),
      plots: copyPlots(records.plots, {
        ...sharedIdMaps,
        showId: show.id,
        patchEntryIds,
      }),
    };
  }

  return {copyEntry, finishCopy};
}

/** Gives a show and its records new ids, and remaps every reference between them. */
export function copyShow(records: OwnedRecords): OwnedRecords {
  const {copyEntry, finishCopy} = createShowCopier(records, {});
  return finishCopy(records.patchEntries.map(copyEntry));
}

/** As copyShow, and also remaps the references to shared records. */
export async function copyShowInSteps(
  records: OwnedRecords,
  sharedIdMaps: SharedIdMaps,
  task: Task,
): Promise<OwnedRecords> {
  const {copyEntry, finishCopy} = createShowCopier(records, sharedIdMaps);
  const patchEntries = await mapInSteps(records.patchEntries, task, copyEntry);
  await task.yieldIfDue();
  return finishCopy(patchEntries);
}
