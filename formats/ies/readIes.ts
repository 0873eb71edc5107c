import {strFromU8} from 'fflate';
import {METERS_PER_FOOT} from '../../domain/units/length';
import {TILT_LINE_PATTERN} from './isIesFile';

export const MAX_IES_BYTES = 5e6;

const KEYWORD_PATTERN = /^[ \t]*\[(\w+)\](.*)$/gm;
/** Old files end with the DOS end-of-file character. */
// eslint-disable-next-line no-control-regex
const SEPARATOR_PATTERN = /[\s,\x1A]+/;
const DECIMAL_COMMA_PATTERN = /\d,\d+[ \t]+-?\d/;
const PHOTOMETRIC_TYPES = ['C', 'B', 'A'] as const;
const FEET_UNIT_CODE = 1;
const LUMINAIRE_FIELD_COUNT = 13;

type IesProblem =
  | 'tooLarge'
  | 'noTilt'
  | 'notNumber'
  | 'decimalComma'
  | 'truncated'
  | 'badLayout'
  | 'noLight';

export class IesError extends Error {
  name = 'IesError';

  constructor(
    readonly problem: IesProblem,
    readonly detail: string,
  ) {
    super(`Invalid IES file (${problem}): ${detail}`);
  }
}

/** The contents of an IES LM-63 file. */
export interface IesFile {
  /** The first value of each keyword, by upper-case name. */
  keywords: Map<string, string>;
  photometricType: (typeof PHOTOMETRIC_TYPES)[number];
  /** Width, length and height of the luminous opening. A negative value is a diameter. */
  dimensionsMeters: number[];
  verticalAngles: number[];
  horizontalAngles: number[];
  /** One row per horizontal angle, with the multiplier and ballast factor applied. */
  candelaRows: number[][];
}

/** Returns a function that reads the next count numbers of text. */
function createNumberReader(text: string) {
  const tokens = text.split(SEPARATOR_PATTERN).filter(Boolean);
  let offset = 0;
  return function readNumbers(count: number): number[] {
    if (!Number.isInteger(count) || count < 1) {
      throw new IesError(
        'badLayout',
        `an angle count must be a positive integer, got ${count}`,
      );
    }
    const numbers = tokens.slice(offset, offset + count).map(Number);
    const badIndex = numbers.findIndex(value => !Number.isFinite(value));
    if (badIndex >= 0) {
      throw new IesError('notNumber', tokens[offset + badIndex].slice(0, 20));
    }
    if (numbers.length < count) {
      throw new IesError(
        'truncated',
        `the data ends after ${tokens.length} values`,
      );
    }
    offset += count;
    return numbers;
  };
}

function readKeywords(headerText: string): Map<string, string> {
  const entries = [...headerText.matchAll(KEYWORD_PATTERN)].map(
    ([, name, value]) => [name.toUpperCase(), value.trim()] as const,
  );
  return new Map(entries.reverse());
}

function requireAscending(angles: number[]): number[] {
  const badAngle = angles.find(
    (angle, index) => Math.abs(angle) > 360 || angle < angles[index - 1],
  );
  if (badAngle !== undefined) {
    throw new IesError(
      'badLayout',
      `angles must ascend within 360 degrees, got ${badAngle}`,
    );
  }
  return angles;
}

/** Reads LM-63 from 1986 to 2019. Tilt factors are skipped, which gives the output as tested. */
export function readIes(bytes: Uint8Array): IesFile {
  if (bytes.length > MAX_IES_BYTES) {
    throw new IesError('tooLarge', `the file exceeds ${MAX_IES_BYTES} bytes`);
  }
  const text = strFromU8(bytes, true);
  const tiltLine = TILT_LINE_PATTERN.exec(text);
  if (!tiltLine) {
    throw new IesError('noTilt', 'the file has no TILT= line');
  }
  const dataText = text.slice(tiltLine.index + tiltLine[0].length);
  // LM-63 allows the comma as a separator, so a decimal comma would shift every later value.
  if (dataText.includes(',') && DECIMAL_COMMA_PATTERN.test(dataText)) {
    throw new IesError(
      'decimalComma',
      'values that are separated by spaces contain commas',
    );
  }
  const readNumbers = createNumberReader(dataText);
  if (tiltLine[1].trim().toUpperCase() === 'INCLUDE') {
    const [, tiltAngleCount] = readNumbers(2);
    readNumbers(2 * tiltAngleCount);
  }

  const [
    ,
    ,
    multiplier,
    verticalCount,
    horizontalCount,
    typeCode,
    unitCode,
    width,
    length,
    height,
    ballastFactor,
  ] = readNumbers(LUMINAIRE_FIELD_COUNT);
  const photometricType = PHOTOMETRIC_TYPES[typeCode - 1];
  if (!photometricType) {
    throw new IesError(
      'badLayout',
      `photometric type must be 1, 2 or 3, got ${typeCode}`,
    );
  }
  const verticalAngles = requireAscending(readNumbers(verticalCount));
  const horizontalAngles = requireAscending(readNumbers(horizontalCount));
  const metersPerUnit = unitCode === FEET_UNIT_CODE ? METERS_PER_FOOT : 1;
  // Some files write 0 for a fixture that has no ballast.
  const scale = multiplier * (ballastFactor || 1);
  return {
    keywords: readKeywords(text.slice(0, tiltLine.index)),
    photometricType,
    dimensionsMeters: [width, length, height].map(
      dimension => dimension * metersPerUnit,
    ),
    verticalAngles,
    horizontalAngles,
    candelaRows: horizontalAngles.map(() =>
      readNumbers(verticalCount).map(value => value * scale),
    ),
  };
}
