import CheckCircleOutlined from '@ant-design/icons-svg/es/asn/CheckCircleOutlined';
import SafetyOutlined from '@ant-design/icons-svg/es/asn/SafetyOutlined';
import WarningOutlined from '@ant-design/icons-svg/es/asn/WarningOutlined';
import {useIntl} from 'react-intl';
import {Card, RowGroup} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {Row, type RowProps} from '../../components/Row';
import {Text} from '../../components/Text';
import {isWarning} from '../../domain/network/rig-check/Finding';
import {useNavigation} from '../../helpers/navigation';
import {useCurrentPatch} from '../../helpers/useCurrentPatch';
import {describeCoverage, describeFinding} from './describeFinding';
import {messages, rigCheckMessages} from './messages';
import type {ScanControl} from './useScan';

/** The head of the device list: the scan's progress, and then what Rig Check made of it. */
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
    const count = findings.filter(isWarning).length;
    const subtitle =
      findings.length > 0
        ? describeFinding(findings[0], scan).title
        : describeCoverage(scan);
    return count > 0
      ? {
          icon: WarningOutlined,
          iconColor: 'warning',
          title: formatMessage(rigCheckMessages.warningCount, {count}),
          subtitle,
        }
      : {
          icon: CheckCircleOutlined,
          iconColor: 'success',
          title: formatMessage(rigCheckMessages.healthy),
          subtitle,
        };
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
