import ReactNativeBlobUtil from 'react-native-blob-util';
import {TEMPORARY_DIRECTORY} from '../../domain/files/paths';

const FILE_SCHEME = 'file://';

/** The container directory can change on an update, so it is resolved on each use. */
export function getAbsolutePath(path: string): string {
  const segments = path.split('/');
  if (segments.some(segment => segment === '' || segment === '..')) {
    throw new RangeError(
      `path must be relative and stay inside the store, got ${path}`,
    );
  }
  const {CacheDir, DocumentDir} = ReactNativeBlobUtil.fs.dirs;
  return `${segments[0] === TEMPORARY_DIRECTORY ? CacheDir : DocumentDir}/${path}`;
}

export function convertPathToUri(absolutePath: string): string {
  return (
    FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/')
  );
}

/** Returns an absolute path unchanged. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}
