import type {Services} from '../services/Services';
import type {AppStore} from './createAppStore';
import type {Persistence} from './persistence/Persistence';

/** What background work receives. Unlike a thunk, it can wait until the state is durable. */
export interface StoreContext {
  services: Services;
  store: AppStore;
  persistence: Persistence;
}

/** Calls listener after each action that changes the selected value. */
export function watchState<Value>(
  store: AppStore,
  select: (state: ReturnType<AppStore['getState']>) => Value,
  listener: (value: Value, previous: Value) => void,
): void {
  let current = select(store.getState());
  store.subscribe(() => {
    const previous = current;
    current = select(store.getState());
    if (current !== previous) {
      listener(current, previous);
    }
  });
}
