import range from 'lodash-es/range';
import sortBy from 'lodash-es/sortBy';
import uniq from 'lodash-es/uniq';
import type {SocketFailure} from '../../../services/network/Transport';
import {ARTNET_PORT} from '../../artnet/layout';
import {DISCOVERY_GROUP, getMulticastGroup, SACN_PORT} from '../../sacn/layout';
import type {LiveServices} from '../LiveServices';
import {MAX_TRACKED_COUNT} from '../SourceTable';
import {createSurvey, type SurveyResult} from './Survey';

/** Each joined group draws its traffic onto the show's Wi-Fi. */
const MAX_SAMPLED_COUNT = 8;
/** Longer than the sACN source timeout, so that a sample can also prove a loss. */
const SAMPLE_DURATION_MS = 3000;
const UPDATE_INTERVAL_MS = 500;
/** Some consoles announce nothing, and most rigs start at universe 1. */
const LOW_UNIVERSES = range(1, 17);

export interface SurveyUpdate extends SurveyResult {
  /** The time until every known universe has been sampled once. */
  remainingMs: number;
  failure: SocketFailure | null;
}

/**
 * Listens to Art-Net and to sACN discovery, and samples patched, announced and
 * low sACN universes in turn. It never sends. Returns the function that stops it.
 */
export function startSurvey(
  {clock, transport}: LiveServices,
  patchedUniverses: readonly number[],
  onUpdate: (update: SurveyUpdate) => void,
): () => void {
  const survey = createSurvey();
  const sampleCounts = new Map<number, number>();
  let sampledUniverses: number[] = [];
  let sampleEndMs = 0;

  const [sacnSocket, artNetSocket] = [SACN_PORT, ARTNET_PORT].map(port =>
    transport.openSocket(port, (bytes, address) =>
      survey.receivePacket(port, bytes, address, clock.getMonotonicTimeMs()),
    ),
  );

  function listCandidates(timeMs: number): number[] {
    const receivedUniverses = [
      ...survey.listAnnouncedUniverses(timeMs),
      ...survey.listSources(),
    ]
      .filter(({protocol}) => protocol === 'sacn')
      .map(({universe}) => universe);
    return uniq([
      ...patchedUniverses,
      ...receivedUniverses,
      ...LOW_UNIVERSES,
    ]).slice(0, MAX_TRACKED_COUNT);
  }

  function startNextSample(timeMs: number) {
    const getSampleCount = (universe: number) =>
      sampleCounts.get(universe) ?? 0;
    for (const universe of sampledUniverses) {
      sampleCounts.set(universe, getSampleCount(universe) + 1);
    }
    sampledUniverses = sortBy(listCandidates(timeMs), getSampleCount).slice(
      0,
      MAX_SAMPLED_COUNT,
    );
    sampleEndMs = timeMs + SAMPLE_DURATION_MS;
    for (const universe of sampledUniverses) {
      survey.receiver.resumeUniverse({protocol: 'sacn', universe}, timeMs);
    }
    sacnSocket.setGroups([
      DISCOVERY_GROUP,
      ...sampledUniverses.map(getMulticastGroup),
    ]);
  }

  function getRemainingMs(timeMs: number): number {
    const pending = listCandidates(timeMs).filter(
      universe => !sampleCounts.has(universe),
    );
    const queued = pending.filter(
      universe => !sampledUniverses.includes(universe),
    );
    const queuedMs =
      Math.ceil(queued.length / MAX_SAMPLED_COUNT) * SAMPLE_DURATION_MS;
    return pending.length > 0 ? sampleEndMs - timeMs + queuedMs : 0;
  }

  startNextSample(clock.getMonotonicTimeMs());
  const timer = setInterval(() => {
    const timeMs = clock.getMonotonicTimeMs();
    survey.receiver.expireSources(
      timeMs,
      ({protocol, universe}) =>
        protocol === 'artnet' || sampledUniverses.includes(universe),
    );
    if (timeMs >= sampleEndMs) {
      startNextSample(timeMs);
    }
    onUpdate({
      ...survey.getResult(timeMs),
      remainingMs: getRemainingMs(timeMs),
      failure: sacnSocket.failure.getValue() ?? artNetSocket.failure.getValue(),
    });
  }, UPDATE_INTERVAL_MS);

  return function stopSurvey() {
    clearInterval(timer);
    sacnSocket.close();
    artNetSocket.close();
  };
}
