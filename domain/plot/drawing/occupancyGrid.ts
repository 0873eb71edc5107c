import {intersectsBounds, type Bounds} from '../geometry/bounds';

/** In output points: about the size of a label. */
const CELL_SIZE = 32;
/** Exceeds the row count of the largest sheet. */
const COLUMN_STRIDE = 4096;

interface OccupancyGrid {
  isFree(bounds: Bounds): boolean;
  occupy(bounds: Bounds): void;
}

/** Calls visitCell for each cell under bounds until it returns false, and returns whether it never did. */
function visitCells(
  {left, top, right, bottom}: Bounds,
  visitCell: (key: number) => boolean,
): boolean {
  const firstColumn = Math.floor(left / CELL_SIZE);
  const firstRow = Math.floor(top / CELL_SIZE);
  for (let column = firstColumn; column * CELL_SIZE <= right; column++) {
    for (let row = firstRow; row * CELL_SIZE <= bottom; row++) {
      if (!visitCell(column * COLUMN_STRIDE + row)) {
        return false;
      }
    }
  }
  return true;
}

/** Tracks the occupied areas of a page, so that a collision test reads only the neighbors. */
export function createOccupancyGrid(): OccupancyGrid {
  const cells = new Map<number, Bounds[]>();
  return {
    isFree(bounds) {
      const intersectsTarget = (other: Bounds) =>
        intersectsBounds(bounds, other);
      return visitCells(bounds, key => !cells.get(key)?.some(intersectsTarget));
    },
    occupy(bounds) {
      visitCells(bounds, key => {
        const cell = cells.get(key);
        if (cell) {
          cell.push(bounds);
        } else {
          cells.set(key, [bounds]);
        }
        return true;
      });
    },
  };
}
