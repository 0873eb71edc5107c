import memoize from 'lodash-es/memoize';
import {getCenter, getSize, type Bounds} from '../geometry/bounds';
import {
  createPolygon,
  createPolyline,
  createRectangle,
  createRoundedRectangle,
  type Path,
} from '../geometry/path';
import {
  createDrawList,
  createShape,
  mergeDrawLists,
  type DrawList,
  type DrawText,
  type Shape,
} from './DrawList';
import type {Container} from './Label';
import type {PlacedLabel, PlacedLine} from './layoutLabels';
import {BASELINE_OFFSET} from './text';

function createContainerPath(container: Container, box: Bounds): Path {
  const {left, top, right, bottom} = box;
  const {height} = getSize(box);
  switch (container) {
    case 'circle':
      return createRoundedRectangle(box, height / 2);
    case 'box':
      return createRectangle(box);
    case 'hexagon':
      return createPolygon([
        {x: left, y: top + height / 2},
        {x: left + height * 0.3, y: top},
        {x: right - height * 0.3, y: top},
        {x: right, y: top + height / 2},
        {x: right - height * 0.3, y: bottom},
        {x: left + height * 0.3, y: bottom},
      ]);
  }
}

/** Text without a container gets a mask, so that no line runs through it. */
function createBacking({container, box}: PlacedLine): Shape {
  return container
    ? createShape('container', 'structure', createContainerPath(container, box))
    : createShape('mask', 'structure', createRectangle(box));
}

const getBacking = memoize(createBacking);
getBacking.cache = new WeakMap();

function createText({
  id,
  text,
  box,
  fontSize,
  ink,
  isBold,
}: PlacedLine): DrawText {
  const {x, y} = getCenter(box);
  return {
    id,
    text,
    x,
    y: y + fontSize * BASELINE_OFFSET,
    fontSize,
    ink,
    isBold,
    align: 'middle',
  };
}

export function drawLabels(
  labels: readonly PlacedLabel[],
  penScale: number,
): DrawList {
  const leaders = labels.flatMap(({leader}) =>
    leader ? createShape('lacing', 'structure', createPolyline(leader)) : [],
  );
  const backings = labels.flatMap(label =>
    label.isInsideBody ? [] : label.lines.map(getBacking),
  );
  const texts = labels.flatMap(label => label.lines.map(createText));
  return mergeDrawLists([
    createDrawList(leaders, [], penScale),
    createDrawList(backings, texts, penScale),
  ]);
}
