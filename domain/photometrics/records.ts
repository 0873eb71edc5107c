import type {StoredRecord} from '../records/StoredRecord';
import type {LightOutput} from './LightOutput';

/** A light that the user metered, or imported from an IES file. */
export interface PhotometricProfile extends StoredRecord {
  name: string;
  /** The optic, lamp or setting. */
  detail: string;
  origin: 'meter' | 'ies';
  output: LightOutput;
}

export interface CustomModifier extends StoredRecord {
  name: string;
  stopLoss: number;
  miredShift: number;
}
