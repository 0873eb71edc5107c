import {createTemporaryPath} from '../../../domain/files/paths';
import {
  TRANSCRIPTION_FAILURES,
  TranscriptionError,
} from '../../../domain/scout/TranscriptionError';
import {writeWav} from '../../../formats/wav/writeWav';
import type {FileStore} from '../../../services/FileStore';
import {
  MEMO_SAMPLE_RATE,
  type MemoPlayer,
  type MemoRecorder,
  type Transcriber,
} from '../../../services/media/memos';
import {defineControl} from '../../preview/controls';

const LEVEL_INTERVAL_MS = 100;
const TRANSCRIPTION_DELAY_MS = 800;
const HUM_FREQUENCY_HZ = 180;
const HUM_AMPLITUDE = 0.1;

const transcriptionControl = defineControl({
  name: 'transcription',
  label: 'Speech recognition',
  values: ['working', ...TRANSCRIPTION_FAILURES],
});

/** Returns a level in 0..1 that rises and falls like speech. */
export function getSimulatedLevel(timeMs: number): number {
  return (
    0.15 + 0.8 * Math.abs(Math.sin(timeMs / 170) * Math.sin(timeMs / 610 + 1))
  );
}

/** Returns a WAV file of a hum at the simulated level. */
export function createHum(durationMs: number): Uint8Array {
  const samples = new Float32Array(
    Math.round((durationMs / 1000) * MEMO_SAMPLE_RATE),
  ).map((_sample, index) => {
    const seconds = index / MEMO_SAMPLE_RATE;
    return (
      HUM_AMPLITUDE *
      getSimulatedLevel(seconds * 1000) *
      Math.sin(2 * Math.PI * HUM_FREQUENCY_HZ * seconds)
    );
  });
  return writeWav(samples, MEMO_SAMPLE_RATE);
}

export function createSimulatedRecorder(fileStore: FileStore): MemoRecorder {
  return {
    async startRecording({onLevel}) {
      let durationMs = LEVEL_INTERVAL_MS;
      const timer = setInterval(() => {
        durationMs += LEVEL_INTERVAL_MS;
        onLevel(getSimulatedLevel(durationMs), durationMs);
      }, LEVEL_INTERVAL_MS);
      return {
        async stop() {
          clearInterval(timer);
          const path = createTemporaryPath('wav');
          await fileStore.writeFile(path, createHum(durationMs));
          return {path, durationMs};
        },
      };
    },
  };
}

export function createBrowserMemoPlayer(fileStore: FileStore): MemoPlayer {
  return {
    async startPlayback(path, {startMs, onEnded}) {
      const audio = Object.assign(new Audio(fileStore.getUri(path)), {
        currentTime: startMs / 1000,
        onended: onEnded,
      });
      await audio.play();
      return {
        getPositionMs: () => audio.currentTime * 1000,
        stop: async () => audio.pause(),
      };
    },
  };
}

export const simulatedTranscriber: Transcriber = {
  async transcribeFile() {
    await new Promise(resolve => setTimeout(resolve, TRANSCRIPTION_DELAY_MS));
    const outcome = transcriptionControl.getValue();
    if (outcome !== 'working') {
      throw new TranscriptionError(outcome);
    }
    return "okay so the ceiling is twelve foot six um we can't hang anything from the sprinkler pipes there are two twenty amp circuits on this floor ask the owner about the roof";
  },
};
