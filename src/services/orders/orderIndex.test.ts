import { PRIORITIES } from '@constancia/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ORDER_SORTS } from './orderFilter';
import { buildOrderIndex, createOrderIndexer } from './orderIndex';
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
  const ids = buildOrderIndex(orders, sort, sortOrigin).map(({ order }) => order.id);
  expect(ids).toEqual([...expectedIds, 'later', 'finished']);
});

it('keeps the entries of unchanged orders when one is delivered', () => {
  const indexOrders = createOrderIndexer('route', null);
  const previousIndex = indexOrders(orders);
  const deliveredOrder = createLocalOrder('a', { status: 'delivered', routeSequence: 9 });

  const orderIndex = indexOrders(orders.with(-1, deliveredOrder));

  expect(orderIndex.map((entry) => previousIndex.indexOf(entry))).toEqual([1, 2, 3, 4, 5, -1]);
  expect(orderIndex.at(-1).order).toBe(deliveredOrder);
});

it('equals a full sort after any additions, changes and removals, and alters no earlier index', () => {
  const valuesArbitrary = fc.record({
    status: fc.constantFrom('pending', 'en_route', 'delivered'),
    priority: fc.constantFrom(...PRIORITIES),
    routeSequence: fc.option(fc.nat(3)),
    dueDate: fc.constantFrom('2027-01-05', '2027-01-07'),
    customer: fc.record({ lat: fc.constantFrom(null, -12.121, -12.122) }),
  });
  const changesArbitrary = fc.array(fc.tuple(fc.nat(40), fc.option(valuesArbitrary)));
  fc.assert(
    fc.property(fc.constantFrom(...ORDER_SORTS), fc.array(changesArbitrary), (sort, batches) => {
      const indexOrders = createOrderIndexer(sort, origin);
      const orderById = new Map();
      const snapshots = batches.map((changes) => {
        for (const [id, values] of changes) {
          if (values) orderById.set(id, createLocalOrder(`o${id}`, values));
          else orderById.delete(id);
        }
        return [...orderById.values()];
      });
      expect(snapshots.map(indexOrders)).toEqual(
        snapshots.map((snapshot) => buildOrderIndex(snapshot, sort, origin)),
      );
    }),
    { seed: 20_270_108 },
  );
});
