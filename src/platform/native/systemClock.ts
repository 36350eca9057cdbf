import { requireNativeModule } from 'expo';
import type { DeviceClock } from '../device';

/** `modules/boot-clock`. React Native's `performance.now` and expo-device's uptime stop in sleep. */
interface BootClockModule {
  getElapsedTimeMs(): number;
}

export function createSystemClock(): DeviceClock {
  const bootClock = requireNativeModule<BootClockModule>('BootClock');
  return {
    getWallTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => bootClock.getElapsedTimeMs(),
  };
}
