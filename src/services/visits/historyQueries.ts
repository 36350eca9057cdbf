import { groupByKey, isVisitCounted, rankSearchMatches } from '@constancia/domain';
import type { DateRange, HistoryEntry, SearchRecord } from '@constancia/domain';
import { between, count, desc, type SQL } from 'drizzle-orm';
import { matchAnyValue } from '../storage/batchStatements';
import type { LocalDatabase, Queryable } from '../storage/localDatabase';
import { visits } from '../storage/schema';
import { selectEntryField, VISIT_STATE_COLUMNS } from './visitQueries';
import type { VisitRepository } from './visitRepository';

export interface HistoryFilter {
  /** Null for all dates. */
  range: DateRange | null;
  search: string;
}

/** `deliveredCount` and `incidentCount` are of the visits that count. */
export interface HistoryDay {
  date: string;
  visitCount: number;
  deliveredCount: number;
  incidentCount: number;
}

export interface HistoryListing {
  /**
   * Each day's totals followed by its entries, newest first, or a search's matches by rank. The
   * totals also count entries beyond the limit.
   */
  items: (HistoryDay | { entry: HistoryEntry })[];
  visitCount: number;
}

export type ReadHistoryListing = (filter: HistoryFilter, limit: number) => Promise<HistoryListing>;

const NEWEST_FIRST = [desc(visits.businessDate), desc(visits.occurredAt), desc(visits.id)];

function buildRangeCondition(range: DateRange | null): SQL | undefined {
  return range ? between(visits.businessDate, range.from, range.to) : undefined;
}

const countVisits = (groups: readonly { visitCount: number }[]): number =>
  groups.reduce((total, { visitCount }) => total + visitCount, 0);

async function listDays(db: Queryable, range: DateRange | null): Promise<HistoryDay[]> {
  const groups = await db
    .select({ date: visits.businessDate, ...VISIT_STATE_COLUMNS, visitCount: count() })
    .from(visits)
    .where(buildRangeCondition(range))
    .groupBy(visits.businessDate, ...Object.values(VISIT_STATE_COLUMNS));
  return [...groupByKey(groups, ({ date }) => date)].map(([date, dayGroups]) => {
    const countedGroups = dayGroups.filter(isVisitCounted);
    const deliveredCount = countVisits(countedGroups.filter(({ kind }) => kind === 'delivery'));
    const incidentCount = countVisits(countedGroups) - deliveredCount;
    return { date, visitCount: countVisits(dayGroups), deliveredCount, incidentCount };
  });
}

async function listSearchRecords(
  db: Queryable,
  range: DateRange | null,
): Promise<(SearchRecord & { id: string })[]> {
  const rows = await db
    .select({
      id: visits.id,
      searchText: visits.searchText,
      receiptNumber: selectEntryField<string>('receiptNumber'),
      address: selectEntryField<string>('address'),
      scannedValue: selectEntryField<string | null>('visit.scannedValue'),
    })
    .from(visits)
    .where(buildRangeCondition(range))
    .orderBy(...NEWEST_FIRST);
  return rows.map(({ scannedValue, ...row }) => ({ ...row, codes: [scannedValue] }));
}

type RangeQuery<Result> = (db: Queryable, range: DateRange | null) => Promise<Result>;

/** Keeps the last result of `query` until its range or the value of `getRevision` changes. */
function cacheLastResult<Result>(
  query: RangeQuery<Result>,
  getRevision: () => number,
): RangeQuery<Result> {
  let cached: { key: string; result: Result } | undefined;
  return async (db, range) => {
    const key = JSON.stringify([range, getRevision()]);
    if (cached?.key !== key) cached = { key, result: await query(db, range) };
    return cached.result;
  };
}

export function createHistoryReader(
  database: LocalDatabase,
  { revision }: Pick<VisitRepository, 'revision'>,
): ReadHistoryListing {
  const getDays = cacheLastResult(listDays, revision.getState);
  const getSearchRecords = cacheLastResult(listSearchRecords, revision.getState);

  async function readDays(
    db: Queryable,
    { range }: HistoryFilter,
    limit: number,
  ): Promise<HistoryListing> {
    const days = await getDays(db, range);
    const rows = await db
      .select({ date: visits.businessDate, entry: visits.entry })
      .from(visits)
      .where(buildRangeCondition(range))
      .orderBy(...NEWEST_FIRST)
      .limit(limit);
    const dayByDate = new Map(days.map((day) => [day.date, day]));
    const items = rows.flatMap((row, index) => {
      const day = row.date !== rows[index - 1]?.date && dayByDate.get(row.date);
      return day ? [day, row] : [row];
    });
    return { items, visitCount: countVisits(days) };
  }

  async function readMatches(
    db: Queryable,
    { range, search }: HistoryFilter,
    limit: number,
  ): Promise<HistoryListing> {
    const matches = rankSearchMatches(
      await getSearchRecords(db, range),
      search,
      (record) => record,
    );
    const ids = matches.slice(0, limit).map(({ id }) => id);
    const rows = await db
      .select({ entry: visits.entry })
      .from(visits)
      .where(matchAnyValue(visits.id, ids));
    const rowById = new Map(rows.map((row) => [row.entry.visit.id, row]));
    return { items: ids.flatMap((id) => rowById.get(id) ?? []), visitCount: matches.length };
  }

  return (filter, limit) =>
    database.read((db) => (filter.search === '' ? readDays : readMatches)(db, filter, limit));
}
