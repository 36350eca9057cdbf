import { describe, expect, it } from 'vitest';
import { setUpIntegrationSuite } from '../integration/testing/integration-suite';
import { flagMissingEvidence } from '../integrity/missing-evidence';
import { createUserFixture, createZoneFixture, generateTestId } from '../testing/fixtures';
import {
  createStatusRequest,
  decideReview,
  reassignOrder,
  reportMistake,
} from '../testing/requests';
import { SUITE_TIME } from '../testing/suite-server';
import { createUploadTokenFixture } from '../testing/upload-token';
import { bindVisitActions } from '../testing/visit-actions';

const { server, team, putItems, storeCustomer, storeOrder } = setUpIntegrationSuite();
const { deliverOrder, reportIncident, readOrder, readVisit, readReviewItem, reopenOrder } =
  bindVisitActions(team);
const DISTANT_POSITION = { lat: -12.088 };
const getTime = (minuteCount) =>
  new Date(Date.parse(SUITE_TIME) + minuteCount * 60_000).toISOString();

it.each([false, true])(
  'counts an accepted delivery once its duplicate is rejected with reopen=%s',
  async (reopen) => {
    const { order } = await storeOrder();
    await reassignOrder(team.supervisor, order.id, team.otherCourier.id);
    const duplicate = await deliverOrder(
      await readOrder(order),
      { locationMocked: true },
      team.otherCourier,
    );
    const delivery = await deliverOrder(order);
    await decideReview(team.supervisor, delivery.id, 'accepted');
    await decideReview(team.supervisor, duplicate.id, 'rejected', 'Simulated', { reopen });

    expect((await readVisit(delivery)).outcomeState).toBe('applied');
    expect(await readOrder(order)).toMatchObject({
      status: 'delivered',
      proofIssue: null,
      courierId: team.courier.id,
    });
  },
);

it('keeps a later reschedule when an earlier held one is accepted', async () => {
  const { order } = await storeOrder();
  await reassignOrder(team.supervisor, order.id, team.otherCourier.id);
  server.setTime(getTime(60));
  const outcome = 'rescheduled';
  const earlier = await reportIncident(order, {
    createdAt: getTime(5),
    outcome,
    rescheduledTo: '2027-01-08',
  });
  await reportIncident(
    await readOrder(order),
    { createdAt: getTime(50), outcome, rescheduledTo: '2027-01-15' },
    team.otherCourier,
  );
  await decideReview(team.supervisor, earlier.id, 'accepted');

  expect((await readOrder(order)).rescheduledTo).toBe('2027-01-15');
});

it('verifies no position from a delivery that was reopened', async () => {
  const { order } = await storeOrder();
  const delivery = await deliverOrder(order, DISTANT_POSITION);
  await reopenOrder(order);
  const { api } = team.supervisor;

  expect((await api.get('/reviews/groups')).body.items).toMatchObject([
    { verifiablePositionCount: 0 },
  ]);
  await api.post('/reviews/bulk', {
    id: generateTestId('r'),
    visitIds: [delivery.id],
    decision: 'accepted',
    updateCustomerPosition: true,
  });
  expect((await readReviewItem(delivery)).isVerifiedPositionSource).toBe(false);
});

it("refuses a contractor's lead a delivery whose required photo never arrived", async () => {
  const { order } = await storeOrder({ requiredProof: ['photo'] });
  const delivery = await deliverOrder(order, { photoPaths: [`${generateTestId('p')}.jpg`] });
  server.setTime(getTime(73 * 60));
  await flagMissingEvidence(server);
  const lead = await createUserFixture(server, 'supervisor', {
    zoneIds: [team.zone.id],
    contractorId: team.zone.contractorId,
  });

  expect((await decideReview(lead, delivery.id, 'accepted')).body.code).toBe('analyst_required');
});

it("refuses a deactivated courier's report against an accepted delivery", async () => {
  const delivery = await deliverOrder((await storeOrder()).order, DISTANT_POSITION);
  await decideReview(team.supervisor, delivery.id, 'accepted');
  const uploader = await createUploadTokenFixture(server, team.courier);
  await putItems('users', [
    { id: team.courier.id, name: team.courier.name, role: 'courier', active: false },
  ]);

  expect((await reportMistake(uploader, delivery.id)).status).toBe(409);
  expect((await readVisit(delivery)).outcomeState).toBe('applied');
});

it("shows the visit's customer for an order that moved to another zone", async () => {
  const { order, item, customer } = await storeOrder();
  const incident = await reportIncident(order, {
    outcome: 'rescheduled',
    rescheduledTo: '2027-01-09',
  });
  const { id: zoneId } = await createZoneFixture(server);
  const { id: courierId } = await createUserFixture(server, 'courier', { zoneIds: [zoneId] });
  const { id: customerId } = await storeCustomer({ zoneId, name: 'Julio Paz' });
  const { updatedAt } = await readOrder(order);
  expect(
    (await putItems('orders', [{ ...item, customerId, courierId, updatedAt }])).body.updatedCount,
  ).toBe(1);

  expect((await readReviewItem(incident)).order.customer.name).toBe(customer.name);
});

describe('resent writes', () => {
  const isResent = true;

  it.each([
    [
      'rejection',
      (_order, visit) =>
        decideReview(team.supervisor, visit.id, 'rejected', 'Wrong door', {
          reopen: true,
          isResent,
        }),
    ],
    [
      'reopening',
      (order, visit) =>
        team.supervisor.api.post(`/orders/${order.id}/status`, {
          ...createStatusRequest(order, 'pending'),
          version: visit.orderVersion,
          isResent,
        }),
    ],
  ])(
    'apply a second delivery that arrives before the %s of the first',
    async (_name, undoVisit) => {
      const { order } = await storeOrder();
      server.setTime(getTime(60));
      const first = await deliverOrder(order, {
        ...DISTANT_POSITION,
        capturedAt: getTime(1),
        isResent,
      });
      const second = await deliverOrder(order, {
        capturedAt: getTime(30),
        version: order.version + 2,
        isResent,
      });
      await undoVisit(order, first);

      expect(await readVisit(second)).toMatchObject({
        outcomeState: 'applied',
        reviewState: 'none',
      });
      expect(await readOrder(order)).toMatchObject({ status: 'delivered', proofIssue: null });
    },
  );

  it('keep an acceptance that arrives before the report that it decided', async () => {
    const delivery = await deliverOrder((await storeOrder()).order);
    server.setTime(getTime(60));
    await decideReview(team.supervisor, delivery.id, 'accepted', '', { isResent });
    await team.courier.api.post('/mistakes', {
      id: generateTestId('m'),
      visitId: delivery.id,
      reportedAt: getTime(5),
    });

    expect(await readVisit(delivery)).toMatchObject({
      outcomeState: 'applied',
      reviewState: 'accepted',
    });
  });

  it('are backdated when older than any write that a phone retains', async () => {
    const delivery = await deliverOrder((await storeOrder()).order, {
      capturedAt: '2010-01-01T12:00:00Z',
      isResent,
    });

    expect(delivery).toMatchObject({ onTime: false, reviewReasons: ['predates_order'] });
  });
});
