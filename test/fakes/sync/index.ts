import type {CoreServices} from '../../../services/CoreServices';
import type {SyncServices} from '../../../services/sync';

export function createSyncFakes(_core: CoreServices) {
  return {} satisfies SyncServices;
}
