import { reviewPageSchema } from '@constancia/domain';
import { describe, expect, it } from 'vitest';
import { createUserFixture } from '../testing/fixtures';
import {
  createDeliveryRequest,
  createIncidentRequest,
  decideReview,
  reassignOrder,
} from '../testing/requests';
import { setUpServerSuite } from '../testing/suite-server';

const { server, team } = setUpServerSuite();
const getOrder = async (order) => (await team.supervisor.api.get(`/orders/${order.id}`)).body;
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
    expect(await getOrder(order)).toMatchObject({ status: 'delivered', version: 3 });
    expect((await getLatestNotification(team.otherCourier)).content.event).toBe(
      'order_resolved_by_review',
    );
    const { items } = (await team.supervisor.api.get('/team')).body;
    expect(items.map((member) => [member.name, member.goalPercent])).toEqual([
      ['Ana Quispe', 5],
      ['Luis Mendoza', 0],
    ]);
  });

  it('only sets the review state when the order was finished meanwhile', async () => {
    const { order, visitId } = await createConflictingDelivery();
    await team.otherCourier.api.post('/incidents', createIncidentRequest(order, { version: 2 }));

    const { body } = await decideReview(team.supervisor, visitId, 'accepted');

    expect([body.outcomeState, (await getOrder(order)).status]).toEqual([
      'not_applied',
      'rejected',
    ]);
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
    expect((await getOrder(order)).status).toBe('pending');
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
});
