import {strToU8} from 'fflate';
import type {ArchiveEntry} from './Archive';
import {
  createView,
  DIRECTORY_HEADER,
  END_RECORD,
  LOCAL_HEADER,
  UTF8_FLAG,
} from './zipLayout';

/** ZIP 2.0, which introduced deflate. */
const ZIP_VERSION = 20;
const FIRST_DOS_YEAR = 1980;

function encodeDosTime(date: Date): number {
  return (
    (Math.max(0, date.getFullYear() - FIRST_DOS_YEAR) << 25) |
    ((date.getMonth() + 1) << 21) |
    (date.getDate() << 16) |
    (date.getHours() << 11) |
    (date.getMinutes() << 5) |
    (date.getSeconds() >> 1)
  );
}

/** Encodes the fields that the local header and the directory header share. */
function encodeHeader(
  entry: ArchiveEntry,
  date: Date,
  layout: typeof LOCAL_HEADER,
): Uint8Array {
  const nameBytes = strToU8(entry.name);
  const bytes = new Uint8Array(layout.sizeBytes + nameBytes.length);
  const view = createView(bytes);
  const isAscii = nameBytes.length === entry.name.length;
  view.setUint32(0, layout.signature, true);
  view.setUint16(layout.versionOffset, ZIP_VERSION, true);
  view.setUint16(layout.flagsOffset, isAscii ? 0 : UTF8_FLAG, true);
  view.setUint16(layout.methodOffset, entry.compressionMethod, true);
  view.setUint32(layout.timeOffset, encodeDosTime(date), true);
  view.setUint32(layout.checksumOffset, entry.checksum, true);
  view.setUint32(layout.compressedSizeOffset, entry.compressedSizeBytes, true);
  view.setUint32(layout.sizeOffset, entry.sizeBytes, true);
  view.setUint16(layout.nameLengthOffset, nameBytes.length, true);
  bytes.set(nameBytes, layout.sizeBytes);
  return bytes;
}

export function encodeLocalHeader(entry: ArchiveEntry, date: Date): Uint8Array {
  return encodeHeader(entry, date, LOCAL_HEADER);
}

export function encodeDirectoryHeader(
  entry: ArchiveEntry,
  date: Date,
): Uint8Array {
  const bytes = encodeHeader(entry, date, DIRECTORY_HEADER);
  const view = createView(bytes);
  view.setUint16(DIRECTORY_HEADER.creatorVersionOffset, ZIP_VERSION, true);
  view.setUint32(DIRECTORY_HEADER.localHeaderOffset, entry.headerOffset, true);
  return bytes;
}

export function encodeEndRecord(directory: {
  entryCount: number;
  offset: number;
  sizeBytes: number;
}): Uint8Array {
  const bytes = new Uint8Array(END_RECORD.sizeBytes);
  const view = createView(bytes);
  view.setUint32(0, END_RECORD.signature, true);
  view.setUint16(END_RECORD.diskEntryCountOffset, directory.entryCount, true);
  view.setUint16(END_RECORD.entryCountOffset, directory.entryCount, true);
  view.setUint32(END_RECORD.directorySizeOffset, directory.sizeBytes, true);
  view.setUint32(END_RECORD.directoryStartOffset, directory.offset, true);
  return bytes;
}
