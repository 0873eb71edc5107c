import type {Spec} from '@trimheight/drive-auth';
import {createTemporaryPath} from '../../domain/files/paths';
import {SyncError} from '../../domain/sync/SyncError';
import type {Task} from '../../domain/tasks/Task';
import type {FileStore} from '../../services/FileStore';
import type {SyncStore} from '../../services/sync/SyncStore';
import {createDriveClient} from './driveClient';

/** Drive requires a multiple of 256 KiB. */
export const UPLOAD_CHUNK_BYTES = 8 * 1024 * 1024;
const RESUME_INCOMPLETE_STATUS = 308;
const LIST_QUERY = `spaces=appDataFolder&pageSize=1000&fields=${encodeURIComponent('nextPageToken,files(id,name,size)')}`;

interface DriveFile {
  id: string;
  name: string;
  /** A decimal byte count. */
  size: string;
}

export function createDriveStore(
  authModule: Spec,
  fileStore: FileStore,
  origin = 'https://www.googleapis.com',
): SyncStore {
  const {requestToken, sendAuthorized} = createDriveClient(
    authModule,
    fileStore,
  );
  const filesUrl = `${origin}/drive/v3/files`;
  /** From the last listing. Drive allows several files with one name. */
  let filesByName = new Map<string, DriveFile[]>();

  function getCopies(name: string): DriveFile[] {
    const copies = filesByName.get(name);
    if (!copies) {
      throw new SyncError('missingFile', `Drive lists no file named ${name}`);
    }
    return copies;
  }

  async function startUpload(name: string): Promise<string> {
    const {headers} = await sendAuthorized({
      method: 'POST',
      url: `${origin}/upload/drive/v3/files?uploadType=resumable`,
      headers: {'Content-Type': 'application/json; charset=UTF-8'},
      bodyText: JSON.stringify({name, parents: ['appDataFolder']}),
    });
    if (!headers.location) {
      throw new Error(`Drive returned no upload session for ${name}`);
    }
    return headers.location;
  }

  /** Resolves to the offset of the next chunk, or null when the file is complete. */
  async function uploadChunk(
    url: string,
    sourcePath: string,
    offset: number,
    task?: Task,
  ): Promise<number | null> {
    const sizeBytes = await fileStore.getSize(sourcePath);
    const length = Math.min(UPLOAD_CHUNK_BYTES, sizeBytes - offset);
    const range = length === 0 ? '*' : `${offset}-${offset + length - 1}`;
    const bodyPath = createTemporaryPath('bin');
    try {
      await fileStore.copyFile(sourcePath, bodyPath, {offset, length});
      const {status, headers} = await sendAuthorized({
        method: 'PUT',
        url,
        headers: {
          'Content-Type': 'application/octet-stream',
          'Content-Range': `bytes ${range}/${sizeBytes}`,
        },
        bodyPath,
        task,
      });
      if (status !== RESUME_INCOMPLETE_STATUS) {
        return null;
      }
      // "bytes=0-N" is what Drive has stored, which can be less than was sent.
      const nextOffset = Number(headers.range?.split('-')[1] ?? -1) + 1;
      if (nextOffset <= offset) {
        throw new SyncError(
          'unreachable',
          `Drive stored nothing after offset ${offset}`,
        );
      }
      return nextOffset;
    } finally {
      await fileStore.deletePath(bodyPath);
    }
  }

  return {
    provider: 'googleDrive',

    async signIn() {
      await requestToken(true);
    },

    async listNames() {
      const listed = new Map<string, DriveFile[]>();
      let pageToken: string | undefined;
      do {
        const pageQuery = pageToken
          ? `&pageToken=${encodeURIComponent(pageToken)}`
          : '';
        const {text} = await sendAuthorized({
          method: 'GET',
          url: `${filesUrl}?${LIST_QUERY}${pageQuery}`,
        });
        const page: {files: DriveFile[]; nextPageToken?: string} =
          JSON.parse(text);
        for (const file of page.files) {
          listed.set(file.name, [...(listed.get(file.name) ?? []), file]);
        }
        pageToken = page.nextPageToken;
      } while (pageToken);
      filesByName = listed;
      return [...listed.keys()];
    },

    async uploadFile(name, sourcePath, task) {
      const url = await startUpload(name);
      let offset: number | null = 0;
      while (offset !== null) {
        await task?.yieldIfDue();
        offset = await uploadChunk(url, sourcePath, offset, task);
      }
    },

    async downloadFile(name, targetPath, task) {
      const [{id, size}] = getCopies(name);
      await sendAuthorized({
        method: 'GET',
        url: `${filesUrl}/${id}?alt=media`,
        responsePath: targetPath,
        task,
      });
      const sizeBytes = await fileStore.getSize(targetPath);
      if (sizeBytes !== Number(size)) {
        throw new SyncError(
          'unreachable',
          `Received ${sizeBytes} of ${size} bytes of ${name}`,
        );
      }
    },

    async deleteFile(name) {
      for (const {id} of getCopies(name)) {
        await sendAuthorized({method: 'DELETE', url: `${filesUrl}/${id}`});
      }
    },
  };
}
