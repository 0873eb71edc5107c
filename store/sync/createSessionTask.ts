import {CanceledError, createTask, type Task} from '../../domain/tasks/Task';
import type {Lifecycle} from '../../services/device';

/** Returns a task that does not yield in the background, where Android would never fire its timer. */
export function createSessionTask(
  {isForeground}: Lifecycle,
  signal: {readonly aborted: boolean},
): Task {
  const task = createTask({signal});
  return {
    ...task,
    async yieldIfDue() {
      if (isForeground.getValue()) {
        await task.yieldIfDue();
      } else if (signal.aborted) {
        throw new CanceledError();
      }
    },
  };
}
