import { addCalendarDays, countLatestOutcomes, type OutcomeCounts } from '@constancia/domain';
import { and, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../storage/localDatabase';
import { visits } from '../storage/schema';

const DAY_COUNT = 7;

export interface DailyOutcomes extends OutcomeCounts {
  date: string;
}

/** Returns the seven days up to `today`, oldest first. Conflicting and reopened visits do not count. */
export async function listDailyOutcomes(db: Queryable, today: string): Promise<DailyOutcomes[]> {
  const dates = Array.from({ length: DAY_COUNT }, (_, index) =>
    addCalendarDays(today, index + 1 - DAY_COUNT),
  );
  const { orderId, outcome, occurredAt, businessDate } = visits;
  const rows = await db
    .select({ orderId, outcome, occurredAt, businessDate })
    .from(visits)
    .where(and(inArray(businessDate, dates), eq(visits.outcomeState, 'applied')));
  return dates.map((date) => ({
    date,
    ...countLatestOutcomes(rows.filter((row) => row.businessDate === date)),
  }));
}
