import type {WritableObservable} from '../../domain/events/Observable';
import type {Services} from '../../services/Services';
import {createWriteTask} from './createWriteTask';
import {migrateValues, MIGRATIONS} from './migrations';
import type {StorageStatus} from './Persistence';
import {
  buildState,
  findChangedValues,
  FORMAT_VERSION_KEY,
  type StoredState,
} from './storedValues';
import {createValueStore, DamagedRowsError} from './valueStore';

export const WRITE_RETRY_DELAY_MS = 5000;

/**
 * The storage engine for redux-persist. That library replaces stored data with
 * the initial state when getItem rejects, so getItem stays pending until a load
 * succeeds, and failures are reported through status.
 */
export function createStorageAdapter(
  {stateStorage, lifecycle}: Pick<Services, 'stateStorage' | 'lifecycle'>,
  status: WritableObservable<StorageStatus>,
  migrations = MIGRATIONS,
) {
  const valueStore = createValueStore(stateStorage);
  let resolveLoad: (state: StoredState) => void;
  let writtenState: StoredState | undefined;
  let latestState: StoredState | undefined;
  let writeQueue = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function loadState(damagedKeys: string[] = []) {
    status.setValue({kind: 'loading'});
    try {
      if (damagedKeys.length > 0) {
        await valueStore.quarantineValues(damagedKeys);
      }
      const storedValues = await valueStore.readValues();
      const values = migrateValues(storedValues, migrations);
      const state = buildState(values);
      if (
        values.get(FORMAT_VERSION_KEY) !== storedValues.get(FORMAT_VERSION_KEY)
      ) {
        await valueStore.writeValues(
          values,
          createWriteTask(lifecycle.isForeground),
        );
        await valueStore.removeValues(
          [...storedValues.keys()].filter(key => !values.has(key)),
        );
      }
      writtenState = state;
      resolveLoad(state);
    } catch (error) {
      status.setValue({kind: 'loadFailed', error});
    }
  }

  async function writeLatestState() {
    const state = latestState;
    if (!writtenState || !state) {
      return;
    }
    clearTimeout(retryTimer);
    try {
      const task = createWriteTask(lifecycle.isForeground);
      await valueStore.writeValues(
        findChangedValues(writtenState, state),
        task,
      );
      writtenState = state;
      if (status.getValue().kind === 'writeFailed') {
        status.setValue({kind: 'ready'});
      }
    } catch (error) {
      status.setValue({kind: 'writeFailed', error});
      retryTimer = setTimeout(enqueueWrite, WRITE_RETRY_DELAY_MS);
    }
  }

  function enqueueWrite(): Promise<void> {
    writeQueue = writeQueue.then(writeLatestState);
    return writeQueue;
  }

  return {
    getItem(): Promise<StoredState> {
      return new Promise(resolve => {
        resolveLoad = resolve;
        loadState();
      });
    },

    setItem(_key: string, state: StoredState): Promise<void> {
      // redux-persist modifies this object in place on later updates.
      latestState = {...state};
      return enqueueWrite();
    },

    removeItem(): Promise<void> {
      return Promise.reject(new Error('The stored state must never be purged'));
    },

    retry(): Promise<void> {
      return status.getValue().kind === 'loadFailed'
        ? loadState()
        : enqueueWrite();
    },

    async quarantineDamagedRows(): Promise<void> {
      const current = status.getValue();
      if (
        current.kind === 'loadFailed' &&
        current.error instanceof DamagedRowsError
      ) {
        await loadState(current.error.keys);
      }
    },
  };
}
