import {DecodeUTF8} from 'fflate';
import {ImportError} from '../../domain/imports/ImportError';
import type {ArchiveEntry} from './Archive';
import {
  createView,
  DIRECTORY_HEADER,
  ENCRYPTED_FLAG,
  hasRecord,
  readUint64,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_MARKER,
} from './zipLayout';

const EXTRA_FIELD_HEADER_BYTES = 4;
const UINT64_BYTES = 8;
/** In the order of the ZIP64 extra field, which holds only the marked ones. */
const ZIP64_FIELDS = [
  'sizeBytes',
  'compressedSizeBytes',
  'headerOffset',
] as const;

/**
 * Lighting programs write UTF-8 names without setting the UTF-8 flag. Unlike
 * strFromU8 on Hermes, the stream decoder does not throw on any other name.
 */
function decodeName(bytes: Uint8Array): string {
  let name = '';
  new DecodeUTF8(text => (name = text)).push(bytes);
  return name;
}

function readZip64Values(extraBytes: Uint8Array): number[] {
  const view = createView(extraBytes);
  const values: number[] = [];
  let offset = 0;
  while (offset + EXTRA_FIELD_HEADER_BYTES <= view.byteLength) {
    const start = offset + EXTRA_FIELD_HEADER_BYTES;
    const end = Math.min(
      start + view.getUint16(offset + 2, true),
      view.byteLength,
    );
    if (view.getUint16(offset, true) === ZIP64_EXTRA_FIELD_ID) {
      for (
        let index = start;
        index + UINT64_BYTES <= end;
        index += UINT64_BYTES
      ) {
        values.push(readUint64(view, index));
      }
    }
    offset = end;
  }
  return values;
}

/** Parses the header at the start of bytes. Returns null unless all of it is there. */
export function parseDirectoryHeader(
  bytes: Uint8Array,
): {entry: ArchiveEntry; headerSizeBytes: number} | null {
  const view = createView(bytes);
  if (!hasRecord(view, 0, DIRECTORY_HEADER)) {
    return null;
  }
  const readUint16 = (offset: number) => view.getUint16(offset, true);
  const readUint32 = (offset: number) => view.getUint32(offset, true);
  const nameEnd =
    DIRECTORY_HEADER.sizeBytes + readUint16(DIRECTORY_HEADER.nameLengthOffset);
  const extraEnd = nameEnd + readUint16(DIRECTORY_HEADER.extraLengthOffset);
  const headerSizeBytes =
    extraEnd + readUint16(DIRECTORY_HEADER.commentLengthOffset);
  if (headerSizeBytes > bytes.length) {
    return null;
  }

  const entry: ArchiveEntry = {
    name: decodeName(bytes.subarray(DIRECTORY_HEADER.sizeBytes, nameEnd)),
    sizeBytes: readUint32(DIRECTORY_HEADER.sizeOffset),
    compressedSizeBytes: readUint32(DIRECTORY_HEADER.compressedSizeOffset),
    compressionMethod: readUint16(DIRECTORY_HEADER.methodOffset),
    checksum: readUint32(DIRECTORY_HEADER.checksumOffset),
    isEncrypted:
      (readUint16(DIRECTORY_HEADER.flagsOffset) & ENCRYPTED_FLAG) !== 0,
    headerOffset: readUint32(DIRECTORY_HEADER.localHeaderOffset),
  };
  const markedFields = ZIP64_FIELDS.filter(
    field => entry[field] === ZIP64_MARKER,
  );
  const values = readZip64Values(bytes.subarray(nameEnd, extraEnd));
  if (values.length < markedFields.length) {
    throw new ImportError({kind: 'corruptEntry', entryName: entry.name});
  }
  markedFields.forEach((field, index) => (entry[field] = values[index]));
  return {entry, headerSizeBytes};
}
