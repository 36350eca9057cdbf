import {
  createOrderPlan,
  getEffectiveStatus,
  groupByKey,
  RuleError,
  type BulkWriteResult,
  type CommandContext,
} from '@constancia/domain';
import { eq } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import type { QueryExecutor } from '../database/client';
import { buildAnyCondition } from '../database/expressions';
import { orders } from '../database/schema/orders';
import { customers } from '../database/schema/organization';
import { visits } from '../database/schema/visits';
import { getToday, type AppDependencies } from '../dependencies';
import { runIdempotentWrite, type IdentifiedRequest } from '../http/idempotency';
import { ProblemError } from '../http/problem';
import { serializeVisit } from '../visits/serialize-visit';
import { CUSTOMER_JSON } from './order-expressions';
import { returnDueOrdersToPending } from './return-to-pending';
import type { LockedOrder, OrderRecord, WriteContext } from './store-order-plans';

export type { OrderRecord };

export interface OrderWrite extends WriteContext {
  caller: Caller;
  dependencies: AppDependencies;
  commandContext: CommandContext;
}

export function convertRuleError(error: unknown): never {
  if (!(error instanceof RuleError)) throw error;
  throw new ProblemError(error.code, error.message, { visit: error.visit });
}

/** Runs `operation` in a transaction, once per request id. */
export function runOrderWrite<Result>(
  dependencies: AppDependencies,
  caller: Caller,
  request: IdentifiedRequest,
  operation: (write: OrderWrite) => Promise<Result>,
): Promise<Result> {
  const { database, clock, config } = dependencies;
  return runIdempotentWrite(database, caller, request, (transaction) => {
    const now = clock.now();
    const timeZone = config.BUSINESS_TIME_ZONE;
    const commandContext = { actor: caller, now: now.toISOString(), timeZone };
    return operation({ dependencies, transaction, caller, now, commandContext });
  }).catch(convertRuleError);
}

function selectOrdersWithCustomers(
  transaction: QueryExecutor,
  orderIds: string[],
): Promise<Pick<LockedOrder, 'record' | 'customer'>[]> {
  return transaction
    .select({ record: orders, customer: CUSTOMER_JSON })
    .from(orders)
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .where(buildAnyCondition(orders.id, orderIds));
}

/** Locks in id order, so that two writes to overlapping orders cannot deadlock. */
export async function lockOrders(
  { transaction, dependencies }: OrderWrite,
  orderIds: string[],
): Promise<Map<string, LockedOrder>> {
  const statuses = await transaction
    .select({ status: orders.status, rescheduledTo: orders.rescheduledTo })
    .from(orders)
    .where(buildAnyCondition(orders.id, orderIds))
    .orderBy(orders.id)
    .for('no key update');
  const today = getToday(dependencies);
  if (statuses.some((order) => getEffectiveStatus(order, today) !== order.status)) {
    await returnDueOrdersToPending(transaction, dependencies, ...orderIds);
  }
  const allVisitRows = await transaction
    .select()
    .from(visits)
    .where(buildAnyCondition(visits.orderId, orderIds))
    .orderBy(visits.id)
    .for('no key update');
  const visitRowsByOrderId = groupByKey(allVisitRows, ({ orderId }) => orderId);
  return new Map(
    (await selectOrdersWithCustomers(transaction, orderIds)).map(({ record, customer }) => {
      const visitRows = visitRowsByOrderId.get(record.id) ?? [];
      const plan = createOrderPlan({ ...record, customer }, visitRows.map(serializeVisit));
      return [record.id, { record, customer, visitRows, initialPlan: plan, plan }];
    }),
  );
}

/** Calls `planWrite` once for each distinct id, and reports those for which it throws a refusal. */
export function planBulkWrite(
  ids: string[],
  planWrite: (id: string) => void,
  findReceiptNumber: (id: string) => string | undefined,
): BulkWriteResult {
  const distinctIds = new Set(ids);
  const skipped: BulkWriteResult['skipped'] = [];
  for (const id of distinctIds) {
    try {
      planWrite(id);
    } catch (error) {
      if (!(error instanceof RuleError || error instanceof ProblemError)) throw error;
      const receiptNumber = error.code === 'not_found' ? null : (findReceiptNumber(id) ?? null);
      skipped.push({ id, receiptNumber, cause: error.code });
    }
  }
  return { appliedCount: distinctIds.size - skipped.length, skipped };
}
