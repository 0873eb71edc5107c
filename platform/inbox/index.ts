import type {CoreServices} from '../../services/CoreServices';
import type {InboxServices} from '../../services/inbox';

export function createInboxServices(_core: CoreServices): InboxServices {
  return {};
}
