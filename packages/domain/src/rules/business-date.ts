export const DAY_MS = 86_400_000;

export interface ZonedTime {
  date: string;
  hour: number;
  minute: number;
  second: number;
}

const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatterByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    });
    formatterByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

/** Returns the wall-clock reading of `instant` in an IANA time zone. */
export function getZonedTime(instant: Date | string | number, timeZone: string): ZonedTime {
  // en-US orders the fields as MM/DD/YYYY, HH:mm:ss on every engine.
  const [month, day, year, hour, minute, second] = getFormatter(timeZone)
    .format(new Date(instant))
    .split(/\D+/);
  return {
    date: `${year}-${month}-${day}`,
    hour: Number(hour),
    minute: Number(minute),
    second: Number(second),
  };
}

/** Returns the date of `instant` in the company's time zone. */
export function getBusinessDate(instant: Date | string | number, timeZone: string): string {
  return getZonedTime(instant, timeZone).date;
}

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}
