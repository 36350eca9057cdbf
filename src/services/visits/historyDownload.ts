import { addCalendarDays, getBusinessDate, getVisitTime, MAX_PAGE_SIZE } from '@constancia/domain';
import type { DateRange } from '@constancia/domain';
import type { UserSession } from '../session/userSession';
import { extendHistoryCoverage, readHistoryCoverage } from './historyCoverage';

async function downloadRange(
  session: UserSession,
  range: DateRange,
  signal?: AbortSignal,
): Promise<void> {
  const { businessTimeZone } = session.stores.profile.getState();
  let cursor: string | undefined;
  while (!signal?.aborted) {
    const { items, nextCursor } = await session.api.listHistory({
      ...range,
      cursor,
      limit: MAX_PAGE_SIZE,
    });
    await session.storeHistoryEntries(items);

    // Pages are newest first, so every day after that of the last entry is already complete.
    const lastVisit = nextCursor === null ? undefined : items.at(-1)?.visit;
    const from = lastVisit
      ? addCalendarDays(getBusinessDate(getVisitTime(lastVisit), businessTimeZone), 1)
      : range.from;
    if (from <= range.to) {
      await session.database.write((db) => extendHistoryCoverage(db, { from, to: range.to }));
    }
    if (nextCursor === null) return;
    cursor = nextCursor;
  }
}

/** Downloads the days of `range` that the phone lacks. `signal` stops it between pages. */
export async function downloadMissingHistory(
  session: UserSession,
  range: DateRange,
  signal?: AbortSignal,
): Promise<void> {
  const { missingRanges } = await session.database.read((db) => readHistoryCoverage(db, range));
  for (const missingRange of missingRanges.reverse()) {
    await downloadRange(session, missingRange, signal);
  }
}
