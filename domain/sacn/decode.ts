import * as packetFields from '../network/packetFields';
import * as patchAddress from '../patch/address';
import * as layout from './layout';

// Metro resolves a named import on every use, which costs more than decoding the packet.
const {formatHex, hasBytesAt, readText, readUint16, readUint32} = packetFields;
const {MAX_UNIVERSE, SLOT_COUNT} = patchAddress;
const {
  ACN_IDENTIFIER,
  CID_SIZE,
  DATA_OFFSETS,
  DEFAULT_PRIORITY,
  DISCOVERY_OFFSETS,
  DMP_HEADER,
  DRAFT_NAME_FIELD,
  DRAFT_OFFSETS,
  FRAMING_OFFSETS,
  FRAMING_VECTORS,
  MAX_PRIORITY,
  NAME_FIELD,
  PREVIEW_OPTION,
  ROOT_OFFSETS,
  ROOT_VECTORS,
  SYNC_OFFSETS,
  SYNC_PACKET_SIZE,
  TERMINATED_OPTION,
  UNIVERSES_PER_PAGE,
} = layout;

export interface SacnDataPacket {
  kind: 'data';
  /** The whole packet, for readCid and readSourceName. */
  bytes: Uint8Array;
  universe: number;
  /** 0..200 */
  priority: number;
  sequence: number;
  isPreview: boolean;
  isTerminated: boolean;
  startCode: number;
  /** 0..512 values. A view of bytes, not a copy. */
  slots: Uint8Array;
}

interface SacnSyncPacket {
  kind: 'sync';
  bytes: Uint8Array;
  sequence: number;
  syncAddress: number;
}

export interface SacnDiscoveryPacket {
  kind: 'discovery';
  bytes: Uint8Array;
  page: number;
  lastPage: number;
  universes: number[];
}

type SacnPacket = SacnDataPacket | SacnSyncPacket | SacnDiscoveryPacket;

function isDataUniverse(universe: number): boolean {
  return universe >= 1 && universe <= MAX_UNIVERSE;
}

function readSlots(bytes: Uint8Array, offset: number, slotCount: number) {
  const end = offset + slotCount;
  return slotCount >= 0 && slotCount <= SLOT_COUNT && end <= bytes.length
    ? bytes.subarray(offset, end)
    : null;
}

function decodeData(bytes: Uint8Array): SacnDataPacket | null {
  const offsets = DATA_OFFSETS;
  const universe = readUint16(bytes, offsets.universe);
  const slotCount = readUint16(bytes, offsets.valueCount) - 1;
  const slots = readSlots(bytes, offsets.slots, slotCount);
  if (
    !slots ||
    !isDataUniverse(universe) ||
    readUint32(bytes, FRAMING_OFFSETS.vector) !== FRAMING_VECTORS.data ||
    !hasBytesAt(bytes, offsets.dmpHeader, DMP_HEADER)
  ) {
    return null;
  }
  const options = bytes[offsets.options];
  return {
    kind: 'data',
    bytes,
    universe,
    priority: Math.min(bytes[offsets.priority], MAX_PRIORITY),
    sequence: bytes[offsets.sequence],
    isPreview: (options & PREVIEW_OPTION) !== 0,
    isTerminated: (options & TERMINATED_OPTION) !== 0,
    startCode: bytes[offsets.startCode],
    slots,
  };
}

function decodeDraft(bytes: Uint8Array): SacnDataPacket | null {
  const offsets = DRAFT_OFFSETS;
  const universe = readUint16(bytes, offsets.universe);
  // Draft senders disagree on whether the count includes the start code.
  const slotCount = Math.min(
    readUint16(bytes, offsets.slotCount),
    bytes.length - offsets.slots,
  );
  const slots = readSlots(bytes, offsets.slots, slotCount);
  if (!slots || !isDataUniverse(universe)) {
    return null;
  }
  return {
    kind: 'data',
    bytes,
    universe,
    priority:
      Math.min(bytes[offsets.priority], MAX_PRIORITY) || DEFAULT_PRIORITY,
    sequence: bytes[offsets.sequence],
    isPreview: false,
    isTerminated: false,
    startCode: bytes[offsets.startCode],
    slots,
  };
}

function decodeSync(bytes: Uint8Array): SacnSyncPacket | null {
  if (bytes.length < SYNC_PACKET_SIZE) {
    return null;
  }
  return {
    kind: 'sync',
    bytes,
    sequence: bytes[SYNC_OFFSETS.sequence],
    syncAddress: readUint16(bytes, SYNC_OFFSETS.syncAddress),
  };
}

function decodeDiscovery(bytes: Uint8Array): SacnDiscoveryPacket | null {
  const listSize = bytes.length - DISCOVERY_OFFSETS.universes;
  if (listSize < 0) {
    return null;
  }
  const universes = Array.from(
    {length: Math.min(listSize >> 1, UNIVERSES_PER_PAGE)},
    (_, index) => readUint16(bytes, DISCOVERY_OFFSETS.universes + 2 * index),
  );
  return {
    kind: 'discovery',
    bytes,
    page: bytes[DISCOVERY_OFFSETS.page],
    lastPage: bytes[DISCOVERY_OFFSETS.lastPage],
    universes: universes.filter(isDataUniverse),
  };
}

function decodeExtended(bytes: Uint8Array) {
  switch (readUint32(bytes, FRAMING_OFFSETS.vector)) {
    case FRAMING_VECTORS.sync:
      return decodeSync(bytes);
    case FRAMING_VECTORS.discovery:
      return decodeDiscovery(bytes);
    default:
      return null;
  }
}

/** Returns null for anything that is not well-formed sACN. It never throws. */
export function decodeSacnPacket(bytes: Uint8Array): SacnPacket | null {
  if (!hasBytesAt(bytes, ROOT_OFFSETS.identifier, ACN_IDENTIFIER)) {
    return null;
  }
  switch (readUint32(bytes, ROOT_OFFSETS.vector)) {
    // Pathway Secure appends a signature to an ordinary data packet.
    case ROOT_VECTORS.data:
    case ROOT_VECTORS.pathwaySecure:
      return decodeData(bytes);
    case ROOT_VECTORS.draft:
      return decodeDraft(bytes);
    case ROOT_VECTORS.extended:
      return decodeExtended(bytes);
    default:
      return null;
  }
}

// Text is costly and rarely changes, so it is read on demand.

export function getCidBytes({bytes}: SacnPacket): Uint8Array {
  return bytes.subarray(ROOT_OFFSETS.cid, ROOT_OFFSETS.cid + CID_SIZE);
}

export function hasCid({bytes}: SacnPacket, cid: Uint8Array): boolean {
  return hasBytesAt(bytes, ROOT_OFFSETS.cid, cid);
}

/** Returns the sender's component identifier as 32 hexadecimal digits. */
export function readCid(packet: SacnPacket): string {
  return formatHex(getCidBytes(packet));
}

export function readSourceName({
  bytes,
}: SacnDataPacket | SacnDiscoveryPacket): string {
  const isDraft = readUint32(bytes, ROOT_OFFSETS.vector) === ROOT_VECTORS.draft;
  return readText(bytes, isDraft ? DRAFT_NAME_FIELD : NAME_FIELD);
}
