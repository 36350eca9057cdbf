import { computeRouteSignals } from '@constancia/domain';
import { buildNotificationRows, type NotificationRow } from './notification-rows';
import { buildOrderRows, type OrderRows } from './order-rows';
import { COURIERS } from './organization';
import { planOpenOrders } from './plan-open-orders';
import { planReviewCases } from './plan-review-cases';
import { createPlanContext, planRoutes } from './plan-routes';
import { createRandom } from './random';

export const RANDOM_SEED = 20_270_107;

export interface SeedRows {
  orders: OrderRows[];
  notifications: NotificationRow[];
}

/** Adds what the server's integrity job would find in one courier's deliveries of one date. */
function addRouteSignals(orders: OrderRows[], courierId: string, date: string): void {
  const deliveries = orders.flatMap(({ visits, customer: { lat = null, lng = null } }) =>
    visits.flatMap((visit) =>
      visit.courierId === courierId && visit.businessDate === date && visit.locationCapturedAt
        ? { ...visit, locationCapturedAt: visit.locationCapturedAt, customer: { lat, lng }, visit }
        : [],
    ),
  );
  const signalsById = computeRouteSignals(deliveries);
  for (const { visit } of deliveries) {
    for (const signal of signalsById.get(visit.id) ?? []) {
      visit.integritySignals.push(signal);
      visit.reviewReasons.push(signal.type);
      visit.reviewState = 'pending';
    }
  }
}

/** Returns the same rows for the same `now`. */
export function buildSeedRows(now: Date): SeedRows {
  const context = createPlanContext(createRandom(RANDOM_SEED), now);
  for (const courier of Object.values(COURIERS)) planRoutes(context, courier);
  planReviewCases(context);
  planOpenOrders(context);
  const orders = context.orders.map((plan) => buildOrderRows(context, plan));
  for (const { id } of Object.values(COURIERS)) {
    for (const date of context.workingDates) addRouteSignals(orders, id, date);
  }
  return { orders, notifications: buildNotificationRows(context) };
}
