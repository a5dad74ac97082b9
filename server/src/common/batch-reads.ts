/**
 * Returns a function whose concurrent callers share one call of read. A caller never joins a read that is already
 * running, so its result reflects every write that finished before it called.
 */
export function batchReads<Result>(read: () => Promise<Result>): () => Promise<Result> {
  let previousRead: Promise<unknown> = Promise.resolve();
  let queuedRead: Promise<Result> | null = null;

  return () => {
    if (queuedRead) return queuedRead;
    queuedRead = previousRead.then(() => {
      queuedRead = null;
      return read();
    });
    previousRead = Promise.allSettled([queuedRead]);
    return queuedRead;
  };
}
