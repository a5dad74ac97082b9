type Task = () => Promise<void>;

/** Returns a function that runs tasks one at a time, in call order. A rejection reaches only its own caller. */
export function createSerialQueue(): (task: Task) => Promise<void> {
  let lastRun = Promise.resolve();

  return (task) => {
    const run = lastRun.then(task);
    lastRun = run.catch(() => undefined);
    return run;
  };
}

/** Returns a function that runs `task` without overlap. All calls made during one run share a single next run. */
export function createCoalescedTask(task: Task): Task {
  const enqueueTask = createSerialQueue();
  let queuedRun: Promise<void> | null = null;

  return () => {
    queuedRun ??= enqueueTask(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}

/**
 * Runs `operation` with a signal that aborts when `parentSignal` does, or `timeoutMs` after the start or the latest call
 * of `restartTimer`.
 */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal, restartTimer: () => void) => Promise<Result>,
  parentSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abortOperation = (): void => controller.abort();
  let timer = setTimeout(abortOperation, timeoutMs);
  parentSignal?.addEventListener('abort', abortOperation);

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(abortOperation, timeoutMs);
  }

  try {
    return await operation(controller.signal, restartTimer);
  } finally {
    clearTimeout(timer);
    parentSignal?.removeEventListener('abort', abortOperation);
  }
}
