import type {Locator} from 'playwright-core';
import {dragFingers} from './touch';

/** Drags from the middle of control by fractions of its width and height. */
export async function dragControl(
  control: Locator,
  rightFraction: number,
  upFraction: number,
) {
  // A trial tap waits until the control has stopped moving.
  await control.tap({trial: true});
  const {x, y, width, height} = (await control.boundingBox())!;
  const start = {x: x + width / 2, y: y + height / 2};
  await dragFingers(control.page(), [
    start,
    {x: start.x + rightFraction * width, y: start.y - upFraction * height},
  ]);
}
