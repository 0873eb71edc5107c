import type {AudioServices} from '../../../services/audio';
import type {CoreServices} from '../../../services/CoreServices';

export function createAudioStandIns(_core: CoreServices): AudioServices {
  return {};
}
