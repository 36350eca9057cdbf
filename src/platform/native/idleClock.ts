import { requireNativeModule } from 'expo';
import type { IdleClock } from '../device';

/** `modules/boot-clock`. React Native's `performance.now` and expo-device's uptime stop in sleep. */
interface BootClockModule {
  getElapsedTimeMs(): number;
}

export function createIdleClock(): IdleClock {
  const bootClock = requireNativeModule<BootClockModule>('BootClock');
  return {
    getWallTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => bootClock.getElapsedTimeMs(),
  };
}
