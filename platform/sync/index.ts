import type {CoreServices} from '../../services/CoreServices';
import type {SyncServices} from '../../services/sync';

export function createSyncServices(_core: CoreServices): SyncServices {
  return {};
}
