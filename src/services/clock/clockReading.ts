import { z } from 'zod';
import type { DeviceClock } from '../../platform/device';

/** Network time corrections are smaller than this, and a manual change is at least a minute. */
const CLOCK_REWIND_TOLERANCE_MS = 30_000;

export const clockReadingSchema = z.object({ wallTimeMs: z.number(), monotonicTimeMs: z.number() });
export type ClockReading = z.infer<typeof clockReadingSchema>;

export function readClocks(idleClock: DeviceClock): ClockReading {
  return { wallTimeMs: idleClock.getWallTimeMs(), monotonicTimeMs: idleClock.getMonotonicTimeMs() };
}

/** A lower monotonic time means a reboot, after which at least the time since boot has passed. */
export function computeMinElapsedMs(earlier: ClockReading, now: ClockReading): number {
  const differenceMs = now.monotonicTimeMs - earlier.monotonicTimeMs;
  return differenceMs < 0 ? now.monotonicTimeMs : differenceMs;
}

export function isWallClockRewound(earlier: ClockReading, now: ClockReading): boolean {
  const minElapsedMs = computeMinElapsedMs(earlier, now);
  return now.wallTimeMs - earlier.wallTimeMs < minElapsedMs - CLOCK_REWIND_TOLERANCE_MS;
}

/** True when `timeMs` is less than `durationMs` old and not in the future. */
export function isRecentTime(timeMs: number, nowMs: number, durationMs: number): boolean {
  return nowMs >= timeMs - CLOCK_REWIND_TOLERANCE_MS && nowMs < timeMs + durationMs;
}
