import {useCallback, useEffect, useRef, useState} from 'react';
import {CanceledError, createTask, type Task} from '../domain/tasks/Task';

/** Each update renders the screen, and that time is taken from the work. */
const PROGRESS_INTERVAL_MS = 200;

export type TaskState =
  | {kind: 'idle'}
  | {kind: 'running'; fraction: number}
  | {kind: 'failed'; error: unknown};

export interface TaskRunner {
  state: TaskState;
  /** Cancels earlier work. Resolves to undefined when work fails or is canceled. */
  run<Result>(
    work: (task: Task) => Promise<Result>,
  ): Promise<Result | undefined>;
  /** Cancels running work, or clears a failure. */
  cancel(): void;
}

/** Runs long work with progress. Unmounting cancels it. */
export function useTask(): TaskRunner {
  const [state, setState] = useState<TaskState>({kind: 'idle'});
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const run = useCallback(
    async <Result>(work: (task: Task) => Promise<Result>) => {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const {signal} = controllerRef.current;
      let progressTimeMs = 0;

      function publishState(nextState: TaskState) {
        if (!signal.aborted) {
          setState(nextState);
        }
      }

      function onProgress(fraction: number) {
        if (Date.now() - progressTimeMs >= PROGRESS_INTERVAL_MS) {
          progressTimeMs = Date.now();
          publishState({kind: 'running', fraction});
        }
      }

      publishState({kind: 'running', fraction: 0});
      try {
        const result = await work(createTask({signal, onProgress}));
        publishState({kind: 'idle'});
        return signal.aborted ? undefined : result;
      } catch (error) {
        publishState(
          error instanceof CanceledError
            ? {kind: 'idle'}
            : {kind: 'failed', error},
        );
        return undefined;
      }
    },
    [],
  );

  const cancel = useCallback(() => {
    controllerRef.current?.abort();
    setState({kind: 'idle'});
  }, []);

  return {state, run, cancel};
}
