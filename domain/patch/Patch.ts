import once from 'lodash-es/once';
import {
  groupSpansByUniverse,
  resolvePatch,
  type FixtureTypesById,
  type PatchFixture,
  type SlotSpan,
} from './PatchFixture';
import type {PatchEntry} from './records';
import {sortByInteger} from './sortByInteger';
import {
  findPatchWarnings,
  groupWarningsByEntry,
  type PatchWarning,
} from './warnings';

export const MAX_FIXTURE_COUNT = 20_000;

/** A show's fixtures with everything that screens and reports derive from them. */
export interface Patch {
  /** In order of import or creation. */
  fixtures: PatchFixture[];
  /** Built on first use. It is the costliest part on Hermes, and counting or finding warnings needs none. */
  readonly fixturesById: Map<string, PatchFixture>;
  /** Those in which a fixture uses a slot, in ascending order. */
  universes: number[];
  /** Ordered by first slot. */
  spansByUniverse: Map<number, SlotSpan[]>;
  warnings: PatchWarning[];
  /** Has no key for a fixture without warnings. */
  warningsByEntryId: Map<string, PatchWarning[]>;
}

function indexFixtures(fixtures: readonly PatchFixture[]) {
  const fixturesById = new Map<string, PatchFixture>();
  fixtures.forEach(fixture => fixturesById.set(fixture.entry.id, fixture));
  return fixturesById;
}

export function createPatch(
  entries: readonly PatchEntry[],
  fixtureTypes: FixtureTypesById,
): Patch {
  const fixtures = resolvePatch(entries, fixtureTypes);
  const getFixturesById = once(() => indexFixtures(fixtures));
  const spansByUniverse = groupSpansByUniverse(fixtures);
  const warnings = findPatchWarnings(spansByUniverse);
  return {
    fixtures,
    get fixturesById() {
      return getFixturesById();
    },
    universes: sortByInteger([...spansByUniverse.keys()], universe => universe),
    spansByUniverse,
    warnings,
    warningsByEntryId: groupWarningsByEntry(warnings),
  };
}
