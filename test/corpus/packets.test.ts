import pick from 'lodash-es/pick';
import sum from 'lodash-es/sum';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {
  parseCapture,
  type TimedPacket,
} from '../../dev/stand-ins/network/parseCapture';
import {decodeArtNetPacket} from '../../domain/artnet/decode';
import {PROTOCOLS} from '../../domain/network/detector/protocols';
import {mergeSources} from '../../domain/network/merge';
import {isDriving} from '../../domain/network/Source';
import {createViewer} from '../../domain/network/viewer/Viewer';
import {
  decodeSacnPacket,
  readCid,
  readSourceName,
} from '../../domain/sacn/decode';
import {systemClock} from '../../services/systemClock';
import {createNetworkFakes} from '../fakes/network';
import {CORPUS_DIRECTORY, readCorpusFile, readCorpusJson} from './corpus';

type Fields = Record<string, unknown>;

/** expected is tshark's decoding. derived is model-labelled, for what tshark cannot decode. */
interface CorpusPacket extends TimedPacket {
  expected: Fields;
  derived?: Fields;
  label?: string;
}

const FILE_NAMES = readdirSync(path.join(CORPUS_DIRECTORY, 'packets')).filter(
  name => name.endsWith('.jsonl'),
);

function readPackets(fileName: string) {
  return parseCapture(readCorpusFile(`packets/${fileName}`)) as CorpusPacket[];
}

function describeSlots(slots: Uint8Array): Fields {
  return {
    slots: [...slots],
    slotCount: slots.length,
    slotSum: sum(slots),
    firstSlots: [...slots.subarray(0, 16)],
  };
}

function describeSacn(bytes: Uint8Array): Fields | null {
  const packet = decodeSacnPacket(bytes);
  if (!packet || packet.kind === 'sync') {
    return packet && {...packet};
  }
  const fields = {
    ...packet,
    sourceName: readSourceName(packet),
    cid: readCid(packet).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  };
  return packet.kind === 'data'
    ? {
        ...fields,
        ...describeSlots(packet.slots),
        options:
          Number(packet.isPreview) * 128 + Number(packet.isTerminated) * 64,
      }
    : fields;
}

function describeArtNet(bytes: Uint8Array): Fields | null {
  const packet = decodeArtNetPacket(bytes);
  switch (packet?.kind) {
    case 'dmx':
      return {
        ...packet,
        ...describeSlots(packet.slots),
        opcode: 0x5000,
        universe: packet.portAddress,
      };
    case 'pollReply':
      return {
        ...pick(packet, 'shortName', 'longName', 'nodeReport'),
        opcode: 0x2100,
        ipAddress: packet.address,
        macAddress: packet.mac,
        firmwareVersion: packet.firmware,
      };
    case 'poll':
      return {opcode: 0x2000};
    default:
      return packet;
  }
}

function getExpectedProtocolId({expected, derived, label}: CorpusPacket) {
  return expected.protocol === 'acn' || derived
    ? 'sacn'
    : (expected.protocol ?? label);
}

describe.each(FILE_NAMES)('%s', fileName => {
  test('classifies every packet, by signature where the protocol has one', () => {
    for (const packet of readPackets(fileName)) {
      const protocol = PROTOCOLS.find(({ports}) => ports.includes(packet.port));

      expect(protocol?.id).toBe(getExpectedProtocolId(packet));
      expect(protocol?.signature?.(packet.bytes)).not.toBe(false);
    }
  });

  test('decodes sACN and Art-Net as tshark does, and nothing else', () => {
    for (const packet of readPackets(fileName)) {
      const actual = describeSacn(packet.bytes) ?? describeArtNet(packet.bytes);
      const expected = {...packet.expected, ...packet.derived};

      expect(actual !== null).toBe([5568, 6454].includes(packet.port));
      expect(actual ?? {}).toMatchObject(
        pick(expected, Object.keys(actual ?? {})),
      );
    }
  });
});

test("passes through the same merged states as ETC's sACN library", () => {
  jest.useFakeTimers();
  const states = readCorpusJson<
    {timeMs: number; levels: number[]; priorities: number[]}[]
  >('packets/sacn-etc-priority-merge.expected.json');
  const {transport} = createNetworkFakes();
  const viewer = createViewer(
    {clock: systemClock, transport},
    {protocol: 'sacn', universe: 1},
  );
  viewer.startListening();
  transport.replay(readPackets('sacn-etc-priority-merge.jsonl'));
  // ETC reports slots 1-10, with 0 for the level and the priority of a slot that has no source.
  const convertToEtc = (values: Int16Array) =>
    Array.from(values.subarray(0, 10), value => Math.max(value, 0));
  const settlingMs = 200;

  const actualStates = states.map(({timeMs}) => {
    jest.advanceTimersByTime(timeMs + settlingMs - performance.now());
    const {grid, sources} = viewer.snapshot.getValue();
    return {
      timeMs,
      levels: convertToEtc(grid.levels),
      priorities: convertToEtc(
        mergeSources(sources.filter(isDriving)).priorities,
      ),
    };
  });

  expect(actualStates).toEqual(states);
});
