import {SyncError, type SyncErrorReason} from '../../../domain/sync/SyncError';
import type {SyncStore} from '../../../services/sync/SyncStore';

/** Makes store fail while getFailure returns a reason. A full store refuses only uploads. */
export function addFailures(
  store: SyncStore,
  getFailure: () => SyncErrorReason | null,
): SyncStore {
  function guardCall<Arguments extends unknown[], Result>(
    call: (...args: Arguments) => Promise<Result>,
    isUpload = false,
  ) {
    return async (...args: Arguments) => {
      const reason = getFailure();
      if (reason && (isUpload || reason !== 'storageFull')) {
        throw new SyncError(reason, `Simulated failure: ${reason}`);
      }
      return call(...args);
    };
  }

  return {
    provider: store.provider,
    signIn: guardCall(store.signIn),
    listNames: guardCall(store.listNames),
    uploadFile: guardCall(store.uploadFile, true),
    downloadFile: guardCall(store.downloadFile),
    deleteFile: guardCall(store.deleteFile),
  };
}
