import type { Platform } from '../../platform/platform';
import {
  computeMinElapsedMs,
  isWallClockRewound,
  readClocks,
  type ClockReading,
} from '../clock/clockReading';

export const INACTIVITY_TIMEOUT_MS = 15 * 60_000;
export const LOCK_WARNING_LEAD_MS = 2 * 60_000;
const CHECK_INTERVAL_MS = 1000;

export interface InactivityMonitorOptions {
  platform: Pick<Platform, 'idleClock' | 'appLifecycle'>;
  /** May come from an earlier process. */
  lastActivity: ClockReading;
  /** Called at most once per check, so that typing and drawing do not flood the storage. */
  saveLastActivity(lastActivity: ClockReading): void;
  onWarningChange(isLockImminent: boolean): void;
  /** Called once. The monitor has stopped by then. */
  onTimeout(): void;
}

export interface InactivityMonitor {
  recordActivity(): void;
  getRemainingMs(): number;
  stop(): void;
}

/** Returns the time until the lock, by whichever clock has advanced more, or 0 after a rewind. */
export function computeRemainingMs(lastActivity: ClockReading, now: ClockReading): number {
  if (isWallClockRewound(lastActivity, now)) return 0;
  const idleMs = Math.max(
    computeMinElapsedMs(lastActivity, now),
    now.wallTimeMs - lastActivity.wallTimeMs,
  );
  return Math.max(0, Math.round(INACTIVITY_TIMEOUT_MS - idleMs));
}

/** Timers stop in the background, so each check compares clock readings. */
export function startInactivityMonitor(options: InactivityMonitorOptions): InactivityMonitor {
  const { idleClock, appLifecycle } = options.platform;
  let { lastActivity } = options;
  let hasUnsavedActivity = false;
  let isLockImminent = false;
  let isStopped = false;

  function getRemainingMs(): number {
    return computeRemainingMs(lastActivity, readClocks(idleClock));
  }

  function setLockImminent(value: boolean): void {
    if (value === isLockImminent) return;
    isLockImminent = value;
    options.onWarningChange(value);
  }

  function checkIdleTime(): void {
    const remainingMs = getRemainingMs();
    if (remainingMs === 0) {
      stop();
      options.onTimeout();
      return;
    }
    if (hasUnsavedActivity) options.saveLastActivity(lastActivity);
    hasUnsavedActivity = false;
    setLockImminent(remainingMs <= LOCK_WARNING_LEAD_MS);
  }

  function recordActivity(): void {
    if (isStopped) return;
    // After sleep, a touch can arrive before the interval or the foreground event.
    if (getRemainingMs() === 0) return checkIdleTime();
    lastActivity = readClocks(idleClock);
    hasUnsavedActivity = true;
    setLockImminent(false);
  }

  function stop(): void {
    isStopped = true;
    clearInterval(intervalId);
    unsubscribe();
  }

  const intervalId = setInterval(checkIdleTime, CHECK_INTERVAL_MS);
  const unsubscribe = appLifecycle.onForegroundChange(checkIdleTime);
  return { recordActivity, getRemainingMs, stop };
}
