import {array, mixed, number, object, string, type InferType} from 'yup';
import type {Room, RoomItem, RoomWall} from '../../domain/plot/createRoomPlot';
import {getDirectionDeg, ORIGIN} from '../../domain/plot/geometry/point';

const MAX_METERS = 10_000;
const MIN_SIZE_METERS = 0.01;
/** Objects of any other category are drawn as a cabinet. */
const FURNITURE_SYMBOL_IDS = ['bed', 'chair', 'sofa', 'stairs', 'table'];

const numbersSchema = array(
  number().required().min(-MAX_METERS).max(MAX_METERS),
).required();
const itemSchema = object({
  identifier: string().default(''),
  parentIdentifier: string().nullable(),
  category: mixed(),
  /** Width, height and depth. */
  dimensions: numbersSchema.length(3),
  /** Column-major with Y up. Some exporters nest the four columns. */
  transform: numbersSchema
    .transform(value => (Array.isArray(value) ? value.flat() : value))
    .length(16),
  /** center is the local x and z. iOS 16 does not record it. */
  curve: object({
    radius: number().min(0).max(MAX_METERS),
    center: numbersSchema.length(2).optional(),
  })
    .nullable()
    .default(null),
});
const itemsSchema = array(itemSchema.required()).default([]);
const scanSchema = object({
  walls: itemsSchema,
  doors: itemsSchema,
  windows: itemsSchema,
  openings: itemsSchema,
  objects: itemsSchema,
});

type ScanItem = InferType<typeof itemSchema>;

export class RoomScanError extends Error {
  constructor(
    readonly kind: 'malformed' | 'noWalls' | 'tooLarge',
    options?: ErrorOptions,
  ) {
    super(`Cannot read the room scan: ${kind}`, options);
    this.name = 'RoomScanError';
  }
}

function parseScan(text: string) {
  try {
    return scanSchema.validateSync(JSON.parse(text.trim()));
  } catch (cause) {
    throw new RoomScanError('malformed', {cause});
  }
}

/** Seen from above, X runs across the page and Z down it. */
function toRoomItem({identifier, dimensions, transform}: ScanItem): RoomItem {
  return {
    id: identifier,
    center: {x: transform[12], y: transform[14]},
    directionDeg: getDirectionDeg(ORIGIN, {x: transform[0], y: transform[2]}),
    widthMeters: Math.max(dimensions[0], MIN_SIZE_METERS),
  };
}

function toWall(item: ScanItem): RoomWall {
  const {center, radius} = item.curve ?? {};
  return {
    ...toRoomItem(item),
    curve:
      center && radius
        ? {center: {x: center[0], y: center[1]}, radiusMeters: radius}
        : undefined,
  };
}

function toOpenings(
  items: ScanItem[],
  symbolId: Room['openings'][number]['symbolId'],
): Room['openings'] {
  return items.map(item => ({
    ...toRoomItem(item),
    symbolId,
    wallId: item.parentIdentifier ?? undefined,
  }));
}

/** Reads a RoomPlan CapturedRoom encoded as JSON. Throws RoomScanError. */
export function readRoomScan(text: string): Room {
  const {walls, doors, windows, openings, objects} = parseScan(text);
  if (walls.length === 0) {
    throw new RoomScanError('noWalls');
  }
  return {
    walls: walls.map(toWall),
    openings: [
      ...toOpenings(doors, 'door'),
      ...toOpenings(windows, 'window'),
      ...toOpenings(openings, 'opening'),
    ],
    furniture: objects.map(item => ({
      ...toRoomItem(item),
      symbolId:
        FURNITURE_SYMBOL_IDS.find(id =>
          Object.keys(item.category ?? {}).includes(id),
        ) ?? 'cabinet',
      depthMeters: Math.max(item.dimensions[2], MIN_SIZE_METERS),
    })),
  };
}
