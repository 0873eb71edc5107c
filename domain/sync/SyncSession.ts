import chunk from 'lodash-es/chunk';
import type {FileStore} from '../../services/FileStore';
import type {SyncStore} from '../../services/sync/SyncStore';
import {createTemporaryPath, STORED_DIRECTORY} from '../files/paths';
import type {Task} from '../tasks/Task';
import type {Replica} from './Replica';

const PARALLEL_TRANSFER_COUNT = 4;

export interface SyncSession {
  replica: Replica;
  syncStore: SyncStore;
  fileStore: FileStore;
  task: Task;
  /** The cloud's files at the start of the session. */
  remoteNames: ReadonlySet<string>;
}

/** After a failure it waits for the running transfers, so that none overlaps the next session. */
export async function runTransfers<Item>(
  {task}: SyncSession,
  items: readonly Item[],
  transfer: (item: Item) => Promise<unknown>,
): Promise<void> {
  for (const group of chunk(items, PARALLEL_TRANSFER_COUNT)) {
    await task.yieldIfDue();
    const transfers = group.map(transfer);
    await Promise.allSettled(transfers);
    await Promise.all(transfers);
  }
}

export async function runWithTemporaryPath<Result>(
  {fileStore}: SyncSession,
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = createTemporaryPath('bin');
  try {
    return await work(path);
  } finally {
    await fileStore.deletePath(path);
  }
}

export async function listLocalPaths({
  fileStore,
}: SyncSession): Promise<Set<string>> {
  const files = await fileStore.listFiles(STORED_DIRECTORY);
  return new Set(files.map(({path}) => path));
}
