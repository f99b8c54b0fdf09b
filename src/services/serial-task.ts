/**
 * Wraps `task` so that its runs never overlap. Calls made during a run share one following run, so
 * each caller gets the result of a run that started after its call.
 */
export function createSerialTask<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<Result> | null = null;

  function startRun(): Promise<Result> {
    nextRun = null;
    return task();
  }

  return () => {
    nextRun ??= lastRun.then(startRun, startRun);
    lastRun = nextRun;
    return nextRun;
  };
}
