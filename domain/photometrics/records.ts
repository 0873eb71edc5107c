import type {StoredRecord} from '../records/StoredRecord';

export interface PhotometricProfile extends StoredRecord {
  name: string;
}

export interface CustomModifier extends StoredRecord {
  name: string;
}
