import {strToU8} from 'fflate';

// The wire format of Art-Net 4.

export const ARTNET_PORT = 6454;
export const ARTNET_IDENTIFIER = strToU8('Art-Net\0');
export const PROTOCOL_VERSION = 14;
export const HEADER_OFFSETS = {opcode: 8, version: 10};
export const OPCODES = {poll: 0x2000, pollReply: 0x2100, dmx: 0x5000};

export const POLL_SIZE = 14;

export const DMX_OFFSETS = {
  sequence: 12,
  physical: 13,
  portAddress: 14,
  length: 16,
  slots: 18,
};

export const REPLY_SIZE = 239;
export const MIN_REPLY_SIZE = 207;
export const MAX_REPLY_PORT_COUNT = 4;
export const REPLY_OFFSETS = {
  address: 10,
  udpPort: 14,
  firmware: 16,
  net: 18,
  subnet: 19,
  portCount: 172,
  portTypes: 174,
  style: 200,
  mac: 201,
  bindIndex: 211,
  status2: 212,
};
export const SHORT_NAME_FIELD = {offset: 26, size: 18};
export const LONG_NAME_FIELD = {offset: 44, size: 64};
export const NODE_REPORT_FIELD = {offset: 108, size: 64};

export const PORT_LAYOUTS = {
  output: {typeBit: 0x80, statusOffset: 182, switchOffset: 190},
  input: {typeBit: 0x40, statusOffset: 178, switchOffset: 186},
};
export const PORT_STATUS_BITS = {active: 0x80, merging: 0x08, sacn: 0x01};
export const STATUS2_DHCP_BIT = 0x02;

/** Indexed by the Style byte. */
export const STYLES = [
  'node',
  'controller',
  'mediaServer',
  'router',
  'backup',
  'configurationTool',
  'visualizer',
] as const;
