import {strFromU8} from 'fflate';

/** The keyword lines before TILT= fit in this many bytes. */
const IES_HEADER_LENGTH = 16 * 1024;

/** The only line that every LM-63 version requires. It may follow a UTF-8 byte order mark. */
export const TILT_LINE_PATTERN =
  /^(?:\xEF\xBB\xBF)?[ \t]*TILT[ \t]*=[ \t]*(.*)$/im;

/** bytes is the whole file, or at least its first IES_HEADER_LENGTH bytes. */
export function isIesFile(bytes: Uint8Array): boolean {
  return TILT_LINE_PATTERN.test(
    strFromU8(bytes.subarray(0, IES_HEADER_LENGTH), true),
  );
}
