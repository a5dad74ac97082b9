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

/** Runs `operation` with a signal that aborts after `timeoutMs`, or when `parentSignal` aborts. */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
  parentSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abortOperation = (): void => controller.abort();
  const timer = setTimeout(abortOperation, timeoutMs);
  parentSignal?.addEventListener('abort', abortOperation);

  try {
    return await operation(controller.signal);
  } finally {
    clearTimeout(timer);
    parentSignal?.removeEventListener('abort', abortOperation);
  }
}
