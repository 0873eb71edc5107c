import mean from 'lodash-es/mean';
import round from 'lodash-es/round';
import {intl} from '../../helpers/intl';
import {messages} from './messages';

/** The interval of the slowest announcements. */
const SLOW_WINDOW_SECONDS = 10;
const MIN_STREAM_RATE = 10;

/** A stream shows its latest second. Occasional packets show their mean, so that they do not read 0. */
export function formatRate(rates: readonly number[]): string {
  const latest = rates[rates.length - 1];
  const rate =
    latest >= MIN_STREAM_RATE
      ? Math.round(latest)
      : round(mean(rates.slice(-SLOW_WINDOW_SECONDS)), 1);
  return intl.formatMessage(messages.rate, {rate});
}

export function formatIdleTime(idleMs: number | null): string {
  if (idleMs === null) {
    return intl.formatMessage(messages.neverHeard);
  }
  const seconds = Math.round(idleMs / 1000);
  if (seconds >= 60) {
    return intl.formatMessage(messages.heardMinutesAgo, {
      count: Math.floor(seconds / 60),
    });
  }
  return intl.formatMessage(
    seconds > 0 ? messages.heardSecondsAgo : messages.heardNow,
    {count: seconds},
  );
}
