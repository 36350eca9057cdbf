import { and, eq, or, type SQL } from 'drizzle-orm';
import { buildZoneCondition, type Caller } from '../auth/caller';
import { orders } from '../database/schema/orders';
import { visits } from '../database/schema/visits';
import { IS_SNAPSHOT_VISIBLE_TO_COURIER } from './visit-expressions';

/**
 * A visit is readable by its courier, and by the supervisors of the zone where it was made and of
 * its order's current zone. For a query that joins `orders`.
 */
export function buildVisitAccessCondition(caller: Caller): SQL | undefined {
  return caller.role === 'courier'
    ? and(eq(visits.courierId, caller.id), IS_SNAPSHOT_VISIBLE_TO_COURIER)
    : or(buildZoneCondition(visits.zoneId, caller), buildZoneCondition(orders.zoneId, caller));
}
