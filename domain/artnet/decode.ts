import {
  formatHex,
  hasBytesAt,
  readText,
  readUint16,
  readUint16Le,
} from '../network/packetFields';
import {SLOT_COUNT} from '../patch/address';
import {
  ARTNET_IDENTIFIER,
  DMX_OFFSETS,
  HEADER_OFFSETS,
  LONG_NAME_FIELD,
  MAX_REPLY_PORT_COUNT,
  MIN_REPLY_SIZE,
  NODE_REPORT_FIELD,
  OPCODES,
  PORT_LAYOUTS,
  PORT_STATUS_BITS,
  REPLY_OFFSETS,
  SHORT_NAME_FIELD,
  STATUS2_DHCP_BIT,
  STYLES,
} from './layout';
import {joinPortAddress, MAX_PORT_ADDRESS} from './portAddress';

const IPV4_SIZE = 4;
const MAC_SIZE = 6;

export interface ArtDmxPacket {
  kind: 'dmx';
  /** 1..255, or 0 when the sender does not number its packets. */
  sequence: number;
  physical: number;
  portAddress: number;
  /** 0..512 levels. A view of the packet, not a copy. */
  slots: Uint8Array;
}

export interface ArtNetPort {
  /** 0..3 within its reply. */
  index: number;
  direction: 'output' | 'input';
  portAddress: number;
  /** The node reports that data is passing. */
  isActive: boolean;
  isMerging: boolean;
  /** The output takes sACN in place of Art-Net. */
  isSacn: boolean;
}

export type ArtNetStyle = (typeof STYLES)[number];

export interface ArtPollReplyPacket {
  kind: 'pollReply';
  address: string;
  shortName: string;
  longName: string;
  nodeReport: string;
  /** The major version is the high byte. */
  firmware: number;
  style: ArtNetStyle | null;
  /** Lower case with colons. Null when the node sends zeros. */
  mac: string | null;
  /** From 1. A device sends one reply per index. */
  bindIndex: number;
  usesDhcp: boolean;
  ports: ArtNetPort[];
}

export type ArtNetPacket =
  | ArtDmxPacket
  | ArtPollReplyPacket
  | {kind: 'poll'}
  | {kind: 'other'; opcode: number};

function decodeDmx(bytes: Uint8Array): ArtDmxPacket | null {
  const offsets = DMX_OFFSETS;
  const slotCount = readUint16(bytes, offsets.length);
  const end = offsets.slots + slotCount;
  if (slotCount > SLOT_COUNT || end > bytes.length) {
    return null;
  }
  return {
    kind: 'dmx',
    sequence: bytes[offsets.sequence],
    physical: bytes[offsets.physical],
    portAddress: readUint16Le(bytes, offsets.portAddress) & MAX_PORT_ADDRESS,
    slots: bytes.subarray(offsets.slots, end),
  };
}

/** A port exists only below the port count and with a direction bit: real nodes fill the rest with garbage. */
function decodePorts(bytes: Uint8Array): ArtNetPort[] {
  const portCount = Math.min(
    readUint16(bytes, REPLY_OFFSETS.portCount),
    MAX_REPLY_PORT_COUNT,
  );
  const ports: ArtNetPort[] = [];
  for (let index = 0; index < portCount; index++) {
    for (const direction of ['output', 'input'] as const) {
      const {typeBit, statusOffset, switchOffset} = PORT_LAYOUTS[direction];
      if (bytes[REPLY_OFFSETS.portTypes + index] & typeBit) {
        const status = bytes[statusOffset + index];
        const outputStatus = direction === 'output' ? status : 0;
        ports.push({
          index,
          direction,
          portAddress: joinPortAddress({
            net: bytes[REPLY_OFFSETS.net],
            subnet: bytes[REPLY_OFFSETS.subnet],
            universe: bytes[switchOffset + index],
          }),
          isActive: (status & PORT_STATUS_BITS.active) !== 0,
          isMerging: (outputStatus & PORT_STATUS_BITS.merging) !== 0,
          isSacn: (outputStatus & PORT_STATUS_BITS.sacn) !== 0,
        });
      }
    }
  }
  return ports;
}

function decodePollReply(bytes: Uint8Array): ArtPollReplyPacket | null {
  if (bytes.length < MIN_REPLY_SIZE) {
    return null;
  }
  const offsets = REPLY_OFFSETS;
  const mac = bytes.subarray(offsets.mac, offsets.mac + MAC_SIZE);
  const status2 = bytes[offsets.status2] ?? 0;
  return {
    kind: 'pollReply',
    address: bytes
      .subarray(offsets.address, offsets.address + IPV4_SIZE)
      .join('.'),
    shortName: readText(bytes, SHORT_NAME_FIELD),
    longName: readText(bytes, LONG_NAME_FIELD),
    nodeReport: readText(bytes, NODE_REPORT_FIELD),
    firmware: readUint16(bytes, offsets.firmware),
    style: STYLES[bytes[offsets.style]] ?? null,
    mac: mac.some(byte => byte !== 0) ? formatHex(mac, ':') : null,
    // An absent index, 0 and 1 all mean the root device.
    bindIndex: bytes[offsets.bindIndex] || 1,
    usesDhcp: (status2 & STATUS2_DHCP_BIT) !== 0,
    ports: decodePorts(bytes),
  };
}

/** Returns null for anything that is not well-formed Art-Net. It never throws. */
export function decodeArtNetPacket(bytes: Uint8Array): ArtNetPacket | null {
  if (
    bytes.length < HEADER_OFFSETS.version ||
    !hasBytesAt(bytes, 0, ARTNET_IDENTIFIER)
  ) {
    return null;
  }
  const opcode = readUint16Le(bytes, HEADER_OFFSETS.opcode);
  switch (opcode) {
    case OPCODES.dmx:
      return decodeDmx(bytes);
    case OPCODES.pollReply:
      return decodePollReply(bytes);
    case OPCODES.poll:
      return {kind: 'poll'};
    default:
      return {kind: 'other', opcode};
  }
}
