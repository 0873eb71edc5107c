import type {Unsubscribe} from '../../domain/events/Observable';

export type AudioPort = 'builtIn' | 'wired' | 'usb' | 'wireless';

export interface AudioRoute {
  input: AudioPort;
  output: AudioPort;
}

/** Why a stream ended by itself. */
export type StreamStop =
  {reason: 'disconnected' | 'interrupted'} | {reason: 'failed'; detail: string};

export interface InputListener {
  /** channels holds one or two buffers of equal length, valid only during the call. sampleRate may change with the route. */
  onSamples(channels: Float32Array[], sampleRate: number): void;
  onStop(stop: StreamStop): void;
}

export interface OutputListener {
  /** Called once, before renderSamples, with the time until sample 0 plays. */
  onStart(delayMs: number): void;
  /** Called up to two seconds ahead. Indexes are consecutive, except after an underrun. */
  renderSamples(
    samples: Float32Array,
    firstSampleIndex: number,
    sampleRate: number,
  ): void;
  /** Reports the sample clock, as the time since sample 0. */
  onProgress(elapsedMs: number): void;
  onStop(stop: StreamStop): void;
}

export interface AudioStream {
  /** May be called at any time. The listener is not called afterward. */
  close(): void;
}

export interface OutputStream extends AudioStream {
  /** gain is in 0..1, and is 0 until it is first set. */
  setGain(gain: number): void;
}

/** Unprocessed audio. Streams start asynchronously, and report a failed start through onStop. */
export interface AudioStreams {
  getRoute(): Promise<AudioRoute>;
  onRouteChange(listener: () => void): Unsubscribe;
  /** Needs the microphone permission. */
  openInput(listener: InputListener): AudioStream;
  /** Stops when its device is unplugged, instead of moving to the speaker. */
  openOutput(listener: OutputListener): OutputStream;
}
