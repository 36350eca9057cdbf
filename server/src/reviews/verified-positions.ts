import {
  groupByKey,
  isAnalyst,
  isPositionVerifiable,
  type Order,
  type PositionResetRequest,
} from '@constancia/domain';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import { buildZoneCondition, type Caller } from '../auth/caller';
import { updateRows } from '../database/bulk-write';
import type { QueryExecutor } from '../database/client';
import { buildAnyCondition } from '../database/expressions';
import { orders } from '../database/schema/orders';
import { customers } from '../database/schema/organization';
import { getToday, type AppDependencies } from '../dependencies';
import { ProblemError } from '../http/problem';
import { changeCustomers } from '../orders/customer-orders';
import { runOrderWrite } from '../orders/order-updates';
import { createOrderNotFoundError, readOrder } from '../orders/read-order';
import { insertRevisions } from '../orders/record-revisions';
import { recordAuditEvents, type WriteContext } from '../orders/store-order-plans';
import type { VisitRow } from '../visits/serialize-visit';

export type CustomerRecord = typeof customers.$inferSelect;
type SourceVisit = Pick<VisitRow, 'id' | 'snapshot'>;

const NO_VERIFIED_POSITION = { verifiedLat: null, verifiedLng: null, verifiedVisitId: null };

interface PositionUpdate {
  stored: CustomerRecord;
  changes: Pick<CustomerRecord, keyof typeof NO_VERIFIED_POSITION>;
}

/** A write locks customers before their orders and visits, as an import of customers does. */
export function lockCustomers(
  transaction: QueryExecutor,
  customerIds: string[],
  condition?: SQL,
): Promise<CustomerRecord[]> {
  return transaction
    .select()
    .from(customers)
    .where(and(buildAnyCondition(customers.id, customerIds), condition))
    .orderBy(customers.id)
    .for('no key update');
}

async function storePositionUpdates(
  context: WriteContext,
  updates: PositionUpdate[],
  cause: string,
): Promise<void> {
  const { transaction, now } = context;
  const revisedAt = now.toISOString();
  const rows = updates.map(({ stored, changes }) => ({ id: stored.id, revisedAt, ...changes }));
  const fields = ['revisedAt', ...Object.keys(NO_VERIFIED_POSITION)];
  await changeCustomers(
    transaction,
    rows.map(({ id }) => id),
    () => updateRows(transaction, customers, fields, rows),
  );
  await insertRevisions(transaction, 'customer', updates, now);
  await recordAuditEvents(
    context,
    updates.map(({ stored, changes }) => {
      const isCleared = changes.verifiedVisitId === null;
      const position = isCleared ? stored : changes;
      const { verifiedLat: lat, verifiedLng: lng, verifiedVisitId: visitId } = position;
      return {
        action: isCleared ? 'customer.position_cleared' : 'customer.position_verified',
        entityId: stored.id,
        details: { lat, lng, visitId, cause },
      };
    }),
  );
}

/** Ignores a customer without a verified position. `cause` goes into the audit entry. */
export async function clearVerifiedPositions(
  context: WriteContext,
  customerIds: string[],
  cause: string,
  condition: SQL = isNotNull(customers.verifiedLat),
): Promise<void> {
  if (customerIds.length === 0) return;
  const records = await lockCustomers(context.transaction, customerIds, condition);
  const updates = records.map((stored) => ({ stored, changes: NO_VERIFIED_POSITION }));
  await storePositionUpdates(context, updates, cause);
}

/** Clears each verified position that came from one of `visits`, which are no longer accepted. */
export function withdrawVerifiedPositions(
  context: WriteContext,
  visits: SourceVisit[],
  cause: string,
): Promise<void> {
  return clearVerifiedPositions(
    context,
    visits.map(({ snapshot }) => snapshot.customerId),
    cause,
    buildAnyCondition(
      customers.verifiedVisitId,
      visits.map(({ id }) => id),
    ),
  );
}

/** False when the company has sent another address or other coordinates since the scan. */
function isAddressUnchanged({ snapshot }: SourceVisit, customer: CustomerRecord): boolean {
  const hasSameCoordinates = customer.lat === snapshot.lat && customer.lng === snapshot.lng;
  const hasSameVerifiedPosition =
    customer.verifiedLat === snapshot.lat && customer.verifiedLng === snapshot.lng;
  return customer.address === snapshot.address && (hasSameCoordinates || hasSameVerifiedPosition);
}

/** Gives each customer the most accurate eligible fix of `deliveries`, and returns their count. */
export async function verifyPositions(
  context: WriteContext,
  deliveries: VisitRow[],
  lockedCustomers: CustomerRecord[],
): Promise<number> {
  const candidates = deliveries
    .filter(isPositionVerifiable)
    .sort((left, right) => Number(left.accuracyM) - Number(right.accuracyM));
  const candidatesByCustomerId = groupByKey(candidates, ({ snapshot }) => snapshot.customerId);
  const updates = lockedCustomers.flatMap((stored): PositionUpdate[] => {
    const source = candidatesByCustomerId
      .get(stored.id)
      ?.find((delivery) => isAddressUnchanged(delivery, stored));
    if (!source) return [];
    const { lat: verifiedLat, lng: verifiedLng, id: verifiedVisitId } = source;
    return [{ stored, changes: { verifiedLat, verifiedLng, verifiedVisitId } }];
  });
  await storePositionUpdates(context, updates, 'delivery_accepted');
  return updates.length;
}

export function assertMayChangePositions(caller: Caller): void {
  if (isAnalyst(caller)) return;
  throw new ProblemError(
    'analyst_required',
    `A supervisor with contractorId=${caller.contractorId} cannot change a verified position`,
  );
}

export function resetVerifiedPosition(
  dependencies: AppDependencies,
  caller: Caller,
  request: PositionResetRequest & { orderId: string },
): Promise<Order> {
  const { orderId } = request;
  return runOrderWrite(dependencies, caller, request, async (write) => {
    assertMayChangePositions(caller);
    const [order] = await write.transaction
      .select({ customerId: orders.customerId })
      .from(orders)
      .where(and(eq(orders.id, orderId), buildZoneCondition(orders.zoneId, caller)));
    if (!order) throw createOrderNotFoundError(orderId);
    await clearVerifiedPositions(write, [order.customerId], 'reset');
    return readOrder(write.transaction, orderId, getToday(dependencies));
  });
}
