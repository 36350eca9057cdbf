import { DrizzleQueryError } from 'drizzle-orm';
import { ApiError } from '../api/apiError';
import { DatabaseClosedError } from '../storage/localDatabase';

/** Drizzle's own message lists the query's parameters, which would put customers in the log. */
function getLoggableError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Request failures appear in the sync status, and a closed database means the session ended. */
export function reportUnexpectedError(error: unknown): void {
  const cause = getLoggableError(error);
  if (cause instanceof ApiError || cause instanceof DatabaseClosedError) return;
  console.error('Background task failed', cause);
}

export function runInBackground(task: Promise<unknown>): void {
  task.catch(reportUnexpectedError);
}

export function logFailure(operationName: string, error: unknown): void {
  console.warn(`${operationName} failed`, getLoggableError(error));
}

/** Awaits `operation` and logs its failure instead of rejecting. */
export async function runBestEffort(
  operationName: string,
  operation: Promise<unknown>,
): Promise<void> {
  await operation.catch((error: unknown) => logFailure(operationName, error));
}
