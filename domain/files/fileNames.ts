// eslint-disable-next-line no-control-regex -- control characters are invalid in a file name
const RESERVED_CHARACTER_PATTERN = /[\u0000-\u001f"*/:<>?\\|]+/g;
/** File systems allow 255 bytes, and a character takes up to 4. */
const MAX_STEM_LENGTH = 60;
const STEM_AND_EXTENSION_PATTERN = /^(.*?)(\.[a-z0-9]{1,10})?$/is;

/** Turns users' text into one path segment that is valid on every system. */
export function sanitizeFileName(name: string): string {
  const [, stem, extension = ''] = STEM_AND_EXTENSION_PATTERN.exec(name)!;
  const validStem = [...stem.replace(RESERVED_CHARACTER_PATTERN, '-')]
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replace(/^[\s.]+|[\s.]+$/g, '');
  return (validStem || 'Untitled') + extension;
}
