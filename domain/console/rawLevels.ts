import range from 'lodash-es/range';
import {getAbsoluteAddress, SLOT_COUNT} from '../patch/address';
import type {PatchFixture} from '../patch/PatchFixture';
import {listSpans} from '../patch/slotSpans';
import type {ConsoleState} from './ConsoleState';
import {computeBaseLevels, NO_LEVELS, overrideLevels} from './levels';
import type {Parameter} from './ModeLayout';
import type {FixtureLevels} from './records';
import type {RigFixture} from './Rig';

/** Leaves out the slots past the end of the universe. */
function getAbsoluteAddresses(universe: number, slots: number[]): number[] {
  return slots
    .filter(address => address <= SLOT_COUNT)
    .map(address => getAbsoluteAddress({universe, address}));
}

export function listFixtureAddresses(fixture: PatchFixture): number[] {
  return listSpans(fixture).flatMap(({universe, firstSlot, lastSlot}) =>
    getAbsoluteAddresses(universe, range(firstSlot, lastSlot + 1)),
  );
}

/** A fader move calls it for every selected fixture, so it allocates nothing. */
export function hasRawValue(
  {spans}: RigFixture,
  {rawValues}: ConsoleState,
): boolean {
  return (
    rawValues.size > 0 &&
    spans.some(({universe, firstSlot, lastSlot}) => {
      const baseAddress = getAbsoluteAddress({universe, address: 1}) - 1;
      const endSlot = Math.min(lastSlot, SLOT_COUNT);
      for (let slot = firstSlot; slot <= endSlot; slot++) {
        if (rawValues.has(baseAddress + slot)) {
          return true;
        }
      }
      return false;
    })
  );
}

function listParameterAddresses(
  {spans}: RigFixture,
  {dmxBreak, offsets}: Parameter,
): number[] {
  const span = spans.find(other => other.dmxBreak === dmxBreak);
  return span
    ? getAbsoluteAddresses(
        span.universe,
        offsets.map(offset => span.address + offset - 1),
      )
    : [];
}

/** Returns the level of parameter after its virtual channels. levels is by parameter index. */
function getOutputLevel(
  parameter: Parameter,
  levels: readonly number[],
): number {
  return parameter.multiplierIndexes.reduce(
    (product, index) => product * levels[index],
    levels[parameter.index],
  );
}

/** Returns the slot values of parameter, most significant byte first. */
export function getOutputBytes(
  parameter: Parameter,
  levels: readonly number[],
): number[] {
  const {offsets, maxValue} = parameter;
  const value = Math.round(getOutputLevel(parameter, levels) * maxValue);
  return offsets.map(
    (_offset, byteIndex) =>
      (value >>> (8 * (offsets.length - 1 - byteIndex))) & 0xff,
  );
}

/** Returns the changes to levels that put the raw values on their slots, and leave the other slots as they are. */
export function computeRawLevels(
  fixture: RigFixture,
  levels: readonly number[],
  getRawValue: (absoluteAddress: number) => number | undefined,
): FixtureLevels {
  const {parameters, outputParameters, multipliedParameters} = fixture.layout;
  const changes: Record<string, number> = {};
  for (const parameter of outputParameters) {
    const rawBytes = listParameterAddresses(fixture, parameter).map(
      getRawValue,
    );
    if (rawBytes.some(byte => byte !== undefined)) {
      const value = getOutputBytes(parameter, levels).reduce(
        (total, byte, byteIndex) => total * 256 + (rawBytes[byteIndex] ?? byte),
        0,
      );
      changes[parameter.key] = value / parameter.maxValue;
    }
  }
  // A raw value bypasses virtual dimmers, so they go to full and their levels move into their followers.
  if (multipliedParameters.some(({key}) => key in changes)) {
    for (const parameter of multipliedParameters) {
      changes[parameter.key] ??= getOutputLevel(parameter, levels);
      for (const index of parameter.multiplierIndexes) {
        changes[parameters[index].key] = 1;
      }
    }
  }
  return changes;
}

/** Returns the raw values that a fixture's own controls start from. */
export function getInheritedLevels(
  fixture: RigFixture,
  state: ConsoleState,
  fadeProgress: number,
): FixtureLevels {
  const {rawValues, manualLevels} = state;
  if (!hasRawValue(fixture, state)) {
    return NO_LEVELS;
  }
  const isControlled = fixture.id in manualLevels;
  return computeRawLevels(
    fixture,
    computeBaseLevels(fixture, state, fadeProgress),
    // A channel check leaves zeros behind, which must not replace defaults such as an open shutter.
    address =>
      isControlled
        ? rawValues.get(address)
        : rawValues.get(address) || undefined,
  );
}

/** Returns the levels that a fixture's controls show, by parameter index. */
export function computeFaderLevels(
  fixture: RigFixture,
  state: ConsoleState,
  fadeProgress: number,
): number[] {
  return overrideLevels(
    fixture.layout,
    computeBaseLevels(fixture, state, fadeProgress),
    getInheritedLevels(fixture, state, fadeProgress),
  );
}
