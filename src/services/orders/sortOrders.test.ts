import { expect, it } from 'vitest';
import { sortOrders } from './sortOrders';
import { createLocalOrder } from './testing/localOrderFixture';

const origin = { lat: -12.12, lng: -77.03 };
const orders = [
  createLocalOrder('finished', { status: 'delivered', routeSequence: 0, priority: 'high' }),
  createLocalOrder('later', {
    status: 'rescheduled',
    rescheduledTo: '2027-01-09',
    routeSequence: 1,
  }),
  createLocalOrder('d', { customer: { lat: -12.121 } }),
  createLocalOrder('c', { dueDate: '2027-01-02', priority: 'low', customer: { lat: -12.122 } }),
  createLocalOrder('b', { routeSequence: 10, priority: 'high', customer: { lat: -12.123 } }),
  createLocalOrder('a', {
    routeSequence: 9,
    status: 'en_route',
    customer: { lat: null, lng: null },
  }),
];

it.each([
  ['route', null, ['a', 'b', 'c', 'd']],
  ['priority', null, ['b', 'a', 'd', 'c']],
  ['due_date', null, ['c', 'a', 'b', 'd']],
  ['nearest', origin, ['d', 'c', 'b', 'a']],
  ['nearest', null, ['a', 'b', 'c', 'd']],
])('sorts by %s from origin=%j, with open orders first', (sort, sortOrigin, expectedIds) => {
  const ids = sortOrders(orders, sort, sortOrigin).map(({ id }) => id);
  expect(ids).toEqual([...expectedIds, 'later', 'finished']);
});

it('sorts a rescheduled order among the others by the date that its row shows', () => {
  const laterOrder = createLocalOrder('e', { dueDate: '2027-01-12' });
  const ids = sortOrders([laterOrder, ...orders], 'due_date').map(({ id }) => id);
  expect(ids.slice(-3)).toEqual(['later', 'e', 'finished']);
});
