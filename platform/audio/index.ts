import type {AudioServices} from '../../services/audio';
import type {CoreServices} from '../../services/CoreServices';

export function createAudioServices(_core: CoreServices): AudioServices {
  return {};
}
