import {isSymbol} from '../elements';
import type {Plot} from '../records';
import {replaceElements} from './replaceElements';

interface ReferenceLine {
  lengthUnits: number;
  lengthMeters: number;
}

/** Positions keep their plot units, so traced geometry stays on the background while symbols resize. */
export function setScale(
  plot: Plot,
  {lengthUnits, lengthMeters}: ReferenceLine,
): Plot {
  if (!(lengthUnits > 0 && lengthMeters > 0)) {
    throw new RangeError(
      `lengthUnits and lengthMeters must exceed 0, got ${lengthUnits} and ${lengthMeters}`,
    );
  }
  // Replacing each symbol with itself moves cables to the resized ports.
  return replaceElements(
    {...plot, scaleMetersPerUnit: lengthMeters / lengthUnits},
    plot.elements.filter(isSymbol),
  );
}
