import partition from 'lodash-es/partition';
import type {FixtureType} from '../fixtures/FixtureType';
import {parseNumberRanges} from '../text/parseNumberRanges';
import {createSearchKey, splitSearchTerms} from '../text/search';
import {parseAddress} from './address';
import type {Patch} from './Patch';
import {getTypeName, type PatchFixture} from './PatchFixture';
import type {FixtureCheckStatus, PatchEntry} from './records';
import {findSlotOwners} from './slotOwners';

const INTEGER_PATTERN = /^\d+$/;

/** A number is a universe. */
export type PatchScope = 'all' | 'warnings' | 'faults' | 'unpatched' | number;

/** A null field matches every fixture. */
interface FieldFilter {
  positionName: string | null;
  typeName: string | null;
  checkStatus: FixtureCheckStatus | null;
}

export const EMPTY_FIELD_FILTER: FieldFilter = {
  positionName: null,
  typeName: null,
  checkStatus: null,
};

export function isInScope(
  patch: Patch,
  {entry, typeIssue}: PatchFixture,
  scope: PatchScope,
): boolean {
  switch (scope) {
    case 'all':
      return true;
    case 'warnings':
      return typeIssue !== null || patch.warningsByEntryId.has(entry.id);
    case 'faults':
      return entry.fixtureCheckStatus === 'fault';
    case 'unpatched':
      return entry.addresses.length === 0;
    default:
      return entry.addresses.some(({universe}) => universe === scope);
  }
}

export function matchesFields(
  fixture: PatchFixture,
  {positionName, typeName, checkStatus}: FieldFilter,
): boolean {
  return (
    (positionName === null || fixture.entry.positionName === positionName) &&
    (typeName === null || getTypeName(fixture) === typeName) &&
    (checkStatus === null || fixture.entry.fixtureCheckStatus === checkStatus)
  );
}

/** By entry, since an edit replaces every PatchFixture of the show. */
const searchKeys = new WeakMap<
  PatchEntry,
  {fixtureType: FixtureType | undefined; text: string}
>();

function getSearchKey(fixture: PatchFixture): string {
  const {entry, fixtureType} = fixture;
  const cached = searchKeys.get(entry);
  if (cached && cached.fixtureType === fixtureType) {
    return cached.text;
  }
  const fields = [
    entry.fixtureNumber,
    entry.label,
    fixtureType?.manufacturer,
    getTypeName(fixture),
    entry.modeName,
    entry.positionName,
    entry.circuit,
    entry.color,
    entry.notes,
  ];
  // The separator survives in the key, so a term cannot span two fields.
  const text = createSearchKey(fields.join('\u0000'));
  searchKeys.set(entry, {fixtureType, text});
  return text;
}

/** Returns a test for a query that is an address or a list of fixture numbers, or else null. */
function createNumericMatcher(
  fixtures: readonly PatchFixture[],
  query: string,
): ((fixture: PatchFixture) => boolean) | null {
  if (INTEGER_PATTERN.test(query)) {
    return null;
  }
  const address = parseAddress(query);
  if (address) {
    const owners = new Set(
      findSlotOwners(fixtures, address).map(({fixture}) => fixture),
    );
    return fixture => owners.has(fixture);
  }
  const ranges = parseNumberRanges(query);
  if (!ranges) {
    return null;
  }
  const isInRanges = ({entry}: PatchFixture) => {
    const number = parseInt(entry.fixtureNumber, 10);
    return ranges.some(([min, max]) => min <= number && number <= max);
  };
  // Numbers that no fixture has can be text, such as the gels 201 + 251.
  return fixtures.some(isInRanges) ? isInRanges : null;
}

/**
 * 2/40 finds the fixtures on that slot, and 1-12 those with these numbers. Any other
 * query matches words in any order, and lists the fixtures with exactly that number first.
 */
export function searchFixtures(
  fixtures: readonly PatchFixture[],
  query: string,
): readonly PatchFixture[] {
  const text = query.trim();
  if (text === '') {
    return fixtures;
  }
  const matchesNumbers = createNumericMatcher(fixtures, text);
  if (matchesNumbers) {
    // A fixture number or a circuit can look like an address or a range.
    return fixtures.filter(
      fixture =>
        matchesNumbers(fixture) ||
        fixture.entry.fixtureNumber === text ||
        fixture.entry.circuit === text,
    );
  }
  const matches = splitSearchTerms(text).reduce(
    (candidates, term) =>
      candidates.filter(fixture => getSearchKey(fixture).includes(term)),
    fixtures,
  );
  const [exactMatches, otherMatches] = partition(
    matches,
    ({entry}) => entry.fixtureNumber === text,
  );
  return exactMatches.concat(otherMatches);
}
