import type {FileStore} from '../../services/FileStore';
import {FILE_CHUNK_BYTES} from './readArchiveRange';

interface FileAppender {
  append(bytes: Uint8Array): Promise<void>;
  /** Writes the buffered bytes. Call it after the last append. */
  flush(): Promise<void>;
}

/** Empties the file at path, and buffers writes to it in chunks of FILE_CHUNK_BYTES. */
export async function createFileAppender(
  fileStore: FileStore,
  path: string,
): Promise<FileAppender> {
  const buffer = new Uint8Array(FILE_CHUNK_BYTES);
  let bufferedCount = 0;

  async function flush() {
    await fileStore.appendFile(path, buffer.subarray(0, bufferedCount));
    bufferedCount = 0;
  }

  async function append(bytes: Uint8Array) {
    let offset = 0;
    while (offset < bytes.length) {
      const part = bytes.subarray(
        offset,
        offset + buffer.length - bufferedCount,
      );
      buffer.set(part, bufferedCount);
      bufferedCount += part.length;
      offset += part.length;
      if (bufferedCount === buffer.length) {
        await flush();
      }
    }
  }

  await fileStore.writeFile(path, new Uint8Array());
  return {append, flush};
}
