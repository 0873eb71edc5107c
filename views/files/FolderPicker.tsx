import FolderFilled from '@ant-design/icons-svg/es/asn/FolderFilled';
import HomeOutlined from '@ant-design/icons-svg/es/asn/HomeOutlined';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {List} from '../../components/List';
import {Row} from '../../components/Row';
import {Sheet} from '../../components/sheets/Sheet';
import {canMoveInto} from '../../domain/files/FolderTree';
import type {Folder} from '../../domain/files/records';
import {selectFolderTree} from '../../store/files/selectors';
import {useAppSelector} from '../../store/hooks';
import {getIndentStyle} from './getIndentStyle';
import {messages} from './messages';

interface FolderPickerProps {
  title: string;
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
  const tree = useAppSelector(selectFolderTree);
  const destinations = [...tree].filter(([, node]) =>
    canMoveInto(node, movedFolders),
  );
  return (
    <Sheet isFullHeight title={title} onClose={onClose}>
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
              onPress={() => {
                onClose();
                onPick(id);
              }}
            />
          </View>
        )}
      />
    </Sheet>
  );
}
