import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Platform} from 'react-native';
import {getFreeDiskStorage} from 'react-native-device-info';
import {readOrientation} from '../../formats/exif/orientation';
import {writeWav} from '../../formats/wav/writeWav';
import type {CameraControls} from '../../services/media/Camera';
import type {Services} from '../../services/Services';
import {ServicesContext} from '../../services/useServices';
import {createCoreFakes} from '../../test/fakes/core';
import {
  AudioBuffer,
  audioDevice,
  emitSystemEvent,
  resetAudioDevice,
} from '../../test/fakes/libraries/audioApi';
import {files, resetFileSystem} from '../../test/fakes/libraries/blobUtil';
import {launchImageLibrary} from '../../test/fakes/libraries/imagePicker';
import {savedSizes} from '../../test/fakes/libraries/nitroImage';
import {speechModule} from '../../test/fakes/libraries/speech';
import {cameraHardware} from '../../test/fakes/libraries/visionCamera';
import {writePhoto} from '../../test/fakes/media/images';
import {createTestPhoto} from '../../test/fakes/media/testPhoto';
import {fileStore} from '../files/fileStore';
import {createMediaServices} from '.';
import {createDatePicker} from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock(
  '@trimheight/speech',
  () => require('../../test/fakes/libraries/speech').speechModule,
);
jest.mock('react-native-audio-api', () =>
  require('../../test/fakes/libraries/audioApi'),
);
jest.mock('react-native-blob-util', () =>
  require('../../test/fakes/libraries/blobUtil'),
);
jest.mock('react-native-create-thumbnail', () =>
  require('../../test/fakes/libraries/createThumbnail'),
);
jest.mock('react-native-device-info', () => ({
  getFreeDiskStorage: jest.fn(async () => 2 ** 30),
}));
jest.mock('react-native-image-picker', () =>
  require('../../test/fakes/libraries/imagePicker'),
);
jest.mock('react-native-nitro-image', () =>
  require('../../test/fakes/libraries/nitroImage'),
);
jest.mock('react-native-vision-camera', () =>
  require('../../test/fakes/libraries/visionCamera'),
);
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

const {
  CameraView,
  VideoView,
  imageProcessor,
  mediaPicker,
  memoPlayer,
  memoRecorder,
  transcriber,
} = createMediaServices({...createCoreFakes(), fileStore});

function renderWithServices(element: React.ReactElement) {
  return render(
    <ServicesContext value={{fileStore} as Services}>
      {element}
    </ServicesContext>,
  );
}

beforeEach(() => {
  resetFileSystem();
  resetAudioDevice();
});

describe.each(['ios', 'android'] as const)('image processor on %s', os => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
  });

  async function resizePortraitPhoto() {
    const {path} = await writePhoto(fileStore, createTestPhoto(6));
    return imageProcessor.resizeImage(path, {maxSidePx: 1440, quality: 70});
  }

  test('reports the upright size of a rotated photo', async () => {
    expect(await resizePortraitPhoto()).toMatchObject({
      width: 1080,
      height: 1440,
    });
  });

  test('writes pixels and an orientation that together are upright', async () => {
    const {path} = await resizePortraitPhoto();

    expect({
      ...savedSizes.at(-1),
      orientation: readOrientation(await fileStore.readFile(path)),
    }).toEqual(
      os === 'ios'
        ? {width: 1080, height: 1440, orientation: 1}
        : {width: 1440, height: 1080, orientation: 6},
    );
  });

  test('stores the first frame of a video', async () => {
    await fileStore.writeText('tmp/clip.mp4', 'video');

    expect(
      await fileStore.readText(
        await imageProcessor.extractVideoFrame('tmp/clip.mp4'),
      ),
    ).toBe('frame');
  });
});

describe('media picker', () => {
  test('moves each pick into the temporary directory', async () => {
    files
      .set('/picked/a b.jpg', Buffer.from('photo'))
      .set('/picked/c.MOV', Buffer.from('video'));
    launchImageLibrary.mockResolvedValueOnce({
      assets: [
        {uri: 'file:///picked/a%20b.jpg', type: 'image/jpg'},
        {uri: 'file:///picked/c.MOV', type: 'video/quicktime', duration: 2.5},
      ],
    });

    expect(await mediaPicker.pickMedia()).toEqual([
      {kind: 'photo', path: expect.stringMatching(/^tmp\/.+\.jpg$/)},
      {
        kind: 'video',
        path: expect.stringMatching(/^tmp\/.+\.mov$/),
        durationMs: 2500,
      },
    ]);
  });

  test('resolves to no photo when canceled', async () => {
    expect(await mediaPicker.pickPhoto('camera')).toBeNull();
  });

  test('rejects when the response has an error code', async () => {
    launchImageLibrary.mockResolvedValueOnce({
      errorCode: 'others',
      errorMessage: 'Unsupported file type',
    });

    await expect(mediaPicker.pickMedia()).rejects.toThrow(
      'Unsupported file type',
    );
  });
});

