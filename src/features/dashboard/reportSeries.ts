import { addCalendarDays, countDaysBetween } from '@constancia/domain';
import type { DateRange, Report, ResultTotals } from '@constancia/domain';

const MIN_HOUR_COUNT = 7;
const LAST_HOUR = 23;

/** Returns every hour from the first delivery to the last, padded to `MIN_HOUR_COUNT` hours. */
export function buildHourlySeries(counts: Report['deliveriesByHour']): Report['deliveriesByHour'] {
  if (counts.length === 0) return [];
  const countByHour = new Map(counts.map(({ hour, count }) => [hour, count]));
  const firstHour = Math.min(...countByHour.keys(), LAST_HOUR + 1 - MIN_HOUR_COUNT);
  const length = Math.max(Math.max(...countByHour.keys()) - firstHour + 1, MIN_HOUR_COUNT);
  return Array.from({ length }, (_, index) => {
    const hour = firstHour + index;
    return { hour, count: countByHour.get(hour) ?? 0 };
  });
}

/** Returns every date of `range`, including those without deliveries. */
export function buildDailySeries(
  counts: Report['deliveriesByDay'],
  range: DateRange,
): Report['deliveriesByDay'] {
  const countByDate = new Map(counts.map(({ date, count }) => [date, count]));
  return Array.from({ length: countDaysBetween(range.from, range.to) + 1 }, (_, index) => {
    const date = addCalendarDays(range.from, index);
    return { date, count: countByDate.get(date) ?? 0 };
  });
}

/** Returns the delivered orders, and the orders to deliver, which exclude cancelled ones. */
export function computeCycleProgress(totals: ResultTotals): { delivered: number; total: number } {
  return {
    delivered: totals.delivered_on_time + totals.delivered_late,
    total: totals.total - totals.cancelled,
  };
}
