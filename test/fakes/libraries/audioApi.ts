import {audioDevice, resetAudioDevice, type Listener} from './audioDevice';

// Replaces react-native-audio-api.

export const FileFormat = {Wav: 0, Caf: 1, M4A: 2, Flac: 3};
export const BitDepth = {Bit16: 0, Bit24: 1, Bit32: 2};
export const IOSAudioQuality = {Min: 0, Low: 1, Medium: 2, High: 3, Max: 4};
export const FlacCompressionLevel = {L0: 0, L5: 5};

function createInstanceRegistry() {
  return {
    /** The audio that decodeAudioData finds at each file:// URI. */
    files: new Map<string, AudioBuffer>(),
    contexts: [] as AudioContext[],
    recorders: [] as AudioRecorder[],
  };
}

export const audioInstances = createInstanceRegistry();

export function resetAudioApi(): void {
  resetAudioDevice();
  Object.assign(audioInstances, createInstanceRegistry());
}

export const AudioManager = {
  getDevicePreferredSampleRate: () => audioDevice.sampleRate,
  getDevicesInfo: async () => audioDevice.devicesInfo,
  setAudioSessionOptions(options: typeof audioDevice.sessionOptions) {
    audioDevice.sessionOptions = options;
  },
  async setAudioSessionActivity(isActive: boolean) {
    if (isActive && audioDevice.activationError) {
      throw audioDevice.activationError;
    }
    audioDevice.isSessionActive = isActive;
  },
  observeAudioInterruptions(isEnabled: boolean) {
    audioDevice.isObservingInterruptions = isEnabled;
  },
  addSystemEventListener(name: string, listener: Listener) {
    const entry = {name, listener};
    audioDevice.listeners.add(entry);
    return {remove: () => audioDevice.listeners.delete(entry)};
  },
};

export class AudioBuffer {
  readonly length: number;
  readonly sampleRate: number;
  readonly duration: number;
  readonly numberOfChannels: number;
  private readonly channels: Float32Array[];

  constructor({
    length,
    sampleRate,
    numberOfChannels = 1,
  }: {
    length: number;
    sampleRate: number;
    numberOfChannels?: number;
  }) {
    this.length = length;
    this.sampleRate = sampleRate;
    this.duration = length / sampleRate;
    this.numberOfChannels = numberOfChannels;
    this.channels = Array.from(
      {length: numberOfChannels},
      () => new Float32Array(length),
    );
  }

  getChannelData(channelIndex = 0) {
    return this.channels[channelIndex];
  }

  copyToChannel(source: Float32Array, channelIndex = 0) {
    this.channels[channelIndex].set(source);
  }
}

/** Stands for both the buffer source and the buffer queue source. */
class SourceNode {
  buffer: AudioBuffer | null = null;
  queue: {bufferId: string; buffer: AudioBuffer}[] = [];
  isConnected = false;
  isPlaying = false;
  startTime = 0;
  startOffset = 0;
  onEnded: (() => void) | null = null;
  onBufferEnded:
    ((event: {bufferId: string; isLastBufferInQueue: boolean}) => void) | null =
    null;
  private enqueuedCount = 0;

  constructor(private readonly defaultOffset: number) {}

  connect() {
    this.isConnected = true;
  }

  disconnect() {
    this.isConnected = false;
  }

  start(when = 0, offset = this.defaultOffset) {
    if (offset < 0) {
      throw new RangeError(
        `offset must be a finite non-negative number: ${offset}`,
      );
    }
    this.isPlaying = true;
    this.startTime = when;
    this.startOffset = offset;
  }

  stop() {
    this.isPlaying = false;
  }

  enqueueBuffer(buffer: AudioBuffer) {
    const bufferId = String(this.enqueuedCount++);
    this.queue.push({bufferId, buffer});
    return bufferId;
  }

  clearBuffers() {
    this.queue = [];
  }

