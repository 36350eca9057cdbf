import type { HistoryEntry, Visit } from '@constancia/domain';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../storage/localDatabase';
import { visits } from '../storage/schema';

/** Returns the courier's own visits to an order, oldest first, including queued ones. */
export async function listOrderVisits(db: Queryable, orderId: string): Promise<Visit[]> {
  const rows = await db
    .select({ entry: visits.entry })
    .from(visits)
    .where(eq(visits.orderId, orderId))
    .orderBy(visits.occurredAt);
  return rows.map(({ entry }) => entry.visit);
}

export async function findHistoryEntry(
  db: Queryable,
  visitId: string,
): Promise<HistoryEntry | null> {
  const [row] = await db.select({ entry: visits.entry }).from(visits).where(eq(visits.id, visitId));
  return row?.entry ?? null;
}
