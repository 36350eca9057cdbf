import { addCalendarDays, isVisitCounted, type OutcomeCounts } from '@constancia/domain';
import { count, inArray } from 'drizzle-orm';
import type { Queryable } from '../storage/localDatabase';
import { visits } from '../storage/schema';
import { VISIT_STATE_COLUMNS } from './visitQueries';

const DAY_COUNT = 7;

export interface DailyOutcomes extends OutcomeCounts {
  date: string;
}

/** Returns the counted visits of the seven days up to `today`, oldest first. */
export async function listDailyOutcomes(db: Queryable, today: string): Promise<DailyOutcomes[]> {
  const dates = Array.from({ length: DAY_COUNT }, (_, index) =>
    addCalendarDays(today, index + 1 - DAY_COUNT),
  );
  const groupColumns = {
    date: visits.businessDate,
    outcome: visits.outcome,
    ...VISIT_STATE_COLUMNS,
  };
  const groups = await db
    .select({ ...groupColumns, visitCount: count() })
    .from(visits)
    .where(inArray(visits.businessDate, dates))
    .groupBy(...Object.values(groupColumns));
  return dates.map((date) => {
    const day = { date, delivered: 0, rejected: 0, rescheduled: 0 };
    for (const group of groups) {
      if (group.date === date && isVisitCounted(group)) day[group.outcome] += group.visitCount;
    }
    return day;
  });
}
