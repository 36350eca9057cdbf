import { HOUR_MS, MINUTE_MS } from './business-time';
import { getCyclicItem } from './cyclic-item';
import { COURIERS, INACTIVE_COURIER, ZONES, type SeedCourier } from './organization';
import type { PlannedOrder } from './plan';
import { moveOutsideZone } from './plan-review-cases';
import { getAssignmentTimeMs, moveDueDate, planOrders, type PlanContext } from './plan-routes';

/** Gives today's routes their open orders of every kind. */
export function planOpenOrders(context: PlanContext): void {
  const { ana, diego, luis, mateo, valeria } = COURIERS;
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
  getAnaOrder(1).accessNote = 'Reja verde, detrás del mercado. Tocar el segundo timbre.';
  getAnaOrder(6).requiredProof = ['signature', 'photo', 'receiver_document'];
  moveDueDate(getAnaOrder(9), -1);

  const timeMs = getAssignmentTimeMs(today) + 2 * HOUR_MS;
  for (const order of [getAnaOrder(-1), ...listUnvisitedOrders(luis).slice(-3)])
    order.cancellation = { timeMs };
  getCyclicItem(listUnvisitedOrders(valeria), -1).cancellation = {
    timeMs,
    restoredAtMs: timeMs + HOUR_MS,
  };

  // Mateo skipped two stops.
  const mateoOrders = todayOrders.filter(
    ({ courierId, visits }) => courierId === mateo.id && visits.length > 0,
  );
  getCyclicItem(listUnvisitedOrders(mateo), 1).accessNote = 'Buzón dentro de la quinta, al fondo.';
  for (const order of mateoOrders.slice(-5, -3)) order.visits = [];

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

  planOrders(context, INACTIVE_COURIER, {
    date: today,
    area: INACTIVE_COURIER.area,
    orderCount: INACTIVE_COURIER.todayStopCount,
  });
}
