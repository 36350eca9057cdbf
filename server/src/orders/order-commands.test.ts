import { orderSchema } from '@constancia/domain';
import { describe, expect, it } from 'vitest';
import { createUserFixture, generateTestId } from '../testing/fixtures';
import { createIncidentRequest, createStatusRequest, reassignOrder } from '../testing/requests';
import { setUpServerSuite } from '../testing/suite-server';

const { server, team } = setUpServerSuite();
const postStatus = (user, order, status) =>
  user.api.post(`/orders/${order.id}/status`, createStatusRequest(order, status));
const listEvents = async (user) =>
  (await user.api.get('/notifications')).body.items.map((item) => item.content.event);

describe('POST /orders/:id/status', () => {
  it('starts the route once, and checks a repeat before a conflict', async () => {
    const order = await team.createOrder();
    const request = createStatusRequest(order, 'en_route');
    const sendRequest = (values = {}) =>
      team.courier.api.post(`/orders/${order.id}/status`, { ...request, ...values });

    const responses = await Promise.all([sendRequest(), sendRequest(), sendRequest()]);
    await reassignOrder(team.supervisor, order.id, team.otherCourier.id);
    responses.push(await sendRequest());

    for (const { body } of responses)
      expect(orderSchema.parse(body)).toMatchObject({ status: 'en_route', version: 2 });
    expect((await sendRequest({ occurredAt: '2027-01-01T00:00:00Z' })).body.code).toBe(
      'idempotency_mismatch',
    );
  });

  it('returns the current order with a stale version, but not to a former assignee', async () => {
    const order = await team.createOrder({ version: 4 });

    const staleResponse = await postStatus(team.courier, { ...order, version: 3 }, 'en_route');
    await reassignOrder(team.supervisor, order.id, team.otherCourier.id);
    const formerAssigneeResponse = await postStatus(team.courier, order, 'en_route');

    expect(staleResponse.body).toMatchObject({ status: 409, order: { version: 4 } });
    expect([formerAssigneeResponse.status, formerAssigneeResponse.body.order]).toEqual([
      409,
      undefined,
    ]);
  });

  it.each([
    ['courier', 'en_route', 'delivered'],
    ['courier', 'pending', 'rejected'],
    ['courier', 'delivered', 'pending'],
    ['supervisor', 'pending', 'en_route'],
  ])('refuses a %s moving %s to %s', async (role, status, nextStatus) => {
    const response = await postStatus(team[role], await team.createOrder({ status }), nextStatus);

    expect(response.body).toMatchObject({ status: 422, code: 'invalid_transition' });
  });

  it('reopens a rescheduled order, clears its date and withdraws its outcome', async () => {
    const order = await team.createOrder();
    await team.courier.api.post(
      '/incidents',
      createIncidentRequest(order, { outcome: 'rescheduled', rescheduledTo: '2027-01-09' }),
    );

    await postStatus(team.supervisor, { ...order, version: 2 }, 'pending');

    expect((await team.courier.api.get(`/orders/${order.id}`)).body).toMatchObject({
      status: 'pending',
      rescheduledTo: null,
      version: 3,
      visits: [{ outcomeState: 'reopened' }],
    });
    expect(await listEvents(team.courier)).toEqual(['order_reopened']);
  });
});

describe('POST /orders/:id/assignment', () => {
  it('increases the version and tells both couriers', async () => {
    const order = await team.createOrder();

    const { body } = await reassignOrder(team.supervisor, order.id, team.otherCourier.id);

    expect(body).toMatchObject({ courierId: team.otherCourier.id, version: 2 });
    expect(await listEvents(team.otherCourier)).toEqual(['order_assigned']);
    expect(await listEvents(team.courier)).toEqual(['order_unassigned']);
    expect((await team.courier.api.get(`/orders/${order.id}`)).status).toBe(404);
  });

  it.each(['delivered', 'rejected'])('refuses a %s order', async (status) => {
    const order = await team.createOrder({ status });

    expect((await reassignOrder(team.supervisor, order.id, team.otherCourier.id)).body.code).toBe(
      'invalid_transition',
    );
  });

  it('refuses anyone but an active courier of the zone', async () => {
    const order = await team.createOrder();
    const inactiveCourier = await createUserFixture(server, 'courier', {
      zoneIds: [team.zone.id],
      active: false,
    });
    const otherZoneCourier = await createUserFixture(server, 'courier');

    for (const courierId of [
      inactiveCourier.id,
      otherZoneCourier.id,
      team.supervisor.id,
      'u_unknown',
    ]) {
      expect((await reassignOrder(team.supervisor, order.id, courierId)).body.code).toBe(
        'courier_not_eligible',
      );
    }
  });
});

describe('POST /orders/:id/priority', () => {
  it('keeps the version, advances updatedAt and notifies once', async () => {
    const order = await team.createOrder();
    const request = { id: generateTestId('p'), priority: 'high' };

    await team.supervisor.api.post(`/orders/${order.id}/priority`, request);
    const { body } = await team.supervisor.api.post(`/orders/${order.id}/priority`, request);

    expect([body.priority, body.version, body.updatedAt > order.updatedAt]).toEqual([
      'high',
      1,
      true,
    ]);
    expect(await listEvents(team.courier)).toEqual(['priority_changed']);
  });
});
