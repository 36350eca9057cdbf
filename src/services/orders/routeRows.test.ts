import { expect, it } from 'vitest';
import { EMPTY_ORDER_FILTER } from './orderFilter';
import { buildRouteRows } from './routeRows';
import { selectRouteOrders } from './routeSelection';
import { sortRouteOrders } from './sortOrders';
import { createLocalOrder, TODAY } from './testing/localOrderFixture';

const timeZone = 'America/Lima';
const orders = sortRouteOrders(
  [
    [
      'monday',
      { status: 'delivered', dueDate: '2027-01-04', statusChangedAt: '2027-01-04T15:00:00Z' },
    ],
    [
      'yesterday',
      { status: 'rejected', dueDate: '2027-01-06', statusChangedAt: '2027-01-07T04:59:00Z' },
    ],
    ['done', { status: 'delivered', statusChangedAt: '2027-01-07T15:00:00Z' }],
    ['cancelled', { status: 'cancelled', statusChangedAt: '2027-01-07T16:00:00Z' }],
    ['moved', { status: 'rescheduled', dueDate: '2027-01-04', rescheduledTo: '2027-02-01' }],
    ['overdue', { dueDate: '2027-01-05' }],
    ['flat1', { customer: { address: 'Av. Lima 9, Dpto. 101' } }],
    ['flat2', { customer: { address: 'Av. Lima 9, Dpto. 201' } }],
  ].map(([id, values], index) =>
    createLocalOrder(id, {
      routeSequence: index,
      customer: { address: `Jr. Risso ${index}` },
      ...values,
    }),
  ),
  'route',
);

function buildList(filter, { expandedIds = [], ...options } = {}) {
  const selection = selectRouteOrders(orders, {
    filter: { ...EMPTY_ORDER_FILTER, ...filter },
    today: TODAY,
    timeZone,
    ...options,
  });
  const rows = buildRouteRows(selection.orders, {
    sort: 'route',
    timeZone,
    expandedOrderIds: new Set(expandedIds),
  });
  return { ...selection, keys: rows.map(({ key }) => key) };
}

it("shows open stops, then later ones, then today's finished orders, and counts the rest", () => {
  const keys = ['overdue', 'stop flat1', 'heading later', 'moved', `heading ${TODAY}`, 'done'];
  expect(buildList({})).toMatchObject({ keys, hiddenCount: 3 });
  expect(buildList({ priorities: ['normal'] })).toMatchObject({ keys, hiddenCount: 3 });
});

it('adds earlier days, newest first, when a filter asks for them', () => {
  const keys = [
    `heading ${TODAY}`,
    'done',
    'heading 2027-01-06',
    'yesterday',
    'heading 2027-01-04',
    'monday',
  ];
  expect(buildList({ statuses: ['delivered', 'rejected'] })).toMatchObject({
    keys,
    hiddenCount: 0,
  });
  expect(buildList({ date: 'last7Days' }).keys).toEqual(['overdue', 'stop flat1', ...keys]);
  expect(buildList({ statuses: ['cancelled'] }).keys).toContain('cancelled');
  expect(buildList({}, { includesEarlier: true }).orders).toEqual(orders);
});

it('counts the overdue stops that Today leaves out, and adds them on request', () => {
  const filter = { date: 'today', statuses: ['pending'] };
  expect(buildList(filter)).toMatchObject({ keys: ['stop flat1'], overdueCount: 1 });
  expect(buildList(filter, { includesOverdue: true }).keys).toEqual(['overdue', 'stop flat1']);
  expect(buildList({ date: 'tomorrow' })).toMatchObject({ keys: [], overdueCount: 0 });
});

it('follows an expanded stop with its orders', () => {
  expect(buildList({ statuses: ['pending'] }, { expandedIds: ['flat2'] }).keys).toEqual([
    'overdue',
    'stop flat1',
    'flat1',
    'flat2',
  ]);
});
