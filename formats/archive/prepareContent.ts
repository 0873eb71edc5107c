import {buf as updateChecksum} from 'crc-32';
import {Deflate, strToU8} from 'fflate';
import sumBy from 'lodash-es/sumBy';
import type {Task} from '../../domain/tasks/Task';
import type {FileStore} from '../../services/FileStore';
import type {ArchiveEntry} from './Archive';
import {FILE_CHUNK_BYTES} from './readArchiveRange';
import {DEFLATE_METHOD, STORED_METHOD} from './zipLayout';

const TEXT_CHUNK_LENGTH = 16 * 1024;
const MAX_CODE_UNIT = 0xffff;

/** What the header says about content, which must be known before the content is written. */
export type ContentFields = Pick<
  ArchiveEntry,
  'sizeBytes' | 'compressedSizeBytes' | 'compressionMethod' | 'checksum'
>;

export async function deflateText(
  text: string,
  task: Task,
): Promise<{fields: ContentFields; chunks: Uint8Array[]}> {
  const chunks: Uint8Array[] = [];
  const deflater = new Deflate({level: 1}, chunk => chunks.push(chunk));
  let checksum = 0;
  let sizeBytes = 0;
  let start = 0;
  while (start < text.length) {
    await task.yieldIfDue();
    let end = Math.min(start + TEXT_CHUNK_LENGTH, text.length);
    // A chunk must not end inside a surrogate pair.
    end += text.codePointAt(end - 1)! > MAX_CODE_UNIT ? 1 : 0;
    const bytes = strToU8(text.slice(start, end));
    deflater.push(bytes);
    // Without a flush, fflate collects several chunks and compresses them in one long step.
    deflater.flush();
    checksum = updateChecksum(bytes, checksum);
    sizeBytes += bytes.length;
    start = end;
    task.reportProgress(end / text.length);
  }
  deflater.push(new Uint8Array(), true);
  const fields = {
    sizeBytes,
    compressedSizeBytes: sumBy(chunks, chunk => chunk.length),
    compressionMethod: DEFLATE_METHOD,
    checksum: checksum >>> 0,
  };
  return {fields, chunks};
}

export async function measureFile(
  fileStore: FileStore,
  path: string,
  task: Task,
): Promise<ContentFields> {
  const sizeBytes = await fileStore.getSize(path);
  let checksum = 0;
  for (let offset = 0; offset < sizeBytes; offset += FILE_CHUNK_BYTES) {
    await task.yieldIfDue();
    task.reportProgress(offset / sizeBytes);
    checksum = updateChecksum(
      await fileStore.readRange(path, {offset, length: FILE_CHUNK_BYTES}),
      checksum,
    );
  }
  return {
    sizeBytes,
    compressedSizeBytes: sizeBytes,
    compressionMethod: STORED_METHOD,
    checksum: checksum >>> 0,
  };
}
