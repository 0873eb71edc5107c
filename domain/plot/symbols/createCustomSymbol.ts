import {createRecordFields} from '../../records/StoredRecord';
import {getCenter, getSize} from '../geometry/bounds';
import {formatPath, getPathBounds, mapPath, type Path} from '../geometry/path';
import type {CustomSymbol} from '../records';
import {CUSTOM_SYMBOL_EXTENT} from './catalog';

export const MAX_CUSTOM_SYMBOL_BYTES = 1_000_000;
/** Keeps the stored path data within MAX_CUSTOM_SYMBOL_BYTES. */
export const MAX_CUSTOM_SYMBOL_POINT_COUNT = 50_000;
/** Gives a drawing of one straight line some size across it. */
const MIN_ASPECT_RATIO = 0.02;

/** path must have some extent. Its longer side measures sizeMeters. */
export function createCustomSymbol(
  name: string,
  path: Path,
  sizeMeters: number,
): CustomSymbol {
  const bounds = getPathBounds(path);
  const center = getCenter(bounds);
  const size = getSize(bounds);
  const longSide = Math.max(size.width, size.height);
  const width = Math.max(size.width, longSide * MIN_ASPECT_RATIO);
  const height = Math.max(size.height, longSide * MIN_ASPECT_RATIO);
  const normalizedPath = mapPath(path, ({x, y}) => ({
    x: (x - center.x) / width,
    y: (y - center.y) / height,
  }));
  return {
    ...createRecordFields(),
    name,
    svg: formatPath(normalizedPath, CUSTOM_SYMBOL_EXTENT),
    widthMeters: (sizeMeters * width) / longSide,
    lengthMeters: (sizeMeters * height) / longSide,
  };
}
