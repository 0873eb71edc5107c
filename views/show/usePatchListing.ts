import {useMemo, useState} from 'react';
import {
  EMPTY_FIELD_FILTER,
  isInScope,
  matchesFields,
  searchFixtures,
  type PatchScope,
} from '../../domain/patch/filterFixtures';
import type {Patch} from '../../domain/patch/Patch';
import {sortFixtures, type SortOrder} from '../../domain/patch/sortFixtures';

export type PatchListing = ReturnType<typeof usePatchListing>;

/** Which fixtures the patch lists, and in what order. */
export function usePatchListing(patch: Patch) {
  const [scope, setScope] = useState<PatchScope>('all');
  const [filter, setFilter] = useState(EMPTY_FIELD_FILTER);
  const [order, setOrder] = useState<SortOrder>({key: 'number'});
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);

  // An edit can empty the scope, whose chip then disappears.
  if (
    scope !== 'all' &&
    !patch.fixtures.some(fixture => isInScope(patch, fixture, scope))
  ) {
    setScope('all');
  }
  const sortedFixtures = useMemo(
    () => sortFixtures(patch.fixtures, order),
    [order, patch],
  );
  const fixtures = useMemo(
    () =>
      searchFixtures(
        sortedFixtures.filter(
          fixture =>
            isInScope(patch, fixture, scope) && matchesFields(fixture, filter),
        ),
        query ?? '',
      ),
    [filter, patch, query, scope, sortedFixtures],
  );

  return {
    patch,
    fixtures,
    scope,
    setScope,
    filter,
    setFilter,
    order,
    setOrder,
    query,
    setQuery,
    /** A search starts on the whole patch, so that a universe chip hides no match. */
    startSearch() {
      setScope('all');
      setQuery('');
    },
    endSearch: () => setQuery(null),
  };
}
