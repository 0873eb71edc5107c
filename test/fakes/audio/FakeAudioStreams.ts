import {createEmitter} from '../../../domain/events/Observable';
import type {
  AudioRoute,
  InputListener,
  OutputListener,
  StreamStop,
} from '../../../services/audio/AudioStreams';

const SAMPLE_RATE = 48000;

export function createFakeAudioStreams() {
  const routeChanges = createEmitter();
  const streams = {
    route: {input: 'usb', output: 'wired'} as AudioRoute,
    input: null as InputListener | null,
    output: null as OutputListener | null,
    gain: 0,

    getRoute: async () => streams.route,
    onRouteChange: routeChanges.subscribe,
    openInput(listener: InputListener) {
      streams.input = listener;
      return {close: () => (streams.input = null)};
    },
    openOutput(listener: OutputListener) {
      streams.output = listener;
      listener.onStart(0);
      return {
        setGain: (gain: number) => (streams.gain = gain),
        close: () => (streams.output = null),
      };
    },

    /** Returns the start of what the open output plays. */
    renderOutput(durationSeconds: number): Float32Array {
      const samples = new Float32Array(durationSeconds * SAMPLE_RATE);
      streams.output?.renderSamples(samples, 0, SAMPLE_RATE);
      return samples;
    },
    stopStream(name: 'input' | 'output', stop: StreamStop): void {
      const listener = streams[name];
      streams[name] = null;
      listener?.onStop(stop);
    },
  };
  return streams;
}
