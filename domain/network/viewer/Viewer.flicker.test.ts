import {startViewer} from '../../../test/network/startViewer';

beforeEach(() => {
  jest.useFakeTimers().clearAllTimers();
});

describe('flicker finder', () => {
  function startFinder() {
    const context = startViewer();
    context.sendMain([100, 100]);
    context.viewer.startFlickerFinder();
    return {...context, getLog: () => context.viewer.getFlickerLog()!};
  }

  test('latches the extremes of a slot and counts its deviations', () => {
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

  test('logs no flicker when the backup is received first after an outage', () => {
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

  test('limits the log to 5,000 deviations and counts the rest', () => {
    const {sendMain, getLog} = startFinder();

    for (let index = 0; index < 2 * 5010; index++) {
      sendMain([index % 2 ? 100 : 0, 100]);
    }

    expect(getLog().entries).toHaveLength(5000);
    expect(getLog()).toMatchObject({omittedCount: 10, slots: [{count: 5010}]});
  });

  test('reports a log that was recorded while the display is paused', () => {
    const {viewer, sendMain, getNextSnapshot} = startFinder();

    viewer.setPaused(true);
    sendMain([0, 100]);

    expect(getNextSnapshot().hasFlickerLog).toBe(true);
  });
});
