import type {CoreServices} from '../../../services/CoreServices';
import type {MediaServices} from '../../../services/media';

export function createMediaStandIns(_core: CoreServices): MediaServices {
  return {};
}
