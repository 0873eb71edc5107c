import {SLOT_COUNT} from '../patch/address';
import type {FixturePlan} from './FixturePlan';

export interface UniverseFrame {
  /** SLOT_COUNT values. A slot that is not controlled is 0. */
  values: Uint8Array;
  /** 1 for each slot that the operator controls. */
  controlledFlags: Uint8Array;
}

/** The universes that the operator has touched, by show universe. */
export type Frame = Map<number, UniverseFrame>;

export function createUniverseFrame(): UniverseFrame {
  return {
    values: new Uint8Array(SLOT_COUNT),
    controlledFlags: new Uint8Array(SLOT_COUNT),
  };
}

export function ensureUniverse(frame: Frame, universe: number): UniverseFrame {
  let universeFrame = frame.get(universe);
  if (!universeFrame) {
    universeFrame = createUniverseFrame();
    frame.set(universe, universeFrame);
  }
  return universeFrame;
}

/**
 * Writes the channel at offsets of the fixture at address. A typed array
 * ignores a write past its end, so an overflowing byte is dropped.
 */
export function writeChannel(
  {values}: UniverseFrame,
  address: number,
  offsets: readonly number[],
  value: number,
): void {
  let remainder = value;
  for (let byteIndex = offsets.length - 1; byteIndex >= 0; byteIndex--) {
    values[address + offsets[byteIndex] - 2] = remainder;
    remainder >>>= 8;
  }
}

/** Claims the fixture's slots, and writes the level of each of its channels. */
export function writeFixture(
  frame: Frame,
  {fixture: {spans}, channels}: FixturePlan,
): void {
  const channelCount = channels.length;
  for (let spanIndex = 0; spanIndex < spans.length; spanIndex++) {
    const {universe, address, dmxBreak, firstSlot, lastSlot} = spans[spanIndex];
    const universeFrame = ensureUniverse(frame, universe);
    const {values, controlledFlags} = universeFrame;
    controlledFlags.fill(1, firstSlot - 1, lastSlot);
    for (let index = 0; index < channelCount; index++) {
      const {parameter, level} = channels[index];
      if (parameter.dmxBreak === dmxBreak) {
        // The shift rounds without a call, and keeps all 32 bits.
        const value = (level * parameter.maxValue + 0.5) >>> 0;
        if (parameter.singleOffset === null) {
          writeChannel(universeFrame, address, parameter.offsets, value);
        } else {
          values[address + parameter.singleOffset - 2] = value;
        }
      }
    }
  }
}

/** The inverse of writeChannel. An overflowing byte reads as 0. */
export function readChannel(
  {values}: UniverseFrame,
  address: number,
  offsets: readonly number[],
): number {
  let value = 0;
  for (let byteIndex = 0; byteIndex < offsets.length; byteIndex++) {
    value = value * 256 + (values[address + offsets[byteIndex] - 2] ?? 0);
  }
  return value;
}
