import { z } from 'zod';
import type { IdleClock } from '../../platform/device';

/** Network time corrections are smaller than this, and a manual change is at least a minute. */
const CLOCK_REWIND_TOLERANCE_MS = 30_000;

export const clockReadingSchema = z.object({ wallTimeMs: z.number(), monotonicTimeMs: z.number() });
export type ClockReading = z.infer<typeof clockReadingSchema>;

export function readClocks(idleClock: IdleClock): ClockReading {
  return { wallTimeMs: idleClock.getWallTimeMs(), monotonicTimeMs: idleClock.getMonotonicTimeMs() };
}

/** The monotonic difference is a lower bound of the elapsed time, across a reboot too. */
export function isWallClockRewound(earlier: ClockReading, now: ClockReading): boolean {
  const minElapsedMs = Math.max(0, now.monotonicTimeMs - earlier.monotonicTimeMs);
  return now.wallTimeMs - earlier.wallTimeMs < minElapsedMs - CLOCK_REWIND_TOLERANCE_MS;
}

/** True when `timeMs` is less than `durationMs` old and not in the future. */
export function isRecentTime(timeMs: number, nowMs: number, durationMs: number): boolean {
  return nowMs >= timeMs - CLOCK_REWIND_TOLERANCE_MS && nowMs < timeMs + durationMs;
}
