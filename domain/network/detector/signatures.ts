import {strToU8} from 'fflate';
import {ACN_IDENTIFIER, ROOT_OFFSETS} from '../../sacn/layout';
import {hasBytesAt, readUint16, readUint32} from '../packetFields';

export type Signature = (bytes: Uint8Array) => boolean;

const DNS_HEADER_SIZE = 12;
const DNS_OPCODE_AND_RCODE_MASK = 0x780f;
const DNS_COUNT_OFFSETS = [4, 6, 8, 10];
const MIN_DNS_RECORD_SIZE = 5;
const PTP_HEADER_SIZE = 34;

/** Matches any one of the patterns, given as ASCII text or as bytes. */
export function matchAt(
  offset: number,
  ...patterns: (string | number[])[]
): Signature {
  const alternatives = patterns.map(pattern =>
    typeof pattern === 'string' ? strToU8(pattern) : pattern,
  );
  return bytes =>
    alternatives.some(expected => hasBytesAt(bytes, offset, expected));
}

export function matchAll(...signatures: Signature[]): Signature {
  return bytes => signatures.every(signature => signature(bytes));
}

export function matchAcn(rootVectors: number[]): Signature {
  return bytes =>
    hasBytesAt(bytes, ROOT_OFFSETS.identifier, ACN_IDENTIFIER) &&
    rootVectors.includes(readUint32(bytes, ROOT_OFFSETS.vector));
}

export function isMulticastDns(bytes: Uint8Array): boolean {
  const recordCount = DNS_COUNT_OFFSETS.reduce(
    (total, offset) => total + readUint16(bytes, offset),
    0,
  );
  return (
    (readUint16(bytes, 2) & DNS_OPCODE_AND_RCODE_MASK) === 0 &&
    recordCount > 0 &&
    DNS_HEADER_SIZE + recordCount * MIN_DNS_RECORD_SIZE <= bytes.length
  );
}

export function isPtp(bytes: Uint8Array): boolean {
  const version = bytes[1] & 0x0f;
  return bytes.length >= PTP_HEADER_SIZE && (version === 1 || version === 2);
}
