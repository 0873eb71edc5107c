import {ImportError} from '../../domain/imports/ImportError';
import {
  createShowContents,
  type ShowContents,
} from '../../domain/imports/ShowContents';
import {MAX_FIXTURE_COUNT} from '../../domain/patch/Patch';
import type {Show} from '../../domain/patch/records';
import type {StoredRecord} from '../../domain/records/StoredRecord';
import {
  createBatch,
  getRecordKey,
  type TableRecord,
} from '../../domain/records/tables';
import {createSubtask, type Task} from '../../domain/tasks/Task';
import {requireEntry, type Archive} from '../archive/Archive';
import {readEntryJson, readEntryText} from '../archive/readEntry';
import {parseJson} from '../parseJson';
import {
  MANIFEST_ENTRY_NAME,
  RECORDS_ENTRY_NAME,
  SHOWFILE_FORMAT,
  SHOWFILE_TABLES,
  SHOWFILE_VERSION,
} from './layout';
import {validateRecord} from './validateRecord';

const TEXT_PROGRESS_SHARE = 0.3;

/** Any JSON value can be read as fields. A value that is not an object has none. */
function getFields(value: unknown): Record<string, unknown> {
  return Object(value);
}

async function readShow(archive: Archive, task: Task): Promise<Show> {
  const entry = requireEntry(archive, MANIFEST_ENTRY_NAME);
  const {format, version, show} = getFields(
    await readEntryJson(archive, entry, task),
  );
  if (format !== SHOWFILE_FORMAT || typeof version !== 'number') {
    throw new ImportError({kind: 'notShowfile'});
  }
  if (version > SHOWFILE_VERSION) {
    throw new ImportError({kind: 'newerVersion'});
  }
  await validateRecord('show', show, task);
  return show as Show;
}

async function parseLine(line: string, task: Task): Promise<TableRecord> {
  const {table, record} = getFields(parseJson(line, RECORDS_ENTRY_NAME));
  const tableName = SHOWFILE_TABLES.find(name => name === table);
  if (!tableName) {
    throw new ImportError({
      kind: 'invalidContent',
      detail: `table ${JSON.stringify(table)} is unknown`,
    });
  }
  await validateRecord(tableName, record, task);
  return {tableName, record: record as StoredRecord};
}

/** Reads and validates the records of a showfile. Their file paths are still entry names. */
export async function readRecords(
  archive: Archive,
  task: Task,
): Promise<ShowContents> {
  const show = await readShow(archive, createSubtask(task, 0, 0));
  const text = await readEntryText(
    archive,
    requireEntry(archive, RECORDS_ENTRY_NAME),
    createSubtask(task, 0, TEXT_PROGRESS_SHARE),
  );
  const lines = text.split('\n').filter(Boolean);
  const parseTask = createSubtask(task, TEXT_PROGRESS_SHARE, 1);
  const recordsByKey = new Map<string, TableRecord>();
  let fixtureCount = 0;

  for (const line of lines) {
    await task.yieldIfDue();
    const {tableName, record} = await parseLine(line, task);
    const key = getRecordKey({tableName, id: record.id});
    if (recordsByKey.has(key)) {
      throw new ImportError({
        kind: 'invalidContent',
        detail: `${key} occurs twice`,
      });
    }
    fixtureCount += tableName === 'patchEntries' ? 1 : 0;
    if (fixtureCount > MAX_FIXTURE_COUNT) {
      throw new ImportError({kind: 'tooManyFixtures'});
    }
    recordsByKey.set(key, {tableName, record});
    parseTask.reportProgress(recordsByKey.size / lines.length);
  }
  return createShowContents({show, ...createBatch([...recordsByKey.values()])});
}
