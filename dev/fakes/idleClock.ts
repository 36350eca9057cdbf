import type { IdleClock } from '../../src/platform/device';
import { systemIdleClock } from '../../src/platform/systemIdleClock';
import { deviceSettings } from './deviceSettings';

const getOffsetMs = (): number => deviceSettings.getState().idleOffsetMs;

export const idleClock: IdleClock = {
  getWallTimeMs: () => systemIdleClock.getWallTimeMs() + getOffsetMs(),
  getMonotonicTimeMs: () => systemIdleClock.getMonotonicTimeMs() + getOffsetMs(),
};

export function advanceIdleTime(durationMs: number): void {
  deviceSettings.setState({ idleOffsetMs: getOffsetMs() + durationMs });
}
