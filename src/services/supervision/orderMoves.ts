import type { Order, TeamMember } from '@constancia/domain';

/** The fields of an open order that a move needs, so that whole routes fit in the offline cache. */
export type RouteStop = Pick<
  Order,
  | 'id'
  | 'receiptNumber'
  | 'routeSequence'
  | 'courierId'
  | 'zoneId'
  | 'priority'
  | 'status'
  | 'dueDate'
  | 'rescheduledTo'
> & { address: string };

export function buildRouteStop(order: Order): RouteStop {
  return {
    id: order.id,
    receiptNumber: order.receiptNumber,
    routeSequence: order.routeSequence,
    courierId: order.courierId,
    zoneId: order.zoneId,
    priority: order.priority,
    status: order.status,
    dueDate: order.dueDate,
    rescheduledTo: order.rescheduledTo,
    address: order.customer.address,
  };
}

/** Sorts in walking order, with unnumbered stops last. */
export function sortRouteStops(stops: RouteStop[]): RouteStop[] {
  const getRank = ({ routeSequence }: RouteStop): number =>
    routeSequence ?? Number.MAX_SAFE_INTEGER;
  return [...stops].sort((left, right) => getRank(left) - getRank(right));
}

/** Inclusive bounds on `routeSequence`. */
export interface StopRange {
  first: number;
  last: number;
}

/** Returns null when no stop has a `routeSequence`. */
export function getStopRange(stops: RouteStop[]): StopRange | null {
  const numbers = stops.flatMap(({ routeSequence }) => routeSequence ?? []);
  return numbers.length === 0 ? null : { first: Math.min(...numbers), last: Math.max(...numbers) };
}

export function filterStopsByRange(stops: RouteStop[], { first, last }: StopRange): RouteStop[] {
  return stops.filter(
    ({ routeSequence }) =>
      routeSequence !== null && routeSequence >= first && routeSequence <= last,
  );
}

export interface OrderMove {
  courier: TeamMember;
  stops: RouteStop[];
}

/** Gives each courier one contiguous part of `stops`. Sizes differ by at most 1, and none is 0. */
export function splitStops(stops: RouteStop[], couriers: TeamMember[]): OrderMove[] {
  const partCount = Math.min(stops.length, couriers.length);
  const getStartIndex = (partIndex: number): number =>
    Math.ceil((partIndex * stops.length) / partCount);
  return couriers.slice(0, partCount).map((courier, index) => ({
    courier,
    stops: stops.slice(getStartIndex(index), getStartIndex(index + 1)),
  }));
}
