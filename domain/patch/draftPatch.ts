import uniq from 'lodash-es/uniq';
import type {DmxAddress} from './address';
import {
  assignAddresses,
  countRunSlots,
  type AddressingRule,
} from './addressing';
import {findNearestFreeAddress} from './freeAddresses';
import {createPatch, type Patch} from './Patch';
import {
  resolveFixture,
  type FixtureTypesById,
  type PatchFixture,
} from './PatchFixture';
import type {BreakAddress, PatchEntry} from './records';
import {listSpans} from './slotSpans';

function excludeEntries(
  patch: Patch,
  entries: readonly PatchEntry[],
): PatchFixture[] {
  const ids = new Set(entries.map(entry => entry.id));
  return patch.fixtures.filter(({entry}) => !ids.has(entry.id));
}

/** Returns the patch as it would be after saving drafts, which add or replace entries. */
export function applyDrafts(
  patch: Patch,
  drafts: readonly PatchEntry[],
  fixtureTypes: FixtureTypesById,
): Patch {
  return createPatch(
    [...excludeEntries(patch, drafts).map(({entry}) => entry), ...drafts],
    fixtureTypes,
  );
}

/** Returns the fixture numbers of drafts that another fixture already has. */
export function findRepeatedNumbers(
  patch: Patch,
  drafts: readonly PatchEntry[],
): string[] {
  const usedNumbers = new Set(
    excludeEntries(patch, drafts).map(({entry}) => entry.fixtureNumber),
  );
  return uniq(
    drafts
      .map(entry => entry.fixtureNumber)
      .filter(number => number !== '' && usedNumbers.has(number)),
  );
}

/** Returns the start nearest to rule.start that gives none of fixtures a warning, or null. */
export function suggestRunStart(
  patch: Patch,
  {fixtures, rule}: {fixtures: readonly PatchFixture[]; rule: AddressingRule},
  fixtureTypes: FixtureTypesById,
): DmxAddress | null {
  const otherFixtures = excludeEntries(
    patch,
    fixtures.map(({entry}) => entry),
  );
  const slotCount = countRunSlots(fixtures, rule.step);
  const start =
    slotCount && findNearestFreeAddress(otherFixtures, rule.start, slotCount);
  if (!start) {
    return null;
  }
  const drafts = assignAddresses(fixtures, {...rule, start});
  const {warningsByEntryId} = applyDrafts(patch, drafts, fixtureTypes);
  return drafts.some(({id}) => warningsByEntryId.has(id)) ? null : start;
}

/** Moves each break of draft to its nearest free address. Null when its footprint is unknown or a warning would remain. */
export function suggestAddresses(
  patch: Patch,
  draft: PatchEntry,
  fixtureTypes: FixtureTypesById,
): BreakAddress[] | null {
  const otherFixtures = excludeEntries(patch, [draft]);
  const addresses: BreakAddress[] = [];
  for (const span of listSpans(resolveFixture(draft, fixtureTypes))) {
    const placedBreaks = resolveFixture({...draft, addresses}, fixtureTypes);
    const address =
      span.footprint &&
      findNearestFreeAddress(
        [...otherFixtures, placedBreaks],
        span,
        span.footprint,
      );
    if (!address) {
      return null;
    }
    addresses.push({dmxBreak: span.dmxBreak, ...address});
  }
  return applyDrafts(
    patch,
    [{...draft, addresses}],
    fixtureTypes,
  ).warningsByEntryId.has(draft.id)
    ? null
    : addresses;
}
