import type {OtherSource} from './otherSources';

/** These stay joined when occupied, so that a conflict on one is reported at once. */
const PINNED_UNIVERSE_COUNT = 8;
/** Each 20 multicast groups take another socket. */
const MAX_EXPECTED_UNIVERSE_COUNT = 128;
export const OCCUPIED_RECHECK_INTERVAL_MS = 30_000;

/**
 * Returns a function that selects the expected universes to listen to. A free
 * universe costs no traffic. An occupied one draws a console's stream onto the
 * show's Wi-Fi, so it is left and checked again later.
 */
export function createUniverseSelector(
  listSources: (
    universes: readonly number[],
  ) => Pick<OtherSource, 'universe' | 'protocol'>[],
) {
  const recheckTimesMs = new Map<number, number>();
  return function selectUniverses(
    expectedUniverses: readonly number[],
    timeMs: number,
  ): number[] {
    const isDue = (universe: number) =>
      timeMs >= (recheckTimesMs.get(universe) ?? timeMs);
    const candidates = expectedUniverses.slice(
      PINNED_UNIVERSE_COUNT,
      MAX_EXPECTED_UNIVERSE_COUNT,
    );
    for (const {universe, protocol} of listSources(candidates.filter(isDue))) {
      if (protocol === 'sacn') {
        recheckTimesMs.set(universe, timeMs + OCCUPIED_RECHECK_INTERVAL_MS);
      }
    }
    return [
      ...expectedUniverses.slice(0, PINNED_UNIVERSE_COUNT),
      ...candidates.filter(isDue),
    ];
  };
}
