import type {ImageProcessor} from './ImageProcessor';
import type {MediaPicker} from './MediaPicker';

export interface MediaServices {
  imageProcessor: ImageProcessor;
  mediaPicker: MediaPicker;
}
