import { expect, it } from 'vitest';
import { computeDayProgress } from './dayProgress';
import { createLocalOrder, TODAY } from './testing/localOrderFixture';

const LIMA_MIDNIGHT = '2027-01-07T05:00:00Z';
const NO_PROGRESS = {
  total: 0,
  delivered: 0,
  rejected: 0,
  rescheduled: 0,
  remaining: 0,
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
])("counts an order that is %s in the day's progress", (_name, values, expectedCounts) => {
  const progress = computeDayProgress([createLocalOrder('a', values)], TODAY, 'America/Lima');
  expect(progress).toEqual({ ...NO_PROGRESS, ...expectedCounts });
});
