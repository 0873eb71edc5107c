import compact from 'lodash-es/compact';
import {mapInSteps} from '../../tasks/mapInSteps';
import type {Task} from '../../tasks/Task';
import {getShapes} from '../drawing/drawFigures';
import {mergeDrawLists, type DrawList} from '../drawing/DrawList';
import {drawScene, getLabelLayout} from '../drawing/drawScene';
import {createLabelPlacer, sortLabels} from '../drawing/layoutLabels';
import {isToScale} from '../scale';
import type {Plan} from './Plan';
import {drawScaleBar} from './scaleBar';
import {getPaperStyle, getSheetViewport, type SheetLayout} from './sheetLayout';

/** Draws the plot, its labels and its scale bar at their position on a sheet. */
export async function drawPlan(
  {scene, labels: unsortedLabels}: Plan,
  {layout, denominator}: {layout: SheetLayout; denominator: number | null},
  task: Task,
): Promise<DrawList> {
  const {border, column} = layout;
  const style = getPaperStyle(
    scene,
    getSheetViewport(scene, layout, denominator),
  );
  const {figures} = scene;
  const labels = sortLabels(unsortedLabels);
  const itemCount = figures.length + labels.length;

  // This fills the shape cache that drawScene reads.
  await mapInSteps(figures, task, (figure, index) => {
    task.reportProgress(index / itemCount);
    return getShapes(figure, false);
  });
  const placeLabel = createLabelPlacer(getLabelLayout(scene, style));
  const placedLabels = await mapInSteps(labels, task, (label, index) => {
    task.reportProgress((figures.length + index) / itemCount);
    return placeLabel(label);
  });

  const drawing = drawScene(scene, compact(placedLabels), style);
  const scaleBar = drawScaleBar({
    bottomLeft: {
      x: border.left + 2.5 * column.fontSize,
      y: border.bottom - 1.8 * column.fontSize,
    },
    pointsPerMeter: style.viewport.zoom / scene.metersPerUnit,
    fontSize: column.fontSize,
    unit: scene.context.lengthUnit,
  });
  return isToScale(scene.plot) ? mergeDrawLists([drawing, scaleBar]) : drawing;
}
