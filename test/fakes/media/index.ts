import type {CoreServices} from '../../../services/CoreServices';
import type {MediaServices} from '../../../services/media';
import {createFakeImageProcessor, createFakeMediaPicker} from './images';
import {createFakeMemoPlayer, createFakeMemoRecorder} from './memos';
import {FakeCameraView, FakeDatePickerView, FakeVideoView} from './views';

export function createMediaFakes({fileStore}: CoreServices) {
  return {
    CameraView: FakeCameraView,
    datePicker: {isDialog: false, View: FakeDatePickerView},
    imageProcessor: createFakeImageProcessor(fileStore),
    mediaPicker: createFakeMediaPicker(fileStore),
    memoPlayer: createFakeMemoPlayer(),
    memoRecorder: createFakeMemoRecorder(fileStore),
    transcriber: {
      transcribeFile: jest.fn(
        async (_path: string) => 'the panel is in the basement',
      ),
    },
    VideoView: FakeVideoView,
  } satisfies MediaServices;
}
