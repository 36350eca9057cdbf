import pg from 'pg';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createUserFixture, generateTestId } from '../testing/fixtures';
import {
  createDeliveryRequest,
  createIncidentRequest,
  createStatusRequest,
  reassignOrder,
} from '../testing/requests';
import {
  createUserItem,
  listNotificationContents,
  setUpIntegrationSuite,
} from './testing/integration-suite';

const {
  server,
  team,
  api,
  queryRows,
  putItems,
  storeCustomer,
  createOrderItem,
  storeOrder,
  readOrder,
} = setUpIntegrationSuite();

describe('PUT /integration/orders', () => {
  it('gives each item its own defaults, and ignores a status or a version', async () => {
    const customer = await storeCustomer();
    const options = { priority: 'high', highValue: true, routeSequence: 7 };
    const minimalItem = createOrderItem(customer, { status: 'delivered', version: 9 });
    const completeItem = createOrderItem(customer, options);

    await putItems('orders', [minimalItem, completeItem]);

    expect(await readOrder(completeItem)).toMatchObject(completeItem);
    expect(await readOrder(minimalItem)).toMatchObject({
      status: 'pending',
      version: 1,
      zoneId: customer.zoneId,
      priority: 'normal',
      highValue: false,
      unattendedAllowed: false,
      routeSequence: null,
      statusHistory: [{ event: 'assigned', userId: null }],
    });
  });

  it('announces 600 orders once, and writes nothing when they are sent again', async () => {
    const customer = await storeCustomer();
    const items = Array.from({ length: 600 }, () => createOrderItem(customer));
    const readWriteMarkers = () =>
      queryRows('select max(change_xid), (select count(*) from audit_entries) from orders');

    const responses = await Promise.all([putItems('orders', items), putItems('orders', items)]);
    const markers = await readWriteMarkers();
    const { body } = await putItems('orders', items);

    expect(responses.map((response) => response.body.createdCount).sort()).toEqual([0, 600]);
    expect(body).toMatchObject({ updatedCount: 0, unchangedCount: 600, skippedChanges: [] });
    expect(await readWriteMarkers()).toEqual(markers);
    expect(await listNotificationContents(team.courier)).toEqual([
      { event: 'orders_assigned', orderCount: 600 },
    ]);
  });

  it('stores nothing of an invalid batch, and names every invalid item', async () => {
    const customer = await storeCustomer();
    const { qrValue } = await team.createOrder();
    const validItem = createOrderItem(customer);
    const defects = [
      ['customerId', 'missing', 'Unknown customer'],
      ['dueDate', '2027-02-30', 'Invalid ISO date'],
      ['zoneId', 'missing', 'Unknown zone'],
      ['courierId', 'missing', 'Unknown user'],
      ['courierId', team.supervisor.id, 'not an active courier'],
      ['id', validItem.id, 'of index=0'],
      ['qrValue', validItem.qrValue, 'of index=0'],
      ['qrValue', qrValue, 'Another order'],
      ['receiptNumber', 'a\0b', 'NUL'],
    ];
    const invalidItems = defects.map(([field, value]) =>
      createOrderItem(customer, { [field]: value }),
    );

    const { body } = await putItems('orders', [validItem, ...invalidItems]);

    expect(body).toMatchObject({
      status: 422,
      code: 'invalid_batch',
      errors: defects.map(([field, , cause], index) => ({
        index: index + 1,
        field,
        cause: expect.stringContaining(cause),
      })),
    });
    expect((await api.get(`/orders/${validItem.id}`)).status).toBe(404);
  });

  it("keeps a supervisor's changes, and applies the item's other fields", async () => {
    const { item, order } = await storeOrder({ priority: 'low' });
    const courierId = team.otherCourier.id;
    const { post } = team.supervisor.api;
    await post(`/orders/${item.id}/assignment`, { id: generateTestId('a'), courierId });
    await post(`/orders/${item.id}/priority`, { id: generateTestId('p'), priority: 'high' });

    const staleItem = { ...item, dueDate: '2027-01-09', updatedAt: order.updatedAt };
    const { body } = await putItems('orders', [staleItem]);

    const { updatedAt, ...current } = await readOrder(item);
    expect(current).toMatchObject({ courierId, priority: 'high', dueDate: '2027-01-09' });
    expect(body.skippedChanges).toMatchObject([
      { field: 'courierId', cause: 'updated_at_mismatch', currentValue: courierId, updatedAt },
      { field: 'priority', cause: 'updated_at_mismatch', currentValue: 'high', updatedAt },
    ]);
  });

  it("reassigns with the current updatedAt, and still accepts the first courier's upload", async () => {
    const { item, order } = await storeOrder();
    const { updatedAt, receiptNumber } = order;

    await putItems('orders', [{ ...item, courierId: team.otherCourier.id, updatedAt }]);

    expect(await readOrder(item)).toMatchObject({
      courierId: team.otherCourier.id,
      version: 2,
      statusHistory: [{ event: 'assigned' }, { event: 'reassigned' }],
    });
    expect(await listNotificationContents(team.otherCourier)).toMatchObject([
      { event: 'order_assigned', receiptNumber },
    ]);
    expect((await listNotificationContents(team.courier))[0].event).toBe('order_unassigned');
    const { body } = await team.courier.api.post('/deliveries', createDeliveryRequest(order));
    expect(body).toMatchObject({ status: 409, visit: { reviewReasons: ['order_conflict'] } });
  });

  it('changes different fields of different orders, and keeps their versions', async () => {
    const [first, second] = [
      await storeOrder({ routeSequence: 1 }),
      await storeOrder({ routeSequence: 2 }),
    ];

    await putItems('orders', [
      {
        ...first.item,
        priority: 'high',
        routeSequence: undefined,
        updatedAt: first.order.updatedAt,
      },
      { ...second.item, routeSequence: null },
    ]);

    expect([await readOrder(first.item), await readOrder(second.item)]).toMatchObject([
      { priority: 'high', routeSequence: 1, version: 1 },
      { priority: 'normal', routeSequence: null, version: 1 },
    ]);
    expect((await listNotificationContents(team.courier))[0].event).toBe('priority_changed');
  });

  it('neither resets nor reassigns a delivered order', async () => {
    const { item, order } = await storeOrder();
    await team.courier.api.post('/deliveries', createDeliveryRequest(order));
    const delivered = await readOrder(item);

    const { body } = await putItems('orders', [
      {
        ...item,
        status: 'pending',
        courierId: team.otherCourier.id,
        updatedAt: delivered.updatedAt,
      },
    ]);

    expect(body.skippedChanges).toMatchObject([{ field: 'courierId', cause: 'order_closed' }]);
    expect(await readOrder(item)).toEqual({ ...delivered, status: 'delivered' });
  });

  it('records a due return to pending before a reassignment', async () => {
    const { item, order } = await storeOrder();
    const rescheduling = { outcome: 'rescheduled', rescheduledTo: '2027-01-08' };
    await team.courier.api.post('/incidents', createIncidentRequest(order, rescheduling));
    server.setTime('2027-01-08T05:01:00Z');
    const { updatedAt } = await readOrder(item);

    await putItems('orders', [{ ...item, courierId: team.otherCourier.id, updatedAt }]);

    expect((await readOrder(item)).statusHistory.slice(-2)).toMatchObject([
      { event: 'returned_to_pending' },
      { event: 'reassigned', status: 'pending' },
    ]);
  });

  it('reports every change to a closed order, and writes none', async () => {
    const { item, order } = await storeOrder();
    await team.courier.api.post('/deliveries', createDeliveryRequest(order));
    const delivered = await readOrder(item);
    const changes = {
      receiptNumber: 'R-OTHER',
      qrValue: generateTestId('qr'),
      customerId: (await storeCustomer()).id,
      dueDate: '2027-03-01',
      priority: 'high',
      highValue: true,
      requiredProof: ['photo'],
      cycle: '2027-03',
    };

    const { body } = await putItems('orders', [
      { ...item, ...changes, updatedAt: delivered.updatedAt },
    ]);

    expect(body.skippedChanges).toMatchObject(
      Object.keys(changes).map((field) => ({
        field,
        cause: 'order_closed',
        currentValue: delivered[field],
      })),
    );
    expect(await readOrder(item)).toEqual(delivered);
    expect((await putItems('orders', [item])).body.skippedChanges).toEqual([]);
  });

  it("refuses a courier of another zone, as the supervisor's route does", async () => {
    const { item, order, customer } = await storeOrder();
    const { id: courierId } = await createUserFixture(server, 'courier');

    const { body } = await putItems('orders', [
      { ...item, courierId, updatedAt: order.updatedAt },
      createOrderItem(customer, { courierId }),
    ]);

    const { detail: cause } = (await reassignOrder(team.supervisor, item.id, courierId)).body;
    expect(body.errors).toEqual([0, 1].map((index) => ({ index, field: 'courierId', cause })));
  });

  it('accepts a resent batch whose courier has since left', async () => {
    const { item } = await storeOrder();
    await putItems('users', [createUserItem(team.courier, { active: false, zoneIds: [] })]);

    expect((await putItems('orders', [{ ...item, dueDate: '2027-01-09' }])).body.updatedCount).toBe(
      1,
    );
  });

  it('returns a reassigned order from en route to pending', async () => {
    const { item, order } = await storeOrder();
    await team.courier.api.post(
      `/orders/${item.id}/status`,
      createStatusRequest(order, 'en_route'),
    );
    const { updatedAt } = await readOrder(item);

    await putItems('orders', [{ ...item, courierId: team.otherCourier.id, updatedAt }]);

    expect((await readOrder(item)).statusHistory.at(-1)).toMatchObject({
      event: 'reassigned',
      status: 'pending',
      fromCourierName: team.courier.name,
      toCourierName: team.otherCourier.name,
    });
  });

  it("keeps a moved order's position in its new route when the batch is resent", async () => {
    await team.createOrder({ courierId: team.otherCourier.id, routeSequence: 40 });
    const { item } = await storeOrder({ routeSequence: 1 });
    await reassignOrder(team.supervisor, item.id, team.otherCourier.id);

    await putItems('orders', [item]);

    expect((await readOrder(item)).routeSequence).toBeGreaterThan(40);
  });

  it('holds a queued delivery for review when the order has gone to another customer', async () => {
    const { item, order } = await storeOrder();
    await putItems('orders', [{ ...item, customerId: (await storeCustomer()).id }]);

    const { body } = await team.courier.api.post('/deliveries', createDeliveryRequest(order));

    expect(body).toMatchObject({ status: 409, visit: { reviewReasons: ['order_conflict'] } });
  });

  it('locks orders by ascending id, as a bulk move does', async () => {
    const items = [
      (await storeOrder({ id: 'lock2' })).item,
      (await storeOrder({ id: 'lock1' })).item,
    ];
    const client = new pg.Client(server.config.DATABASE_URL);
    await client.connect();
    onTestFinished(() => client.end());
    await client.query("begin; select from orders where id = 'lock1' for no key update");

    const response = putItems('orders', items);
    const countWaitingQueries = async () =>
      (
        await queryRows(
          "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
        )
      ).length;
    await vi.waitUntil(countWaitingQueries, { timeout: 15_000 });
    await client.query("select from orders where id = 'lock2' for no key update nowait; commit");

    expect((await response).status).toBe(200);
  });

  it('stores requiredProof as a set, and the cycle', async () => {
    const { item, order } = await storeOrder({
      requiredProof: ['photo', 'signature', 'photo'],
      cycle: '2027-01-P07',
    });

    expect(order).toMatchObject({ requiredProof: ['signature', 'photo'], cycle: '2027-01-P07' });
    expect((await putItems('orders', [item])).body.unchangedCount).toBe(1);
    expect((await putItems('orders', [{ ...item, requiredProof: ['selfie'] }])).status).toBe(422);
  });
});

