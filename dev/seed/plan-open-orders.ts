import { MINUTE_MS } from './business-time';
import { getCyclicItem } from './cyclic-item';
import { COURIERS, ZONES, type SeedCourier } from './organization';
import type { PlannedOrder } from './plan';
import { moveOutsideZone } from './plan-review-cases';
import { getAssignmentTimeMs, moveDueDate, planOrders, type PlanContext } from './plan-routes';

/** Gives today's routes their started, overdue, high-value, future and reassigned orders. */
export function planOpenOrders(context: PlanContext): void {
  const { ana, diego, luis, valeria } = COURIERS;
  const { today, nowMs } = context;
  const todayOrders = context.orders.filter(({ dueDate }) => dueDate === today);
  const listUnvisitedOrders = ({ id }: SeedCourier): PlannedOrder[] =>
    todayOrders.filter(({ courierId, visits }) => courierId === id && visits.length === 0);

  for (const courier of [ana, luis, valeria]) {
    getCyclicItem(listUnvisitedOrders(courier), 0).routeStartedAtMs = nowMs - MINUTE_MS;
  }

  // Ana's first screen shows each kind of row.
  const getAnaOrder = (index: number): PlannedOrder =>
    getCyclicItem(listUnvisitedOrders(ana), index);
  Object.assign(getAnaOrder(0), { priority: 'high', highValue: false });
  moveDueDate(getAnaOrder(1), -2);
  getAnaOrder(2).highValue = true;
  getAnaOrder(3).priority = 'low';
  moveDueDate(getAnaOrder(9), -1);

  const area = { firstColumn: 17, lastColumn: 20, firstRow: 11, rowCount: 1 };
  for (const order of planOrders(
    context,
    { ...ana, zone: ZONES.jesusMaria },
    { date: today, area, orderCount: 6 },
  )) {
    moveDueDate(order, 1);
    order.routeSequence += ana.todayStopCount;
  }

  const diegoOrders = listUnvisitedOrders(diego);
  diegoOrders.slice(0, 11).forEach((order, index) => moveDueDate(order, -1 - (index % 3)));
  for (const order of diegoOrders.slice(-4)) {
    order.reassignment = {
      courierId: valeria.id,
      timeMs: getAssignmentTimeMs(today) + 90 * MINUTE_MS,
      userId: null,
    };
  }

  const delivery = todayOrders
    .flatMap((order) => (order.courierId === luis.id ? order.visits : []))
    .findLast(({ incident }) => !incident);
  if (delivery) delivery.position = moveOutsideZone(delivery.position);
}
