import {getErrorMessage} from '../../domain/text/getErrorMessage';
import type {AudioStream, StreamStop} from '../../services/audio/AudioStreams';
import {openAudioSession, type AudioPurpose} from './audioSession';

export interface StreamScope {
  isClosed: boolean;
  /** Cleanups run in reverse order when the stream closes. */
  addCleanup(cleanUp: () => unknown): void;
  /** Closes the stream and tells its listener why. */
  stopStream(stop: StreamStop): void;
}

// Native starts and stops are asynchronous. They run one at a time, so that a
// closing stream cannot deactivate the session of the next one.
let pendingTransition: Promise<unknown> = Promise.resolve();

/** Runs start inside an audio session, and releases what it acquired on close, failure or interruption. */
export function openStream(
  purpose: AudioPurpose,
  onStop: (stop: StreamStop) => void,
  start: (scope: StreamScope) => Promise<void>,
): AudioStream {
  const cleanups: (() => unknown)[] = [];
  const scope: StreamScope = {
    isClosed: false,
    addCleanup: cleanUp => cleanups.unshift(cleanUp),
    stopStream(stop) {
      if (!scope.isClosed) {
        close();
        onStop(stop);
      }
    },
  };

  async function runCleanups() {
    for (const cleanUp of cleanups.splice(0)) {
      try {
        await cleanUp();
      } catch (error) {
        // The stream has no listener any more, and the remaining cleanups must still run.
        console.warn('Audio stream cleanup failed', error);
      }
    }
  }

  async function runStart() {
    try {
      const session = await openAudioSession(purpose, () =>
        scope.stopStream({reason: 'interrupted'}),
      );
      scope.addCleanup(session.close);
      if (!scope.isClosed) {
        await start(scope);
      }
    } catch (error) {
      scope.stopStream({reason: 'failed', detail: getErrorMessage(error)});
    }
  }

  function close() {
    scope.isClosed = true;
    pendingTransition = pendingTransition.then(runCleanups);
  }

  pendingTransition = pendingTransition.then(runStart);
  return {close};
}
