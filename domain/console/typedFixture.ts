import type {FixtureMode, FixtureType} from '../fixtures/FixtureType';
import type {DmxAddress} from '../patch/address';
import {resolveFixture, type PatchFixture} from '../patch/PatchFixture';
import {createPatchEntry} from '../patch/records';

export const TYPED_FIXTURE_ID = 'typed-fixture';

/** Returns a fixture that belongs to no show. Each further break follows the one before it. */
export function createTypedFixture(
  fixtureType: FixtureType,
  mode: FixtureMode,
  {universe, address}: DmxAddress,
): PatchFixture {
  let nextAddress = address;
  const entry = createPatchEntry({
    id: TYPED_FIXTURE_ID,
    showId: '',
    fixtureTypeId: fixtureType.id,
    modeName: mode.name,
    addresses: mode.breaks.map(({dmxBreak, footprint}) => {
      nextAddress += footprint;
      return {dmxBreak, universe, address: nextAddress - footprint};
    }),
  });
  return resolveFixture(entry, {[fixtureType.id]: fixtureType});
}
