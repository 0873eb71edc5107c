import round from 'lodash-es/round';
import {
  getFNumber,
  getMeterStop,
  type Exposure,
} from '../../domain/photometrics/exposure';
import type {LightOutput} from '../../domain/photometrics/LightOutput';
import {intl} from '../../helpers/intl';
import {messages} from './messages';

export const NO_FIGURE = '—';
/** Axes that differ by less than this fraction count as a round beam. */
const OVAL_THRESHOLD = 0.15;

export interface BeamWidth {
  kind: 'beam' | 'field' | 'nominal';
  /** One angle for a round beam, and two for an oval one. */
  anglesDeg: number[];
}

/** Keeps three significant digits, and all whole ones. */
export function formatFigure(value: number): string {
  return intl.formatNumber(
    value,
    value < 100 ? {maximumSignificantDigits: 3} : {maximumFractionDigits: 0},
  );
}

export function formatCandela(candela: number): string {
  return `${formatFigure(candela)} cd`;
}

export function formatAngles(anglesDeg: number[]): string {
  return anglesDeg.map(angleDeg => `${round(angleDeg, 1)}°`).join(' × ');
}

export function formatStop(lux: number, exposure: Exposure | null): string {
  if (!exposure) {
    return NO_FIGURE;
  }
  const fNumber = getFNumber(lux, exposure);
  const meterStop = getMeterStop(fNumber);
  if (!meterStop) {
    return intl.formatMessage(
      fNumber < 1 ? messages.underStops : messages.overStops,
    );
  }
  return intl.formatMessage(messages.stop, meterStop);
}

/** Lists the known widths, narrowest first. The advertised angle is used only when there is no other. */
export function listBeamWidths(output: LightOutput): BeamWidth[] {
  function createWidth(
    kind: BeamWidth['kind'],
    angleDeg?: number,
    crossAngleDeg?: number,
  ): BeamWidth[] {
    if (!angleDeg) {
      return [];
    }
    const isOval =
      crossAngleDeg && Math.abs(crossAngleDeg / angleDeg - 1) > OVAL_THRESHOLD;
    return [{kind, anglesDeg: isOval ? [angleDeg, crossAngleDeg] : [angleDeg]}];
  }
  const widths = [
    ...createWidth('beam', output.beamAngleDeg, output.crossBeamAngleDeg),
    ...createWidth('field', output.fieldAngleDeg, output.crossFieldAngleDeg),
  ];
  return widths.length > 0
    ? widths
    : createWidth('nominal', output.nominalAngleDeg);
}

/** Formats a calculated value as text for a number field. */
export function formatFieldText(value: number): string {
  return String(round(value, value < 100 ? 2 : 1));
}
