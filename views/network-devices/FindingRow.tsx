import QuestionCircleOutlined from '@ant-design/icons-svg/es/asn/QuestionCircleOutlined';
import WarningOutlined from '@ant-design/icons-svg/es/asn/WarningOutlined';
import {Row} from '../../components/Row';
import type {DeviceReport} from '../../domain/network/records';
import {isWarning, type Finding} from '../../domain/network/rig-check/Finding';
import {matchDevices} from '../../domain/network/survey/matchDevices';
import type {Scan} from '../../domain/network/survey/startScan';
import {useNavigation} from '../../helpers/navigation';
import {useServices} from '../../services/useServices';
import {useAppSelector} from '../../store/hooks';
import {selectRecords} from '../../store/records/selectors';
import {describeFinding} from './describeFinding';

/** One finding, which opens the device, universe or setting that it is about. */
export function FindingRow({finding, scan}: {finding: Finding; scan: Scan}) {
  const {openScreen} = useNavigation();
  const {links} = useServices();
  const devices = useAppSelector(state => selectRecords(state, 'devices'));
  const {title, hint} = describeFinding(finding, scan);

  function openDevice(
    identity: Pick<DeviceReport, 'ip'> & Partial<DeviceReport>,
  ) {
    const report = scan.devices.find(
      ({ip, mac}) => ip === identity.ip && mac === (identity.mac ?? mac),
    );
    const device = report && matchDevices(devices, scan.devices).get(report);
    return openScreen('NetworkDevice', {deviceId: device?.id ?? ''});
  }

  function openSubject(): Promise<void> {
    switch (finding.kind) {
      case 'noData':
      case 'idleOutputs':
      case 'unpatchedPorts':
      case 'otherSubnet':
        return openDevice(finding.device);
      case 'phoneSubnet':
        return links.openNetworkSettings();
      case 'idleNodes':
      case 'offByOne':
        return openDevice(finding.devices[0]);
      case 'duplicateAddress':
        return openDevice({ip: finding.ip});
      case 'duplicateCid':
        return openDevice({ip: finding.ips[1]});
      case 'unchecked':
        return openScreen('DmxViewer', finding.firstUniverse);
      case 'tie':
        return openScreen('DmxViewer', {
          protocol: finding.protocol,
          universe: finding.universes[0],
        });
      case 'packetLoss':
        return openScreen('DmxViewer', finding.worstUniverse);
    }
  }

  return (
    <Row
      icon={isWarning(finding) ? WarningOutlined : QuestionCircleOutlined}
      iconColor={isWarning(finding) ? 'warning' : 'textMuted'}
      title={title}
      hasFullTitle
      subtitle={hint}
      hasChevron
      onPress={openSubject}
    />
  );
}
