import round from 'lodash-es/round';

/** Formats as +1.5, −1.5 or 0.0. */
export function formatSignedNumber(
  value: number,
  fractionDigitCount = 0,
): string {
  const magnitude = round(Math.abs(value), fractionDigitCount);
  const sign = value < 0 ? '−' : '+';
  return (magnitude === 0 ? '' : sign) + magnitude.toFixed(fractionDigitCount);
}
