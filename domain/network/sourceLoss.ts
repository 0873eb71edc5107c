import {isDriving, type Source, type SourceSummary} from './Source';

/** An idle Art-Net sender may repeat only every 4 s. */
export const SOURCE_TIMEOUTS_MS = {sacn: 2500, artnet: 10_000};

/**
 * Returns the live sources of one universe that have timed out. While another
 * source is overdue as well, it returns none: an outage then loses them all in
 * one pass, and never briefly promotes the backup.
 */
export function findLostSources(
  sources: readonly Source[],
  timeMs: number,
): Source[] {
  const getTimeoutFraction = ({protocol, lastReceivedMs}: Source) =>
    (timeMs - lastReceivedMs) / SOURCE_TIMEOUTS_MS[protocol];
  const overdueSources = sources.filter(
    source => source.status === 'live' && getTimeoutFraction(source) > 0.5,
  );
  return overdueSources.every(source => getTimeoutFraction(source) >= 1)
    ? overdueSources
    : [];
}

/** True when source alone drives its universe while another of its sources is still lost. */
export function isFirstToReturn(
  source: SourceSummary,
  sources: readonly SourceSummary[],
): boolean {
  return (
    sources.every(other => isDriving(other) === (other === source)) &&
    sources.some(({status}) => status === 'lost')
  );
}
