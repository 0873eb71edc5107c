import compact from 'lodash-es/compact';
import {mapInSteps} from '../../tasks/mapInSteps';
import {createSubtask, type Task} from '../../tasks/Task';
import {getShapes} from '../drawing/drawFigures';
import {mergeDrawLists, type DrawList} from '../drawing/DrawList';
import {drawScene, getLabelLayout, type SceneStyle} from '../drawing/drawScene';
import {
  createLabelPlacer,
  sortLabels,
  type PlacedLabel,
} from '../drawing/layoutLabels';
import {isToScale} from '../scale';
import type {Plan} from './Plan';
import {drawScaleBar} from './scaleBar';
import {
  getSheetViewport,
  listPaperStyles,
  type SheetLayout,
} from './sheetLayout';

/** A few fixtures at one point overlap at any size, and must not shrink every label. */
const MAX_OVERLAP_FRACTION = 0.02;
/** The share of the progress that building shapes takes. */
const SHAPE_FRACTION = 0.4;

async function placeLabelsInSteps(
  {scene, labels}: Plan,
  style: SceneStyle,
  task: Task,
): Promise<PlacedLabel[]> {
  const placeLabel = createLabelPlacer(getLabelLayout(scene, style));
  const placedLabels = await mapInSteps(
    sortLabels(labels),
    task,
    (label, index) => {
      task.reportProgress(index / labels.length);
      return placeLabel(label);
    },
  );
  return compact(placedLabels);
}

/** Uses the first of styles at which the labels do not overlap, or else the last. */
async function drawWithoutOverlap(
  plan: Plan,
  [style, ...smallerStyles]: SceneStyle[],
  task: Task,
): Promise<DrawList> {
  const labels = await placeLabelsInSteps(
    plan,
    style,
    createSubtask(task, 0, 0.5),
  );
  const overlapCount = labels.filter(label => label.isOverlapping).length;
  return overlapCount > MAX_OVERLAP_FRACTION * labels.length &&
    smallerStyles.length > 0
    ? drawWithoutOverlap(plan, smallerStyles, createSubtask(task, 0.5, 1))
    : drawScene(plan.scene, labels, style);
}

/** Draws the plot, its labels and its scale bar at their position on a sheet. */
export async function drawPlan(
  plan: Plan,
  {layout, denominator}: {layout: SheetLayout; denominator: number | null},
  task: Task,
): Promise<DrawList> {
  const {scene} = plan;
  const {border, column} = layout;
  const viewport = getSheetViewport(scene, layout, denominator);
  // This fills the shape cache that drawScene reads.
  await mapInSteps(scene.figures, task, (figure, index) => {
    task.reportProgress((SHAPE_FRACTION * index) / scene.figures.length);
    return getShapes(figure, false);
  });
  const drawing = await drawWithoutOverlap(
    plan,
    listPaperStyles(scene, viewport),
    createSubtask(task, SHAPE_FRACTION, 1),
  );
  const scaleBar = drawScaleBar({
    bottomLeft: {
      x: border.left + 2.5 * column.fontSize,
      y: border.bottom - 1.8 * column.fontSize,
    },
    pointsPerMeter: viewport.zoom / scene.metersPerUnit,
    fontSize: column.fontSize,
    unit: scene.context.lengthUnit,
  });
  return isToScale(scene.plot) ? mergeDrawLists([drawing, scaleBar]) : drawing;
}
