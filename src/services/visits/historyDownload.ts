import type { DateRange, Profile } from '@constancia/domain';
import { addCalendarDays, getBusinessDate, getVisitTime, MAX_PAGE_SIZE } from '@constancia/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { OrdersApi } from '../api/ordersApi';
import type { LocalDatabase } from '../storage/localDatabase';
import { extendHistoryCoverage, readHistoryCoverage } from './historyCoverage';
import type { VisitRepository } from './visitRepository';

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
      limit: MAX_PAGE_SIZE,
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
