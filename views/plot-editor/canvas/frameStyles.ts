import {
  expandBounds,
  getSize,
  type Size,
} from '../../../domain/plot/geometry/bounds';
import {
  getVisibleBounds,
  type Viewport,
} from '../../../domain/plot/geometry/viewport';

/** How far the drawing extends past the canvas, in screen points. Android allocates a bitmap for all of it. */
export const OVERSCAN = 180;
/** A multiple of this many points is whole pixels at every common density, so layout does not round it. */
const LAYOUT_STEP = 8;

/**
 * The outer view covers the drawn area in plot units, and scales about the
 * plot's origin. The inner view covers it in screen points, and is scaled to
 * lie inside the outer one. Nothing overflows a parent, so nothing is clipped.
 */
export function getFrameStyles(viewport: Viewport, size: Size) {
  const area = expandBounds(
    getVisibleBounds(viewport, size),
    OVERSCAN / viewport.zoom,
  );
  const [left, top] = [area.left, area.top].map(
    position => Math.floor(position / LAYOUT_STEP) * LAYOUT_STEP,
  );
  return {
    outer: {
      left,
      top,
      ...getSize({...area, left, top}),
      transformOrigin: [-left, -top, 0],
    },
    inner: {
      width: size.width + 2 * OVERSCAN,
      height: size.height + 2 * OVERSCAN,
      transformOrigin: [0, 0, 0],
      transform: [
        {translateX: area.left - left},
        {translateY: area.top - top},
        {scale: 1 / viewport.zoom},
      ] as const,
    },
  };
}
