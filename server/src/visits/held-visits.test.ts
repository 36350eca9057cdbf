import { describe, expect, it } from 'vitest';
import { EVENT_CHANNEL } from '../notifications/events';
import { createUserFixture, generateTestId } from '../testing/fixtures';
import {
  createDeliveryRequest,
  createIncidentRequest,
  createStatusRequest,
  decideReview,
  reassignOrder,
  reportMistake,
} from '../testing/requests';
import { setUpServerSuite, SUITE_TIME } from '../testing/suite-server';
import { bindVisitActions } from '../testing/visit-actions';

const { server, team } = setUpServerSuite();
const { deliverOrder, reportIncident, reopenOrder, readOrder, readVisit, getBody } =
  bindVisitActions(team);

const createPhotoPaths = () => [`${generateTestId('p')}.jpg`];
const countDeliveries = async () => (await getBody('/reports')).deliveryCount;

describe('a delivery that the rules cannot apply', () => {
  const unreadable = { scannedValue: null, scanMethod: null, photoPaths: createPhotoPaths() };
  const rescheduled = { status: 'rescheduled', rescheduledTo: '2027-01-08' };

  it.each([
    ['follows_incident', 201, { status: 'rejected' }, {}],
    ['follows_incident', 201, rescheduled, {}],
    ['code_unreadable', 201, {}, unreadable],
    ['order_conflict', 409, { status: 'cancelled' }, {}],
  ])(
    'has only %s, status %i, for %j, and counts once accepted',
    async (reason, expectedStatus, orderValues, values) => {
      const order = await team.createOrder(orderValues);
      const request = createDeliveryRequest(order, values);

      expect((await team.courier.api.post('/deliveries', request)).status).toBe(expectedStatus);

      expect(await readVisit(request)).toMatchObject({
        reviewReasons: [reason],
        outcomeState: 'not_applied',
      });
      expect(await readOrder(order)).toMatchObject({
        status: order.status,
        version: 1,
        proofIssue: 'in_review',
      });
      expect(await countDeliveries()).toBe(0);

      await decideReview(team.supervisor, request.id, 'accepted');

      expect(await readOrder(order)).toMatchObject({ status: 'delivered', proofIssue: null });
      expect(await countDeliveries()).toBe(1);
    },
  );

  it("replaces the courier's own incident in their productivity", async () => {
    const order = await team.createOrder();
    const incident = await reportIncident(order, {
      outcome: 'rescheduled',
      rescheduledTo: '2027-01-08',
    });
    const delivery = await deliverOrder({ ...order, version: incident.orderVersion });

    await decideReview(team.supervisor, delivery.id, 'accepted');

    expect((await readVisit(incident)).outcomeState).toBe('reopened');
    expect((await getBody('/team')).items[0].efficiencyPercent).toBe(100);
  });

  it("marks the substitute's order until the first courier's delivery is decided", async () => {
    const order = await team.createOrder();
    await reassignOrder(team.supervisor, order.id, team.otherCourier.id);
    let { nextCursor } = await getBody('/orders/changes', team.otherCourier);
    const downloadChanges = async () => {
      const page = await getBody(`/orders/changes?cursor=${nextCursor}`, team.otherCourier);
      nextCursor = page.nextCursor;
      return page.items;
    };

    const delivery = await deliverOrder(order);
    expect(await downloadChanges()).toMatchObject([{ version: 2, proofIssue: 'in_review' }]);

    await decideReview(team.supervisor, delivery.id, 'rejected', 'Wrong door');
    expect(await downloadChanges()).toMatchObject([{ version: 2, proofIssue: null }]);
  });

  it("asks the substitute's phone to refresh", async ({ onTestFinished }) => {
    const order = await team.createOrder({
      courierId: team.otherCourier.id,
      formerCourierIds: [team.courier.id],
    });
    const listener = await server.database.$client.connect();
    onTestFinished(() => listener.release(true));
    const events = [];
    listener.on('notification', ({ payload }) => events.push(JSON.parse(payload)));
    await listener.query(`listen ${EVENT_CHANNEL}`);

    await deliverOrder(order);

    await expect
      .poll(() => events, { timeout: 30_000 })
      .toEqual([
        { type: 'zone_changed', zoneId: team.zone.id },
        { type: 'user_changed', userId: team.otherCourier.id },
      ]);
  });

  it('leaves a counted delivery of the same order counting', async () => {
    const order = await team.createOrder();
    const visits = await Promise.all([
      deliverOrder(order),
      deliverOrder(order),
      deliverOrder(order),
    ]);
    const [first, second] = visits.filter(({ outcomeState }) => outcomeState === 'not_applied');

    await decideReview(team.supervisor, first.id, 'accepted');
    await decideReview(team.supervisor, second.id, 'rejected', 'Duplicate', { reopen: true });

    expect(await readOrder(order)).toMatchObject({
      status: 'delivered',
      proofIssue: null,
      version: 2,
    });
    expect(await countDeliveries()).toBe(1);
  });
});

