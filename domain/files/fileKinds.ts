import {getExtension} from './paths';
import type {FileItem, FileKind} from './records';

/** PDF readers accept the header anywhere in the first kilobyte. */
export const SIGNATURE_LENGTH = 1024;

// PNG, JPEG, GIF, WebP and HEIF.
const IMAGE_SIGNATURE_PATTERN =
  /^(\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF.{4}WEBP|.{4}ftyp(heic|heix|mif1))/s;
const ZIP_SIGNATURE = 'PK';

const MIME_TYPES = new Map([
  ['csv', 'text/csv'],
  ['gif', 'image/gif'],
  ['heic', 'image/heic'],
  ['jpeg', 'image/jpeg'],
  ['jpg', 'image/jpeg'],
  ['mov', 'video/quicktime'],
  ['mp4', 'video/mp4'],
  ['pdf', 'application/pdf'],
  ['png', 'image/png'],
  ['txt', 'text/plain'],
  ['wav', 'audio/wav'],
  ['webp', 'image/webp'],
  ['xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
  ['zip', 'application/zip'],
]);

/** Identifies a file by its first SIGNATURE_LENGTH bytes. */
export function detectFileKind(head: Uint8Array): Exclude<FileKind, 'link'> {
  const text = String.fromCharCode(...head);
  if (IMAGE_SIGNATURE_PATTERN.test(text)) {
    return 'image';
  }
  return text.includes('%PDF-') && !text.startsWith(ZIP_SIGNATURE)
    ? 'pdf'
    : 'other';
}

export function getMimeType(fileName: string): string {
  return MIME_TYPES.get(getExtension(fileName)) ?? 'application/octet-stream';
}

/** Restores an extension that a rename removed, so that other apps recognize the file. */
export function getSharedFileName({name, filePath}: FileItem): string {
  const extension = getExtension(filePath ?? '');
  return extension === 'bin' || extension === getExtension(name)
    ? name
    : `${name}.${extension}`;
}
