import { DrizzleQueryError } from 'drizzle-orm';

/** Reports a failure as one message for the operator, without a stack or a query's parameters. */
export async function runEntryPoint(entryPoint: () => Promise<unknown>): Promise<void> {
  try {
    await entryPoint();
  } catch (error) {
    const cause = error instanceof DrizzleQueryError ? error.cause : error;
    const { message, code } = cause as NodeJS.ErrnoException;
    console.error(message || code);
    process.exitCode = 1;
  }
}
