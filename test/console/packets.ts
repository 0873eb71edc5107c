import {decodeSacnPacket} from '../../domain/sacn/decode';
import {encodeSacnData, type SacnDataFields} from '../../domain/sacn/encode';
import {getMulticastGroup, SACN_PORT} from '../../domain/sacn/layout';
import type {FakeTransport} from '../fakes/network/FakeTransport';

/** Returns the sACN data packets that the app has sent, of every start code. */
export function listSentData({sentPackets}: FakeTransport) {
  return sentPackets.flatMap(({bytes, timeMs}) => {
    const packet = decodeSacnPacket(bytes);
    return packet?.kind === 'data' ? {...packet, timeMs} : [];
  });
}

export function listSentLevels(transport: FakeTransport) {
  return listSentData(transport).filter(
    packet => packet.startCode === 0 && !packet.isTerminated,
  );
}

/** Returns the first slotCount values of the latest levels. */
export function getSentSlots(transport: FakeTransport, slotCount: number) {
  return [...listSentLevels(transport).at(-1)!.slots.subarray(0, slotCount)];
}

/** Streams from "FOH Console" on universe 1 until the timers are cleared. */
export function startOtherSource(
  transport: FakeTransport,
  fields: Partial<SacnDataFields> = {},
) {
  const {universe = 1} = fields;
  let sequence = 0;
  return setInterval(() => {
    transport.deliver({
      port: SACN_PORT,
      sourceAddress: '10.101.90.101',
      destinationAddress: getMulticastGroup(universe),
      bytes: encodeSacnData({
        cid: new Uint8Array(16).fill(9),
        sourceName: 'FOH Console',
        universe,
        sequence: sequence++,
        slots: [255],
        ...fields,
      }),
    });
  }, 1000);
}