describe('an item whose updatedAt a restore lost', () => {
  const LOST_TIMES = ['2027-01-07T12:10:00Z', '2027-01-07T12:20:00Z'];
  beforeAll(() =>
    queryRows(
      "insert into past_epochs (epoch, last_write_at, ended_at) values (gen_random_uuid(), '2027-01-07T12:00Z', '2027-01-07T13:00Z')",
    ),
  );

  it('is applied in sequence, and never over a later one', async () => {
    const { item } = await storeOrder();
    const first = {
      ...item,
      courierId: team.otherCourier.id,
      priority: 'high',
      updatedAt: LOST_TIMES[0],
    };
    const second = { ...item, updatedAt: LOST_TIMES[1] };

    const updatedCounts = [];
    for (const resent of [first, second, first])
      updatedCounts.push((await putItems('orders', [resent])).body.updatedCount);

    expect(updatedCounts).toEqual([1, 1, 0]);
    expect(await readOrder(item)).toMatchObject({ courierId: team.courier.id, priority: 'high' });
  });

  it('does not undo what a supervisor did after the restore', async () => {
    const { item } = await storeOrder();
    await reassignOrder(team.supervisor, item.id, team.otherCourier.id);

    const { body } = await putItems('orders', [{ ...item, updatedAt: LOST_TIMES[1] }]);

    expect(body.skippedChanges).toMatchObject([
      { field: 'courierId', cause: 'updated_at_mismatch' },
    ]);
  });
});

