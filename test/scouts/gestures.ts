import {act, fireEvent} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import type {Point} from '../../domain/plot/geometry/point';
import {flushUpdates, getVisibleScreen} from '../launchApp';

export async function drag(
  gestureTestId: string,
  start: Point,
  end: Point,
): Promise<void> {
  await flushUpdates();
  act(() =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      {...start, state: State.BEGAN},
      {...start, state: State.ACTIVE},
      {...end, state: State.ACTIVE},
      {...end, state: State.END},
    ]),
  );
  await flushUpdates();
}

/** Lays a block's picture out 200 points wide, and draws on it. */
export async function drawOnPicture(
  blockId: string,
  start: Point,
  end: Point,
): Promise<void> {
  fireEvent(getVisibleScreen().getByTestId(`picture:${blockId}`), 'layout', {
    nativeEvent: {layout: {width: 200}},
  });
  await drag(`draw:${blockId}`, start, end);
}
