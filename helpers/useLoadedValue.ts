import {useCallback, useEffect, useState} from 'react';
import type {Task} from '../domain/tasks/Task';
import {useTask} from './useTask';

/** Runs the memoized load on mount and whenever it changes. The value is undefined until it succeeds. */
export function useLoadedValue<Value>(load: (task: Task) => Promise<Value>) {
  const {state, run} = useTask();
  const [value, setValue] = useState<Value>();

  const reload = useCallback(async () => {
    const result = await run(load);
    if (result !== undefined) {
      setValue(result);
    }
  }, [load, run]);

  useEffect(() => {
    reload();
  }, [reload]);

  return {value, state, reload};
}
