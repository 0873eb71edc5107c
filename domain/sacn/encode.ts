import chunk from 'lodash-es/chunk';
import {assertInRange, writeText} from '../network/packetFields';
import {MAX_UNIVERSE, SLOT_COUNT} from '../patch/address';
import {
  ACN_IDENTIFIER,
  CID_SIZE,
  DATA_OFFSETS,
  DEFAULT_PRIORITY,
  DISCOVERY_LIST_VECTOR,
  DISCOVERY_OFFSETS,
  DMP_HEADER,
  FRAMING_OFFSETS,
  FRAMING_VECTORS,
  LEVELS_START_CODE,
  MAX_PRIORITY,
  NAME_FIELD,
  PREAMBLE_SIZE,
  PREVIEW_OPTION,
  ROOT_OFFSETS,
  ROOT_VECTORS,
  TERMINATED_OPTION,
  UNIVERSES_PER_PAGE,
} from './layout';

const LENGTH_FLAGS = 0x7000;

interface SacnSender {
  /** 16 bytes */
  cid: Uint8Array;
  sourceName: string;
}

export interface SacnDataFields extends SacnSender {
  universe: number;
  /** Taken modulo 256. */
  sequence: number;
  /** 0..512 levels, or priorities when startCode is PRIORITIES_START_CODE. */
  slots: ArrayLike<number>;
  priority?: number;
  startCode?: number;
  isPreview?: boolean;
  isTerminated?: boolean;
}

function writeLayerLength(view: DataView, offset: number): void {
  view.setUint16(offset, LENGTH_FLAGS | (view.byteLength - offset));
}

function createPacket(size: number, {cid, sourceName}: SacnSender) {
  assertInRange('cid.length', cid.length, CID_SIZE, CID_SIZE);
  const bytes = new Uint8Array(size);
  const view = new DataView(bytes.buffer);
  view.setUint16(0, PREAMBLE_SIZE);
  bytes.set(ACN_IDENTIFIER, ROOT_OFFSETS.identifier);
  writeLayerLength(view, ROOT_OFFSETS.length);
  bytes.set(cid, ROOT_OFFSETS.cid);
  writeLayerLength(view, FRAMING_OFFSETS.length);
  writeText(bytes, NAME_FIELD, sourceName);
  return {bytes, view};
}

export function encodeSacnData(fields: SacnDataFields): Uint8Array {
  const {universe, slots, priority = DEFAULT_PRIORITY} = fields;
  assertInRange('universe', universe, 1, MAX_UNIVERSE);
  assertInRange('priority', priority, 0, MAX_PRIORITY);
  assertInRange('slots.length', slots.length, 0, SLOT_COUNT);

  const {bytes, view} = createPacket(DATA_OFFSETS.slots + slots.length, fields);
  view.setUint32(ROOT_OFFSETS.vector, ROOT_VECTORS.data);
  view.setUint32(FRAMING_OFFSETS.vector, FRAMING_VECTORS.data);
  bytes[DATA_OFFSETS.priority] = priority;
  bytes[DATA_OFFSETS.sequence] = fields.sequence;
  bytes[DATA_OFFSETS.options] =
    (fields.isPreview ? PREVIEW_OPTION : 0) |
    (fields.isTerminated ? TERMINATED_OPTION : 0);
  view.setUint16(DATA_OFFSETS.universe, universe);
  writeLayerLength(view, DATA_OFFSETS.dmpLength);
  bytes.set(DMP_HEADER, DATA_OFFSETS.dmpHeader);
  view.setUint16(DATA_OFFSETS.valueCount, slots.length + 1);
  bytes[DATA_OFFSETS.startCode] = fields.startCode ?? LEVELS_START_CODE;
  bytes.set(slots, DATA_OFFSETS.slots);
  return bytes;
}

/** Returns one packet per page of 512 universes. Send them to DISCOVERY_GROUP. */
export function encodeSacnDiscovery(
  sender: SacnSender,
  universes: readonly number[],
): Uint8Array[] {
  const sorted = [...universes].sort((first, second) => first - second);
  const pages = sorted.length > 0 ? chunk(sorted, UNIVERSES_PER_PAGE) : [[]];
  return pages.map((pageUniverses, page) => {
    const {bytes, view} = createPacket(
      DISCOVERY_OFFSETS.universes + 2 * pageUniverses.length,
      sender,
    );
    view.setUint32(ROOT_OFFSETS.vector, ROOT_VECTORS.extended);
    view.setUint32(FRAMING_OFFSETS.vector, FRAMING_VECTORS.discovery);
    writeLayerLength(view, DISCOVERY_OFFSETS.length);
    view.setUint32(DISCOVERY_OFFSETS.vector, DISCOVERY_LIST_VECTOR);
    bytes[DISCOVERY_OFFSETS.page] = page;
    bytes[DISCOVERY_OFFSETS.lastPage] = pages.length - 1;
    pageUniverses.forEach((universe, index) =>
      view.setUint16(DISCOVERY_OFFSETS.universes + 2 * index, universe),
    );
    return bytes;
  });
}
