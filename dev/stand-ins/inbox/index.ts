import type {CoreServices} from '../../../services/CoreServices';
import type {InboxServices} from '../../../services/inbox';
import {createMemoryInbox} from './MemoryInbox';

/** Dropping a file on the preview stands in for the phone's share sheet. */
export function createInboxStandIns({fileStore}: CoreServices): InboxServices {
  const inbox = createMemoryInbox(fileStore);
  window.addEventListener('dragover', event => event.preventDefault());
  window.addEventListener('drop', async event => {
    event.preventDefault();
    for (const file of [...(event.dataTransfer?.files ?? [])]) {
      inbox.deliverFile({
        name: file.name,
        bytes: new Uint8Array(await file.arrayBuffer()),
      });
    }
  });
  return {inbox};
}
