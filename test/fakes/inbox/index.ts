import type {CoreServices} from '../../../services/CoreServices';
import type {InboxServices} from '../../../services/inbox';

export function createInboxFakes(_core: CoreServices) {
  return {} satisfies InboxServices;
}
