import type {LengthUnit} from '../../units/length';
import {POINTS_PER_MILLIMETER} from '../drawing/pens';
import {MILLIMETERS_PER_METER} from '../elementGeometry';

const METRIC_DENOMINATORS = [
  10, 20, 25, 50, 75, 100, 125, 200, 250, 500, 1000, 2000,
];
/** Inches on paper for one foot, by denominator. */
const IMPERIAL_SCALES = new Map([
  [12, '1'],
  [24, '1/2'],
  [32, '3/8'],
  [48, '1/4'],
  [96, '1/8'],
  [192, '1/16'],
  [384, '1/32'],
  [768, '1/64'],
]);

/** From the largest scale to the smallest. */
export function listStandardDenominators(unit: LengthUnit): number[] {
  return unit === 'meters' ? METRIC_DENOMINATORS : [...IMPERIAL_SCALES.keys()];
}

/** Returns the paper points per plot unit at 1:denominator. */
export function getPrintZoom(
  denominator: number,
  metersPerUnit: number,
): number {
  return (
    (metersPerUnit * MILLIMETERS_PER_METER * POINTS_PER_MILLIMETER) /
    denominator
  );
}

export function formatPrintScale(denominator: number | null): string {
  if (denominator === null) {
    return 'Not to scale';
  }
  const inches = IMPERIAL_SCALES.get(denominator);
  return inches ? `${inches}" = 1'-0"` : `1:${denominator}`;
}
