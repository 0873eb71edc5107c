import type {Task} from '../../domain/tasks/Task';

/**
 * A flat directory of immutable files in the user's own cloud. Paths are
 * FileStore paths. Failures that the user can act on reject with SyncError.
 * Canceling task stops a transfer that the app performs itself.
 */
export interface SyncStore {
  provider: 'iCloud' | 'googleDrive';
  /** Checks the account. It is the only call that may show a system dialog. */
  signIn(): Promise<void>;
  listNames(): Promise<string[]>;
  /** Other devices see the whole file or none of it. */
  uploadFile(name: string, sourcePath: string, task?: Task): Promise<void>;
  /** A failure can leave part of a file at targetPath. */
  downloadFile(name: string, targetPath: string, task?: Task): Promise<void>;
  deleteFile(name: string): Promise<void>;
  /** For a provider that uploads in the background: rejects when it has failed to send a file. */
  checkUploads?(): Promise<void>;
}
