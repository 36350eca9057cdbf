import { MAX_BULK_ORDER_COUNT } from '@constancia/domain';
import { describe, expect, it } from 'vitest';
import { createUserFixture, generateTestId } from '../testing/fixtures';
import { createStatusRequest, reassignOrder } from '../testing/requests';
import { setUpServerSuite } from '../testing/suite-server';
import { bindVisitActions } from '../testing/visit-actions';

const { server, team, queryRows } = setUpServerSuite();
const { deliverOrder, readOrder, getBody, listNotificationContents } = bindVisitActions(team);

const listIds = (orders) => orders.map(({ id }) => id);
const createRoute = (routeSequences: number[], values = {}) =>
  Promise.all(
    routeSequences.map((routeSequence) => team.createOrder({ routeSequence, ...values })),
  );
const createThirdCourier = () => createUserFixture(server, 'courier', { zoneIds: [team.zone.id] });
const postWrite = async (path: string, values: object) =>
  (await team.supervisor.api.post(path, { id: generateTestId('w'), ...values })).body;
const moveOrders = (orders, values = {}) =>
  postWrite('/orders/bulk-assignment', {
    orderIds: listIds(orders),
    courierId: team.otherCourier.id,
    ...values,
  });

describe('POST /orders/bulk-assignment', () => {
  it("appends the stretch to the new courier's route, and notifies each courier once", async () => {
    const ownOrders = await createRoute([1, 2, 7], { courierId: team.otherCourier.id });
    const stretch = [
      ...(await createRoute([1], { status: 'en_route' })),
      ...(await createRoute([2, 3])),
    ];

    expect(await moveOrders(stretch)).toEqual({ appliedCount: 3, skipped: [] });

    const { items } = await getBody('/orders', team.otherCourier);
    expect(listIds(items)).toEqual(listIds([...ownOrders, ...stretch]));
    const movedOrder = await readOrder(stretch[0]);
    expect(movedOrder).toMatchObject({ status: 'pending', version: 2, routeSequence: 8 });
    expect(movedOrder.statusHistory.at(-1)).toMatchObject({
      event: 'reassigned',
      userName: 'Sofía Vargas',
      fromCourierName: 'Ana Quispe',
      toCourierName: 'Luis Mendoza',
    });
    expect(await listNotificationContents(team.otherCourier)).toEqual([
      { event: 'orders_assigned', orderCount: 3 },
    ]);
    expect(await listNotificationContents()).toEqual([
      { event: 'orders_unassigned', orderCount: 3 },
    ]);
  });

  it('keeps two simultaneous stretches apart', async () => {
    const stretches = [await createRoute([1, 2]), await createRoute([1, 2])];

    await Promise.all(stretches.map((stretch) => moveOrders(stretch)));

    const { items } = await getBody('/orders', team.otherCourier);
    expect(items.map(({ routeSequence }) => routeSequence)).toEqual([1, 2, 3, 4]);
    expect(stretches.map(listIds)).toContainEqual(listIds(items.slice(0, 2)));
  });

  it('reports the orders that changed meanwhile, and moves the others', async () => {
    const orders = await createRoute([1, 2, 3]);
    const [started, delivered, reassigned] = orders;
    const cancelled = await team.createOrder({ status: 'cancelled' });
    await team.courier.api.post(
      `/orders/${started.id}/status`,
      createStatusRequest(started, 'en_route'),
    );
    await deliverOrder(delivered);
    await reassignOrder(team.supervisor, reassigned.id, (await createThirdCourier()).id);

    const result = await moveOrders([...orders, cancelled, { id: 'unknown' }], {
      expectedCourierId: team.courier.id,
    });

    const buildSkip = ({ id, receiptNumber }, cause) => ({ id, receiptNumber, cause });
    expect(result).toEqual({
      appliedCount: 1,
      skipped: [
        buildSkip(delivered, 'invalid_transition'),
        buildSkip(reassigned, 'order_conflict'),
        buildSkip(cancelled, 'invalid_transition'),
        buildSkip({ id: 'unknown', receiptNumber: null }, 'not_found'),
      ],
    });
  });

  it('gives nothing to a courier of another zone', async () => {
    const { id: courierId } = await createUserFixture(server, 'courier');

    expect(await moveOrders(await createRoute([1]), { courierId })).toMatchObject({
      appliedCount: 0,
      skipped: [{ cause: 'courier_not_eligible' }],
    });
  });

  it('moves the maximum number of orders, with ids of the maximum length', async () => {
    const { id } = await team.createOrder();
    const orders = await queryRows(
      `insert into orders (id, receipt_number, qr_value, customer_id, zone_id, courier_id, due_date,
         search_text, status_changed_at, created_at, updated_at)
       select rpad(id || n, 128, 'x'), n, id || n, customer_id, zone_id, courier_id, due_date,
         '', status_changed_at, created_at, updated_at
       from orders, generate_series(1, $2::int) as n where id = $1 returning id`,
      [id, MAX_BULK_ORDER_COUNT],
    );

    expect(await moveOrders(orders)).toEqual({ appliedCount: MAX_BULK_ORDER_COUNT, skipped: [] });
  });
});

describe('expectedCourierId', () => {
  it('refuses an old reassignment that arrives after a newer one', async () => {
    const order = await team.createOrder();
    const { id: courierId } = await createThirdCourier();
    await reassignOrder(team.supervisor, order.id, courierId);

    const problem = await postWrite(`/orders/${order.id}/assignment`, {
      courierId: team.otherCourier.id,
      expectedCourierId: team.courier.id,
    });

    expect(problem).toMatchObject({ status: 409, code: 'order_conflict', order: { courierId } });
  });
});

describe('a change of priority', () => {
  it('notifies once, keeps the versions and skips closed orders', async () => {
    const openOrders = await createRoute([1, 2]);
    const [unchanged] = await createRoute([3], { priority: 'high' });
    const [closed] = await createRoute([4], { status: 'delivered' });

    const result = await postWrite('/orders/bulk-priority', {
      orderIds: listIds([...openOrders, unchanged, closed]),
      priority: 'high',
    });

    expect(result).toMatchObject({ appliedCount: 3, skipped: [{ id: closed.id }] });
    expect(await readOrder(openOrders[0])).toMatchObject({ priority: 'high', version: 1 });
    expect(await listNotificationContents()).toEqual([
      { event: 'priorities_changed', orderCount: 2 },
    ]);
  });

  it.each(['delivered', 'rejected', 'cancelled'])('is refused for a %s order', async (status) => {
    const { id } = await team.createOrder({ status });

    expect((await postWrite(`/orders/${id}/priority`, { priority: 'high' })).code).toBe(
      'invalid_transition',
    );
  });
});
