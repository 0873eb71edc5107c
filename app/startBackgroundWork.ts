import type {Toast} from '../helpers/toast';
import type {Services} from '../services/Services';
import type {AppStore} from '../store/createAppStore';
import type {Persistence} from '../store/persistence/Persistence';
import {watchEntitlement} from '../store/subscription/thunks';

interface BackgroundContext {
  services: Services;
  store: AppStore;
  persistence: Persistence;
  showToast: (toast: Toast) => void;
}

/** Starts the work that belongs to no screen. It runs once, after the stored state has loaded. */
export function startBackgroundWork({store}: BackgroundContext): void {
  store.dispatch(watchEntitlement());
}
