export type SyncErrorReason =
  'signedOut' | 'storageFull' | 'unreachable' | 'missingFile';

export class SyncError extends Error {
  constructor(
    readonly reason: SyncErrorReason,
    message: string,
  ) {
    super(message);
    this.name = 'SyncError';
  }
}

/** Resolves false when the remote file is missing. Another device can delete one at any time. */
export async function allowMissingFile(
  operation: Promise<unknown>,
): Promise<boolean> {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error instanceof SyncError && error.reason === 'missingFile') {
      return false;
    }
    throw error;
  }
}
