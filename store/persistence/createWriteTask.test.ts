import {createObservable} from '../../domain/events/Observable';
import {createWriteTask} from './createWriteTask';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startOverdueYield(isInitiallyForeground: boolean) {
  const isForeground = createObservable(isInitiallyForeground);
  const task = createWriteTask(isForeground);
  jest.setSystemTime(Date.now() + 1000);
  return {isForeground, yielded: task.yieldIfDue()};
}

test('yields to a timer in the foreground', () => {
  startOverdueYield(true);

  expect(jest.getTimerCount()).toBe(1);
});

test('needs no timer in the background', async () => {
  await expect(startOverdueYield(false).yielded).resolves.toBeUndefined();
});

test('stops waiting for its timer when the app enters the background', async () => {
  const {isForeground, yielded} = startOverdueYield(true);

  isForeground.setValue(false);

  await expect(yielded).resolves.toBeUndefined();
});
