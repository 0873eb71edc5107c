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
  addPoints,
  getDirectionDeg,
  getDistance,
  getMidpoint,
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

export interface RoomWall extends RoomItem {
  /** The circle that a curved wall follows. Its center is in meters from the wall's, with x along the wall's width. */
  curve?: {center: Point; radiusMeters: number};
}

export interface Room {
  /** Never empty. */
  walls: RoomWall[];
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

/**
 * Returns the ends of wall, and the middle of a curved one, in the coordinates of its curve.
 * A curved wall spans its width on the near side of the circle.
 */
function listWallPoints({widthMeters, curve}: RoomWall): Point[] {
  const halfWidth = widthMeters / 2;
  if (!curve || curve.center.y === 0) {
    return [-halfWidth, halfWidth].map(x => ({x, y: 0}));
  }
  const {center, radiusMeters} = curve;
  return [-halfWidth, 0, halfWidth].map(x => {
    const depth = Math.sqrt(
      Math.max(radiusMeters ** 2 - (x - center.x) ** 2, 0),
    );
    return {x, y: center.y - Math.sign(center.y) * depth};
  });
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
  function createWall(wall: RoomWall): RunElement {
    const pose = getPose(wall);
    const points = listWallPoints(wall).map(point =>
      addPoints(
        pose,
        scalePoint(
          rotatePoint(point, pose.rotationDeg),
          1 / DEFAULT_METERS_PER_UNIT,
        ),
      ),
    );
    const isClockwise =
      normalizeAngle(getDirectionDeg(pose, roomCenter) - pose.rotationDeg) <
      180;
    return createRun({
      profileId: 'wall',
      runShape: points.length > 2 ? 'curved' : 'straight',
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
