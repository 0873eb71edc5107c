import type {StoredRecord} from '../records/StoredRecord';

export interface Plot extends StoredRecord {
  name: string;
  kind: 'lighting' | 'network' | 'power';
  showId: string | null;
}

export interface CustomSymbol extends StoredRecord {
  name: string;
}
