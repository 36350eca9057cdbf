import { orderChangesSchema } from '@constancia/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readDatabasePosition } from '../database/epoch';
import { encodeCursor } from '../http/cursor';
import { openTransaction } from '../testing/open-transaction';
import { createDeliveryRequest, reassignOrder } from '../testing/requests';
import { setUpServerSuite } from '../testing/suite-server';

const { server, team, queryRows } = setUpServerSuite();

function createReplica(limit = 3) {
  const replica = {
    orders: new Map(),
    visits: new Map(),
    zones: new Map(),
    downloadPage,
    downloadAll,
  };
  let cursorParameter = '';
  async function downloadPage() {
    const page = orderChangesSchema.parse(
      (await team.courier.api.get(`/orders/changes?limit=${limit}${cursorParameter}`)).body,
    );
    for (const order of page.items) replica.orders.set(order.id, order);
    for (const orderId of page.removedOrderIds) replica.orders.delete(orderId);
    for (const { visit } of page.historyEntries) replica.visits.set(visit.id, visit);
    for (const zone of page.zones) replica.zones.set(zone.id, zone);
    cursorParameter = `&cursor=${page.nextCursor}`;
    return page.hasMore;
  }
  async function downloadAll() {
    while (await downloadPage());
  }
  return replica;
}

const createOrders = (orderCount) =>
  Promise.all(Array.from({ length: orderCount }, () => team.createOrder()));

describe('GET /orders/changes', () => {
  it('starts with open orders and the last 7 days of finished ones', async () => {
    const oldOpenOrder = await team.createOrder({ statusChangedAt: '2026-01-01T00:00:00Z' });
    const recentOrder = await team.createOrder({
      status: 'delivered',
      statusChangedAt: '2026-12-31T05:00:00Z',
    });
    await team.createOrder({ status: 'delivered', statusChangedAt: '2026-12-31T04:59:59Z' });
    const replica = createReplica();

    await replica.downloadAll();

    expect([...replica.orders.keys()].sort()).toEqual([oldOpenOrder.id, recentOrder.id].sort());
  });

  it('sends open orders before finished ones', async () => {
    await team.createOrder({ id: 'a_1', status: 'delivered' });
    await team.createOrder({ id: 'a_2' });
    await team.createOrder({ id: 'a_3', status: 'cancelled' });
    await team.createOrder({ id: 'a_4', status: 'en_route' });
    const replica = createReplica();

    await replica.downloadAll();

    expect([...replica.orders.keys()]).toEqual(['a_2', 'a_4', 'a_1', 'a_3']);
  });

  it('sends removals, visits and changed zones', async () => {
    const [reassignedOrder, ...deliveredOrders] = await createOrders(5);
    const replica = createReplica();
    await replica.downloadAll();

    await reassignOrder(team.supervisor, reassignedOrder.id, team.otherCourier.id);
    for (const order of deliveredOrders)
      await team.courier.api.post('/deliveries', createDeliveryRequest(order));
    await queryRows("update zones set name = 'Lince Norte', change_xid = default where id = $1", [
      team.zone.id,
    ]);
    await replica.downloadAll();

    expect([...replica.orders.values()].map((order) => order.status)).toEqual(
      Array(4).fill('delivered'),
    );
    expect([replica.visits.size, replica.zones.get(team.zone.id).name]).toEqual([4, 'Lince Norte']);
  });

  it('sends a change that began before a pass and committed after its page was read', async () => {
    const [firstOrderId] = (await createOrders(7)).map(({ id }) => id).sort();
    const replica = createReplica();
    const client = await server.database.$client.connect();
    await client.query('begin');
    await client.query("update orders set priority = 'high', change_xid = default where id = $1", [
      firstOrderId,
    ]);
    await team.createOrder({ id: 'o_z' });

    await replica.downloadPage();
    await client.query('commit').finally(() => client.release());
    await replica.downloadAll();
    expect(replica.orders.get(firstOrderId).priority).toBe('normal');
    await replica.downloadAll();

    expect(replica.orders.get(firstOrderId).priority).toBe('high');
  });

  it('misses no change under 6 concurrent writers, across pages', async () => {
    // Each order is written once, so a later write cannot hide a missed one.
    const remainingOrders = await createOrders(150);
    const delaysMs = fc.sample(fc.nat(30), { seed: 7, numRuns: remainingOrders.length });
    const replica = createReplica(4);
    await replica.downloadAll();

    const writers = Array.from({ length: 6 }, async () => {
      for (let order; (order = remainingOrders.pop());) {
        await queryRows(
          `with changed as (update orders set priority = 'high', change_xid = default where id = $1 returning id)
           select pg_sleep($2 / 1000.0) from changed`,
          [order.id, delaysMs.pop()],
        );
      }
    });
    while (remainingOrders.length > 0) await replica.downloadAll();
    await Promise.all(writers);
    await replica.downloadAll();

    expect([...replica.orders.values()].filter((order) => order.priority === 'high')).toHaveLength(
      150,
    );
  });

  it('sends each change once while an older write transaction stays open', async () => {
    await openTransaction(server.config.DATABASE_URL, 'select pg_current_xact_id()');
    const [order] = await createOrders(5);
    const readPage = async (query = '') =>
      (await team.courier.api.get(`/orders/changes${query}`)).body;
    const firstPage = await readPage();

    await team.courier.api.post('/deliveries', createDeliveryRequest(order));
    const secondPage = await readPage(`?cursor=${firstPage.nextCursor}`);

    expect(secondPage.items.map(({ id }) => id)).toEqual([order.id]);
    expect(await readPage(`?cursor=${secondPage.nextCursor}`)).toMatchObject({
      items: [],
      historyEntries: [],
      zones: [],
    });
  });

  it('continues from a cursor that lists no active transactions', async () => {
    await team.createOrder({ changeXid: '3' });
    const { epoch, oldestActiveXid } = await readDatabasePosition(server.database);
    const order = await team.createOrder();

    const cursor = encodeCursor({ epoch, sinceXid: oldestActiveXid });
    const { body } = await team.courier.api.get(`/orders/changes?cursor=${cursor}`);

    expect(body.items.map(({ id }) => id)).toEqual([order.id]);
  });

  it('refuses a cursor that is ahead of the database', async () => {
    const { epoch } = await readDatabasePosition(server.database);
    const cursor = encodeCursor({ epoch, sinceXid: '900000000000' });

    const { body } = await team.courier.api.get(`/orders/changes?cursor=${cursor}`);

    expect(body.code).toBe('invalid_cursor');
  });

  it('starts again when the cursor is from before a restore', async () => {
    const order = await team.createOrder({ changeXid: '3' });
    const replica = createReplica();
    await replica.downloadAll();
    replica.orders.clear();
    await replica.downloadAll();
    expect(replica.orders.size).toBe(0);

    await queryRows('update database_state set epoch = default');
    await replica.downloadAll();

    expect([...replica.orders.keys()]).toEqual([order.id]);
  });
});
