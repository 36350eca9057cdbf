import { expect, it } from 'vitest';
import { buildDailySeries, buildHourlySeries } from './reportSeries';

it('fills the hours between the first and last delivery', () => {
  const series = buildHourlySeries([
    { hour: 8, count: 5 },
    { hour: 16, count: 2 },
  ]);
  expect(series.map(({ count }) => count)).toEqual([5, 0, 0, 0, 0, 0, 0, 0, 2]);
});

it('pads a short series without passing midnight', () => {
  const series = buildHourlySeries([{ hour: 22, count: 1 }]);
  expect(series.map(({ hour }) => hour)).toEqual([17, 18, 19, 20, 21, 22, 23]);
  expect(buildHourlySeries([])).toEqual([]);
});

it('fills the days of a range across the new year', () => {
  expect(
    buildDailySeries([{ date: '2027-01-01', count: 4 }], { from: '2026-12-31', to: '2027-01-02' }),
  ).toEqual([
    { date: '2026-12-31', count: 0 },
    { date: '2027-01-01', count: 4 },
    { date: '2027-01-02', count: 0 },
  ]);
});
