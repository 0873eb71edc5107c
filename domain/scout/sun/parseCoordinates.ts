import round from 'lodash-es/round';
import type {Coordinates} from './Coordinates';

const DECIMAL = String.raw`-?\d+(?:\.\d+)?`;
/** In order of precision: a Google Maps pin, a query parameter or geo URI, then the map's center. */
const LINK_PATTERNS = [
  `!3d(${DECIMAL})!4d(${DECIMAL})`,
  `[?&](?:q|ll|query|coordinate|destination|daddr)=(${DECIMAL}),\\+?(${DECIMAL})`,
  `mlat=(${DECIMAL})&mlon=(${DECIMAL})`,
  `(?:@|geo:|/search/|/place/)(${DECIMAL}),\\+?(${DECIMAL})`,
  `#map=\\d+/(${DECIMAL})/(${DECIMAL})`,
].map(source => new RegExp(source, 'i'));
const LABELED_PAIR_PATTERN =
  /^\s*LAT(?:ITUDE)?\b(.*)\b(?:LNG|LONG?|LONGITUDE)\b(.*)$/s;
const ALLOWED_TEXT_PATTERN = /^[\dNSEW\s.,;:+°º'"′″’”()/-]+$/;
const TOKEN_PATTERN = new RegExp(`[NSEW]|${DECIMAL}`, 'g');
const DECIMAL_COMMA_PAIR_PATTERN = /^[^.]*\d,\d+[^\d.]+[^.]*\d,\d[^.]*$/;

const isHemisphere = (token: string) => /[NSEW]/.test(token);

/** tokens are degrees, then optional minutes and seconds, with a hemisphere at either end. */
function parseAngle(tokens: string[]): number {
  const numbers = tokens.filter(token => !isHemisphere(token));
  const [degrees, minutes = 0, seconds = 0] = numbers.map(Number);
  const isValid =
    numbers.length <= 3 &&
    numbers.slice(0, -1).every(token => !token.includes('.')) &&
    [minutes, seconds].every(value => value >= 0 && value < 60);
  const isNegative = tokens.some(token => /^[-SW]/.test(token));
  const angleDeg = Math.abs(degrees) + minutes / 60 + seconds / 3600;
  return isValid ? angleDeg * (isNegative ? -1 : 1) : NaN;
}

function findSecondAngleIndex(tokens: string[]): number {
  const [firstIndex, secondIndex] = tokens.flatMap((token, index) =>
    isHemisphere(token) ? [index] : [],
  );
  if (secondIndex === undefined) {
    return tokens.length / 2;
  }
  return firstIndex === 0 ? secondIndex : firstIndex + 1;
}

function parseAnglePair(text: string): number[] {
  const pointedText = DECIMAL_COMMA_PAIR_PATTERN.test(text)
    ? text.replace(/(\d+),(\d+)/g, '$1.$2')
    : text;
  const tokens = pointedText.match(TOKEN_PATTERN) ?? [];
  const splitIndex = findSecondAngleIndex(tokens);
  if (!ALLOWED_TEXT_PATTERN.test(text) || !Number.isInteger(splitIndex)) {
    return [];
  }
  const angles = [tokens.slice(0, splitIndex), tokens.slice(splitIndex)];
  const [latitude, longitude] = /[EW]/.test(angles[0].join())
    ? angles.reverse()
    : angles;
  return /[EW]/.test(latitude.join()) || /[NS]/.test(longitude.join())
    ? []
    : [parseAngle(latitude), parseAngle(longitude)];
}

/** Parses decimal degrees, degrees with minutes and seconds, or a map link. Returns null otherwise. */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = text.replace(/%2C/gi, ',').replace(/[−–]/g, '-');
  const linkMatch = LINK_PATTERNS.map(pattern =>
    pattern.exec(normalizedText),
  ).find(Boolean);
  const [latitudeDeg, longitudeDeg] = linkMatch
    ? linkMatch.slice(1).map(Number)
    : parseAnglePair(
        normalizedText.toUpperCase().replace(LABELED_PAIR_PATTERN, '$1 $2'),
      );
  return Math.abs(latitudeDeg) <= 90 && Math.abs(longitudeDeg) <= 180
    ? {latitudeDeg, longitudeDeg}
    : null;
}

/** Five decimals locate a point to about a meter. */
export function formatCoordinates({
  latitudeDeg,
  longitudeDeg,
}: Coordinates): string {
  return `${round(latitudeDeg, 5)}, ${round(longitudeDeg, 5)}`;
}
