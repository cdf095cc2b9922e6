/**
 * Returns a function that runs `task` one at a time. All calls made during a run share one
 * further run, so each caller's promise covers a run that started after the call.
 */
export function coalesceRuns<Args extends unknown[]>(
  task: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  let previousRun = Promise.resolve();
  let nextRun: Promise<void> | null = null;

  return (...args) => {
    nextRun ??= previousRun.then(() => {
      nextRun = null;
      return task(...args);
    });
    previousRun = nextRun.catch(() => undefined);
    return nextRun;
  };
}
