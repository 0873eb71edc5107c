import {Platform} from 'react-native';
import {
  audioInstances,
  resetAudioApi,
} from '../../test/fakes/libraries/audioApi';
import {
  audioDevice,
  emitSystemEvent,
} from '../../test/fakes/libraries/audioDevice';
import {
  becomingNoisy,
  devicesChanged,
} from '../../test/fakes/libraries/audioRoute';
import {getRoute} from './audioRoute';
import {openInput} from './openInput';
import {openOutput} from './openOutput';

jest.mock('react-native-audio-api', () =>
  require('../../test/fakes/libraries/audioApi'),
);
jest.mock(
  '@trimheight/audio-route',
  () => require('../../test/fakes/libraries/audioRoute').audioRouteModule,
);

const openStreams: {close(): void}[] = [];
const flushPromises = () => new Promise(setImmediate);
const createDevice = (category: string) => ({
  id: category,
  name: category,
  category,
});

async function startInput() {
  const listener = {onSamples: jest.fn(), onStop: jest.fn()};
  const stream = openInput(listener);
  openStreams.push(stream);
  await flushPromises();
  return {listener, stream, recorder: audioInstances.recorders[0]};
}

async function startOutput() {
  const listener = {
    onStart: jest.fn(),
    onProgress: jest.fn(),
    onStop: jest.fn(),
    renderSamples: (samples: Float32Array, firstSampleIndex: number) =>
      samples.fill(firstSampleIndex),
  };
  const stream = openOutput(listener);
  stream.setGain(0.25);
  openStreams.push(stream);
  await flushPromises();
  return {listener, stream, context: audioInstances.contexts[0]};
}

afterEach(async () => {
  openStreams.splice(0).forEach(stream => stream.close());
  await flushPromises();
  resetAudioApi();
  jest.restoreAllMocks();
});

describe('input', () => {
  test('records without processing', async () => {
    await startInput();

    expect(audioDevice.sessionOptions).toEqual({
      iosCategory: 'playAndRecord',
      iosMode: 'measurement',
    });
  });

  test('delivers both channels at the rate that the device chose', async () => {
    const {listener, recorder} = await startInput();
    audioDevice.sampleRate = 44100;

    recorder.emitSamples(Float32Array.of(0.5), Float32Array.of(-1));

    expect(listener.onSamples).toHaveBeenCalledWith(
      [Float32Array.of(0.5), Float32Array.of(-1)],
      44100,
    );
  });

  test('reports a start that resolves to an error', async () => {
    audioDevice.recorderStartError = 'Microphone is busy';

    const {listener} = await startInput();

    expect(listener.onStop).toHaveBeenCalledWith({
      reason: 'failed',
      detail: 'Microphone is busy',
    });
    expect(audioDevice.isSessionActive).toBe(false);
  });

  test('never opens the microphone when closed during its start', async () => {
    openInput({onSamples: jest.fn(), onStop: jest.fn()}).close();
    await flushPromises();

    expect(audioInstances.recorders).toEqual([]);
    expect(audioDevice.isSessionActive).toBe(false);
  });

  test('keeps its session when an output closes', async () => {
    await startInput();
    const {stream} = await startOutput();

    stream.close();
    await flushPromises();

    expect(audioDevice).toMatchObject({
      isSessionActive: true,
      sessionOptions: {iosMode: 'measurement'},
    });
  });
});

describe('input on Android', () => {
  const listRecordingStates = () =>
    audioInstances.recorders.map(recorder => recorder.isRecording());

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('replaces its recorder when a device is plugged in', async () => {
    await startInput();

    devicesChanged.emit();
    await flushPromises();

    expect(listRecordingStates()).toEqual([false, true]);
  });

  test('stays off after an interruption when a device is plugged in', async () => {
    await startInput();
    emitSystemEvent('interruption', {type: 'began'});

    devicesChanged.emit();
    await flushPromises();

    expect(listRecordingStates()).toEqual([false]);
  });
});

describe('output', () => {
  test('keeps 1.5 seconds of consecutive samples queued', async () => {
    const [source] = (await startOutput()).context.sources;

    source.playBuffers(2);

    expect(source.queue.map(({buffer}) => buffer.getChannelData()[0])).toEqual([
      24000, 36000, 48000, 60000, 72000, 84000,
    ]);
  });

  test('applies a gain that was set before it started', async () => {
    expect((await startOutput()).context.gainNode.gain.value).toBe(0.25);
  });

  test('skips the lost time after an underrun', async () => {
    const {context} = await startOutput();
    context.currentTime = 5;

    context.sources[0].playBuffers(6);

    expect(context.sources[0].isPlaying).toBe(false);
    expect(context.sources[1].playBuffers(1)[0][0]).toBe(5 * 48000);
  });

  test.each([
    [
      'ios',
      'disconnected',
      () => emitSystemEvent('routeChange', {reason: 'OldDeviceUnavailable'}),
    ],
    ['android', 'disconnected', () => becomingNoisy.emit()],
    [
      'ios',
      'interrupted',
      () => emitSystemEvent('interruption', {type: 'began'}),
    ],
  ] as const)('stops on %s when %s', async (platform, reason, emitEvent) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const {listener, context} = await startOutput();

    emitEvent();
    await flushPromises();

    expect(listener.onStop.mock.calls).toEqual([[{reason}]]);
    expect(context.state).toBe('closed');
  });

  test('continues when a cable is plugged in', async () => {
    const {listener} = await startOutput();

    emitSystemEvent('routeChange', {reason: 'NewDeviceAvailable'});

    expect(listener.onStop).not.toHaveBeenCalled();
  });

  test('reports a session that cannot be activated', async () => {
    audioDevice.activationError = new Error('A call is in progress');

    const {listener} = await startOutput();

    expect(listener.onStop).toHaveBeenCalledWith({
      reason: 'failed',
      detail: 'A call is in progress',
    });
  });
});

test.each([
  ['ios', 'currentOutputs', ['Speaker'], 'builtIn'],
  ['ios', 'currentOutputs', ['Headphones'], 'wired'],
  ['ios', 'currentOutputs', ['BluetoothA2DPOutput'], 'wireless'],
  [
    'android',
    'availableOutputs',
    ['Built-in Speaker', 'Other (18)'],
    'builtIn',
  ],
  ['android', 'availableOutputs', ['Built-in Speaker', 'Other (22)'], 'usb'],
] as const)(
  'on %s, reads %s %j as %s',
  async (platform, listName, categories, expectedPort) => {
    jest.replaceProperty(Platform, 'OS', platform);
    audioDevice.devicesInfo[listName] = categories.map(createDevice);

    expect((await getRoute()).output).toBe(expectedPort);
  },
);
