import {createEmitter} from '../../../domain/events/Observable';
import {createTemporaryPath, getExtension} from '../../../domain/files/paths';
import type {FileStore} from '../../../services/FileStore';
import type {Inbox} from '../../../services/inbox';

interface SharedFile {
  name: string;
  /** Null simulates a failed copy. */
  bytes: Uint8Array | null;
}

export function createMemoryInbox(
  fileStore: FileStore,
): Inbox & {deliverFile(file: SharedFile): void} {
  const queue: SharedFile[] = [];
  const arrivals = createEmitter();
  return {
    deliverFile(file) {
      queue.push(file);
      arrivals.emit();
    },
    async takeFile() {
      const file = queue.shift();
      if (!file?.bytes) {
        return file ? {name: file.name, path: null} : null;
      }
      const path = createTemporaryPath(getExtension(file.name));
      await fileStore.writeFile(path, file.bytes);
      return {name: file.name, path};
    },
    onArrival: arrivals.subscribe,
  };
}
