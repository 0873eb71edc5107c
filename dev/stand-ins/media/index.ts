import type {CoreServices} from '../../../services/CoreServices';
import type {MediaServices} from '../../../services/media';
import {createBrowserMediaPicker, createCanvasImageProcessor} from './images';

export function createMediaStandIns({fileStore}: CoreServices): MediaServices {
  return {
    imageProcessor: createCanvasImageProcessor(fileStore),
    mediaPicker: createBrowserMediaPicker(fileStore),
  };
}
