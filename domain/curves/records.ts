import type {StoredRecord} from '../records/StoredRecord';

export interface Curve extends StoredRecord {
  name: string;
  fixtureTypeId: string | null;
  parameter: string;
  points: {dmx: number; reading: number}[];
}
