import sortBy from 'lodash-es/sortBy';
import {
  getMergeStatus,
  listContributions,
  type Contribution,
} from '../../domain/network/merge';
import {isDriving, type SourceSummary} from '../../domain/network/Source';
import {intl} from '../../helpers/intl';
import type {Tone} from '../../helpers/tokens';
import {messages} from './messages';

const STATUS_FIELDS = [
  'id',
  'name',
  'address',
  'status',
  'priority',
  'slotPriorities',
  'isPreview',
  'packetsPerSecond',
] as const;

interface StatusBadge {
  label: string;
  tone?: Tone;
}

export interface SourceStatus {
  source: SourceSummary;
  badge: StatusBadge;
  /** Empty until the rate has been measured. */
  rate: string;
}

function getLiveBadge(contribution: Contribution<SourceSummary>): StatusBadge {
  const {source, priorities, tiedIndexes} = contribution;
  const mergeStatus = getMergeStatus(contribution);
  const isArtNet = source.protocol === 'artnet';
  if (mergeStatus === 'tied') {
    const priority = priorities[tiedIndexes[0]];
    const message = isArtNet ? messages.merging : messages.tiedPriority;
    return {label: intl.formatMessage(message, {priority}), tone: 'warning'};
  }
  const sacnMessage = source.slotPriorities
    ? messages.perAddress
    : messages.priority;
  return {
    label: intl.formatMessage(isArtNet ? messages.live : sacnMessage, {
      priority: source.priority,
    }),
    tone: mergeStatus === 'winning' ? 'success' : undefined,
  };
}

function getIdleBadge({status}: SourceSummary): StatusBadge {
  return status === 'live'
    ? {label: intl.formatMessage(messages.preview), tone: 'data'}
    : {label: intl.formatMessage(messages[status]), tone: 'warning'};
}

/** Ignores levels and packet counts, which change on every paint. */
export function haveSameStatuses(
  previous: readonly SourceSummary[],
  next: readonly SourceSummary[],
): boolean {
  return (
    previous.length === next.length &&
    previous.every(
      (source, index) =>
        source.levels.length === next[index].levels.length &&
        STATUS_FIELDS.every(field => source[field] === next[index][field]),
    )
  );
}

/** Sources in the merge come first, from the highest priority. */
export function listSourceStatuses(
  sources: readonly SourceSummary[],
): SourceStatus[] {
  const driving = sortBy(sources.filter(isDriving), ({priority}) => -priority);
  return [
    ...listContributions(driving).map(contribution => ({
      source: contribution.source,
      badge: getLiveBadge(contribution),
    })),
    ...sources
      .filter(source => !isDriving(source))
      .map(source => ({source, badge: getIdleBadge(source)})),
  ].map(status => {
    const rate = status.source.packetsPerSecond;
    return {
      ...status,
      rate:
        rate === null
          ? ''
          : intl.formatMessage(messages.rate, {
              rate: rate.toFixed(rate < 2 ? 1 : 0),
            }),
    };
  });
}
