import type {NativeCloudFile, Spec} from '@trimheight/icloud';
import uniq from 'lodash-es/uniq';
import {SyncError, type SyncErrorReason} from '../../domain/sync/SyncError';
import {rejectAfterTimeout} from '../../domain/tasks/rejectAfterTimeout';
import {getErrorMessage} from '../../domain/text/getErrorMessage';
import type {SyncStore} from '../../services/sync/SyncStore';
import {getAbsolutePath} from '../files/absolutePaths';

/** A coordinated read blocks while offline. The system continues a download after this timeout. */
export const ICLOUD_TIMEOUT_MS = 120_000;
const PLACEHOLDER_NAME_PATTERN = /^\.(.+)\.icloud$/;
const FILE_EXISTS_CODE = '516';

/** By Cocoa error code. */
const ERROR_REASONS: Record<string, SyncErrorReason | undefined> = {
  signedOut: 'signedOut',
  4: 'missingFile', // NSFileNoSuchFileError
  260: 'missingFile', // NSFileReadNoSuchFileError
  4353: 'missingFile', // NSUbiquitousFileUnavailableError
  4354: 'storageFull', // NSUbiquitousFileNotUploadedDueToQuotaError
  4355: 'unreachable', // NSUbiquitousFileUbiquityServerNotAvailable
};

function getErrorCode(error: unknown): string | undefined {
  return (error as {code?: string}).code;
}

async function runRequest<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await rejectAfterTimeout(request, ICLOUD_TIMEOUT_MS);
  } catch (error) {
    const code = getErrorCode(error);
    const reason = code === undefined ? 'unreachable' : ERROR_REASONS[code];
    throw reason ? new SyncError(reason, getErrorMessage(error)) : error;
  }
}

export function createICloudStore(nativeModule: Spec): SyncStore {
  let listedFiles: NativeCloudFile[] = [];

  async function listNames() {
    listedFiles = await runRequest(nativeModule.listFiles());
    return uniq(
      listedFiles.map(({name}) => name.replace(PLACEHOLDER_NAME_PATTERN, '$1')),
    );
  }

  return {
    provider: 'iCloud',
    listNames,

    // The account is the device's own, so there is only a check to make.
    async signIn() {
      await listNames();
    },

    async uploadFile(name, sourcePath) {
      try {
        await runRequest(
          nativeModule.uploadFile(name, getAbsolutePath(sourcePath)),
        );
      } catch (error) {
        // A name always has the same content.
        if (getErrorCode(error) !== FILE_EXISTS_CODE) {
          throw error;
        }
      }
    },

    downloadFile: (name, targetPath) =>
      runRequest(nativeModule.downloadFile(name, getAbsolutePath(targetPath))),

    deleteFile: name => runRequest(nativeModule.deleteFile(name)),

    async checkUploads() {
      for (const {name, uploadErrorCode} of listedFiles) {
        if (uploadErrorCode !== 0) {
          throw new SyncError(
            ERROR_REASONS[uploadErrorCode] ?? 'unreachable',
            `iCloud did not upload ${name}: error ${uploadErrorCode}`,
          );
        }
      }
    },
  };
}
