import {Gesture, State} from 'react-native-gesture-handler';
import type {Point} from '../../domain/plot/geometry/point';

export interface DrawHandlers {
  onStart(point: Point): void;
  onMove(point: Point): void;
  onEnd(): void;
  /** A second finger or the system took the touch. Calls before the next onStart are to be ignored. */
  onCancel(): void;
}

/** Follows one finger from the moment it touches. Without handlers it is disabled. */
export function createDrawGesture(handlers: DrawHandlers | undefined) {
  return Gesture.Pan()
    .enabled(handlers !== undefined)
    .runOnJS(true)
    .minDistance(1)
    .maxPointers(1)
    .onBegin(({x, y}) => handlers?.onStart({x, y}))
    .onUpdate(({x, y}) => handlers?.onMove({x, y}))
    .onFinalize(({state, numberOfPointers}) => {
      const isTap = state === State.FAILED && numberOfPointers <= 1;
      if (state === State.END || isTap) {
        handlers?.onEnd();
      } else {
        handlers?.onCancel();
      }
    });
}