  /** Plays bufferCount buffers before any event reaches JavaScript, and returns their samples. */
  playBuffers(bufferCount: number): Float32Array[] {
    const played =
      this.isPlaying && this.isConnected
        ? this.queue.splice(0, bufferCount)
        : [];
    const isDrained = this.queue.length === 0;
    played.forEach(({bufferId}, index) =>
      this.onBufferEnded?.({
        bufferId,
        isLastBufferInQueue: isDrained && index === played.length - 1,
      }),
    );
    return played.map(({buffer}) => buffer.getChannelData());
  }
}

export async function decodeAudioData(uri: string): Promise<AudioBuffer> {
  // An Android release build reads a bare path as a bundled asset.
  const buffer = uri.startsWith('file://') && audioInstances.files.get(uri);
  if (!buffer) {
    throw new Error(`Failed to decode ${uri}`);
  }
  return buffer;
}

export class AudioContext {
  readonly sampleRate: number;
  readonly destination = {};
  readonly gainNode = {gain: {value: 1}, connect() {}};
  readonly sources: SourceNode[] = [];
  readonly decodeAudioData = decodeAudioData;
  currentTime = 0;
  state = 'suspended';

  constructor({sampleRate = audioDevice.sampleRate} = {}) {
    this.sampleRate = sampleRate;
    audioInstances.contexts.push(this);
  }

  createBuffer(_channelCount: number, length: number, sampleRate: number) {
    return new AudioBuffer({length, sampleRate});
  }

  createGain() {
    return this.gainNode;
  }

  createBufferSource() {
    return this.addSource(new SourceNode(0));
  }

  /** The library's default offset for this node is -1, which its own start rejects. */
  createBufferQueueSource() {
    return this.addSource(new SourceNode(-1));
  }

  async resume() {
    this.state = 'running';
  }

  async suspend() {
    this.state = 'suspended';
  }

  async close() {
    this.state = 'closed';
  }

  private addSource(source: SourceNode) {
    this.sources.push(source);
    return source;
  }
}

export class AudioRecorder {
  fileOptions: object | null = null;
  private isActive = false;
  private deliveredSeconds = 0;
  private audioListener:
    | ((event: {buffer: AudioBuffer; numFrames: number; when: number}) => void)
    | null = null;
  private errorListener: ((event: {message: string}) => void) | null = null;

  constructor() {
    audioInstances.recorders.push(this);
  }

  enableFileOutput(options: object = {}) {
    this.fileOptions = options;
    return {status: 'success'};
  }

  onAudioReady(_preferences: object, listener: typeof this.audioListener) {
    this.audioListener = listener;
    return {status: 'success'};
  }

  clearOnAudioReady() {
    this.audioListener = null;
  }

  onError(listener: typeof this.errorListener) {
    this.errorListener = listener;
  }

  clearOnError() {
    this.errorListener = null;
  }

  /** A failure resolves; it does not reject. */
  async start() {
    const canRecord =
      audioDevice.isSessionActive &&
      audioDevice.sessionOptions.iosCategory === 'playAndRecord';
    const message = canRecord
      ? audioDevice.recorderStartError
      : 'The session cannot record';
    this.isActive = message === null;
    return message === null ? {status: 'success'} : {status: 'error', message};
  }

  async stop() {
    if (!this.isActive) {
      return {status: 'error', message: 'Recorder is not in recording state.'};
    }
    this.isActive = false;
    return {
      status: 'success',
      ...(this.fileOptions
        ? audioDevice.recordedFile
        : {paths: [], size: 0, duration: 0}),
    };
  }

  isRecording() {
    return this.isActive;
  }

  getCurrentDuration() {
    return this.deliveredSeconds;
  }

  /** Delivers samples at the device's rate, whatever rate was requested. */
  emitSamples(...channels: Float32Array[]) {
    const buffer = new AudioBuffer({
      length: channels[0].length,
      sampleRate: audioDevice.sampleRate,
      numberOfChannels: channels.length,
    });
    channels.forEach((samples, index) => buffer.copyToChannel(samples, index));
    if (this.isActive) {
      this.audioListener?.({
        buffer,
        numFrames: buffer.length,
        when: this.deliveredSeconds,
      });
      this.deliveredSeconds += buffer.duration;
    }
  }

  emitError(message: string) {
    this.errorListener?.({message});
  }
}
