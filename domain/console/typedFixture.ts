import type {FixtureMode, FixtureType} from '../fixtures/FixtureType';
import type {DmxAddress} from '../patch/address';
import {resolveFixture, type PatchFixture} from '../patch/PatchFixture';
import {createPatchEntry} from '../patch/records';
import type {ConsoleAction} from './ConsoleState';
import {listFixtureAddresses} from './rawLevels';

const NO_SHOW_ID = '';

/** Returns a fixture that belongs to no show. Each further break follows the one before it. */
export function createTypedFixture(
  fixtureType: FixtureType,
  mode: FixtureMode,
  {universe, address}: DmxAddress,
): PatchFixture {
  let nextAddress = address;
  const entry = createPatchEntry({
    showId: NO_SHOW_ID,
    fixtureTypeId: fixtureType.id,
    modeName: mode.name,
    addresses: mode.breaks.map(({dmxBreak, footprint}) => {
      nextAddress += footprint;
      return {dmxBreak, universe, address: nextAddress - footprint};
    }),
  });
  return resolveFixture(entry, {[fixtureType.id]: fixtureType});
}

export function isTypedFixture({entry}: PatchFixture): boolean {
  return entry.showId === NO_SHOW_ID;
}

/** Holds the slots of a fixture that is being replaced at 0, so that no node keeps it lit. */
export function clearFixtureSlots(fixture: PatchFixture): ConsoleAction {
  return state => {
    if (!(fixture.entry.id in state.manualLevels)) {
      return state;
    }
    const rawValues = new Map(state.rawValues);
    listFixtureAddresses(fixture).forEach(address => rawValues.set(address, 0));
    return {...state, rawValues};
  };
}
