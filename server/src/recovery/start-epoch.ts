import { desc, getTableName, isNull, sql } from 'drizzle-orm';
import { revokeUserTokens } from '../auth/upload-tokens';
import { getFirstRow, type QueryExecutor } from '../database/client';
import { CURRENT_TRANSACTION_ID } from '../database/column-types';
import { auditEntries } from '../database/schema/audit';
import { signInAttempts, signInCodes } from '../database/schema/auth';
import { notifications } from '../database/schema/notifications';
import { databaseState, pastEpochs } from '../database/schema/operations';
import { statusHistory } from '../database/schema/orders';

// Clients hold ids that were issued in the lost period. No counter grows as fast as the time in
// microseconds, so ids that continue from it exceed them all, however often a database is restored.
const TIME_IN_MICROSECONDS = sql`(extract(epoch from clock_timestamp()) * 1000000)::bigint`;

/**
 * A cluster's own transaction ids can go back, or be unrelated to the stored ones. The offset makes
 * every new write follow every stored row and every issued cursor, with no row rewritten.
 */
async function advanceTransactionIds(transaction: QueryExecutor): Promise<void> {
  const { offset } = getFirstRow(
    await transaction
      .select({
        offset: sql<string>`greatest(
          ${TIME_IN_MICROSECONDS},
          greatest(max(${auditEntries.createdXid}), ${CURRENT_TRANSACTION_ID})::text::bigint + 1
        ) - pg_snapshot_xmin(pg_current_snapshot())::text::bigint`,
      })
      .from(auditEntries),
  );
  // PostgreSQL inlines this function, so that a write reads no table for its offset.
  await transaction.execute(
    sql`create or replace function offset_transaction_id(xid8) returns xid8
      language sql stable parallel safe
      return ($1::text::bigint + ${offset}::bigint)::text::xid8`.inlineParams(),
  );
}

async function advanceSequences(transaction: QueryExecutor): Promise<void> {
  for (const [table, columnName] of [
    [auditEntries, 'id'],
    [statusHistory, 'id'],
    [notifications, 'sequence_number'],
  ] as const) {
    await transaction.execute(sql`
      select setval(name, greatest(nextval(name), ${TIME_IN_MICROSECONDS}))
      from pg_get_serial_sequence(${getTableName(table)}, ${columnName}) as name`);
  }
}

/** Ends `previousEpoch`. Phones see the new epoch, and send their recent writes again. */
export async function startEpoch(
  transaction: QueryExecutor,
  previousEpoch: string,
  now: Date,
): Promise<void> {
  // An entry with a `clientId` carries a phone's time.
  const [lastEntry] = await transaction
    .select({ at: auditEntries.at })
    .from(auditEntries)
    .where(isNull(auditEntries.clientId))
    .orderBy(desc(auditEntries.id))
    .limit(1);
  await transaction.insert(pastEpochs).values({
    epoch: previousEpoch,
    lastWriteAt: lastEntry?.at ?? new Date(0).toISOString(),
    endedAt: now.toISOString(),
  });
  await transaction
    .insert(databaseState)
    .values({})
    .onConflictDoUpdate({ target: databaseState.singleton, set: { epoch: sql`default` } });
  await advanceTransactionIds(transaction);
  await advanceSequences(transaction);
}

/** A dump can be of any age, so none of its sessions, upload tokens or sign-ins is trusted. */
export async function revokeRestoredCredentials(
  transaction: QueryExecutor,
  now: Date,
): Promise<void> {
  await revokeUserTokens(transaction, {}, now);
  await transaction.delete(signInAttempts);
  await transaction.delete(signInCodes);
}
