import { and, eq, inArray, isNotNull, isNull, notInArray, or, sql } from 'drizzle-orm';
import { REQUEUED_PROGRESS, type OutboxRepository } from '../outbox/outboxRepository';
import type { Transaction } from '../storage/localDatabase';
import { auditEntries, outbox, visits } from '../storage/schema';
import { deleteSyncState, readSyncState, writeSyncState } from '../storage/syncState';

const VISIT_KINDS = ['delivery', 'incident'];

/** Queues the acknowledged writes that `verifyUploads` does not check. */
async function requeueUnverifiableWrites(transaction: Transaction): Promise<void> {
  const lastRecordOfEachOrder = transaction
    .select({ sequence: sql`max(${outbox.sequence})` })
    .from(outbox)
    .where(
      and(
        inArray(outbox.kind, ['status', ...VISIT_KINDS]),
        inArray(outbox.state, ['sent', 'held']),
      ),
    )
    .groupBy(outbox.orderId);
  const isPartlyApplied = and(
    inArray(outbox.state, ['superseded', 'dismissed']),
    isNotNull(outbox.skippedRecords),
  );
  await transaction
    .update(outbox)
    .set(REQUEUED_PROGRESS)
    .where(
      and(
        or(eq(outbox.state, 'sent'), isPartlyApplied),
        // An alert describes its moment, and would mislead if it were announced again days later.
        notInArray(outbox.kind, [...VISIT_KINDS, 'photo', 'alert']),
        // A route start that a visit follows is resent with that visit, if the visit was lost.
        or(
          sql`json_extract(${outbox.payload}, '$.status') is not 'en_route'`,
          inArray(outbox.sequence, lastRecordOfEachOrder),
        ),
      ),
    );
}

/** An unsent record can also depend on what the server lost, such as its order's assignment. */
async function markUnsentRecordsAsResent(transaction: Transaction): Promise<void> {
  await transaction
    .update(outbox)
    .set({ completedAt: new Date().toISOString() })
    .where(and(isNull(outbox.completedAt), notInArray(outbox.kind, ['photo', 'alert'])));
}

/**
 * Stores the server's epoch, and returns true when it replaces another one. The server may then
 * have lost writes, so the download restarts, and the next verification covers every retained
 * upload. The server recognises by id a resent write that it still has.
 */
export async function adoptDatabaseEpoch(
  outboxRepository: OutboxRepository,
  transaction: Transaction,
  epoch: string,
): Promise<boolean> {
  const storedEpoch = await readSyncState(transaction, 'databaseEpoch');
  if (storedEpoch === epoch) return false;
  await writeSyncState(transaction, 'databaseEpoch', epoch);
  if (storedEpoch === null) return false;

  await deleteSyncState(transaction, 'changesCursor');
  await deleteSyncState(transaction, 'fullVerificationDate');
  await transaction.update(visits).set({ isDownloaded: false });
  await transaction.update(auditEntries).set({ uploadedAt: null });
  await markUnsentRecordsAsResent(transaction);
  await requeueUnverifiableWrites(transaction);
  await outboxRepository.loadItems(transaction);
  return true;
}
