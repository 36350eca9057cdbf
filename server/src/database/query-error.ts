import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const LOCK_TIMEOUT_CODE = '55P03';
/**
 * Connection failures, a read-only replica, an idle transaction's timeout, deadlocks, exhausted
 * resources, a lock timeout, and cancellation or shutdown.
 */
const TRANSIENT_CODE_PATTERN = /^(08|25006|25P03|40|53|55P03|57)/;

export class DatabaseConnectionError extends Error {}

function isQueryError(error: unknown): error is Error {
  return error instanceof DrizzleQueryError || error instanceof DatabaseConnectionError;
}

/** Drizzle's wrapper lists the query's parameters in its message, which must reach no log. */
export function unwrapQueryError(error: unknown): unknown {
  return isQueryError(error) ? unwrapQueryError(error.cause) : error;
}

export function isLockTimeout(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.code === LOCK_TIMEOUT_CODE;
}

/** True when the database, and not the query, is at fault. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError
    ? TRANSIENT_CODE_PATTERN.test(cause.code ?? '')
    : isQueryError(error);
}

/** Returns a stack that is safe to log. */
export function describeError(error: unknown): string {
  const cause = unwrapQueryError(error);
  return (cause instanceof Error && cause.stack) || String(cause);
}
