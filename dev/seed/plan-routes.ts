import {
  addCalendarDays,
  computeDistanceM,
  getBusinessDate,
  METERS_PER_DEGREE_LATITUDE,
  type Coordinates,
  type IncidentReason,
} from '@constancia/domain';
import { BUSINESS_TIME_ZONE, getBusinessTimeMs, HOUR_MS, MINUTE_MS } from './business-time';
import { MAX_ROW_SHIFT, type SeedCourier } from './organization';
import type { PlannedIncident, PlannedOrder } from './plan';
import type { Random } from './random';
import { sampleReceiptCodes, sampleRouteAddresses, type RouteArea } from './route-addresses';

const HISTORY_DAY_COUNT = 14;
const FIRST_SERIAL_NUMBER = 43_000;
const FIRST_ACCOUNT_NUMBER = 7_100_000;
const ASSIGNMENT_HOUR = 17.1;
export const REVIEW_HOUR = 18;
const WALKING_MS_PER_METER = 800;
const INCIDENT_PROBABILITY = 0.035;
const COMMON_REASONS: IncidentReason[] = [
  'customer_absent',
  'customer_absent',
  'customer_absent',
  'wrong_address',
  'refused',
  'address_not_found',
];

export interface PlanContext {
  random: Random;
  nowMs: number;
  today: string;
  /** Oldest first and ending with today. Earlier Sundays are days off. */
  workingDates: string[];
  orders: PlannedOrder[];
}

export function createPlanContext(random: Random, now: Date): PlanContext {
  const today = getBusinessDate(now, BUSINESS_TIME_ZONE);
  const pastDates = Array.from({ length: HISTORY_DAY_COUNT }, (_, index) =>
    addCalendarDays(today, index - HISTORY_DAY_COUNT),
  );
  const workingDates = [...pastDates.filter((date) => new Date(date).getUTCDay() !== 0), today];
  return { random, nowMs: now.getTime(), today, workingDates, orders: [] };
}

export function getAssignmentTimeMs(routeDate: string): number {
  return getBusinessTimeMs(addCalendarDays(routeDate, -1), ASSIGNMENT_HOUR);
}

export function addGpsNoise(random: Random, { lat, lng }: Coordinates): Coordinates {
  const sampleOffset = (): number => random.sampleNumber(-9, 9) / METERS_PER_DEGREE_LATITUDE;
  return { lat: lat + sampleOffset(), lng: lng + sampleOffset() };
}

export function planIncident(reason: IncidentReason, nextDate: string): PlannedIncident {
  const isTemporary =
    reason === 'customer_absent' || reason === 'unsafe_area' || reason === 'other';
  return { reason, rescheduledTo: isTemporary ? nextDate : null };
}

export function moveDueDate(order: PlannedOrder, dayCount: number): void {
  order.dueDate = addCalendarDays(order.dueDate, dayCount);
  order.assignedAtMs = Math.min(order.assignedAtMs, getAssignmentTimeMs(order.dueDate));
}

/** Adds unvisited orders along `area` to the plan. */
export function planOrders(
  { random, orders }: PlanContext,
  courier: SeedCourier,
  { date, area, orderCount }: { date: string; area: RouteArea; orderCount: number },
): PlannedOrder[] {
  const { unattendedAllowed = false } = courier;
  return sampleRouteAddresses(random, area, orderCount).map((customer, index) => {
    const highValue =
      !unattendedAllowed && customer.premises === 'business' && random.sampleBoolean(0.5);
    const order: PlannedOrder = {
      ...sampleReceiptCodes(random, FIRST_SERIAL_NUMBER + orders.length),
      customer,
      zone: courier.zone,
      courierId: courier.id,
      assignedAtMs: getAssignmentTimeMs(date),
      dueDate: date,
      routeSequence: index + 1,
      priority: random.sampleBoolean(0.75) ? 'normal' : random.sampleItem(['low', 'high']),
      highValue,
      unattendedAllowed,
      cycle: `${date.slice(0, 7)}-P0${Math.ceil(Number(date.slice(8)) / 7)}`,
      accountNumber: String(FIRST_ACCOUNT_NUMBER + orders.length),
      visits: [],
    };
    orders.push(order);
    return order;
  });
}

