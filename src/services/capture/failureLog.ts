import { getLoggableError } from '../tasks/backgroundTasks';

export function logFailure(operationName: string, error: unknown): void {
  console.warn(`${operationName} failed`, getLoggableError(error));
}

/** For work whose failure must not interrupt the courier, such as deleting a leftover file. */
export async function runBestEffort(
  operationName: string,
  operation: Promise<unknown>,
): Promise<void> {
  await operation.catch((error: unknown) => logFailure(operationName, error));
}
