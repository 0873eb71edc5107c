import {randomUUID} from 'node:crypto';
import {pathToFileURL} from 'node:url';
import blobUtil from './blobUtil';

// Replaces @react-native-documents/picker, on the file system of the blob-util fake.

interface Document {
  name: string | null;
  /** Null for a document that its provider fails to deliver. */
  bytes: Uint8Array | null;
}

/** What the user chooses in the next dialog. With none, the user cancels. */
export const nextDocuments: Document[] = [];
const documentsByUri = new Map<string, Document>();

export const types = {allFiles: '*/*'};
export const errorCodes = {OPERATION_CANCELED: 'OPERATION_CANCELED'};

export function isErrorWithCode(error: unknown) {
  return error instanceof Error && 'code' in error;
}

export async function pick() {
  if (nextDocuments.length === 0) {
    throw Object.assign(new Error('user canceled the document picker'), {
      code: errorCodes.OPERATION_CANCELED,
    });
  }
  return nextDocuments.splice(0).map(document => {
    const uri = `content://documents/${randomUUID()}`;
    documentsByUri.set(uri, document);
    return {uri, name: document.name};
  });
}

async function copyDocument({uri, fileName}: {uri: string; fileName: string}) {
  const bytes = documentsByUri.get(uri)?.bytes;
  if (!bytes) {
    return {status: 'error', sourceUri: uri, copyError: 'No connection'};
  }
  const path = `${blobUtil.fs.dirs.CacheDir}/${randomUUID()}/${fileName}`;
  await blobUtil.fs.writeFile(
    path,
    Buffer.from(bytes).toString('base64'),
    'base64',
  );
  return {
    status: 'success',
    sourceUri: uri,
    localUri: pathToFileURL(path).href,
  };
}

/** Resolves even when a copy fails. */
export function keepLocalCopy({
  files,
}: {
  files: {uri: string; fileName: string}[];
}) {
  return Promise.all(files.map(copyDocument));
}
