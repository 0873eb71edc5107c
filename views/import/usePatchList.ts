import {useCallback, useMemo, useState} from 'react';
import type {Task} from '../../domain/tasks/Task';
import {
  recognizeColumns,
  type ListField,
} from '../../formats/patch-list/columns';
import {
  listTypeGroups,
  matchTypes,
  type TypeMatch,
  type TypeMatches,
} from '../../formats/patch-list/matchTypes';
import {
  readListRows,
  type PatchList,
} from '../../formats/patch-list/readListRows';
import type {Table} from '../../formats/patch-list/Table';
import {useLoadedValue} from '../../helpers/useLoadedValue';
import {selectAvailableFixtureTypes} from '../../store/fixtures/selectors';
import {useAppSelector} from '../../store/hooks';

const EMPTY_LIST: PatchList = {rows: [], skippedRowNumbers: []};

/** Holds the user's corrections to a table's columns and types, and the list that results. */
export function usePatchList(table: Table) {
  const fixtureTypes = useAppSelector(selectAvailableFixtureTypes);
  const [mapping, setMapping] = useState(() => recognizeColumns(table));
  const [chosenMatches, setChosenMatches] = useState<TypeMatches>({});
  const {value: list = EMPTY_LIST, state} = useLoadedValue(
    useCallback(
      (task: Task) => readListRows(table, mapping, task),
      [mapping, table],
    ),
  );
  const groups = useMemo(() => listTypeGroups(list.rows), [list]);
  const matches = useMemo(
    () => ({...matchTypes(groups, fixtureTypes), ...chosenMatches}),
    [chosenMatches, fixtureTypes, groups],
  );
  return {
    list,
    isReading: state.kind === 'running',
    mapping,
    groups,
    matches,
    setColumn: (field: ListField, columnIndex: number | undefined) =>
      setMapping(previous => ({...previous, [field]: columnIndex})),
    setMatch: (groupKey: string, match: TypeMatch | undefined) =>
      setChosenMatches(previous => ({...previous, [groupKey]: match})),
  };
}
