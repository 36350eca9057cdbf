import { countDaysBetween, MAX_REPORT_RANGE_DAYS, type DateRange } from '@constancia/domain';
import { createValidationError } from '../http/problem';

export function resolveReportPeriod(query: Partial<DateRange>, today: string): DateRange {
  const { to = today, from = to } = query;
  const dayCount = countDaysBetween(from, to) + 1;
  if (dayCount >= 1 && dayCount <= MAX_REPORT_RANGE_DAYS) return { from, to };
  const message = `Expected a period of 1 to ${MAX_REPORT_RANGE_DAYS} days, received from=${from}, to=${to}`;
  throw createValidationError([{ path: ['from'], message }]);
}
