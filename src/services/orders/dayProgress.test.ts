import { expect, it } from 'vitest';
import { computeDayProgress, findLastVisitedOrder, listSkippedOrders } from './dayProgress';
import { createLocalOrder, TODAY } from './testing/localOrderFixture';

const LIMA_MIDNIGHT = '2027-01-07T05:00:00Z';
const NO_PROGRESS = {
  total: 0,
  delivered: 0,
  rejected: 0,
  rescheduled: 0,
  remaining: 0,
  inReview: 0,
  proofRejected: 0,
  overdue: 0,
};

it.each([
  ['due today', {}, { total: 1, remaining: 1 }],
  ['due tomorrow', { dueDate: '2027-01-08', statusChangedAt: LIMA_MIDNIGHT }, {}],
  [
    'overdue',
    { dueDate: '2027-01-05', status: 'en_route' },
    { total: 1, remaining: 1, overdue: 1 },
  ],
  [
    'delivered late, today',
    { dueDate: '2027-01-05', status: 'delivered', statusChangedAt: LIMA_MIDNIGHT },
    { total: 1, delivered: 1 },
  ],
  [
    'delivered yesterday at 23:59 in Lima',
    { dueDate: '2027-01-06', status: 'delivered', statusChangedAt: '2027-01-07T04:59:00Z' },
    {},
  ],
  [
    'rescheduled today',
    { status: 'rescheduled', rescheduledTo: '2027-01-08', statusChangedAt: LIMA_MIDNIGHT },
    { total: 1, rescheduled: 1 },
  ],
  [
    'overdue and moved today to next month',
    {
      dueDate: '2027-01-04',
      status: 'rescheduled',
      rescheduledTo: '2027-02-05',
      statusChangedAt: LIMA_MIDNIGHT,
    },
    { total: 1, rescheduled: 1 },
  ],
  [
    'overdue and moved earlier to next month',
    { dueDate: '2026-12-30', status: 'rescheduled', rescheduledTo: '2027-01-29' },
    {},
  ],
  ['cancelled', { status: 'cancelled', statusChangedAt: LIMA_MIDNIGHT }, {}],
  [
    'delivered with a rejected proof',
    { status: 'delivered', proofIssue: 'rejected' },
    { total: 1, proofRejected: 1 },
  ],
  [
    'delivered by mistake',
    { status: 'delivered', proofIssue: 'in_review' },
    { total: 1, inReview: 1 },
  ],
  [
    "open with another courier's delivery in review",
    { proofIssue: 'in_review' },
    { total: 1, inReview: 1 },
  ],
])("counts an order that is %s in the day's progress", (_name, values, expectedCounts) => {
  const progress = computeDayProgress([createLocalOrder('a', values)], TODAY, 'America/Lima');
  expect(progress).toEqual({ ...NO_PROGRESS, ...expectedCounts });
});

it("lists as skipped the stops before today's last visit, apart from its own building", () => {
  const orders = [
    ['skipped', {}],
    ['tomorrow', { dueDate: '2027-01-08' }],
    ['otherZone', { zoneId: 'zone-2' }],
    ['inReview', { proofIssue: 'in_review' }],
    ['flat', { customer: { address: 'Av. Lima 1, Dpto. 101' } }],
    [
      'last',
      {
        status: 'delivered',
        statusChangedAt: '2027-01-07T15:00:00Z',
        customer: { address: 'Av. Lima 1, Dpto. 201' },
      },
    ],
    ['next', {}],
    ['urgent', { status: 'delivered', statusChangedAt: '2027-01-07T14:00:00Z' }],
  ].map(([id, values], routeSequence) => createLocalOrder(id, { routeSequence, ...values }));
  const listSkippedIds = (today) =>
    listSkippedOrders(orders, findLastVisitedOrder(orders, today, 'America/Lima'), today).map(
      ({ id }) => id,
    );

  expect(listSkippedIds(TODAY)).toEqual(['skipped']);
  expect(listSkippedIds('2027-01-08')).toEqual([]);
});
