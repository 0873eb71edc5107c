import {v4 as createUuid} from 'uuid';

/** The unit of storage and of sync. Times are Unix milliseconds. */
export interface StoredRecord {
  id: string;
  /** Assigned by the store on every save. */
  updatedAt: number;
  deletedAt: number | null;
}

export function createId(): string {
  return createUuid();
}

/** Returns the common fields of a record that has not been saved yet. */
export function createRecordFields(): StoredRecord {
  return {id: createId(), updatedAt: 0, deletedAt: null};
}