describe('weak proof', () => {
  it.each([
    [['low_accuracy'], {}, { accuracyM: 3000 }],
    [['low_accuracy'], {}, { accuracyM: null }],
    [[], {}, { accuracyM: 150 }],
    [['required_proof_missing'], { requiredProof: ['signature'] }, {}],
    [
      ['required_proof_missing'],
      { requiredProof: ['photo', 'receiver_document'] },
      { photoPaths: createPhotoPaths() },
    ],
    [[], { requiredProof: ['receiver_document'] }, { receiverDocument: '40112233' }],
    [['late_confirmation'], {}, { capturedAt: '2027-01-07T14:29:00Z', confirmedAt: SUITE_TIME }],
    [[], {}, { capturedAt: '2027-01-07T14:30:00Z', confirmedAt: SUITE_TIME }],
    [['clock_skew'], {}, { deviceCapturedAt: '2010-01-01T12:00:00Z' }],
  ])(
    'gives %j for the order %j and the delivery %j',
    async (reviewReasons, orderValues, values) => {
      const visit = await deliverOrder(await team.createOrder(orderValues), values);

      const reviewState = reviewReasons.length > 0 ? 'pending' : 'none';
      expect(visit).toMatchObject({ reviewReasons, reviewState, outcomeState: 'applied' });
    },
  );

  it('includes a visit dated before its order, unless it is resent', async () => {
    const createOrder = () => team.createOrder({ createdAt: SUITE_TIME });
    const time = '2010-01-01T12:00:00Z';
    const expectedVisit = {
      reviewReasons: ['predates_order'],
      reviewState: 'pending',
      onTime: false,
    };

    expect(await deliverOrder(await createOrder(), { capturedAt: time })).toMatchObject(
      expectedVisit,
    );
    expect(await reportIncident(await createOrder(), { createdAt: time })).toMatchObject(
      expectedVisit,
    );
    expect(
      await deliverOrder(await createOrder(), {
        capturedAt: '2027-01-07T13:00:00Z',
        isResent: true,
      }),
    ).toMatchObject({ reviewReasons: [], onTime: true });
  });

  it("includes an incident's simulated location and wrong clock", async () => {
    const request = createIncidentRequest(await team.createOrder(), { locationMocked: true });

    const { body } = await team.courier.api.post('/incidents', request, {
      'X-Device-Time': '2027-01-07T14:00:00Z',
    });

    expect(body.reviewReasons).toEqual(['mock_location', 'clock_skew']);
  });
});

describe('POST /mistakes', () => {
  async function createMistake() {
    const order = await team.createOrder();
    const { id } = await deliverOrder(order);
    return { order, delivery: (await reportMistake(team.courier, id)).body };
  }

  it('stops the delivery counting, once, and leaves the order delivered', async () => {
    const { order, delivery } = await createMistake();

    expect(delivery).toMatchObject({
      outcomeState: 'not_applied',
      reviewState: 'pending',
      reviewReasons: ['mistake_reported'],
    });
    expect((await reportMistake(team.courier, delivery.id)).body).toEqual(delivery);
    expect(await readOrder(order)).toMatchObject({ status: 'delivered', proofIssue: 'in_review' });
    expect(await getBody('/reports')).toMatchObject({
      deliveryCount: 0,
      progress: { total: 1, delivered: 0, proofInReview: 1 },
    });
  });

  it.each([
    ['rejected', { status: 'pending', version: 3 }, 0],
    ['accepted', { status: 'delivered', version: 2 }, 1],
  ])('ends when the delivery is %s', async (decision, expectedOrder, expectedCount) => {
    const { order, delivery } = await createMistake();

    await decideReview(team.supervisor, delivery.id, decision, 'Checked', { reopen: true });

    expect(await readOrder(order)).toMatchObject({ ...expectedOrder, proofIssue: null });
    expect(await countDeliveries()).toBe(expectedCount);
  });

  it('does not deliver the order again when it was reopened before the acceptance', async () => {
    const { order, delivery } = await createMistake();
    expect((await reopenOrder(order)).proofIssue).toBeNull();

    await decideReview(team.supervisor, delivery.id, 'accepted');

    expect((await readOrder(order)).status).toBe('pending');
  });

  it('refuses an incident and an unknown visit', async () => {
    const incident = await reportIncident(await team.createOrder());

    for (const visitId of [incident.id, 'unknown']) {
      expect((await reportMistake(team.courier, visitId)).status).toBe(404);
    }
  });
});

