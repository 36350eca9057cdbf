import type { Platform } from '../../platform/platform';

export const INACTIVITY_TIMEOUT_MS = 15 * 60_000;
export const LOCK_WARNING_LEAD_MS = 2 * 60_000;
/** Network time corrections are smaller than this, and a manual change is at least a minute. */
const CLOCK_REWIND_TOLERANCE_MS = 30_000;
const CHECK_INTERVAL_MS = 1000;

export interface InactivityMonitorOptions {
  platform: Pick<Platform, 'idleClock' | 'appLifecycle'>;
  /** Wall-clock time of the last activity, which may have been in an earlier process. */
  lastActivityAtMs: number;
  /** Called at most once per check, so that typing and drawing do not flood the storage. */
  saveLastActivity(lastActivityAtMs: number): void;
  onWarningChange(isLockImminent: boolean): void;
  /** Called once. The monitor has stopped by then. */
  onTimeout(): void;
}

export interface InactivityMonitor {
  recordActivity(): void;
  getRemainingMs(): number;
  stop(): void;
}

/** True when `timeMs` is less than `durationMs` old and not in the future. */
export function isRecentTime(timeMs: number, nowMs: number, durationMs: number): boolean {
  return nowMs >= timeMs - CLOCK_REWIND_TOLERANCE_MS && nowMs < timeMs + durationMs;
}

/**
 * Timers stop in the background, the monotonic clock stops in sleep, and the user can set the wall
 * clock. Idle time is therefore monotonic time plus the most that the wall clock has gained on it.
 */
export function startInactivityMonitor(options: InactivityMonitorOptions): InactivityMonitor {
  const { idleClock, appLifecycle } = options.platform;
  let activityWallMs = options.lastActivityAtMs;
  let activityMonotonicMs = idleClock.getMonotonicTimeMs();
  let maxWallGainMs = 0;
  let hasUnsavedActivity = false;
  let isLockImminent = false;
  let isStopped = false;

  function getRemainingMs(): number {
    const monotonicDeltaMs = idleClock.getMonotonicTimeMs() - activityMonotonicMs;
    const wallGainMs = idleClock.getWallTimeMs() - activityWallMs - monotonicDeltaMs;
    if (wallGainMs < maxWallGainMs - CLOCK_REWIND_TOLERANCE_MS) return 0;
    maxWallGainMs = Math.max(maxWallGainMs, wallGainMs);
    return Math.max(0, Math.round(INACTIVITY_TIMEOUT_MS - monotonicDeltaMs - maxWallGainMs));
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
    if (hasUnsavedActivity) options.saveLastActivity(activityWallMs);
    hasUnsavedActivity = false;
    setLockImminent(remainingMs <= LOCK_WARNING_LEAD_MS);
  }

  function recordActivity(): void {
    if (isStopped) return;
    // After sleep, a touch can arrive before the interval or the foreground event.
    if (getRemainingMs() === 0) return checkIdleTime();
    activityWallMs = idleClock.getWallTimeMs();
    activityMonotonicMs = idleClock.getMonotonicTimeMs();
    maxWallGainMs = 0;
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
