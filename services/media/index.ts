import type {ComponentType} from 'react';
import type {CameraViewProps, VideoViewProps} from './Camera';
import type {DatePicker} from './DatePicker';
import type {ImageProcessor} from './ImageProcessor';
import type {MediaPicker} from './MediaPicker';
import type {MemoPlayer, MemoRecorder, Transcriber} from './memos';

export interface MediaServices {
  CameraView: ComponentType<CameraViewProps>;
  datePicker: DatePicker;
  imageProcessor: ImageProcessor;
  mediaPicker: MediaPicker;
  memoPlayer: MemoPlayer;
  memoRecorder: MemoRecorder;
  transcriber: Transcriber;
  VideoView: ComponentType<VideoViewProps>;
}
