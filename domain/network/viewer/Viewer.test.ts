import {systemClock} from '../../../services/systemClock';
import {createNetworkFakes} from '../../../test/fakes/network';
import {
  createArtDmxPacket,
  createCid,
  createSacnPacket,
} from '../../../test/fakes/network/packets';
import type {SacnDataFields} from '../../sacn/encode';
import {NOT_DRIVEN} from '../merge';
import type {NetworkUniverse} from '../universes';
import {createViewer, PAINT_INTERVAL_MS} from './Viewer';

const PRIORITIES = {startCode: 0xdd};

function startViewer(
  target: NetworkUniverse = {protocol: 'sacn', universe: 1},
) {
  const {transport} = createNetworkFakes();
  const viewer = createViewer({clock: systemClock, transport}, target);
  const stopListening = viewer.startListening();

  /** Returns a function that sends one packet with the source's next sequence number. */
  function createSender(
    cidByte: number,
    defaults: Partial<SacnDataFields> = {},
  ) {
    let sequence = 0;
    return (slots: number[], fields: Partial<SacnDataFields> = {}) =>
      transport.deliver(
        createSacnPacket({
          cid: createCid(cidByte),
          sequence: sequence++,
          slots,
          ...defaults,
          ...fields,
        }),
      );
  }

  function getNextSnapshot() {
    jest.advanceTimersByTime(PAINT_INTERVAL_MS);
    return viewer.snapshot.getValue();
  }

  return {
    transport,
    viewer,
    stopListening,
    sendMain: createSender(1),
    sendBackup: createSender(2, {sourceName: 'Backup', priority: 90}),
    getNextSnapshot,
    getLevels: (count = 1) => [
      ...getNextSnapshot().grid.levels.slice(0, count),
    ],
  };
}

beforeEach(() => {
  jest.useFakeTimers().clearAllTimers();
});

describe('sACN merge', () => {
  test('distinguishes level 0 from no source', () => {
    const {sendMain, getLevels} = startViewer();

    sendMain([0]);

    expect(getLevels(2)).toEqual([0, NOT_DRIVEN]);
  });

  test('gives each slot to the highest priority', () => {
    const {sendMain, sendBackup, getLevels} = startViewer();

    sendMain([10]);
    sendBackup([200, 200]);

    expect(getLevels(2)).toEqual([10, 200]);
  });

  test('breaks a tie with the highest level', () => {
    const {sendMain, sendBackup, getLevels} = startViewer();

    sendMain([10, 99]);
    sendBackup([200, 5], {priority: 100});

    expect(getLevels(2)).toEqual([200, 99]);
  });

  test('accepts priority 0', () => {
    const {sendMain, getLevels} = startViewer();

    sendMain([7], {priority: 0});

    expect(getLevels()).toEqual([7]);
  });

  test('lists a preview source without merging it', () => {
    const {sendMain, getLevels, getNextSnapshot} = startViewer();

    sendMain([255], {isPreview: true});

    expect(getLevels()).toEqual([NOT_DRIVEN]);
    expect(getNextSnapshot().sources).toMatchObject([{isPreview: true}]);
  });

  test('takes no levels from another start code', () => {
    const {sendMain, getLevels} = startViewer();

    sendMain([1]);
    sendMain([255], {startCode: 0xcc});

    expect(getLevels()).toEqual([1]);
  });

  test('applies per-address priorities that arrive before the levels', () => {
    const {sendMain, sendBackup, getLevels} = startViewer();

    sendMain([1, 1]);
    sendBackup([150, 50, 0], PRIORITIES);
    sendBackup([2, 2, 2, 2]);

    expect(getLevels(4)).toEqual([2, 1, NOT_DRIVEN, NOT_DRIVEN]);
  });

  test('returns to the packet priority 2.5 s after per-address priorities stop', () => {
    const {sendMain, getLevels} = startViewer();
    sendMain([0], PRIORITIES);

    const levelsBySecond = [1, 2, 3].map(() => {
      jest.advanceTimersByTime(900);
      sendMain([9]);
      return getLevels()[0];
    });

    expect(levelsBySecond).toEqual([NOT_DRIVEN, NOT_DRIVEN, 9]);
  });

  test('shows one source in place of the merge', () => {
    const {viewer, sendMain, sendBackup, getLevels} = startViewer();
    sendMain([10]);
    sendBackup([200]);

    viewer.selectSource('02'.repeat(16));

    expect(getLevels()).toEqual([200]);
  });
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
    const {sendMain, getNextSnapshot} = startViewer();
    sendMain([5]);

    const getTime = jest
      .spyOn(systemClock, 'getMonotonicTimeMs')
      .mockReturnValue(performance.now() + 3000);
    const {sources} = getNextSnapshot();
    getTime.mockRestore();

    expect(sources).toMatchObject([{status: 'live'}]);
  });

  test('hands over to the backup at once after three terminated packets', () => {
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
});

