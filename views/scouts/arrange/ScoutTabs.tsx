import DeleteOutlined from '@ant-design/icons-svg/es/asn/DeleteOutlined';
import EditOutlined from '@ant-design/icons-svg/es/asn/EditOutlined';
import PlusOutlined from '@ant-design/icons-svg/es/asn/PlusOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {BottomBar} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {NameSheet} from '../../../components/forms/NameSheet';
import type {Action} from '../../../components/sheets/ActionSheet';
import {MissingRecordState} from '../../../components/states/MissingRecordState';
import {moveItem} from '../../../domain/scout/blocks';
import type {ScoutTab} from '../../../domain/scout/records';
import {commonMessages} from '../../../helpers/messages';
import {useShowToast} from '../../../helpers/toast';
import {useEntitlementGuard} from '../../../helpers/useEntitlementGuard';
import {useTopBar} from '../../../helpers/useTopBar';
import type {ScoutsScreenProps} from '../../../services/screens/scouts';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectRecord} from '../../../store/records/selectors';
import {selectTabContents} from '../../../store/scouts/selectors';
import {deleteTab, updateTabs} from '../../../store/scouts/tabThunks';
import {messages as scoutMessages} from '../messages';
import {messages} from './messages';
import {NewTabSheet} from './NewTabSheet';
import {ReorderList, type ReorderRow} from './ReorderList';

export function ScoutTabs({scoutId}: ScoutsScreenProps['ScoutTabs']) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const guardAction = useEntitlementGuard();
  const scout = useAppSelector(state => selectRecord(state, 'scouts', scoutId));
  const contents = useAppSelector(state => selectTabContents(state, scoutId));
  const [isAdding, setIsAdding] = useState(false);
  const [renamedTab, setRenamedTab] = useState<ScoutTab>();
  useTopBar({title: formatMessage(messages.tabsTitle), subtitle: scout?.title});

  if (!scout) {
    return <MissingRecordState />;
  }

  const rows = contents.map(({tab, blocks}, index): ReorderRow => {
    const renameAction: Action = {
      label: formatMessage(commonMessages.rename),
      icon: EditOutlined,
      onPress: () => setRenamedTab(tab),
    };
    const deleteAction: Action = {
      label: formatMessage(commonMessages.delete),
      icon: DeleteOutlined,
      isDestructive: true,
      onPress: () =>
        showToast({
          message: formatMessage(commonMessages.deleted, {name: tab.name}),
          onUndo: dispatch(deleteTab(scoutId, index)),
        }),
    };
    return {
      id: tab.id,
      title: tab.name,
      onPress: renameAction.onPress,
      value: formatMessage(scoutMessages.itemCount, {count: blocks.length}),
      actions:
        contents.length > 1 ? [renameAction, deleteAction] : [renameAction],
    };
  });

  return (
    <>
      <ReorderList
        rows={rows}
        onMove={(fromIndex, toIndex) =>
          dispatch(
            updateTabs(scoutId, tabs => moveItem(tabs, fromIndex, toIndex)),
          )
        }
      />
      <BottomBar>
        <Button
          label={formatMessage(messages.addTab)}
          icon={PlusOutlined}
          variant="primary"
          onPress={guardAction(() => setIsAdding(true))}
        />
      </BottomBar>
      {isAdding && (
        <NewTabSheet scoutId={scoutId} onClose={() => setIsAdding(false)} />
      )}
      {renamedTab && (
        <NameSheet
          title={formatMessage(messages.renameTab)}
          initialName={renamedTab.name}
          onSubmit={name =>
            dispatch(
              updateTabs(scoutId, tabs =>
                tabs.map(tab =>
                  tab.id === renamedTab.id ? {...tab, name} : tab,
                ),
              ),
            )
          }
          onClose={() => setRenamedTab(undefined)}
        />
      )}
    </>
  );
}
