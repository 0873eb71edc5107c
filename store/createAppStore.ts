import {configureStore} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {persistReducer, persistStore, type PersistConfig} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/es/stateReconciler/autoMergeLevel2';
import {createObservable} from '../domain/events/Observable';
import type {Services} from '../services/Services';
import type {Persistence, StorageStatus} from './persistence/Persistence';
import {createStorageAdapter} from './persistence/storageAdapter';
import {rootReducer, type RootState} from './rootReducer';

export type AppStore = ReturnType<typeof createAppStore>['store'];

export function createAppStore(services: Services) {
  const status = createObservable<StorageStatus>({kind: 'loading'});
  const adapter = createStorageAdapter(services, status);

  // redux-persist reads deserialize, but its types omit it.
  const persistConfig: PersistConfig<RootState> & {deserialize: false} = {
    key: 'root',
    storage: adapter,
    serialize: false,
    deserialize: false,
    // A timeout would rehydrate with the initial state.
    timeout: 0,
    // A field that a stored slice lacks takes its default.
    stateReconciler: autoMergeLevel2,
  };

  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both checks walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  let resolveLoaded: () => void;
  const loaded = new Promise<void>(resolve => {
    resolveLoaded = resolve;
  });
  const persistor = persistStore(store, null, () => {
    status.setValue({kind: 'ready'});
    resolveLoaded();
  });

  const persistence: Persistence = {
    status,
    loaded,
    retry: adapter.retry,
    quarantineDamagedRows: adapter.quarantineDamagedRows,
    async flush() {
      // redux-persist writes only when a slice has changed since its last attempt.
      const needsRetry = status.getValue().kind === 'writeFailed';
      await persistor.flush();
      if (needsRetry) {
        await adapter.retry();
      }
      return status.getValue().kind === 'ready';
    },
  };

  // Android stops timers in the background, and redux-persist writes on one.
  function flushInBackground() {
    if (!services.lifecycle.isForeground.getValue()) {
      persistence.flush();
    }
  }
  services.lifecycle.isForeground.subscribe(flushInBackground);
  // flush() dispatches an action of its own, which changes no slice.
  let previousState = store.getState();
  store.subscribe(() => {
    const hasChanged = !shallowEqual(previousState, store.getState());
    previousState = store.getState();
    if (hasChanged) {
      flushInBackground();
    }
  });

  return {store, persistence};
}
