import ExportOutlined from '@ant-design/icons-svg/es/asn/ExportOutlined';
import PlusOutlined from '@ant-design/icons-svg/es/asn/PlusOutlined';
import WifiOutlined from '@ant-design/icons-svg/es/asn/WifiOutlined';
import compact from 'lodash-es/compact';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {ReportExportSheet} from '../../components/export/ReportExportSheet';
import {describeInterface} from '../../components/network/networkText';
import {ActionSheet, type Action} from '../../components/sheets/ActionSheet';
import type {Device} from '../../domain/network/records';
import type {Report} from '../../domain/report/Report';
import {useNavigation} from '../../helpers/navigation';
import {useCurrentPatch} from '../../helpers/useCurrentPatch';
import {useEntitlementGuard} from '../../helpers/useEntitlementGuard';
import {useObservable} from '../../helpers/useObservable';
import {useServices} from '../../services/useServices';
import {createSchedule} from './createSchedule';
import {InterfaceSheet} from './InterfaceSheet';
import {messages} from './messages';

interface DeviceMenuProps {
  devices: Device[];
  isOpen: boolean;
  onClose: () => void;
}

/** The top bar's menu, and the sheets that it opens. */
export function DeviceMenu({devices, isOpen, onClose}: DeviceMenuProps) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {show} = useCurrentPatch();
  const guardEntitlement = useEntitlementGuard();
  const networkInterface = useObservable(
    useServices().showNetwork.activeInterface,
  );
  const [schedule, setSchedule] = useState<Report | null>(null);
  const [isChoosingInterface, setIsChoosingInterface] = useState(false);

  const actions = compact<Action>([
    {
      icon: PlusOutlined,
      label: formatMessage(messages.addDevice),
      description: formatMessage(messages.addDeviceHint),
      onPress: guardEntitlement(() => openScreen('DeviceForm')),
    },
    devices.length > 0 && {
      icon: ExportOutlined,
      label: formatMessage(messages.exportSchedule),
      onPress: () => setSchedule(createSchedule(devices, show)),
    },
    networkInterface && {
      icon: WifiOutlined,
      label: formatMessage(messages.connection),
      description: describeInterface(networkInterface),
      onPress: () => setIsChoosingInterface(true),
    },
  ]);

  return (
    <>
      {isOpen && (
        <ActionSheet
          title={formatMessage(messages.title)}
          actions={actions}
          onClose={onClose}
        />
      )}
      {schedule && (
        <ReportExportSheet
          title={schedule.title}
          report={schedule}
          category={formatMessage(messages.scheduleCategory)}
          onClose={() => setSchedule(null)}
        />
      )}
      {isChoosingInterface && (
        <InterfaceSheet onClose={() => setIsChoosingInterface(false)} />
      )}
    </>
  );
}
