import {useRef, useSyncExternalStore} from 'react';
import type {Viewer, ViewerSnapshot} from '../../domain/network/viewer/Viewer';

/** Renders again only when this one field of the snapshot changes, as isEqual defines it. */
export function useViewerState<Key extends keyof ViewerSnapshot>(
  {snapshot}: Viewer,
  key: Key,
  isEqual: (
    previous: ViewerSnapshot[Key],
    next: ViewerSnapshot[Key],
  ) => boolean = Object.is,
): ViewerSnapshot[Key] {
  const valueRef = useRef(snapshot.getValue()[key]);
  return useSyncExternalStore(snapshot.subscribe, () => {
    const value = snapshot.getValue()[key];
    if (!isEqual(valueRef.current, value)) {
      valueRef.current = value;
    }
    return valueRef.current;
  });
}

export function useIsFinderRunning(viewer: Viewer): boolean {
  return useViewerState(viewer, 'finderStartedAtMs') !== null;
}
