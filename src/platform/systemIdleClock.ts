import type { IdleClock } from './device';

export const systemIdleClock: IdleClock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
};
