import AudioOutlined from '@ant-design/icons-svg/es/asn/AudioOutlined';
import FontSizeOutlined from '@ant-design/icons-svg/es/asn/FontSizeOutlined';
import GatewayOutlined from '@ant-design/icons-svg/es/asn/GatewayOutlined';
import MenuOutlined from '@ant-design/icons-svg/es/asn/MenuOutlined';
import PaperClipOutlined from '@ant-design/icons-svg/es/asn/PaperClipOutlined';

import {useState} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {BottomBar} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/icons/Icon';
import {MissingRecordState} from '../../../components/states/MissingRecordState';
import {StateView} from '../../../components/states/StateView';
import {isMediaBlock} from '../../../domain/scout/blocks';
import type {TabReference} from '../../../domain/scout/scouts';
import {commonMessages} from '../../../helpers/messages';
import {useNavigation} from '../../../helpers/navigation';
import {createThemedStyles} from '../../../helpers/theme';
import {spacing} from '../../../helpers/tokens';
import {useTopBar} from '../../../helpers/useTopBar';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectRecord} from '../../../store/records/selectors';
import type {Undo} from '../../../store/records/thunks';
import {moveBlock} from '../../../store/scouts/blockThunks';
import {selectTabBlocks} from '../../../store/scouts/selectors';
import {describeBlock} from '../blocks/describeBlock';
import {useBlockActions} from '../blocks/useBlockActions';
import {Thumbnail} from '../Thumbnail';
import {messages} from './messages';
import {ReorderList, type ReorderRow} from './ReorderList';

const BLOCK_ICONS = {
  text: FontSizeOutlined,
  memo: AudioOutlined,
  file: PaperClipOutlined,
  plot: GatewayOutlined,
};

export function ScoutArrange({scoutId, tabId}: TabReference) {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const dispatch = useAppDispatch();
  const styles = useThemedStyles();
  const scout = useAppSelector(state => selectRecord(state, 'scouts', scoutId));
  const blocks = useAppSelector(state =>
    selectTabBlocks(state, {scoutId, tabId}),
  );
  const {getActions, sheet} = useBlockActions(scout?.tabs ?? []);
  const [undoSteps, setUndoSteps] = useState<Undo[]>([]);
  useTopBar({
    title: formatMessage(messages.reorderTitle),
    subtitle: scout?.tabs.find(({id}) => id === tabId)?.name,
  });

  if (!scout) {
    return <MissingRecordState />;
  }

  function reorderBlock(fromIndex: number, toIndex: number) {
    setUndoSteps([
      ...undoSteps,
      dispatch(moveBlock(blocks[fromIndex].id, {tabId, index: toIndex})),
    ]);
  }

  function undoReorder() {
    undoSteps[undoSteps.length - 1]();
    setUndoSteps(undoSteps.slice(0, -1));
  }

  const rows = blocks.map((block): ReorderRow => ({
    id: block.id,
    title: describeBlock(block),
    leading: (
      <View style={styles.preview}>
        {isMediaBlock(block) ? (
          <Thumbnail path={block.thumbnailFilePath} />
        ) : (
          <Icon icon={BLOCK_ICONS[block.kind]} color="textMuted" />
        )}
      </View>
    ),
    actions: getActions(block),
  }));

  return (
    <>
      {rows.length === 0 ? (
        <StateView
          icon={MenuOutlined}
          title={formatMessage(messages.emptyTitle)}
          message={formatMessage(messages.emptyMessage)}
        />
      ) : (
        <ReorderList rows={rows} onMove={reorderBlock} />
      )}
      <BottomBar>
        <Button
          label={formatMessage(messages.undoMove)}

          isDisabled={undoSteps.length === 0}
          onPress={undoReorder}
        />
        <Button
          label={formatMessage(commonMessages.done)}
          variant="primary"
          onPress={closeScreen}
        />
      </BottomBar>
      {sheet}
    </>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  preview: {
    width: 60,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
