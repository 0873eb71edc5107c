import maxBy from 'lodash-es/maxBy';
import {addElements} from './edits/addElements';
import {attachSymbol} from './edits/attachments';
import {getCenterline} from './elementGeometry';
import {
  createRun,
  createSymbol,
  type RunElement,
  type SymbolElement,
} from './elements';
import {
  createCenteredBounds,
  getCenter,
  getCorners,
  getPointsBounds,
  type Size,
} from './geometry/bounds';
import {projectPoint} from './geometry/centerline';
import {
  getDirectionDeg,
  getDistance,
  getMidpoint,
  movePoint,
  normalizeAngle,
  ORIGIN,
  rotatePoint,
  scalePoint,
  type Point,
} from './geometry/point';
import {createLayer, createPlot, type Plot} from './records';
import {DEFAULT_METERS_PER_UNIT} from './scale';

/** The door symbol is as long as its leaf plus half of its opening's depth. */
const DOOR_ASPECT_RATIO = 975 / 900;

/** A wall, an opening or a piece of furniture, seen from above. */
export interface RoomItem {
  id: string;
  /** In meters. */
  center: Point;
  /** The direction of its width, clockwise. */
  directionDeg: number;
  widthMeters: number;
}

export interface Room {
  /** Never empty. */
  walls: RoomItem[];
  openings: (RoomItem & {
    symbolId: 'door' | 'window' | 'opening';
    wallId?: string;
  })[];
  furniture: (RoomItem & {symbolId: string; depthMeters: number})[];
}

export function createRectangularRoom(sizeMeters: Size): Room {
  const corners = getCorners(createCenteredBounds(ORIGIN, sizeMeters));
  const walls = corners.map((start, index) => {
    const end = corners[(index + 1) % corners.length];
    return {
      id: String(index),
      center: getMidpoint(start, end),
      directionDeg: getDirectionDeg(start, end),
      widthMeters: getDistance(start, end),
    };
  });
  return {walls, openings: [], furniture: []};
}

/** Draws a room in real units, turned so that its longest wall lies across the page. */
export function createRoomPlot(
  room: Room,
  fields: Parameters<typeof createPlot>[0],
): Plot {
  const turnDeg = -maxBy(room.walls, wall => wall.widthMeters)!.directionDeg;
  const getPose = ({center, directionDeg}: RoomItem) => ({
    ...scalePoint(rotatePoint(center, turnDeg), 1 / DEFAULT_METERS_PER_UNIT),
    rotationDeg: normalizeAngle(directionDeg + turnDeg),
  });
  const roomCenter = getCenter(getPointsBounds(room.walls.map(getPose)));

  /** A wall that runs clockwise around the room has its length label outside. */
  function createWall(wall: RoomItem): RunElement {
    const pose = getPose(wall);
    const halfLength = wall.widthMeters / DEFAULT_METERS_PER_UNIT / 2;
    const points = [-halfLength, halfLength].map(distance =>
      movePoint(pose, pose.rotationDeg, distance),
    );
    const isClockwise =
      normalizeAngle(getDirectionDeg(pose, roomCenter) - pose.rotationDeg) <
      180;
    return createRun({
      profileId: 'wall',
      points: isClockwise ? points : points.reverse(),
    });
  }

  const walls = room.walls.map(createWall);

  function createOpening(opening: Room['openings'][number]): SymbolElement {
    const {symbolId, widthMeters, wallId} = opening;
    const symbol = createSymbol({
      ...getPose(opening),
      symbolId,
      widthMeters,
      lengthMeters:
        symbolId === 'door' ? widthMeters * DOOR_ASPECT_RATIO : undefined,
    });
    const wall = walls[room.walls.findIndex(({id}) => id === wallId)];
    return wall
      ? attachSymbol(
          symbol,
          wall,
          projectPoint(getCenterline(wall), symbol).offset,
        )
      : symbol;
  }

  const furniture = room.furniture.map(item =>
    createSymbol({
      ...getPose(item),
      symbolId: item.symbolId,
      widthMeters: item.widthMeters,
      lengthMeters: item.depthMeters,
    }),
  );
  const plot = addElements(
    createPlot({
      ...fields,
      scaleMetersPerUnit: DEFAULT_METERS_PER_UNIT,
      hasRealUnits: true,
    }),
    [...walls, ...room.openings.map(createOpening)],
  );
  if (furniture.length === 0) {
    return plot;
  }
  const furnitureLayer = createLayer('Furniture');
  return addElements(
    {...plot, layers: [furnitureLayer, ...plot.layers]},
    furniture,
    furnitureLayer.id,
  );
}
