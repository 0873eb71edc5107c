import FolderAddOutlined from '@ant-design/icons-svg/es/asn/FolderAddOutlined';
import FolderFilled from '@ant-design/icons-svg/es/asn/FolderFilled';
import HomeOutlined from '@ant-design/icons-svg/es/asn/HomeOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {List} from '../../components/List';
import {Row} from '../../components/Row';
import {Sheet} from '../../components/sheets/Sheet';
import {canMoveInto} from '../../domain/files/FolderTree';
import type {Folder} from '../../domain/files/records';
import {useEntitlementGuard} from '../../helpers/useEntitlementGuard';
import {selectFolderTree} from '../../store/files/selectors';
import {useAppSelector} from '../../store/hooks';
import {getIndentStyle} from './getIndentStyle';
import {messages} from './messages';
import {NewFolderSheet} from './NewFolderSheet';

interface FolderPickerProps {
  title: string;
  /** Also the parent of a new folder, which is otherwise at the top level. */
  currentFolderId?: string | null;
  /** These folders, and those inside them, are not offered. */
  movedFolders?: Folder[];
  onPick: (folderId: string | null) => void;
  /** Also called before onPick. */
  onClose: () => void;
}

export function FolderPicker({
  title,
  currentFolderId,
  movedFolders = [],
  onPick,
  onClose,
}: FolderPickerProps) {
  const {formatMessage} = useIntl();
  const guardAction = useEntitlementGuard();
  const tree = useAppSelector(selectFolderTree);
  const destinations = [...tree].filter(([, node]) =>
    canMoveInto(node, movedFolders),
  );
  const [isCreating, setIsCreating] = useState(false);

  function pickFolder(folderId: string | null) {
    onClose();
    if (folderId !== currentFolderId) {
      onPick(folderId);
    }
  }

  if (isCreating) {
    return (
      <NewFolderSheet
        parentId={currentFolderId ?? null}
        onCreated={pickFolder}
        onClose={() => setIsCreating(false)}
      />
    );
  }
  return (
    <Sheet
      isFullHeight
      title={title}
      footer={
        <Button
          icon={FolderAddOutlined}
          label={formatMessage(messages.newFolder)}
          onPress={guardAction(() => setIsCreating(true))}
        />
      }
      onClose={onClose}>
      <List
        data={destinations}
        keyExtractor={([id]) => id ?? ''}
        renderItem={({item: [id, {path}]}) => (
          <View style={getIndentStyle(path.length)}>
            <Row
              icon={id === null ? HomeOutlined : FolderFilled}
              iconColor="accent"
              title={path.at(-1)?.name ?? formatMessage(messages.title)}
              value={
                id === currentFolderId
                  ? formatMessage(messages.currentFolder)
                  : undefined
              }
              onPress={() => pickFolder(id)}
            />
          </View>
        )}
      />
    </Sheet>
  );
}
