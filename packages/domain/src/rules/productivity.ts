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
