import {decodeBase64} from '../../../formats/base64';
import {
  insertOrientation,
  type Orientation,
} from '../../../formats/exif/orientation';

export const TEST_PHOTO_SIZE = {width: 32, height: 16};

const JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAA0JCgsKCA0LCgsODg0PEyAVExISEyccHhcgLikxMC4pLSwzOko+MzZGNywtQFdBRkxOUlNSMj5aYVpQYEpRUk//2wBDAQ4ODhMREyYVFSZPNS01T09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT0//wAARCAAQACADAREAAhEBAxEB/8QAFwABAQEBAAAAAAAAAAAAAAAAAAYHCP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/xAAZAQEAAgMAAAAAAAAAAAAAAAAABQcEBgj/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCfQyyQFciHPIDNF8txAdFq2ZgD/9k=';

/** Returns a JPEG whose stored quadrants are red and green, above blue and white. */
export function createTestPhoto(orientation: Orientation = 1): Uint8Array {
  return insertOrientation(decodeBase64(JPEG_BASE64), orientation);
}
