import {strToU8} from 'fflate';

// The wire format of ANSI E1.31. Every field is big-endian.

export const SACN_PORT = 5568;
export const DISCOVERY_GROUP = '239.255.250.214';
export const DEFAULT_PRIORITY = 100;
export const MAX_PRIORITY = 200;
export const LEVELS_START_CODE = 0x00;
export const PRIORITIES_START_CODE = 0xdd;

export const ACN_IDENTIFIER = strToU8('ASC-E1.17\0\0\0');
export const PREAMBLE_SIZE = 0x10;
export const CID_SIZE = 16;

export const ROOT_OFFSETS = {identifier: 4, length: 16, vector: 18, cid: 22};
export const ROOT_VECTORS = {
  draft: 3,
  data: 4,
  extended: 8,
  pathwaySecure: 0x50430001,
};

export const FRAMING_OFFSETS = {length: 38, vector: 40};
export const FRAMING_VECTORS = {sync: 1, data: 2, discovery: 2};
export const NAME_FIELD = {offset: 44, size: 64};
export const DRAFT_NAME_FIELD = {offset: 44, size: 32};

export const DATA_OFFSETS = {
  priority: 108,
  sequence: 111,
  options: 112,
  universe: 113,
  dmpLength: 115,
  dmpHeader: 117,
  valueCount: 123,
  startCode: 125,
  slots: 126,
};
/** Set Property, address type, first address 0 and increment 1. */
export const DMP_HEADER = Uint8Array.of(0x02, 0xa1, 0x00, 0x00, 0x00, 0x01);
export const PREVIEW_OPTION = 0x80;
export const TERMINATED_OPTION = 0x40;

export const DRAFT_OFFSETS = {
  priority: 76,
  sequence: 77,
  universe: 78,
  startCode: 85,
  slotCount: 88,
  slots: 90,
};

export const SYNC_OFFSETS = {sequence: 44, syncAddress: 45};
export const SYNC_PACKET_SIZE = 49;

export const DISCOVERY_OFFSETS = {
  length: 112,
  vector: 114,
  page: 118,
  lastPage: 119,
  universes: 120,
};
export const DISCOVERY_LIST_VECTOR = 1;
export const UNIVERSES_PER_PAGE = 512;

export function getMulticastGroup(universe: number): string {
  return `239.255.${universe >> 8}.${universe & 255}`;
}
