import type {CoreServices} from '../../../services/CoreServices';
import type {MediaServices} from '../../../services/media';

export function createMediaFakes(_core: CoreServices) {
  return {} satisfies MediaServices;
}
