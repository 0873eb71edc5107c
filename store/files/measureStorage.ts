import sumBy from 'lodash-es/sumBy';
import {
  CACHE_DIRECTORY,
  STORED_DIRECTORY,
  TEMPORARY_DIRECTORY,
} from '../../domain/files/paths';
import {collectPurgedRecords} from '../../domain/files/recentlyDeleted';
import {getFilePaths} from '../../domain/records/filePaths';
import {listTableRecords, type TableName} from '../../domain/records/tables';
import type {Task} from '../../domain/tasks/Task';
import type {AppThunk} from '../rootReducer';
import {selectDeletions} from './recentlyDeleted';

export type StorageCategory =
  'shows' | 'scouts' | 'fixtures' | 'files' | 'deleted' | 'other';
export type StorageUsage = Record<StorageCategory, number>;

const CATEGORIES: Record<TableName, StorageCategory> = {
  cues: 'shows',
  curves: 'fixtures',
  customModifiers: 'fixtures',
  customSymbols: 'shows',
  devices: 'other',
  effects: 'shows',
  fileItems: 'files',
  fixtureTypes: 'fixtures',
  folders: 'files',
  palettes: 'shows',
  patchEntries: 'shows',
  photometricProfiles: 'fixtures',
  plots: 'shows',
  presets: 'shows',
  scoutBlocks: 'scouts',
  scouts: 'scouts',
  shows: 'shows',
};

/** Returns bytes by category. A record counts as the length of its JSON, and a shared file counts once. */
export function measureStorage(task: Task): AppThunk<Promise<StorageUsage>> {
  return async (_dispatch, getState, {fileStore}) => {
    const listings = await Promise.all(
      [STORED_DIRECTORY, CACHE_DIRECTORY, TEMPORARY_DIRECTORY].map(directory =>
        fileStore.listFiles(directory),
      ),
    );
    const uncountedFiles = new Map(
      listings.flat().map(file => [file.path, file]),
    );
    const {tables} = getState().records;
    const roots = selectDeletions(getState()).flatMap(({records}) => records);
    const deleted = collectPurgedRecords(tables, roots);
    const deletedRecords = new Set(deleted.map(({record}) => record));
    const kept = listTableRecords(tables).filter(
      ({record}) => !deletedRecords.has(record),
    );

    const usage = {
      shows: 0,
      scouts: 0,
      fixtures: 0,
      files: 0,
      deleted: 0,
      other: 0,
    };
    for (const {tableName, record} of [...kept, ...deleted]) {
      const category = deletedRecords.has(record)
        ? 'deleted'
        : CATEGORIES[tableName];
      usage[category] += JSON.stringify(record).length;
      for (const path of getFilePaths(record)) {
        usage[category] += uncountedFiles.get(path)?.sizeBytes ?? 0;
        uncountedFiles.delete(path);
      }
      await task.yieldIfDue();
    }
    usage.other += sumBy([...uncountedFiles.values()], file => file.sizeBytes);
    return usage;
  };
}
