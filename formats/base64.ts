/** A multiple of 3, small enough to pass as function arguments. */
const BYTES_PER_CHUNK = 8190;

// Hermes implements atob and btoa natively, several times faster than a
// decoder written in JavaScript.

export function decodeBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  const byteCount = binary.length;
  const bytes = new Uint8Array(byteCount);
  for (let index = 0; index < byteCount; index++) {
    bytes[index] = binary.charCodeAt(index);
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
