import {createTemporaryPath} from '../../../domain/files/paths';
import {writeWav} from '../../../formats/wav/writeWav';
import type {FileStore} from '../../../services/FileStore';
import {
  MEMO_SAMPLE_RATE,
  type PlaybackOptions,
  type RecordingListener,
} from '../../../services/media/memos';

export const FAKE_MEMO_DURATION_MS = 48_000;

export function createFakeMemoRecorder(fileStore: FileStore) {
  const recorder = {
    /** Set while a recording is in progress. */
    listener: null as RecordingListener | null,
    async startRecording(listener: RecordingListener) {
      recorder.listener = listener;
      return {
        async stop() {
          recorder.listener = null;
          const path = createTemporaryPath('wav');
          await fileStore.writeFile(
            path,
            writeWav(new Float32Array(16), MEMO_SAMPLE_RATE),
          );
          return {path, durationMs: FAKE_MEMO_DURATION_MS};
        },
      };
    },
  };
  return recorder;
}

export function createFakeMemoPlayer() {
  const activePlaybacks = new Set<PlaybackOptions>();
  return {
    activePlaybacks,
    async startPlayback(_path: string, options: PlaybackOptions) {
      activePlaybacks.add(options);
      return {
        getPositionMs: () => options.startMs,
        async stop() {
          activePlaybacks.delete(options);
        },
      };
    },
  };
}
