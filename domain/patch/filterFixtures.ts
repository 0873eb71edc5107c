import partition from 'lodash-es/partition';
import {createSearchKey, splitSearchTerms} from '../text/search';
import {parseAddress} from './address';
import type {Patch} from './Patch';
import {getTypeName, type PatchFixture} from './PatchFixture';
import type {FixtureCheckStatus} from './records';
import {findSlotOwners} from './slotOwners';

const INTEGER_PATTERN = /^\s*\d+\s*$/;

/** A number is a universe. */
export type PatchScope = 'all' | 'warnings' | 'unpatched' | number;

/** A null field matches every fixture. */
export interface FieldFilter {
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

const searchKeys = new WeakMap<PatchFixture, string>();

function getSearchKey(fixture: PatchFixture): string {
  let searchKey = searchKeys.get(fixture);
  if (searchKey === undefined) {
    const {entry, fixtureType} = fixture;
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
    searchKey = createSearchKey(fields.join('\u0000'));
    searchKeys.set(fixture, searchKey);
  }
  return searchKey;
}

/**
 * A query such as 2/40 finds the fixtures on that slot. Any other query matches
 * words in any order, and lists the fixtures with exactly that number first.
 */
export function searchFixtures(
  fixtures: readonly PatchFixture[],
  query: string,
): PatchFixture[] {
  const address = INTEGER_PATTERN.test(query) ? null : parseAddress(query);
  if (address) {
    const owners = new Set(
      findSlotOwners(fixtures, address).map(({fixture}) => fixture),
    );
    // A fixture number or a circuit can look like an address.
    return fixtures.filter(
      fixture =>
        owners.has(fixture) ||
        [fixture.entry.fixtureNumber, fixture.entry.circuit].includes(
          query.trim(),
        ),
    );
  }
  const terms = splitSearchTerms(query);
  const matches = fixtures.filter(fixture =>
    terms.every(term => getSearchKey(fixture).includes(term)),
  );
  const number = query.trim();
  return partition(
    matches,
    ({entry}) => number !== '' && entry.fixtureNumber === number,
  ).flat();
}