describe('display', () => {
  test('highlights a change that lasted one packet, for 2 s', () => {
    const {sendMain, getNextSnapshot} = startViewer();

    [0, 255, 0].forEach(level => sendMain([level, 0]));

    jest.advanceTimersByTime(1850);
    expect([...getNextSnapshot().grid.highlights.slice(0, 2)]).toEqual([1, 0]);
    jest.advanceTimersByTime(100);
    expect(getNextSnapshot().grid.highlights[0]).toBe(0);
  });

  test('keeps a change that lasted one packet in the history for 30 s', () => {
    const {sendMain, getNextSnapshot} = startViewer();
    const getPeak = () =>
      Math.max(...getNextSnapshot().history.map(frame => frame[0]));

    [0, 255, 0].forEach(level => sendMain([level]));

    jest.advanceTimersByTime(29_000);
    expect(getPeak()).toBe(255);
    jest.advanceTimersByTime(2000);
    expect(getPeak()).toBe(0);
  });

  test('leaves the history empty for a gap in listening', () => {
    const {viewer, stopListening, sendMain, getNextSnapshot} = startViewer();
    sendMain([9]);

    stopListening();
    jest.advanceTimersByTime(10_000);
    viewer.startListening();

    expect(getNextSnapshot().history.at(-10)?.[0]).toBe(NOT_DRIVEN);
  });

  test('paints at most 15 times a second', () => {
    const {viewer, sendMain} = startViewer();
    const onPaint = jest.fn();
    viewer.snapshot.subscribe(onPaint);

    setInterval(() => sendMain([Date.now() % 256]), 1);
    jest.advanceTimersByTime(2000);

    expect(onPaint).toHaveBeenCalledTimes(29);
  });

  test('joins the neighboring universes only while its own is silent', () => {
    const {transport, sendMain} = startViewer({protocol: 'sacn', universe: 2});

    jest.advanceTimersByTime(2100);
    expect(transport.listJoinedGroups()).toEqual([
      '239.255.0.1',
      '239.255.0.2',
      '239.255.0.3',
    ]);

    sendMain([1], {universe: 2});
    jest.advanceTimersByTime(100);
    expect(transport.listJoinedGroups()).toEqual(['239.255.0.2']);
    expect(transport.listOpenPorts()).toEqual([5568]);
  });
});

describe('flicker finder', () => {
  function startFinder() {
    const context = startViewer();
    context.sendMain([100, 100]);
    context.viewer.startFlickerFinder();
    return {...context, getLog: () => context.viewer.getFlickerLog()!};
  }

  test('latches the extremes of a slot and counts its departures', () => {
    const {sendMain, getLog} = startFinder();

    [101, 180, 100, 20, 100].forEach(level => sendMain([100, level]));

    expect(getLog().slots).toEqual([
      {
        slotIndex: 1,
        startLevel: 100,
        minimum: 20,
        maximum: 180,
        count: 2,
        lastChangeMs: Date.now(),
      },
    ]);
  });

  test('keeps watching while the display is paused', () => {
    const {viewer, sendMain, getLog} = startFinder();

    viewer.setPaused(true);
    sendMain([0, 100]);

    expect(getLog().slots).toHaveLength(1);
  });

  test('logs a source loss and return as two events and no flicker', () => {
    const {sendMain, getLog} = startFinder();

    jest.advanceTimersByTime(3000);
    sendMain([100, 100]);

    expect(getLog().entries).toMatchObject([
      {kind: 'lost', sourceTitle: 'Main'},
      {kind: 'live', sourceTitle: 'Main'},
    ]);
  });

  test('logs no flicker when the backup is heard first after an outage', () => {
    const {sendMain, sendBackup, getLog} = startFinder();
    sendBackup([0, 0]);
    jest.advanceTimersByTime(3000);

    sendBackup([0, 0]);
    jest.advanceTimersByTime(900);
    sendMain([100, 100]);

    expect(getLog().slots).toEqual([]);
  });

  test('logs the levels of the backup when only it returns from an outage', () => {
    const {sendBackup, getLog} = startFinder();
    sendBackup([100, 0]);
    jest.advanceTimersByTime(3000);

    sendBackup([100, 0]);
    jest.advanceTimersByTime(1500);
    sendBackup([100, 0]);

    expect(getLog().slots).toMatchObject([{slotIndex: 1, minimum: 0}]);
  });

  test('limits the log to 5,000 departures and counts the rest', () => {
    const {sendMain, getLog} = startFinder();

    for (let index = 0; index < 2 * 5010; index++) {
      sendMain([index % 2 ? 100 : 0, 100]);
    }

    expect(getLog().entries).toHaveLength(5000);
    expect(getLog()).toMatchObject({omittedCount: 10, slots: [{count: 5010}]});
  });
});
