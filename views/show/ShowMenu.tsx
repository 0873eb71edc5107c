import CheckSquareOutlined from '@ant-design/icons-svg/es/asn/CheckSquareOutlined';
import FilterOutlined from '@ant-design/icons-svg/es/asn/FilterOutlined';
import UndoOutlined from '@ant-design/icons-svg/es/asn/UndoOutlined';
import {useIntl} from 'react-intl';
import {usePatchHistory} from '../../components/patch/usePatchHistory';
import {useShowActions} from '../../components/patch/useShowActions';
import {ActionSheet, type Action} from '../../components/sheets/ActionSheet';
import type {Show} from '../../domain/patch/records';
import {useNavigation} from '../../helpers/navigation';
import {messages} from './messages';

interface ShowMenuProps {
  show: Show;
  /** The component stays mounted, because an action's form outlives the menu. */
  isOpen: boolean;
  /** Null when no fixture is listed. */
  patchCommands: {openFilter: () => void; startSelection: () => void} | null;
  onClose: () => void;
}

export function ShowMenu({
  show,
  isOpen,
  patchCommands,
  onClose,
}: ShowMenuProps) {
  const {formatMessage} = useIntl();
  const {listActions, sheet} = useShowActions(useNavigation().closeScreen);
  const {findLastEdit, undoEdit} = usePatchHistory();
  const lastEdit = findLastEdit(show.id);
  const undoActions: Action[] = lastEdit
    ? [
        {
          label: formatMessage(messages.undoEdit),
          description: lastEdit.description,
          icon: UndoOutlined,
          onPress: () => undoEdit(lastEdit),
        },
      ]
    : [];
  const patchActions: Action[] = patchCommands
    ? [
        {
          label: formatMessage(messages.select),
          description: formatMessage(messages.selectHint),
          icon: CheckSquareOutlined,
          onPress: patchCommands.startSelection,
        },
        {
          label: formatMessage(messages.sortAndFilter),
          icon: FilterOutlined,
          onPress: patchCommands.openFilter,
        },
      ]
    : [];
  return isOpen ? (
    <ActionSheet
      title={show.name}
      actions={[...undoActions, ...patchActions, ...listActions(show)]}
      onClose={onClose}
    />
  ) : (
    sheet
  );
}
