import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';
import type {FixtureMode} from '../../domain/fixtures/FixtureType';
import {parseAddress} from '../../domain/patch/address';
import type {BreakAddress} from '../../domain/patch/records';
import type {SceneFixture} from './readScene';

/** Gives each patched Address of a fixture its GDTF break number. */
export function resolveAddresses(
  fixture: SceneFixture,
  mode: FixtureMode | undefined,
): BreakAddress[] {
  const breakNumbers = mode?.breaks.map(({dmxBreak}) => dmxBreak) ?? [];
  const patched = fixture.addresses.flatMap(({breakIndex, text}) => {
    const address = parseAddress(text);
    return address ? [{breakIndex, address}] : [];
  });
  const fitsMode = (offset: number) =>
    patched.every(({breakIndex}) => breakNumbers.includes(breakIndex + offset));

  function getBreakNumber(breakIndex: number): number {
    if (fitsMode(1)) {
      return breakIndex + 1;
    }
    // Some exporters count from 1, as GDTF does.
    if (
      fitsMode(0) &&
      fixture.addresses.every(address => address.breakIndex > 0)
    ) {
      return breakIndex;
    }
    // For a mode with breaks 1 and 4, the second address can also have index 1.
    return breakNumbers[breakIndex] ?? breakIndex + 1;
  }

  const addresses = patched.map(({breakIndex, address}) => ({
    dmxBreak: getBreakNumber(breakIndex),
    ...address,
  }));
  return addresses.length > 1
    ? sortBy(uniqBy(addresses, 'dmxBreak'), 'dmxBreak')
    : addresses;
}
