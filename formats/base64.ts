import {strToU8} from 'fflate';
import once from 'lodash-es/once';

/** A multiple of 3, small enough to pass as function arguments. */
const BYTES_PER_CHUNK = 8190;

/** Padding has index 64, whose low 6 bits are 0. */
const ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/=';

/** Maps two ASCII codes, read as one little-endian Uint16, to their 12 bits. */
const getPairTable = once(() => {
  const table = new Uint16Array(0x8000);
  const codes = strToU8(ALPHABET);
  codes.forEach((firstCode, first) =>
    codes.forEach((secondCode, second) => {
      table[firstCode | (secondCode << 8)] =
        ((first & 63) << 6) | (second & 63);
    }),
  );
  return table;
});

/**
 * base64 must be padded and have no line breaks. On Hermes this is twice as fast
 * as atob, whose result takes a charCodeAt call for every byte.
 */
export function decodeBase64(base64: string): Uint8Array {
  const table = getPairTable();
  const pairs = new Uint16Array(strToU8(base64).buffer);
  const paddingCount =
    Number(base64.endsWith('=')) + Number(base64.endsWith('=='));
  const byteCount = (base64.length / 4) * 3 - paddingCount;
  const bytes = new Uint8Array(byteCount);
  // A typed array ignores the writes that padding puts past its end.
  for (let index = 0, offset = 0; offset < byteCount; index += 2, offset += 3) {
    const bits = (table[pairs[index]] << 12) | table[pairs[index + 1]];
    bytes[offset] = bits >> 16;
    bytes[offset + 1] = bits >> 8;
    bytes[offset + 2] = bits;
  }
  return bytes;
}

export function encodeBase64(bytes: Uint8Array): string {
  const parts: string[] = [];
  for (let start = 0; start < bytes.length; start += BYTES_PER_CHUNK) {
    const chunk = bytes.subarray(start, start + BYTES_PER_CHUNK);
    parts.push(btoa(Reflect.apply(String.fromCharCode, null, chunk)));
  }
  return parts.join('');
}
