import {ImportError} from '../../domain/imports/ImportError';
import {MAX_ARCHIVE_BYTES, MAX_ENTRY_COUNT} from '../../domain/imports/limits';
import type {Task} from '../../domain/tasks/Task';
import type {FileStore} from '../../services/FileStore';
import type {Archive, ArchiveEntry} from './Archive';
import {parseDirectoryHeader} from './directoryHeader';
import {
  FILE_CHUNK_BYTES,
  readArchiveRange,
  type ArchiveFile,
} from './readArchiveRange';
import {
  createView,
  END_RECORD,
  hasRecord,
  LOCAL_HEADER,
  MAX_COMMENT_BYTES,
  readUint64,
  ZIP64_END_RECORD,
  ZIP64_LOCATOR,
} from './zipLayout';

const SIGNATURE_BYTES = 4;
const MAX_TAIL_BYTES =
  ZIP64_LOCATOR.sizeBytes + END_RECORD.sizeBytes + MAX_COMMENT_BYTES;
/** Directories, and the resource forks that macOS adds. */
const IGNORED_NAME_PATTERN = /\/$|(^|\/)(__MACOSX\/|\._)/;

interface DirectoryLocation {
  offset: number;
  entryCount: number;
}

/** True when head, the first bytes of a file, starts a ZIP archive. */
export function hasZipSignature(head: Uint8Array): boolean {
  return [LOCAL_HEADER, END_RECORD].some(({signature}) =>
    hasRecord(createView(head), 0, {signature, sizeBytes: SIGNATURE_BYTES}),
  );
}

async function readZip64EndRecord(
  file: ArchiveFile,
  offset: number,
): Promise<DirectoryLocation> {
  const view = createView(
    await readArchiveRange(file, offset, ZIP64_END_RECORD.sizeBytes),
  );
  if (!hasRecord(view, 0, ZIP64_END_RECORD)) {
    throw new ImportError({kind: 'truncatedArchive'});
  }
  return {
    offset: readUint64(view, ZIP64_END_RECORD.directoryStartOffset),
    entryCount: readUint64(view, ZIP64_END_RECORD.entryCountOffset),
  };
}

async function locateDirectory(file: ArchiveFile): Promise<DirectoryLocation> {
  const tailOffset = Math.max(0, file.sizeBytes - MAX_TAIL_BYTES);
  const tail = createView(
    await readArchiveRange(file, tailOffset, MAX_TAIL_BYTES),
  );
  let endOffset = tail.byteLength - END_RECORD.sizeBytes;
  while (endOffset >= 0 && !hasRecord(tail, endOffset, END_RECORD)) {
    endOffset -= 1;
  }
  if (endOffset < 0) {
    throw new ImportError({kind: 'truncatedArchive'});
  }
  const locatorOffset = endOffset - ZIP64_LOCATOR.sizeBytes;
  if (hasRecord(tail, locatorOffset, ZIP64_LOCATOR)) {
    return readZip64EndRecord(
      file,
      readUint64(tail, locatorOffset + ZIP64_LOCATOR.endRecordOffset),
    );
  }
  return {
    offset: tail.getUint32(endOffset + END_RECORD.directoryStartOffset, true),
    entryCount: tail.getUint16(endOffset + END_RECORD.entryCountOffset, true),
  };
}

async function readDirectory(
  file: ArchiveFile,
  location: DirectoryLocation,
  task: Task,
): Promise<ArchiveEntry[]> {
  const entries: ArchiveEntry[] = [];
  let offset = location.offset;
  let unreadBytes: Uint8Array = new Uint8Array();
  while (entries.length < location.entryCount) {
    let header = parseDirectoryHeader(unreadBytes);
    if (!header) {
      // A chunk is larger than the largest possible header.
      unreadBytes = await readArchiveRange(file, offset, FILE_CHUNK_BYTES);
      header = parseDirectoryHeader(unreadBytes);
    }
    if (!header) {
      throw new ImportError({kind: 'truncatedArchive'});
    }
    entries.push(header.entry);
    offset += header.headerSizeBytes;
    unreadBytes = unreadBytes.subarray(header.headerSizeBytes);
    await task.yieldIfDue();
  }
  return entries;
}

/** Reads the directory of the ZIP or ZIP64 file at path. Throws ImportError. */
export async function openArchive(
  fileStore: FileStore,
  path: string,
  task: Task,
): Promise<Archive> {
  const file = {fileStore, path, sizeBytes: await fileStore.getSize(path)};
  if (file.sizeBytes === 0) {
    throw new ImportError({kind: 'emptyFile'});
  }
  if (file.sizeBytes > MAX_ARCHIVE_BYTES) {
    throw new ImportError({kind: 'archiveTooLarge'});
  }
  if (!hasZipSignature(await readArchiveRange(file, 0, SIGNATURE_BYTES))) {
    throw new ImportError({kind: 'notArchive'});
  }
  const location = await locateDirectory(file);
  if (location.entryCount > MAX_ENTRY_COUNT) {
    throw new ImportError({kind: 'tooManyEntries'});
  }
  const entries = await readDirectory(file, location, task);
  return {
    ...file,
    entries: entries.filter(({name}) => !IGNORED_NAME_PATTERN.test(name)),
  };
}
