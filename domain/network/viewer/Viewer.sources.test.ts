import {systemClock} from '../../../services/systemClock';
import {createArtDmxPacket} from '../../../test/fakes/network/packets';
import {startViewer} from '../../../test/network/startViewer';
import {NOT_DRIVEN} from '../merge';

beforeEach(() => {
  jest.useFakeTimers().clearAllTimers();
});

describe('sACN sequence', () => {
  test.each([
    {first: 50, second: 50, isAccepted: false, lostPacketCount: 0},
    {first: 50, second: 31, isAccepted: false, lostPacketCount: 0},
    {first: 50, second: 30, isAccepted: true, lostPacketCount: 0},
    {first: 255, second: 0, isAccepted: true, lostPacketCount: 0},
    {first: 254, second: 2, isAccepted: true, lostPacketCount: 3},
  ])(
    'handles $second after $first',
    ({first, second, isAccepted, lostPacketCount}) => {
      const {sendMain, getLevels, getNextSnapshot} = startViewer();

      sendMain([1], {sequence: first});
      sendMain([2], {sequence: second});

      expect(getLevels()).toEqual([isAccepted ? 2 : 1]);
      expect(getNextSnapshot().sources).toMatchObject([{lostPacketCount}]);
    },
  );

  test('counts no loss across a gap in listening', () => {
    const {viewer, stopListening, sendMain, getNextSnapshot} = startViewer();
    sendMain([1]);

    stopListening();
    viewer.startListening();
    sendMain([1], {sequence: 40});

    expect(getNextSnapshot().sources).toMatchObject([{lostPacketCount: 0}]);
  });

  test('measures the packet rate', () => {
    const {sendMain, getNextSnapshot} = startViewer();

    setInterval(() => sendMain([1]), 25);
    jest.advanceTimersByTime(1500);

    expect(getNextSnapshot().sources).toMatchObject([{packetsPerSecond: 40}]);
  });
});

describe('sACN source loss', () => {
  test('loses a source after 2.5 s and keeps it listed', () => {
    const {sendMain, getLevels, getNextSnapshot} = startViewer();
    sendMain([5]);

    jest.advanceTimersByTime(2400);
    expect(getLevels()).toEqual([5]);

    jest.advanceTimersByTime(100);
    expect(getLevels()).toEqual([NOT_DRIVEN]);
    expect(getNextSnapshot().sources).toMatchObject([{status: 'lost'}]);
  });

  test('keeps a source whose packets are queued behind a stall of 3 s', () => {
    const {viewer, sendMain} = startViewer();
    sendMain([5]);
    viewer.startFlickerFinder();

    const getTime = jest
      .spyOn(systemClock, 'getMonotonicTimeMs')
      .mockReturnValue(performance.now() + 3000);
    jest.advanceTimersToNextTimer();
    getTime.mockRestore();

    expect(viewer.getFlickerLog()?.sourceEvents).toEqual([]);
  });

  test('switches to the backup at once after three terminated packets', () => {
    const {sendMain, sendBackup, getLevels} = startViewer();
    sendMain([5]);
    sendBackup([9]);

    [1, 2, 3].forEach(() => sendMain([255], {isTerminated: true}));

    expect(getLevels()).toEqual([9]);
  });

  test('creates no source from a terminated packet', () => {
    const {sendMain, getNextSnapshot} = startViewer();

    sendMain([], {isTerminated: true});

    expect(getNextSnapshot().sources).toEqual([]);
  });

  test('never promotes the backup during an outage of both sources', () => {
    const {viewer, sendMain, sendBackup} = startViewer();
    const paintedLevels = new Set<number>();
    viewer.snapshot.subscribe(({grid}) => paintedLevels.add(grid.levels[0]));

    sendMain([5]);
    jest.advanceTimersByTime(900);
    sendBackup([9]);
    jest.advanceTimersByTime(5000);

    expect([...paintedLevels]).toEqual([5, NOT_DRIVEN]);
  });
});

describe('Art-Net', () => {
  const ARTNET_0 = {protocol: 'artnet', universe: 0} as const;

  test('merges two physical ports of one address by highest level', () => {
    const {transport, getLevels} = startViewer(ARTNET_0);

    transport.deliver(createArtDmxPacket({slots: [9, 1]}));
    transport.deliver(createArtDmxPacket({slots: [2, 8], physical: 1}));

    expect(getLevels(2)).toEqual([9, 8]);
  });

  test('keeps an idle source for 10 s', () => {
    const {transport, getLevels} = startViewer(ARTNET_0);
    transport.deliver(createArtDmxPacket({slots: [9]}));

    jest.advanceTimersByTime(9800);
    expect(getLevels()).toEqual([9]);

    jest.advanceTimersByTime(200);
    expect(getLevels()).toEqual([NOT_DRIVEN]);
  });

  test.each([
    ['wraps from 255 to 1', [254, 255, 1, 2], 0],
    ['is shared between universes', [1, 5, 9, 13], 0],
    ['skips two numbers', [1, 2, 5, 6], 2],
  ])('counts loss when the sequence %s', (_, sequences, lostPacketCount) => {
    const {transport, getNextSnapshot} = startViewer(ARTNET_0);

    sequences.forEach(sequence =>
      transport.deliver(createArtDmxPacket({sequence})),
    );

    expect(getNextSnapshot().sources).toMatchObject([
      {lostPacketCount, packetCount: 4},
    ]);
  });

  test('counts no loss when an idle universe takes a number from a shared counter', () => {
    const {transport, getNextSnapshot} = startViewer(ARTNET_0);

    [0, 0, 7, 0].forEach((portAddress, index) =>
      transport.deliver(createArtDmxPacket({portAddress, sequence: index + 1})),
    );

    expect(getNextSnapshot().sources).toMatchObject([{lostPacketCount: 0}]);
  });

  test('counts a loss among universes with a counter each', () => {
    const {transport, getNextSnapshot} = startViewer(ARTNET_0);

    for (const sequence of [1, 2, 3, 4]) {
      for (const portAddress of sequence === 3 ? [7] : [0, 7]) {
        transport.deliver(createArtDmxPacket({portAddress, sequence}));
      }
    }

    expect(getNextSnapshot().sources).toMatchObject([{lostPacketCount: 1}]);
  });
});
