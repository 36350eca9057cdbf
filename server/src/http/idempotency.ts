import { and, eq } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import { computeSha256 } from '../checksum';
import { getFirstRow, runTransaction, type Database, type QueryExecutor } from '../database/client';
import { idempotencyKeys } from '../database/schema/audit';
import { ProblemError } from './problem';

export interface IdentifiedRequest {
  id: string;
  [field: string]: unknown;
}

/** These can change between attempts. */
const UNHASHED_FIELDS = ['version', 'isResent'];

/** Ignores key order and null fields, so that a new optional field leaves stored hashes valid. */
export function computeRequestHash(request: IdentifiedRequest): string {
  const content: Record<string, unknown> = {};
  for (const name of Object.keys(request).sort()) {
    if (!UNHASHED_FIELDS.includes(name) && request[name] !== null) content[name] = request[name];
  }
  return computeSha256(JSON.stringify(content));
}

export function createIdReuseError(id: string): ProblemError {
  return new ProblemError('idempotency_mismatch', `id=${id} was already used with other content`);
}

/** Runs `operation` in a transaction once per request id; a repeat returns the first result. */
export function runIdempotentWrite<Result>(
  database: Database,
  caller: Caller,
  request: IdentifiedRequest,
  operation: (transaction: QueryExecutor) => Promise<Result>,
): Promise<Result> {
  const requestHash = computeRequestHash(request);
  const keyCondition = and(
    eq(idempotencyKeys.userId, caller.id),
    eq(idempotencyKeys.id, request.id),
  );
  return runTransaction(database, async (transaction) => {
    // A concurrent repeat waits on this insert until the first transaction ends.
    const { rowCount } = await transaction
      .insert(idempotencyKeys)
      .values({ userId: caller.id, id: request.id, requestHash })
      .onConflictDoNothing();
    if (rowCount === 0) {
      const stored = getFirstRow(
        await transaction.select().from(idempotencyKeys).where(keyCondition),
      );
      if (stored.requestHash !== requestHash) throw createIdReuseError(request.id);
      return stored.response as Result;
    }
    const response = await operation(transaction);
    await transaction.update(idempotencyKeys).set({ response }).where(keyCondition);
    return response;
  });
}
