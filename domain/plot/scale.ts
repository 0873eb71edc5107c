import type {Plot} from './records';

/** At zoom 1 a phone then shows a stage of about 12 m. */
export const DEFAULT_METERS_PER_UNIT = 1 / 32;

export function getMetersPerUnit(plot: Plot): number {
  return plot.scaleMetersPerUnit ?? DEFAULT_METERS_PER_UNIT;
}

/**
 * A plot drawn on the bare grid is to scale from the start. A network diagram,
 * and a plot traced over a background, are to scale only once a scale is set.
 */
export function isToScale(plot: Plot): boolean {
  return (
    plot.scaleMetersPerUnit !== null ||
    (plot.kind !== 'network' &&
      plot.background === null &&
      !plot.isUnscaledTracing)
  );
}
