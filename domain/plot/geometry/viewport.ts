import {getCenter, getSize, type Bounds, type Size} from './bounds';
import type {Point} from './point';

/** Maps plot units to the points of a screen or a page: output = plot * zoom + offset. */
export interface Viewport {
  offsetX: number;
  offsetY: number;
  zoom: number;
}

export const IDENTITY_VIEWPORT: Viewport = {offsetX: 0, offsetY: 0, zoom: 1};

export function toOutputPoint(viewport: Viewport, point: Point): Point {
  return {
    x: point.x * viewport.zoom + viewport.offsetX,
    y: point.y * viewport.zoom + viewport.offsetY,
  };
}

export function toPlotPoint(viewport: Viewport, point: Point): Point {
  return {
    x: (point.x - viewport.offsetX) / viewport.zoom,
    y: (point.y - viewport.offsetY) / viewport.zoom,
  };
}

export function toOutputBounds(viewport: Viewport, bounds: Bounds): Bounds {
  const {offsetX, offsetY, zoom} = viewport;
  return {
    left: bounds.left * zoom + offsetX,
    top: bounds.top * zoom + offsetY,
    right: bounds.right * zoom + offsetX,
    bottom: bounds.bottom * zoom + offsetY,
  };
}

/** Returns the part of the plot that an output of this size shows. */
export function getVisibleBounds(viewport: Viewport, size: Size): Bounds {
  const {offsetX, offsetY, zoom} = viewport;
  return {
    left: -offsetX / zoom,
    top: -offsetY / zoom,
    right: (size.width - offsetX) / zoom,
    bottom: (size.height - offsetY) / zoom,
  };
}

/** Returns the zoom at which bounds just fit into frame. */
export function getFitZoom(bounds: Bounds, frame: Bounds): number {
  const size = getSize(bounds);
  const frameSize = getSize(frame);
  return Math.min(frameSize.width / size.width, frameSize.height / size.height);
}

export function centerViewport(
  bounds: Bounds,
  frame: Bounds,
  zoom = getFitZoom(bounds, frame),
): Viewport {
  const center = getCenter(bounds);
  const frameCenter = getCenter(frame);
  return {
    offsetX: frameCenter.x - center.x * zoom,
    offsetY: frameCenter.y - center.y * zoom,
    zoom,
  };
}
