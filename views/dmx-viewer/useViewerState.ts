import {useSyncExternalStore} from 'react';
import type {Viewer, ViewerSnapshot} from '../../domain/network/viewer/Viewer';

/** Renders again only when this one field of the snapshot changes. */
export function useViewerState<Key extends keyof ViewerSnapshot>(
  {snapshot}: Viewer,
  key: Key,
): ViewerSnapshot[Key] {
  return useSyncExternalStore(
    snapshot.subscribe,
    () => snapshot.getValue()[key],
  );
}
