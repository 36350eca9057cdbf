import { addCalendarDays, SYNC_WINDOW_DAYS, type DateRange } from '@constancia/domain';
import type { Queryable } from '../storage/localDatabase';
import { readSyncState, writeSyncState } from '../storage/syncState';
import { mergeDateRanges, subtractDateRanges } from './dateRanges';

const OPEN_END_DATE = '2999-12-31';

export interface HistoryCoverage {
  /** The parts of the requested range for which the phone may lack visits, oldest first. */
  missingRanges: DateRange[];
  /** The phone holds every visit from this date on. Null before the first complete sync. */
  completeSince: string | null;
}

async function readCoveredRanges(db: Queryable): Promise<DateRange[]> {
  return JSON.parse((await readSyncState(db, 'historyRanges')) ?? '[]');
}

/** A full download supplies the sync window, and the deltas after it supply every later day. */
export function resetHistoryCoverage(db: Queryable, today: string): Promise<void> {
  // One day less than the window, in case the server's date is already ahead of the phone's.
  const range = { from: addCalendarDays(today, 1 - SYNC_WINDOW_DAYS), to: OPEN_END_DATE };
  return writeSyncState(db, 'historyRanges', JSON.stringify([range]));
}

export async function extendHistoryCoverage(db: Queryable, range: DateRange): Promise<void> {
  const ranges = mergeDateRanges([...(await readCoveredRanges(db)), range]);
  await writeSyncState(db, 'historyRanges', JSON.stringify(ranges));
}

export async function trimHistoryCoverage(db: Queryable, firstDate: string): Promise<void> {
  const ranges = (await readCoveredRanges(db))
    .filter(({ to }) => to >= firstDate)
    .map(({ from, to }) => ({ from: from < firstDate ? firstDate : from, to }));
  await writeSyncState(db, 'historyRanges', JSON.stringify(ranges));
}

export async function readHistoryCoverage(
  db: Queryable,
  range: DateRange,
): Promise<HistoryCoverage> {
  const hasSynced = (await readSyncState(db, 'lastSyncAt')) !== null;
  const coveredRanges = hasSynced ? await readCoveredRanges(db) : [];
  return {
    missingRanges: subtractDateRanges(range, coveredRanges),
    completeSince: coveredRanges.at(-1)?.from ?? null,
  };
}
