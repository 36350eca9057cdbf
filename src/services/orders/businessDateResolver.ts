import { DAY_MS, getBusinessDate } from '@constancia/domain';

// Every time zone's offset is a multiple of this.
const STEP_MS = 15 * 60_000;

/** The two business dates that a UTC day overlaps, and the time at which the second starts. */
interface UtcDay {
  firstDate: string;
  secondDate: string;
  midnightMs: number;
}

function describeUtcDay(startMs: number, timeZone: string): UtcDay {
  const firstDate = getBusinessDate(startMs, timeZone);
  let [low, high] = [0, DAY_MS / STEP_MS];
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (getBusinessDate(startMs + middle * STEP_MS, timeZone) === firstDate) low = middle;
    else high = middle;
  }
  const midnightMs = startMs + high * STEP_MS;
  return { firstDate, secondDate: getBusinessDate(midnightMs, timeZone), midnightMs };
}

/** Returns `getBusinessDate` for many timestamps of a few days, since Intl is slow on Hermes. */
export function createBusinessDateResolver(timeZone: string): (timeMs: number) => string {
  const utcDayByIndex = new Map<number, UtcDay>();
  return (timeMs) => {
    const dayIndex = Math.floor(timeMs / DAY_MS);
    const utcDay = utcDayByIndex.get(dayIndex) ?? describeUtcDay(dayIndex * DAY_MS, timeZone);
    utcDayByIndex.set(dayIndex, utcDay);
    return timeMs < utcDay.midnightMs ? utcDay.firstDate : utcDay.secondDate;
  };
}
