import DeleteOutlined from '@ant-design/icons-svg/es/asn/DeleteOutlined';
import SwapOutlined from '@ant-design/icons-svg/es/asn/SwapOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {RowGroup} from '../../../components/Card';
import {Row} from '../../../components/Row';
import type {Action} from '../../../components/sheets/ActionSheet';
import {Sheet} from '../../../components/sheets/Sheet';
import type {ScoutBlock, ScoutTab} from '../../../domain/scout/records';
import {commonMessages} from '../../../helpers/messages';
import {useShowToast} from '../../../helpers/toast';
import {useAppDispatch} from '../../../store/hooks';
import {deleteRecords} from '../../../store/records/thunks';
import {moveBlock} from '../../../store/scouts/blockThunks';
import {describeBlock} from './describeBlock';
import {messages} from './messages';

/** Returns the actions that move a block to another tab or delete it. Render sheet. */
export function useBlockActions(tabs: readonly ScoutTab[]) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [movingBlock, setMovingBlock] = useState<ScoutBlock>();

  function getActions(block: ScoutBlock): Action[] {
    const moveAction: Action = {
      label: formatMessage(messages.moveToTab),
      icon: SwapOutlined,
      onPress: () => setMovingBlock(block),
    };
    const deleteAction: Action = {
      label: formatMessage(commonMessages.delete),
      icon: DeleteOutlined,
      isDestructive: true,
      onPress: () =>
        showToast({
          message: formatMessage(commonMessages.deleted, {
            name: describeBlock(block),
          }),
          onUndo: dispatch(deleteRecords({scoutBlocks: [block]})),
        }),
    };
    return tabs.length > 1 ? [moveAction, deleteAction] : [deleteAction];
  }

  function moveToTab(block: ScoutBlock, tab: ScoutTab) {
    setMovingBlock(undefined);
    showToast({
      message: formatMessage(messages.moved, {tab: tab.name}),
      onUndo: dispatch(moveBlock(block.id, {tabId: tab.id})),
    });
  }

  const sheet = movingBlock && (
    <Sheet
      title={formatMessage(messages.moveToTab)}
      onClose={() => setMovingBlock(undefined)}>
      <RowGroup>
        {tabs
          .filter(tab => tab.id !== movingBlock.tabId)
          .map(tab => (
            <Row
              key={tab.id}
              title={tab.name}
              onPress={() => moveToTab(movingBlock, tab)}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
  return {getActions, sheet};
}
