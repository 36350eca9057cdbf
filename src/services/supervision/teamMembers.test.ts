import { expect, it } from 'vitest';
import { getRouteState, listEligibleCouriers, searchCouriers } from './teamMembers';

const members = [
  { id: 'ana', name: 'Ana Muñoz', zoneIds: ['lince'], openCount: 30, overdueCount: 0 },
  { id: 'carla', name: 'Carla Rojas', zoneIds: ['lince'], openCount: 1, overdueCount: 0 },
  { id: 'diego', name: 'Diego Muñoz', zoneIds: ['surco'], openCount: 2, overdueCount: 2 },
  { id: 'luis', name: 'Luis Mendoza', zoneIds: ['surco', 'lince'], openCount: 5, overdueCount: 0 },
];
const listIds = (couriers) => couriers.map(({ id }) => id);

it('searches without accents, with overdue couriers first', () => {
  expect(listIds(searchCouriers(members, 'MUNOZ'))).toEqual(['diego', 'ana']);
});

it("offers the zone's other couriers, least loaded first", () => {
  expect(listIds(listEligibleCouriers(members, { courierId: 'carla', zoneId: 'lince' }))).toEqual([
    'luis',
    'ana',
  ]);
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
