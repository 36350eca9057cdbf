import { isOpenStatus, type ReviewRequest, type Visit } from '@constancia/domain';
import { and, eq } from 'drizzle-orm';
import { recordAudit } from '../audit/record-audit';
import { buildZoneCondition, type Caller } from '../auth/caller';
import { getFirstRow } from '../database/client';
import { visits } from '../database/schema/visits';
import type { AppDependencies } from '../dependencies';
import { ProblemError } from '../http/problem';
import { createNotifications } from '../notifications/create-notifications';
import { publishChanges } from '../notifications/publish-changes';
import { runOrderWrite, updateOrder, type OrderWrite } from '../orders/order-updates';
import { serializeVisit, type VisitRow } from '../visits/serialize-visit';
import { createVisitNotFoundError } from './list-reviews';

/** Gives an open order the outcome of an accepted conflicting visit, and returns the visit's changes. */
async function applyOutcome(write: OrderWrite, visit: VisitRow): Promise<Partial<VisitRow>> {
  const { transaction, order } = write;
  // Reports count applied visits, and an order counts once a day for each courier.
  await transaction
    .update(visits)
    .set({ outcomeState: 'reopened' })
    .where(
      and(
        eq(visits.orderId, order.id),
        eq(visits.courierId, visit.courierId),
        eq(visits.businessDate, visit.businessDate),
        eq(visits.outcomeState, 'applied'),
      ),
    );
  await updateOrder(write, {
    auditAction: 'order.resolved_by_review',
    changes: { status: visit.outcome, rescheduledTo: visit.rescheduledTo ?? order.rescheduledTo },
    history: { event: 'status_changed', occurredAt: visit.occurredAt, userId: visit.courierId },
    notifications: [
      {
        userId: order.courierId,
        content: { event: 'order_resolved_by_review', receiptNumber: order.receiptNumber },
      },
    ],
  });
  return { outcomeState: 'applied', orderVersion: order.version + 1 };
}

async function storeDecision(
  write: OrderWrite,
  { visitId, decision, comment }: ReviewRequest,
): Promise<Visit> {
  const { transaction, caller, order, now } = write;
  const visitCondition = eq(visits.id, visitId);
  const visit = getFirstRow(
    await transaction.select().from(visits).where(visitCondition).for('no key update'),
  );
  if (visit.reviewState !== 'pending') {
    throw new ProblemError(
      'review_already_decided',
      `visitId=${visitId} has reviewState=${visit.reviewState}, expected pending`,
      {
        visit: serializeVisit(visit),
      },
    );
  }

  const appliesOutcome =
    decision === 'accepted' && visit.outcomeState === 'not_applied' && isOpenStatus(order.status);
  const outcomeChanges = appliesOutcome ? await applyOutcome(write, visit) : {};
  const updatedRows = await transaction
    .update(visits)
    .set({
      ...outcomeChanges,
      reviewState: decision,
      reviewComment: comment || null,
      reviewedBy: caller.id,
      reviewedAt: now.toISOString(),
    })
    .where(visitCondition)
    .returning();
  await recordAudit(transaction, caller, {
    action: `review.${decision}`,
    entityId: visitId,
    at: now,
    details: { orderId: order.id, comment },
  });
  if (decision === 'rejected') {
    const content = {
      event: 'visit_rejected',
      receiptNumber: order.receiptNumber,
      comment,
    } as const;
    await createNotifications(
      transaction,
      [{ userId: visit.courierId, orderId: order.id, content }],
      now,
    );
  }
  await publishChanges(transaction, { zoneIds: [visit.zoneId], userIds: [visit.courierId] });
  return serializeVisit(getFirstRow(updatedRows));
}

/** Of two simultaneous decisions, the first to lock the order stands. */
export async function decideReview(
  dependencies: AppDependencies,
  caller: Caller,
  request: ReviewRequest,
): Promise<Visit> {
  const [visit] = await dependencies.database
    .select({ orderId: visits.orderId })
    .from(visits)
    .where(and(eq(visits.id, request.visitId), buildZoneCondition(visits.zoneId, caller)));
  if (!visit) throw createVisitNotFoundError(request.visitId);
  // The visit's zone grants the access, even when the order has since moved to another.
  const reviewer = { ...caller, zoneIds: null };
  return runOrderWrite(dependencies, reviewer, { ...request, ...visit }, (write) =>
    storeDecision(write, request),
  );
}
