import lookUpTimeZone from '@photostructure/tz-lookup';
import attempt from 'lodash-es/attempt';
import isError from 'lodash-es/isError';
import memoize from 'lodash-es/memoize';
import type {Coordinates} from './Coordinates';

/** Older systems list these zones only under their former names. */
const FORMER_NAMES: Record<string, string[] | undefined> = {
  'America/Nuuk': ['America/Godthab'],
  'Asia/Kolkata': ['Asia/Calcutta'],
  'Europe/Kyiv': ['Europe/Kiev'],
};

const getFormatter = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hourCycle: 'h23',
    }),
);

/**
 * Returns the IANA zone at the coordinates, or the device's zone when Intl
 * rejects that one. Hermes on iOS rejects every zone at sea, such as Etc/GMT+1.
 */
export function findTimeZone({latitudeDeg, longitudeDeg}: Coordinates): string {
  const timeZone = lookUpTimeZone(latitudeDeg, longitudeDeg);
  return (
    [timeZone, ...(FORMER_NAMES[timeZone] ?? [])].find(
      name => !isError(attempt(getFormatter, name)),
    ) ?? new Intl.DateTimeFormat().resolvedOptions().timeZone
  );
}

/** Returns the time whose UTC fields equal the local time in timeZone, to the minute. */
export function convertToLocalTimeMs(timeMs: number, timeZone: string): number {
  const [day, month, year, hour, minute] = getFormatter(timeZone)
    .format(timeMs)
    .split(/\D+/)
    .map(Number);
  return Date.UTC(year, month - 1, day, hour, minute);
}

/** Returns HH:mm in timeZone. */
export function formatLocalTime(timeMs: number, timeZone: string): string {
  const [, time] = new Date(convertToLocalTimeMs(timeMs, timeZone))
    .toISOString()
    .split('T');
  return time.slice(0, 'HH:mm'.length);
}
