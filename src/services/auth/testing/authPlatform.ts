import type { AuthorizationResult, BiometricResult } from '../../../platform/device';
import { createNodePlatform } from '../../testing/nodePlatform';
import type { SessionPlatform } from '../../session/createUserSession';
import { SESSION_TOKEN_KEY } from '../authStorage';

export const MINUTE_MS = 60_000;

/** Both clocks are frozen until a test advances them. */
function createManualIdleClock() {
  let wallTimeMs = Date.now();
  let monotonicTimeMs = 5000;
  return {
    getWallTimeMs: () => wallTimeMs,
    getMonotonicTimeMs: () => monotonicTimeMs,
    advanceTime(durationMs: number) {
      wallTimeMs += durationMs;
      monotonicTimeMs += durationMs;
    },
    /** Simulates a reboot. */
    resetMonotonicTime() {
      monotonicTimeMs = 0;
    },
    /** Simulates the user or the network setting the clock. */
    shiftWallTime(offsetMs: number) {
      wallTimeMs += offsetMs;
    },
  };
}

/** A simulated phone with the devices that sign-in needs. Tests read and set `deviceState`. */
export function createAuthPlatform(overrides: Partial<SessionPlatform> = {}) {
  const secrets = new Map<string, string>();
  const deviceState = {
    secrets,
    get token() {
      return secrets.get(SESSION_TOKEN_KEY) ?? null;
    },
    biometricResult: 'passed' as BiometricResult,
    visibleNotificationCount: 0,
  };
  return Object.assign(createNodePlatform(overrides), {
    deviceState,
    idleClock: createManualIdleClock(),
    secureStorage: {
      getItem: async (key: string) => secrets.get(key) ?? null,
      setItem: async (key: string, value: string) => void secrets.set(key, value),
      removeItem: async (key: string) => void secrets.delete(key),
    },
    biometrics: {
      isAvailable: async () => deviceState.biometricResult !== 'unavailable',
      authenticate: async () => deviceState.biometricResult,
    },
    signInBrowser: {
      requestAuthorization: async (): Promise<AuthorizationResult> => ({ type: 'cancelled' }),
      resumeAuthorization: async (): Promise<AuthorizationResult | null> => null,
    },
    localNotifications: {
      requestPermission: async () => true,
      scheduleNotification: async () => {},
      cancelNotification: async () => {},
      clearNotifications: async () => void (deviceState.visibleNotificationCount = 0),
      onNotificationPress: () => () => {},
    },
  });
}
