import groupBy from 'lodash-es/groupBy';
import maxBy from 'lodash-es/maxBy';
import sumBy from 'lodash-es/sumBy';
import {listContributions} from '../merge';
import {getSourceTitle, isDriving, type SourceSummary} from '../Source';
import {getUniverseKey} from '../universes';
import type {Finding} from './Finding';

// Any network drops the odd packet.
const MIN_LOST_PACKET_COUNT = 5;
const MIN_LOST_FRACTION = 0.02;

/** Returns one finding for each set of tied senders, with all of their universes. */
export function findTies(sources: readonly SourceSummary[]): Finding[] {
  const ties = Object.values(groupBy(sources.filter(isDriving), getUniverseKey))
    .filter(group => group.length > 1)
    .map(group =>
      listContributions(group).filter(
        ({tiedIndexes}) => tiedIndexes.length > 0,
      ),
    )
    .filter(tied => tied.length > 0)
    .map(tied => ({
      sources: tied.map(({source}) => source),
      priority: tied[0].priorities[tied[0].tiedIndexes[0]],
    }));
  const tiesBySenders = groupBy(ties, tie =>
    [tie.priority, ...tie.sources.map(({id}) => id).sort()].join(),
  );
  return Object.values(tiesBySenders).map(group => ({
    kind: 'tie',
    protocol: group[0].sources[0].protocol,
    universes: group.map(tie => tie.sources[0].universe),
    sourceTitles: group[0].sources.map(getSourceTitle),
    priority: group[0].priority,
  }));
}

export function findPacketLoss(sources: readonly SourceSummary[]): Finding[] {
  return Object.values(groupBy(sources, 'address')).flatMap(streams => {
    const lostCount = sumBy(streams, 'lostPacketCount');
    const lostFraction =
      lostCount / (lostCount + sumBy(streams, 'packetCount'));
    if (lostCount < MIN_LOST_PACKET_COUNT || lostFraction < MIN_LOST_FRACTION) {
      return [];
    }
    const {protocol, universe} =
      maxBy(streams, 'lostPacketCount') ?? streams[0];
    return {
      kind: 'packetLoss',
      sourceTitle: getSourceTitle(streams.find(({name}) => name) ?? streams[0]),
      lostFraction,
      worstUniverse: {protocol, universe},
    };
  });
}
