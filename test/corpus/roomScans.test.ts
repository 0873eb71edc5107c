import {createRoomPlot} from '../../domain/plot/createRoomPlot';
import {isRun, isSymbol} from '../../domain/plot/elements';
import {getDistance, getMidpoint} from '../../domain/plot/geometry/point';
import {getRunLengthMeters} from '../../domain/plot/loads';
import {getMetersPerUnit} from '../../domain/plot/scale';
import {isRoomScan} from '../../formats/room-scan/isRoomScan';
import {readRoomScan} from '../../formats/room-scan/readRoomScan';
import {readCorpusFile} from './corpus';

interface Wall {
  dimensions: number[];
  transform: number[];
}

describe.each([
  ['open3dfloorplan_test-roomplan.json', 2],
  ['open3dfloorplan_test-room2.json', 4],
])('%s', (fileName, openingCount) => {
  const text = Buffer.from(readCorpusFile(`room-scans/${fileName}`)).toString();
  const sourceWalls: Wall[] = JSON.parse(text).walls;
  const plot = createRoomPlot(readRoomScan(text), {name: fileName});
  const walls = plot.elements.filter(isRun);

  test('is recognized from its first kilobyte', () => {
    expect(isRoomScan(text.slice(0, 1024))).toBe(true);
  });

  test('keeps every wall length to 1 mm', () => {
    expect(walls.map(wall => getRunLengthMeters(plot, wall))).toEqual(
      sourceWalls.map(wall => expect.closeTo(wall.dimensions[0], 3)),
    );
  });

  test('keeps the distance between every two walls to 1 mm', () => {
    const centers = walls.map(({points}) => getMidpoint(points[0], points[1]));
    const sourceCenters = sourceWalls.map(({transform}) => ({
      x: transform[12],
      y: transform[14],
    }));

    expect(
      centers.flatMap(first =>
        centers.map(
          second => getDistance(first, second) * getMetersPerUnit(plot),
        ),
      ),
    ).toEqual(
      sourceCenters.flatMap(first =>
        sourceCenters.map(second =>
          expect.closeTo(getDistance(first, second), 3),
        ),
      ),
    );
  });

  test.each(['door', 'window'])('puts each %s in a wall', symbolId => {
    expect(
      plot.elements
        .filter(isSymbol)
        .filter(symbol => symbol.symbolId === symbolId && symbol.attachedRunId),
    ).toHaveLength(openingCount);
  });
});
