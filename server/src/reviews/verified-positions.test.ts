import { describe, expect, it } from 'vitest';
import { setUpIntegrationSuite } from '../integration/testing/integration-suite';
import { evaluateChangedRoutes } from '../integrity/evaluate-routes';
import { createUserFixture, CUSTOMER_POSITION, generateTestId } from '../testing/fixtures';
import { decideReview, reportMistake } from '../testing/requests';
import { bindVisitActions } from '../testing/visit-actions';

const { server, team, api, putItems, storeCustomer, createOrderItem } = setUpIntegrationSuite();
const { deliverOrder, readOrder, readReviewItem, readVisit } = bindVisitActions(team);

/** 330 m from the company's coordinates, inside the zone. */
const DOOR_POSITION = { lat: -12.088, lng: -77.035 };
const VERIFIED = { ...DOOR_POSITION, isPositionVerified: true };
const UNVERIFIED = { ...CUSTOMER_POSITION, isPositionVerified: false };

const acceptPosition = ({ id }, supervisor = team.supervisor) =>
  decideReview(supervisor, id, 'accepted', '', { updateCustomerPosition: true });

/** Creates a customer with two orders, and delivers the first at `DOOR_POSITION`. */
async function deliverAtDoor(values = {}) {
  const customer = await storeCustomer();
  const [item, nextItem] = [createOrderItem(customer), createOrderItem(customer)];
  await putItems('orders', [item, nextItem]);
  const delivery = await deliverOrder(await readOrder(item), { ...DOOR_POSITION, ...values });
  const readPosition = async () => (await readOrder(nextItem)).customer;
  return { customer, delivery, nextItem, readPosition };
}

describe('updateCustomerPosition', () => {
  it("stands for the company's coordinates, also after they are resent", async () => {
    const { customer, delivery, nextItem, readPosition } = await deliverAtDoor();

    await acceptPosition(delivery);
    await putItems('customers', [customer]);

    expect(await readPosition()).toMatchObject(VERIFIED);
    expect(await readReviewItem(delivery)).toMatchObject({
      isVerifiedPositionSource: true,
      snapshot: CUSTOMER_POSITION,
    });
    expect(await deliverOrder(await readOrder(nextItem), DOOR_POSITION)).toMatchObject({
      distanceM: 0,
      reviewState: 'none',
    });
  });

  it('does not apply to a scan that preceded it', async () => {
    const { delivery, nextItem } = await deliverAtDoor();
    server.setTime('2027-01-07T16:00:00Z');
    await acceptPosition(delivery);

    const lateUpload = await deliverOrder(await readOrder(nextItem), {
      capturedAt: delivery.capturedAt,
    });

    expect((await readReviewItem(lateUpload)).snapshot).toMatchObject(CUSTOMER_POSITION);
  });

  it.each([
    ['an accuracy above 50 m', { accuracyM: 51 }],
    ['a fix outside the zone', { lat: -12.1 }],
    ['an integrity signal', { locationMocked: true }],
  ])('is refused for %s', async (_name, values) => {
    const { delivery, readPosition } = await deliverAtDoor(values);

    expect((await acceptPosition(delivery)).body.code).toBe('invalid_transition');

    expect(await readPosition()).toMatchObject(UNVERIFIED);
    expect((await readVisit(delivery)).reviewState).toBe('pending');
  });

  it("is refused to a contractor's lead, and after the address has changed", async () => {
    const { customer, delivery, readPosition } = await deliverAtDoor();
    const lead = await createUserFixture(server, 'supervisor', {
      zoneIds: [team.zone.id],
      contractorId: 'contractor_1',
    });

    expect((await acceptPosition(delivery, lead)).body.code).toBe('analyst_required');
    await putItems('customers', [{ ...customer, address: 'Av. Brasil 9' }]);
    expect((await acceptPosition(delivery)).body.code).toBe('invalid_transition');

    expect(await readPosition()).toMatchObject(UNVERIFIED);
  });

  it('applies to the eligible deliveries of a group', async () => {
    const [precise, imprecise] = [
      await deliverAtDoor({ accuracyM: 50 }),
      await deliverAtDoor({ accuracyM: 90 }),
    ];

    const { body } = await team.supervisor.api.post('/reviews/bulk', {
      id: generateTestId('r'),
      visitIds: [precise.delivery.id, imprecise.delivery.id],
      decision: 'accepted',
      updateCustomerPosition: true,
    });

    expect(body).toEqual({ appliedCount: 2, skipped: [] });
    expect(await precise.readPosition()).toMatchObject(VERIFIED);
    expect(await imprecise.readPosition()).toMatchObject(UNVERIFIED);
  });

  const CLEARING_ACTIONS = {
    reset: ({ orderId }) =>
      team.supervisor.api.post(`/orders/${orderId}/position-reset`, { id: generateTestId('w') }),
    delivery_rejected: ({ id }) =>
      decideReview(team.supervisor, id, 'rejected', 'Wrong door', { replacedDecision: 'accepted' }),
    mistake_reported: ({ id }) => reportMistake(team.courier, id),
    async integrity_signal() {
      await deliverOrder(await team.createOrder(), {
        capturedAt: '2027-01-07T14:59:58Z',
        lat: -12.076,
      });
      await evaluateChangedRoutes(server);
    },
  };

  it.each(Object.keys(CLEARING_ACTIONS))(
    'is cleared with cause=%s, and both changes are in the feed',
    async (cause) => {
      const { customer, delivery, readPosition } = await deliverAtDoor();
      await acceptPosition(delivery);

      await CLEARING_ACTIONS[cause](delivery);

      expect(await readPosition()).toMatchObject(UNVERIFIED);
      expect((await readReviewItem(delivery)).isVerifiedPositionSource).toBe(false);
      const details = { ...DOOR_POSITION, visitId: delivery.id };
      const { items } = (await api.get('/integration/events?limit=1000')).body;
      const entries = items.filter(
        ({ type, data }) =>
          type === 'audit_entry' &&
          data.entityId === customer.id &&
          data.action.includes('position'),
      );
      expect(entries.map(({ data }) => data)).toMatchObject([
        { action: 'customer.position_verified', userId: team.supervisor.id, details },
        { action: 'customer.position_cleared', details: { ...details, cause } },
      ]);
    },
  );
});
