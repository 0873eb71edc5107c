import {act} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {LISTEN_DURATIONS_MS} from '../../domain/console/output/openOutputLink';
import {FRAME_INTERVAL_MS} from '../../domain/console/output/Output';
import type {FakeTransport} from '../fakes/network/FakeTransport';
import {fillField, press} from '../launchApp';
import {getSentSlots} from './packets';

// These need fake timers.

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Toggles the output, and waits while it listens first. */
export async function turnOutputOn(): Promise<void> {
  await press('Output');
  await advanceTime(LISTEN_DURATIONS_MS.sacn + FRAME_INTERVAL_MS);
}

/** Returns the first slotCount values on the wire after one more frame. */
export async function readNextFrame(
  transport: FakeTransport,
  slotCount: number,
): Promise<number[]> {
  await advanceTime(FRAME_INTERVAL_MS);
  return getSentSlots(transport, slotCount);
}

export async function pressEach(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await press(name);
  }
}

export async function typeLevel(
  faderName: string,
  text: string,
): Promise<void> {
  await press(`Type a level for ${faderName}`);
  await fillField('Level', text);
  await press('Set');
}

/** Without a layout, a fader's full travel is 160 points. */
export function dragFaderUp(faderName: string, distance: number): void {
  act(() =>
    fireGestureHandler(getByGestureTestId(faderName), [
      {state: State.BEGAN, translationY: 0},
      {state: State.ACTIVE, translationY: 0},
      {state: State.ACTIVE, translationY: -distance},
      {state: State.END, translationY: -distance},
    ]),
  );
}
