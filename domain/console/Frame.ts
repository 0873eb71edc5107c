import {SLOT_COUNT} from '../patch/address';
import type {FixturePlan} from './FixturePlan';

export interface UniverseFrame {
  /** SLOT_COUNT values. A slot that is not controlled is 0. */
  values: Uint8Array;
  /** 1 for each slot that the operator controls. Frames of one state share the array. */
  controlledFlags: Uint8Array;
}

/** The universes that the operator has touched, by show universe. */
export type Frame = Map<number, UniverseFrame>;

export function createUniverseFrame(
  controlledFlags: Uint8Array = new Uint8Array(SLOT_COUNT),
): UniverseFrame {
  return {values: new Uint8Array(SLOT_COUNT), controlledFlags};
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

export function writeFixture(
  frame: Frame,
  {layout, channels, breaks}: FixturePlan,
): void {
  for (let breakIndex = 0; breakIndex < breaks.length; breakIndex++) {
    const {universe, address, byteChannels, wideIndexes} = breaks[breakIndex];
    const universeFrame = ensureUniverse(frame, universe);
    const {values} = universeFrame;
    const baseIndex = address - 2;
    // A typed array and a shift both truncate, so adding 0.5 rounds without a call.
    for (let position = byteChannels.length - 1; position >= 0; position--) {
      const {offset, level} = byteChannels[position];
      values[baseIndex + offset] = level * 0xff + 0.5;
    }
    for (let position = wideIndexes.length - 1; position >= 0; position--) {
      const index = wideIndexes[position];
      const {offsets, maxValue} = layout.parameters[index];
      const value = (channels[index].level * maxValue + 0.5) >>> 0;
      writeChannel(universeFrame, address, offsets, value);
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
