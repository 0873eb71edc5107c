import type {FrameRate} from './frameRates';
import type {Timecode} from './timecode';

const SEPARATED_PATTERN =
  /^(\d\d?)[:;., ](\d\d?)[:;., ](\d\d?)(?:[:;., ](\d\d?))?$/;
const DIGITS_PATTERN = /^(\d\d)(\d\d)(\d\d)(\d\d)$/;
const USER_BITS_PATTERN = /^[\da-f]{0,8}$/i;

function padField(value: number): string {
  return String(value).padStart(2, '0');
}

/** Drop frame has a semicolon before the frames. */
export function formatTimecode(
  {hours, minutes, seconds, frames}: Timecode,
  {isDropFrame}: Pick<FrameRate, 'isDropFrame'>,
): string {
  return (
    [hours, minutes, seconds].map(padField).join(':') +
    (isDropFrame ? ';' : ':') +
    padField(frames)
  );
}

/**
 * Parses `1:00:00:00`, `1.00.00` or digits alone, which fill from the right as
 * on a console: `1000000` is one hour. Ranges are left to findTimecodeProblem.
 */
export function parseTimecode(text: string): Timecode | null {
  const trimmedText = text.trim();
  const match =
    SEPARATED_PATTERN.exec(trimmedText) ??
    DIGITS_PATTERN.exec(trimmedText.padStart(8, '0'));
  if (!match || trimmedText === '') {
    return null;
  }
  const [hours, minutes, seconds, frames] = match
    .slice(1)
    .map(field => Number(field ?? 0));
  return {hours, minutes, seconds, frames};
}

/** Returns four hexadecimal pairs, with binary group 8 first. */
export function formatUserBits(userBits: number): string {
  return userBits
    .toString(16)
    .toUpperCase()
    .padStart(8, '0')
    .replace(/(..)(?!$)/g, '$1 ');
}

/** Parses up to eight hexadecimal digits. Empty text is 0. */
export function parseUserBits(text: string): number | null {
  const digits = text.replace(/[\s:.]/g, '');
  return USER_BITS_PATTERN.test(digits) ? parseInt(`0${digits}`, 16) : null;
}
