import type {Observable} from '../../domain/events/Observable';
import {createTask, type Task} from '../../domain/tasks/Task';

/** Returns a task that yields only in the foreground, because Android stops timers in the background. */
export function createWriteTask(isForeground: Observable<boolean>): Task {
  const task = createTask();

  function yieldUntilBackground(): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = isForeground.subscribe(() => resolve());
      task.yieldIfDue().then(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  return {
    ...task,
    yieldIfDue: () =>
      isForeground.getValue() ? yieldUntilBackground() : Promise.resolve(),
  };
}
