import SafetyOutlined from '@ant-design/icons-svg/es/asn/SafetyOutlined';
import {useIntl} from 'react-intl';
import {Card, RowGroup} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {Row, type RowProps} from '../../components/Row';
import {Text} from '../../components/Text';
import {useNavigation} from '../../helpers/navigation';
import {useCurrentPatch} from '../../helpers/useCurrentPatch';
import {describeCoverage, describeFinding} from './describeFinding';
import {getCheckStatus} from './getCheckStatus';
import {messages, rigCheckMessages} from './messages';
import type {ScanControl} from './useScan';

/** The header of the device list: the scan's progress, and then the Rig Check result. */
export function RigCheckCard({
  scan,
  findings,
  isScanning,
  progress,
}: ScanControl) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {show} = useCurrentPatch();

  function getSummary(): RowProps {
    if (!scan || !findings || scan.devices.length === 0) {
      return {
        icon: SafetyOutlined,
        iconColor: 'data',
        title: formatMessage(rigCheckMessages.title),
        subtitle: formatMessage(
          show
            ? rigCheckMessages.invitation
            : rigCheckMessages.invitationNoShow,
          {show: show?.name},
        ),
      };
    }
    const {title, icon, color} = getCheckStatus(scan, findings);
    const subtitle =
      findings.length > 0
        ? describeFinding(findings[0], scan).title
        : describeCoverage(scan);
    return {icon, iconColor: color, title, subtitle};
  }

  if (isScanning) {
    return (
      <Card>
        <Text variant="rowTitle">{formatMessage(messages.scanning)}</Text>
        <ProgressBar
          label={formatMessage(messages.scanning)}
          fraction={progress}
        />
      </Card>
    );
  }
  return (
    <RowGroup>
      <Row
        {...getSummary()}
        hasChevron
        onPress={() => openScreen('RigCheck')}
      />
    </RowGroup>
  );
}
