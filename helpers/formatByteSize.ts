import {intl} from './intl';

const UNITS = ['bytes', 'kB', 'MB', 'GB'];

/** Uses decimal units, as both systems' storage settings do. */
export function formatByteSize(sizeBytes: number): string {
  let value = sizeBytes;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  const maximumFractionDigits = value < 10 ? 1 : 0;
  return `${intl.formatNumber(value, {maximumFractionDigits})} ${UNITS[unitIndex]}`;
}
