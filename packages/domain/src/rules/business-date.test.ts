import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addCalendarDays, countDaysBetween, getBusinessDate, getZonedTime } from './business-date';

describe('business dates', () => {
  it.each([
    ['2027-01-08T00:30:00Z', 'America/Lima', '2027-01-07'],
    ['2027-01-08T05:00:00Z', 'America/Lima', '2027-01-08'],
    ['2027-01-08T03:30:00Z', 'America/Santiago', '2027-01-08'],
    ['2027-07-08T03:30:00Z', 'America/Santiago', '2027-07-07'],
  ])('puts %s in %s on %s', (instant, timeZone, expectedDate) => {
    expect(getBusinessDate(instant, timeZone)).toBe(expectedDate);
  });

  it("agrees with Lima's fixed offset at any instant", () => {
    const instants = fc.date({
      min: new Date('2000-01-01'),
      max: new Date('2100-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(instants, (instant) => {
        const shifted = new Date(instant.getTime() - 5 * 3_600_000);
        expect(getZonedTime(instant, 'America/Lima')).toEqual({
          date: shifted.toISOString().slice(0, 10),
          hour: shifted.getUTCHours(),
          minute: shifted.getUTCMinutes(),
          second: shifted.getUTCSeconds(),
        });
      }),
      { seed: 1 },
    );
  });

  it('adds and counts days across a leap day and a year', () => {
    expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
    expect(addCalendarDays('2027-01-01', -1)).toBe('2026-12-31');
    expect(countDaysBetween('2028-01-01', '2029-01-01')).toBe(366);
  });
});
