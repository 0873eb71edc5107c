import type {ArtNetPort, ArtNetStyle} from '../artnet/decode';
import {createRecordFields, type StoredRecord} from '../records/StoredRecord';
import type {NetworkUniverse} from './universes';

export const DEVICE_TYPES = ['console', 'node', 'switch', 'other'] as const;

/** A scan rewrites lastSeen only when it is at least this old. */
export const LAST_SEEN_RESOLUTION_MS = 30_000;

export type DeviceType = (typeof DEVICE_TYPES)[number];

export interface DevicePort
  extends
    NetworkUniverse,
    Pick<ArtNetPort, 'direction' | 'isActive' | 'isMerging'> {
  /** From 1, counted across the device's bind indexes. */
  portNumber: number;
}

/** The properties that a device reported during one scan. */
export interface DeviceReport {
  ip: string;
  mac: string | null;
  /** Empty when the device gives none. */
  name: string;
  type: DeviceType;
  protocols: string[];
  /** The sACN component identifiers that it sends with. */
  cids: string[];
  style: ArtNetStyle | null;
  firmware: string;
  nodeReport: string;
  /** Null when it sent no ArtPollReply. */
  usesDhcp: boolean | null;
  ports: DevicePort[];
  sentUniverses: NetworkUniverse[];
}

export interface Device extends StoredRecord {
  name: string;
  /** Empty for a device that was added without one. */
  ip: string;
  mac: string | null;
  type: DeviceType;
  protocols: string[];
  notes: string;
  lastSeen: number | null;
  /** The latest report. name and type follow it until the user changes them. */
  report?: DeviceReport;
}

export function createDevice(
  fields: Pick<Device, 'name'> & Partial<Device>,
): Device {
  return {
    ...createRecordFields(),
    ip: '',
    mac: null,
    type: 'other',
    protocols: [],
    notes: '',
    lastSeen: null,
    ...fields,
  };
}

/** Accepts colons, hyphens, dots or no separator. Returns null when malformed or all zeros. */
export function parseMacAddress(text: string): string | null {
  const digits = text.replace(/[\s:.-]/g, '').toLowerCase();
  return /^(?!0+$)[\da-f]{12}$/.test(digits)
    ? digits.replace(/..(?!$)/g, '$&:')
    : null;
}
