import {formatMiredShift, formatStopLoss} from '../../components/gels/gelText';
import {
  applyMiredShift,
  MAX_KELVIN,
  MIN_KELVIN,
} from '../../domain/cct/colorTemperature';
import {
  getTotalMiredShift,
  getTotalTransmission,
  type Gel,
} from '../../domain/gels/gels';
import {intl} from '../../helpers/intl';
import {messages} from './messages';

/** Returns whole kelvin, or null outside the calculator's range. */
export function getResultKelvin(
  sourceKelvin: number,
  gels: readonly Gel[],
): number | null {
  const kelvin = applyMiredShift(sourceKelvin, getTotalMiredShift(gels));
  return kelvin !== null && kelvin >= MIN_KELVIN && kelvin <= MAX_KELVIN
    ? Math.round(kelvin)
    : null;
}

export function describeStack(gels: readonly Gel[]): string {
  return intl.formatMessage(messages.match, {
    shift: formatMiredShift(getTotalMiredShift(gels)),
    loss: formatStopLoss(getTotalTransmission(gels)),
  });
}
