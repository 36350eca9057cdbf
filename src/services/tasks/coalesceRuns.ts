import { reportUnexpectedError } from './failureLog';

/**
 * Returns a function that runs `task` without overlap. The calls made during a run share one
 * further run, so each caller's promise covers a run that started after its call. It never rejects.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  let latestRun = Promise.resolve();
  let isRunScheduled = false;
  return () => {
    if (!isRunScheduled) {
      isRunScheduled = true;
      latestRun = latestRun.then(() => {
        isRunScheduled = false;
        return task().catch(reportUnexpectedError);
      });
    }
    return latestRun;
  };
}
