import {useMemo} from 'react';
import type {PatchEntry} from '../../../domain/patch/records';
import {listUnplacedEntries} from '../../../domain/plot/patchLinks';
import type {Plot} from '../../../domain/plot/records';
import {sortNaturally} from '../../../domain/text/naturalOrder';
import {useAppSelector} from '../../../store/hooks';
import {selectShowRecords} from '../../../store/records/selectors';

/** The tray: the show's fixtures that have no symbol on the plot, by number. */
export function useUnplacedEntries(plot: Plot): PatchEntry[] {
  const entries = useAppSelector(state =>
    selectShowRecords(state, 'patchEntries', plot.showId ?? undefined),
  );
  const sortedEntries = useMemo(
    () => sortNaturally(entries, entry => entry.fixtureNumber),
    [entries],
  );
  return useMemo(
    () => listUnplacedEntries(plot, sortedEntries),
    [plot, sortedEntries],
  );
}
