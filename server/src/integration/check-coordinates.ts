import {
  groupByKey,
  MAX_ZONE_DISTANCE_M,
  type CoordinateDefect,
  type Coordinates,
  type CoordinateWarning,
} from '@constancia/domain';
import { getFirstRow } from '../database/client';

/** A customer that has coordinates. `index` is that of the batch item that concerns it. */
export interface CheckedCustomer extends Coordinates {
  index: number;
  id: string;
  zoneId: string;
  defect: CoordinateDefect | null;
}

const LIKELY_CAUSES: Record<CoordinateDefect, string> = {
  zero_coordinates: '0,0 probably stands for missing coordinates',
  lat_lng_exchanged: 'latitude and longitude are probably exchanged',
  sign_inverted: 'a sign is probably wrong',
  far_from_zone: `they are over ${MAX_ZONE_DISTANCE_M / 1000} km outside the zone, so they or zoneId are probably wrong`,
};

export function listCoordinateWarnings(checkedCustomers: CheckedCustomer[]): CoordinateWarning[] {
  return checkedCustomers.flatMap(({ index, id, zoneId, lat, lng, defect }) => {
    if (!defect) return [];
    const message = `Discarded lat=${lat}, lng=${lng} for zoneId=${zoneId}: ${LIKELY_CAUSES[defect]}`;
    return { index, id, cause: defect, message };
  });
}

/** Returns the customers with exchanged coordinates when they are the majority, and otherwise none. */
function listExchangedMajority(checkedCustomers: CheckedCustomer[]): CheckedCustomer[] {
  const located = checkedCustomers.filter(({ defect }) => defect !== 'zero_coordinates');
  const exchanged = located.filter(({ defect }) => defect === 'lat_lng_exchanged');
  return exchanged.length * 2 > located.length ? exchanged : [];
}

/** Returns an error for each zone where the exchange is systematic, and not one customer's. */
export function listAxisOrderErrors(
  checkedCustomers: CheckedCustomer[],
): { index: number; cause: string }[] {
  const minCustomerCount = listExchangedMajority(checkedCustomers).length > 0 ? 1 : 2;
  return [...groupByKey(checkedCustomers, ({ zoneId }) => zoneId)].flatMap(([zoneId, group]) => {
    const exchanged = listExchangedMajority(group);
    if (exchanged.length < minCustomerCount) return [];
    const { index, id } = getFirstRow(exchanged);
    const cause =
      `Latitude and longitude are exchanged in zoneId=${zoneId} or in its customers ` +
      `(customerCount=${exchanged.length}, such as id=${id}). ` +
      'A polygon takes [lat, lng] and a geometry [lng, lat]. ' +
      'To correct both, first send the customers with lat and lng null.';
    return { index, cause };
  });
}

/** Returns why a zone's new area contradicts most of its stored customers, or null. */
export function findAreaDefect(checkedCustomers: CheckedCustomer[]): string | null {
  const [axisOrderError] = listAxisOrderErrors(checkedCustomers);
  if (axisOrderError) return axisOrderError.cause;
  const distantCount = checkedCustomers.filter(({ defect }) => defect).length;
  if (distantCount * 2 <= checkedCustomers.length) return null;
  return (
    `The area is over ${MAX_ZONE_DISTANCE_M / 1000} km from most of its customers (customerCount=${distantCount}). ` +
    'If it is correct, first move them to another zone or send them with lat and lng null.'
  );
}
