import { LOCATION_FIX_TIMEOUT_MS, MAX_FIX_AGE_MS } from '@constancia/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationAccess, LocationProvider, LocationReading } from '../../../platform/location';
import {
  convertReadingToFix,
  isAccurateFix,
  selectBetterFix,
  type LocationFix,
  type ReceivedReading,
} from './locationFix';

const ACCESS_CHECK_INTERVAL_MS = 3000;

export interface LocationState {
  /** Null until the first check. */
  access: LocationAccess | null;
  /** For display. Null once it is older than `MAX_FIX_AGE_MS`, or the watch has stopped. */
  latestFix: LocationFix | null;
}

export interface LocationTracker {
  store: StoreApi<LocationState>;
  /** Checks permission and location services, and starts a retained watch when they allow it. */
  checkAccess(): Promise<LocationAccess>;
  /** Keeps the shared watch running until the returned function is called. */
  retainWatch(): () => void;
  /** Returns the watch's best fix that is at most `MAX_FIX_AGE_MS` old, without waiting. */
  findRecentFix(): LocationFix | null;
  /**
   * Resolves with the first accurate fix for the present moment, else with the best one (or null)
   * after `LOCATION_FIX_TIMEOUT_MS` or when `signal` aborts. `onBetterFix` runs synchronously for
   * a recent fix.
   */
  acquireLocationFix(
    onBetterFix: (fix: LocationFix) => void,
    signal?: AbortSignal,
  ): Promise<LocationFix | null>;
  dispose(): void;
}

interface Acquisition {
  offerFix(fix: LocationFix): void;
  finish(): void;
}

export function createLocationTracker(provider: LocationProvider): LocationTracker {
  const store = createStore<LocationState>(() => ({ access: null, latestFix: null }));
  const acquisitions = new Set<Acquisition>();
  const watchHandles = new Set<symbol>();
  let stopProviderWatch: (() => void) | null = null;
  let previousReading: ReceivedReading | null = null;
  let recentFixes: LocationFix[] = [];
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  let accessCheckTimer: ReturnType<typeof setTimeout> | undefined;
  let accessCheck: Promise<LocationAccess> | null = null;
  let isDisposed = false;

  function listRecentFixes(): LocationFix[] {
    return recentFixes.filter((fix) => Math.abs(Date.now() - fix.capturedAtMs) <= MAX_FIX_AGE_MS);
  }

  function findRecentFix(): LocationFix | null {
    const nowMs = Date.now();
    return listRecentFixes().reduce<LocationFix | null>(
      (best, fix) => selectBetterFix(best, fix, nowMs),
      null,
    );
  }

  function handleReading(providerReading: LocationReading): void {
    const reading = { ...providerReading, receivedAtMs: Date.now() };
    const fix = convertReadingToFix(reading, previousReading);
    previousReading = reading;
    if (!fix) return;
    recentFixes = [...listRecentFixes(), fix];
    clearTimeout(expiryTimer);
    const ageMs = reading.receivedAtMs - fix.capturedAtMs;
    expiryTimer = setTimeout(() => store.setState({ latestFix: null }), MAX_FIX_AGE_MS - ageMs);
    store.setState({ latestFix: fix });
    for (const acquisition of [...acquisitions]) acquisition.offerFix(fix);
  }

  function stopWatch(): void {
    stopProviderWatch?.();
    stopProviderWatch = null;
    previousReading = null;
    recentFixes = [];
    clearTimeout(expiryTimer);
    store.setState({ latestFix: null });
  }

  // Only the next check restarts a failed watch, so that a lasting error cannot loop.
  async function handleWatchError(): Promise<void> {
    await refreshAccess();
    stopWatch();
  }

  function updateWatch(): void {
    const isRetained = !isDisposed && watchHandles.size > 0;
    if (!isRetained || store.getState().access !== 'granted') stopWatch();
    else stopProviderWatch ??= provider.watchPosition(handleReading, () => void handleWatchError());

    if (isRetained) {
      // Android reports neither that location services were turned off, nor that they are on again.
      accessCheckTimer ??= setInterval(() => {
        const ageMs = Date.now() - (store.getState().latestFix?.capturedAtMs ?? 0);
        if (Math.abs(ageMs) >= ACCESS_CHECK_INTERVAL_MS) void checkAccess();
      }, ACCESS_CHECK_INTERVAL_MS);
    } else {
      clearInterval(accessCheckTimer);
      accessCheckTimer = undefined;
    }
  }

  /** Concurrent callers share one request, which can be waiting for the permission dialog. */
  async function refreshAccess(): Promise<LocationAccess> {
    accessCheck ??= provider.requestAccess().catch((): LocationAccess => 'denied');
    const access = await accessCheck;
    accessCheck = null;
    store.setState({ access });
    return access;
  }

  async function checkAccess(): Promise<LocationAccess> {
    const access = await refreshAccess();
    updateWatch();
    return access;
  }

  function retainWatch(): () => void {
    const handle = Symbol();
    watchHandles.add(handle);
    updateWatch();
    return () => {
      watchHandles.delete(handle);
      updateWatch();
    };
  }

  function acquireLocationFix(
    onBetterFix: (fix: LocationFix) => void,
    signal?: AbortSignal,
  ): Promise<LocationFix | null> {
    const startedAtMs = Date.now();
    const releaseWatch = retainWatch();
    return new Promise<LocationFix | null>((resolve) => {
      let bestFix: LocationFix | null = null;
      const acquisition: Acquisition = {
        offerFix(fix) {
          // Timers stop in the background, so a late fix can arrive before the timeout fires.
          if (fix.capturedAtMs - startedAtMs > LOCATION_FIX_TIMEOUT_MS) return acquisition.finish();
          bestFix = selectBetterFix(bestFix, fix, startedAtMs);
          if (bestFix === fix) onBetterFix(fix);
          if (isAccurateFix(bestFix)) acquisition.finish();
        },
        finish() {
          clearTimeout(timeoutTimer);
          acquisitions.delete(acquisition);
          resolve(bestFix);
        },
      };
      const timeoutTimer = setTimeout(acquisition.finish, LOCATION_FIX_TIMEOUT_MS);
      signal?.addEventListener('abort', acquisition.finish);
      acquisitions.add(acquisition);
      const recentFix = findRecentFix();
      if (recentFix) acquisition.offerFix(recentFix);
    }).finally(releaseWatch);
  }

  return {
    store,
    retainWatch,
    findRecentFix,
    acquireLocationFix,
    checkAccess,
    dispose() {
      isDisposed = true;
      for (const acquisition of [...acquisitions]) acquisition.finish();
      updateWatch();
    },
  };
}
