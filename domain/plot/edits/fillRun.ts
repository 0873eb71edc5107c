import maxBy from 'lodash-es/maxBy';
import times from 'lodash-es/times';
import {getCenterline} from '../elementGeometry';
import type {RunElement} from '../elements';
import {listAttachedSymbols} from '../plotIndex';
import type {Plot} from '../records';
import {getMetersPerUnit} from '../scale';
import {getRunEnds} from './reshapeRun';

const LENGTH_TOLERANCE_UNITS = 1e-6;
const CLEARANCE_METERS = 0.3;
/** Fractions of the spacing, in order of preference. */
const SHIFT_FRACTIONS = [0, 0.5, 0.25, -0.25];

interface RunSpacing {
  count: number;
  /** Null spreads the fixtures evenly over the run. */
  spacingMeters: number | null;
  /** Numbering starts at stage left, or downstage on a run that goes up the page, unless reversed. */
  isReversed: boolean;
}

export function isCrossStageRun(run: RunElement): boolean {
  const [start, end] = getRunEnds(run);
  return Math.abs(end.x - start.x) >= Math.abs(end.y - start.y);
}

/** Returns the shortest distance from offsets to the symbols on run, up to the clearance that a fixture needs. */
function getClearance(plot: Plot, run: RunElement, offsets: number[]): number {
  const distances = listAttachedSymbols(plot, run.id).map(
    ({runOffsetUnits = 0}) =>
      Math.min(...offsets.map(offset => Math.abs(offset - runOffsetUnits))),
  );
  return Math.min(CLEARANCE_METERS / getMetersPerUnit(plot), ...distances);
}

/**
 * Returns offsets in numbering order, or null if they do not fit. They are
 * centered on the run, unless that would cover the symbols already on it.
 */
export function listRunOffsets(
  plot: Plot,
  run: RunElement,
  {count, spacingMeters, isReversed}: RunSpacing,
): number[] | null {
  const {length} = getCenterline(run);
  const spacing =
    spacingMeters === null
      ? length / count
      : spacingMeters / getMetersPerUnit(plot);
  const margin = (length - spacing * (count - 1)) / 2;
  if (margin < -LENGTH_TOLERANCE_UNITS) {
    return null;
  }
  const candidates = SHIFT_FRACTIONS.map(fraction => fraction * spacing)
    .filter(shift => Math.abs(shift) <= margin + LENGTH_TOLERANCE_UNITS)
    .map(shift => times(count, index => margin + shift + index * spacing));
  const offsets = maxBy(candidates, candidate =>
    getClearance(plot, run, candidate),
  )!;
  const [start, end] = getRunEnds(run);
  // Stage left is on the right of the page, and downstage at the bottom.
  const isStartFirst = isCrossStageRun(run) ? start.x > end.x : start.y > end.y;
  return isStartFirst === isReversed ? offsets.reverse() : offsets;
}
