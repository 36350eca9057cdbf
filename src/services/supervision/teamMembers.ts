import { foldCaseAndAccents, splitSearchTerms } from '@constancia/domain';
import type { Order, Profile, Progress, TeamMember } from '@constancia/domain';

export type RouteState = 'no_orders' | 'not_started' | 'en_route' | 'finished';

export function getRouteState({ total, pending, enRoute }: Progress): RouteState {
  if (total === 0) return 'no_orders';
  if (pending === total) return 'not_started';
  return pending + enRoute === 0 ? 'finished' : 'en_route';
}

export function formatZoneNames({ zoneIds }: TeamMember, zones: Profile['zones']): string {
  return zones
    .filter(({ id }) => zoneIds.includes(id))
    .map(({ name }) => name)
    .join(' · ');
}

export function filterCouriersByName(members: TeamMember[], search: string): TeamMember[] {
  const terms = splitSearchTerms(search);
  return members.filter(({ name }) =>
    terms.every((term) => foldCaseAndAccents(name).includes(term)),
  );
}

/** Returns the couriers whose name matches `search`, those with most overdue orders first. */
export function searchCouriers(members: TeamMember[], search: string): TeamMember[] {
  return filterCouriersByName(members, search).sort(
    (left, right) => right.overdueCount - left.overdueCount,
  );
}

/** Returns the other couriers of the order's zone, those with fewest open orders first. */
export function listEligibleCouriers(
  members: TeamMember[],
  order: Pick<Order, 'courierId' | 'zoneId'>,
): TeamMember[] {
  return members
    .filter(({ id, zoneIds }) => id !== order.courierId && zoneIds.includes(order.zoneId))
    .sort((left, right) => left.openCount - right.openCount);
}
