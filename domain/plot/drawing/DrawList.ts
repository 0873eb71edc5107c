import type {Bounds} from '../geometry/bounds';
import type {Path} from '../geometry/path';
import type {Point} from '../geometry/point';
import {IDENTITY_VIEWPORT, type Viewport} from '../geometry/viewport';
import {
  INKS,
  PEN_NAMES,
  PENS,
  POINTS_PER_MILLIMETER,
  type Ink,
  type Palette,
  type PenName,
} from './pens';

/** Steps per point for shapes that are already in output coordinates. */
const OUTPUT_RESOLUTION = 20;
const STYLE_COUNT = PEN_NAMES.length * INKS.length;

export interface Shape {
  pen: PenName;
  ink: Ink;
  /** In 0..STYLE_COUNT - 1. It identifies the pen and ink, and orders them. */
  styleIndex: number;
  path: Path;
}

/** Paths that a renderer paints in one operation. */
export interface Batch {
  pen: PenName;
  ink: Ink;
  paths: Path[];
}

export interface BatchGroup {
  viewport: Viewport;
  /** A renderer may round coordinates to 1 / resolution. */
  resolution: number;
  /** Multiplies line widths and dashes. */
  penScale: number;
  batches: Batch[];
}

/** One line of upright text, in output points. y is its baseline. */
export interface DrawText extends Point {
  /** Lets a renderer match a line with its previous version. */
  id?: string;
  text: string;
  fontSize: number;
  ink: Ink;
  align: 'start' | 'middle' | 'end';
  isBold?: boolean;
}

export interface DrawImage {
  filePath: string;
  /** In output points. */
  bounds: Bounds;
  opacity: number;
}

/** What the canvas, thumbnail, PNG and PDF all render, in this order. y grows downwards. */
export interface DrawList {
  image?: DrawImage;
  groups: BatchGroup[];
  texts: DrawText[];
}

/** Merges shapes of one style, and orders the styles. */
export function batchShapes(shapes: readonly Shape[]): Batch[] {
  const batches = new Array<Batch | null>(STYLE_COUNT).fill(null);
  shapes.forEach(({pen, ink, styleIndex, path}) => {
    (batches[styleIndex] ??= {pen, ink, paths: []}).paths.push(path);
  });
  return batches.filter(batch => batch !== null);
}

export function createShape(pen: PenName, ink: Ink, path: Path): Shape {
  const styleIndex = PEN_NAMES.indexOf(pen) * INKS.length + INKS.indexOf(ink);
  return {pen, ink, styleIndex, path};
}

/** Wraps shapes and texts that are in output points. */
export function createDrawList(
  shapes: readonly Shape[],
  texts: DrawText[] = [],
  penScale = 1,
): DrawList {
  const group = {
    viewport: IDENTITY_VIEWPORT,
    resolution: OUTPUT_RESOLUTION,
    penScale,
    batches: batchShapes(shapes),
  };
  return {groups: shapes.length > 0 ? [group] : [], texts};
}

export function mergeDrawLists(drawLists: readonly DrawList[]): DrawList {
  return {
    image: drawLists.find(drawList => drawList.image)?.image,
    groups: drawLists.flatMap(drawList => drawList.groups),
    texts: drawLists.flatMap(drawList => drawList.texts),
  };
}

/** Resolves a batch's pen. Lengths are in the rounded coordinates of its group. */
export function getPaint(
  {pen, ink}: Batch,
  group: BatchGroup,
  palette: Palette,
) {
  const {widthMm, dashMm = [], fill} = PENS[pen];
  const stepsPerMillimeter =
    (POINTS_PER_MILLIMETER * group.penScale * group.resolution) /
    group.viewport.zoom;
  return {
    strokeColor: widthMm > 0 ? palette[ink] : undefined,
    fillColor: fill && palette[fill === 'ink' ? ink : 'paper'],
    strokeWidth: widthMm * stepsPerMillimeter,
    dashes: dashMm.map(length => length * stepsPerMillimeter),
  };
}
