import { getBusinessDate, type Profile } from '@constancia/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppLifecycle } from '../../platform/device';
import type { ServerClock } from './serverClock';

const MINUTE_MS = 60_000;

interface BusinessDateDependencies {
  profile: StoreApi<Profile>;
  appLifecycle: AppLifecycle;
  clock: ServerClock;
  signal: AbortSignal;
}

/**
 * Returns a store of today's date in the company's time zone, updated until `signal` aborts.
 * Checking on each minute boundary also follows a corrected clock and daylight saving time.
 */
export function startBusinessDateTimer({
  profile,
  appLifecycle,
  clock,
  signal,
}: BusinessDateDependencies): StoreApi<string> {
  const getToday = (): string =>
    getBusinessDate(clock.getTimeMs(), profile.getState().businessTimeZone);
  const store = createStore(getToday);
  let timer: ReturnType<typeof setTimeout>;

  function updateBusinessDate(): void {
    clearTimeout(timer);
    timer = setTimeout(updateBusinessDate, MINUTE_MS - (clock.getTimeMs() % MINUTE_MS));
    store.setState(getToday());
  }

  updateBusinessDate();
  const removeForegroundHandler = appLifecycle.onForegroundChange(updateBusinessDate);
  const removeCorrectionHandler = clock.onCorrection(updateBusinessDate);
  signal.addEventListener('abort', () => {
    removeCorrectionHandler();
    clearTimeout(timer);
    removeForegroundHandler();
  });
  return store;
}
