import type {Page} from 'playwright-core';

const STEP_COUNT = 12;
/** Lifting a moving finger starts a fling, and Chromium ignores the tap that stops it. */
const HOLD_BEFORE_RELEASE_MS = 120;

interface PagePoint {
  x: number;
  y: number;
}

/** Moves one finger along each [start, end] pair at the same time: one pair drags, two pinch. */
export async function dragFingers(
  page: Page,
  ...strokes: [PagePoint, PagePoint][]
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    const fraction = step / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: strokes.map(([start, end], id) => ({
        id,
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      })),
    });
  }
  await page.waitForTimeout(HOLD_BEFORE_RELEASE_MS);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}
