import {
  findMode,
  getModeFootprint,
  type FixtureMode,
  type FixtureType,
} from '../fixtures/FixtureType';
import {formatAddress} from './address';
import type {PatchEntry} from './records';

export type FixtureTypesById = Readonly<
  Record<string, FixtureType | undefined>
>;

/** Why the footprint of a fixture is unknown. */
export type TypeIssue = 'missingType' | 'unmatchedMode' | 'placeholder';

/** A patch entry with its type and mode resolved. */
export interface PatchFixture {
  entry: PatchEntry;
  fixtureType: FixtureType | undefined;
  /** Undefined whenever typeIssue is set. */
  mode: FixtureMode | undefined;
  typeIssue: TypeIssue | null;
  /** Summed over all breaks. Null whenever typeIssue is set. */
  footprint: number | null;
}

/** Returns why an entry of fixtureType has no mode. */
function getTypeIssue(fixtureType: FixtureType | undefined): TypeIssue {
  if (!fixtureType) {
    return 'missingType';
  }
  return fixtureType.source === 'placeholder' ? 'placeholder' : 'unmatchedMode';
}

export function resolveFixture(
  entry: PatchEntry,
  fixtureTypes: FixtureTypesById,
): PatchFixture {
  const fixtureType = fixtureTypes[entry.fixtureTypeId ?? ''];
  const mode =
    fixtureType?.source === 'placeholder'
      ? undefined
      : findMode(fixtureType, entry.modeName);
  return {
    entry,
    fixtureType,
    mode,
    typeIssue: mode ? null : getTypeIssue(fixtureType),
    footprint: mode ? getModeFootprint(mode) : null,
  };
}

/** Returns a faster resolveFixture for the entries of a whole show. */
export function createFixtureResolver(fixtureTypes: FixtureTypesById) {
  const previousByTypeId = new Map<string | null, PatchFixture>();
  return (entry: PatchEntry): PatchFixture => {
    // The fixtures of one type usually share a mode.
    const previous = previousByTypeId.get(entry.fixtureTypeId);
    if (previous?.entry.modeName === entry.modeName) {
      const {fixtureType, mode, typeIssue, footprint} = previous;
      return {entry, fixtureType, mode, typeIssue, footprint};
    }
    const fixture = resolveFixture(entry, fixtureTypes);
    previousByTypeId.set(entry.fixtureTypeId, fixture);
    return fixture;
  };
}

export function getTypeName({entry, fixtureType}: PatchFixture): string {
  return fixtureType?.name ?? entry.missingTypeName;
}

/** Returns "102 Spot SL". The type name replaces an empty label. */
export function getFixtureTitle(fixture: PatchFixture): string {
  const {fixtureNumber, label} = fixture.entry;
  return `${fixtureNumber} ${label || getTypeName(fixture)}`.trim();
}

/** Returns the shortest text that identifies a fixture, usually its number. */
export function getShortName(fixture: PatchFixture): string {
  return fixture.entry.fixtureNumber || getFixtureTitle(fixture);
}

/** Returns "1/17", or "1/17, 2/1" for two breaks. Empty when unpatched. */
export function formatAddresses(entry: PatchEntry): string {
  return entry.addresses.map(formatAddress).join(', ');
}
