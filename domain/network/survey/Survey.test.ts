import fc from 'fast-check';
import range from 'lodash-es/range';
import type {UdpPacket} from '../../../dev/stand-ins/network/MemoryTransport';
import {
  CONSOLE_ADDRESS,
  createArtDmxPacket,
  createCid,
  createReplyPacket,
  createSacnPacket,
  NODE_ADDRESS,
} from '../../../test/fakes/network/packets';
import {encodeSacnDiscovery} from '../../sacn/encode';
import {PROTOCOLS} from '../detector/protocols';
import {createSurvey} from './Survey';

const MACS = ['02:00:00:00:00:01', '02:00:00:00:00:02'];
const DISCOVERY_PACKET = {
  ...createSacnPacket(),
  bytes: encodeSacnDiscovery({cid: createCid(1), sourceName: 'Main'}, [500])[0],
};

/** The packets arrive 1 ms apart. */
function surveyPackets(packets: UdpPacket[], endMs = packets.length) {
  const survey = createSurvey();
  packets.forEach(({port, bytes, sourceAddress}, timeMs) =>
    survey.receivePacket(port, bytes, sourceAddress, timeMs),
  );
  return survey.getResult(endMs);
}

function overwriteBytes(
  packet: UdpPacket,
  bytesByOffset: Record<number, number[]>,
  length = packet.bytes.length,
) {
  const bytes = new Uint8Array(length);
  bytes.set(packet.bytes.subarray(0, length));
  Object.entries(bytesByOffset).forEach(([offset, values]) =>
    bytes.set(values, Number(offset)),
  );
  return {...packet, bytes};
}

function surveyReply(bytesByOffset: Record<number, number[]>, length?: number) {
  const reply = createReplyPacket({ports: [{portAddress: 3}]});
  return surveyPackets([overwriteBytes(reply, bytesByOffset, length)])
    .devices[0];
}

describe('devices', () => {
  test('combines the sACN and Art-Net of one address', () => {
    const {devices} = surveyPackets([
      createSacnPacket(),
      createArtDmxPacket(),
      createReplyPacket({
        address: CONSOLE_ADDRESS,
        longName: 'Desk',
        style: 'controller',
      }),
    ]);

    expect(devices).toMatchObject([
      {name: 'Desk', type: 'console', protocols: ['sACN', 'Art-Net']},
    ]);
  });

  test('lists a node once when it answers from two addresses', () => {
    const replies = ['2.0.0.1', '10.0.0.1'].map(address =>
      createReplyPacket({address, mac: MACS[0]}),
    );

    expect(surveyPackets(replies).devices).toHaveLength(1);
  });

  test.each([
    [19_999, 1],
    [20_000, 0],
  ])('after %d ms lists %d announced universes', (endMs, expectedCount) => {
    expect(
      surveyPackets([DISCOVERY_PACKET], endMs).announcedUniverses,
    ).toHaveLength(expectedCount);
  });
});

describe('conflicts', () => {
  test('reports two MACs that answer in turn from one address', () => {
    const replies = [...MACS, ...MACS].map(mac => createReplyPacket({mac}));

    expect(surveyPackets(replies).conflicts).toEqual([
      {kind: 'duplicateAddress', ip: NODE_ADDRESS, macs: MACS},
    ]);
  });

  test('reports none when one node replaces another', () => {
    const replies = [0, 0, 1, 1].map(index =>
      createReplyPacket({mac: MACS[index]}),
    );

    expect(surveyPackets(replies).conflicts).toEqual([]);
  });

  test('reports none when a console changes its address', () => {
    const packets = [1, 1, 2, 2].map((host, sequence) =>
      createSacnPacket({sequence}, `10.0.0.${host}`),
    );

    expect(surveyPackets(packets).conflicts).toEqual([]);
  });
});

