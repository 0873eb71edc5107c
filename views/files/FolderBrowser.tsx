import CheckSquareOutlined from '@ant-design/icons-svg/es/asn/CheckSquareOutlined';
import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {List} from '../../components/List';
import {ToolBar} from '../../components/ToolBar';
import {
  listCategories,
  type FolderNode,
  type FolderTree,
} from '../../domain/files/FolderTree';
import {
  EMPTY_FILE_FILTER,
  isFileItem,
  isFilterActive,
  listEntries,
  type LibraryEntry,
} from '../../domain/files/listEntries';
import {useNavigation} from '../../helpers/navigation';
import {useIsWideLayout} from '../../helpers/theme';
import {useOpenUrl} from '../../helpers/useOpenUrl';
import {useAppSelector} from '../../store/hooks';
import {AddBar} from './AddBar';
import {describeEntry, formatFolderPath} from './describeEntry';
import {EmptyListState} from './EmptyListState';
import {EntryRow} from './EntryRow';
import {FileFilterSheet} from './FileFilterSheet';
import {FilterBar} from './FilterBar';
import {messages} from './messages';
import {PreviewPane} from './PreviewPane';
import {useEntryActions} from './useEntryActions';
import {useFolderTopBar} from './useFolderTopBar';
import {useSelection} from './useSelection';

export function FolderBrowser({
  tree,
  node,
}: {
  tree: FolderTree;
  node: FolderNode;
}) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const openUrl = useOpenUrl();
  const isWide = useIsWideLayout();
  const sortOrder = useAppSelector(state => state.files.sortOrder);
  const [filter, setFilter] = useState(EMPTY_FILE_FILTER);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [previewedId, setPreviewedId] = useState<string>();
  const entries = useMemo(
    () => listEntries(tree, node, filter, sortOrder),
    [filter, node, sortOrder, tree],
  );
  const categories = useMemo(() => listCategories(tree, node), [node, tree]);
  const selection = useSelection(tree, entries);
  const {listActions, listGroupActions, shareEntries, actionSheets} =
    useEntryActions(selection.stopSelecting);
  useFolderTopBar({
    node,
    selection,
    onFilter: () => setIsFilterOpen(true),
    onShare: folder => shareEntries([folder]),
  });

  const folderId = node.path.at(-1)?.id ?? null;
  const isEmpty = entries.length === 0 && !isFilterActive(filter);
  const clearFilter = () => setFilter(EMPTY_FILE_FILTER);

  function pressEntry(entry: LibraryEntry) {
    if (selection.isActive) {
      selection.toggleEntry(entry);
    } else if (!isFileItem(entry)) {
      openScreen('Files', {folderId: entry.id});
    } else if (entry.url) {
      openUrl(entry.url);
    } else if (isWide) {
      setPreviewedId(entry.id);
    } else {
      openScreen('FileViewer', {fileItemId: entry.id});
    }
  }

  const renderEntry = ({item: entry}: {item: LibraryEntry}) => (
    <EntryRow
      entry={entry}
      subtitle={describeEntry(tree, entry, folderId)}
      actions={listActions(entry)}
      isSelected={selection.hasEntry(entry)}
      isPreviewed={isWide && entry.id === previewedId}
      onPress={() => pressEntry(entry)}
    />
  );

  return (
    <View style={styles.panes}>
      <View style={styles.listPane}>
        {!isEmpty && (
          <FilterBar
            searchLabel={formatMessage(
              folderId ? messages.searchFolder : messages.search,
            )}
            categories={categories}
            filter={filter}
            onChange={changes => setFilter({...filter, ...changes})}
          />
        )}
        {entries.length > 0 ? (
          <List
            data={entries}
            scrollResetKey={JSON.stringify([filter, sortOrder])}
            keyExtractor={entry => entry.id}
            renderItem={renderEntry}
          />
        ) : (
          <EmptyListState
            isTopLevel={folderId === null}
            filter={filter}
            onClearFilter={clearFilter}
          />
        )}
        {selection.isActive ? (
          <ToolBar
            items={[
              {
                icon: CheckSquareOutlined,
                label: formatMessage(
                  selection.isComplete
                    ? messages.selectNone
                    : messages.selectAll,
                ),
                onPress: selection.toggleAll,
              },
              ...listGroupActions(selection.entries).map(action => ({
                ...action,
                isDisabled: selection.count === 0,
              })),
            ]}
          />
        ) : (
          <AddBar
            folderId={folderId}
            folderName={formatFolderPath(node.path.slice(-1))}
            onAdded={clearFilter}
          />
        )}
      </View>
      {isWide && !isEmpty && (
        <PreviewPane
          item={entries.filter(isFileItem).find(({id}) => id === previewedId)}
        />
      )}
      {isFilterOpen && (
        <FileFilterSheet
          kind={filter.kind}
          onKindChange={kind => setFilter({...filter, kind})}
          onClear={clearFilter}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
      {actionSheets}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  listPane: {flex: 2, minWidth: 320},
});
