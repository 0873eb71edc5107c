import type {CoreServices} from '../../services/CoreServices';
import type {MediaServices} from '../../services/media';
import {createImageProcessor} from './imageProcessor';
import {createMediaPicker} from './mediaPicker';

export function createMediaServices({fileStore}: CoreServices): MediaServices {
  return {
    imageProcessor: createImageProcessor(fileStore),
    mediaPicker: createMediaPicker(fileStore),
  };
}
