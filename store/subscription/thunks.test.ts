import {TRIAL_DURATION_MS} from '../../domain/subscription/Entitlement';
import {openTestStore} from '../../test/openTestStore';
import {selectIsLocked} from './slice';
import {refreshEntitlement, STORE_TIMEOUT_MS, watchEntitlement} from './thunks';

beforeEach(() => jest.useFakeTimers());

test.each(['unreachable', 'slow'] as const)(
  'keeps a subscriber unlocked long past the renewal when the store is %s',
  async connection => {
    const {store, persistence, services} = await openTestStore();
    services.billing.setStatus('active');
    await store.dispatch(refreshEntitlement());
    await persistence.flush();
    services.billing.connection = connection;
    jest.setSystemTime(Date.now() + 10 * TRIAL_DURATION_MS);
    const relaunched = await openTestStore(services);

    const refresh = relaunched.store.dispatch(refreshEntitlement());
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

    expect(await refresh).toBe(false);
    expect(selectIsLocked(relaunched.store.getState())).toBe(false);
  },
);

test('ends the trial without the store', async () => {
  const {store, services} = await openTestStore();
  services.billing.connection = 'unreachable';
  jest.setSystemTime(Date.now() + TRIAL_DURATION_MS);

  await store.dispatch(refreshEntitlement());

  expect(selectIsLocked(store.getState())).toBe(true);
});

test('locks when the store reports a refund', async () => {
  const {store, services} = await openTestStore();
  services.billing.setStatus('active');
  store.dispatch(watchEntitlement());
  await jest.advanceTimersByTimeAsync(0);

  services.billing.setStatus('expired');

  expect(selectIsLocked(store.getState())).toBe(true);
});

test('unlocks when the store answers after the timeout', async () => {
  const {store, services} = await openTestStore();
  services.billing.setStatus('expired');
  services.billing.getEntitlement = () =>
    new Promise(resolve =>
      setTimeout(
        () => resolve({status: 'active', trialEndsAt: null, renewsAt: null}),
        2 * STORE_TIMEOUT_MS,
      ),
    );

  store.dispatch(refreshEntitlement());
  await jest.advanceTimersByTimeAsync(2 * STORE_TIMEOUT_MS);

  expect(selectIsLocked(store.getState())).toBe(false);
});

test('resumes the trial offline when a fast clock is corrected', async () => {
  const {store, services} = await openTestStore();
  const timeMs = Date.now();
  services.billing.connection = 'unreachable';
  jest.setSystemTime(timeMs + TRIAL_DURATION_MS);
  await store.dispatch(refreshEntitlement());

  jest.setSystemTime(timeMs);
  await store.dispatch(refreshEntitlement());

  expect(selectIsLocked(store.getState())).toBe(false);
});
