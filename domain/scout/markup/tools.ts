import meanBy from 'lodash-es/meanBy';
import round from 'lodash-es/round';
import {getDistance, type Point} from '../../plot/geometry/point';
import {toPlotPoint} from '../../plot/geometry/viewport';
import {eraseMarks} from './erase';
import type {Mark, Stroke, StrokeKind, TextHighlight} from './Mark';
import {
  findNearestWord,
  getDistanceToBox,
  getStrokeViewport,
  type MarkupSurface,
} from './surface';

export const INK_COLORS = {
  red: '#FF3B30',
  amber: '#FFB020',
  green: '#2FC866',
  blue: '#2FA8FF',
  magenta: '#E85BFF',
};
/** In the units of a MarkupSurface. */
export const INK_WIDTHS = {thin: 0.005, medium: 0.011, thick: 0.02};

const HIGHLIGHTER_WIDTH_RATIO = 4.5;
const MIN_POINT_SPACING_UNITS = 0.004;
const MIN_ARROW_LENGTH_UNITS = 0.02;
const POINT_PRECISION = 5;

export interface MarkupTool {
  kind: StrokeKind | 'eraser';
  color: string;
  width: number;
}

/** One touch in progress. */
export interface MarkupGesture {
  tool: MarkupTool;
  surface: MarkupSurface;
  initialMarkup: Mark[];
  /** In the surface's coordinates. */
  points: Point[];
  /** The block's markup if the finger lifts now. */
  markup: Mark[];
}

function createStroke(
  kind: StrokeKind,
  {tool, surface, points}: MarkupGesture,
): Stroke {
  const tip = points[points.length - 1];
  const center = {x: meanBy(points, 'x'), y: meanBy(points, 'y')};
  const anchorIndex =
    findNearestWord(surface, kind === 'arrow' ? tip : center)?.start ?? null;
  const viewport = getStrokeViewport(surface, anchorIndex);
  return {
    kind,
    color: tool.color,
    width: tool.width * (kind === 'highlighter' ? HIGHLIGHTER_WIDTH_RATIO : 1),
    anchorIndex,
    points: (kind === 'arrow' ? [points[0], tip] : points)
      .map(point => toPlotPoint(viewport, point))
      .map(({x, y}) => ({
        x: round(x, POINT_PRECISION),
        y: round(y, POINT_PRECISION),
      })),
  };
}

/** Selects whole words, from the one under the first point to the one nearest the last. */
function createTextHighlight({
  tool,
  surface,
  points,
}: MarkupGesture): TextHighlight | undefined {
  const firstWord = findNearestWord(surface, points[0]);
  const lastWord = findNearestWord(surface, points[points.length - 1]);
  if (
    !firstWord ||
    !lastWord ||
    getDistanceToBox(points[0], firstWord) > firstWord.height
  ) {
    return undefined;
  }
  return {
    kind: 'textHighlight',
    color: tool.color,
    start: Math.min(firstWord.start, lastWord.start),
    end: Math.max(firstWord.end, lastWord.end),
  };
}

function getResultingMarkup(gesture: MarkupGesture): Mark[] {
  const {tool, surface, points, initialMarkup} = gesture;
  if (tool.kind === 'eraser') {
    return eraseMarks(gesture.markup, points.slice(-2), surface);
  }
  const highlight = tool.kind === 'highlighter' && createTextHighlight(gesture);
  if (highlight) {
    return [...initialMarkup, highlight];
  }
  // A tap with the pen is a dot, such as a decimal point.
  const isIgnoredTap =
    tool.kind === 'arrow'
      ? getDistance(points[0], points[points.length - 1]) <
        MIN_ARROW_LENGTH_UNITS * surface.unitLength
      : tool.kind === 'highlighter' && points.length === 1;
  return isIgnoredTap
    ? initialMarkup
    : [...initialMarkup, createStroke(tool.kind, gesture)];
}

export function extendGesture(
  gesture: MarkupGesture,
  point: Point,
): MarkupGesture {
  const lastPoint = gesture.points[gesture.points.length - 1];
  const minSpacing = MIN_POINT_SPACING_UNITS * gesture.surface.unitLength;
  if (lastPoint && getDistance(lastPoint, point) < minSpacing) {
    return gesture;
  }
  const extended = {...gesture, points: [...gesture.points, point]};
  return {...extended, markup: getResultingMarkup(extended)};
}

export function startGesture(
  context: Pick<MarkupGesture, 'tool' | 'surface' | 'markup'>,
  point: Point,
): MarkupGesture {
  return extendGesture(
    {...context, initialMarkup: context.markup, points: []},
    point,
  );
}
