import type {CoreServices} from '../../../services/CoreServices';
import type {MediaServices} from '../../../services/media';
import {BrowserDatePickerView} from './BrowserDatePickerView';
import {createBrowserMediaPicker, createCanvasImageProcessor} from './images';
import {
  createBrowserMemoPlayer,
  createSimulatedRecorder,
  simulatedTranscriber,
} from './memos';
import {BrowserVideoView, SimulatedCameraView} from './views';

export function createMediaStandIns({fileStore}: CoreServices): MediaServices {
  return {
    CameraView: SimulatedCameraView,
    datePicker: {isDialog: false, View: BrowserDatePickerView},
    imageProcessor: createCanvasImageProcessor(fileStore),
    mediaPicker: createBrowserMediaPicker(fileStore),
    memoPlayer: createBrowserMemoPlayer(fileStore),
    memoRecorder: createSimulatedRecorder(fileStore),
    transcriber: simulatedTranscriber,
    VideoView: BrowserVideoView,
  };
}
