import type {ConsoleAction} from './ConsoleState';
import {getSafeValue} from './protectedRanges';
import {findPatchedChannel, findProtectedChannel, type Rig} from './Rig';

/** Sets one slot. On an 8-bit channel it stops at the edge of a protected range; renderFrame guards wider ones. */
export function setRawValue(
  absoluteAddress: number,
  value: number,
): ConsoleAction {
  return (state, {rig}) => {
    const parameter = findProtectedChannel(rig, absoluteAddress)?.parameter;
    const safeValue =
      parameter?.offsets.length === 1 ? getSafeValue(parameter, value) : value;
    return {
      ...state,
      rawValues: new Map(state.rawValues).set(absoluteAddress, safeValue),
    };
  };
}

/** Leaves out each channel that has a reset or lamp range, unless value is 0. */
export function listSettableAddresses(
  rig: Rig,
  absoluteAddresses: readonly number[],
  value: number,
): number[] {
  return absoluteAddresses.filter(
    address => value === 0 || !findProtectedChannel(rig, address),
  );
}

export function setRawValues(
  absoluteAddresses: readonly number[],
  value: number,
): ConsoleAction {
  return (state, {rig}) => {
    const rawValues = new Map(state.rawValues);
    for (const address of listSettableAddresses(
      rig,
      absoluteAddresses,
      value,
    )) {
      rawValues.set(address, value);
    }
    return {...state, rawValues};
  };
}

/** Holds one slot at value until the check moves on. A channel with a reset or lamp range is left alone. */
export function checkSlot(
  absoluteAddress: number,
  value: number,
): ConsoleAction {
  return (state, {rig}) => {
    if (findProtectedChannel(rig, absoluteAddress)) {
      return {...state, checkedSlot: {absoluteAddress, value: null}};
    }
    // The slot stays under control at 0, because a node may hold the last level of a slot that loses its source.
    const fixture = findPatchedChannel(rig, absoluteAddress)?.fixture;
    const isControlled =
      state.rawValues.has(absoluteAddress) ||
      (fixture !== undefined && fixture.id in state.manualLevels);
    return {
      ...state,
      rawValues: isControlled
        ? state.rawValues
        : new Map(state.rawValues).set(absoluteAddress, 0),
      checkedSlot: {absoluteAddress, value},
    };
  };
}

export const endSlotCheck: ConsoleAction = state => ({
  ...state,
  checkedSlot: null,
});
