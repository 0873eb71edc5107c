import sortBy from 'lodash-es/sortBy';
import type {PlotElement} from '../elements';
import {getCenter, getPointsBounds} from '../geometry/bounds';
import {ORIGIN, type Point} from '../geometry/point';
import {listElements} from '../plotIndex';
import type {Plot} from '../records';
import {replaceElements} from './replaceElements';
import {listMovedElements} from './transformElements';

interface Alignment {
  axis: keyof Point;
  mode: 'start' | 'center' | 'end' | 'distribute';
}

/** Returns the point that elements turn about: for one symbol, its hanging point. */
export function getPivot(elements: readonly PlotElement[]): Point {
  return getCenter(
    getPointsBounds(
      elements.flatMap(element =>
        'points' in element ? element.points : element,
      ),
    ),
  );
}

/** Lines up the pivots of elements on one axis, or spaces them evenly along it. */
export function alignElements(
  plot: Plot,
  elementIds: readonly string[],
  {axis, mode}: Alignment,
): Plot {
  const selectedIds = new Set(elementIds);
  const isDependent = (element: PlotElement) =>
    element.type === 'cable' ||
    (element.type === 'symbol' && selectedIds.has(element.attachedRunId ?? ''));
  const items = sortBy(
    listElements(plot, elementIds)
      .filter(element => !isDependent(element))
      .map(element => ({id: element.id, position: getPivot([element])[axis]})),
    item => item.position,
  );
  if (items.length < 2) {
    return plot;
  }
  const start = items[0].position;
  const span = items[items.length - 1].position - start;
  return replaceElements(
    plot,
    items.flatMap(({id, position}, index) => {
      const fraction = {
        start: 0,
        center: 0.5,
        end: 1,
        distribute: index / (items.length - 1),
      }[mode];
      return listMovedElements(plot, [id], {
        ...ORIGIN,
        [axis]: start + span * fraction - position,
      });
    }),
  );
}
