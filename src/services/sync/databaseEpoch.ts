import { and, inArray, ne } from 'drizzle-orm';
import { OutboxRepository, REQUEUED_PROGRESS } from '../outbox/outboxRepository';
import type { Transaction } from '../storage/localDatabase';
import { auditEntries, outbox, visits } from '../storage/schema';
import { deleteSyncState, readSyncState, writeSyncState } from '../storage/syncState';

/**
 * Stores the server's epoch, and returns true when it replaces another one. The server was then
 * restored from a backup, so the download restarts and every retained write is queued again; the
 * server recognises by id those that it still has.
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
  await transaction.update(visits).set({ isDownloaded: false });
  await transaction.update(auditEntries).set({ uploadedAt: null });
  // An alert describes its moment, and would mislead if it were announced again days later.
  await transaction
    .update(outbox)
    .set(REQUEUED_PROGRESS)
    .where(and(inArray(outbox.state, ['sent', 'held']), ne(outbox.kind, 'alert')));
  await outboxRepository.loadItems(transaction);
  return true;
}
