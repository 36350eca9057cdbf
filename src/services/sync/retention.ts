import { addCalendarDays, DAY_MS, UPLOAD_RETENTION_DAYS } from '@constancia/domain';
import { and, inArray, lt } from 'drizzle-orm';
import { isCourierWrite, isVisit, type OutboxItem } from '../outbox/outboxItem';
import { matchAnyValue } from '../storage/batchStatements';
import type { Transaction } from '../storage/localDatabase';
import { auditEntries, evidenceCopies, outbox } from '../storage/schema';
import type { LocalData } from './localData';
import { deleteNotificationsBefore } from './notificationInbox';

const RETENTION_MS = UPLOAD_RETENTION_DAYS * DAY_MS;
/** Covers History's longest preset. Older visits are downloaded again when they are asked for. */
const VISIT_RETENTION_DAYS = 35;
const ROUTE_START_DISPLAY_MS = 7 * DAY_MS;

const formatPastTime = ({ clock }: LocalData, ageMs: number): string =>
  new Date(clock.getTimeMs() - ageMs).toISOString();

async function evictEvidenceCopies(data: LocalData, cutoff: string): Promise<void> {
  const { database, evidenceFiles } = data;
  const expiredRows = await database.read((db) =>
    db.select().from(evidenceCopies).where(lt(evidenceCopies.acknowledgedAt, cutoff)),
  );
  // After a restore from backup, an acknowledged file can be waiting for another upload.
  const unsentPaths = new Set(
    data.outbox.listItems().flatMap((item) => (item.kind === 'photo' ? item.payload.path : [])),
  );
  const paths = expiredRows.map(({ path }) => path).filter((path) => !unsentPaths.has(path));
  for (const path of paths) await evidenceFiles.deleteFile(path);
  await database.write((db) =>
    db.delete(evidenceCopies).where(matchAnyValue(evidenceCopies.path, paths)),
  );
}

async function expireListedItems(data: LocalData, transaction: Transaction): Promise<void> {
  function listIds(minAgeMs: number, predicate: (item: OutboxItem) => boolean): string[] {
    const cutoff = formatPastTime(data, minAgeMs);
    return data.outbox
      .listItems()
      .filter((item) => item.completedAt && item.completedAt < cutoff && predicate(item))
      .map(({ id }) => id);
  }
  const routeStartIds = listIds(
    ROUTE_START_DISPLAY_MS,
    (item) => item.state === 'superseded' && item.kind === 'status' && isCourierWrite(item),
  );
  await data.outbox.updateItems(transaction, routeStartIds, { state: 'dismissed' });
  // No phone still holds the lost write for which these have been waiting.
  const waitingWriteIds = listIds(
    RETENTION_MS,
    (item) => item.state === 'refused' && !isVisit(item) && item.kind !== 'photo',
  );
  await data.outbox.updateItems(transaction, waitingWriteIds, { state: 'superseded' });
}

/** Deletes expired local copies of what the server holds. Unsent work is kept. */
export async function deleteExpiredData(data: LocalData, today: string): Promise<void> {
  const cutoff = formatPastTime(data, RETENTION_MS);
  await data.database.write(async (transaction) => {
    await expireListedItems(data, transaction);
    await transaction
      .delete(outbox)
      .where(and(inArray(outbox.state, ['sent', 'dismissed']), lt(outbox.completedAt, cutoff)));
    await transaction.delete(auditEntries).where(lt(auditEntries.uploadedAt, cutoff));
    await deleteNotificationsBefore(transaction, cutoff);
    await data.orders.deleteExpiredOrders(transaction);
    await data.visits.deleteVisitsBefore(
      transaction,
      addCalendarDays(today, -VISIT_RETENTION_DAYS),
    );
  });
  await evictEvidenceCopies(data, cutoff);
}
