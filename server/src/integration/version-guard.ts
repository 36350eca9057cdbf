import type { OrderItem } from '@constancia/domain';
import { and, eq, max } from 'drizzle-orm';
import { listLostPeriods } from '../database/epoch';
import { buildAnyCondition } from '../database/expressions';
import { statusHistory } from '../database/schema/orders';
import type { OrderRecord } from '../orders/order-updates';
import type { Batch } from './batch';

/** True when the sender has seen the latest change of `field`, which supervisors also change. */
export type VersionGuard = (
  item: OrderItem,
  stored: OrderRecord,
  field: 'courierId' | 'priority',
) => boolean;

function getVersionTimeMs({ updatedAt }: Pick<OrderItem, 'updatedAt'>): number {
  return Date.parse(updatedAt ?? '');
}

/**
 * A reassignment that is resent after a restore is dated just after the version that it names, so
 * that the next resent one can follow it, and an earlier one cannot.
 */
export function getReassignmentTime(item: OrderItem, stored: OrderRecord, now: string): string {
  const versionTimeMs = getVersionTimeMs(item);
  return versionTimeMs === getVersionTimeMs(stored)
    ? now
    : new Date(versionTimeMs + 1).toISOString();
}

/** The guard also accepts an `updatedAt` that a restore lost, unless the field has changed since. */
export async function createVersionGuard({
  transaction,
  entries,
}: Batch<OrderItem>): Promise<VersionGuard> {
  const lostPeriods = await listLostPeriods(transaction);
  const isLost = (timeMs: number): boolean =>
    lostPeriods.some(
      ({ lastWriteAt, endedAt }) =>
        Date.parse(lastWriteAt) < timeMs && timeMs <= Date.parse(endedAt),
    );
  const resentIds = entries
    .filter(({ item }) => isLost(getVersionTimeMs(item)))
    .map(({ item }) => item.id);
  const rows = await transaction
    .select({ orderId: statusHistory.orderId, occurredAt: max(statusHistory.occurredAt) })
    .from(statusHistory)
    .where(
      and(
        buildAnyCondition(statusHistory.orderId, resentIds),
        eq(statusHistory.event, 'reassigned'),
      ),
    )
    .groupBy(statusHistory.orderId);
  const reassignedAtById = new Map(rows.map(({ orderId, occurredAt }) => [orderId, occurredAt]));

  return (item, stored, field) => {
    const versionTimeMs = getVersionTimeMs(item);
    if (versionTimeMs === getVersionTimeMs(stored)) return true;
    if (!isLost(versionTimeMs)) return false;
    // A priority has no history, so any write since the order's creation may have changed it.
    const lastWriteAt = stored.updatedAt === stored.createdAt ? null : stored.updatedAt;
    const changedAt = field === 'courierId' ? reassignedAtById.get(item.id) : lastWriteAt;
    return !changedAt || Date.parse(changedAt) <= versionTimeMs;
  };
}
