import {Platform} from 'react-native';
import {files} from './blobUtil';

// Replaces react-native-create-thumbnail. iOS takes and returns a path, and Android a URI.

const FRAME_PATH = '/container/Library/Caches/thumbnails/thumb';

export async function createThumbnail({url}: {url: string}) {
  const scheme = Platform.OS === 'ios' ? '' : 'file://';
  if (!url.startsWith(scheme) || !files.has(url.slice(scheme.length))) {
    throw new Error("File doesn't exist or not supported");
  }
  files.set(FRAME_PATH, Buffer.from('frame'));
  return {path: scheme + FRAME_PATH};
}
