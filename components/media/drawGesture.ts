import {Gesture} from 'react-native-gesture-handler';
import type {Point} from '../../domain/scout/markup/Mark';

export interface DrawHandlers {
  onPoint(point: Point): void;
  /** isCompleted is false when a second finger or the system took the touch. */
  onFinish(isCompleted: boolean): void;
}

/** Follows one finger from the moment it touches. */
export function createDrawGesture({onPoint, onFinish}: DrawHandlers) {
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .maxPointers(1)
    .onBegin(({x, y}) => onPoint({x, y}))
    .onUpdate(({x, y}) => onPoint({x, y}))
    .onFinalize((_event, isCompleted) => onFinish(isCompleted));
}
