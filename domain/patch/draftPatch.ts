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
  fixtures: readonly PatchFixture[],
  entries: readonly PatchEntry[],
): PatchFixture[] {
  const ids = new Set(entries.map(entry => entry.id));
  return fixtures.filter(({entry}) => !ids.has(entry.id));
}

/** Returns the universes of drafts as they would be after saving. A draft adds or replaces an entry. */
export function applyDrafts(
  patch: Patch,
  drafts: readonly PatchEntry[],
  fixtureTypes: FixtureTypesById,
): Patch {
  const universes = uniq(
    drafts.flatMap(({addresses}) => addresses.map(({universe}) => universe)),
  );
  const neighbors = uniq(
    universes.flatMap(universe => patch.fixturesByUniverse.get(universe) ?? []),
  );
  return createPatch(
    [...excludeEntries(neighbors, drafts).map(({entry}) => entry), ...drafts],
    fixtureTypes,
  );
}

/** Returns the fixture numbers of drafts that another fixture already has. */
export function findRepeatedNumbers(
  patch: Patch,
  drafts: readonly PatchEntry[],
): string[] {
  const usedNumbers = new Set(
    excludeEntries(patch.fixtures, drafts).map(
      ({entry}) => entry.fixtureNumber,
    ),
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
    patch.fixtures,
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
  const otherFixtures = excludeEntries(patch.fixtures, [draft]);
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
