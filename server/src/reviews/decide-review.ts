import {
  canAcceptTogether,
  getPlannedVisit,
  hasIntegritySignal,
  planDecision,
  planMistakeReport,
  redactVisitForCourier,
  type BulkReviewRequest,
  type BulkWriteResult,
  type MistakeRequest,
  type OrderPlan,
  type ReviewRequest,
  type Visit,
} from '@constancia/domain';
import { and, eq } from 'drizzle-orm';
import { buildZoneCondition, type Caller } from '../auth/caller';
import { getFirstRow } from '../database/client';
import { buildAnyCondition } from '../database/expressions';
import { visits } from '../database/schema/visits';
import type { AppDependencies } from '../dependencies';
import { ProblemError } from '../http/problem';
import { lockOrders, planBulkWrite, runOrderWrite, type OrderWrite } from '../orders/order-updates';
import { storeOrderPlans } from '../orders/store-order-plans';
import { serializeVisit, type VisitRow } from '../visits/serialize-visit';
import { buildSnapshotText } from '../visits/visit-expressions';
import { createVisitNotFoundError } from './list-reviews';
import {
  assertMayChangePositions,
  lockCustomers,
  verifyPositions,
  withdrawVerifiedPositions,
  type CustomerRecord,
} from './verified-positions';

interface LockedVisits {
  /** The requested visits that the caller may change, as they were stored. */
  rowById: Map<string, VisitRow>;
  customers: CustomerRecord[];
  /** Applies `command` to the plan of the visit's order, and returns the visit after it. */
  planCommand(visitId: string, command: (plan: OrderPlan) => OrderPlan): Visit;
  /** Returns the visits that changed. */
  storePlans(): Promise<VisitRow[]>;
}

/** Of two simultaneous decisions, the first to take these locks stands. */
async function lockVisits(write: OrderWrite, visitIds: string[]): Promise<LockedVisits> {
  const { transaction, caller } = write;
  // The visit's zone grants the access, even when the order has since moved to another.
  const accessCondition =
    caller.role === 'courier'
      ? eq(visits.courierId, caller.id)
      : buildZoneCondition(visits.zoneId, caller);
  const references = await transaction
    .select({ id: visits.id, orderId: visits.orderId, customerId: buildSnapshotText('customerId') })
    .from(visits)
    .where(and(buildAnyCondition(visits.id, visitIds), accessCondition));
  const customers = await lockCustomers(
    transaction,
    references.map(({ customerId }) => customerId),
  );
  const lockedOrders = await lockOrders(
    write,
    references.map(({ orderId }) => orderId),
  );
  const rows = references.flatMap(
    ({ id, orderId }) => lockedOrders.get(orderId)?.visitRows.find((row) => row.id === id) ?? [],
  );
  const rowById = new Map(rows.map((row) => [row.id, row]));
  return {
    rowById,
    customers,
    planCommand(visitId, command) {
      const order = lockedOrders.get(rowById.get(visitId)?.orderId ?? '');
      if (!order) throw createVisitNotFoundError(visitId);
      order.plan = command(order.plan);
      return getPlannedVisit(order.plan, visitId);
    },
    storePlans: () => storeOrderPlans(write, [...lockedOrders.values()]),
  };
}

/** Returns the number of addresses that got a verified position. */
async function storeDecisions(
  write: OrderWrite,
  locked: LockedVisits,
  { decision, updateCustomerPosition }: ReviewRequest | BulkReviewRequest,
): Promise<number> {
  const decidedRows = (await locked.storePlans()).filter(({ id }) => locked.rowById.has(id));
  if (decision === 'rejected') {
    await withdrawVerifiedPositions(write, decidedRows, 'delivery_rejected');
  } else if (updateCustomerPosition) {
    assertMayChangePositions(write.caller);
    return verifyPositions(write, decidedRows, locked.customers);
  }
  return 0;
}

export async function decideReview(
  dependencies: AppDependencies,
  caller: Caller,
  request: ReviewRequest,
): Promise<Visit> {
  const { visitId, decision, updateCustomerPosition } = request;
  // The hash of a stored decision includes its orderId.
  const [reference] = await dependencies.database
    .select({ orderId: visits.orderId })
    .from(visits)
    .where(eq(visits.id, visitId));
  return runOrderWrite(dependencies, caller, { ...request, ...reference }, async (write) => {
    const locked = await lockVisits(write, [visitId]);
    const visit = locked.planCommand(visitId, (plan) =>
      planDecision(plan, request, write.commandContext),
    );
    const verifiedCount = await storeDecisions(write, locked, request);
    if (decision === 'accepted' && updateCustomerPosition && verifiedCount === 0) {
      throw new ProblemError(
        'invalid_transition',
        `updateCustomerPosition: visitId=${visitId} is not eligible, or its address has changed since`,
      );
    }
    return visit;
  });
}

export function decideReviews(
  dependencies: AppDependencies,
  caller: Caller,
  request: BulkReviewRequest,
): Promise<BulkWriteResult> {
  return runOrderWrite(dependencies, caller, request, async (write) => {
    const locked = await lockVisits(write, request.visitIds);
    const rows = [...locked.rowById.values()];
    const isMixed = request.decision === 'accepted' && !canAcceptTogether(rows);
    const signalledIds = new Set(rows.filter(hasIntegritySignal).map(({ id }) => id));
    const result = planBulkWrite(
      request.visitIds,
      (visitId) => {
        if (isMixed && signalledIds.has(visitId)) {
          throw new ProblemError(
            'separate_decision_required',
            `visitId=${visitId} has an integrity signal that other visitIds lack`,
          );
        }
        locked.planCommand(visitId, (plan) =>
          planDecision(plan, { ...request, visitId }, write.commandContext),
        );
      },
      (visitId) => locked.rowById.get(visitId)?.snapshot.receiptNumber,
    );
    await storeDecisions(write, locked, request);
    return result;
  });
}

/** Returns the delivery as it is now, also for a repeat, so that a phone stores no stale state. */
export async function reportMistake(
  dependencies: AppDependencies,
  caller: Caller,
  request: MistakeRequest,
): Promise<Visit> {
  const { visitId } = request;
  if (caller.uploadGrant?.isActiveCourier === false) {
    const isAccepted = and(eq(visits.id, visitId), eq(visits.reviewState, 'accepted'));
    if (await dependencies.database.$count(visits, isAccepted)) {
      throw new ProblemError(
        'review_already_decided',
        `visitId=${visitId} has reviewState=accepted`,
      );
    }
  }
  await runOrderWrite(dependencies, caller, request, async (write) => {
    const locked = await lockVisits(write, [visitId]);
    locked.planCommand(visitId, (plan) => planMistakeReport(plan, request, write.commandContext));
    await withdrawVerifiedPositions(write, await locked.storePlans(), 'mistake_reported');
    return null;
  });
  const rows = await dependencies.database.select().from(visits).where(eq(visits.id, visitId));
  return redactVisitForCourier(serializeVisit(getFirstRow(rows)));
}
