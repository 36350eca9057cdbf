import {
  countDaysBetween,
  MAX_REPORT_RANGE_DAYS,
  type DateRange,
  type ReportQuery,
} from '@constancia/domain';
import { and, between, inArray, type SQL } from 'drizzle-orm';
import { buildZoneCondition, type Caller } from '../auth/caller';
import { ORDER_CONTRACTOR_ID } from '../cycles/bill-query';
import { orders } from '../database/schema/orders';
import { visits } from '../database/schema/visits';
import { createValidationError } from '../http/problem';
import { buildCreditCondition } from '../visits/visit-expressions';

export interface ReportScope {
  period: DateRange;
  orderCondition: SQL | undefined;
  visitCondition: SQL | undefined;
  /** `visitCondition`, within `period`. */
  periodVisitCondition: SQL | undefined;
}

function resolveReportPeriod(query: Partial<DateRange>, today: string): DateRange {
  const { to = today, from = to } = query;
  const dayCount = countDaysBetween(from, to) + 1;
  if (dayCount >= 1 && dayCount <= MAX_REPORT_RANGE_DAYS) return { from, to };
  const message = `Expected a period of 1 to ${MAX_REPORT_RANGE_DAYS} days, received from=${from}, to=${to}`;
  throw createValidationError([{ path: ['from'], message }]);
}

export function resolveReportScope(caller: Caller, query: ReportQuery, today: string): ReportScope {
  const { zone, courier, contractor } = query;
  const period = resolveReportPeriod(query, today);
  const visitCondition = and(
    buildZoneCondition(visits.zoneId, caller, zone),
    buildCreditCondition(query),
  );
  return {
    period,
    orderCondition: and(
      buildZoneCondition(orders.zoneId, caller, zone),
      courier && inArray(orders.courierId, courier),
      contractor && inArray(ORDER_CONTRACTOR_ID, contractor),
    ),
    visitCondition,
    periodVisitCondition: and(visitCondition, between(visits.businessDate, period.from, period.to)),
  };
}
