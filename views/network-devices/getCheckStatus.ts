import CheckCircleOutlined from '@ant-design/icons-svg/es/asn/CheckCircleOutlined';
import QuestionCircleOutlined from '@ant-design/icons-svg/es/asn/QuestionCircleOutlined';
import WarningOutlined from '@ant-design/icons-svg/es/asn/WarningOutlined';
import {isWarning, type Finding} from '../../domain/network/rig-check/Finding';
import type {Scan} from '../../domain/network/survey/startScan';
import {intl} from '../../helpers/intl';
import {rigCheckMessages as messages} from './messages';

const STATUS_ICONS = {
  nothingHeard: {icon: QuestionCircleOutlined, color: 'textMuted'},
  warningCount: {icon: WarningOutlined, color: 'warning'},
  incomplete: {icon: QuestionCircleOutlined, color: 'data'},
  healthy: {icon: CheckCircleOutlined, color: 'success'},
} as const;

function getStatusName(scan: Scan, findings: Finding[]) {
  if (scan.devices.length === 0) {
    return 'nothingHeard';
  }
  if (findings.some(isWarning)) {
    return 'warningCount';
  }
  const isIncomplete =
    findings.length > 0 ||
    scan.failure !== null ||
    scan.pollError !== null ||
    scan.isLimitReached;
  return isIncomplete ? 'incomplete' : 'healthy';
}

export function getCheckStatus(scan: Scan, findings: Finding[]) {
  const name = getStatusName(scan, findings);
  const count = findings.filter(isWarning).length;
  return {
    ...STATUS_ICONS[name],
    title: intl.formatMessage(messages[name], {count}),
  };
}
