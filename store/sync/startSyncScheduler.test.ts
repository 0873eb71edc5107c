import {createShow} from '../../domain/patch/records';
import {
  createFakeServices,
  type FakeServices,
} from '../../test/fakes/createFakeServices';
import {openTestStore} from '../../test/openTestStore';
import {saveRecords} from '../records/thunks';
import {watchState} from '../StoreContext';
import {selectPendingCount} from './selectors';
import {syncRequested} from './slice';
import {EDIT_DELAY_MS, startSyncScheduler} from './startSyncScheduler';
import {disableSync, enableSync} from './thunks';

let services: FakeServices;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
});
afterEach(() => {
  jest.clearAllTimers();
  services.syncStore.cloud.eraseFiles();
});

async function launchScheduler({shouldEnable = true} = {}) {
  const context = await openTestStore(services);
  startSyncScheduler(context);
  if (shouldEnable) {
    await context.store.dispatch(enableSync());
  }
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...context,
    addShow: () =>
      context.store.dispatch(
        saveRecords({shows: [createShow({name: 'Tour'})]}),
      ),
  };
}

test('never calls the cloud by default', async () => {
  const listNames = jest.spyOn(services.syncStore, 'listNames');
  const {addShow} = await launchScheduler({shouldEnable: false});

  addShow();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(listNames).not.toHaveBeenCalled();
});

test('uploads shortly after an edit', async () => {
  const {store, addShow} = await launchScheduler();

  addShow();
  await jest.advanceTimersByTimeAsync(EDIT_DELAY_MS);

  expect(selectPendingCount(store.getState())).toBe(0);
});

test('uploads at once when the app leaves the foreground', async () => {
  const {store, addShow} = await launchScheduler();

  addShow();
  services.lifecycle.isForeground.setValue(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(selectPendingCount(store.getState())).toBe(0);
});

test('finishes a background upload on a slow network without a timer', async () => {
  const {store, addShow} = await launchScheduler();
  services.syncStore.listNames = async () => {
    jest.setSystemTime(Date.now() + 1000);
    return [];
  };
  const sessionEnd = new Promise(resolve =>
    watchState(store, state => state.sync.lastSyncedAt, resolve),
  );

  addShow();
  services.lifecycle.isForeground.setValue(false);
  await sessionEnd;

  expect(selectPendingCount(store.getState())).toBe(0);
});

test('doubles the retry delay after each failure', async () => {
  const attemptTimesMs: number[] = [];
  const startMs = Date.now();
  services.syncStore.listNames = () => {
    attemptTimesMs.push(Date.now() - startMs);
    return Promise.reject(new Error('offline'));
  };

  await launchScheduler();
  await jest.advanceTimersByTimeAsync(200_000);

  expect(attemptTimesMs).toEqual([0, 15_000, 45_000, 105_000]);
});

test('uploads an offline edit after a restart', async () => {
  const {addShow} = await launchScheduler();
  services.syncStore.cloud.failure = 'unreachable';
  addShow();
  await jest.advanceTimersByTimeAsync(EDIT_DELAY_MS);
  jest.clearAllTimers();
  services.syncStore.cloud.failure = null;

  await launchScheduler({shouldEnable: false});

  expect(await services.syncStore.listNames()).toHaveLength(1);
});

test('stops when sync is turned off', async () => {
  const {store, addShow} = await launchScheduler();

  addShow();
  store.dispatch(disableSync());
  await jest.advanceTimersByTimeAsync(600_000);

  expect(await services.syncStore.listNames()).toEqual([]);
});

describe('while a live tool is on screen', () => {
  async function interruptSession() {
    const {store, addShow} = await launchScheduler();
    addShow();
    store.dispatch(syncRequested());
    const releaseLock = services.wakeLock.acquire();
    await jest.advanceTimersByTimeAsync(0);
    return {store, releaseLock};
  }

  test('starts no session', async () => {
    const {addShow} = await launchScheduler();
    const listNames = jest.spyOn(services.syncStore, 'listNames');

    addShow();
    services.wakeLock.acquire();
    await jest.advanceTimersByTimeAsync(600_000);

    expect(listNames).not.toHaveBeenCalled();
  });

  test('stops a running session without reporting a problem', async () => {
    const {store} = await interruptSession();

    expect(await services.syncStore.listNames()).toEqual([]);
    expect(store.getState().sync).toMatchObject({
      isRunning: false,
      problem: null,
    });
  });

  test('repeats a stopped session when the tool closes', async () => {
    const {store, releaseLock} = await interruptSession();

    releaseLock();
    await jest.advanceTimersByTimeAsync(0);

    expect(selectPendingCount(store.getState())).toBe(0);
  });
});
