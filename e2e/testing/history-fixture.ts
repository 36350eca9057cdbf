import { getZonedTime } from '@constancia/domain';
import { insertRows } from '../../server/src/database/bulk-write';
import { visits } from '../../server/src/database/schema/visits';
import { generateTestId, type FixtureServer } from '../../server/src/testing/fixtures';
import type { RouteTeamFixture } from './route-fixture';

/** Stores one delivered order, with its delivery, for each of `timesMs`. */
export async function createPastDeliveries(
  server: FixtureServer,
  team: RouteTeamFixture,
  timesMs: number[],
) {
  const timeZone = server.config.BUSINESS_TIME_ZONE;
  const orders = await team.createOrders(timesMs.length, (index) => ({
    status: 'delivered',
    dueDate: getZonedTime(timesMs[index]!, timeZone).date,
    statusChangedAt: new Date(timesMs[index]!).toISOString(),
  }));
  const rows = orders.map(
    ({ customer, statusChangedAt, ...order }): typeof visits.$inferInsert => ({
      id: generateTestId('d'),
      kind: 'delivery',
      orderId: order.id,
      courierId: order.courierId,
      zoneId: order.zoneId,
      snapshot: {
        receiptNumber: order.receiptNumber,
        customerId: customer.id,
        customerName: customer.name,
        accountNumber: null,
        address: customer.address,
        lat: customer.lat,
        lng: customer.lng,
        dueDate: order.dueDate,
        highValue: false,
        zoneId: team.zone.id,
        zoneName: team.zone.name,
        contractorId: team.zone.contractorId,
        courierName: team.courier.name,
        isReconstructed: false,
      },
      occurredAt: statusChangedAt,
      locationCapturedAt: statusChangedAt,
      receivedAt: statusChangedAt,
      businessDate: order.dueDate,
      businessHour: getZonedTime(statusChangedAt, timeZone).hour,
      onTime: true,
      lat: customer.lat,
      lng: customer.lng,
      accuracyM: 8,
      distanceM: 0,
      outcome: 'delivered',
      outcomeState: 'applied',
      scannedValue: order.qrValue,
      scanMethod: 'ring',
      receiverName: customer.name,
      receiverRelation: 'holder',
      reviewState: 'none',
      orderVersion: order.version,
      requestHash: order.id,
    }),
  );
  await insertRows(server.database, visits, rows);
  return orders;
}
