import {
  computeCustomerDistanceM,
  foldCaseAndAccents,
  getCoordinates,
  type Coordinates,
  type Order,
} from '@constancia/domain';
import { isDeliverable } from './nextStop';

// Separates the doors of a long street that has no numbers.
const MAX_BUILDING_SIZE_M = 60;
/** The part of an address that names a unit inside the building, such as ", Dpto. 302". */
const UNIT_SUFFIX =
  /[\s,;-]+(?:dpto|dpt|depto|dep|departamento|apto|apt|apartamento|int|interior|of|ofic|oficina|piso|tda|tienda|local|flat|unit|suite)(?:[.\s#-]|(?=\d)).*$/i;
const IGNORED_CHARACTERS = /[\s.,]+/g;

/** One door: the orders that one visit can serve. */
export type RouteStop<Item extends Order> = [Item, ...Item[]];

export function getBuildingAddress(address: string): string {
  const building = address.replace(UNIT_SUFFIX, '');
  // Before the number, such a word is part of the street's name.
  return /\d/.test(building) ? building : address;
}

// Each filter change and delivery groups the whole route again. An entry lives as long as its order.
const buildingKeyByOrder = new WeakMap<Order, string>();

function getBuildingKey(order: Order): string {
  let key = buildingKeyByOrder.get(order);
  if (key === undefined) {
    const address = getBuildingAddress(order.customer.address).replace(IGNORED_CHARACTERS, ' ');
    key = foldCaseAndAccents(address.trim());
    buildingKeyByOrder.set(order, key);
  }
  return key;
}

export function isSameBuilding(left: Order, right: Order): boolean {
  if (getBuildingKey(left) !== getBuildingKey(right) || left.zoneId !== right.zoneId) return false;
  const point = getCoordinates(left.customer);
  return ((point && computeCustomerDistanceM(point, right.customer)) ?? 0) <= MAX_BUILDING_SIZE_M;
}

/** Joins consecutive deliverable orders of one building. Any other order is a stop of its own. */
export function groupIntoStops<Item extends Order>(orders: readonly Item[]): RouteStop<Item>[] {
  const stops: RouteStop<Item>[] = [];
  let openStop: RouteStop<Item> | null = null;
  for (const order of orders) {
    const canJoin = isDeliverable(order);
    if (openStop && canJoin && isSameBuilding(openStop[0], order)) {
      openStop.push(order);
    } else {
      const stop: RouteStop<Item> = [order];
      stops.push(stop);
      openStop = canJoin ? stop : null;
    }
  }
  return stops;
}

/** Leaves out the stops that have no position. */
export function listStopPoints(stops: readonly RouteStop<Order>[]): Coordinates[] {
  return stops.map((stop) => getCoordinates(stop[0].customer)).filter((point) => point !== null);
}
