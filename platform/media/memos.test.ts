import {Platform} from 'react-native';
import {
  audioInstances,
  resetAudioApi,
  AudioBuffer,
} from '../../test/fakes/libraries/audioApi';
import {
  audioDevice,
  emitSystemEvent,
} from '../../test/fakes/libraries/audioDevice';
import {devicesChanged} from '../../test/fakes/libraries/audioRoute';
import {files, resetFileSystem} from '../../test/fakes/libraries/blobUtil';
import {fileStore} from '../files/fileStore';
import {createMemoPlayer} from './memoPlayer';
import {createMemoRecorder} from './memoRecorder';

jest.mock('react-native-audio-api', () =>
  require('../../test/fakes/libraries/audioApi'),
);
jest.mock(
  '@trimheight/audio-route',
  () => require('../../test/fakes/libraries/audioRoute').audioRouteModule,
);
jest.mock('react-native-blob-util', () =>
  require('../../test/fakes/libraries/blobUtil'),
);

const memoPlayer = createMemoPlayer(fileStore);
const memoRecorder = createMemoRecorder(fileStore);

beforeEach(() => {
  resetFileSystem();
  resetAudioApi();
});

describe('memo recorder', () => {
  async function startRecording() {
    files.set('/cache/AudioAPI/recording.wav', Buffer.from('audio'));
    const listener = {onLevel: jest.fn(), onInterrupted: jest.fn()};
    const recording = await memoRecorder.startRecording(listener);
    return {...listener, recording, recorder: audioInstances.recorders[0]};
  }

  test('records 16 kHz, 16-bit mono WAV', async () => {
    const {recorder, recording} = await startRecording();
    await recording.stop();

    expect(recorder.fileOptions).toMatchObject({
      format: 0,
      channelCount: 1,
      preset: {sampleRate: 16_000, bitDepth: 0},
    });
  });

  test('reports the input level', async () => {
    const {recorder, recording, onLevel} = await startRecording();

    recorder.emitSamples(Float32Array.of(0, -1));
    await recording.stop();

    expect(onLevel).toHaveBeenCalledWith(1, 0);
  });

  test('returns the audio after a call interrupts it', async () => {
    const {recording, onInterrupted} = await startRecording();

    emitSystemEvent('interruption', {type: 'began'});

    expect(onInterrupted).toHaveBeenCalledWith();
    expect(await fileStore.readText((await recording.stop()).path)).toBe(
      'audio',
    );
  });

  describe('on Android', () => {
    async function connectUsbDevice(
      listName: 'availableInputs' | 'availableOutputs',
    ) {
      audioDevice.devicesInfo[listName] = [
        {id: '1', name: 'USB', category: 'Other (11)'},
      ];
      devicesChanged.emit();
      await new Promise(setImmediate);
    }

    beforeEach(() => {
      jest.replaceProperty(Platform, 'OS', 'android');
    });

    test('is interrupted by a new microphone', async () => {
      const {recording, onInterrupted} = await startRecording();

      await connectUsbDevice('availableInputs');
      await recording.stop();

      expect(onInterrupted).toHaveBeenCalledWith();
    });

    test('is not interrupted by a new output', async () => {
      const {recording, onInterrupted} = await startRecording();

      await connectUsbDevice('availableOutputs');
      await recording.stop();

      expect(onInterrupted).not.toHaveBeenCalled();
    });
  });

  test('releases the session when the recorder cannot start', async () => {
    audioDevice.recorderStartError = 'Microphone is busy';

    await expect(startRecording()).rejects.toThrow('Microphone is busy');

    expect(audioDevice.isSessionActive).toBe(false);
  });
});

describe('memo player', () => {
  const options = {startMs: 2000, onEnded: jest.fn(), onInterrupted: jest.fn()};

  test('plays from startMs and reports the position', async () => {
    audioInstances.files.set(
      fileStore.getUri('files/memo.wav'),
      new AudioBuffer({length: 160_000, sampleRate: 16_000}),
    );
    const playback = await memoPlayer.startPlayback('files/memo.wav', options);
    const [context] = audioInstances.contexts;

    context.currentTime += 1.5;

    expect([context.sources[0].startOffset, playback.getPositionMs()]).toEqual([
      2, 3500,
    ]);
    await playback.stop();
  });

  test('releases the session when the file cannot be decoded', async () => {
    await expect(
      memoPlayer.startPlayback('files/missing.wav', options),
    ).rejects.toThrow('Failed to decode');

    expect(audioDevice.isSessionActive).toBe(false);
  });
});
