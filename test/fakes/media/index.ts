import type {CoreServices} from '../../../services/CoreServices';
import type {MediaServices} from '../../../services/media';
import {createFakeImageProcessor, createFakeMediaPicker} from './images';

export function createMediaFakes({fileStore}: CoreServices) {
  return {
    imageProcessor: createFakeImageProcessor(fileStore),
    mediaPicker: createFakeMediaPicker(fileStore),
  } satisfies MediaServices;
}
