import type {SocketFailure} from '../../../services/network/Transport';
import {createObservable} from '../../events/Observable';
import type {LiveServices} from '../LiveServices';
import {createReceiver} from '../Receiver';
import {isDriving, type SourceSummary} from '../Source';
import {isFirstToReturn} from '../sourceLoss';
import {isSameUniverse, type NetworkUniverse} from '../universes';
import {
  createFlickerFinder,
  hasFindings,
  type FlickerFinder,
  type FlickerSummary,
} from './FlickerFinder';
import {createLevelTracker, type LevelGrid} from './LevelTracker';
import {createPaintThrottle, PAINT_INTERVAL_MS} from './PaintThrottle';
import {openViewerSockets} from './ViewerSockets';

/** Longer than the keep-alive interval of an idle sACN source. */
const NO_SOURCE_TIMEOUT_MS = 2000;
/** After an outage, the time in which every source and its priorities are received again. */
const SAMPLING_PERIOD_MS = 1500;

export interface ViewerSnapshot {
  grid: LevelGrid;
  history: readonly Int16Array[];
  /** Includes preview, lost and terminated sources. */
  sources: SourceSummary[];
  /** Null for the merge. */
  selectedSourceId: string | null;
  flicker: FlickerSummary | null;
  /** Null unless the flicker finder runs. Unlike flicker, it does not change with each level. */
  finderStartedAtMs: number | null;
  /** Closing the viewer would discard entries of the flicker log. It is current even while paused. */
  hasFlickerLog: boolean;
  isPaused: boolean;
  /** No source has been received on the universe within NO_SOURCE_TIMEOUT_MS. */
  hasNoSource: boolean;
  /** Live sources on other universes. Listed only while hasNoSource. */
  otherSources: SourceSummary[];
  isLimitReached: boolean;
  failure: SocketFailure | null;
}

export type Viewer = ReturnType<typeof createViewer>;

/** Watches one universe. It never sends. */
export function createViewer(services: LiveServices, target: NetworkUniverse) {
  const {clock} = services;
  const receiver = createReceiver();
  let flickerFinder: FlickerFinder | null = null;
  let selectedSourceId: string | null = null;
  let failure: SocketFailure | null = null;
  let isPaused = false;
  let hasNoSource = false;
  let samplingEndMs = -Infinity;
  let tracker = createLevelTracker([]);
  const snapshot = createObservable(createSnapshot());

  function createSnapshot(): ViewerSnapshot {
    const timeMs = clock.getMonotonicTimeMs();
    const {table} = receiver;
    const flicker = flickerFinder?.getSummary() ?? null;
    return {
      grid: tracker.getGrid(timeMs),
      history: tracker.getHistory(),
      sources: table.getSources(target).map(source => ({...source})),
      selectedSourceId,
      flicker,
      finderStartedAtMs: flicker?.startedAtMs ?? null,
      hasFlickerLog: flicker !== null && hasFindings(flicker),
      isPaused,
      hasNoSource,
      otherSources: hasNoSource
        ? table.listUniverses().flat().filter(isDriving)
        : [],
      isLimitReached: table.isLimitReached(),
      failure,
    };
  }

  function listShownSources() {
    return receiver.table
      .getSources(target)
      .filter(source =>
        selectedSourceId === null
          ? isDriving(source)
          : source.id === selectedSourceId && source.status === 'live',
      );
  }

  function updateLevels() {
    const timeMs = clock.getMonotonicTimeMs();
    tracker.updateLevels(listShownSources(), timeMs);
    if (timeMs >= samplingEndMs) {
      flickerFinder?.recordLevels(tracker.levels, clock.getTimeMs());
    }
  }

  function recordStatus(source: SourceSummary) {
    flickerFinder?.recordEvent(source.status, clock.getTimeMs(), source);
    // A backup that is received first after an outage is not a failover.
    if (isFirstToReturn(source, receiver.table.getSources(target))) {
      samplingEndMs = clock.getMonotonicTimeMs() + SAMPLING_PERIOD_MS;
    }
  }

  function setPaused(shouldPause: boolean) {
    isPaused = shouldPause;
    snapshot.setValue(createSnapshot());
  }

  function publishSnapshot() {
    const nextSnapshot = createSnapshot();
    const {hasFlickerLog} = nextSnapshot;
    snapshot.setValue(
      isPaused ? {...snapshot.getValue(), hasFlickerLog} : nextSnapshot,
    );
  }

  function startListening() {
    const startedMs = clock.getMonotonicTimeMs();
    receiver.resumeUniverse(target, startedMs);
    tracker.resumeHistory(startedMs);
    flickerFinder?.recordEvent('resumed', clock.getTimeMs());
    const sockets = openViewerSockets(services, receiver, target);
    sockets.setSearching(hasNoSource);
    const throttle = createPaintThrottle();
    let previousTickMs = startedMs;

    const timer = setInterval(() => {
      const timeMs = clock.getMonotonicTimeMs();
      const hadNoSource = hasNoSource;
      hasNoSource =
        receiver.table.getSources(target).length === 0 &&
        (hadNoSource || timeMs - startedMs >= NO_SOURCE_TIMEOUT_MS);
      if (hasNoSource !== hadNoSource) {
        sockets.setSearching(hasNoSource);
      }
      // After a stall of the JavaScript thread, newer packets are still queued behind this tick.
      receiver.expireSources(
        previousTickMs,
        universe => hasNoSource || isSameUniverse(universe, target),
      );
      previousTickMs = timeMs;
      failure = sockets.failure.getValue();
      tracker.advanceHistory(timeMs);
      if (throttle.shouldPaint(timeMs)) {
        publishSnapshot();
      }
    }, PAINT_INTERVAL_MS);

    return function stopListening() {
      clearInterval(timer);
      sockets.close();
      flickerFinder?.recordEvent('suspended', clock.getTimeMs());
    };
  }

  receiver.onUpdate(source => {
    if (isSameUniverse(source, target)) {
      updateLevels();
    }
  });
  receiver.onStatusChange(source => {
    if (isSameUniverse(source, target)) {
      recordStatus(source);
    }
  });

  // Each command other than setPaused also resumes the display, to show its result.
  return {
    target,
    snapshot,
    startListening,
    setPaused,
    selectSource(sourceId: string | null) {
      selectedSourceId = sourceId;
      // A difference between two sources is not a level change.
      tracker = createLevelTracker(listShownSources());
      setPaused(false);
    },
    /** Takes the present levels as the starting levels, and discards any earlier log. */
    startFlickerFinder() {
      flickerFinder = createFlickerFinder(tracker.levels, clock.getTimeMs());
      setPaused(false);
    },
    stopFlickerFinder() {
      flickerFinder = null;
      setPaused(false);
    },
    getFlickerLog: () => flickerFinder?.getLog(clock.getTimeMs()) ?? null,
  };
}
