import MenuOutlined from '@ant-design/icons-svg/es/asn/MenuOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {BottomBar} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {MissingRecordState} from '../../../components/states/MissingRecordState';
import {StateView} from '../../../components/states/StateView';
import type {TabReference} from '../../../domain/scout/scouts';
import {commonMessages} from '../../../helpers/messages';
import {useNavigation} from '../../../helpers/navigation';
import {useTopBar} from '../../../helpers/useTopBar';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectRecord} from '../../../store/records/selectors';
import type {Undo} from '../../../store/records/thunks';
import {moveBlock} from '../../../store/scouts/blockThunks';
import {selectTabBlocks} from '../../../store/scouts/selectors';
import {describeBlock} from '../blocks/describeBlock';
import {useBlockActions} from '../blocks/useBlockActions';
import {BlockPreview} from './BlockPreview';
import {messages} from './messages';
import {ReorderList, type ReorderRow} from './ReorderList';

export function ScoutArrange({scoutId, tabId}: TabReference) {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const dispatch = useAppDispatch();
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
    leading: <BlockPreview block={block} />,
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
