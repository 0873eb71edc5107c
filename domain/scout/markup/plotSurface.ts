import {getLabeledViewport} from '../../plot/drawing/drawThumbnail';
import type {Scene} from '../../plot/Scene';
import {PLOT_ASPECT_RATIO} from '../blocks';
import {createPictureSurface, type MarkupSurface} from './surface';

/** Returns null for an empty plot, which has no content to anchor a stroke to. */
export function createPlotSurface(
  scene: Scene,
  width: number,
): MarkupSurface | null {
  const plotViewport = getLabeledViewport(scene, {
    width,
    height: width / PLOT_ASPECT_RATIO,
  });
  return plotViewport && {...createPictureSurface(width), plotViewport};
}
