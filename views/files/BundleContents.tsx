import keyBy from 'lodash-es/keyBy';
import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {RowGroup} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {List} from '../../components/List';
import {ReadableColumn} from '../../components/ReadableColumn';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {createFolderTree} from '../../domain/files/FolderTree';
import {
  EMPTY_FILE_FILTER,
  isFileItem,
  listEntries,
  type LibraryEntry,
} from '../../domain/files/listEntries';
import type {Bundle} from '../../formats/bundle/readBundle';
import {formatByteSize} from '../../helpers/formatByteSize';
import {spacing} from '../../helpers/tokens';
import {
  describeContent,
  FOLDER_APPEARANCE,
  getFileAppearance,
} from './describeEntry';
import {getIndentStyle} from './getIndentStyle';
import {messages} from './messages';

interface OutlineRow {
  entry: LibraryEntry;
  depth: number;
}

function createOutline({rootFolder, folders, fileItems}: Bundle): OutlineRow[] {
  const tree = createFolderTree(
    keyBy([rootFolder, ...folders], 'id'),
    fileItems,
  );
  const listRows = (folderId: string, depth: number): OutlineRow[] =>
    listEntries(tree, tree.get(folderId)!, EMPTY_FILE_FILTER, 'name').flatMap(
      entry => [
        {entry, depth},
        ...(isFileItem(entry) ? [] : listRows(entry.id, depth + 1)),
      ],
    );
  return listRows(rootFolder.id, 0);
}

function renderRow({item: {entry, depth}}: {item: OutlineRow}) {
  const isFile = isFileItem(entry);
  return (
    <View style={getIndentStyle(depth)}>
      <Row
        title={entry.name}
        subtitle={isFile ? describeContent(entry) : undefined}
        leading={
          <IconTile
            {...(isFile ? getFileAppearance(entry) : FOLDER_APPEARANCE)}
          />
        }
      />
    </View>
  );
}

export function BundleContents({bundle}: {bundle: Bundle}) {
  const {formatMessage} = useIntl();
  const rows = useMemo(() => createOutline(bundle), [bundle]);
  const fileCount = bundle.entriesByPath.size;
  return (
    <ReadableColumn>
      <List
        data={rows}
        keyExtractor={({entry}) => entry.id}
        renderItem={renderRow}
        ListHeaderComponent={
          <View style={styles.header}>
            <RowGroup>
              <Row
                title={bundle.rootFolder.name}
                subtitle={formatMessage(messages.bundleSummary, {
                  fileCount,
                  linkCount: bundle.fileItems.length - fileCount,
                  size: formatByteSize(bundle.sizeBytes),
                })}
              />
            </RowGroup>
            <Text variant="caption" color="textMuted">
              {formatMessage(messages.bundleHint)}
            </Text>
          </View>
        }
      />
    </ReadableColumn>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
