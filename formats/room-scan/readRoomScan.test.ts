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