describe('real-device quirks', () => {
  const ONE_PORT = [{portNumber: 1, direction: 'output', universe: 3}];

  test('Pknight CR011R: reads a 214-byte reply with filler in unused ports', () => {
    const filler = [0x31, 0x31, 0x31];

    expect(
      surveyReply({175: filler, 183: filler, 191: filler}, 214).ports,
    ).toMatchObject(ONE_PORT);
  });

  test.each([207, 240, 421])(
    'Robe, Showtec, Enttec: reads a reply of %d bytes',
    length => {
      expect(surveyReply({}, length)).toMatchObject({
        name: 'Node',
        ports: ONE_PORT,
      });
    },
  );

  test('Astera, LumenRadio Nova: stops a name at its NUL', () => {
    expect(surveyReply({49: [0xff, 0x41, 0x42]}).name).toBe('Node');
  });

  test('LumenRadio Aurora, Radig: accepts a byte-swapped UDP port', () => {
    expect(surveyReply({14: [0x19, 0x36]}).name).toBe('Node');
  });

  test('Aurora, FollowMe: does not identify devices by a zero MAC', () => {
    const replies = ['2.0.0.1', '2.0.0.2'].map(address =>
      createReplyPacket({address}),
    );

    expect(surveyPackets(replies).devices).toMatchObject([
      {mac: null},
      {mac: null},
    ]);
  });

  test.each([[[0, 0, 0, 0]], [[10, 0, 0, 9]]])(
    'Luminex DMX8: does not group by the BindIp %j',
    bindIp => {
      const replies = MACS.map((mac, index) =>
        overwriteBytes(createReplyPacket({address: `2.0.0.${index}`, mac}), {
          207: bindIp,
        }),
      );

      expect(surveyPackets(replies).devices).toHaveLength(2);
    },
  );

  test('grandMA3: gives the style and no ports for an unnamed reply with untyped ports', () => {
    const device = surveyReply({44: [0], 173: [4, 0, 0, 0, 0], 200: [1]});

    expect(device).toMatchObject({
      name: '',
      ip: NODE_ADDRESS,
      style: 'controller',
      type: 'console',
      ports: [],
    });
  });

  test('LumenRadio Stardust: lists no port that has no type', () => {
    expect(surveyReply({174: [0]}).ports).toEqual([]);
  });

  test('QLC+: lists no port beyond the port count', () => {
    expect(surveyReply({174: [0x80, 0x80, 0x80, 0x80]}).ports).toMatchObject(
      ONE_PORT,
    );
  });

  test('Netron, Swisson, Showtec: names the device from its long name', () => {
    const reply = createReplyPacket({
      shortName: 'Port 1',
      longName: 'Netron EN4',
    });

    expect(surveyPackets([reply]).devices[0].name).toBe('Netron EN4');
  });

  test('Luminex LumiCore: gives 64 bind indexes one row, with the ports in order', () => {
    const replies = range(64, 0).map(bindIndex =>
      createReplyPacket({bindIndex, ports: [{portAddress: bindIndex}]}),
    );

    expect(surveyPackets(replies).devices).toMatchObject([
      {
        ports: range(1, 65).map(number => ({
          portNumber: number,
          universe: number,
        })),
      },
    ]);
  });

  test('ELC, Radig: ignores a subnet repeated in SwOut', () => {
    expect(surveyReply({19: [2], 190: [0x23]}).ports[0].universe).toBe(35);
  });

  test('ETC: takes no levels and counts no loss from interleaved priorities', () => {
    const packets = [0, 0xdd, 0, 0xdd].map((startCode, sequence) =>
      createSacnPacket({startCode, sequence, slots: [startCode ? 100 : 7]}),
    );

    expect(surveyPackets(packets).sources).toMatchObject([
      {levels: Uint8Array.of(7), lostPacketCount: 0},
    ]);
  });

  test('Chataigne: reports a zero CID at two addresses', () => {
    const packets = [1, 2, 1, 2].map(host =>
      createSacnPacket({cid: createCid(0)}, `10.0.0.${host}`),
    );

    expect(surveyPackets(packets).conflicts).toMatchObject([
      {kind: 'duplicateCid', ips: ['10.0.0.1', '10.0.0.2']},
    ]);
  });

  test('hobby senders: lists a source whose sequence is stuck, with its error count', () => {
    const packets = range(5).map(() => createSacnPacket({sequence: 0}));

    expect(surveyPackets(packets).sources).toMatchObject([
      {status: 'live', outOfOrderCount: 4},
    ]);
  });
});

describe('bad traffic', () => {
  test('throws no exception on 100,000 mutated packets', () => {
    const originals = [
      createSacnPacket({slots: range(16)}),
      DISCOVERY_PACKET,
      createArtDmxPacket(),
      createReplyPacket({ports: [{portAddress: 1}]}),
    ];
    const survey = createSurvey();
    const values = fc.sample(fc.noBias(fc.nat()), {seed: 1, numRuns: 100_000});

    values.forEach((value, timeMs) => {
      const original = originals[timeMs % originals.length];
      const isTruncated = value % 7 === 0;
      const bytes = original.bytes.slice(
        0,
        isTruncated ? value % original.bytes.length : undefined,
      );
      for (const mutation of [value, values[value % values.length]]) {
        bytes[(mutation >> 8) % bytes.length] = mutation;
      }
      survey.receivePacket(
        original.port,
        bytes,
        `10.0.0.${value % 11}`,
        timeMs,
      );
      PROTOCOLS[value % PROTOCOLS.length].signature?.(bytes);
    });
    survey.receiver.expireSources(values.length);

    expect(survey.getResult(values.length).sources).toHaveLength(1000);
  });

  test('tracks at most 1,000 sources and devices in a flood', () => {
    const packets = range(1, 3001).map(universe =>
      createSacnPacket({universe}, `10.0.${universe >> 8}.${universe & 255}`),
    );

    const {sources, devices, isLimitReached} = surveyPackets(packets);

    expect([sources.length, devices.length, isLimitReached]).toEqual([
      1000,
      1000,
      true,
    ]);
  });

  test('merges at most 32 sources on one universe', () => {
    const packets = range(200).map(byte =>
      createSacnPacket({cid: createCid(byte)}),
    );

    expect(surveyPackets(packets).sources).toHaveLength(32);
  });
});
