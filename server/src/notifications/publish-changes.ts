import type { QueryExecutor } from '../database/client';
import { publishEvents } from './events';

/** Asks the users' phones, and those of the zones' supervisors, to refresh. */
export function publishChanges(
  executor: QueryExecutor,
  { zoneIds = [], userIds = [] }: { zoneIds?: string[]; userIds?: string[] },
): Promise<void> {
  return publishEvents(executor, [
    ...[...new Set(zoneIds)].map((zoneId) => ({ type: 'zone_changed' as const, zoneId })),
    ...[...new Set(userIds)].map((userId) => ({ type: 'user_changed' as const, userId })),
  ]);
}

export function publishOrderChanges(
  executor: QueryExecutor,
  changedOrders: { zoneId: string; courierId: string }[],
): Promise<void> {
  return publishChanges(executor, {
    zoneIds: changedOrders.map(({ zoneId }) => zoneId),
    userIds: changedOrders.map(({ courierId }) => courierId),
  });
}
