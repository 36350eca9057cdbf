import { historyPageSchema, incidentSchema } from '@constancia/domain';
import { describe, expect, it } from 'vitest';
import { returnDueOrdersToPending } from '../orders/return-to-pending';
import { createSessionFixture } from '../testing/fixtures';
import { createDeliveryRequest, createIncidentRequest } from '../testing/requests';
import { setUpServerSuite } from '../testing/suite-server';

const { server, team } = setUpServerSuite();
const rescheduleTo = (rescheduledTo) => ({
  reason: 'customer_absent',
  outcome: 'rescheduled',
  rescheduledTo,
});
const postIncident = (order, values) =>
  team.courier.api.post('/incidents', createIncidentRequest(order, values));

async function signInAt(time) {
  server.setTime(time);
  return (await createSessionFixture(server, team.courier.id)).api;
}

describe('POST /incidents', () => {
  it('stores an incident without a position, open for review', async () => {
    const order = await team.createOrder();

    const { body } = await postIncident(order, {});

    expect(incidentSchema.parse(body)).toMatchObject({
      lat: null,
      distanceM: null,
      reviewState: 'pending',
      orderVersion: 2,
    });
    expect((await team.courier.api.get(`/orders/${order.id}`)).body.status).toBe('rejected');
  });

  it.each([
    [{ reason: 'other', note: '  ' }, 'validation_failed'],
    [{ note: 'x'.repeat(501) }, 'validation_failed'],
    [rescheduleTo(null), 'validation_failed'],
    [{ rescheduledTo: '2027-01-08' }, 'validation_failed'],
    [rescheduleTo('2027-01-07'), 'invalid_reschedule_date'],
    [rescheduleTo('2027-02-07'), 'invalid_reschedule_date'],
  ])('refuses %j', async (values, expectedCode) => {
    expect((await postIncident(await team.createOrder(), values)).body.code).toBe(expectedCode);
  });

  it('counts the new date from the business date of the incident, not of the upload', async () => {
    // 19:30 on 6 January in Lima.
    const values = { ...rescheduleTo('2027-01-07'), createdAt: '2027-01-07T00:30:00Z' };

    expect((await postIncident(await team.createOrder(), values)).status).toBe(201);
  });

  it('returns the order to pending at local midnight, and records that inside the next delivery', async () => {
    const order = await team.createOrder();
    await postIncident(order, rescheduleTo('2027-01-08'));

    const api = await signInAt('2027-01-08T04:59:59Z');
    expect((await api.get(`/orders/${order.id}`)).body.status).toBe('rescheduled');
    server.setTime('2027-01-08T05:00:00Z');
    expect((await api.get('/orders?status=pending')).body.items).toMatchObject([
      { status: 'pending', version: 2 },
    ]);

    expect(
      (await api.post('/deliveries', createDeliveryRequest(order, { version: 2 }))).status,
    ).toBe(201);
    const { statusHistory } = (await api.get(`/orders/${order.id}`)).body;
    expect(statusHistory.map((entry) => entry.status)).toEqual([
      'pending',
      'rescheduled',
      'pending',
      'en_route',
      'delivered',
    ]);
  });

  it('records the return to pending once in the daily job, without a new version', async () => {
    const order = await team.createOrder();
    await postIncident(order, rescheduleTo('2027-01-08'));
    const api = await signInAt('2027-01-08T06:00:00Z');

    await returnDueOrdersToPending(server.database, server);

    expect(await returnDueOrdersToPending(server.database, server)).toBe(0);
    const { version, statusHistory } = (await api.get(`/orders/${order.id}`)).body;
    expect(version).toBe(2);
    expect(statusHistory.slice(2)).toMatchObject([
      { event: 'returned_to_pending', occurredAt: '2027-01-08T05:00:00.000Z' },
    ]);
  });
});

describe('GET /history', () => {
  it('pages newest first, and filters by business date and text', async () => {
    const times = ['2027-01-07T14:00:00Z', '2027-01-07T00:30:00Z', '2027-01-05T14:00:00Z'];
    const ids = [];
    for (const [index, capturedAt] of times.entries()) {
      const order = await team.createOrder({
        customer: { address: index === 2 ? 'Jr. Cañete 1' : 'Av. Lima 2' },
      });
      ids.push(
        (await team.courier.api.post('/deliveries', createDeliveryRequest(order, { capturedAt })))
          .body.id,
      );
    }
    const getPage = async (query) =>
      historyPageSchema.parse((await team.courier.api.get(`/history?${query}`)).body);
    const listIds = (page) => page.items.map(({ visit }) => visit.id);

    const firstPage = await getPage('limit=2');
    const secondPage = await getPage(`limit=2&cursor=${firstPage.nextCursor}`);

    expect([...listIds(firstPage), ...listIds(secondPage), secondPage.nextCursor]).toEqual([
      ...ids,
      null,
    ]);
    expect(listIds(await getPage('from=2027-01-06&to=2027-01-06'))).toEqual([ids[1]]);
    expect(listIds(await getPage('search=CANETE'))).toEqual([ids[2]]);
    expect((await team.otherCourier.api.get('/history')).body.items).toEqual([]);
  });
});
