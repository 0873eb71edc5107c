import {AudioContext} from 'react-native-audio-api';
import type {FileStore} from '../../services/FileStore';
import {MEMO_SAMPLE_RATE, type MemoPlayer} from '../../services/media/memos';
import {openAudioSession} from '../audio/audioSession';

export function createMemoPlayer(fileStore: FileStore): MemoPlayer {
  return {
    async startPlayback(path, {startMs, onEnded, onInterrupted}) {
      const session = await openAudioSession('playback', onInterrupted);
      // At the memo's own rate, decoding needs no resampling and a third of the memory.
      const context = new AudioContext({sampleRate: MEMO_SAMPLE_RATE});
      const source = context.createBufferSource();

      async function stop() {
        source.onEnded = null;
        try {
          await context.close();
        } finally {
          await session.close();
        }
      }

      try {
        source.buffer = await context.decodeAudioData(fileStore.getUri(path));
        await context.resume();
      } catch (error) {
        await stop();
        throw error;
      }
      const startTimeSeconds = context.currentTime;
      source.onEnded = () => onEnded();
      source.connect(context.destination);
      source.start(startTimeSeconds, startMs / 1000);
      return {
        getPositionMs: () =>
          startMs + (context.currentTime - startTimeSeconds) * 1000,
        stop,
      };
    },
  };
}
