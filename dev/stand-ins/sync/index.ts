import type {CoreServices} from '../../../services/CoreServices';
import type {SyncServices} from '../../../services/sync';

export function createSyncStandIns(_core: CoreServices): SyncServices {
  return {};
}
