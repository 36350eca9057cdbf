import { reviewPageSchema } from '@constancia/domain';
import { describe, expect, it } from 'vitest';
import { createTeamFixture, createUserFixture } from '../testing/fixtures';
import {
  createDeliveryRequest,
  createIncidentRequest,
  decideReview,
  reassignOrder,
} from '../testing/requests';
import { setUpServerSuite } from '../testing/suite-server';
import { bindVisitActions } from '../testing/visit-actions';

const { server, team } = setUpServerSuite();
const { deliverOrder, reportIncident, reopenOrder, readOrder, readReviewItem, readVisit, getBody } =
  bindVisitActions(team);
const getLatestNotification = async (user) => (await user.api.get('/notifications')).body.items[0];

async function createConflictingDelivery() {
  const order = await team.createOrder();
  await reassignOrder(team.supervisor, order.id, team.otherCourier.id);
  const { body } = await team.courier.api.post('/deliveries', createDeliveryRequest(order));
  return { order, visitId: body.visit.id };
}

describe('POST /reviews', () => {
  it('applies an accepted conflict, credits its courier and tells the assignee', async () => {
    const { order, visitId } = await createConflictingDelivery();

    const { body } = await decideReview(team.supervisor, visitId, 'accepted');

    expect(body).toMatchObject({ reviewState: 'accepted', outcomeState: 'applied' });
    expect(await readOrder(order)).toMatchObject({
      status: 'delivered',
      version: 3,
      courierId: team.courier.id,
    });
    expect((await getLatestNotification(team.otherCourier)).content.event).toBe(
      'order_resolved_by_review',
    );
    const { items } = (await team.supervisor.api.get('/team')).body;
    expect(
      items.map((member) => [member.name, member.goalPercent, member.progress.delivered]),
    ).toEqual([
      ['Ana Quispe', 5, 1],
      ['Luis Mendoza', 0, 0],
    ]);
  });

  it("lets an accepted delivery override another courier's incident", async () => {
    const { order, visitId } = await createConflictingDelivery();
    const incident = await reportIncident(order, { version: 2 }, team.otherCourier);

    const { body } = await decideReview(team.supervisor, visitId, 'accepted');

    expect([body.outcomeState, (await readVisit(incident)).outcomeState]).toEqual([
      'applied',
      'reopened',
    ]);
    expect(await readOrder(order)).toMatchObject({
      status: 'delivered',
      courierId: team.courier.id,
    });
  });

  it('only sets the review state when another delivery counts', async () => {
    const { order, visitId } = await createConflictingDelivery();
    await deliverOrder(order, { version: 2 }, team.otherCourier);

    const { body } = await decideReview(team.supervisor, visitId, 'accepted');

    expect(body.outcomeState).toBe('not_applied');
    expect(await readOrder(order)).toMatchObject({ version: 3, courierId: team.otherCourier.id });
  });

  it.each([
    [false, { status: 'delivered', proofIssue: 'rejected', version: 2 }, 1],
    [true, { status: 'pending', proofIssue: null, version: 3 }, 0],
  ])(
    'withdraws a rejected delivery with reopen=%s',
    async (reopen, expectedOrder, rejectedProofCount) => {
      const order = await team.createOrder();
      const { id } = await deliverOrder(order, { locationMocked: true });

      const { body } = await decideReview(team.supervisor, id, 'rejected', 'Fake GPS', { reopen });

      expect(body.outcomeState).toBe('not_applied');
      expect(await readOrder(order)).toMatchObject(expectedOrder);
      expect(await getBody('/reports')).toMatchObject({
        deliveryCount: 0,
        onTimeCount: 0,
        rejectedProofCount,
      });
    },
  );

  it('counts only the new delivery of an order that was reopened after a rejection', async () => {
    const order = await team.createOrder();
    const { id } = await deliverOrder(order, { locationMocked: true });
    await decideReview(team.supervisor, id, 'rejected', 'Fake GPS');

    await deliverOrder(await reopenOrder(order));

    expect(await getBody('/reports')).toMatchObject({
      deliveryCount: 1,
      rejectedProofCount: 0,
      progress: { delivered: 1 },
    });
  });

  it.each([
    [false, 'applied', 'rejected'],
    [true, 'reopened', 'pending'],
  ])('leaves a rejected incident with reopen=%s %s', async (reopen, outcomeState, status) => {
    const order = await team.createOrder();
    const { id } = await reportIncident(order);

    const { body } = await decideReview(team.supervisor, id, 'rejected', 'Try again', { reopen });

    expect([body.outcomeState, (await readOrder(order)).status]).toEqual([outcomeState, status]);
  });

  it('keeps a later reschedule when an expired one is rejected with reopen', async () => {
    const order = await team.createOrder();
    const rescheduleOrder = (version, createdAt, rescheduledTo) =>
      reportIncident(order, { version, createdAt, outcome: 'rescheduled', rescheduledTo });
    const expired = await rescheduleOrder(1, '2027-01-05T15:00:00Z', '2027-01-06');
    const later = await rescheduleOrder(2, '2027-01-07T14:00:00Z', '2027-01-12');
    await decideReview(team.supervisor, later.id, 'accepted');

    await decideReview(team.supervisor, expired.id, 'rejected', 'No visit', { reopen: true });

    expect(await readOrder(order)).toMatchObject({
      status: 'rescheduled',
      rescheduledTo: '2027-01-12',
    });
    expect((await readVisit(later)).outcomeState).toBe('applied');
  });

  it("lets a contractor's lead reject an integrity signal, and only an analyst change that", async () => {
    const lead = await createUserFixture(server, 'supervisor', {
      name: 'Marco Díaz',
      zoneIds: [team.zone.id],
      contractorId: 'contractor_1',
    });
    const order = await team.createOrder();
    const delivery = await deliverOrder(order, { locationMocked: true });
    const changeDecision = async (user, comment, replacedDecision = 'rejected') =>
      (await decideReview(user, delivery.id, 'accepted', comment, { replacedDecision })).body;

    expect((await decideReview(lead, delivery.id, 'accepted')).body.code).toBe('analyst_required');
    await decideReview(lead, delivery.id, 'rejected', 'Fake GPS', { reopen: true });
    expect((await changeDecision(lead, 'Test phone')).code).toBe('analyst_required');
    expect((await changeDecision(team.supervisor, '')).code).toBe('validation_failed');
    expect((await changeDecision(team.supervisor, 'Stale', 'accepted')).code).toBe(
      'review_already_decided',
    );
    await changeDecision(team.supervisor, 'The customer confirmed it');

    expect(await readReviewItem(delivery)).toMatchObject({
      visit: { outcomeState: 'applied' },
      order: { status: 'delivered', proofIssue: null },
      reviewerName: 'Sofía Vargas',
      decisions: [
        { decision: 'rejected', comment: 'Fake GPS', reviewerName: 'Marco Díaz' },
        {
          decision: 'accepted',
          comment: 'The customer confirmed it',
          reviewerName: 'Sofía Vargas',
        },
      ],
    });
  });

  it('needs a comment to reject, and sends it to the courier', async () => {
    const { order, visitId } = await createConflictingDelivery();

    expect(
      (await decideReview(team.supervisor, visitId, 'rejected', ' ')).body.errors[0].field,
    ).toBe('comment');
    await decideReview(team.supervisor, visitId, 'rejected', 'Wrong door');

    expect((await getLatestNotification(team.courier)).body).toBe(
      `${order.receiptNumber}: Wrong door`,
    );
    expect((await readOrder(order)).status).toBe('pending');
  });

  it('keeps the first of two simultaneous decisions and returns it to the second supervisor', async () => {
    const { visitId } = await createConflictingDelivery();
    const otherSupervisor = await createUserFixture(server, 'supervisor', {
      zoneIds: [team.zone.id],
    });

    const responses = await Promise.all([
      decideReview(team.supervisor, visitId, 'accepted'),
      decideReview(otherSupervisor, visitId, 'rejected', 'Too far'),
    ]);

    const [first, second] = responses.sort((left, right) => left.status - right.status);
    expect(second.body).toMatchObject({ code: 'review_already_decided', visit: first.body });
  });
});

