import { splitSearchTerms, type DateRange, type HistoryEntry } from '@constancia/domain';
import { and, between, count, desc, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../storage/localDatabase';
import { visits } from '../storage/schema';

export interface HistoryFilter {
  range: DateRange;
  search: string;
}

export interface HistoryDay {
  date: string;
  visitCount: number;
  deliveredCount: number;
}

export interface HistoryRow {
  date: string;
  entry: HistoryEntry;
}

function buildFilterCondition({ range, search }: HistoryFilter): SQL | undefined {
  return and(
    between(visits.businessDate, range.from, range.to),
    // Unlike LIKE, instr gives no meaning to % and _.
    ...splitSearchTerms(search).map((term) => sql`instr(${visits.searchText}, ${term}) > 0`),
  );
}

/** Returns the totals of each day with a matching visit, newest first. */
export function listHistoryDays(db: Queryable, filter: HistoryFilter): Promise<HistoryDay[]> {
  return db
    .select({
      date: visits.businessDate,
      visitCount: count(),
      deliveredCount: sql<number>`sum(${visits.outcome} = 'delivered')`,
    })
    .from(visits)
    .where(buildFilterCondition(filter))
    .groupBy(visits.businessDate)
    .orderBy(desc(visits.businessDate));
}

export function countVisits(days: readonly HistoryDay[]): number {
  return days.reduce((total, { visitCount }) => total + visitCount, 0);
}

/** Returns the `limit` most recent matching visits, newest first. */
export function listHistoryRows(
  db: Queryable,
  filter: HistoryFilter,
  limit: number,
): Promise<HistoryRow[]> {
  return db
    .select({ date: visits.businessDate, entry: visits.entry })
    .from(visits)
    .where(buildFilterCondition(filter))
    .orderBy(desc(visits.businessDate), desc(visits.occurredAt), desc(visits.id))
    .limit(limit);
}

export interface HistoryListing {
  /** Each day's totals, followed by its rows. The totals also count rows beyond the limit. */
  items: (HistoryDay | HistoryRow)[];
  visitCount: number;
}

export async function readHistoryListing(
  db: Queryable,
  filter: HistoryFilter,
  limit: number,
): Promise<HistoryListing> {
  const days = await listHistoryDays(db, filter);
  const [newestDay, oldestDay] = [days[0], days.at(-1)];
  if (!newestDay || !oldestDay) return { items: [], visitCount: 0 };

  // A search with few matches then scans their days only, and not the whole range again.
  const range = { from: oldestDay.date, to: newestDay.date };
  const rows = await listHistoryRows(db, { ...filter, range }, limit);
  const dayByDate = new Map(days.map((day) => [day.date, day]));
  const items = rows.flatMap((row, index) => {
    const day = row.date !== rows[index - 1]?.date && dayByDate.get(row.date);
    return day ? [day, row] : [row];
  });
  return { items, visitCount: countVisits(days) };
}
