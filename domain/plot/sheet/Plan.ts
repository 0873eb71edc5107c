import {mapInSteps} from '../../tasks/mapInSteps';
import type {Task} from '../../tasks/Task';
import {createElementLabels} from '../drawing/elementLabels';
import type {Label} from '../drawing/Label';
import {measureLabel} from '../drawing/layoutLabels';
import {
  expandBounds,
  getPointsBounds,
  mergeBounds,
  type Bounds,
} from '../geometry/bounds';
import {ORIGIN} from '../geometry/point';
import {getSceneBounds, type Scene} from '../Scene';

/** Labels of one size and direction. A plot has few such groups, however many labels it has. */
interface LabelGroup {
  /** From the anchor of each label, in font sizes. */
  box: Bounds;
  /** In plot units. */
  anchorBounds: Bounds;
}

/** A scene with the measurements that hold on any paper, from which a sheet is quick to lay out. */
export interface Plan {
  scene: Scene;
  /** The extent of the drawing without its labels, in plot units. */
  bounds: Bounds;
  labels: Label[];
  labelGroups: LabelGroup[];
}

/** Gives a lone label or a straight line some area. */
const MARGIN_METERS = 0.05;

const planCache = new WeakMap<Scene, Plan>();

async function computePlan(scene: Scene, task: Task): Promise<Plan> {
  const groups = new Map<string, LabelGroup>();

  function addToGroup(label: Label) {
    const box = measureLabel(label);
    const key = Object.values(box).join();
    const anchorBounds = getPointsBounds([label.anchor]);
    groups.set(key, {
      box,
      anchorBounds: mergeBounds([
        anchorBounds,
        groups.get(key)?.anchorBounds ?? anchorBounds,
      ]),
    });
  }

  const labelLists = await mapInSteps(scene.figures, task, figure => {
    const labels = createElementLabels(scene, figure);
    labels.filter(label => !label.bodyWidth).forEach(addToGroup);
    return labels;
  });
  return {
    scene,
    bounds: expandBounds(
      getSceneBounds(scene) ?? getPointsBounds([ORIGIN]),
      MARGIN_METERS / scene.metersPerUnit,
    ),
    labels: labelLists.flat(),
    labelGroups: [...groups.values()],
  };
}

/** An export reuses the plan that its paper was chosen with. */
export async function measurePlan(scene: Scene, task: Task): Promise<Plan> {
  const plan = planCache.get(scene) ?? (await computePlan(scene, task));
  planCache.set(scene, plan);
  return plan;
}
