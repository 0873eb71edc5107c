import type {UdpPacket} from '../../../dev/stand-ins/network/MemoryTransport';
import {
  encodeArtDmx,
  encodeArtPollReply,
  type ArtDmxFields,
  type ArtPollReplyFields,
} from '../../../domain/artnet/encode';
import {ARTNET_PORT} from '../../../domain/artnet/layout';
import {encodeSacnData, type SacnDataFields} from '../../../domain/sacn/encode';
import {
  CID_SIZE,
  getMulticastGroup,
  SACN_PORT,
} from '../../../domain/sacn/layout';

export const CONSOLE_ADDRESS = '10.101.90.101';
export const NODE_ADDRESS = '10.101.50.21';
const BROADCAST_ADDRESS = '10.101.255.255';

export function createCid(byte: number): Uint8Array {
  return new Uint8Array(CID_SIZE).fill(byte);
}

export function createSacnPacket(
  fields: Partial<SacnDataFields> = {},
  sourceAddress = CONSOLE_ADDRESS,
): UdpPacket {
  const {universe = 1} = fields;
  return {
    sourceAddress,
    destinationAddress: getMulticastGroup(universe),
    port: SACN_PORT,
    bytes: encodeSacnData({
      cid: createCid(1),
      sourceName: 'Main',
      universe,
      sequence: 0,
      slots: [0],
      ...fields,
    }),
  };
}

export function createArtDmxPacket(
  fields: Partial<ArtDmxFields> = {},
  sourceAddress = CONSOLE_ADDRESS,
): UdpPacket {
  return {
    sourceAddress,
    destinationAddress: BROADCAST_ADDRESS,
    port: ARTNET_PORT,
    bytes: encodeArtDmx({
      portAddress: 0,
      sequence: 0,
      slots: [0, 0],
      ...fields,
    }),
  };
}

export function createReplyPacket({
  address = NODE_ADDRESS,
  ...fields
}: Partial<ArtPollReplyFields> = {}): UdpPacket {
  return {
    sourceAddress: address,
    destinationAddress: BROADCAST_ADDRESS,
    port: ARTNET_PORT,
    bytes: encodeArtPollReply({address, longName: 'Node', ...fields}),
  };
}
