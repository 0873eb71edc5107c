import type {CoreServices} from '../../../services/CoreServices';
import type {InboxServices} from '../../../services/inbox';

export function createInboxStandIns(_core: CoreServices): InboxServices {
  return {};
}
