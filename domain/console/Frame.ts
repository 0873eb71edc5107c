import {SLOT_COUNT} from '../patch/address';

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
 * Writes and claims the channel at offsets of the fixture at address. A typed
 * array ignores a write past its end, so an overflowing byte is dropped.
 */
export function writeChannel(
  {values, controlledFlags}: UniverseFrame,
  address: number,
  offsets: readonly number[],
  value: number,
): void {
  let remainder = value;
  for (let byteIndex = offsets.length - 1; byteIndex >= 0; byteIndex--) {
    const slotIndex = address + offsets[byteIndex] - 2;
    values[slotIndex] = remainder;
    controlledFlags[slotIndex] = 1;
    remainder >>>= 8;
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
