import times from 'lodash-es/times';
import {Platform} from 'react-native';
import {AudioManager, AudioRecorder} from 'react-native-audio-api';
import type {
  AudioStream,
  InputListener,
} from '../../services/audio/AudioStreams';
import {onRouteChange} from './audioRoute';
import {openStream} from './openStream';
import {unwrapResult} from './unwrapResult';

/** Shorter than a frame of timecode. */
const BUFFER_LENGTH = 1024;
/** A conversion to mono would drop the right channel, or mix program audio into the timecode. */
const CHANNEL_COUNT = 2;

function openRecorder({onSamples, onStop}: InputListener): AudioStream {
  return openStream('measurement', onStop, async scope => {
    const recorder = new AudioRecorder();
    scope.addCleanup(() => {
      recorder.clearOnAudioReady();
      recorder.clearOnError();
    });
    recorder.onError(({message}) =>
      scope.stopStream({reason: 'failed', detail: message}),
    );
    const preferences = {
      sampleRate: AudioManager.getDevicePreferredSampleRate(),
      bufferLength: BUFFER_LENGTH,
      channelCount: CHANNEL_COUNT,
    };
    unwrapResult(
      recorder.onAudioReady(preferences, ({buffer, numFrames}) => {
        if (!scope.isClosed) {
          onSamples(
            times(buffer.numberOfChannels, index =>
              buffer.getChannelData(index).subarray(0, numFrames),
            ),
            buffer.sampleRate,
          );
        }
      }),
    );
    unwrapResult(await recorder.start());
    scope.addCleanup(() => recorder.stop());
  });
}

/**
 * After a device change the library's Android recorder reads the new device
 * with the previous one's sample rate and channel count, so it is replaced.
 */
function openAndroidInput({onSamples, onStop}: InputListener): AudioStream {
  const listener: InputListener = {
    onSamples,
    onStop(stop) {
      unsubscribe();
      onStop(stop);
    },
  };
  let stream = openRecorder(listener);
  const unsubscribe = onRouteChange(() => {
    stream.close();
    stream = openRecorder(listener);
  });
  return {
    close() {
      unsubscribe();
      stream.close();
    },
  };
}

export function openInput(listener: InputListener): AudioStream {
  return Platform.OS === 'android'
    ? openAndroidInput(listener)
    : openRecorder(listener);
}