describe('GET /reviews', () => {
  it('pages pending items oldest first, filters them and keeps decided ones', async () => {
    const postVisit = async (path, createRequest, values) =>
      (await team.courier.api.post(path, createRequest(await team.createOrder(), values))).body.id;
    await postVisit('/deliveries', createDeliveryRequest, {});
    const outOfZoneId = await postVisit('/deliveries', createDeliveryRequest, { lat: -12.1 });
    const incidentId = await postVisit('/incidents', createIncidentRequest, {
      createdAt: '2027-01-07T13:00:00Z',
    });
    const getPage = async (query) =>
      reviewPageSchema.parse((await team.supervisor.api.get(`/reviews?${query}`)).body);
    const listIds = async (query) => (await getPage(query)).items.map(({ visit }) => visit.id);

    const firstPage = await getPage('limit=1');
    expect(firstPage).toMatchObject({
      items: [{ visit: { id: incidentId } }],
      counts: { delivery: 1, incident: 1 },
    });
    expect(await listIds(`cursor=${firstPage.nextCursor}`)).toEqual([outOfZoneId]);
    expect(await listIds('reason=refused')).toEqual([incidentId]);
    expect(await listIds('reason=outside_zone_polygon')).toEqual([outOfZoneId]);
    expect(await listIds(`courier=${team.otherCourier.id}`)).toEqual([]);

    await decideReview(team.supervisor, incidentId, 'accepted');
    expect(await listIds('')).toEqual([outOfZoneId]);
    expect((await getPage('state=decided')).items).toMatchObject([
      { visit: { id: incidentId }, reviewerName: 'Sofía Vargas' },
    ]);
  });

  it('lists decisions of all dates and zones newest first, and counts the recent ones', async () => {
    const otherTeam = await createTeamFixture(server);
    const analyst = await createUserFixture(server, 'supervisor', {
      zoneIds: [team.zone.id, otherTeam.zone.id],
    });
    const expectedIds = [];
    for (const [date, { courier, createOrder }] of [
      ['2026-11-01', team],
      ['2026-12-20', otherTeam],
      ['2027-01-07', team],
    ]) {
      server.setTime(`${date}T15:00:00Z`);
      const { id } = await reportIncident(await createOrder(), {}, courier);
      await decideReview(analyst, id, 'accepted');
      expectedIds.unshift(id);
    }

    const firstPage = await getBody('/reviews?state=decided&limit=2', analyst);
    const lastPage = await getBody(
      `/reviews?state=decided&cursor=${firstPage.nextCursor}`,
      analyst,
    );

    expect([...firstPage.items, ...lastPage.items].map(({ visit }) => visit.id)).toEqual(
      expectedIds,
    );
    expect(firstPage.counts).toEqual({ delivery: 0, incident: 2 });
  });
});
