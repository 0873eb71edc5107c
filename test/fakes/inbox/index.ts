import {createMemoryInbox} from '../../../dev/stand-ins/inbox/MemoryInbox';
import type {CoreServices} from '../../../services/CoreServices';
import type {InboxServices} from '../../../services/inbox';

export function createInboxFakes({fileStore}: CoreServices) {
  return {inbox: createMemoryInbox(fileStore)} satisfies InboxServices;
}