describe('an imported code', () => {
  it('matches a scan and is unique whatever its line endings', async () => {
    const lines = ['NumFac: FE1', `CUFE: ${generateTestId('q')}`];
    const { item, order, customer } = await storeOrder({ qrValue: lines.join('\r\n') });
    const scan = createDeliveryRequest(order, { scannedValue: lines.join('\n') });

    const duplicate = await putItems('orders', [
      createOrderItem(customer, { qrValue: lines.join('\n') }),
    ]);

    expect(duplicate.body.errors).toMatchObject([{ cause: expect.stringContaining(item.id) }]);
    expect((await putItems('orders', [item])).body.unchangedCount).toBe(1);
    expect((await team.courier.api.post('/deliveries', scan)).body.outcomeState).toBe('applied');
  });

  it('has 1 to 1,000 printable characters of any width', async () => {
    const qrValue = String.fromCharCode(
      ...Array.from({ length: 1000 }, (_, index) => 0x4e00 + ((index * 7919) % 20_000)),
    );
    const { item, order } = await storeOrder({ qrValue });

    expect(order.qrValue).toBe(qrValue);
    for (const invalidValue of [`${qrValue}a`, '\u001d']) {
      expect((await putItems('orders', [{ ...item, qrValue: invalidValue }])).status).toBe(422);
    }
  });

  it('can be resent when an earlier release stored two with one canonical form', async () => {
    const { item: first } = await storeOrder();
    const { item: second } = await storeOrder();
    const qrValue = first.qrValue.replace('GN', 'G\nN');
    await queryRows('update orders set qr_value = $1 where id = $2', [qrValue, second.id]);

    expect((await putItems('orders', [first, { ...second, qrValue }])).body.unchangedCount).toBe(2);
  });
});
