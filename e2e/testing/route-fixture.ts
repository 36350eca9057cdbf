import { buildOrderSearchText } from '@constancia/domain';
import { insertRows } from '../../server/src/database/bulk-write';
import { createRandom, type Random } from '../../dev/seed/random';
import { sampleReceiptCodes, sampleRouteAddresses } from '../../dev/seed/route-addresses';
import { orders, statusHistory } from '../../server/src/database/schema/orders';
import { customers } from '../../server/src/database/schema/organization';
import { getToday } from '../../server/src/dependencies';
import {
  createTeamFixture,
  generateTestId,
  type FixtureServer,
  type OrderFixtureValues,
} from '../../server/src/testing/fixtures';

// Inside the polygon of the default zone fixture.
const ROUTE_AREA = { firstColumn: 13, lastColumn: 27, firstRow: -1 };
const MAX_ROW_COUNT = 14;
const ADDRESSES_PER_ROW = 150;

let serialNumber = 5_000_000;

/** A team of its own, with `createOrders` for a route of any length. */
export async function createRouteTeamFixture(server: FixtureServer, seed = 1) {
  const team = await createTeamFixture(server);
  const random = createRandom(seed);

  /**
   * Creates the courier's pending orders, due today, at varied addresses in walking order. Each is a
   * stop of its own, unless `hasBuildings` lets flats share one.
   */
  async function createOrders(
    orderCount: number,
    getValues: (index: number, random: Random) => OrderFixtureValues = () => ({}),
    { hasBuildings = false } = {},
  ) {
    const now = server.clock.now().toISOString();
    const dueDate = getToday(server);
    const rowCount = Math.min(MAX_ROW_COUNT, Math.ceil(orderCount / ADDRESSES_PER_ROW));
    const addresses = sampleRouteAddresses(random, { ...ROUTE_AREA, rowCount }, orderCount);
    const rows = addresses.map(({ premises, ...address }, index) => {
      const {
        customer: customerValues,
        zoneId = team.zone.id,
        ...values
      } = getValues(index, random);
      if (!hasBuildings) address.address = address.address.replace(/(, Dpto.*)?$/, `-${index + 1}`);
      const customer = { id: generateTestId('c'), ...address, zoneId, ...customerValues };
      const order = {
        id: generateTestId('o'),
        ...sampleReceiptCodes(random, serialNumber++),
        customerId: customer.id,
        courierId: team.courier.id,
        zoneId,
        dueDate,
        routeSequence: index + 1,
        statusChangedAt: now,
        // Tests record visits of earlier days, which must not predate the order.
        createdAt: '2020-01-01T00:00:00.000Z',
        updatedAt: now,
        version: 1,
        ...values,
      };
      return {
        ...order,
        searchText: buildOrderSearchText(order.receiptNumber, customer),
        customer,
      };
    });
    await insertRows(
      server.database,
      customers,
      rows.map(({ customer }) => customer),
    );
    await insertRows(server.database, orders, rows);
    await insertRows(
      server.database,
      statusHistory,
      rows.map(
        ({ id }) =>
          ({ orderId: id, event: 'assigned', status: 'pending', occurredAt: now }) as const,
      ),
    );
    return rows;
  }

  return { ...team, createOrders };
}
export type RouteTeamFixture = Awaited<ReturnType<typeof createRouteTeamFixture>>;