/** Today's shift starts early enough to show progress at any hour, but never before midnight. */
function sampleShift(
  { random, nowMs }: PlanContext,
  date: string,
): { startMs: number; endMs: number } {
  const usualStartMs = getBusinessTimeMs(date, random.sampleNumber(8, 9));
  const usualEndMs = getBusinessTimeMs(date, random.sampleNumber(15, 17));
  return {
    startMs: Math.max(getBusinessTimeMs(date, 0), Math.min(usualStartMs, nowMs - 3 * HOUR_MS)),
    endMs: Math.min(usualEndMs, nowMs - random.sampleNumber(2, 12) * MINUTE_MS),
  };
}

/** Spreads the visits over the shift. Those that do not fit at a walking pace get no time. */
function scheduleVisits(
  context: PlanContext,
  date: string,
  route: PlannedOrder[],
): { order: PlannedOrder; timeMs: number | null }[] {
  const { startMs, endMs } = sampleShift(context, date);
  let totalMs = 0;
  const offsets = route.map((order, index) => {
    const distanceM = computeDistanceM((route[index - 1] ?? order).customer, order.customer);
    const handoverMs =
      context.random.sampleNumber(1, 3) * (order.unattendedAllowed ? 6000 : 30_000);
    totalMs += distanceM * WALKING_MS_PER_METER + handoverMs;
    return { order, offsetMs: totalMs };
  });
  const timeScale = Math.max(1, (endMs - startMs) / totalMs);
  return offsets.map(({ order, offsetMs }) => {
    const timeMs = startMs + Math.floor(offsetMs * timeScale);
    return { order, timeMs: timeMs <= endMs ? timeMs : null };
  });
}

/** Plans the courier's ordinary work on each working date. */
export function planRoutes(context: PlanContext, courier: SeedCourier): void {
  const { random, today, workingDates } = context;
  let rescheduledOrders: PlannedOrder[] = [];

  workingDates.forEach((date, dateIndex) => {
    const isToday = date === today;
    const nextDate = workingDates[dateIndex + 1] ?? addCalendarDays(date, 1);
    const firstRow = courier.area.firstRow + (isToday ? 0 : random.sampleInteger(0, MAX_ROW_SHIFT));
    const stopCount = isToday
      ? courier.todayStopCount
      : Math.round(courier.dailyGoal * random.sampleNumber(0.8, 1.25));
    const orderCount = stopCount - rescheduledOrders.length;
    const route = [
      ...rescheduledOrders,
      ...planOrders(context, courier, { date, area: { ...courier.area, firstRow }, orderCount }),
    ];
    route.forEach((order, index) => (order.routeSequence = index + 1));
    rescheduledOrders = [];

    const visitCount = Math.round(route.length * (isToday ? courier.todayProgress : 1));
    for (const { order, timeMs } of scheduleVisits(context, date, route.slice(0, visitCount))) {
      const hasIncident = !order.unattendedAllowed && random.sampleBoolean(INCIDENT_PROBABILITY);
      const incident = hasIncident
        ? planIncident(random.sampleItem(COMMON_REASONS), nextDate)
        : undefined;
      const review = {
        decision: 'accepted',
        timeMs: getBusinessTimeMs(date, REVIEW_HOUR),
      } as const;
      const position = addGpsNoise(random, order.customer);
      // Skipped after its samples, so that the hour of seeding does not change the other routes.
      if (timeMs === null) continue;
      order.visits.push({
        timeMs,
        position,
        incident,
        review: incident && !isToday ? review : undefined,
      });
      if (incident?.rescheduledTo) rescheduledOrders.push(order);
    }
  });
}
