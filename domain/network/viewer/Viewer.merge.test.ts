import {startViewer} from '../../../test/network/startViewer';
import {NOT_DRIVEN} from '../merge';

const PRIORITIES = {startCode: 0xdd};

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
