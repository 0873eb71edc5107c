import type {Cue, Effect, Palette, Preset} from '../console/records';
import type {Curve} from '../curves/records';
import type {FileItem, Folder} from '../files/records';
import type {FixtureType} from '../fixtures/FixtureType';
import type {Device} from '../network/records';
import type {PatchEntry, Show} from '../patch/records';
import type {CustomModifier, PhotometricProfile} from '../photometrics/records';
import type {CustomSymbol, Plot} from '../plot/records';
import type {Scout, ScoutBlock} from '../scout/records';
import type {StoredRecord} from './StoredRecord';

export interface RecordTypes {
  cues: Cue;
  curves: Curve;
  customModifiers: CustomModifier;
  customSymbols: CustomSymbol;
  devices: Device;
  effects: Effect;
  fileItems: FileItem;
  fixtureTypes: FixtureType;
  folders: Folder;
  palettes: Palette;
  patchEntries: PatchEntry;
  photometricProfiles: PhotometricProfile;
  plots: Plot;
  presets: Preset;
  scoutBlocks: ScoutBlock;
  scouts: Scout;
  shows: Show;
}

export type TableName = keyof RecordTypes;

/** Records by id, including those in Recently Deleted. */
export type RecordTable<Name extends TableName> = Record<
  string,
  RecordTypes[Name]
>;

export type RecordTables = {[Name in TableName]: RecordTable<Name>};

/** Records of any tables that are saved or deleted in one step. */
export type RecordBatch = {[Name in TableName]?: readonly RecordTypes[Name][]};

export interface RecordReference {
  tableName: TableName;
  id: string;
}

/** What remains of a purged record, so that sync never brings it back. */
export interface Tombstone extends RecordReference {
  updatedAt: number;
  /** Present when the record was purged only because it was inside the record with this key. */
  parentKey?: string;
}

export function createEmptyTables(): RecordTables {
  return {
    cues: {},
    curves: {},
    customModifiers: {},
    customSymbols: {},
    devices: {},
    effects: {},
    fileItems: {},
    fixtureTypes: {},
    folders: {},
    palettes: {},
    patchEntries: {},
    photometricProfiles: {},
    plots: {},
    presets: {},
    scoutBlocks: {},
    scouts: {},
    shows: {},
  };
}

export const TABLE_NAMES = Object.keys(createEmptyTables()) as TableName[];

/** Returns a key that is unique across all tables. */
export function getRecordKey({tableName, id}: RecordReference): string {
  return `${tableName}/${id}`;
}

export function parseRecordKey(key: string): RecordReference {
  const slashIndex = key.indexOf('/');
  return {
    tableName: key.slice(0, slashIndex) as TableName,
    id: key.slice(slashIndex + 1),
  };
}

export interface TableRecord {
  tableName: TableName;
  record: StoredRecord;
}

export function listBatchRecords(batch: RecordBatch): TableRecord[] {
  return TABLE_NAMES.flatMap(tableName =>
    (batch[tableName] ?? []).map(record => ({tableName, record})),
  );
}

/** The inverse of listBatchRecords. Each record must have its table's type. */
export function createBatch(tableRecords: readonly TableRecord[]): RecordBatch {
  const batch: Partial<Record<TableName, StoredRecord[]>> = {};
  for (const {tableName, record} of tableRecords) {
    (batch[tableName] ??= []).push(record);
  }
  return batch as RecordBatch;
}

export function mergeBatches(...batches: RecordBatch[]): RecordBatch {
  return createBatch(batches.flatMap(listBatchRecords));
}

/** Lists every record, including those in Recently Deleted. */
export function listTableRecords(tables: RecordTables): TableRecord[] {
  return TABLE_NAMES.flatMap(tableName =>
    Object.values<StoredRecord>(tables[tableName]).map(record => ({
      tableName,
      record,
    })),
  );
}