describe('work that is resent after a restore', () => {
  const postStatus = (user, order, status, version) =>
    user.api.post(`/orders/${order.id}/status`, {
      ...createStatusRequest(order, status),
      version,
      isResent: true,
    });

  it('applies when its version is ahead of the order, and conflicts when it is behind', async () => {
    const resendDelivery = async (version) =>
      deliverOrder(await team.createOrder({ version: 3 }), { version, isResent: true });

    expect(await resendDelivery(5)).toMatchObject({ outcomeState: 'applied', orderVersion: 4 });
    expect((await resendDelivery(2)).reviewReasons).toEqual(['order_conflict']);
  });

  it('is stored for an analyst when the assignment was lost, and discloses nothing until accepted', async () => {
    const { otherCourier: courier } = team;
    const order = await team.createOrder({ highValue: true });
    const lead = await createUserFixture(server, 'supervisor', {
      zoneIds: [team.zone.id],
      contractorId: 'contractor_1',
    });
    const request = createDeliveryRequest(order, { version: 3, lat: -12.088, isResent: true });

    const routeStart = await postStatus(courier, order, 'en_route', 2);
    const { status, body } = await courier.api.post('/deliveries', request);

    expect([routeStart.status, routeStart.body.order, status]).toEqual([409, undefined, 201]);
    expect(body).toMatchObject({
      outcomeState: 'not_applied',
      reviewReasons: ['assignment_unknown'],
      distanceM: null,
      outOfZone: false,
    });
    expect((await courier.api.post('/deliveries', request)).body).toEqual(body);
    for (const path of ['/history', '/orders/changes', '/orders', `/orders/${order.id}`]) {
      expect(JSON.stringify(await getBody(path, courier))).not.toContain(order.receiptNumber);
    }
    expect((await decideReview(lead, request.id, 'accepted')).body.code).toBe('analyst_required');

    await decideReview(team.supervisor, request.id, 'accepted');

    expect(await readOrder(order)).toMatchObject({ status: 'delivered', courierId: courier.id });
    expect((await getBody('/history', courier)).items).toMatchObject([
      { receiptNumber: order.receiptNumber },
    ]);
  });

  it('shows a wrong code to the analyst alone, also after a rejection', async () => {
    const { otherCourier: courier } = team;
    const order = await team.createOrder();
    const visit = await deliverOrder(order, { scannedValue: 'GN-OTHER', isResent: true }, courier);

    const { body } = await decideReview(team.supervisor, visit.id, 'rejected', 'Not your bill');

    expect(visit.reviewReasons).toEqual(['assignment_unknown']);
    expect(body.reviewReasons).toEqual(['order_conflict', 'assignment_unknown']);
    expect((await getBody('/notifications', courier)).items).toMatchObject([
      { body: `${order.id}: Not your bill` },
    ]);
    expect((await getBody('/history', courier)).items).toEqual([]);
  });

  it("takes a supervisor's rejection and reopening once their visit has arrived", async () => {
    const order = await team.createOrder();
    const request = createDeliveryRequest(order, { isResent: true });
    const decision = { id: generateTestId('r'), isResent: true };
    const resendSupervisorWrites = async () => [
      (await decideReview(team.supervisor, request.id, 'rejected', 'Too fast', decision)).status,
      (await postStatus(team.supervisor, order, 'pending', 2)).status,
    ];

    expect(await resendSupervisorWrites()).toEqual([404, 404]);
    await team.courier.api.post('/deliveries', request);
    expect(await resendSupervisorWrites()).toEqual([200, 200]);

    expect(await readOrder(order)).toMatchObject({
      status: 'pending',
      visits: [{ reviewState: 'rejected' }],
    });
  });
});
