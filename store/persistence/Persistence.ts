import type {Observable} from '../../domain/events/Observable';

export type StorageStatus =
  | {kind: 'loading'}
  | {kind: 'ready'}
  | {kind: 'loadFailed'; error: unknown}
  | {kind: 'writeFailed'; error: unknown};

export interface Persistence {
  status: Observable<StorageStatus>;
  /** Resolves once the stored state is in the store. */
  loaded: Promise<void>;
  /** Repeats the failed load or write. */
  retry(): Promise<void>;
  /** Moves unreadable rows to keys that are never written, then loads the rest. */
  quarantineDamagedRows(): Promise<void>;
  /** Writes pending changes now. Resolves true when the storage holds the current state. */
  flush(): Promise<boolean>;
}
