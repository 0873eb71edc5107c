import {posix} from 'node:path';
import {fileURLToPath} from 'node:url';
import blobUtil, {files} from './blobUtil';

// Replaces react-native-share, on the file system of the blob-util fake.

interface Options {
  url: string;
  type: string;
  failOnCancel?: boolean;
}

export const shareSheet = {
  isCanceled: false,
  sharedFiles: [] as {name: string; mimeType: string; bytes: Uint8Array}[],
};

async function open({url, type, failOnCancel = true}: Options) {
  const path = fileURLToPath(url);
  const content = files.get(path);
  // The library's Android file provider covers no other private directory.
  if (!content || !path.startsWith(blobUtil.fs.dirs.CacheDir)) {
    throw new Error(`No file provider serves ${url}`);
  }
  if (shareSheet.isCanceled && failOnCancel) {
    throw new Error('User did not share');
  }
  if (!shareSheet.isCanceled) {
    shareSheet.sharedFiles.push({
      name: posix.basename(path),
      mimeType: type,
      bytes: new Uint8Array(content),
    });
  }
  return {success: !shareSheet.isCanceled};
}

export default {open};