describe('camera', () => {
  function renderCamera(device: typeof cameraHardware.device) {
    cameraHardware.device = device;
    const ref = createRef<CameraControls>();
    const onError = jest.fn();
    renderWithServices(
      <CameraView
        ref={ref}
        mode="photo"
        isActive
        isTorchOn
        recordsAudio
        onReadyChange={jest.fn()}
        onError={onError}
      />,
    );
    return {controls: ref.current!, onError};
  }

  test('takes photos as JPEG', async () => {
    const {path} = await renderCamera({hasTorch: true}).controls.takePhoto();

    expect(await fileStore.readText(path)).toBe('jpeg');
  });

  test('keeps a video that ended by itself before stop', async () => {
    const recording = await renderCamera({
      hasTorch: true,
    }).controls.startVideo();
    await cameraHardware.recorders.at(-1)!.stopRecording();

    await recording.stop();

    expect(await fileStore.readText((await recording.video).path)).toBe(
      'video',
    );
  });

  test('limits a video to 100 MB less than the free space', async () => {
    await renderCamera({hasTorch: true}).controls.startVideo();

    expect(cameraHardware.recorders.at(-1)!.settings.maxFileSize).toBe(
      924 * 2 ** 20,
    );
  });

  test('refuses to start a video on a full disk', async () => {
    jest.mocked(getFreeDiskStorage).mockResolvedValueOnce(1000);

    await expect(
      renderCamera({hasTorch: true}).controls.startVideo(),
    ).rejects.toThrow('No space left');
  });

  test.each([
    [true, 'on'],
    [false, undefined],
  ])('with hasTorch %s, sets the torch mode to %s', (hasTorch, expected) => {
    renderCamera({hasTorch});

    fireEvent(screen.getByTestId('camera'), 'started');

    expect(screen.getByTestId('camera').props.torchMode).toBe(expected);
  });

  test('reports a device without a camera', () => {
    jest.useFakeTimers();
    const {onError} = renderCamera(undefined);

    act(() => jest.runAllTimers());
    jest.useRealTimers();

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

test('plays a video from a page that may read its directory', async () => {
  renderWithServices(<VideoView path={'files/a"b.mp4'} onError={jest.fn()} />);
  await act(() => new Promise(setImmediate));

  expect(await fileStore.readText('cache/video-player.html')).toContain(
    'src="../files/a%22b.mp4"',
  );
  expect(screen.root.props.allowingReadAccessToURL).toBe(
    'file:///container/Documents/',
  );
});

describe('memo recorder', () => {
  async function startRecording() {
    files.set('/cache/AudioAPI/recording.wav', Buffer.from('audio'));
    const listener = {onLevel: jest.fn(), onInterrupted: jest.fn()};
    const recording = await memoRecorder.startRecording(listener);
    return {...listener, recording, recorder: audioDevice.recorders[0]};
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

  test('releases the session when the recorder cannot start', async () => {
    audioDevice.recorderStartError = 'Microphone is busy';

    await expect(startRecording()).rejects.toThrow('Microphone is busy');

    expect(audioDevice.isSessionActive).toBe(false);
  });
});

describe('memo player', () => {
  const options = {startMs: 2000, onEnded: jest.fn(), onInterrupted: jest.fn()};

  test('plays from startMs and reports the position', async () => {
    audioDevice.files.set(
      fileStore.getUri('files/memo.wav'),
      new AudioBuffer({length: 160_000, sampleRate: 16_000}),
    );
    const playback = await memoPlayer.startPlayback('files/memo.wav', options);
    const [context] = audioDevice.contexts;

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

describe('transcriber', () => {
  const MEMO_PATH = 'files/memo.wav';

  beforeEach(() =>
    fileStore.writeFile(MEMO_PATH, writeWav(new Float32Array(160), 16_000)),
  );

  test('passes the absolute path and the layout of the samples', async () => {
    speechModule.transcribeFile.mockResolvedValueOnce(['One.']);

    await transcriber.transcribeFile(MEMO_PATH);

    expect(speechModule.transcribeFile).toHaveBeenLastCalledWith(
      '/container/Documents/files/memo.wav',
      44,
      16_000,
      expect.arrayContaining(['HMI']),
    );
  });

  test('joins utterances without a repeated final result', async () => {
    speechModule.transcribeFile.mockResolvedValueOnce([
      'One.',
      '',
      ' Two.',
      'Two.',
    ]);

    expect(await transcriber.transcribeFile(MEMO_PATH)).toBe('One. Two.');
  });

  test('reports silence as noSpeech', async () => {
    await expect(transcriber.transcribeFile(MEMO_PATH)).rejects.toMatchObject({
      failure: 'noSpeech',
    });
  });

  test.each([
    ['missingLanguage', 'missingLanguage'],
    ['EUNSPECIFIED', 'failed'],
  ])('reports the native code %s as %s', async (code, expected) => {
    speechModule.transcribeFile.mockRejectedValueOnce(
      Object.assign(new Error(), {code}),
    );

    await expect(transcriber.transcribeFile(MEMO_PATH)).rejects.toMatchObject({
      failure: expected,
    });
  });

  test('recognizes one file at a time', async () => {
    const events: string[] = [];
    async function recognizeSlowly() {
      events.push('start');
      await new Promise(setImmediate);
      events.push('end');
      return ['text'];
    }
    speechModule.transcribeFile
      .mockImplementationOnce(recognizeSlowly)
      .mockImplementationOnce(recognizeSlowly);

    await Promise.all([
      transcriber.transcribeFile(MEMO_PATH),
      transcriber.transcribeFile(MEMO_PATH),
    ]);

    expect(events).toEqual(['start', 'end', 'start', 'end']);
  });
});

test.each([
  ['ios', 0],
  ['android', 1],
] as const)(
  'reports the picked local day on %s, with %i close events',
  (os, closeCount) => {
    jest.replaceProperty(Platform, 'OS', os);
    const {View} = createDatePicker();
    const handlers = {onChange: jest.fn(), onClose: jest.fn()};
    render(
      <View
        date="2027-01-09"
        theme="dark"
        accentColor="orange"
        {...handlers}
      />,
    );

    fireEvent(screen.root, 'valueChange', {}, new Date(2027, 5, 21, 23, 30));

    expect(handlers.onChange).toHaveBeenCalledWith('2027-06-21');
    expect(handlers.onClose).toHaveBeenCalledTimes(closeCount);
  },
);
