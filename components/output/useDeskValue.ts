import {useSyncExternalStore} from 'react';
import type {Desk, DeskSnapshot} from '../../domain/console/Desk';

/** Renders again only when the selected value changes. select must not create an object. */
export function useDeskValue<Value>(
  {snapshot}: Desk,
  select: (snapshot: DeskSnapshot) => Value,
): Value {
  return useSyncExternalStore(snapshot.subscribe, () =>
    select(snapshot.getValue()),
  );
}
