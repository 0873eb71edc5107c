import times from 'lodash-es/times';
import {getCenterline} from '../elementGeometry';
import type {RunElement} from '../elements';
import type {Plot} from '../records';
import {getMetersPerUnit} from '../scale';
import {getRunEnds} from './reshapeRun';

const LENGTH_TOLERANCE_UNITS = 1e-6;

export interface RunSpacing {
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

/** Returns offsets in numbering order, centered on the run, or null if they do not fit. */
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
  const offsets = times(count, index => margin + index * spacing);
  const [start, end] = getRunEnds(run);
  // Stage left is on the right of the page, and downstage at the bottom.
  const isStartFirst = isCrossStageRun(run) ? start.x > end.x : start.y > end.y;
  return isStartFirst === isReversed ? offsets.reverse() : offsets;
}
