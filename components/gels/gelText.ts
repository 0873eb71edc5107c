import round from 'lodash-es/round';
import {getStopLoss, type Gel} from '../../domain/gels/gels';
import {formatSignedNumber} from '../../helpers/formatSignedNumber';
import {intl} from '../../helpers/intl';
import {messages} from './messages';

export function formatStopLoss(transmission: number): string {
  return intl.formatMessage(messages.stops, {
    stops: round(getStopLoss(transmission), 1),
  });
}

export function formatMiredShift(miredShift: number): string {
  return intl.formatMessage(messages.miredShift, {
    shift: formatSignedNumber(miredShift),
  });
}

export function formatGelKind({brand, category}: Gel): string {
  return [brand, intl.formatMessage(messages[category])]
    .filter(Boolean)
    .join(' ');
}

export function describeGel(gel: Gel): string {
  return [
    formatGelKind(gel),
    gel.miredShift && formatMiredShift(gel.miredShift),
    formatStopLoss(gel.transmission),
  ]
    .filter(Boolean)
    .join(' · ');
}
