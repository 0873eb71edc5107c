import clamp from 'lodash-es/clamp';
import type {Point} from './point';

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Size {
  width: number;
  height: number;
}

export function createBounds({x, y, width, height}: Point & Size): Bounds {
  return {left: x, top: y, right: x + width, bottom: y + height};
}

export function createCenteredBounds(center: Point, size: Size): Bounds {
  return {
    left: center.x - size.width / 2,
    top: center.y - size.height / 2,
    right: center.x + size.width / 2,
    bottom: center.y + size.height / 2,
  };
}

/** boundsList must not be empty. */
export function mergeBounds(boundsList: readonly Bounds[]): Bounds {
  let {left, top, right, bottom} = boundsList[0];
  for (const bounds of boundsList) {
    left = Math.min(left, bounds.left);
    top = Math.min(top, bounds.top);
    right = Math.max(right, bounds.right);
    bottom = Math.max(bottom, bounds.bottom);
  }
  return {left, top, right, bottom};
}

/** points must not be empty. */
export function getPointsBounds(points: readonly Point[]): Bounds {
  const bounds = {
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  };
  points.forEach(({x, y}) => {
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  });
  return bounds;
}

export function expandBounds(bounds: Bounds, margin: number): Bounds {
  return {
    left: bounds.left - margin,
    top: bounds.top - margin,
    right: bounds.right + margin,
    bottom: bounds.bottom + margin,
  };
}

export function getCenter({left, top, right, bottom}: Bounds): Point {
  return {x: (left + right) / 2, y: (top + bottom) / 2};
}

export function getSize({left, top, right, bottom}: Bounds): Size {
  return {width: right - left, height: bottom - top};
}

export function getCorners({left, top, right, bottom}: Bounds): Point[] {
  return [
    {x: left, y: top},
    {x: right, y: top},
    {x: right, y: bottom},
    {x: left, y: bottom},
  ];
}

export function containsPoint(
  bounds: Bounds,
  point: Point,
  margin = 0,
): boolean {
  return (
    point.x >= bounds.left - margin &&
    point.x <= bounds.right + margin &&
    point.y >= bounds.top - margin &&
    point.y <= bounds.bottom + margin
  );
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first.left < second.right &&
    first.right > second.left &&
    first.top < second.bottom &&
    first.bottom > second.top
  );
}

/** Returns the point of bounds that is nearest to point. */
export function clampToBounds(bounds: Bounds, {x, y}: Point): Point {
  return {
    x: clamp(x, bounds.left, bounds.right),
    y: clamp(y, bounds.top, bounds.bottom),
  };
}
