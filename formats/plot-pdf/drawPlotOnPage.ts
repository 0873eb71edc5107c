import {drawLabeledThumbnail} from '../../domain/plot/drawing/drawThumbnail';
import type {Size} from '../../domain/plot/geometry/bounds';
import type {Point} from '../../domain/plot/geometry/point';
import type {PlotContext} from '../../domain/plot/PlotContext';
import type {Plot} from '../../domain/plot/records';
import {createScene} from '../../domain/plot/Scene';
import {paintDrawList, type PdfTarget} from './paintDrawList';

/** Fits plot into box, whose x and y are its lower left corner, as a labeled PlotThumbnail does. */
export function drawPlotOnPage(
  plot: Plot,
  context: PlotContext,
  {box, ...target}: Omit<PdfTarget, 'origin'> & {box: Point & Size},
): Promise<void> {
  const {x, y, width, height} = box;
  return paintDrawList(
    drawLabeledThumbnail(createScene(plot, context), {width, height}),
    {...target, origin: {x, y: y + height}},
  );
}
