import { eq, or, type SQL } from 'drizzle-orm';
import { buildZoneCondition, type Caller } from '../auth/caller';
import { orders } from '../database/schema/orders';
import { visits } from '../database/schema/visits';

/**
 * A visit is readable by its courier, and by the supervisors of the zone where it was made and of
 * its order's current zone. For a query that joins `orders`.
 */
export function buildVisitAccessCondition(caller: Caller): SQL | undefined {
  return caller.role === 'courier'
    ? eq(visits.courierId, caller.id)
    : or(buildZoneCondition(visits.zoneId, caller), buildZoneCondition(orders.zoneId, caller));
}
