import type {AudioServices} from '../../../services/audio';
import type {CoreServices} from '../../../services/CoreServices';

export function createAudioFakes(_core: CoreServices) {
  return {} satisfies AudioServices;
}
