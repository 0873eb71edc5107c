import once from 'lodash-es/once';
import {
  createFixtureResolver,
  type FixtureTypesById,
  type PatchFixture,
} from './PatchFixture';
import type {PatchEntry} from './records';
import {
  groupFixturesByUniverse,
  listSpans,
  type FixturesByUniverse,
} from './slotSpans';
import {sortByInteger, sortByKeys} from './sortByInteger';
import {
  createWarningFinder,
  groupWarningsByEntry,
  type PatchWarning,
} from './warnings';

export const MAX_FIXTURE_COUNT = 20_000;

/** A show's fixtures with everything that screens and reports derive from them. */
export interface Patch {
  /** In order of import or creation. */
  fixtures: PatchFixture[];
  /** The two indexes are built on first use, since counts and warnings need neither. */
  readonly fixturesById: Map<string, PatchFixture>;
  readonly fixturesByUniverse: FixturesByUniverse;
  /** Those in which a fixture uses a slot, in ascending order. */
  universes: number[];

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
  const resolveEntry = createFixtureResolver(fixtureTypes);
  const {addSpan, findWarnings} = createWarningFinder();
  const universes = new Set<number>();
  const sortKeys = new Uint32Array(entries.length);
  // The entries of a large show exceed the processor's cache, so each is read only once.
  const unsortedFixtures = entries.map((entry, index) => {
    const fixture = resolveEntry(entry);
    sortKeys[index] = entry.sortIndex;
    for (const span of listSpans(fixture)) {
      universes.add(span.universe);
      addSpan(span);
    }
    return fixture;
  });
  const fixtures = sortByKeys(unsortedFixtures, sortKeys);
  const warnings = findWarnings();
  const getFixturesById = once(() => indexFixtures(fixtures));
  const getFixturesByUniverse = once(() => groupFixturesByUniverse(fixtures));
  return {
    fixtures,
    get fixturesById() {
      return getFixturesById();
    },
    get fixturesByUniverse() {
      return getFixturesByUniverse();
    },
    universes: sortByInteger([...universes], universe => universe),
    warnings,
    warningsByEntryId: groupWarningsByEntry(warnings),
  };
}
