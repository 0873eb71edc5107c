import {
  clampToBounds,
  createCenteredBounds,
  mergeBounds,
  type Bounds,
  type Size,
} from '../geometry/bounds';
import {
  addPoints,
  getDistance,
  ORIGIN,
  scalePoint,
  type Point,
} from '../geometry/point';
import {
  IDENTITY_VIEWPORT,
  toOutputPoint,
  type Viewport,
} from '../geometry/viewport';
import {createItemCache} from './itemCache';
import type {Label, LabelLine} from './Label';
import {createOccupancyGrid} from './occupancyGrid';
import {estimateTextWidth} from './text';

// Distances in this file's constants are multiples of the font size.
const ANCHOR_GAP = 0.3;
const LINE_GAP = 0.1;
const SHIFT_STEP = 0.65;
const MIN_LEADER_LENGTH = 1.4;
const MAX_SHIFT_COUNTS = {
  screen: {fixed: 0, adjacent: 3, distant: 10},
  paper: {fixed: 0, adjacent: 12, distant: 20},
};
const PLACEMENT_ORDER = ['fixed', 'adjacent', 'distant'] as const;
/** In points. Smaller text is left out on screen. */
const MIN_SCREEN_FONT_SIZE = 7;

/** In output points. */
export interface PlacedLine extends LabelLine {
  /** Unique within a plot, and stable across edits. */
  id?: string;
  box: Bounds;
  fontSize: number;
}

export interface PlacedLabel {
  elementId: string;
  lines: PlacedLine[];
  isInsideBody: boolean;
  /** True when no position was free. */
  isOverlapping?: boolean;
  leader?: [Point, Point];
}

interface TextScale {
  viewport: Viewport;
  fontSize: number;
}

export interface LabelLayout extends TextScale {
  /** A screen leaves out what has no room. Paper prints everything. */
  medium: 'screen' | 'paper';
  /** Areas for labels to avoid, in output points. */
  obstacles: readonly Bounds[];
}

export function measureLine(
  {text, container}: LabelLine,
  fontSize: number,
): Size {
  const textWidth = estimateTextWidth(text, fontSize);
  if (container === 'circle') {
    // Up to three digits fit a true circle. More stretch it.
    const height = fontSize * (text.length > 2 ? 2.15 : 1.8);
    return {width: Math.max(height, textWidth + fontSize * 0.45), height};
  }
  const padding = {box: 0.5, hexagon: 1, none: 0.2}[container ?? 'none'];
  return {
    width: textWidth + fontSize * padding,
    height: fontSize * (container ? 1.35 : 1.1),
  };
}

function getFontSize(
  {lines, bodyWidth, sizeFactor = 1}: Label,
  {fontSize, viewport}: TextScale,
): number {
  if (bodyWidth === undefined) {
    return fontSize * sizeFactor;
  }
  const textWidth = Math.max(1, estimateTextWidth(lines[0].text, 1));
  return Math.min(fontSize, (0.68 * bodyWidth * viewport.zoom) / textWidth);
}

/** Stacks the lines of label, starting shiftCount steps from its anchor. */
function stackLines(
  label: Label,
  layout: TextScale,
  shiftCount: number,
): PlacedLine[] {
  const fontSize = getFontSize(label, layout);
  const anchor = toOutputPoint(layout.viewport, label.anchor);
  const getExtent = (size: Size) =>
    label.direction.x === 0 ? size.height : size.width;
  let distance =
    label.placement === 'fixed'
      ? -getExtent(measureLine(label.lines[0], fontSize)) / 2
      : (ANCHOR_GAP + shiftCount * SHIFT_STEP) * fontSize;

  return label.lines.map((line, index) => {
    const size = measureLine(line, fontSize);
    const center = addPoints(
      anchor,
      scalePoint(label.direction, distance + getExtent(size) / 2),
    );
    center.x += label.isLeftAligned ? size.width / 2 : 0;
    distance += getExtent(size) + LINE_GAP * fontSize;
    return {
      ...line,
      id: `${label.elementId} ${label.part} ${index}`,
      fontSize,
      box: createCenteredBounds(center, size),
    };
  });
}

/** Returns the box of an unshifted label, measured from its anchor in font sizes. */
export function measureLabel(label: Label): Bounds {
  const lines = stackLines(
    {...label, anchor: ORIGIN},
    {viewport: IDENTITY_VIEWPORT, fontSize: 1},
    0,
  );
  return mergeBounds(lines.map(line => line.box));
}

function createLeader(
  label: Label,
  {box, fontSize}: PlacedLine,
  viewport: Viewport,
): PlacedLabel['leader'] {
  const start = toOutputPoint(viewport, label.leaderStart ?? label.anchor);
  const end = clampToBounds(box, start);
  return getDistance(start, end) >= MIN_LEADER_LENGTH * fontSize
    ? [start, end]
    : undefined;
}

/** Orders labels for placement: those with the least freedom come first. */
export function sortLabels(labels: readonly Label[]): Label[] {
  return PLACEMENT_ORDER.flatMap(placement =>
    labels.filter(label => label.placement === placement),
  );
}

function shiftLabel(
  label: Label,
  layout: TextScale,
  shiftCount: number,
): PlacedLabel {
  const lines = stackLines(label, layout, shiftCount);
  return {
    elementId: label.elementId,
    lines,
    isInsideBody: label.part === 'body',
    leader: createLeader(label, lines[0], layout.viewport),
  };
}

/** Holds the positions tried so far, by shift count. An edit then reuses those of the labels that it leaves alone. */
const getCandidates = createItemCache<Label, PlacedLabel[]>();

/**
 * The returned function positions one label clear of the obstacles and of the
 * labels before it. It returns undefined for a label that a screen leaves out.
 */
export function createLabelPlacer(layout: LabelLayout) {
  const isScreen = layout.medium === 'screen';
  const dependencies = [layout.viewport, layout.fontSize];
  const grid = createOccupancyGrid();
  const isLineFree = (line: PlacedLine) => grid.isFree(line.box);
  const occupyLine = (line: PlacedLine) => grid.occupy(line.box);
  layout.obstacles.forEach(grid.occupy);

  function findPosition(label: Label): PlacedLabel | undefined {
    const candidates = getCandidates(label, dependencies, () => [
      shiftLabel(label, layout, 0),
    ]);
    if (isScreen && candidates[0].lines[0].fontSize < MIN_SCREEN_FONT_SIZE) {
      return undefined;
    }
    const maxShiftCount = MAX_SHIFT_COUNTS[layout.medium][label.placement];
    for (let shiftCount = 0; shiftCount <= maxShiftCount; shiftCount++) {
      candidates[shiftCount] ??= shiftLabel(label, layout, shiftCount);
      if (
        label.placement === 'fixed' ||
        candidates[shiftCount].lines.every(isLineFree)
      ) {
        return candidates[shiftCount];
      }
    }
    return isScreen ? undefined : {...candidates[0], isOverlapping: true};
  }

  return function placeLabel(label: Label): PlacedLabel | undefined {
    const placedLabel = findPosition(label);
    placedLabel?.lines.forEach(occupyLine);
    return placedLabel;
  };
}
