import times from 'lodash-es/times';
import {formatLength, type LengthUnit} from '../../units/length';
import {chooseRoundLength} from '../../units/roundLength';
import {
  createDrawList,
  createShape,
  type DrawList,
  type DrawText,
} from '../drawing/DrawList';
import {createBounds} from '../geometry/bounds';
import {createRectangle} from '../geometry/path';
import type {Point} from '../geometry/point';

const SEGMENT_COUNT = 4;
/** In font sizes: room for the figure above each division. */
const MIN_SEGMENT_WIDTH = 3.4;

interface ScaleBar {
  bottomLeft: Point;
  pointsPerMeter: number;
  fontSize: number;
  unit: LengthUnit;
}

export function drawScaleBar({
  bottomLeft,
  pointsPerMeter,
  fontSize,
  unit,
}: ScaleBar): DrawList {
  const segmentMeters = chooseRoundLength(
    (MIN_SEGMENT_WIDTH * fontSize) / pointsPerMeter,
    unit,
  );
  const width = segmentMeters * pointsPerMeter;
  const height = fontSize / 2;
  const y = bottomLeft.y - height;
  const shapes = times(SEGMENT_COUNT).flatMap(index => {
    const path = createRectangle(
      createBounds({x: bottomLeft.x + index * width, y, width, height}),
    );
    return [
      createShape(index % 2 === 0 ? 'solid' : 'mask', 'primary', path),
      createShape('detail', 'primary', path),
    ];
  });
  const texts = times(SEGMENT_COUNT + 1, (index): DrawText => ({
    text: index === 0 ? '0' : formatLength(index * segmentMeters, unit),
    x: bottomLeft.x + index * width,
    y: y - height,
    fontSize,
    ink: 'primary',
    align: 'middle',
  }));
  return createDrawList(shapes, texts);
}
