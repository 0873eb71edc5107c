import EditOutlined from '@ant-design/icons-svg/es/asn/EditOutlined';
import ExportOutlined from '@ant-design/icons-svg/es/asn/ExportOutlined';
import HighlightOutlined from '@ant-design/icons-svg/es/asn/HighlightOutlined';
import MenuOutlined from '@ant-design/icons-svg/es/asn/MenuOutlined';
import PictureOutlined from '@ant-design/icons-svg/es/asn/PictureOutlined';
import ReloadOutlined from '@ant-design/icons-svg/es/asn/ReloadOutlined';
import {useIntl} from 'react-intl';
import {ActionSheet, type Action} from '../../../components/sheets/ActionSheet';
import type {Scout, ScoutBlock} from '../../../domain/scout/records';
import {commonMessages} from '../../../helpers/messages';
import {useNavigation} from '../../../helpers/navigation';
import {useEntitlementGuard} from '../../../helpers/useEntitlementGuard';
import {useAppSelector} from '../../../store/hooks';
import {selectRecord} from '../../../store/records/selectors';
import type {BlockHost} from './BlockHost';
import {describeBlock} from './describeBlock';
import {messages} from './messages';
import {useBlockActions} from './useBlockActions';
import {useBlockSharing} from './useBlockSharing';

interface BlockActionSheetProps {
  scout: Scout;
  /** The sheet is closed while this is undefined. */
  blockId: string | undefined;
  host: BlockHost;
  onClose: () => void;
}

export function BlockActionSheet({
  scout,
  blockId,
  host,
  onClose,
}: BlockActionSheetProps) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const guardAction = useEntitlementGuard();
  const sharing = useBlockSharing();
  const block = useAppSelector(state =>
    selectRecord(state, 'scoutBlocks', blockId),
  );
  const {getActions, sheet} = useBlockActions(scout.tabs);

  function listActions(target: ScoutBlock): Action[] {
    const actions: (Action | false)[] = [
      target.kind === 'photo' && {
        label: formatMessage(messages.markUp),
        icon: HighlightOutlined,
        onPress: guardAction(() =>
          openScreen('ScoutViewer', {blockId: target.id, startsInMarkup: true}),
        ),
      },
      target.kind === 'memo' && {
        label: formatMessage(messages.editTranscript),
        icon: EditOutlined,
        onPress: () => host.startTyping(target.id),
      },
      target.kind === 'memo' && {
        label: formatMessage(messages.transcribeAgain),
        icon: ReloadOutlined,
        onPress: () => host.startTranscription(target),
      },
      'filePath' in target && {
        label: formatMessage(commonMessages.share),
        icon: ExportOutlined,
        onPress: () => sharing.shareBlock(target),
      },
      target.kind === 'photo' &&
        target.markup.length > 0 && {
          label: formatMessage(messages.shareOriginal),
          icon: PictureOutlined,
          onPress: () => sharing.shareOriginal(target),
        },
      {
        label: formatMessage(messages.arrange),
        icon: MenuOutlined,
        onPress: () =>
          openScreen('ScoutArrange', {scoutId: scout.id, tabId: target.tabId}),
      },
    ];
    return [
      ...actions.filter(action => action !== false),
      ...getActions(target),
    ];
  }

  return (
    <>
      {block && (
        <ActionSheet
          title={describeBlock(block)}
          actions={listActions(block)}
          onClose={onClose}
        />
      )}
      {sheet}
      {sharing.sheets}
    </>
  );
}
