import type { OutcomeCounts } from '@constancia/domain';
import { getBusinessDate, getScheduledDate, isOverdue } from '@constancia/domain';
import type { LocalOrder } from './localOrder';

const MAX_UTC_OFFSET_MS = 14 * 3_600_000;
const UTC_OFFSET_STEP_MS = 15 * 60_000;

export interface DayProgress extends OutcomeCounts {
  total: number;
  /** Pending or en route. */
  remaining: number;
  overdue: number;
}

// Found once, because converting every order's timestamp through Intl is slow on Hermes.
function findDayStartMs(date: string, timeZone: string): number {
  let timeMs = Date.parse(date) - MAX_UTC_OFFSET_MS;
  while (getBusinessDate(timeMs, timeZone) < date) timeMs += UTC_OFFSET_STEP_MS;
  return timeMs;
}

/** Counts the orders that are scheduled today, still overdue, or got their outcome today. */
export function computeDayProgress(
  orders: readonly LocalOrder[],
  today: string,
  timeZone: string,
): DayProgress {
  const dayStartMs = findDayStartMs(today, timeZone);
  const progress = {
    total: 0,
    delivered: 0,
    rejected: 0,
    rescheduled: 0,
    remaining: 0,
    overdue: 0,
  };
  for (const order of orders) {
    const { status } = order;
    if (status === 'cancelled') continue;
    const group = status === 'pending' || status === 'en_route' ? 'remaining' : status;
    const isPastDue = isOverdue(order, today);
    const hasOutcomeToday =
      group !== 'remaining' && Date.parse(order.statusChangedAt) >= dayStartMs;
    if (!isPastDue && !hasOutcomeToday && getScheduledDate(order) !== today) continue;
    progress.total += 1;
    progress[group] += 1;
    if (isPastDue) progress.overdue += 1;
  }
  return progress;
}
