import { reviewGroupListSchema } from '@constancia/domain';
import { describe, expect, it } from 'vitest';
import { createTeamFixture, createUserFixture, generateTestId } from '../testing/fixtures';
import { decideReview } from '../testing/requests';
import { setUpServerSuite } from '../testing/suite-server';
import { bindVisitActions } from '../testing/visit-actions';

const { server, team, queryRows } = setUpServerSuite();
const { deliverOrder, reportIncident, readOrder, getBody, listNotificationContents } =
  bindVisitActions(team);

const DISTANT = { lat: -12.088 };
const MOCKED = { locationMocked: true };

const deliverNewOrder = async (values, courier = team.courier) =>
  deliverOrder(await team.createOrder({ courierId: courier.id }), values, courier);
const deliverNewOrders = (count: number, getValues) =>
  Promise.all(Array.from({ length: count }, () => deliverNewOrder(getValues())));
const listIds = (visits) => visits.map(({ id }) => id);
const listGroups = async (query = '') =>
  reviewGroupListSchema.parse(await getBody(`/reviews/groups?${query}`));

async function decideVisits(visits, values, supervisor = team.supervisor) {
  const request = { id: generateTestId('r'), visitIds: listIds(visits), ...values };
  return (await supervisor.api.post('/reviews/bulk', request)).body;
}

describe('GET /reviews/groups', () => {
  it('puts each pending visit in the group of its most serious cause, courier and day', async () => {
    await deliverNewOrder({});
    await deliverNewOrder(DISTANT);
    await deliverNewOrder({ ...DISTANT, accuracyM: 80 });
    await deliverNewOrder({ ...DISTANT, capturedAt: '2027-01-06T15:00:00Z' });
    await deliverNewOrder({ ...DISTANT, capturedAt: '2027-01-07T14:00:00Z' }, team.otherCourier);
    await deliverNewOrder({ ...DISTANT, ...MOCKED });
    await reportIncident(await team.createOrder());

    const { items, counts, omittedCount } = await listGroups();

    const distant = { cause: 'customer_distance_exceeded', hasIntegritySignal: false };
    expect(items).toMatchObject([
      {
        cause: 'mock_location',
        hasIntegritySignal: true,
        analystOnlyCount: 1,
        verifiablePositionCount: 0,
      },
      { ...distant, date: '2027-01-06' },
      { ...distant, courierName: 'Luis Mendoza' },
      { ...distant, date: '2027-01-07', points: [DISTANT, DISTANT], verifiablePositionCount: 1 },
      { kind: 'incident', cause: 'refused', points: [], zoneIds: [team.zone.id] },
    ]);
    expect([counts, omittedCount]).toEqual([{ delivery: 5, incident: 1 }, 0]);
    for (const { kind, cause, courierId, date, visitIds } of items) {
      const page = await getBody(
        `/reviews?kind=${kind}&cause=${cause}&courier=${courierId}&date=${date}`,
      );
      expect(page.items.map(({ visit }) => visit.id)).toEqual(visitIds);
    }
    expect(await listGroups('kind=incident')).toMatchObject({
      items: [{ cause: 'refused' }],
      counts,
    });
    expect((await listGroups('contractor=contractor_2')).items).toEqual([]);
  });
});

describe('POST /reviews/bulk', () => {
  it('rejects a whole group of 100 simulated deliveries, which stop counting', async () => {
    await deliverNewOrders(100, () => ({ ...MOCKED, photoPaths: [`${generateTestId('p')}.jpg`] }));
    const [{ visitIds, points, photoPaths }] = (await listGroups()).items;
    expect([visitIds.length, points.length, photoPaths.length]).toEqual([100, 50, 4]);
    expect(await getBody('/reports')).toMatchObject({ deliveryCount: 100, onTimeCount: 100 });
    const rejection = {
      id: generateTestId('r'),
      visitIds,
      decision: 'rejected',
      comment: 'Fake GPS',
    };

    const results = await Promise.all([decideVisits([], rejection), decideVisits([], rejection)]);

    expect(results).toEqual(Array(2).fill({ appliedCount: 100, skipped: [] }));
    expect(await getBody('/reports')).toMatchObject({
      deliveryCount: 0,
      onTimeCount: 0,
      rejectedProofCount: 100,
      progress: { total: 100, delivered: 0, proofRejected: 100 },
    });
    expect(await listNotificationContents()).toEqual([
      { event: 'visits_rejected', orderCount: 100, comment: 'Fake GPS' },
    ]);
    const query =
      "select from audit_entries where action = 'review.rejected' and entity_id = any($1)";
    expect(await queryRows(query, [visitIds])).toHaveLength(100);
  });

  it('reopens the orders, and reports the visits that it skipped', async () => {
    const [first, second, decided] = await deliverNewOrders(3, () => DISTANT);
    await decideReview(team.supervisor, decided.id, 'accepted');
    const otherTeam = await createTeamFixture(server);
    const foreign = await deliverOrder(await otherTeam.createOrder(), DISTANT, otherTeam.courier);

    const result = await decideVisits([first, second, first, decided, foreign], {
      decision: 'rejected',
      comment: 'Wrong street',
      reopen: true,
    });

    const { receiptNumber, status } = await readOrder({ id: decided.orderId });
    expect(result).toEqual({
      appliedCount: 2,
      skipped: [
        { id: decided.id, receiptNumber, cause: 'review_already_decided' },
        { id: foreign.id, receiptNumber: null, cause: 'not_found' },
      ],
    });
    expect([(await readOrder({ id: first.orderId })).status, status]).toEqual([
      'pending',
      'delivered',
    ]);
    expect(await listNotificationContents()).toContainEqual({
      event: 'orders_reopened',
      orderCount: 2,
    });
  });

  it('accepts an integrity signal only with those of the same signal and courier', async () => {
    const mocked = await deliverNewOrders(2, () => MOCKED);
    const otherMocked = await deliverNewOrder(MOCKED, team.otherCourier);
    const distant = await deliverNewOrder(DISTANT);
    const acceptVisits = (visits) => decideVisits(visits, { decision: 'accepted' });

    expect(await acceptVisits([distant, mocked[0]])).toMatchObject({
      appliedCount: 1,
      skipped: [{ id: mocked[0].id, cause: 'separate_decision_required' }],
    });
    expect((await acceptVisits([...mocked, otherMocked])).appliedCount).toBe(0);
    expect((await acceptVisits(mocked)).appliedCount).toBe(2);
  });

  it("skips what a contractor's lead may not accept", async () => {
    const lead = await createUserFixture(server, 'supervisor', {
      zoneIds: [team.zone.id],
      contractorId: 'contractor_1',
    });
    const unsigned = await deliverOrder(await team.createOrder({ requiredProof: ['signature'] }));

    expect(
      await decideVisits(
        [unsigned, await deliverNewOrder(DISTANT)],
        { decision: 'accepted' },
        lead,
      ),
    ).toMatchObject({
      appliedCount: 1,
      skipped: [{ id: unsigned.id, cause: 'analyst_required' }],
    });
  });

  it('refuses more than 1,000 visits', async () => {
    const visits = Array.from({ length: 1001 }, () => ({ id: generateTestId('d') }));

    expect((await decideVisits(visits, { decision: 'accepted' })).errors[0].field).toBe('visitIds');
  });
});
