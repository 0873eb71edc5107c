import type {NetworkInterface} from '../../../services/network/ShowNetwork';
import {encodeArtPoll} from '../../artnet/encode';
import {ARTNET_PORT} from '../../artnet/layout';
import {getErrorMessage} from '../../text/getErrorMessage';
import {getBroadcastAddress} from '../ipv4';
import type {LiveServices} from '../LiveServices';
import {startSurvey, type SurveyUpdate} from './startSurvey';

const POLL_INTERVAL_MS = 2750;
/** A node may delay its reply by 1 s. Until then it could be mistaken for a new device. */
const FIRST_UPDATE_DELAY_MS = 1400;
/** Covers one sACN discovery interval of 10 s. */
const MIN_SCAN_DURATION_MS = 10_500;

interface ScanOptions {
  networkInterface: NetworkInterface;
  /** The show universes that the scan must sample. */
  patchedUniverses: readonly number[];
}

export interface Scan extends SurveyUpdate, ScanOptions {
  /** 0..1 */
  progress: number;
  isComplete: boolean;
  /** Why the latest ArtPoll could not be sent. */
  pollError: string | null;
}

/** A survey that also sends ArtPoll, and stops by itself. Returns the function that cancels it. */
export function startScan(
  services: LiveServices,
  options: ScanOptions,
  onUpdate: (scan: Scan) => void,
): () => void {
  const {networkInterface, patchedUniverses} = options;
  const startedMs = services.clock.getMonotonicTimeMs();
  const pollSocket = services.transport.openSocket(ARTNET_PORT);
  let pollError: string | null = null;

  function sendPoll() {
    pollSocket
      .send(encodeArtPoll(), getBroadcastAddress(networkInterface))
      .then(
        () => (pollError = null),
        error => (pollError = getErrorMessage(error)),
      );
  }

  const stopSurvey = startSurvey(services, patchedUniverses, update => {
    const elapsedMs = services.clock.getMonotonicTimeMs() - startedMs;
    if (elapsedMs < FIRST_UPDATE_DELAY_MS) {
      return;
    }
    const durationMs = Math.max(
      MIN_SCAN_DURATION_MS,
      elapsedMs + update.remainingMs,
    );
    const isComplete = elapsedMs >= durationMs;
    if (isComplete) {
      stopScan();
    }
    const progress = elapsedMs / durationMs;
    onUpdate({...update, ...options, progress, isComplete, pollError});
  });
  const pollTimer = setInterval(sendPoll, POLL_INTERVAL_MS);
  sendPoll();

  function stopScan() {
    clearInterval(pollTimer);
    pollSocket.close();
    stopSurvey();
  }
  return stopScan;
}
