import type {CoreServices} from '../../services/CoreServices';
import type {MediaServices} from '../../services/media';
import {CameraView} from './CameraView';
import {createDatePicker} from './datePicker';
import {createImageProcessor} from './imageProcessor';
import {createMediaPicker} from './mediaPicker';
import {createMemoPlayer} from './memoPlayer';
import {createMemoRecorder} from './memoRecorder';
import {createTranscriber} from './transcriber';
import {VideoView} from './VideoView';

export function createMediaServices({fileStore}: CoreServices): MediaServices {
  return {
    CameraView,
    datePicker: createDatePicker(),
    imageProcessor: createImageProcessor(fileStore),
    mediaPicker: createMediaPicker(fileStore),
    memoPlayer: createMemoPlayer(fileStore),
    memoRecorder: createMemoRecorder(fileStore),
    transcriber: createTranscriber(fileStore),
    VideoView,
  };
}
