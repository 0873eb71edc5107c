import type {PlotElement} from '../elements';
import {addPoints, subtractPoints, type Point} from '../geometry/point';
import type {Plot} from '../records';
import type {Scene} from '../Scene';
import {findRunEnd, snapToRun} from '../snapping';
import {replaceElements} from './replaceElements';
import {getRunEnds} from './reshapeRun';
import {listMovedElements} from './transformElements';

interface ElementDrag {
  elementIds: readonly string[];
  /** The element under the finger, which decides where the whole selection snaps. */
  anchorElement: PlotElement;
  offset: Point;
  tolerance: number;
}

export interface Snap {
  /** Changes when the drag snaps to something else. */
  key: string;
  point: Point;
}

export function createPointSnap(point: Point): Snap {
  return {key: `${point.x},${point.y}`, point};
}

function findSnap(
  scene: Scene,
  drag: ElementDrag,
): {snap: Snap; offset: Point} | undefined {
  const {anchorElement: element, offset, tolerance} = drag;
  if (
    element.type === 'symbol' &&
    !drag.elementIds.includes(element.attachedRunId ?? '')
  ) {
    const symbol = snapToRun(
      scene,
      {...element, ...addPoints(element, offset)},
      tolerance,
    );
    if (symbol.attachedRunId) {
      return {
        snap: {key: symbol.attachedRunId, point: symbol},
        offset: subtractPoints(symbol, element),
      };
    }
  }
  for (const end of element.type === 'run' ? getRunEnds(element) : []) {
    const point = findRunEnd(scene, {point: addPoints(end, offset), tolerance});
    if (point) {
      return {snap: createPointSnap(point), offset: subtractPoints(point, end)};
    }
  }
  return undefined;
}

/** Moves elements by offset. Symbols snap to runs, and the ends of a dragged run to other ends. */
export function dragElements(
  scene: Scene,
  drag: ElementDrag,
): {plot: Plot; snap?: Snap} {
  const movedIds = new Set(drag.elementIds);
  const targetScene = {
    ...scene,
    runFigures: scene.runFigures.filter(
      ({element}) => !movedIds.has(element.id),
    ),
  };
  const {snap, offset = drag.offset} = findSnap(targetScene, drag) ?? {};
  const movedElements = listMovedElements(
    scene.plot,
    drag.elementIds,
    offset,
  ).map(element =>
    element.type === 'symbol' && !movedIds.has(element.attachedRunId ?? '')
      ? snapToRun(targetScene, element, drag.tolerance)
      : element,
  );
  return {plot: replaceElements(scene.plot, movedElements), snap};
}
