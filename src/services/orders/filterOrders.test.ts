import { describe, expect, it } from 'vitest';
import { countOptions, filterOrders, searchOrders } from './filterOrders';
import { EMPTY_ORDER_FILTER } from './orderFilter';
import { createLocalOrder, TODAY } from './testing/localOrderFixture';

const orders = [
  createLocalOrder('a', {
    priority: 'high',
    customer: { name: 'Elena Muñoz', address: 'Jr. Risso 318' },
  }),
  createLocalOrder('b', {
    status: 'en_route',
    zoneId: 'constructor',
    customer: { name: 'Julio Soto' },
  }),
  createLocalOrder('c', {
    status: 'delivered',
    dueDate: '2027-01-05',
    receiptNumber: 'S001-77',
    customer: { name: 'Rosa Huamán' },
  }),
  createLocalOrder('d', {
    status: 'rescheduled',
    dueDate: '2027-01-04',
    rescheduledTo: TODAY,
    customer: { name: 'Iván Vega' },
  }),
];

const listIds = (filter, today = TODAY) =>
  filterOrders(orders, { ...EMPTY_ORDER_FILTER, ...filter }, today)
    .map(({ id }) => id)
    .sort();

it.each([
  ['munoz', ['a']],
  ['HUAMÁN', ['c']],
  [' 318  risso ', ['a']],
  ['s001-7', ['c']],
  ['soto soto', ['b']],
  ['elena soto', []],
  ['.*', []],
  [' ', ['a', 'b', 'c', 'd']],
])('searches name, address and receipt number for %j', (search, expectedIds) => {
  expect(searchOrders(orders, search).map(({ id }) => id)).toEqual(expectedIds);
});

describe('filterOrders', () => {
  it('combines the values of one chip with OR, and chips with AND', () => {
    expect(listIds({})).toEqual(['a', 'b', 'c', 'd']);
    expect(listIds({ statuses: ['en_route', 'delivered'] })).toEqual(['b', 'c']);
    expect(listIds({ statuses: ['en_route', 'delivered'], zoneIds: ['zone-1'] })).toEqual(['c']);
  });

  it('treats a rescheduled order as pending and scheduled on its new date', () => {
    expect(listIds({ statuses: ['pending'], date: 'today' })).toEqual(['a', 'd']);
    expect(listIds({ date: { from: '2027-01-04', to: '2027-01-05' } })).toEqual(['c']);
  });

  it('resolves "today" on the day of use', () => {
    expect(listIds({ date: 'today' }, '2027-01-05')).toEqual(['c']);
  });

  it.each([
    ['status', { pending: 1, en_route: 1, delivered: 1 }],
    ['zone', { 'zone-1': 1, constructor: 1 }],
    ['priority', { high: 1, normal: 2 }],
  ])('counts each %s under every filter except its own', (field, expectedCounts) => {
    const filter = {
      ...EMPTY_ORDER_FILTER,
      statuses: ['pending', 'en_route'],
      priorities: ['normal'],
    };
    expect(countOptions(orders, filter, TODAY, field)).toEqual(expectedCounts);
  });
});
