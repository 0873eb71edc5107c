import {useSyncExternalStore} from 'react';
import type {
  ConsoleEngine,
  EngineSnapshot,
} from '../../domain/console/ConsoleEngine';

/** Renders again only when the selected value changes. select must not create an object. */
export function useEngineValue<Value>(
  {snapshot}: ConsoleEngine,
  select: (snapshot: EngineSnapshot) => Value,
): Value {
  return useSyncExternalStore(snapshot.subscribe, () =>
    select(snapshot.getValue()),
  );
}
