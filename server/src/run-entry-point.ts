import { unwrapQueryError } from './database/query-error';

/** Reports a failure as one message for the operator, without a stack or a query's parameters. */
export async function runEntryPoint(entryPoint: () => Promise<unknown>): Promise<void> {
  try {
    await entryPoint();
  } catch (error) {
    const { message, code } = unwrapQueryError(error) as NodeJS.ErrnoException;
    console.error(message || code);
    process.exitCode = 1;
  }
}
