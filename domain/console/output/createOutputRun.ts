import union from 'lodash-es/union';
import {createUniverseFrame, type Frame} from '../Frame';
import {createUniverseSelector} from './createUniverseSelector';
import type {OutputLink} from './openOutputLink';
import type {OutputStatus} from './OutputStatus';

export type OutputRun = ReturnType<typeof createOutputRun>;

/** One run of the output. It sends a universe only after listening to it, and finding it free or being told to. */
export function createOutputRun(link: OutputLink) {
  const {sender, peers} = link;
  const liveUniverses = new Set<number>();
  /** The operator's answer to a conflict, by universe. True means send. */
  const answers = new Map<number, boolean>();
  const selectUniverses = createUniverseSelector(peers.listSources);
  let hasStarted = false;

  /** A node holds its last levels, so a universe that lost its fixtures is cleared first. */
  function endUnusedUniverses(frame: Frame, timeMs: number) {
    liveUniverses.forEach(universe => {
      if (!frame.has(universe)) {
        sender.sendUniverse(universe, createUniverseFrame(), timeMs);
        sender.endUniverse(universe);
        liveUniverses.delete(universe);
      }
    });
  }

  /** Returns the conflicts that hold universes back. At the start, all universes go live together. */
  function activateUniverses(universes: number[]) {
    const pending = universes.filter(
      universe =>
        !liveUniverses.has(universe) && answers.get(universe) !== false,
    );
    const listened = pending.filter(link.hasListened);
    if (!hasStarted && listened.length < pending.length) {
      return [];
    }
    const conflicts = peers.listSources(
      listened.filter(universe => !answers.has(universe)),
    );
    hasStarted ||= conflicts.length === 0;
    for (const universe of hasStarted ? listened : []) {
      if (!conflicts.some(source => source.universe === universe)) {
        liveUniverses.add(universe);
      }
    }
    return conflicts;
  }

  function sendLiveUniverses(frame: Frame, timeMs: number) {
    frame.forEach((universeFrame, universe) => {
      if (liveUniverses.has(universe)) {
        sender.sendUniverse(universe, universeFrame, timeMs);
      }
    });
  }

  return {
    sendLiveUniverses,

    /** Throws when the link cannot listen at the start, or cannot send. */
    processFrame(
      frame: Frame,
      expectedUniverses: readonly number[],
      timeMs: number,
    ): OutputStatus {
      const failure =
        link.getSendFailure(timeMs) ??
        (hasStarted ? null : link.getListenFailure());
      if (failure !== null) {
        throw new Error(failure);
      }
      const universes = [...frame.keys()].sort((a, b) => a - b);
      link.listenTo(
        union(universes, selectUniverses(expectedUniverses)),
        timeMs,
      );
      peers.removeExpired(timeMs);
      endUnusedUniverses(frame, timeMs);
      const conflicts = activateUniverses(universes);
      sendLiveUniverses(frame, timeMs);
      sender.sendDiscovery(timeMs);

      const live = universes.filter(universe => liveUniverses.has(universe));
      const unsent = universes.filter(universe => !liveUniverses.has(universe));
      const isDeclined = (universe: number) => answers.get(universe) === false;
      return {
        phase: hasStarted ? 'live' : 'listening',
        stopCause: null,
        liveUniverses: live,
        unreachableUniverses: live.filter(
          universe => !sender.hasDestination(universe),
        ),
        pendingUniverses: unsent.filter(universe => !isDeclined(universe)),
        declinedUniverses: unsent.filter(isDeclined),
        conflicts,
        sharedSources: peers.listSources(live),
      };
    },

    answerConflicts(universes: readonly number[], shouldSend: boolean) {
      universes.forEach(universe => answers.set(universe, shouldSend));
    },

    clearAnswers: () => answers.clear(),

    end() {
      liveUniverses.forEach(universe => sender.endUniverse(universe));
      link.close();
    },
  };
}
