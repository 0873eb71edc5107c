import type {OtherSource} from './otherSources';

/** These stay joined when occupied, so that a conflict on one is reported at once. */
const PINNED_UNIVERSE_COUNT = 8;
/** Each 20 multicast groups take another socket. */
const MAX_EXPECTED_UNIVERSE_COUNT = 64;

/**
 * Returns a function that selects the expected universes to listen to in one
 * run. A free universe costs no traffic. Joining an occupied one draws a
 * console's stream onto the Wi-Fi that carries our output, so it is not rejoined.
 */
export function createUniverseSelector(
  listSources: (
    universes: readonly number[],
  ) => Pick<OtherSource, 'universe' | 'protocol'>[],
) {
  const occupiedUniverses = new Set<number>();
  const isFree = (universe: number) => !occupiedUniverses.has(universe);
  return function selectUniverses(
    expectedUniverses: readonly number[],
  ): number[] {
    const candidates = expectedUniverses.slice(
      PINNED_UNIVERSE_COUNT,
      MAX_EXPECTED_UNIVERSE_COUNT,
    );
    for (const {universe, protocol} of listSources(candidates.filter(isFree))) {
      if (protocol === 'sacn') {
        occupiedUniverses.add(universe);
      }
    }
    return [
      ...expectedUniverses.slice(0, PINNED_UNIVERSE_COUNT),
      ...candidates.filter(isFree),
    ];
  };
}
