import type { DeviceClock } from '../../src/platform/device';
import { deviceSettings } from './deviceSettings';

const getOffsetMs = (): number => deviceSettings.getState().idleOffsetMs;
const getTimeMs = (): number => Date.now() + getOffsetMs();

/** `performance.now` restarts with the page, so a reload would count as a reboot. */
export const systemClock: DeviceClock = {
  getWallTimeMs: () => Date.now() + deviceSettings.getState().clockOffsetMs,
  getMonotonicTimeMs: () => Date.now(),
};
export const idleClock: DeviceClock = { getWallTimeMs: getTimeMs, getMonotonicTimeMs: getTimeMs };

export function advanceIdleTime(durationMs: number): void {
  deviceSettings.setState({ idleOffsetMs: getOffsetMs() + durationMs });
}
