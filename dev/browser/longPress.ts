import type {Locator} from 'playwright-core';

/** Touches target until activatedContent appears, then moves by offsetY. The returned function lifts the finger. */
export async function holdAndDrag(
  target: Locator,
  activatedContent: Locator,
  offsetY: number,
): Promise<() => Promise<unknown>> {
  const session = await target.page().context().newCDPSession(target.page());
  const box = (await target.boundingBox())!;
  const sendTouch = (type: 'touchStart' | 'touchMove', fraction: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [
        {
          x: box.x + box.width / 2,
          y: box.y + box.height / 2 + offsetY * fraction,
        },
      ],
    });

  await sendTouch('touchStart', 0);
  await activatedContent.waitFor();
  await sendTouch('touchMove', 0.5);
  await sendTouch('touchMove', 1);
  return () =>
    session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
}
