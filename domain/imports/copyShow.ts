import {copyConsoleRecords} from '../console/copyConsoleRecords';
import {copyPlots, type PlotIdMaps} from '../plot/copyPlots';
import {createRecordFields} from '../records/StoredRecord';
import type {OwnedRecords} from './ShowContents';

/** Replacement ids of shared records. An id that a map lacks is kept. */
type SharedIdMaps = Pick<PlotIdMaps, 'fixtureTypeIds' | 'customSymbolIds'>;

/** Gives a show and its records new ids, and remaps every reference between them. */
export function copyShow(
  records: OwnedRecords,
  sharedIdMaps: SharedIdMaps = {},
): OwnedRecords {
  const show = {...records.show, ...createRecordFields()};
  const patchEntryIds = new Map<string, string>();
  const patchEntries = records.patchEntries.map(entry => {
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
