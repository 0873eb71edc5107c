import {
  getDirectionDeg,
  getDistance,
  getMidpoint,
  movePoint,
  ORIGIN,
  rotatePoint,
} from '../../domain/plot/geometry/point';

type Segment = [startX: number, startZ: number, endX: number, endZ: number];

/** A scan has an arbitrary heading. */
const HEADING_DEG = 28;

function createItem(
  identifier: string,
  [startX, startZ, endX, endZ]: Segment,
  depthMeters = 0,
) {
  const start = rotatePoint({x: startX, y: startZ}, HEADING_DEG);
  const end = rotatePoint({x: endX, y: endZ}, HEADING_DEG);
  const center = getMidpoint(start, end);
  const {x, y} = movePoint(ORIGIN, getDirectionDeg(start, end), 1);
  return {
    identifier,
    dimensions: [getDistance(start, end), 2.4, depthMeters],
    transform: [x, 0, y, 0, 0, 1, 0, 0, -y, 0, x, 0, center.x, 0, center.y, 1],
  };
}

/** An L-shaped room of 8 by 6 m, in the layout of a RoomPlan export. */
export const SAMPLE_ROOM_SCAN = {
  version: 2,
  walls: [
    createItem('north', [0, 0, 8, 0]),
    createItem('east', [8, 0, 8, 4]),
    createItem('alcoveSouth', [8, 4, 5.5, 4]),
    createItem('alcoveEast', [5.5, 4, 5.5, 6]),
    createItem('south', [5.5, 6, 0, 6]),
    createItem('west', [0, 6, 0, 0]),
  ],
  doors: [{...createItem('door', [2.1, 6, 1.2, 6]), parentIdentifier: 'south'}],
  windows: [
    {...createItem('leftWindow', [1.4, 0, 3, 0]), parentIdentifier: 'north'},
    {...createItem('rightWindow', [5, 0, 6.6, 0]), parentIdentifier: 'north'},
  ],
  openings: [],
  objects: [
    {...createItem('table', [3.2, 2.2, 4.8, 2.2], 0.9), category: {table: {}}},
    {...createItem('sofa', [0.55, 4.4, 0.55, 2.4], 0.9), category: {sofa: {}}},
  ],
};
