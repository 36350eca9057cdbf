import { DrizzleQueryError } from 'drizzle-orm';
import { ApiError } from '../api/apiError';
import { DatabaseClosedError } from '../storage/localDatabase';

/** Drizzle's own message lists the query's parameters, which would put customers in the log. */
export function getLoggableError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Request failures appear in the sync status, and a closed database means the session ended. */
export function reportUnexpectedError(error: unknown): void {
  const cause = getLoggableError(error);
  if (cause instanceof ApiError || cause instanceof DatabaseClosedError) return;
  console.error('Background sync task failed', cause);
}

export function runInBackground(task: Promise<unknown>): void {
  task.catch(reportUnexpectedError);
}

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
