import {SLOT_COUNT} from '../patch/address';
import type {RigFixture} from './Rig';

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

/** Claims the fixture's slots, and writes levels, which are by parameter index. */
export function writeFixture(
  frame: Frame,
  {spans, layout}: RigFixture,
  levels: readonly number[],
): void {
  const {outputParameters} = layout;
  for (let spanIndex = 0; spanIndex < spans.length; spanIndex++) {
    const {universe, address, dmxBreak, firstSlot, lastSlot} = spans[spanIndex];
    const universeFrame = ensureUniverse(frame, universe);
    universeFrame.controlledFlags.fill(1, firstSlot - 1, lastSlot);
    for (let position = 0; position < outputParameters.length; position++) {
      const parameter = outputParameters[position];
      if (parameter.dmxBreak === dmxBreak) {
        const {multiplierIndexes} = parameter;
        let level = levels[parameter.index];
        for (let depth = 0; depth < multiplierIndexes.length; depth++) {
          level *= levels[multiplierIndexes[depth]];
        }
        // The shift rounds without a call, and keeps all 32 bits.
        const value = (level * parameter.maxValue + 0.5) >>> 0;
        writeChannel(universeFrame, address, parameter.offsets, value);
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
