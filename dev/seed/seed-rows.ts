import { computeRouteSignals, type RouteDelivery } from '@constancia/domain';
import { serializeVisit, type VisitRow } from '../../server/src/visits/serialize-visit';
import { buildNotificationRows, type NotificationRow } from './notification-rows';
import { buildOrderRows, type OrderRows } from './order-rows';
import { COURIERS } from './organization';
import { planOpenOrders } from './plan-open-orders';
import { planPastBills } from './plan-past-bills';
import { planReviewCases } from './plan-review-cases';
import { createPlanContext, planRoutes } from './plan-routes';
import { createRandom } from './random';

export const RANDOM_SEED = 20_270_107;

export interface SeedRows {
  orders: OrderRows[];
  notifications: NotificationRow[];
}

/** Adds what the server's integrity job would find in each courier's deliveries of each date. */
function addRouteSignals(orders: OrderRows[]): void {
  const routes: Record<string, (RouteDelivery & { row: VisitRow })[]> = {};
  for (const { visits } of orders) {
    for (const row of visits) {
      const visit = serializeVisit(row);
      if (visit.kind !== 'delivery') continue;
      (routes[`${row.courierId}/${row.businessDate}`] ??= []).push({
        ...visit,
        customer: row.snapshot,
        row,
      });
    }
  }
  for (const deliveries of Object.values(routes)) {
    const signalsById = computeRouteSignals(deliveries);
    for (const { row } of deliveries) {
      for (const signal of signalsById.get(row.id) ?? []) {
        row.integritySignals.push(signal);
        row.reviewReasons.push(signal.type);
        row.reviewState = 'pending';
      }
    }
  }
}

/** Returns the same rows for the same `now`. */
export function buildSeedRows(now: Date): SeedRows {
  const context = createPlanContext(createRandom(RANDOM_SEED), now);
  for (const courier of Object.values(COURIERS)) planRoutes(context, courier);
  planReviewCases(context);
  planOpenOrders(context);
  planPastBills(context);
  const orders = context.orders.map((plan) => buildOrderRows(context, plan));
  addRouteSignals(orders);
  return {
    orders,
    notifications: buildNotificationRows(
      context,
      orders.flatMap((rows) => rows.notifications),
    ),
  };
}
