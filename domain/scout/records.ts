import type {StoredRecord} from '../records/StoredRecord';

export interface Scout extends StoredRecord {
  title: string;
  location: string;
  createdAt: number;
}

export interface ScoutBlock extends StoredRecord {
  scoutId: string;
}
