const TIME_SLICE_MS = 40;

export class CanceledError extends Error {
  constructor() {
    super('The task was canceled');
    this.name = 'CanceledError';
  }
}

/** What long work receives, so that it shows progress, yields and can stop. */
export interface Task {
  /** Reports the completed fraction, in 0..1. */
  reportProgress(fraction: number): void;
  /**
   * Yields to the event loop once the time slice is spent.
   * Rejects with CanceledError after cancellation.
   */
  yieldIfDue(): Promise<void>;
}

interface TaskOptions {
  signal?: {readonly aborted: boolean};
  onProgress?: (fraction: number) => void;
}

export function createTask({signal, onProgress}: TaskOptions = {}): Task {
  let sliceStartMs = Date.now();
  return {
    reportProgress: fraction => onProgress?.(fraction),
    async yieldIfDue() {
      if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
        await new Promise<void>(resolve => setTimeout(resolve, 0));
        sliceStartMs = Date.now();
      }
      if (signal?.aborted) {
        throw new CanceledError();
      }
    },
  };
}

/** Returns a task whose progress 0..1 maps to start..end of its parent. */
export function createSubtask(parent: Task, start: number, end: number): Task {
  return {
    reportProgress: fraction =>
      parent.reportProgress(start + fraction * (end - start)),
    yieldIfDue: parent.yieldIfDue,
  };
}
