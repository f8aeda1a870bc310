export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    // The caller handles the rejection through `result`; the queue only needs the task to settle.
    tail = result.catch(() => undefined);
    return result;
  };
}

/**
 * Returns a function that runs `task` without overlap. Calls made during a run share one
 * further run, so each call's promise covers a run that started after the call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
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
