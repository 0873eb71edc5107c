import minBy from 'lodash-es/minBy';
import {
  clampToBounds,
  createBounds,
  getCenter,
} from '../../plot/geometry/bounds';
import {getDistance, ORIGIN, type Point} from '../../plot/geometry/point';
import {toOutputPoint, type Viewport} from '../../plot/geometry/viewport';
import type {Box, Stroke, TextRange} from './Mark';

/** Makes a unit on text about as long as a picture is wide on a phone, so that pen widths match. */
const LINE_HEIGHTS_PER_UNIT = 16;

export type WordBox = Box & TextRange;

/** A block's content as laid out on one screen or page, in that medium's coordinates. */
export interface MarkupSurface {
  /** The length of one unit of a Stroke. */
  unitLength: number;
  /** In reading order. A picture has none. */
  words: readonly WordBox[];
  /** Set for a linked plot. The points of its strokes are in plot units, so they follow a change of its extent. */
  plotViewport?: Viewport;
}

export function createPictureSurface(width: number): MarkupSurface {
  return {unitLength: width, words: []};
}

export function createTextSurface(
  words: readonly WordBox[],
  lineHeight: number,
): MarkupSurface {
  return {unitLength: lineHeight * LINE_HEIGHTS_PER_UNIT, words};
}

export function getDistanceToBox(point: Point, box: Box): number {
  return getDistance(point, clampToBounds(createBounds(box), point));
}

export function findNearestWord(
  surface: MarkupSurface,
  point: Point,
): WordBox | undefined {
  return minBy(surface.words, word => getDistanceToBox(point, word));
}

export function findAnchorWord<Word extends TextRange>(
  words: readonly Word[],
  anchorIndex: Stroke['anchorIndex'],
): Word | undefined {
  return anchorIndex === null
    ? undefined
    : (words.find(word => anchorIndex < word.end) ?? words[words.length - 1]);
}

/** Returns the mapping from a stroke's points to the surface's coordinates. */
export function getStrokeViewport(
  surface: MarkupSurface,
  anchorIndex: Stroke['anchorIndex'],
): Viewport {
  const word = findAnchorWord(surface.words, anchorIndex);
  const {x, y} = word ? getCenter(createBounds(word)) : ORIGIN;
  return (
    surface.plotViewport ?? {offsetX: x, offsetY: y, zoom: surface.unitLength}
  );
}

export function getSurfacePoints(
  stroke: Stroke,
  surface: MarkupSurface,
): Point[] {
  const viewport = getStrokeViewport(surface, stroke.anchorIndex);
  return stroke.points.map(point => toOutputPoint(viewport, point));
}
