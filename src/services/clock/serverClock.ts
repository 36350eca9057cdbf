import { MAX_CLOCK_SKEW_SECONDS } from '@constancia/domain';
import { z } from 'zod';
import type { Platform } from '../../platform/platform';
import { runInBackground } from '../tasks/failureLog';

const ANCHOR_KEY = 'clock/anchor';
/** An anchor that changes the time by less than this is not written to storage. */
const MIN_STORED_CORRECTION_MS = 1000;
/** The stored time since boot is renewed this often, because a lower one reveals a reboot. */
const ANCHOR_RENEWAL_INTERVAL_MS = 60_000;

const anchorSchema = z.object({ serverTimeMs: z.number(), monotonicTimeMs: z.number() });
type Anchor = z.infer<typeof anchorSchema>;

export interface VisitTime {
  time: string;
  /** The phone's own clock, when it differs from `time` by over `MAX_CLOCK_SKEW_SECONDS`. */
  deviceTime?: string;
}

/**
 * The server's time at the last contact plus the time since, by a clock that the user cannot set.
 * Before the first contact, and after a reboot with no contact, it is the phone's clock.
 */
export interface ServerClock {
  getTimeMs(): number;
  readVisitTime(): VisitTime;
  /** Call it before a request, and the returned function with the time in its response. */
  startContact(): (serverTime: string) => void;
  /** `handler` runs when a contact corrects the time. Returns the function that removes it. */
  onCorrection(handler: () => void): () => void;
}

const getOffsetMs = (anchor: Anchor): number => anchor.serverTimeMs - anchor.monotonicTimeMs;

export async function openServerClock({
  keyValueStorage,
  systemClock,
}: Pick<Platform, 'keyValueStorage' | 'systemClock'>): Promise<ServerClock> {
  const handlers = new Set<() => void>();
  let storedAnchor = anchorSchema.safeParse(
    JSON.parse((await keyValueStorage.getItem(ANCHOR_KEY)) ?? 'null'),
  ).data;
  let anchor = storedAnchor;

  function getTimeMs(): number {
    const monotonicTimeMs = systemClock.getMonotonicTimeMs();
    if (anchor && monotonicTimeMs < anchor.monotonicTimeMs) {
      anchor = storedAnchor = undefined;
      runInBackground(keyValueStorage.removeItem(ANCHOR_KEY));
    }
    return Math.round(anchor ? monotonicTimeMs + getOffsetMs(anchor) : systemClock.getWallTimeMs());
  }

  function recordContact(serverTimeMs: number, startedAtMs: number): void {
    if (Number.isNaN(serverTimeMs)) return;
    const estimatedTimeMs = getTimeMs();
    const monotonicTimeMs = systemClock.getMonotonicTimeMs();
    // The server read its clock during the request, so an estimate within that interval is kept.
    const latestTimeMs = serverTimeMs + monotonicTimeMs - startedAtMs;
    anchor = {
      monotonicTimeMs,
      serverTimeMs: Math.max(serverTimeMs, Math.min(estimatedTimeMs, latestTimeMs)),
    };
    const isStoredAnchorCurrent =
      storedAnchor &&
      Math.abs(getOffsetMs(anchor) - getOffsetMs(storedAnchor)) < MIN_STORED_CORRECTION_MS &&
      monotonicTimeMs - storedAnchor.monotonicTimeMs < ANCHOR_RENEWAL_INTERVAL_MS;
    if (isStoredAnchorCurrent) return;
    storedAnchor = anchor;
    runInBackground(keyValueStorage.setItem(ANCHOR_KEY, JSON.stringify(anchor)));
    for (const handler of handlers) handler();
  }

  return {
    getTimeMs,
    readVisitTime() {
      const [timeMs, wallTimeMs] = [getTimeMs(), systemClock.getWallTimeMs()];
      const time = new Date(timeMs).toISOString();
      const isSkewed = Math.abs(wallTimeMs - timeMs) > MAX_CLOCK_SKEW_SECONDS * 1000;
      return isSkewed ? { time, deviceTime: new Date(wallTimeMs).toISOString() } : { time };
    },
    startContact() {
      const startedAtMs = systemClock.getMonotonicTimeMs();
      return (serverTime) => recordContact(Date.parse(serverTime), startedAtMs);
    },
    onCorrection(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
