import ExportOutlined from '@ant-design/icons-svg/es/asn/ExportOutlined';
import FontSizeOutlined from '@ant-design/icons-svg/es/asn/FontSizeOutlined';
import HighlightOutlined from '@ant-design/icons-svg/es/asn/HighlightOutlined';
import LeftOutlined from '@ant-design/icons-svg/es/asn/LeftOutlined';
import RightOutlined from '@ant-design/icons-svg/es/asn/RightOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {ErrorState} from '../../../components/states/ErrorState';
import {MissingRecordState} from '../../../components/states/MissingRecordState';
import {ToolBar, type ToolBarItem} from '../../../components/ToolBar';
import {isMediaBlock} from '../../../domain/scout/blocks';
import type {MediaBlock} from '../../../domain/scout/records';
import {commonMessages} from '../../../helpers/messages';
import {useNavigation} from '../../../helpers/navigation';
import {useEntitlementGuard} from '../../../helpers/useEntitlementGuard';
import {useTopBar} from '../../../helpers/useTopBar';
import type {ScoutsScreenProps} from '../../../services/screens/scouts';
import {useServices} from '../../../services/useServices';
import {useAppSelector} from '../../../store/hooks';
import {selectRecord} from '../../../store/records/selectors';
import {selectTabBlocks} from '../../../store/scouts/selectors';
import {describeBlock} from '../blocks/describeBlock';
import {useBlockSharing} from '../blocks/useBlockSharing';
import {DarkBackdrop} from '../DarkBackdrop';
import {MarkupBar} from '../markup/MarkupBar';
import {useMarkupSession} from '../markup/useMarkupSession';
import {CaptionSheet} from './CaptionSheet';
import {MarkedPhoto} from './MarkedPhoto';
import {messages} from './messages';

export function ScoutViewer({
  blockId: initialBlockId,
  startsInMarkup,
}: ScoutsScreenProps['ScoutViewer']) {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const {VideoView} = useServices();
  const guardAction = useEntitlementGuard();
  const sharing = useBlockSharing();
  const session = useMarkupSession(startsInMarkup);
  const [blockId, setBlockId] = useState(initialBlockId);
  const [failedBlockId, setFailedBlockId] = useState<string>();
  const [isCaptionOpen, setIsCaptionOpen] = useState(false);
  const media = useAppSelector(state => {
    const selected = selectRecord(state, 'scoutBlocks', blockId);
    return selected
      ? selectTabBlocks(state, selected).filter(isMediaBlock)
      : [];
  }, shallowEqual);
  const index = media.findIndex(({id}) => id === blockId);
  const block: MediaBlock | undefined = media[index];

  useTopBar({
    title: block ? describeBlock(block) : '',
    subtitle: formatMessage(
      session.isActive ? messages.markupHint : messages.position,
      {number: index + 1, count: media.length},
    ),
    leftButton: {
      icon: 'close',
      label: formatMessage(commonMessages.close),
      onPress: closeScreen,
    },
    rightButtons: session.isActive
      ? [{label: formatMessage(commonMessages.done), onPress: session.finish}]
      : [],
  });

  if (!block) {
    return <MissingRecordState />;
  }

  const showNeighbor = (step: number) =>
    setBlockId(media[index + step]?.id ?? blockId);
  const showFailure = () => setFailedBlockId(blockId);
  const hasFailed = failedBlockId === blockId;
  const items: ToolBarItem[] = [
    {
      label: formatMessage(messages.previous),
      icon: LeftOutlined,
      isDisabled: index === 0,
      onPress: () => showNeighbor(-1),
    },
    {
      label: formatMessage(messages.markup),
      icon: HighlightOutlined,
      isDisabled: block.kind === 'video' || hasFailed,
      onPress: guardAction(session.start),
    },
    {
      label: formatMessage(messages.caption),
      icon: FontSizeOutlined,
      onPress: () => setIsCaptionOpen(true),
    },
    {
      label: formatMessage(commonMessages.share),
      icon: ExportOutlined,
      onPress: () => sharing.shareBlock(block),
    },
    {
      label: formatMessage(messages.next),
      icon: RightOutlined,
      isDisabled: index === media.length - 1,
      onPress: () => showNeighbor(1),
    },
  ];

  return (
    <DarkBackdrop>
      <View key={blockId} style={styles.content}>
        {hasFailed && (
          <ErrorState
            title={formatMessage(messages.failedTitle)}
            message={formatMessage(messages.failedMessage)}
            onRetry={() => setFailedBlockId(undefined)}
          />
        )}
        {!hasFailed && block.kind === 'video' && (
          <VideoView path={block.filePath} onError={showFailure} />
        )}
        {!hasFailed && block.kind === 'photo' && (
          <MarkedPhoto
            photo={block}
            drawing={session.drawing}
            onSwipe={session.isActive ? undefined : showNeighbor}
            onError={showFailure}
          />
        )}
      </View>
      {session.isActive ? (
        <MarkupBar session={session} />
      ) : (
        <ToolBar items={items} />
      )}
      {isCaptionOpen && (
        <CaptionSheet block={block} onClose={() => setIsCaptionOpen(false)} />
      )}
      {sharing.sheets}
    </DarkBackdrop>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
