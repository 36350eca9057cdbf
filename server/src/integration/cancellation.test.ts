import { describe, expect, it } from 'vitest';
import { createDeliveryRequest, createIncidentRequest } from '../testing/requests';
import {
  createUserItem,
  listNotificationContents,
  setUpIntegrationSuite,
} from './testing/integration-suite';

const { server, team, putItems, createOrderItem, storeOrder, readOrder } = setUpIntegrationSuite();

const putCancellation = (item, cancelled = true) => putItems('orders', [{ ...item, cancelled }]);

describe('cancelling an order', () => {
  it('takes it off the route and the totals, and tells the courier once', async () => {
    const { item } = await storeOrder({ dueDate: '2027-01-06' });
    const { nextCursor } = (await team.courier.api.get('/orders/changes')).body;

    await putCancellation(item);

    expect((await putCancellation(item)).body).toMatchObject({
      unchangedCount: 1,
      skippedChanges: [],
    });
    expect((await putItems('orders', [item])).body.unchangedCount).toBe(1);
    expect(
      (await team.courier.api.get(`/orders/changes?cursor=${nextCursor}`)).body.items,
    ).toMatchObject([
      { status: 'cancelled', qrValue: item.qrValue, statusHistory: [{}, { event: 'cancelled' }] },
    ]);
    expect((await team.supervisor.api.get('/reports?from=2027-01-06')).body).toMatchObject({
      progress: { total: 0 },
      overdueCount: 0,
    });
    expect(await listNotificationContents(team.courier)).toMatchObject([
      { event: 'order_cancelled', receiptNumber: item.receiptNumber },
      { event: 'order_assigned' },
    ]);
  });

  it('keeps its code reserved', async () => {
    const { item, customer } = await storeOrder({ cancelled: true });

    const { body } = await putItems('orders', [
      createOrderItem(customer, { qrValue: item.qrValue }),
    ]);

    expect(body.errors).toMatchObject([{ field: 'qrValue' }]);
    expect((await readOrder(item)).status).toBe('cancelled');
    expect(await listNotificationContents(team.courier)).toEqual([]);
  });

  it('holds a delivery made offline meanwhile for review', async () => {
    const { item, order } = await storeOrder();
    await putCancellation(item);

    await team.courier.api.post('/deliveries', createDeliveryRequest(order));

    expect((await team.supervisor.api.get('/reviews')).body.items).toMatchObject([
      { order: { status: 'cancelled' }, visit: { outcomeState: 'not_applied' } },
    ]);
  });

  it('is reported as skipped once the order is delivered', async () => {
    const { item, order } = await storeOrder();
    await team.courier.api.post('/deliveries', createDeliveryRequest(order));

    const { body } = await putCancellation(item);

    expect(body.skippedChanges).toMatchObject([
      { field: 'cancelled', cause: 'order_closed', currentValue: false },
    ]);
    expect((await putCancellation(item, false)).body.skippedChanges).toEqual([]);
    expect((await readOrder(item)).status).toBe('delivered');
  });

  it("does not undo another order's return to pending in the same batch", async () => {
    const [due, cancelled] = [await storeOrder(), await storeOrder()];
    await team.courier.api.post(
      '/incidents',
      createIncidentRequest(due.order, { outcome: 'rescheduled', rescheduledTo: '2027-01-08' }),
    );
    server.setTime('2027-01-08T05:01:00Z');

    await putItems('orders', [
      { ...due.item, highValue: true },
      { ...cancelled.item, cancelled: true },
    ]);
    await putItems('orders', [{ ...due.item, highValue: false }]);

    const { statusHistory } = await readOrder(due.item);
    expect(statusHistory.filter(({ event }) => event === 'returned_to_pending')).toHaveLength(1);
  });
});

describe('restoring an order', () => {
  it("makes it pending, with today's customer and the item's other changes", async () => {
    const { item, customer } = await storeOrder();
    await putCancellation(item);
    await putItems('customers', [{ ...customer, name: 'Julia Ortiz' }]);

    await putCancellation({ ...item, dueDate: '2027-01-20' }, false);

    const { items } = (await team.courier.api.get('/orders?search=ortiz')).body;
    expect(items).toMatchObject([
      { status: 'pending', dueDate: '2027-01-20', customer: { name: 'Julia Ortiz' } },
    ]);
    expect((await listNotificationContents(team.courier))[0].event).toBe('order_assigned');
    expect(
      (await team.courier.api.post('/deliveries', createDeliveryRequest(items[0]))).status,
    ).toBe(201);
  });

  it('keeps a date that was agreed with the customer', async () => {
    const { item, order } = await storeOrder();
    await team.courier.api.post(
      '/incidents',
      createIncidentRequest(order, { outcome: 'rescheduled', rescheduledTo: '2027-01-12' }),
    );

    await putCancellation(item);
    await putCancellation(item, false);

    expect(await readOrder(item)).toMatchObject({
      status: 'rescheduled',
      rescheduledTo: '2027-01-12',
    });
  });

  it('needs an active courier', async () => {
    const { item } = await storeOrder();
    await putCancellation(item);
    await putItems('users', [createUserItem(team.courier, { active: false })]);
    const { updatedAt } = await readOrder(item);

    expect((await putCancellation(item, false)).body.errors).toMatchObject([
      { field: 'courierId' },
    ]);
    await putCancellation({ ...item, courierId: team.otherCourier.id, updatedAt }, false);

    expect(await readOrder(item)).toMatchObject({
      status: 'pending',
      courierId: team.otherCourier.id,
    });
  });
});
