import { DrizzleQueryError } from 'drizzle-orm';

/** Drizzle's wrapper lists the query's parameters in its message, which must reach no log. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns a stack that is safe to log. */
export function describeError(error: unknown): string {
  const cause = unwrapQueryError(error);
  return (cause instanceof Error && cause.stack) || String(cause);
}
