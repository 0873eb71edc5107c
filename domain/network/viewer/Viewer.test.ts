import {startViewer} from '../../../test/network/startViewer';
import {NOT_DRIVEN} from '../merge';

beforeEach(() => {
  jest.useFakeTimers().clearAllTimers();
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

  test('joins the neighboring universes only while its own has no source', () => {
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

  test('highlights no slot when another source is selected', () => {
    const {viewer, sendMain, sendBackup, getNextSnapshot} = startViewer();
    sendMain([10]);
    sendBackup([200]);
    jest.advanceTimersByTime(2100);

    viewer.selectSource('02'.repeat(16));

    expect(getNextSnapshot().grid.highlights[0]).toBe(0);
  });

  test("keeps the merge's levels out of a selected source's history", () => {
    const {viewer, sendMain, sendBackup, getNextSnapshot} = startViewer();
    sendMain([10]);
    sendBackup([200]);
    jest.advanceTimersByTime(1000);

    viewer.selectSource('02'.repeat(16));
    jest.advanceTimersByTime(1000);

    expect(new Set(getNextSnapshot().history.map(frame => frame[0]))).toEqual(
      new Set([NOT_DRIVEN, 200]),
    );
  });
});
