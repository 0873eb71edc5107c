// Record layouts from PKWARE's APPNOTE, section 4.3. Fields are little-endian.

export const STORED_METHOD = 0;
export const DEFLATE_METHOD = 8;
export const ENCRYPTED_FLAG = 1;
export const UTF8_FLAG = 0x800;
export const MAX_COMMENT_BYTES = 0xffff;
/** A 32-bit field with this value is found in a ZIP64 record. */
export const ZIP64_MARKER = 0xffffffff;
export const ZIP64_EXTRA_FIELD_ID = 1;

export const LOCAL_HEADER = {
  signature: 0x04034b50,
  sizeBytes: 30,
  versionOffset: 4,
  flagsOffset: 6,
  methodOffset: 8,
  timeOffset: 10,
  checksumOffset: 14,
  compressedSizeOffset: 18,
  sizeOffset: 22,
  nameLengthOffset: 26,
  extraLengthOffset: 28,
};

export const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  sizeBytes: 46,
  creatorVersionOffset: 4,
  versionOffset: 6,
  flagsOffset: 8,
  methodOffset: 10,
  timeOffset: 12,
  checksumOffset: 16,
  compressedSizeOffset: 20,
  sizeOffset: 24,
  nameLengthOffset: 28,
  extraLengthOffset: 30,
  commentLengthOffset: 32,
  localHeaderOffset: 42,
};

export const END_RECORD = {
  signature: 0x06054b50,
  sizeBytes: 22,
  diskEntryCountOffset: 8,
  entryCountOffset: 10,
  directorySizeOffset: 12,
  directoryStartOffset: 16,
};

export const ZIP64_LOCATOR = {
  signature: 0x07064b50,
  sizeBytes: 20,
  endRecordOffset: 8,
};

export const ZIP64_END_RECORD = {
  signature: 0x06064b50,
  sizeBytes: 56,
  entryCountOffset: 32,
  directoryStartOffset: 48,
};

export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** True when the fixed part of the record lies in view at offset. */
export function hasRecord(
  view: DataView,
  offset: number,
  record: {signature: number; sizeBytes: number},
): boolean {
  return (
    offset >= 0 &&
    offset + record.sizeBytes <= view.byteLength &&
    view.getUint32(offset, true) === record.signature
  );
}

export function readUint64(view: DataView, offset: number): number {
  return (
    view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32
  );
}
