import round from 'lodash-es/round';

export type LengthUnit = 'meters' | 'feet';

export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_INCH = 0.0254;

const METERS_PER_METRIC_UNIT: Record<string, number> = {
  mm: 0.001,
  cm: 0.01,
  m: 1,
};
const QUARTER_INCH_TEXTS = ['', ' 1/4', ' 1/2', ' 3/4'];

const DECIMAL = String.raw`(\d+(?:\.\d*)?|\.\d+)`;
const BARE_NUMBER_PATTERN = new RegExp(`^${DECIMAL}$`);
const METRIC_PATTERN = new RegExp(`^${DECIMAL} ?(mm|cm|m)$`);
const FEET_PATTERN = new RegExp(`^${DECIMAL} ?' ?-? ?(.*)$`);
const INCHES_PATTERN = new RegExp(`^${DECIMAL} ?"?$`);
const FRACTIONAL_INCHES_PATTERN = /^(?:(\d+)[ -])?(\d+)\/([1-9]\d*) ?"?$/;
/** In "1,200 mm" the comma groups thousands: nobody measures to a micrometer. */
const GROUPED_MILLIMETERS_PATTERN = /^(-?[1-9]\d{0,2}),(\d{3} ?mm)$/;

function normalizeLengthText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[‘’′`´]|feet|foot|ft\.?/g, "'")
    .replace(/[“”″]|''|inch(es)?|in\.?/g, '"')
    .replace(/met(er|re)s?/, 'm')
    .replace(/[−–]/g, '-')
    .replace('¼', ' 1/4')
    .replace('½', ' 1/2')
    .replace('¾', ' 3/4')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(GROUPED_MILLIMETERS_PATTERN, '$1$2')
    .replace(/,/g, '.');
}

function parseInches(text: string): number | null {
  const fraction = FRACTIONAL_INCHES_PATTERN.exec(text);
  if (fraction) {
    return Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);
  }
  const decimal = INCHES_PATTERN.exec(text);
  return decimal && Number(decimal[1]);
}

function parseMagnitude(text: string, defaultUnit: LengthUnit): number | null {
  if (BARE_NUMBER_PATTERN.test(text)) {
    return Number(text) * (defaultUnit === 'feet' ? METERS_PER_FOOT : 1);
  }
  const metric = METRIC_PATTERN.exec(text);
  if (metric) {
    return Number(metric[1]) * METERS_PER_METRIC_UNIT[metric[2]];
  }
  const feet = FEET_PATTERN.exec(text);
  if (!feet && !text.endsWith('"')) {
    return null;
  }
  const inches = parseInches(feet ? feet[2] || '0' : text);
  return inches === null
    ? null
    : Number(feet?.[1] ?? 0) * METERS_PER_FOOT + inches * METERS_PER_INCH;
}

/**
 * Parses `3.81 m`, `3,81`, `381cm`, `12'6"`, `12'-6 1/2"`, `12.5 ft` or `150"`
 * into meters. A bare number is in defaultUnit. Returns null when malformed.
 */
export function parseLength(
  text: string,
  defaultUnit: LengthUnit,
): number | null {
  const normalizedText = normalizeLengthText(text);
  const meters = parseMagnitude(
    normalizedText.replace(/^- ?/, ''),
    defaultUnit,
  );
  return meters && normalizedText.startsWith('-') ? -meters : meters;
}

/** Formats to the nearest centimeter, as `3.81 m`, or quarter inch, as `12'-6"`. */
export function formatLength(meters: number, unit: LengthUnit): string {
  if (unit === 'meters') {
    return `${round(meters, 2)} m`;
  }
  const quarterCount = Math.round((Math.abs(meters) / METERS_PER_INCH) * 4);
  const sign = meters < 0 && quarterCount > 0 ? '-' : '';
  const feet = Math.floor(quarterCount / 48);
  const inches = Math.floor(quarterCount / 4) % 12;
  return `${sign}${feet}'-${inches}${QUARTER_INCH_TEXTS[quarterCount % 4]}"`;
}
