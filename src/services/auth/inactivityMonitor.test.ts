import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { readClocks } from '../clock/clockReading';
import { startInactivityMonitor } from './inactivityMonitor';
import { createAuthPlatform, MINUTE_MS } from './testing/authPlatform';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startMonitor(initialIdleMs = 0) {
  const platform = createAuthPlatform();
  const { idleClock } = platform;
  const handlers = { saveLastActivity: vi.fn(), onWarningChange: vi.fn(), onTimeout: vi.fn() };
  const lastActivity = readClocks(idleClock);
  idleClock.advanceTime(initialIdleMs);
  const monitor = startInactivityMonitor({ platform, lastActivity, ...handlers });
  /** Moves both clocks, then lets the interval run once. */
  function advanceTime(durationMs: number) {
    idleClock.advanceTime(durationMs);
    vi.advanceTimersByTime(1000);
  }
  return { ...handlers, platform, idleClock, monitor, advanceTime };
}

describe('startInactivityMonitor', () => {
  it('is unlocked at 14:59 and locks once at 15:00', () => {
    const { advanceTime, onTimeout } = startMonitor();
    advanceTime(15 * MINUTE_MS - 1000);
    expect(onTimeout).not.toHaveBeenCalled();
    advanceTime(1000);
    expect(onTimeout).toHaveBeenCalledOnce();
    expect(vi.getTimerCount()).toBe(0);
  });

  it('warns at 13:00 and withdraws the warning on activity', () => {
    const { advanceTime, monitor, onWarningChange } = startMonitor();
    advanceTime(13 * MINUTE_MS - 1);
    expect(onWarningChange).not.toHaveBeenCalled();
    advanceTime(1);
    advanceTime(MINUTE_MS);
    monitor.recordActivity();
    expect(onWarningChange.mock.calls).toEqual([[true], [false]]);
    expect(monitor.getRemainingMs()).toBe(15 * MINUTE_MS);
  });

  it('locks on the first touch after expiry, before any timer has run', () => {
    const { idleClock, monitor, onTimeout, saveLastActivity, advanceTime } = startMonitor();
    idleClock.advanceTime(15 * MINUTE_MS);
    monitor.recordActivity();
    expect(onTimeout).toHaveBeenCalledOnce();
    monitor.recordActivity();
    advanceTime(0);
    expect(onTimeout).toHaveBeenCalledOnce();
    expect(saveLastActivity).not.toHaveBeenCalled();
  });

  it('counts background time and sleep, and locks on the return to the foreground', () => {
    const { platform, idleClock, onTimeout } = startMonitor();
    platform.setForeground(false);
    idleClock.advanceTime(5 * MINUTE_MS);
    platform.setForeground(true);
    platform.setForeground(false);
    expect(onTimeout).not.toHaveBeenCalled();
    idleClock.advanceTime(10 * MINUTE_MS);
    platform.setForeground(true);
    expect(onTimeout).toHaveBeenCalledOnce();
  });

  it('counts the idle time of an earlier process', () => {
    expect(startMonitor(14 * MINUTE_MS).monitor.getRemainingMs()).toBe(MINUTE_MS);
  });

  it.each([
    ['by a minute', 0, MINUTE_MS],
    ['to conceal a sleep', 10 * MINUTE_MS, 10 * MINUTE_MS],
  ])('locks when the clock is set back %s', (_name, sleepMs, rewindMs) => {
    const { idleClock, advanceTime, onTimeout } = startMonitor();
    advanceTime(2 * MINUTE_MS);
    idleClock.advanceTime(sleepMs);
    idleClock.shiftWallTime(-rewindMs);
    advanceTime(0);
    expect(onTimeout).toHaveBeenCalledOnce();
  });

  it('neither locks nor gains time on a small network time correction', () => {
    const { idleClock, advanceTime, monitor } = startMonitor();
    idleClock.shiftWallTime(-5000);
    advanceTime(MINUTE_MS);
    expect(monitor.getRemainingMs()).toBe(14 * MINUTE_MS);
  });

  it('saves a burst of activity once, at the latest on leaving the foreground', () => {
    const { platform, idleClock, monitor, saveLastActivity } = startMonitor();
    for (let index = 0; index < 50; index += 1) {
      idleClock.advanceTime(10);
      monitor.recordActivity();
    }
    platform.setForeground(false);
    vi.advanceTimersByTime(5000);
    expect(saveLastActivity.mock.calls).toEqual([[readClocks(idleClock)]]);
  });

  it('locks exactly when either clock shows 15 minutes between activities', () => {
    const stepArbitrary = fc.record({
      durationMs: fc.integer({ min: 0, max: 8 * MINUTE_MS }),
      isWallOnly: fc.boolean(),
      hasActivity: fc.boolean(),
    });
    const property = fc.property(fc.array(stepArbitrary), (steps) => {
      const { idleClock, monitor, onTimeout, advanceTime } = startMonitor();
      let idleMs = 0;
      let isLockExpected = false;
      for (const { durationMs, isWallOnly, hasActivity } of steps) {
        (isWallOnly ? idleClock.shiftWallTime : idleClock.advanceTime)(durationMs);
        isLockExpected ||= idleMs + durationMs >= 15 * MINUTE_MS;
        idleMs = hasActivity ? 0 : idleMs + durationMs;
        if (hasActivity) monitor.recordActivity();
      }
      advanceTime(0);
      monitor.stop();
      expect(onTimeout).toHaveBeenCalledTimes(isLockExpected ? 1 : 0);
    });
    fc.assert(property, { seed: 15, numRuns: 300 });
  });
});
