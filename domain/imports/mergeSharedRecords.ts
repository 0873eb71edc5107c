import type {FixtureType} from '../fixtures/FixtureType';
import type {CustomSymbol} from '../plot/records';
import {deriveId} from '../records/deriveId';
import type {StoredRecord} from '../records/StoredRecord';
import type {RecordTables} from '../records/tables';
import type {SharedRecords} from './ShowContents';

/** getContent returns what must be equal for a stored record to stand in for an imported one. */
function mergeTable<Item extends StoredRecord>(
  importedRecords: readonly Item[],
  table: Record<string, Item | undefined>,
  getContent: (record: Item) => string,
) {
  const records: Item[] = [];
  const ids = new Map<string, string>();
  for (const imported of importedRecords) {
    const sameIdRecord = table[imported.id];
    const isConflict =
      sameIdRecord && getContent(sameIdRecord) !== getContent(imported);
    const id = isConflict
      ? deriveId(imported.id + getContent(imported))
      : imported.id;
    const stored = table[id];
    if (stored?.deletedAt !== null) {
      records.push({...(stored ?? imported), id, deletedAt: null});
    }
    ids.set(imported.id, id);
  }
  return {records, ids};
}

function getTypeContent({
  filePath,
  modes,
  channelDefinitions,
}: FixtureType): string {
  // The id of a type with a file already depends on its content.
  return filePath ? '' : JSON.stringify([modes, channelDefinitions]);
}

function getSymbolContent({
  svg,
  widthMeters,
  lengthMeters,
}: CustomSymbol): string {
  return JSON.stringify([svg, widthMeters, lengthMeters]);
}

/**
 * Returns the shared records to save, and their replacement ids. A stored
 * record is never overwritten: a different version of it gets its own id.
 */
export function mergeSharedRecords(
  imported: SharedRecords,
  tables: RecordTables,
) {
  const types = mergeTable(
    imported.fixtureTypes,
    tables.fixtureTypes,
    getTypeContent,
  );
  const symbols = mergeTable(
    imported.customSymbols,
    tables.customSymbols,
    getSymbolContent,
  );
  const devices = mergeTable(imported.devices, tables.devices, () => '');
  return {
    records: {
      fixtureTypes: types.records,
      customSymbols: symbols.records,
      devices: devices.records,
    },
    idMaps: {fixtureTypeIds: types.ids, customSymbolIds: symbols.ids},
  };
}
