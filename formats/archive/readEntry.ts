import {buf as updateChecksum} from 'crc-32';
import {DecodeUTF8, Inflate} from 'fflate';
import noop from 'lodash-es/noop';
import {ImportError} from '../../domain/imports/ImportError';
import {MAX_ARCHIVE_BYTES, MAX_TEXT_BYTES} from '../../domain/imports/limits';
import type {Task} from '../../domain/tasks/Task';
import {parseJson} from '../parseJson';
import type {Archive, ArchiveEntry} from './Archive';
import {createFileAppender} from './createFileAppender';
import {FILE_CHUNK_BYTES, readArchiveRange} from './readArchiveRange';
import {
  createView,
  DEFLATE_METHOD,
  hasRecord,
  LOCAL_HEADER,
  STORED_METHOD,
} from './zipLayout';

// Hermes inflates, or decodes and parses, one such chunk in about 10 ms. XML can inflate 50-fold.
const COMPRESSED_CHUNK_BYTES = 2 * 1024;
const CONTENT_CHUNK_BYTES = 8 * 1024;

function createCorruptError(entry: ArchiveEntry, cause?: unknown): ImportError {
  return new ImportError(
    {kind: 'corruptEntry', entryName: entry.name},
    {cause},
  );
}

function splitBytes(bytes: Uint8Array, chunkSize: number): Uint8Array[] {
  const chunks: Uint8Array[] = [];
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    chunks.push(bytes.subarray(offset, offset + chunkSize));
  }
  return chunks;
}

/** Checks that the entry can be read, and returns the offset of its data. */
async function locateData(archive: Archive, entry: ArchiveEntry) {
  const {name: entryName, compressionMethod, headerOffset} = entry;
  if (entry.isEncrypted) {
    throw new ImportError({kind: 'encryptedEntry', entryName});
  }
  if (![STORED_METHOD, DEFLATE_METHOD].includes(compressionMethod)) {
    throw new ImportError({kind: 'unsupportedCompression', entryName});
  }
  if (entry.sizeBytes > MAX_ARCHIVE_BYTES) {
    throw new ImportError({kind: 'archiveTooLarge'});
  }
  const header = createView(
    await readArchiveRange(archive, headerOffset, LOCAL_HEADER.sizeBytes),
  );
  if (!hasRecord(header, 0, LOCAL_HEADER)) {
    throw createCorruptError(entry);
  }
  const dataOffset =
    headerOffset +
    LOCAL_HEADER.sizeBytes +
    header.getUint16(LOCAL_HEADER.nameLengthOffset, true) +
    header.getUint16(LOCAL_HEADER.extraLengthOffset, true);
  if (dataOffset + entry.compressedSizeBytes > archive.sizeBytes) {
    throw createCorruptError(entry);
  }
  return dataOffset;
}

/** Returns a function that turns the entry's next stored bytes into content. */
function createDecompressor(entry: ArchiveEntry) {
  if (entry.compressionMethod === STORED_METHOD) {
    return (bytes: Uint8Array) => bytes;
  }
  let output: Uint8Array;
  const inflater = new Inflate(chunk => (output = chunk));
  return (bytes: Uint8Array) => {
    try {
      inflater.push(bytes);
    } catch (error) {
      throw createCorruptError(entry, error);
    }
    return output;
  };
}

/** Passes the content to onChunk in order, then verifies its size and checksum. */
async function streamEntry(
  archive: Archive,
  entry: ArchiveEntry,
  task: Task,
  onChunk: (chunk: Uint8Array) => void | Promise<void>,
): Promise<void> {
  const dataOffset = await locateData(archive, entry);
  const decompress = createDecompressor(entry);
  const {compressedSizeBytes, compressionMethod} = entry;
  const inputChunkBytes =
    compressionMethod === STORED_METHOD
      ? CONTENT_CHUNK_BYTES
      : COMPRESSED_CHUNK_BYTES;
  let checksum = 0;
  let contentSizeBytes = 0;

  async function emitContent(content: Uint8Array) {
    contentSizeBytes += content.length;
    if (contentSizeBytes > entry.sizeBytes) {
      throw createCorruptError(entry);
    }
    for (const chunk of splitBytes(content, CONTENT_CHUNK_BYTES)) {
      await task.yieldIfDue();
      checksum = updateChecksum(chunk, checksum);
      await onChunk(chunk);
    }
  }

  let readCount = 0;
  while (readCount < compressedSizeBytes) {
    const bytes = await readArchiveRange(
      archive,
      dataOffset + readCount,
      Math.min(FILE_CHUNK_BYTES, compressedSizeBytes - readCount),
    );
    for (const chunk of splitBytes(bytes, inputChunkBytes)) {
      await emitContent(decompress(chunk));
      readCount += chunk.length;
      task.reportProgress(readCount / compressedSizeBytes);
    }
  }
  if (
    contentSizeBytes !== entry.sizeBytes ||
    checksum >>> 0 !== entry.checksum
  ) {
    throw createCorruptError(entry);
  }
}

/** Tests the checksum, which extractEntry does not do for a stored entry. */
export function verifyEntry(
  archive: Archive,
  entry: ArchiveEntry,
  task: Task,
): Promise<void> {
  return streamEntry(archive, entry, task, noop);
}

/** Passes UTF-8 content to onText in order, in parts that are short enough to parse in one step. */
export async function streamEntryText(
  archive: Archive,
  entry: ArchiveEntry,
  task: Task,
  onText: (text: string) => void,
): Promise<void> {
  if (entry.sizeBytes > MAX_TEXT_BYTES) {
    throw new ImportError({kind: 'entryTooLarge', entryName: entry.name});
  }
  const decoder = new DecodeUTF8(onText);
  await streamEntry(archive, entry, task, chunk => decoder.push(chunk));
}

export async function readEntryText(
  archive: Archive,
  entry: ArchiveEntry,
  task: Task,
): Promise<string> {
  const parts: string[] = [];
  await streamEntryText(archive, entry, task, text => parts.push(text));
  return parts.join('');
}

export async function readEntryJson(
  archive: Archive,
  entry: ArchiveEntry,
  task: Task,
): Promise<unknown> {
  return parseJson(await readEntryText(archive, entry, task), entry.name);
}

/** Writes the content to targetPath in constant memory. A failure leaves no file. */
export async function extractEntry(
  archive: Archive,
  entry: ArchiveEntry,
  targetPath: string,
  task: Task,
): Promise<void> {
  const {fileStore} = archive;
  try {
    if (entry.compressionMethod === STORED_METHOD) {
      // A native copy keeps videos out of JavaScript, so it has no checksum test.
      await task.yieldIfDue();
      await fileStore.copyFile(archive.path, targetPath, {
        offset: await locateData(archive, entry),
        length: entry.compressedSizeBytes,
      });
      task.reportProgress(1);
    } else {
      const appender = await createFileAppender(fileStore, targetPath);
      await streamEntry(archive, entry, task, appender.append);
      await appender.flush();
    }
  } catch (error) {
    await fileStore.deletePath(targetPath);
    throw error;
  }
}
