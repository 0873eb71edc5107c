import {intersectsBounds, type Bounds} from '../geometry/bounds';

/** In output points: about the size of a label. */
const CELL_SIZE = 32;
/** Exceeds the row count of the largest sheet. */
const COLUMN_STRIDE = 4096;

export interface OccupancyGrid {
  isFree(bounds: Bounds): boolean;
  occupy(bounds: Bounds): void;
}

function listCellKeys({left, top, right, bottom}: Bounds): number[] {
  const keys: number[] = [];
  for (
    let column = Math.floor(left / CELL_SIZE);
    column * CELL_SIZE <= right;
    column++
  ) {
    for (
      let row = Math.floor(top / CELL_SIZE);
      row * CELL_SIZE <= bottom;
      row++
    ) {
      keys.push(column * COLUMN_STRIDE + row);
    }
  }
  return keys;
}

/** Tracks the taken areas of a page, so that a collision test reads only the neighbors. */
export function createOccupancyGrid(): OccupancyGrid {
  const cells = new Map<number, Bounds[]>();
  return {
    isFree: bounds =>
      !listCellKeys(bounds).some(key =>
        cells.get(key)?.some(other => intersectsBounds(bounds, other)),
      ),
    occupy(bounds) {
      for (const key of listCellKeys(bounds)) {
        const cell = cells.get(key) ?? [];
        cell.push(bounds);
        cells.set(key, cell);
      }
    },
  };
}
