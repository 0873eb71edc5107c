import round from 'lodash-es/round';
import type {LengthUnit} from './length';

/** A crew that measures in feet weighs in pounds. */
export const WEIGHT_UNITS: Record<
  LengthUnit,
  {symbol: string; kilograms: number}
> = {
  meters: {symbol: 'kg', kilograms: 1},
  feet: {symbol: 'lb', kilograms: 0.45359237},
};

export function formatWeight(weightKg: number, unit: LengthUnit): string {
  const {symbol, kilograms} = WEIGHT_UNITS[unit];
  const weight = weightKg / kilograms;
  return `${round(weight, weight < 100 ? 1 : 0)} ${symbol}`;
}
