import { describe, expect, it } from 'vitest';
import { createOrderFixture } from '../testing/fixtures';
import {
  buildOrderList,
  buildReviewList,
  buildWriteOverlay,
  overlayOrder,
  overlayReviewGroups,
  overlayReviewItem,
  overlayVisit,
} from './writeOverlay';

const order = createOrderFixture({ status: 'rescheduled', rescheduledTo: '2027-01-09' });
const otherOrder = createOrderFixture({ status: 'en_route' });
const createItem = (kind, payload, values = {}) => ({
  kind,
  payload,
  orderId: kind.startsWith('bulk_') ? null : order.id,
  createdAt: '2027-01-07T15:00:00Z',
  ...values,
});
const createOverlay = (...items) => buildWriteOverlay(items);
const createReviewItem = (id, kind) => ({ order, visit: { id, kind, reviewState: 'pending' } });
const rejection = createItem('review', {
  visitId: 'v1',
  decision: 'rejected',
  comment: 'Wrong door',
});

describe('order writes', () => {
  it('applies them in order, and only to their own order', () => {
    const overlay = createOverlay(
      createItem('assignment', { courierId: 'courier-2' }),
      createItem('priority', { priority: 'high' }),
      createItem('status', { status: 'pending' }),
      createItem('assignment', { courierId: 'courier-3', expectedCourierId: 'courier-2' }),
    );
    expect(overlayOrder(order, overlay)).toEqual({
      ...order,
      courierId: 'courier-3',
      priority: 'high',
      status: 'pending',
      rescheduledTo: null,
    });
    expect(overlayOrder(otherOrder, overlay)).toBe(otherOrder);
  });

  it("never hides another supervisor's reassignment", () => {
    const payload = { courierId: 'courier-2', expectedCourierId: 'courier-9' };
    expect(overlayOrder(order, createOverlay(createItem('assignment', payload)))).toBe(order);
  });

  it('applies a bulk write to the orders that the server did not skip', () => {
    const overlay = createOverlay(
      createItem(
        'bulk_assignment',
        { courierId: 'courier-2', orderIds: [order.id, otherOrder.id] },
        { skippedRecords: [{ id: order.id }] },
      ),
      createItem('bulk_priority', { priority: 'low', orderIds: [otherOrder.id] }),
    );
    expect(overlayOrder(order, overlay)).toBe(order);
    expect(overlayOrder(otherOrder, overlay)).toMatchObject({
      courierId: 'courier-2',
      status: 'pending',
      priority: 'low',
    });
  });

  const pages = [
    { items: [order, otherOrder], counts: { total: 2 }, courierNames: { ana: 'Ana' } },
    { items: [otherOrder], courierNames: { luis: 'Luis' } },
  ];

  it('lists an order once when two pages contain it', () => {
    expect(buildOrderList(pages, undefined, createOverlay())).toEqual({
      orders: [order, otherOrder],
      counts: { total: 2 },
      courierNames: { ana: 'Ana', luis: 'Luis' },
    });
  });

  it("removes a reassigned order from its courier's list and count only", () => {
    const overlay = createOverlay(createItem('assignment', { courierId: 'courier-2' }));
    expect(buildOrderList(pages, order.courierId, overlay)).toMatchObject({
      orders: [otherOrder],
      counts: { total: 1 },
    });
    expect(buildOrderList(pages, undefined, overlay).orders).toHaveLength(2);
  });
});

describe('decisions', () => {
  it('shows the decision and its comment', () => {
    expect(
      overlayVisit(createReviewItem('v1', 'delivery').visit, createOverlay(rejection)),
    ).toMatchObject({ reviewState: 'rejected', reviewComment: 'Wrong door' });
  });

  it("hides another supervisor's decision only when it replaces that decision", () => {
    const visit = { id: 'v1', reviewState: 'accepted' };
    const change = createItem('review', { ...rejection.payload, replacedDecision: 'accepted' });
    expect(overlayVisit(visit, createOverlay(rejection))).toBe(visit);
    expect(overlayVisit(visit, createOverlay(change)).reviewState).toBe('rejected');
  });

  it('reopens the order with the rejection', () => {
    const overlay = createOverlay(createItem('review', { ...rejection.payload, reopen: true }));
    expect(overlayOrder(order, overlay)).toMatchObject({ status: 'pending', rescheduledTo: null });
    expect(overlayOrder(order, createOverlay(rejection))).toBe(order);
  });

  it('shows a position as verified until it is reset', () => {
    const item = createReviewItem('v1', 'delivery');
    Object.assign(item.visit, { reviewReasons: ['customer_distance_exceeded'], accuracyM: 8 });
    const payload = { visitId: 'v1', decision: 'accepted', updateCustomerPosition: true };
    const writes = [createItem('review', payload), createItem('position_reset', {})];
    expect(overlayReviewItem(item, createOverlay(writes[0])).isVerifiedPositionSource).toBe(true);
    expect(overlayReviewItem(item, createOverlay(...writes)).isVerifiedPositionSource).toBe(false);
  });

  it('removes the item from the list and from the count of its kind', () => {
    const pages = [
      { items: [createReviewItem('v2', 'delivery')], counts: { delivery: 4, incident: 9 } },
      { items: [createReviewItem('v1', 'incident')] },
    ];
    expect(buildReviewList(pages, createOverlay(rejection))).toMatchObject({
      items: [{ visit: { id: 'v2' } }],
      counts: { delivery: 4, incident: 8 },
    });
    expect(pages[0].counts.incident).toBe(9);
  });

  it('removes decided visits from their groups, and empty groups from the list', () => {
    const groups = {
      items: [
        { kind: 'delivery', visitIds: ['v1', 'v2'] },
        { kind: 'incident', visitIds: ['v3', 'v4'] },
      ],
      counts: { delivery: 2, incident: 2 },
    };
    const bulk = createItem('bulk_review', { visitIds: ['v3', 'v4'], decision: 'accepted' });
    expect(overlayReviewGroups(groups, createOverlay(rejection, bulk))).toEqual({
      items: [{ kind: 'delivery', visitIds: ['v2'] }],
      counts: { delivery: 1, incident: 0 },
    });
  });
});
