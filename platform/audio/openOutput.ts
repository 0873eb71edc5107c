import {AudioContext, type AudioNode} from 'react-native-audio-api';
import type {
  OutputListener,
  OutputStream,
} from '../../services/audio/AudioStreams';
import {onOutputDisconnected} from './audioRoute';
import {openStream, type StreamScope} from './openStream';

const BUFFER_SECONDS = 0.25;
/** JavaScript may stall for the length of the queue without a gap in the audio. */
const QUEUED_BUFFER_COUNT = 6;
/** Leaves time to render the first buffer before it is due. */
const START_DELAY_SECONDS = 0.15;

function playBuffers(
  context: AudioContext,
  destination: AudioNode,
  listener: OutputListener,
  scope: StreamScope,
): void {
  const {sampleRate} = context;
  const bufferLength = Math.round(BUFFER_SECONDS * sampleRate);
  const startTime = context.currentTime + START_DELAY_SECONDS;

  function startQueue(queueStartTime: number) {
    const source = context.createBufferQueueSource();
    let sampleIndex = Math.round((queueStartTime - startTime) * sampleRate);

    function enqueueNextBuffer() {
      const samples = new Float32Array(bufferLength);
      listener.renderSamples(samples, sampleIndex, sampleRate);
      sampleIndex += bufferLength;
      const buffer = context.createBuffer(1, bufferLength, sampleRate);
      buffer.copyToChannel(samples, 0);
      source.enqueueBuffer(buffer);
    }

    source.onBufferEnded = ({isLastBufferInQueue}) => {
      if (scope.isClosed) {
        return;
      }
      listener.onProgress((context.currentTime - startTime) * 1000);
      if (isLastBufferInQueue) {
        // After an underrun every queued sample would be late, so a new queue starts at the current time.
        stopQueue();
        activeSource = startQueue(context.currentTime + START_DELAY_SECONDS);
      } else {
        enqueueNextBuffer();
      }
    };
    source.connect(destination);
    enqueueNextBuffer();
    // The library's default offset is negative, and start rejects it.
    source.start(queueStartTime, 0);
    for (let count = 1; count < QUEUED_BUFFER_COUNT; count++) {
      enqueueNextBuffer();
    }
    return source;
  }

  function stopQueue() {
    activeSource.onBufferEnded = null;
    activeSource.stop();
    activeSource.disconnect();
  }

  listener.onStart(START_DELAY_SECONDS * 1000);
  let activeSource = startQueue(startTime);
  scope.addCleanup(stopQueue);
}

export function openOutput(listener: OutputListener): OutputStream {
  // Holds the gain until the node exists, and is then replaced by the node's parameter.
  let gain = {value: 0};
  const stream = openStream('playback', listener.onStop, async scope => {
    scope.addCleanup(
      onOutputDisconnected(() => scope.stopStream({reason: 'disconnected'})),
    );
    const context = new AudioContext();
    scope.addCleanup(() => context.close());
    await context.resume();
    if (scope.isClosed) {
      return;
    }
    const gainNode = context.createGain();
    gainNode.gain.value = gain.value;
    gain = gainNode.gain;
    gainNode.connect(context.destination);
    playBuffers(context, gainNode, listener, scope);
  });
  return {
    ...stream,
    setGain(value) {
      gain.value = value;
    },
  };
}
