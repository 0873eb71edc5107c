import {formatMiredShift, formatStopLoss} from '../../components/gels/gelText';
import {
  getTotalMiredShift,
  getTotalTransmission,
  type Gel,
} from '../../domain/gels/gels';
import {intl} from '../../helpers/intl';
import {messages} from './messages';

export function describeStack(gels: readonly Gel[]): string {
  return intl.formatMessage(messages.match, {
    shift: formatMiredShift(getTotalMiredShift(gels)),
    loss: formatStopLoss(getTotalTransmission(gels)),
  });
}
