import {CanceledError, createSubtask, createTask} from './Task';

afterEach(() => jest.useRealTimers());

test('rejects at the next yield after cancellation', async () => {
  const controller = new AbortController();
  const task = createTask({signal: controller.signal});

  controller.abort();

  await expect(task.yieldIfDue()).rejects.toBeInstanceOf(CanceledError);
});

test.each([
  [39, 0],
  [40, 1],
])('after %i ms schedules %i timers', (elapsedMs, timerCount) => {
  jest.useFakeTimers();
  const task = createTask();

  jest.advanceTimersByTime(elapsedMs);
  task.yieldIfDue();

  expect(jest.getTimerCount()).toBe(timerCount);
});

test('maps subtask progress into the parent range', () => {
  const onProgress = jest.fn();

  createSubtask(createTask({onProgress}), 0.5, 1).reportProgress(0.5);

  expect(onProgress).toHaveBeenCalledWith(0.75);
});
