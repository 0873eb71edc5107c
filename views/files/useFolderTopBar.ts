import {useIntl} from 'react-intl';
import type {FolderNode} from '../../domain/files/FolderTree';
import type {Folder} from '../../domain/files/records';
import {commonMessages} from '../../helpers/messages';
import {useSettingsButton} from '../../helpers/useSettingsButton';
import {useTopBar} from '../../helpers/useTopBar';
import {formatFolderPath} from './describeEntry';
import {messages} from './messages';
import type {Selection} from './useSelection';

interface FolderTopBarOptions {
  node: FolderNode;
  selection: Selection;
  onFilter: () => void;
  onShare: (folder: Folder) => void;
}

export function useFolderTopBar({
  node,
  selection,
  onFilter,
  onShare,
}: FolderTopBarOptions): void {
  const {formatMessage} = useIntl();
  const settingsButton = useSettingsButton();
  const folder = node.path.at(-1);
  const isDisabled = node.folders.length + node.fileItems.length === 0;

  useTopBar(
    selection.isActive
      ? {
          title: formatMessage(messages.selectedCount, {
            count: selection.count,
          }),
          rightButtons: [
            {
              label: formatMessage(commonMessages.done),
              onPress: selection.stopSelecting,
            },
          ],
          onBack: folder && selection.stopSelecting,
        }
      : {
          title: folder?.name ?? formatMessage(messages.title),
          subtitle: folder && formatFolderPath(node.path.slice(0, -1)),
          rightButtons: [
            {
              icon: 'filter',
              label: formatMessage(messages.filter),
              isDisabled,
              onPress: onFilter,
            },
            {
              icon: 'select',
              label: formatMessage(messages.select),
              isDisabled,
              onPress: selection.startSelecting,
            },
            folder
              ? {
                  icon: 'export',
                  label: formatMessage(messages.shareBundle),
                  isDisabled,
                  onPress: () => onShare(folder),
                }
              : settingsButton,
          ],
        },
  );
}
