import AudioOutlined from '@ant-design/icons-svg/es/asn/AudioOutlined';
import CameraOutlined from '@ant-design/icons-svg/es/asn/CameraOutlined';
import FileOutlined from '@ant-design/icons-svg/es/asn/FileOutlined';
import FontSizeOutlined from '@ant-design/icons-svg/es/asn/FontSizeOutlined';
import GatewayOutlined from '@ant-design/icons-svg/es/asn/GatewayOutlined';
import PaperClipOutlined from '@ant-design/icons-svg/es/asn/PaperClipOutlined';
import PictureOutlined from '@ant-design/icons-svg/es/asn/PictureOutlined';
import VideoCameraOutlined from '@ant-design/icons-svg/es/asn/VideoCameraOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {ActionSheet, type Action} from '../../../components/sheets/ActionSheet';
import {ToolBar, type ToolBarItem} from '../../../components/ToolBar';
import type {TabReference} from '../../../domain/scout/scouts';
import {useNavigation} from '../../../helpers/navigation';
import {useEntitlementGuard} from '../../../helpers/useEntitlementGuard';
import {useAppDispatch} from '../../../store/hooks';
import {addBlock} from '../../../store/scouts/blockThunks';
import type {BlockHost} from '../blocks/BlockHost';
import {RecorderSheet} from '../memo/RecorderSheet';
import {messages} from './messages';
import {PlotLinkSheet} from './PlotLinkSheet';
import {useAttachments} from './useAttachments';

export function CaptureBar({tab, host}: {tab: TabReference; host: BlockHost}) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const dispatch = useAppDispatch();
  const guardAction = useEntitlementGuard();
  const attachments = useAttachments(tab);
  const [openSheet, setOpenSheet] = useState<'recorder' | 'attach' | 'plots'>();
  const closeSheet = () => setOpenSheet(undefined);

  function openRecorder() {
    host.playback.pause();
    setOpenSheet('recorder');
  }

  const items: ToolBarItem[] = [
    {
      label: formatMessage(messages.text),
      icon: FontSizeOutlined,
      onPress: () =>
        host.startTyping(dispatch(addBlock(tab, {kind: 'text'})).id),
    },
    {
      label: formatMessage(messages.photo),
      icon: CameraOutlined,
      onPress: () => openScreen('ScoutCamera', {...tab, mode: 'photo'}),
    },
    {
      label: formatMessage(messages.video),
      icon: VideoCameraOutlined,
      onPress: () => openScreen('ScoutCamera', {...tab, mode: 'video'}),
    },
    {
      label: formatMessage(messages.memo),
      icon: AudioOutlined,
      onPress: openRecorder,
    },
    {
      label: formatMessage(messages.library),
      icon: PictureOutlined,
      onPress: attachments.addFromLibrary,
    },
    {
      label: formatMessage(messages.attach),
      icon: PaperClipOutlined,
      onPress: () => setOpenSheet('attach'),
    },
  ];
  const attachActions: Action[] = [
    {
      label: formatMessage(messages.file),
      description: formatMessage(messages.fileDescription),
      icon: FileOutlined,
      onPress: attachments.addFiles,
    },
    {
      label: formatMessage(messages.plot),
      description: formatMessage(messages.plotDescription),
      icon: GatewayOutlined,
      onPress: () => setOpenSheet('plots'),
    },
  ];

  return (
    <>
      <ToolBar
        items={items.map(item => ({
          ...item,
          onPress: guardAction(item.onPress),
        }))}
      />
      {openSheet === 'recorder' && (
        <RecorderSheet
          tab={tab}
          onSaved={host.startTranscription}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'attach' && (
        <ActionSheet
          title={formatMessage(messages.attach)}
          actions={attachActions}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'plots' && (
        <PlotLinkSheet tab={tab} onClose={closeSheet} />
      )}
      {attachments.sheet}
    </>
  );
}
