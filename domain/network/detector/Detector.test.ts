import {systemClock} from '../../../services/systemClock';
import {createNetworkFakes} from '../../../test/fakes/network';
import {createArtDmxPacket} from '../../../test/fakes/network/packets';
import {createDetector} from './Detector';

const getHex = (text: string) => Buffer.from(text).toString('hex');
const ACN_HEADER_HEX = `00100000${getHex('ASC-E1.17')}0000007000`;

function startDetector() {
  const {transport} = createNetworkFakes();
  const {activities, startListening} = createDetector({
    clock: systemClock,
    transport,
  });
  const stopListening = startListening();

  function listDetectedAfter(durationMs: number) {
    jest.advanceTimersByTime(durationMs);
    return activities.getValue().filter(({match}) => match);
  }

  function classifyPacket(port: number, hex: string) {
    transport.deliver({
      ...createArtDmxPacket(),
      port,
      bytes: Buffer.from(hex, 'hex'),
    });
    return listDetectedAfter(1000).map(({protocol, match}) => [
      protocol.name,
      match,
    ]);
  }

  return {
    transport,
    startListening,
    stopListening,
    listDetectedAfter,
    classifyPacket,
  };
}

beforeEach(() => {
  jest.useFakeTimers().clearAllTimers();
});

describe.each([
  ['sACN', 5568, `${ACN_HEADER_HEX}00000004`],
  ['Art-Net', 6454, getHex('Art-Net\0')],
  ['MA-Net3', 30020, '4253'],
  ['RDMnet LLRP', 5569, `${ACN_HEADER_HEX}0000000a`],
  ['Pathport', 3792, 'ed01'],
  ['KiNET', 6038, '0401dc4a'],
  ['ShowNet', 2501, '202f'],
  ['ESP Net', 3333, getHex('ESPP')],
  ['PosiStageNet', 56565, '5667'],
  ['RTTrPM', 24002, '54414334'],
  ['OSC', 8001, getHex('#bundle\0')],
  ['CITP', 4809, getHex('CITP')],
  ['TCNet', 60001, `00000000${getHex('TCN')}`],
  ['RTP-MIDI', 5004, `ffff${getHex('IN')}`],
  ['Dante', 8708, '00'.repeat(16) + getHex('Audinate')],
  ['PTP', 320, `0b02${'00'.repeat(62)}`],
  ['mDNS', 5353, `00000000000100000000000005${getHex('local')}00000c0001`],
])('%s', (name, port, hex) => {
  test('matches by signature', () => {
    expect(startDetector().classifyPacket(port, hex)).toEqual([
      [name, 'signature'],
    ]);
  });

  test('matches other bytes by port only', () => {
    expect(startDetector().classifyPacket(port, '77'.repeat(40))).toEqual([
      [name, 'port'],
    ]);
  });
});

test('does not take other ACN traffic for sACN', () => {
  expect(
    startDetector().classifyPacket(5568, `${ACN_HEADER_HEX}00000001`),
  ).toEqual([['sACN', 'port']]);
});

test('keeps the rate, senders and last time of a protocol whose packets stop', () => {
  const {transport, listDetectedAfter} = startDetector();

  ['2.0.0.1', '2.0.0.1', '2.0.0.2'].forEach(address =>
    transport.deliver(createArtDmxPacket({}, address)),
  );
  const [{rates, senders, idleMs}] = listDetectedAfter(3000);

  expect(rates.slice(-3)).toEqual([3, 0, 0]);
  expect(senders).toEqual([
    {address: '2.0.0.1', packetCount: 2},
    {address: '2.0.0.2', packetCount: 1},
  ]);
  expect(idleMs).toBe(2000);
});

test('shows no rate from before a gap in listening', () => {
  const detector = startDetector();
  detector.transport.deliver(createArtDmxPacket());
  jest.advanceTimersByTime(1000);

  detector.stopListening();
  jest.advanceTimersByTime(60_000);
  detector.startListening();

  expect(Math.max(...detector.listDetectedAfter(1000)[0].rates)).toBe(0);
});

test.each([
  ['sACN', '239.255.0.1'],
  ['Pathport', '239.255.237.1'],
  ['SandNet', '237.1.2.1'],
  ['MA-Net3', '236.4.1.1'],
])('does not join the %s data group', (_, group) => {
  expect(startDetector().transport.listJoinedGroups()).not.toContain(group);
});
