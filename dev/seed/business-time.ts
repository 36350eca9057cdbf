export const BUSINESS_TIME_ZONE = 'America/Lima';
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Returns the epoch milliseconds of `hour` on a business date. Lima has no daylight saving time. */
export function getBusinessTimeMs(date: string, hour: number): number {
  return Date.parse(`${date}T00:00:00-05:00`) + Math.round(hour * HOUR_MS);
}

export function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}
