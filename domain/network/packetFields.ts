import {DecodeUTF8, strToU8} from 'fflate';

const UTF8_CONTINUATION_MASK = 0xc0;
const UTF8_CONTINUATION_BITS = 0x80;

// A DataView per packet would cost more than the reads themselves.

export function readUint16(bytes: Uint8Array, offset: number): number {
  return (bytes[offset] << 8) | bytes[offset + 1];
}

export function readUint16Le(bytes: Uint8Array, offset: number): number {
  return bytes[offset] | (bytes[offset + 1] << 8);
}

export function readUint32(bytes: Uint8Array, offset: number): number {
  return readUint16(bytes, offset) * 0x10000 + readUint16(bytes, offset + 2);
}

export function hasBytesAt(
  bytes: Uint8Array,
  offset: number,
  expected: ArrayLike<number>,
): boolean {
  for (let index = expected.length - 1; index >= 0; index--) {
    if (bytes[offset + index] !== expected[index]) {
      return false;
    }
  }
  return true;
}

interface TextField {
  offset: number;
  /** Includes the terminating NUL. */
  size: number;
}

/** Reads UTF-8 up to the first NUL. Some devices leave garbage after it. */
export function readText(bytes: Uint8Array, {offset, size}: TextField): string {
  const field = bytes.subarray(offset, offset + size);
  const nulIndex = field.indexOf(0);
  let text = '';
  // A streaming decoder omits a character that the sender cut in half.
  new DecodeUTF8(chunk => (text = chunk)).push(
    nulIndex === -1 ? field : field.subarray(0, nulIndex),
  );
  return text.trim();
}

/** Writes as many whole characters as fit before the terminating NUL. */
export function writeText(
  bytes: Uint8Array,
  {offset, size}: TextField,
  text: string,
): void {
  const encoded = strToU8(text);
  let length = Math.min(encoded.length, size - 1);
  while (
    (encoded[length] & UTF8_CONTINUATION_MASK) ===
    UTF8_CONTINUATION_BITS
  ) {
    length -= 1;
  }
  bytes.set(encoded.subarray(0, length), offset);
}

export function formatHex(bytes: Uint8Array, separator = ''): string {
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join(
    separator,
  );
}

export function assertInRange(
  name: string,
  value: number,
  minimum: number,
  maximum: number,
): void {
  if (!Number.isInteger(value) || value < minimum || value > maximum) {
    throw new RangeError(
      `${name} must be in ${minimum}..${maximum}, got ${value}`,
    );
  }
}
