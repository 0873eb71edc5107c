import fc from 'fast-check';
import chunk from 'lodash-es/chunk';
import {SAMPLE_ROOM_SCAN} from '../../dev/samples/roomScan';
import {createRoomPlot} from '../../domain/plot/createRoomPlot';
import {isRun} from '../../domain/plot/elements';
import {scalePoint} from '../../domain/plot/geometry/point';
import {matchPoint} from '../../test/plotBuilders';
import {isRoomScan} from './isRoomScan';
import {readRoomScan, RoomScanError} from './readRoomScan';

const TEXT = JSON.stringify(SAMPLE_ROOM_SCAN);

test('turns the longest wall across the page without mirroring the room', () => {
  const plot = createRoomPlot(readRoomScan(TEXT), {name: 'Room'});

  const [north, east] = plot.elements
    .filter(isRun)
    .map(wall =>
      wall.points.map(point => scalePoint(point, plot.scaleMetersPerUnit!)),
    );
  expect(north).toEqual([matchPoint(0, 0), matchPoint(8, 0)]);
  expect(east).toEqual([matchPoint(8, 0), matchPoint(8, 4)]);
});

test.each([
  [
    'a byte order mark and CRLF',
    `\ufeff${JSON.stringify(SAMPLE_ROOM_SCAN, null, 2).replace(/\n/g, '\r\n')}`,
  ],
  [
    'nested matrix columns',
    JSON.stringify(SAMPLE_ROOM_SCAN, (key, value) =>
      key === 'transform' ? chunk(value, 4) : value,
    ),
  ],
])('reads a scan with %s', (_name, text) => {
  expect(isRoomScan(text)).toBe(true);
  expect(readRoomScan(text)).toEqual(readRoomScan(TEXT));
});

describe('a wall 6 m wide with a radius of 5 m', () => {
  function readWall(center?: number[]) {
    const wall = {
      dimensions: [6, 2.4, 0],
      transform: [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1],
      curve: {radius: 5, center},
    };
    const plot = createRoomPlot(readRoomScan(JSON.stringify({walls: [wall]})), {
      name: 'Room',
    });
    const {runShape, points} = plot.elements.find(isRun)!;
    return {
      runShape,
      points: points.map(point => scalePoint(point, plot.scaleMetersPerUnit!)),
    };
  }

  test.each([
    [4, -1],
    [-4, 1],
  ])('about a center at z = %d passes through z = %d', (centerZ, middleZ) => {
    expect(readWall([0, centerZ])).toEqual({
      runShape: 'curved',
      points: [matchPoint(-3, 0), matchPoint(0, middleZ), matchPoint(3, 0)],
    });
  });

  test('is straight when the scan records no center', () => {
    expect(readWall().runShape).toBe('straight');
  });
});

test('reports a scan without walls', () => {
  expect(() => readRoomScan('{"walls": []}')).toThrow(
    new RoomScanError('noWalls'),
  );
});

test('rejects truncated and unrelated JSON with a RoomScanError', () => {
  const truncatedText = fc
    .nat(TEXT.length - 1)
    .map(length => TEXT.slice(0, length));
  const unrelatedText = fc
    .jsonValue()
    .map(wall => JSON.stringify({walls: [wall]}));
  fc.assert(
    fc.property(fc.oneof(truncatedText, unrelatedText, fc.json()), text => {
      expect(() => readRoomScan(text)).toThrow(RoomScanError);
    }),
    {seed: 6},
  );
});
