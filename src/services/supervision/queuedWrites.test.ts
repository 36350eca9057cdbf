import { describe, expect, it } from 'vitest';
import { createOrderFixture } from '../testing/fixtures';
import {
  applyQueuedDecision,
  applyQueuedOrderWrites,
  buildOrderList,
  buildReviewList,
} from './queuedWrites';

const order = createOrderFixture({ status: 'rescheduled', rescheduledTo: '2027-01-09' });
const otherOrder = createOrderFixture();
const createItem = (kind, payload) => ({
  kind,
  payload,
  orderId: order.id,
  createdAt: '2027-01-07T15:00:00Z',
});
const createReviewItem = (id, kind) => ({ order, visit: { id, kind, reviewState: 'pending' } });
const rejection = createItem('review', {
  visitId: 'v1',
  decision: 'rejected',
  comment: 'Wrong door',
});

describe('queued order writes', () => {
  it('applies them in order, and only to their own order', () => {
    const items = [
      createItem('assignment', { courierId: 'courier-2' }),
      createItem('priority', { priority: 'high' }),
      createItem('status', { status: 'pending' }),
      createItem('assignment', { courierId: 'courier-3' }),
    ];
    expect(applyQueuedOrderWrites(order, items)).toEqual({
      ...order,
      courierId: 'courier-3',
      priority: 'high',
      status: 'pending',
      rescheduledTo: null,
    });
    expect(applyQueuedOrderWrites(otherOrder, items)).toBe(otherOrder);
  });

  const pages = [{ items: [order, otherOrder], counts: { total: 2 } }, { items: [otherOrder] }];

  it('lists an order once when two pages contain it', () => {
    expect(buildOrderList(pages, undefined, [])).toEqual({
      orders: [order, otherOrder],
      counts: { total: 2 },
    });
  });

  it("removes a reassigned order from its courier's list and count only", () => {
    const items = [createItem('assignment', { courierId: 'courier-2' })];
    expect(buildOrderList(pages, order.courierId, items)).toEqual({
      orders: [otherOrder],
      counts: { total: 1 },
    });
    expect(buildOrderList(pages, undefined, items).orders).toHaveLength(2);
  });
});

describe('queued decisions', () => {
  it('shows the decision and its comment', () => {
    expect(
      applyQueuedDecision(createReviewItem('v1', 'delivery').visit, [rejection]),
    ).toMatchObject({ reviewState: 'rejected', reviewComment: 'Wrong door' });
  });

  it("never hides another supervisor's decision", () => {
    const visit = { id: 'v1', reviewState: 'accepted' };
    expect(applyQueuedDecision(visit, [rejection])).toBe(visit);
  });

  it('removes the item from the list and from the count of its kind', () => {
    const remainingItem = createReviewItem('v2', 'delivery');
    const pages = [
      { items: [remainingItem], counts: { delivery: 4, incident: 9 } },
      { items: [createReviewItem('v1', 'incident')] },
    ];
    expect(buildReviewList(pages, [rejection])).toEqual({
      items: [remainingItem],
      counts: { delivery: 4, incident: 8 },
    });
    expect(pages[0].counts.incident).toBe(9);
  });
});
