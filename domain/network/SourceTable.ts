import type {Source} from './Source';
import {getUniverseKey, type NetworkUniverse} from './universes';

/** Applies separately to sources, to devices and to a protocol's senders. */
export const MAX_TRACKED_COUNT = 1000;
/** Bounds the cost of a merge, which runs on every packet. */
export const MAX_SOURCES_PER_UNIVERSE = 32;

const NO_SOURCES: readonly Source[] = [];

/** Sources by universe, in order of arrival. An ended source stays until a limit evicts it. */
export function createSourceTable() {
  const sourcesByUniverse = new Map<number, readonly Source[]>();
  let sourceCount = 0;
  let hasRefusedSource = false;

  function getSources(universe: NetworkUniverse): readonly Source[] {
    return sourcesByUniverse.get(getUniverseKey(universe)) ?? NO_SOURCES;
  }

  function setSources(universe: NetworkUniverse, sources: readonly Source[]) {
    sourceCount += sources.length - getSources(universe).length;
    sourcesByUniverse.set(getUniverseKey(universe), sources);
  }

  return {
    getSources,
    /** Returns false when a limit refuses the source. */
    addSource(source: Source): boolean {
      const sources = getSources(source);
      const isFull =
        sourceCount >= MAX_TRACKED_COUNT ||
        sources.length >= MAX_SOURCES_PER_UNIVERSE;
      const evicted = isFull && sources.find(({status}) => status !== 'live');
      if (isFull && !evicted) {
        hasRefusedSource = true;
        return false;
      }
      setSources(source, [...sources.filter(kept => kept !== evicted), source]);
      return true;
    },
    listUniverses: () => Array.from(sourcesByUniverse.values()),
    isLimitReached: () => hasRefusedSource,
  };
}
