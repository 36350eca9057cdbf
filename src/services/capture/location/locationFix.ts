import { coordinatesSchema, MAX_FIX_AGE_MS, TARGET_ACCURACY_M } from '@constancia/domain';
import { z } from 'zod';
import type { LocationReading } from '../../../platform/location';

const MAX_CLOCK_LEAD_MS = 2000;

export const locationFixSchema = coordinatesSchema.extend({
  accuracyM: z.number().positive().nullable(),
  /** Epoch milliseconds on the app's clock, not the provider's. */
  capturedAtMs: z.number(),
  mocked: z.boolean(),
});
export type LocationFix = z.infer<typeof locationFixSchema>;

export interface ReceivedReading extends LocationReading {
  receivedAtMs: number;
}

export function isAccurateFix({ accuracyM }: Pick<LocationFix, 'accuracyM'>): boolean {
  return accuracyM !== null && accuracyM <= TARGET_ACCURACY_M;
}

/** Returns the more accurate fix and, between equals, the one nearer to `referenceTimeMs`. */
export function selectBetterFix(
  current: LocationFix | null,
  candidate: LocationFix,
  referenceTimeMs: number,
): LocationFix {
  if (!current) return candidate;
  // Fixes within the target rank equally: a walking courier's latest position beats an older one.
  const getErrorM = (fix: LocationFix): number =>
    Math.max(TARGET_ACCURACY_M, fix.accuracyM ?? Number.MAX_VALUE);
  const getOffsetMs = (fix: LocationFix): number => Math.abs(fix.capturedAtMs - referenceTimeMs);
  const difference =
    getErrorM(candidate) - getErrorM(current) || getOffsetMs(candidate) - getOffsetMs(current);
  return difference <= 0 ? candidate : current;
}

/** Returns when the reading was taken on the app's clock, or null when it may be a cached one. */
function estimateCaptureTimeMs(
  reading: ReceivedReading,
  previousReading: ReceivedReading | null,
): number | null {
  if (previousReading) {
    // Timestamps that advance in step with the app's clock are live, whatever the skew between them.
    const elapsedMs = reading.receivedAtMs - previousReading.receivedAtMs;
    const advanceMs = reading.timestampMs - previousReading.timestampMs;
    if (Math.abs(advanceMs - elapsedMs) < elapsedMs / 2) return reading.receivedAtMs;
  }
  const ageMs = reading.receivedAtMs - Math.round(reading.timestampMs);
  if (ageMs > MAX_FIX_AGE_MS || ageMs < -MAX_CLOCK_LEAD_MS) return null;
  return reading.receivedAtMs - Math.max(0, ageMs);
}

/** Returns null for a reading that is stale or has no real position. */
export function convertReadingToFix(
  reading: ReceivedReading,
  previousReading: ReceivedReading | null,
): LocationFix | null {
  if (reading.lat === 0 && reading.lng === 0) return null;
  const { data: fix } = locationFixSchema.safeParse({
    ...reading,
    accuracyM: reading.accuracyM !== null && reading.accuracyM > 0 ? reading.accuracyM : null,
    capturedAtMs: estimateCaptureTimeMs(reading, previousReading),
  });
  return fix ?? null;
}
