import type { DateRange, Profile } from '@constancia/domain';
import { addCalendarDays, getBusinessDate, getVisitTime } from '@constancia/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { OrdersApi } from '../api/ordersApi';
import type { LocalDatabase } from '../storage/localDatabase';
import { extendHistoryCoverage, readHistoryCoverage } from './historyCoverage';
import type { VisitRepository } from './visitRepository';

// A page is one transaction, for which every other screen's read waits.
const PAGE_SIZE = 250;

export interface HistoryDownloadDependencies {
  api: OrdersApi;
  database: LocalDatabase;
  visits: VisitRepository;
  profile: StoreApi<Profile>;
}

async function downloadRange(
  { api, database, visits, profile }: HistoryDownloadDependencies,
  range: DateRange,
  signal?: AbortSignal,
): Promise<void> {
  const { businessTimeZone } = profile.getState();
  let cursor: string | undefined;
  while (!signal?.aborted) {
    const { items, nextCursor } = await api.listHistory({
      ...range,
      cursor,
      limit: PAGE_SIZE,
    });
    await database.write((transaction) => visits.storeMissingVisits(transaction, items));

    // Pages are newest first, so every day after that of the last entry is already complete.
    const lastVisit = nextCursor === null ? undefined : items.at(-1)?.visit;
    const from = lastVisit
      ? addCalendarDays(getBusinessDate(getVisitTime(lastVisit), businessTimeZone), 1)
      : range.from;
    if (from <= range.to) {
      await database.write((db) => extendHistoryCoverage(db, { from, to: range.to }));
    }
    if (nextCursor === null) return;
    cursor = nextCursor;
  }
}

/** Downloads the days of `range` that the phone lacks. `signal` stops it between pages. */
export async function downloadMissingHistory(
  dependencies: HistoryDownloadDependencies,
  range: DateRange,
  signal?: AbortSignal,
): Promise<void> {
  const { missingRanges } = await dependencies.database.read((db) =>
    readHistoryCoverage(db, range),
  );
  for (const missingRange of missingRanges.reverse()) {
    await downloadRange(dependencies, missingRange, signal);
  }
}

/** Downloads the best `maxCount` matches of `search` at any date, and returns whether those are all. */
export async function downloadHistoryMatches(
  { api, database, visits }: HistoryDownloadDependencies,
  search: string,
  maxCount: number,
  signal?: AbortSignal,
): Promise<boolean> {
  let cursor: string | undefined;
  for (let count = 0; count < maxCount; count += PAGE_SIZE) {
    const limit = Math.min(PAGE_SIZE, maxCount - count);
    const { items, nextCursor } = await api.listHistory({ search, cursor, limit }, signal);
    await database.write((transaction) => visits.storeMissingVisits(transaction, items));
    if (nextCursor === null) return true;
    cursor = nextCursor;
  }
  return false;
}
