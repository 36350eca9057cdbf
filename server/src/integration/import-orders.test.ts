import { describe, expect, it } from 'vitest';
import { generateTestId } from '../testing/fixtures';
import { createDeliveryRequest, createIncidentRequest } from '../testing/requests';
import { setUpIntegrationSuite } from './testing/integration-suite';

const { server, team, api, queryRows, putItems, storeCustomer, createOrderItem, readOrder } =
  setUpIntegrationSuite();

async function storeOrder(values = {}) {
  const item = createOrderItem(await storeCustomer(), values);
  expect((await putItems('orders', [item])).body.createdCount).toBe(1);
  return { item, order: await readOrder(item) };
}

const listNotificationContents = async (user) =>
  (await user.api.get('/notifications')).body.items.map(({ content }) => content);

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
});
