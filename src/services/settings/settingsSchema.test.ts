import { expect, it } from 'vitest';
import { EMPTY_ORDER_FILTER, resolveDateRange } from '../orders/orderFilter';
import { getListFilter, settingsSchema } from './settingsSchema';

const FIXED_RANGE = { from: '2026-12-28', to: '2026-12-30' };

it.each([
  ['today', { from: '2027-01-08', to: '2027-01-08' }],
  ['tomorrow', { from: '2027-01-09', to: '2027-01-09' }],
  ['last7Days', { from: '2027-01-02', to: '2027-01-08' }],
  [FIXED_RANGE, FIXED_RANGE],
])(
  'loads a filter with date=%j and no orderFilterDate, and resolves it on the day of use',
  (date, expectedRange) => {
    const settings = settingsSchema.parse({ orderFilter: { ...EMPTY_ORDER_FILTER, date } });
    expect(resolveDateRange(getListFilter(settings, '2027-01-08'), '2027-01-08')).toEqual(
      expectedRange,
    );
  },
);

it('applies the default filters again on the day after they were cleared', () => {
  const defaultOrderFilter = { ...EMPTY_ORDER_FILTER, statuses: ['pending'] };
  const settings = settingsSchema.parse({
    defaultOrderFilter,
    orderFilter: EMPTY_ORDER_FILTER,
    orderFilterDate: '2027-01-07',
  });
  expect(getListFilter(settings, '2027-01-07')).toEqual(EMPTY_ORDER_FILTER);
  expect(getListFilter(settings, '2027-01-08')).toEqual(defaultOrderFilter);
});
