import {normalizeAngle, type Point} from '../geometry/point';
import type {Ink} from './pens';

/** The container tells the reader the field: channel, address or circuit. */
export type Container = 'circle' | 'box' | 'hexagon';

export interface LabelLine {
  text: string;
  ink: Ink;
  container?: Container;
  isBold?: boolean;
}

/** The upright text of a symbol, run or cable, or free text. */
export interface Label {
  elementId: string;
  /** Distinguishes the further labels of a fixture from its main one. */
  part?: 'front' | 'body';
  lines: LabelLine[];
  /** In plot units. */
  anchor: Point;
  /** The unit vector along which the lines are stacked. */
  direction: Point;
  /**
   * A fixed label centers its first line on anchor. The others start at anchor
   * and move along direction to find room, adjacent ones before distant ones.
   */
  placement: 'fixed' | 'adjacent' | 'distant';
  /** Puts the left edge of the lines at anchor, in place of their center. */
  isLeftAligned?: boolean;
  sizeFactor?: number;
  /** The width, in plot units, of the symbol body that the text is inside. */
  bodyWidth?: number;
  /** Where a leader to this label starts, in plot units. */
  leaderStart?: Point;
}

const RIGHT: Point = {x: 1, y: 0};
export const DOWN: Point = {x: 0, y: 1};
const LEFT: Point = {x: -1, y: 0};
export const UP: Point = {x: 0, y: -1};

/** Returns the nearest axis direction. A diagonal counts as vertical, which suits lines of text. */
export function getAxisDirection(directionDeg: number): Point {
  const angleDeg = normalizeAngle(directionDeg);
  if (angleDeg < 30 || angleDeg > 330) {
    return RIGHT;
  }
  if (angleDeg > 150 && angleDeg < 210) {
    return LEFT;
  }
  return angleDeg < 180 ? DOWN : UP;
}
