import {strToU8} from 'fflate';
import chunk from 'lodash-es/chunk';
import {
  encodeArtDmx,
  encodeArtPollReply,
  type ArtPollReplyFields,
} from '../../../../domain/artnet/encode';
import {
  ARTNET_PORT,
  MAX_REPLY_PORT_COUNT,
} from '../../../../domain/artnet/layout';
import type {DmxProtocol} from '../../../../domain/network/universes';
import {
  encodeSacnData,
  encodeSacnDiscovery,
} from '../../../../domain/sacn/encode';
import {
  CID_SIZE,
  DISCOVERY_GROUP,
  getMulticastGroup,
  SACN_PORT,
} from '../../../../domain/sacn/layout';
import type {UdpPacket} from '../MemoryTransport';
import {getSampleLevels} from './sampleLevels';
import type {Scenario, SimulatedConsole} from './scenarios';

export const FRAMES_PER_SECOND = 44;
const DISCOVERY_INTERVAL_SECONDS = 10;
const FLICKER_FRAME_INTERVAL = 60;
const BROADCAST_ADDRESS = '10.101.255.255';

/** Traffic of other protocols. Each packet is only its protocol's header. */
const OTHER_TRAFFIC: (UdpPacket & {frameInterval: number})[] = [
  {
    frameInterval: 2,
    port: 56565,
    sourceAddress: '10.101.70.10',
    destinationAddress: '236.10.10.10',
    bytes: Uint8Array.of(0x55, 0x67, 0x00, 0x80),
  },
  {
    frameInterval: 132,
    port: 4809,
    sourceAddress: '10.101.70.20',
    destinationAddress: '239.224.0.180',
    bytes: strToU8('CITP\x01\0\0\0'),
  },
  {
    frameInterval: 88,
    port: 29998,
    sourceAddress: '10.101.70.30',
    destinationAddress: BROADCAST_ADDRESS,
    bytes: new Uint8Array(32),
  },
];

function getIdentity({name, cidByte}: SimulatedConsole) {
  return {sourceName: name, cid: new Uint8Array(CID_SIZE).fill(cidByte)};
}

function getLevels(
  {flickerSlots, effectSlotCount = 0}: SimulatedConsole,
  universe: number,
  frame: number,
) {
  // The flicker finder needs static levels.
  const levels = getSampleLevels(
    universe,
    flickerSlots ? 0 : (frame * 1000) / FRAMES_PER_SECOND,
  );
  for (const slot of flickerSlots ?? []) {
    if (universe === 1 && frame % (FLICKER_FRAME_INTERVAL + slot) === 0) {
      levels[slot - 1] ^= 0x40;
    }
  }
  return levels.fill(frame % 256, 0, effectSlotCount);
}

function createLevelPacket(
  sender: SimulatedConsole,
  protocol: DmxProtocol,
  universe: number,
  frame: number,
): UdpPacket {
  const isSacn = protocol === 'sacn';
  return {
    sourceAddress: sender.address,
    destinationAddress: isSacn
      ? getMulticastGroup(universe)
      : BROADCAST_ADDRESS,
    port: isSacn ? SACN_PORT : ARTNET_PORT,
    // Most packets reach no socket, so they are encoded on demand.
    get bytes() {
      const slots = getLevels(sender, universe, frame);
      return isSacn
        ? encodeSacnData({
            ...getIdentity(sender),
            universe,
            priority: sender.priority,
            sequence: frame,
            slots,
          })
        : encodeArtDmx({
            portAddress: universe - 1,
            sequence: (frame % 255) + 1,
            slots,
          });
    },
  };
}

function listLevelPackets(
  sender: SimulatedConsole,
  frame: number,
): UdpPacket[] {
  const {isUnicast, lossInterval, protocols, universes} = sender;
  // The middle frame of each interval is lost, since no receiver can detect the loss of a sample's last frame.
  const isLost =
    lossInterval && frame % lossInterval === Math.floor(lossInterval / 2);
  if (isUnicast || isLost) {
    return [];
  }
  return protocols.flatMap(protocol =>
    universes.map(universe =>
      createLevelPacket(sender, protocol, universe, frame),
    ),
  );
}

function listDiscoveryPackets(sender: SimulatedConsole): UdpPacket[] {
  if (sender.omitsDiscovery) {
    return [];
  }
  return encodeSacnDiscovery(getIdentity(sender), sender.universes).map(
    bytes => ({
      sourceAddress: sender.address,
      destinationAddress: DISCOVERY_GROUP,
      port: SACN_PORT,
      bytes,
    }),
  );
}

export function listFramePackets(
  {consoles}: Scenario,
  frame: number,
  framesPerSecond = FRAMES_PER_SECOND,
): UdpPacket[] {
  const isDiscoveryDue =
    (frame / framesPerSecond) % DISCOVERY_INTERVAL_SECONDS === 1;
  return [
    ...consoles.flatMap(sender => listLevelPackets(sender, frame)),
    ...(isDiscoveryDue ? consoles.flatMap(listDiscoveryPackets) : []),
    ...OTHER_TRAFFIC.filter(
      ({frameInterval}) => consoles.length > 0 && frame % frameInterval === 0,
    ),
  ];
}

export function listPollReplies({consoles, nodes}: Scenario): UdpPacket[] {
  const controllers = consoles.filter(({protocols}) =>
    protocols.includes('artnet'),
  );
  const isSent = (portAddress: number) =>
    controllers.some(({universes}) => universes.includes(portAddress + 1));
  const replies: ArtPollReplyFields[] = [
    ...controllers.map(({name, address}) => ({
      address,
      longName: name,
      style: 'controller' as const,
      mac: '02:54:48:00:01:65',
      firmware: 0x0302,
    })),
    ...nodes.flatMap(({name, address, mac, portAddresses}) =>
      chunk(portAddresses, MAX_REPLY_PORT_COUNT).map((group, index) => ({
        address,
        mac,
        shortName: `Port ${index * MAX_REPLY_PORT_COUNT + 1}`,
        longName: name,
        nodeReport: '#0001 [0412] Power on tests passed',
        firmware: 0x0207,
        bindIndex: index + 1,
        ports: group.map(portAddress => ({
          portAddress,
          isActive: isSent(portAddress),
        })),
      })),
    ),
  ];
  return replies.map(fields => ({
    sourceAddress: fields.address,
    destinationAddress: BROADCAST_ADDRESS,
    port: ARTNET_PORT,
    bytes: encodeArtPollReply(fields),
  }));
}
