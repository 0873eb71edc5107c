import {isRun} from '../elements';
import {createBounds, type Bounds, type Size} from '../geometry/bounds';
import {centerViewport} from '../geometry/viewport';
import type {Background, Plot} from '../records';
import {getMetersPerUnit, isToScale} from '../scale';

const DEFAULT_OPACITY = 0.4;

export interface BackgroundImage extends Size {
  filePath: string;
}

/** Fits image into frame, or into the former background so that a revised plan lines up. */
export function setBackground(
  plot: Plot,
  image: BackgroundImage,
  frame: Bounds,
): Plot {
  const {offsetX, offsetY, zoom} = centerViewport(
    createBounds({x: 0, y: 0, ...image}),
    plot.background ? createBounds(plot.background) : frame,
  );
  // Runs that were drawn to scale on the bare grid keep their lengths.
  const keepsScale = isToScale(plot) && plot.elements.some(isRun);
  return {
    ...plot,
    scaleMetersPerUnit: keepsScale
      ? getMetersPerUnit(plot)
      : plot.scaleMetersPerUnit,
    backgroundFilePath: image.filePath,
    background: {
      x: offsetX,
      y: offsetY,
      width: image.width * zoom,
      height: image.height * zoom,
      opacity: plot.background?.opacity ?? DEFAULT_OPACITY,
      isLocked: false,
    },
  };
}

export function updateBackground(
  plot: Plot,
  changes: Partial<Background>,
): Plot {
  return {
    ...plot,
    background: plot.background && {...plot.background, ...changes},
  };
}

export function removeBackground(plot: Plot): Plot {
  return {
    ...plot,
    backgroundFilePath: null,
    background: null,
    isUnscaledTracing: !isToScale(plot) && plot.elements.length > 0,
  };
}
