import { expect, it } from 'vitest';
import { createOrderFixture } from '../testing/fixtures';
import { findNextStop } from './nextStop';

it('finds the next unserved stop, and returns to skipped ones at the end of the route', () => {
  const orders = [
    {},
    { status: 'delivered' },
    { proofIssue: 'in_review' },
    {},
    { status: 'en_route' },
    { status: 'rescheduled' },
  ].map((values, index) =>
    createOrderFixture({ id: `order-${index}`, routeSequence: index, ...values }),
  );
  const findStopId = (lastOrder, ...excludedIds) =>
    findNextStop(orders.toReversed(), lastOrder, new Set(excludedIds))?.id;
  expect(findStopId(null)).toBe('order-0');
  expect(findStopId(orders[1])).toBe('order-3');
  expect(findStopId(orders[3], 'order-3')).toBe('order-4');
  expect(findStopId(orders[4], 'order-4')).toBe('order-0');
  expect(findStopId(null, 'order-0', 'order-3', 'order-4')).toBeUndefined();
});
