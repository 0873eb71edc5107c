import round from 'lodash-es/round';
import {getGelTitle, getStopLoss, type Gel} from '../../domain/gels/gels';
import {filterByQuery} from '../../domain/text/search';
import {formatSignedNumber} from '../../helpers/formatSignedNumber';
import {intl} from '../../helpers/intl';
import {messages} from './messages';

/** Each strength has a search term that no name or catalog number contains. The first match applies. */
const STRENGTH_TERMS: [pattern: RegExp, term: string][] = [
  [/one and a half|1 1\/2/i, 'x150'],
  [/three quarter|3\/4/i, 'x075'],
  [/half|1\/2/i, 'x050'],
  [/third|1\/3/i, 'x033'],
  [/quarter|1\/4/i, 'x025'],
  [/eighth|1\/8/i, 'x012'],
];

export function formatStopLoss(transmission: number): string {
  return intl.formatMessage(messages.stops, {
    stops: round(getStopLoss(transmission), 1),
  });
}

export function formatMiredShift(miredShift: number): string {
  return intl.formatMessage(messages.miredShift, {
    shift: formatSignedNumber(miredShift),
  });
}

function formatGelKind({brand, category}: Gel): string {
  return [brand, intl.formatMessage(messages[category])]
    .filter(Boolean)
    .join(' ');
}

export function describeGel(gel: Gel): string {
  return [
    formatGelKind(gel),
    gel.miredShift && formatMiredShift(gel.miredShift),
    formatStopLoss(gel.transmission),
  ]
    .filter(Boolean)
    .join(' · ');
}

function normalizeStrength(text: string): string {
  const strength = STRENGTH_TERMS.find(([pattern]) => pattern.test(text));
  return strength ? text.replace(...strength) : text;
}

/** Treats "1/2" and "half" alike, because the brands write strengths differently. */
export function searchGels(
  gels: readonly Gel[],
  query: string,
): readonly Gel[] {
  return filterByQuery(
    gels,
    normalizeStrength(query),
    gel =>
      `${getGelTitle(gel)} ${formatGelKind(gel)} ${normalizeStrength(gel.name)}`,
  );
}
