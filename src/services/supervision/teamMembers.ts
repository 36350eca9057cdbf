import {
  findAssigneeDefect,
  foldCaseAndAccents,
  getBusinessDate,
  splitSearchTerms,
} from '@constancia/domain';
import type { Order, Profile, Progress, TeamMember } from '@constancia/domain';

export type RouteState = 'no_orders' | 'not_started' | 'en_route' | 'finished';

export function getRouteState({ total, pending, enRoute }: Progress): RouteState {
  if (total === 0) return 'no_orders';
  if (pending === total) return 'not_started';
  return pending + enRoute === 0 ? 'finished' : 'en_route';
}

export function formatZoneNames(
  { zoneIds }: { zoneIds: string[] },
  zones: Profile['zones'],
): string {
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

/** Background uploads run every 15 minutes at best, so a shorter silence is normal. */
const MAX_CONTACT_AGE_MS = 60 * 60_000;

/** Most urgent first. */
const HELP_REASONS = ['inactive', 'no_contact', 'unsent_work', 'late_finish'] as const;
export type HelpReason = (typeof HELP_REASONS)[number];

export interface TeamClock {
  nowMs: number;
  timeZone: string;
}

/** A visit that has reached the server is a contact too, also from a phone that reports none. */
export function getLastContactTimeMs({ lastActivityAt, lastContactAt }: TeamMember): number | null {
  const timesMs = [lastActivityAt, lastContactAt].flatMap((time) => (time ? Date.parse(time) : []));
  return timesMs.length > 0 ? Math.max(...timesMs) : null;
}

export function listHelpReasons(member: TeamMember, { nowMs, timeZone }: TeamClock): HelpReason[] {
  const { estimatedFinishAt, remainingCount } = member;
  const contactTimeMs = getLastContactTimeMs(member);
  const hasUnsentWork = (member.unsentCount ?? 0) > 0;
  const isSilent = contactTimeMs !== null && nowMs - contactTimeMs > MAX_CONTACT_AGE_MS;
  const applies: Record<HelpReason, boolean> = {
    inactive: !member.active,
    no_contact: isSilent && (remainingCount > 0 || hasUnsentWork),
    unsent_work: hasUnsentWork,
    late_finish:
      estimatedFinishAt !== null &&
      getBusinessDate(estimatedFinishAt, timeZone) > getBusinessDate(nowMs, timeZone),
  };
  return HELP_REASONS.filter((reason) => applies[reason]);
}

/** Sorts by the most urgent `HelpReason`, and then by descending `overdueCount`. */
export function sortCouriersByUrgency(members: TeamMember[], clock: TeamClock): TeamMember[] {
  return members
    .map((member) => {
      const [reason] = listHelpReasons(member, clock);
      return { member, rank: reason ? HELP_REASONS.indexOf(reason) : HELP_REASONS.length };
    })
    .sort(
      (left, right) =>
        left.rank - right.rank || right.member.overdueCount - left.member.overdueCount,
    )
    .map(({ member }) => member);
}

/** Returns the couriers who can be given all of `orders`, those with fewest open orders first. */
export function listEligibleCouriers(
  members: TeamMember[],
  orders: Pick<Order, 'courierId' | 'zoneId'>[],
): TeamMember[] {
  const holderIds = new Set(orders.map(({ courierId }) => courierId));
  const zoneIds = [...new Set(orders.map(({ zoneId }) => zoneId))];
  const isEligible = (member: TeamMember): boolean =>
    zoneIds.every(
      (zoneId) =>
        findAssigneeDefect({ ...member, role: 'courier' }, { courierId: member.id, zoneId }) ===
        null,
    );
  return members
    .filter((member) => !holderIds.has(member.id) && isEligible(member))
    .sort((left, right) => left.openCount - right.openCount);
}
