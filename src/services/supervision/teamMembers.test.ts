import { expect, it } from 'vitest';
import {
  filterCouriersByName,
  getRouteState,
  listEligibleCouriers,
  listHelpReasons,
  sortCouriersByUrgency,
} from './teamMembers';

// 15:00 in Lima.
const clock = { nowMs: Date.parse('2027-01-07T20:00:00Z'), timeZone: 'America/Lima' };
const ACTIVE_MEMBER = {
  active: true,
  overdueCount: 0,
  remainingCount: 10,
  unsentCount: 0,
  lastContactAt: '2027-01-07T19:55:00Z',
  estimatedFinishAt: '2027-01-08T04:59:00Z',
};
const members = [
  { id: 'ana', name: 'Ana Muñoz', zoneIds: ['lince'], openCount: 30, overdueCount: 0 },
  { id: 'carla', name: 'Carla Rojas', zoneIds: ['lince'], openCount: 1, overdueCount: 0 },
  { id: 'diego', name: 'Diego Muñoz', zoneIds: ['surco'], openCount: 2, overdueCount: 2 },
  { id: 'luis', name: 'Luis Mendoza', zoneIds: ['surco', 'lince'], openCount: 5, overdueCount: 0 },
].map((member) => ({ ...ACTIVE_MEMBER, ...member }));
const listIds = (couriers) => couriers.map(({ id }) => id);

it('searches without accents, with overdue couriers first', () => {
  expect(listIds(sortCouriersByUrgency(filterCouriersByName(members, 'MUNOZ'), clock))).toEqual([
    'diego',
    'ana',
  ]);
});

it("offers the zone's other couriers, least loaded first", () => {
  expect(listIds(listEligibleCouriers(members, [{ courierId: 'carla', zoneId: 'lince' }]))).toEqual(
    ['luis', 'ana'],
  );
});

it('offers only active couriers who work in the zone of every order', () => {
  const orders = ['lince', 'surco'].map((zoneId) => ({ courierId: 'ana', zoneId }));
  const inactiveMember = { ...members[3], id: 'mateo', active: false };
  expect(listIds(listEligibleCouriers([...members, inactiveMember], orders))).toEqual(['luis']);
});

it.each([
  [{}, []],
  [{ lastContactAt: null, unsentCount: null, estimatedFinishAt: null }, []],
  [{ active: false }, ['inactive']],
  [{ lastContactAt: '2027-01-07T18:59:00Z' }, ['no_contact']],
  [{ lastContactAt: '2027-01-07T18:59:00Z', remainingCount: 0 }, []],
  [{ lastContactAt: '2027-01-07T18:59:00Z', lastActivityAt: '2027-01-07T19:30:00Z' }, []],
  [{ unsentCount: 12 }, ['unsent_work']],
  [{ estimatedFinishAt: '2027-01-08T05:00:00Z' }, ['late_finish']],
])('gives a courier with %o the help reasons %o', (values, expectedReasons) => {
  expect(listHelpReasons({ ...ACTIVE_MEMBER, ...values }, clock)).toEqual(expectedReasons);
});

it('lists the couriers who need help before those with overdue orders', () => {
  const team = [
    { id: 'overdue', overdueCount: 9 },
    { id: 'unsent', unsentCount: 3 },
    { id: 'inactive', active: false },
  ].map((member) => ({ ...ACTIVE_MEMBER, ...member }));
  expect(listIds(sortCouriersByUrgency(team, clock))).toEqual(['inactive', 'unsent', 'overdue']);
});

it.each([
  [{ total: 0, pending: 0, enRoute: 0 }, 'no_orders'],
  [{ total: 5, pending: 5, enRoute: 0 }, 'not_started'],
  [{ total: 5, pending: 2, enRoute: 0 }, 'en_route'],
  [{ total: 5, pending: 0, enRoute: 1 }, 'en_route'],
  [{ total: 5, pending: 0, enRoute: 0 }, 'finished'],
])('gives progress=%o the route state %s', (progress, expectedState) => {
  expect(getRouteState(progress)).toBe(expectedState);
});
