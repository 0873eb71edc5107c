import DeleteOutlined from '@ant-design/icons-svg/es/asn/DeleteOutlined';
import EditOutlined from '@ant-design/icons-svg/es/asn/EditOutlined';
import {useIntl} from 'react-intl';
import type {Action} from '../../components/sheets/ActionSheet';
import type {Device} from '../../domain/network/records';
import {commonMessages} from '../../helpers/messages';
import {useNavigation} from '../../helpers/navigation';
import {useShowToast} from '../../helpers/toast';
import {useAppDispatch} from '../../store/hooks';
import {deleteRecords} from '../../store/records/thunks';
import {messages} from './messages';

/** An online device cannot be deleted, because the scan would create it again. */
export function useDeviceActions(device: Device, isOnline: boolean): Action[] {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  const editAction: Action = {
    icon: EditOutlined,
    label: formatMessage(commonMessages.edit),
    onPress: () => openScreen('DeviceForm', {deviceId: device.id}),
  };
  const deleteAction: Action = {
    icon: DeleteOutlined,
    label: formatMessage(messages.forget),
    isDestructive: true,
    onPress: () =>
      showToast({
        message: formatMessage(messages.forgotten, {name: device.name}),
        onUndo: dispatch(deleteRecords({devices: [device]})),
      }),
  };
  return isOnline ? [editAction] : [editAction, deleteAction];
}
