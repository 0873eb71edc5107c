import type {StoredRecord} from '../records/StoredRecord';

export type DeviceType = 'node' | 'switch' | 'console' | 'other';

export interface Device extends StoredRecord {
  name: string;
  ip: string;
  mac: string | null;
  type: DeviceType;
  protocols: string[];
  notes: string;
  lastSeen: number | null;
}
