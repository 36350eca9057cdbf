import type { HistoryEntry, Visit } from '@constancia/domain';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../storage/localDatabase';
import { visits } from '../storage/schema';

export function selectEntryField<Value>(path: string): SQL<Value> {
  return sql`json_extract(${visits.entry}, ${sql.raw(`'$.${path}'`)})`;
}

/** The argument of `getVisitResult`. */
export const VISIT_STATE_COLUMNS = {
  kind: sql<Visit['kind']>`iif(${visits.outcome} = 'delivered', 'delivery', 'incident')`,
  outcomeState: visits.outcomeState,
  reviewState: selectEntryField<Visit['reviewState']>('visit.reviewState'),
};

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
