import {splitOctets} from '../network/ipv4';
import {assertInRange, writeText} from '../network/packetFields';
import {SLOT_COUNT} from '../patch/address';
import type {ArtNetPort, ArtPollReplyPacket} from './decode';
import {
  ARTNET_IDENTIFIER,
  ARTNET_PORT,
  DMX_OFFSETS,
  HEADER_OFFSETS,
  LONG_NAME_FIELD,
  MAX_REPLY_PORT_COUNT,
  NODE_REPORT_FIELD,
  OPCODES,
  POLL_SIZE,
  PORT_LAYOUTS,
  PORT_STATUS_BITS,
  PROTOCOL_VERSION,
  REPLY_OFFSETS,
  REPLY_SIZE,
  SHORT_NAME_FIELD,
  STATUS2_DHCP_BIT,
  STYLES,
} from './layout';
import {MAX_PORT_ADDRESS, splitPortAddress} from './portAddress';

export interface ArtDmxFields {
  portAddress: number;
  /** 1..255, or 0 to turn ordering off. */
  sequence: number;
  /** Padded with zeros to an even length of at least 2. */
  slots: ArrayLike<number>;
  physical?: number;
}

export type ArtNetPortFields = Pick<ArtNetPort, 'portAddress'> &
  Partial<Omit<ArtNetPort, 'index'>>;

export interface ArtPollReplyFields extends Partial<
  Omit<ArtPollReplyPacket, 'kind' | 'ports'>
> {
  address: string;
  /** At most 4 outputs or inputs, which share the net and subnet of the first. */
  ports?: ArtNetPortFields[];
}

function createPacket(size: number, opcode: number) {
  const bytes = new Uint8Array(size);
  const view = new DataView(bytes.buffer);
  bytes.set(ARTNET_IDENTIFIER);
  view.setUint16(HEADER_OFFSETS.opcode, opcode, true);
  return {bytes, view};
}

/** Returns the number after sequence. It wraps from 255 to 1. */
export function getNextSequence(sequence: number): number {
  return (sequence % 255) + 1;
}

/** Asks for one reply from every device, and subscribes to nothing. */
export function encodeArtPoll(): Uint8Array {
  const {bytes, view} = createPacket(POLL_SIZE, OPCODES.poll);
  view.setUint16(HEADER_OFFSETS.version, PROTOCOL_VERSION);
  return bytes;
}

export function encodeArtDmx({
  portAddress,
  sequence,
  slots,
  physical = 0,
}: ArtDmxFields): Uint8Array {
  assertInRange('portAddress', portAddress, 0, MAX_PORT_ADDRESS);
  assertInRange('slots.length', slots.length, 0, SLOT_COUNT);
  const slotCount = Math.max(2, slots.length + (slots.length % 2));
  const {bytes, view} = createPacket(
    DMX_OFFSETS.slots + slotCount,
    OPCODES.dmx,
  );
  view.setUint16(HEADER_OFFSETS.version, PROTOCOL_VERSION);
  bytes[DMX_OFFSETS.sequence] = sequence;
  bytes[DMX_OFFSETS.physical] = physical;
  view.setUint16(DMX_OFFSETS.portAddress, portAddress, true);
  view.setUint16(DMX_OFFSETS.length, slotCount);
  bytes.set(slots, DMX_OFFSETS.slots);
  return bytes;
}

function writePorts(bytes: Uint8Array, ports: ArtNetPortFields[]): void {
  assertInRange('ports.length', ports.length, 0, MAX_REPLY_PORT_COUNT);
  const {net, subnet} = splitPortAddress(ports[0]?.portAddress ?? 0);
  bytes[REPLY_OFFSETS.net] = net;
  bytes[REPLY_OFFSETS.subnet] = subnet;
  bytes[REPLY_OFFSETS.portCount + 1] = ports.length;
  ports.forEach((port, index) => {
    const {typeBit, statusOffset, switchOffset} =
      PORT_LAYOUTS[port.direction ?? 'output'];
    bytes[REPLY_OFFSETS.portTypes + index] = typeBit;
    bytes[switchOffset + index] = splitPortAddress(port.portAddress).universe;
    bytes[statusOffset + index] =
      (port.isActive ? PORT_STATUS_BITS.active : 0) |
      (port.isMerging ? PORT_STATUS_BITS.merging : 0) |
      (port.isSacn ? PORT_STATUS_BITS.sacn : 0);
  });
}

export function encodeArtPollReply(fields: ArtPollReplyFields): Uint8Array {
  const {bytes, view} = createPacket(REPLY_SIZE, OPCODES.pollReply);
  const mac = fields.mac?.split(':').map(digits => parseInt(digits, 16));
  bytes.set(splitOctets(fields.address), REPLY_OFFSETS.address);
  view.setUint16(REPLY_OFFSETS.udpPort, ARTNET_PORT, true);
  view.setUint16(REPLY_OFFSETS.firmware, fields.firmware ?? 0);
  writeText(bytes, SHORT_NAME_FIELD, fields.shortName ?? '');
  writeText(bytes, LONG_NAME_FIELD, fields.longName ?? '');
  writeText(bytes, NODE_REPORT_FIELD, fields.nodeReport ?? '');
  writePorts(bytes, fields.ports ?? []);
  bytes[REPLY_OFFSETS.style] = STYLES.indexOf(fields.style ?? 'node');
  bytes.set(mac ?? [], REPLY_OFFSETS.mac);
  bytes[REPLY_OFFSETS.bindIndex] = fields.bindIndex ?? 1;
  bytes[REPLY_OFFSETS.status2] = fields.usesDhcp ? STATUS2_DHCP_BIT : 0;
  return bytes;
}
