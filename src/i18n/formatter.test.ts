import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createFormatter } from './formatter';

const createLimaFormatter = (language = 'en') =>
  createFormatter({ language, timeZone: 'America/Lima', today: '2027-01-07' });

// 19:30:05 on 7 January in Lima, when the UTC date is already the 8th.
const EVENING_INSTANT = '2027-01-08T00:30:05Z';

describe.each([
  ['America/Lima', 300],
  ['Pacific/Kiritimati', -840],
  ['Pacific/Pago_Pago', 660],
])('with the phone in %s', (phoneTimeZone, expectedOffsetMinutes) => {
  beforeEach(() => {
    vi.stubEnv('TZ', phoneTimeZone);
    expect(new Date(EVENING_INSTANT).getTimezoneOffset()).toBe(expectedOffsetMinutes);
  });
  afterEach(() => vi.unstubAllEnvs());

  it("shows an instant on the company's date and clock", () => {
    const formatter = createLimaFormatter();
    expect(formatter.formatTime(EVENING_INSTANT)).toBe('19:30');
    expect(formatter.formatTimeWithSeconds(EVENING_INSTANT)).toBe('19:30:05');
    expect(formatter.formatDateTime(EVENING_INSTANT)).toBe('Today 19:30');
    expect(formatter.formatDateTime('2027-01-07T04:59:00Z')).toBe('Yesterday 23:59');
    expect(formatter.formatDateTime('2027-01-07T05:00:00Z')).toBe('Today 00:00');
  });

  it('never shifts a calendar date', () => {
    expect(createLimaFormatter().formatLongDate('2027-01-07')).toBe('Thursday, 7 January');
    expect(createLimaFormatter('es').formatLongDate('2026-12-31')).toBe(
      'Jueves 31 de diciembre de 2026',
    );
  });
});

it('names the adjacent days, and adds the year to a date in another year', () => {
  const dates = [
    '2026-12-31',
    '2027-01-05',
    '2027-01-06',
    '2027-01-07',
    '2027-01-08',
    '2027-01-09',
  ];
  expect(dates.map(createLimaFormatter().formatDay)).toEqual([
    '31 Dec 2026',
    '5 Jan',
    'Yesterday',
    'Today',
    'Tomorrow',
    '9 Jan',
  ]);
  expect(dates.map(createLimaFormatter('es').formatDay)).toEqual([
    '31 dic 2026',
    '5 ene',
    'Ayer',
    'Hoy',
    'Mañana',
    '9 ene',
  ]);
});

it('formats a day with its date, and ranges', () => {
  const { formatDayWithDate, formatDateRange } = createLimaFormatter();
  expect(formatDayWithDate('2027-01-07')).toBe('Today, 7 Jan');
  expect(formatDayWithDate('2027-01-12')).toBe('Tue, 12 Jan');
  expect(formatDateRange({ from: '2027-01-07', to: '2027-01-07' })).toBe('Today');
  expect(formatDateRange({ from: '2027-01-01', to: '2027-01-07' })).toBe('1 Jan – 7 Jan');
});

it.each([
  [-20, 'just now'],
  [59, 'just now'],
  [60, '1 min ago'],
  [3599, '59 min ago'],
  [3600, '19:30'],
  [-600, '19:30'],
])('formats an instant %i s in the past as "%s"', (elapsedSeconds, expectedText) => {
  const nowMs = Date.parse(EVENING_INSTANT) + elapsedSeconds * 1000;
  expect(createLimaFormatter().formatRelativeTime(EVENING_INSTANT, nowMs)).toBe(expectedText);
});

it('formats numbers, percentages and distances', () => {
  const { formatNumber, formatPercent, formatDistance } = createLimaFormatter();
  expect(formatNumber(1260)).toBe('1,260');
  expect([83.33, 0, null].map(formatPercent)).toEqual(['83 %', '0 %', '–']);
  expect([8.4, 999.4, 999.6, 1240].map(formatDistance)).toEqual(['8 m', '999 m', '1 km', '1.2 km']);
});
