/** The values of EXIF tag 0x0112. */
export type Orientation = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8;

/** Covers the metadata segments at the start of a JPEG. */
export const JPEG_HEADER_LENGTH = 128 * 1024;

const START_OF_IMAGE_MARKER = 0xffd8;
const START_OF_SCAN_MARKER = 0xffda;
const APP1_MARKER = 0xffe1;
const MARKER_LENGTH = 2;
const EXIF_SIGNATURE = 0x45786966;
const SIGNATURE_OFFSET = 4;
const TIFF_OFFSET = 10;
const TIFF_HEADER_LENGTH = 8;
const LITTLE_ENDIAN_MARK = 0x4949;
const DIRECTORY_POINTER_OFFSET = 4;
const ENTRY_COUNT_LENGTH = 2;
const ENTRY_LENGTH = 12;
const ENTRY_VALUE_OFFSET = 8;
const ORIENTATION_TAG = 0x0112;

function findTiffData(jpeg: Uint8Array): DataView | undefined {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.length);
  if (
    jpeg.length < MARKER_LENGTH ||
    view.getUint16(0) !== START_OF_IMAGE_MARKER
  ) {
    return undefined;
  }
  let offset = MARKER_LENGTH;
  while (offset + TIFF_OFFSET + TIFF_HEADER_LENGTH <= jpeg.length) {
    const marker = view.getUint16(offset);
    if (marker === START_OF_SCAN_MARKER) {
      break;
    }
    if (
      marker === APP1_MARKER &&
      view.getUint32(offset + SIGNATURE_OFFSET) === EXIF_SIGNATURE
    ) {
      const tiff = jpeg.subarray(offset + TIFF_OFFSET);
      return new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
    }
    offset += MARKER_LENGTH + view.getUint16(offset + MARKER_LENGTH);
  }
  return undefined;
}

/** Returns 1 (upright) for any other format, and for a missing or damaged tag. */
export function readOrientation(jpeg: Uint8Array): Orientation {
  const tiff = findTiffData(jpeg);
  if (!tiff) {
    return 1;
  }
  const isLittleEndian = tiff.getUint16(0) === LITTLE_ENDIAN_MARK;
  const readUint16 = (offset: number) =>
    offset + 2 <= tiff.byteLength ? tiff.getUint16(offset, isLittleEndian) : 0;

  const directoryOffset = tiff.getUint32(
    DIRECTORY_POINTER_OFFSET,
    isLittleEndian,
  );
  const entryCount = readUint16(directoryOffset);
  for (let index = 0; index < entryCount; index++) {
    const offset = directoryOffset + ENTRY_COUNT_LENGTH + index * ENTRY_LENGTH;
    if (readUint16(offset) === ORIENTATION_TAG) {
      const value = readUint16(offset + ENTRY_VALUE_OFFSET);
      return value >= 1 && value <= 8 ? (value as Orientation) : 1;
    }
  }
  return 1;
}

/** Returns a copy of a JPEG that has no EXIF segment, with one that holds only orientation. */
export function insertOrientation(
  jpeg: Uint8Array,
  orientation: Orientation,
): Uint8Array {
  const segment = [
    // APP1 marker, segment length, "Exif\0\0".
    [0xff, 0xe1, 0, 34, 0x45, 0x78, 0x69, 0x66, 0, 0],
    // Big-endian TIFF header, and a directory of one entry.
    [0x4d, 0x4d, 0, 42, 0, 0, 0, TIFF_HEADER_LENGTH, 0, 1],
    // Tag, type SHORT, count 1, value.
    [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0],
    // No further directory.
    [0, 0, 0, 0],
  ].flat();
  const result = new Uint8Array(jpeg.length + segment.length);
  result.set(jpeg.subarray(0, MARKER_LENGTH));
  result.set(segment, MARKER_LENGTH);
  result.set(jpeg.subarray(MARKER_LENGTH), MARKER_LENGTH + segment.length);
  return result;
}
