import { deliverySchema, orderDetailSchema } from '@constancia/domain';
import { describe, expect, it } from 'vitest';
import { generateTestId, TEST_DEVICE_ID } from '../testing/fixtures';
import { createDeliveryRequest, reassignOrder } from '../testing/requests';
import { setUpServerSuite, SUITE_TIME } from '../testing/suite-server';

const { team, queryRows } = setUpServerSuite();
const postDelivery = (request, headers?) => team.courier.api.post('/deliveries', request, headers);
const getOrder = async (order) => (await team.supervisor.api.get(`/orders/${order.id}`)).body;

describe('POST /deliveries', () => {
  it('stores the delivery, both transitions and one audit entry', async () => {
    const order = await team.createOrder();
    const request = createDeliveryRequest(order, { capturedAt: '2027-01-07T09:30:00.250-05:00' });

    const { status, body } = await postDelivery(request);

    expect(status).toBe(201);
    const capturedAt = '2027-01-07T14:30:00.250Z';
    expect(deliverySchema.parse(body)).toMatchObject({
      capturedAt,
      lat: request.lat,
      lng: request.lng,
      scanMethod: 'ring',
      outOfZone: false,
      reviewState: 'none',
      orderVersion: 2,
    });
    const detail = orderDetailSchema.parse(await getOrder(order));
    expect(detail).toMatchObject({
      status: 'delivered',
      version: 2,
      statusChangedAt: capturedAt,
      visits: [body],
    });
    expect(detail.statusHistory.map((entry) => [entry.status, entry.userName])).toEqual([
      ['pending', null],
      ['en_route', 'Ana Quispe'],
      ['delivered', 'Ana Quispe'],
    ]);
    expect(
      await queryRows('select action, user_id, device_id from audit_entries where entity_id = $1', [
        request.id,
      ]),
    ).toEqual([
      { action: 'delivery.recorded', user_id: team.courier.id, device_id: TEST_DEVICE_ID },
    ]);
  });

  it('gives concurrent repeats the first result', async () => {
    const request = createDeliveryRequest(await team.createOrder());

    const responses = await Promise.all(Array.from({ length: 12 }, () => postDelivery(request)));
    responses.push(await postDelivery({ ...request, version: 9 }));

    for (const { status, body } of responses)
      expect([status, body]).toEqual([201, responses[0].body]);
    expect(
      await queryRows('select from audit_entries where entity_id = $1', [request.id]),
    ).toHaveLength(1);
  });

  it('applies one of several concurrent deliveries of an order and keeps the rest for review', async () => {
    const order = await team.createOrder();

    const responses = await Promise.all(
      [1, 2, 3, 4].map(() => postDelivery(createDeliveryRequest(order))),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
    expect(await getOrder(order)).toMatchObject({
      version: 2,
      visits: { length: 4 },
      statusHistory: { length: 3 },
    });
  });

  it('refuses an id reused with other content, or by another courier', async () => {
    const request = createDeliveryRequest(await team.createOrder());
    await postDelivery(request);

    for (const response of [
      await postDelivery({ ...request, receiverName: 'Julio Paredes' }),
      await postDelivery({ ...request, orderId: 'o_unknown' }),
      await team.otherCourier.api.post('/deliveries', request),
    ]) {
      expect([response.status, response.body.code, response.body.visit]).toEqual([
        422,
        'idempotency_mismatch',
        undefined,
      ]);
    }
  });

  it.each([
    [
      'a point outside the polygon',
      {},
      { lat: -12.1 },
      ['outside_zone_polygon', 'customer_distance_exceeded'],
    ],
    ['a point 222 m from the customer', {}, { lat: -12.087 }, ['customer_distance_exceeded']],
    [
      'a customer without coordinates',
      { customer: { lat: null, lng: null } },
      { lat: -12.087 },
      [],
    ],
    [
      'a fix taken after 15 s',
      {},
      { locationCapturedAt: '2027-01-07T15:00:16Z' },
      ['late_location_fix'],
    ],
    ['high value without biometrics', { highValue: true }, {}, ['biometric_unavailable']],
    ['high value with biometrics', { highValue: true }, { biometricPassed: true }, []],
    ['a mocked location', {}, { locationMocked: true }, ['mock_location']],
  ])(
    'computes the review reasons for %s, whatever the client claims',
    async (_name, orderValues, values, reviewReasons) => {
      const claims = { outOfZone: false, reviewState: 'accepted' };
      const { body } = await postDelivery(
        createDeliveryRequest(await team.createOrder(orderValues), { ...values, ...claims }),
      );

      expect(body).toMatchObject({
        reviewReasons,
        outOfZone: reviewReasons.includes('customer_distance_exceeded'),
        reviewState: reviewReasons.length > 0 ? 'pending' : 'none',
        outcomeState: 'applied',
      });
    },
  );

  it('tells a wrong device clock from a late upload', async () => {
    const getSignals = async (deviceTime) => {
      const request = createDeliveryRequest(await team.createOrder(), {
        capturedAt: '2027-01-06T15:00:00Z',
      });
      return (await postDelivery(request, { 'X-Device-Time': deviceTime })).body.integritySignals;
    };

    expect(await getSignals(SUITE_TIME)).toEqual([]);
    expect(await getSignals('not a time')).toEqual([]);
    expect(await getSignals('2027-01-07T14:00:00Z')).toEqual([
      { type: 'clock_skew', skewSeconds: -3600 },
    ]);
  });

  const mailbox = { handoverMethod: 'mailbox', receiverName: null, receiverRelation: null };
  it.each([
    ['a stale version', { version: 3 }, { version: 2 }],
    ['another code', {}, { scannedValue: 'GN-OTHER' }],
    ['a delivered order', { status: 'delivered' }, {}],
    ['an order rejected meanwhile', { status: 'rejected', version: 2 }, { version: 1 }],
    ['a mailbox without permission', {}, mailbox],
    ['a mailbox on a high-value order', { unattendedAllowed: true, highValue: true }, mailbox],
  ])(
    'keeps a delivery with %s for review and leaves the order unchanged',
    async (_name, orderValues, values) => {
      const order = await team.createOrder(orderValues);
      const request = createDeliveryRequest(order, values);

      const response = await postDelivery(request);
      const repeatedResponse = await postDelivery({ ...request, version: order.version });

      expect([response.status, repeatedResponse.status]).toEqual([409, 409]);
      expect(response.body.visit).toMatchObject({
        reviewState: 'pending',
        outcomeState: 'not_applied',
      });
      expect(response.body.visit.reviewReasons).toContain('order_conflict');
      expect(await getOrder(order)).toMatchObject({
        status: order.status,
        version: order.version,
        visits: [repeatedResponse.body.visit],
      });
    },
  );

  it('accepts a mailbox delivery where the company allows it', async () => {
    const order = await team.createOrder({ unattendedAllowed: true });

    expect(await postDelivery(createDeliveryRequest(order, mailbox))).toMatchObject({
      status: 201,
      body: mailbox,
    });
  });

  it('conflicts for a former assignee even with the current version', async () => {
    const order = await team.createOrder();
    const { body: reassignedOrder } = await reassignOrder(
      team.supervisor,
      order.id,
      team.otherCourier.id,
    );

    expect((await postDelivery(createDeliveryRequest(reassignedOrder))).status).toBe(409);
    expect(await getOrder(order)).toMatchObject({
      status: 'pending',
      courierId: team.otherCourier.id,
    });
  });

  it('does not conflict with a priority change', async () => {
    const order = await team.createOrder();
    await team.supervisor.api.post(`/orders/${order.id}/priority`, {
      id: generateTestId('p'),
      priority: 'high',
    });

    expect((await postDelivery(createDeliveryRequest(order))).status).toBe(201);
  });

  it('returns 404 to a courier who was never assigned, and stores nothing', async () => {
    const order = await team.createOrder({ courierId: team.otherCourier.id });

    expect((await postDelivery(createDeliveryRequest(order))).status).toBe(404);
    expect((await getOrder(order)).visits).toEqual([]);
  });

  it.each([
    ['receiverName', 'R'],
    ['receiverName', undefined],
    ['receiverRelation', undefined],
    ['photoPaths', ['a.jpg', 'b.jpg', 'c.jpg', 'd.jpg']],
    ['signaturePath', '../a.json'],
    ['lat', 91],
  ])('names the invalid field %s=%s', async (field, value) => {
    const { status, headers, body } = await postDelivery(
      createDeliveryRequest(await team.createOrder(), { [field]: value }),
    );

    expect([status, headers.get('Content-Type'), body.errors[0].field]).toEqual([
      400,
      'application/problem+json',
      field,
    ]);
  });
});
