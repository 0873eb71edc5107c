import {
  getDirectionDeg,
  movePoint,
  type Point,
} from '../../plot/geometry/point';
import type {TextSpan} from '../text/lines';
import type {Mark, Stroke, TextHighlight} from './Mark';
import {getSurfacePoints, type MarkupSurface} from './surface';

// The screen and the PDF both render what this module returns.

export const HIGHLIGHT_OPACITY = 0.38;
const ARROWHEAD_ANGLE_DEG = 30;
const ARROWHEAD_BASE_UNITS = 0.035;
const ARROWHEAD_WIDTH_RATIO = 2.5;
/** Some renderers draw no caps on a line of zero length. */
const DOT_LENGTH = 0.1;

/** An unfilled line with round caps and joins. */
export interface StrokePath {
  /** SVG path data in the surface's coordinates. */
  pathData: string;
  color: string;
  width: number;
  opacity: number;
}

function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

export function formatPolyline(points: Point[]): string {
  return `M${points.map(({x, y}) => `${roundCoordinate(x)} ${roundCoordinate(y)}`).join('L')}`;
}

function getArrowhead([tail, tip]: Point[], length: number): Point[] {
  const getBarb = (side: number) =>
    movePoint(
      tip,
      getDirectionDeg(tip, tail) + side * ARROWHEAD_ANGLE_DEG,
      length,
    );
  return [getBarb(-1), tip, getBarb(1)];
}

export function createStrokePath(
  stroke: Stroke,
  surface: MarkupSurface,
): StrokePath {
  const points = getSurfacePoints(stroke, surface);
  if (points.length === 1) {
    points.push({x: points[0].x + DOT_LENGTH, y: points[0].y});
  }
  const headUnits = ARROWHEAD_BASE_UNITS + stroke.width * ARROWHEAD_WIDTH_RATIO;
  const polylines =
    stroke.kind === 'arrow'
      ? [points, getArrowhead(points, headUnits * surface.unitLength)]
      : [points];
  return {
    pathData: polylines.map(formatPolyline).join(''),
    color: stroke.color,
    width: stroke.width * surface.unitLength,
    opacity: stroke.kind === 'highlighter' ? HIGHLIGHT_OPACITY : 1,
  };
}

export function listStrokes(markup: readonly Mark[]): Stroke[] {
  return markup.filter(mark => mark.kind !== 'textHighlight');
}

export function createStrokePaths(
  markup: readonly Mark[],
  surface: MarkupSurface,
): StrokePath[] {
  return listStrokes(markup).map(stroke => createStrokePath(stroke, surface));
}

interface HighlightRun extends TextSpan {
  color: string | undefined;
}

/** Splits span wherever its highlight changes. A later highlight covers an earlier one. */
export function splitByHighlight(
  span: TextSpan,
  markup: readonly Mark[],
): HighlightRun[] {
  const highlights = markup
    .filter((mark): mark is TextHighlight => mark.kind === 'textHighlight')
    .reverse();
  const innerIndexes = highlights
    .flatMap(({start, end}) => [start, end])
    .filter(index => index > span.start && index < span.end);
  const starts = [...new Set([span.start, ...innerIndexes])].sort(
    (first, second) => first - second,
  );
  return starts.map((start, index) => {
    const end = starts[index + 1] ?? span.end;
    return {
      start,
      end,
      text: span.text.slice(start - span.start, end - span.start),
      color: highlights.find(mark => mark.start <= start && start < mark.end)
        ?.color,
    };
  });
}
