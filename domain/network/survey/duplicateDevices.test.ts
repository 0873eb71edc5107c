import {createDeviceReport} from '../../../test/network/createDeviceReport';
import type {Device, DeviceReport} from '../records';
import {combineDevices, findDuplicatePair} from './duplicateDevices';
import {applyReport} from './matchDevices';

const MINUTE_MS = 60_000;

function createScannedDevice(
  timeMs: number,
  fields: Partial<DeviceReport> = {},
): Device {
  const report = createDeviceReport({mac: null, ...fields});
  return applyReport(undefined, report, timeMs);
}

const older = createScannedDevice(0);
const newer = createScannedDevice(MINUTE_MS, {ip: '10.0.0.2'});

describe('findDuplicatePair', () => {
  test('pairs a node that has no MAC with its record at an earlier address', () => {
    expect(findDuplicatePair(newer, [newer, older])).toEqual({older, newer});
  });

  test('pairs two records of one MAC', () => {
    const devices = [0, MINUTE_MS].map(timeMs =>
      createScannedDevice(timeMs, {mac: '02:00:00:00:00:01'}),
    );

    expect(findDuplicatePair(devices[0], devices)?.newer).toBe(devices[1]);
  });

  test.each([
    ['both answered one scan', [createScannedDevice(5000, {ip: '10.0.0.2'})]],
    ['the names differ', [createScannedDevice(MINUTE_MS, {name: 'Other'})]],
    [
      'only one has a MAC',
      [createScannedDevice(MINUTE_MS, {mac: '02:00:00:00:00:01'})],
    ],
    ['a third has the name', [newer, createScannedDevice(2 * MINUTE_MS)]],
  ])('returns null when %s', (_, others) => {
    expect(findDuplicatePair(older, [older, ...others])).toBeNull();
  });
});

describe('combineDevices', () => {
  test('keeps the id and edits of the older record at the newer address', () => {
    const edits = {name: 'Truss 1', type: 'other', notes: 'SL'} as const;

    expect(combineDevices({older: {...older, ...edits}, newer})).toMatchObject({
      ...edits,
      id: older.id,
      ip: '10.0.0.2',
    });
  });

  test('keeps the notes of both records', () => {
    const pair = {
      older: {...older, notes: 'First'},
      newer: {...newer, notes: 'Second'},
    };

    expect(combineDevices(pair).notes).toBe('First\nSecond');
  });
});
