import DeleteOutlined from '@ant-design/icons-svg/es/asn/DeleteOutlined';
import UndoOutlined from '@ant-design/icons-svg/es/asn/UndoOutlined';
import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {List} from '../../components/List';
import {SearchBar} from '../../components/SearchField';
import {ActionSheet, type Action} from '../../components/sheets/ActionSheet';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {NoResultsState} from '../../components/states/NoResultsState';
import {StateView} from '../../components/states/StateView';
import {
  RETENTION_DAY_COUNT,
  type Deletion,
} from '../../domain/files/recentlyDeleted';
import {filterByQuery} from '../../domain/text/search';
import {useShowToast} from '../../helpers/toast';
import {useTopBar} from '../../helpers/useTopBar';
import {
  purgeDeletions,
  restoreDeletion,
} from '../../store/files/recentlyDeleted';
import {useAppDispatch} from '../../store/hooks';
import {DeletionListRow} from './DeletionListRow';
import {messages} from './messages';
import {useDeletionRows, type DeletionRow} from './useDeletionRows';

const RETENTION = {dayCount: RETENTION_DAY_COUNT};

export function RecentlyDeleted() {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const rows = useDeletionRows();
  const [query, setQuery] = useState('');
  const [pressedRow, setPressedRow] = useState<DeletionRow>();
  const [erasure, setErasure] = useState<{
    title: string;
    deletions: Deletion[];
  }>();
  const matchingRows = useMemo(
    () => filterByQuery(rows, query, row => `${row.title} ${row.context}`),
    [query, rows],
  );

  useTopBar({
    title: formatMessage(messages.title),
    subtitle: formatMessage(messages.subtitle, RETENTION),
    rightButtons: [
      {
        icon: 'remove',
        label: formatMessage(messages.eraseAll),
        isDisabled: rows.length === 0,
        onPress: () =>
          setErasure({
            title: formatMessage(messages.eraseAllTitle),
            deletions: rows,
          }),
      },
    ],
  });

  function eraseDeletions(deletions: Deletion[]) {
    if (!dispatch(purgeDeletions(deletions))) {
      showToast({message: formatMessage(messages.dependencyKept)});
    }
  }

  const listActions = (row: DeletionRow): Action[] => [
    {
      label: formatMessage(messages.restore),
      icon: UndoOutlined,
      onPress: () =>
        showToast({
          message: formatMessage(messages.restored, {name: row.title}),
          onUndo: dispatch(restoreDeletion(row)),
        }),
    },
    {
      label: formatMessage(messages.erase),
      icon: DeleteOutlined,
      isDestructive: true,
      onPress: () =>
        setErasure({
          title: formatMessage(messages.eraseTitle, {name: row.title}),
          deletions: [row],
        }),
    },
  ];

  if (rows.length === 0) {
    return (
      <StateView
        icon={DeleteOutlined}
        iconColor="textMuted"
        title={formatMessage(messages.emptyTitle)}
        message={formatMessage(messages.emptyMessage, RETENTION)}
      />
    );
  }
  return (
    <>
      <SearchBar
        label={formatMessage(messages.search)}
        value={query}
        onChangeText={setQuery}
      />
      {matchingRows.length === 0 ? (
        <NoResultsState query={query} />
      ) : (
        <List
          data={matchingRows}
          scrollResetKey={query}
          keyExtractor={row => row.key}
          renderItem={({item: row}) => (
            <DeletionListRow
              row={row}
              actions={listActions(row)}
              onPress={() => setPressedRow(row)}
            />
          )}
        />
      )}
      {pressedRow && (
        <ActionSheet
          title={pressedRow.title}
          actions={listActions(pressedRow)}
          onClose={() => setPressedRow(undefined)}
        />
      )}
      {erasure && (
        <ConfirmSheet
          isDestructive
          title={erasure.title}
          message={formatMessage(messages.eraseMessage)}
          confirmLabel={formatMessage(messages.confirmErase)}
          onConfirm={() => eraseDeletions(erasure.deletions)}
          onClose={() => setErasure(undefined)}
        />
      )}
    </>
  );
}
