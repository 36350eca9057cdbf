import { DAY_MS } from '@constancia/domain';
import { and, inArray, lt } from 'drizzle-orm';
import { matchAnyValue } from '../storage/batchStatements';
import { auditEntries, evidenceCopies, outbox } from '../storage/schema';
import type { LocalData } from './localData';

/** How long the phone can send an acknowledged write again after a restore from backup. */
const RETENTION_MS = 30 * DAY_MS;
const SUPERSEDED_ITEM_DISPLAY_MS = 7 * DAY_MS;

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

/** Deletes expired local copies of what the server holds. Visits and unsent items are kept. */
export async function deleteExpiredData(data: LocalData): Promise<void> {
  const cutoff = new Date(Date.now() - RETENTION_MS).toISOString();
  const displayCutoff = new Date(Date.now() - SUPERSEDED_ITEM_DISPLAY_MS).toISOString();
  await data.database.write(async (transaction) => {
    const expiredItemIds = data.outbox
      .listItems()
      .filter(
        ({ state, completedAt }) =>
          state === 'superseded' && completedAt && completedAt < displayCutoff,
      )
      .map(({ id }) => id);
    await data.outbox.updateItems(transaction, expiredItemIds, { state: 'dismissed' });
    await transaction
      .delete(outbox)
      .where(and(inArray(outbox.state, ['sent', 'dismissed']), lt(outbox.completedAt, cutoff)));
    await transaction.delete(auditEntries).where(lt(auditEntries.uploadedAt, cutoff));
    await data.orders.deleteExpiredOrders(transaction);
  });
  await evictEvidenceCopies(data, cutoff);
}
