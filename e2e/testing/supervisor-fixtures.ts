import { addCalendarDays } from '@constancia/domain';
import { getToday } from '../../server/src/dependencies';
import {
  createUserFixture,
  createZoneFixture,
  CUSTOMER_POSITION,
  generateTestId,
  type FixtureServer,
} from '../../server/src/testing/fixtures';
import {
  createDeliveryRequest,
  createIncidentRequest,
  decideReview,
} from '../../server/src/testing/requests';
import type { RouteTeamFixture } from './route-fixture';

export const CYCLE_ID = '2027-01-P07';

/** Returns a time of yesterday, `minutes` after noon in Lima. */
export function getYesterdayTime(server: FixtureServer, minutes = 0) {
  const noonMs = Date.parse(`${addCalendarDays(getToday(server), -1)}T17:00:00Z`);
  return new Date(noonMs + minutes * 60_000).toISOString();
}

export function createSupervisor(server: FixtureServer, team: RouteTeamFixture, values = {}) {
  const defaults = { name: 'Ricardo Montoya', zoneIds: [team.zone.id] };
  return createUserFixture(server, 'supervisor', { ...defaults, ...values });
}

/** Records yesterday's deliveries at walking pace, each in the zone and 222 m from its address. */
export async function recordDistantDeliveries(
  server: FixtureServer,
  team: RouteTeamFixture,
  deliveryCount: number,
  {
    courier = team.courier,
    ...values
  }: { courier?: typeof team.courier; locationMocked?: true } = {},
) {
  const orders = await team.createOrders(deliveryCount, (index) => ({
    courierId: courier.id,
    customer: {
      lat: CUSTOMER_POSITION.lat + (index % 3) * 0.0006,
      lng: CUSTOMER_POSITION.lng + (index - deliveryCount / 2) * 0.0009,
    },
  }));
  const deliveries = [];
  for (const [index, order] of orders.entries()) {
    const request = createDeliveryRequest(order, {
      capturedAt: getYesterdayTime(server, 5 * index),
      lat: order.customer.lat + 0.002,
      lng: order.customer.lng,
      ...values,
    });
    deliveries.push({ order, visit: (await courier.api.post('/deliveries', request)).body });
  }
  return deliveries;
}

/**
 * Loads a cycle of two contractors. `contractor_1` has one order with each result, and `Andina`
 * three open ones. Returns an analyst of both zones, and the first contractor's orders by result.
 */
export async function createCycleFixture(server: FixtureServer, team: RouteTeamFixture) {
  const zone = await createZoneFixture(server, { name: 'Surco', contractorId: 'Andina' });
  const analyst = await createSupervisor(server, team, { zoneIds: [team.zone.id, zone.id] });
  const courier = await createUserFixture(server, 'courier', {
    name: 'Carla Rojas',
    zoneIds: [zone.id],
  });
  await team.createOrders(3, () => ({ cycle: CYCLE_ID, zoneId: zone.id, courierId: courier.id }));
  const [onTime, late, inReview, proofRejected, notDelivered, open, cancelled] =
    await team.createOrders(7, (index) => ({
      cycle: CYCLE_ID,
      status: index === 6 ? 'cancelled' : 'pending',
      dueDate: addCalendarDays(getToday(server), index === 1 ? -3 : 0),
      customer: { ...CUSTOMER_POSITION, accountNumber: generateTestId('A').slice(-8) },
    }));
  const deliverOrder = async (order, values = {}) =>
    (await team.courier.api.post('/deliveries', createDeliveryRequest(order, values))).body;
  const delivery = await deliverOrder(onTime);
  await deliverOrder(late);
  await deliverOrder(inReview, { accuracyM: 400 });
  const rejectedDelivery = await deliverOrder(proofRejected, { locationMocked: true });
  await decideReview(analyst, rejectedDelivery.id, 'rejected', 'Simulated position');
  await team.courier.api.post('/incidents', createIncidentRequest(notDelivered));
  const orders = { onTime, late, inReview, proofRejected, notDelivered, open, cancelled };
  return { analyst, delivery, orders };
}

/** Adds open orders of the two previous months to the customer of `order`. */
export async function createEarlierBills(server: FixtureServer, order: { id: string }) {
  await server.database.$client.query(
    `insert into orders (id, receipt_number, qr_value, customer_id, zone_id, courier_id, cycle,
       due_date, search_text, status_changed_at, created_at, updated_at)
     select id || months, 'S000-' || months || right(id, 6), qr_value || months, customer_id, zone_id,
       courier_id, '2026-' || 13 - months || '-P07', due_date - 30 * months, search_text,
       status_changed_at, created_at, updated_at
     from orders, generate_series(1, 2) months where id = $1`,
    [order.id],
  );
}
