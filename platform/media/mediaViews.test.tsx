import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {getFreeDiskStorage} from 'react-native-device-info';
import type {CameraControls} from '../../services/media/Camera';
import type {Services} from '../../services/Services';
import {ServicesContext} from '../../services/useServices';
import {resetFileSystem} from '../../test/fakes/libraries/blobUtil';
import {cameraHardware} from '../../test/fakes/libraries/visionCamera';
import {fileStore} from '../files/fileStore';
import {CameraView} from './CameraView';
import {VideoView} from './VideoView';

jest.mock('react-native-blob-util', () =>
  require('../../test/fakes/libraries/blobUtil'),
);
jest.mock('react-native-device-info', () => ({
  getFreeDiskStorage: jest.fn(async () => 2 ** 30),
}));
jest.mock('react-native-vision-camera', () =>
  require('../../test/fakes/libraries/visionCamera'),
);
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

function renderWithServices(element: React.ReactElement) {
  return render(
    <ServicesContext value={{fileStore} as Services}>
      {element}
    </ServicesContext>,
  );
}

beforeEach(() => resetFileSystem());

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
