import type {Preview} from './openPreview';
import {dragFingers} from './touch';

/** In screen points from the top left of the drawing area. */
export type Position = [x: number, y: number];

/** Returns touch controls for the plot canvas, or for another drawing area by name. */
export function getCanvas({page, screen}: Preview, name = 'Plot canvas') {
  const element = screen.getByRole('img', {name});
  return {
    element,
    tap: ([x, y]: Position) => element.tap({position: {x, y}}),
    /** One stroke drags, and two pinch. */
    async drag(...strokes: [Position, Position][]) {
      await element.scrollIntoViewIfNeeded();
      const box = (await element.boundingBox())!;
      const toPagePoint = ([x, y]: Position) => ({x: box.x + x, y: box.y + y});
      await dragFingers(
        page,
        ...strokes.map(
          ([start, end]) =>
            [toPagePoint(start), toPagePoint(end)] satisfies [unknown, unknown],
        ),
      );
    },
  };
}

export async function openNewPlot({tap}: Preview): Promise<void> {
  await tap('Plots', 'New plot', 'Create');
}

export async function openSamplePlot(
  {tap, fillField}: Preview,
  name: string,
): Promise<void> {
  await tap('Plots');
  await fillField('Search plots', name);
  await tap(new RegExp(`^${name}`));
}
