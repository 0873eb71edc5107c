import {Platform} from 'react-native';
import {
  AudioRecorder,
  BitDepth,
  FileFormat,
  FlacCompressionLevel,
  IOSAudioQuality,
} from 'react-native-audio-api';
import {createTemporaryPath} from '../../domain/files/paths';
import {measureLevel} from '../../domain/scout/waveform';
import type {FileStore} from '../../services/FileStore';
import {MEMO_SAMPLE_RATE, type MemoRecorder} from '../../services/media/memos';
import {onInputPortChange} from '../audio/audioRoute';
import {openAudioSession} from '../audio/audioSession';
import {unwrapResult} from '../audio/unwrapResult';

const LEVELS_PER_SECOND = 10;

function createWavRecorder(): AudioRecorder {
  const recorder = new AudioRecorder();
  unwrapResult(
    recorder.enableFileOutput({
      format: FileFormat.Wav,
      channelCount: 1,
      preset: {
        sampleRate: MEMO_SAMPLE_RATE,
        bitDepth: BitDepth.Bit16,
        bitRate: MEMO_SAMPLE_RATE * 16,
        iosQuality: IOSAudioQuality.High,
        flacCompressionLevel: FlacCompressionLevel.L0,
      },
    }),
  );
  return recorder;
}

export function createMemoRecorder(fileStore: FileStore): MemoRecorder {
  return {
    async startRecording({onLevel, onInterrupted}) {
      const recorder = createWavRecorder();
      const session = await openAudioSession('recording', onInterrupted);
      recorder.onError(({message}) => onInterrupted(new Error(message)));
      recorder.onAudioReady(
        {
          sampleRate: MEMO_SAMPLE_RATE,
          bufferLength: MEMO_SAMPLE_RATE / LEVELS_PER_SECOND,
          channelCount: 1,
        },
        ({buffer}) =>
          onLevel(
            measureLevel(buffer.getChannelData(0)),
            recorder.getCurrentDuration() * 1000,
          ),
      );

      // The library's Android recorder would write the new device's samples
      // with the previous one's sample rate and channel count.
      const unsubscribe =
        Platform.OS === 'android'
          ? onInputPortChange(onInterrupted)
          : undefined;

      async function releaseRecorder() {
        unsubscribe?.();
        recorder.clearOnAudioReady();
        recorder.clearOnError();
        await session.close();
      }

      try {
        unwrapResult(await recorder.start());
      } catch (error) {
        await releaseRecorder();
        throw error;
      }

      return {
        async stop() {
          try {
            const {paths, duration} = unwrapResult(await recorder.stop());
            const path = createTemporaryPath('wav');
            await fileStore.moveExternalFile(paths[0], path);
            return {path, durationMs: duration * 1000};
          } finally {
            // iOS can refuse to deactivate the session during a call. That must not lose the memo.
            await Promise.allSettled([releaseRecorder()]);
          }
        },
      };
    },
  };
}
