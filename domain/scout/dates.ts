import {addDays} from 'date-fns/addDays';
import {format} from 'date-fns/format';
import {isValid} from 'date-fns/isValid';
import {parse} from 'date-fns/parse';
import {parseISO} from 'date-fns/parseISO';

const DATE_FORMATS = [
  'd M yy',
  'd M yyyy',
  'yyyy M d',
  'd MMMM yy',
  'd MMMM yyyy',
  'MMMM d yyyy',
  'd MMMM',
  'MMMM d',
  'd M',
];
const MIN_YEAR = 1900;

/** Returns the device's calendar day as YYYY-MM-DD. */
export function formatIsoDate(time: Date | number): string {
  return format(time, 'yyyy-MM-dd');
}

/**
 * Parses a typed date into YYYY-MM-DD, or returns null. A numeric date has its
 * day first, and a missing year is that of referenceTimeMs.
 */
export function parseDate(
  text: string,
  referenceTimeMs: number,
): string | null {
  const normalizedText = text
    .replace(/(\d)(st|nd|rd|th)\b/gi, '$1')
    .replace(/^\s*(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/i, '')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  const date = DATE_FORMATS.map(dateFormat =>
    parse(normalizedText, dateFormat, referenceTimeMs),
  ).find(
    candidate => isValid(candidate) && candidate.getFullYear() >= MIN_YEAR,
  );
  return date ? formatIsoDate(date) : null;
}

/** Turns YYYY-MM-DD into "9 Jan 2027". */
export function formatShortDate(isoDate: string): string {
  return format(parseISO(isoDate), 'd MMM yyyy');
}

/** Turns YYYY-MM-DD into "Saturday 9 January 2027". */
export function formatLongDate(isoDate: string): string {
  return format(parseISO(isoDate), 'EEEE d MMMM yyyy');
}

export function shiftDate(isoDate: string, dayCount: number): string {
  return formatIsoDate(addDays(parseISO(isoDate), dayCount));
}

/** Returns HH:mm in the device's time zone. */
export function formatTimeOfDay(timeMs: number): string {
  return format(timeMs, 'HH:mm');
}
