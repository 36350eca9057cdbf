import type { VisitOutcome } from '../model/visit';

export type OutcomeCounts = Record<VisitOutcome, number>;

export interface Productivity {
  /** Null with no outcomes. */
  efficiencyPercent: number | null;
  /** Null with a goal of 0; at most 100. */
  goalPercent: number | null;
}

/** Returns a whole percentage, or null when `total` is 0. Only `part >= total` gives 100. */
export function computePercent(part: number, total: number): number | null {
  if (total === 0) return null;
  return part >= total ? 100 : Math.min(99, Math.round((part * 100) / total));
}

export function computeProductivity(counts: OutcomeCounts, dailyGoal: number): Productivity {
  const visitCount = counts.delivered + counts.rejected + counts.rescheduled;
  return {
    efficiencyPercent: computePercent(counts.delivered, visitCount),
    goalPercent: computePercent(counts.delivered, dailyGoal),
  };
}

/** Counts each order once, by its latest outcome among one courier's visits of one day. */
export function countLatestOutcomes(
  visits: { orderId: string; outcome: VisitOutcome; occurredAt: string }[],
): OutcomeCounts {
  const oldestFirst = [...visits].sort(
    (left, right) => Date.parse(left.occurredAt) - Date.parse(right.occurredAt),
  );
  const outcomeByOrderId = new Map(oldestFirst.map((visit) => [visit.orderId, visit.outcome]));
  const counts: OutcomeCounts = { delivered: 0, rejected: 0, rescheduled: 0 };
  for (const outcome of outcomeByOrderId.values()) counts[outcome] += 1;
  return counts;
}
