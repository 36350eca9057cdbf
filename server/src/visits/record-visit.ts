import {
  assertRescheduleDateValid,
  buildVisitStep,
  getEffectiveStatus,
  getVisitTime,
  redactVisitForCourier,
  wasEverAssigned,
  type Order,
  type Visit,
  type VisitRequest,
} from '@constancia/domain';
import { eq } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import { visits } from '../database/schema/visits';
import { getToday, type AppDependencies } from '../dependencies';
import { computeRequestHash, createIdReuseError } from '../http/idempotency';
import { ProblemError } from '../http/problem';
import { convertRuleError } from '../orders/order-updates';
import { createOrderNotFoundError, readOrder } from '../orders/read-order';
import { returnDueOrdersToPending } from '../orders/return-to-pending';
import { planVisit, type VisitedOrder, type VisitUpload } from './plan-visit';
import { serializeVisit } from './serialize-visit';
import { buildSnapshot, readVisitFactsAt } from './visit-facts';
import { prepareVisitStatements, type OrderLookup } from './visit-statements';
import { createZoneAreaReader } from './zone-area-cache';

const MAX_WRITE_ATTEMPTS = 5;

export type VisitRecorder = (
  caller: Caller,
  request: VisitRequest,
  deviceTime: string | null,
) => Promise<Visit>;

/** Returns a stored visit, or throws the 409 that carries it when it conflicted. */
function createResponse(storedVisit: Visit, conflict: string | null, order?: Order): Visit {
  const visit = redactVisitForCourier(storedVisit);
  if (!visit.reviewReasons.includes('order_conflict')) return visit;
  const cause = conflict ?? `The ${visit.kind} conflicted with orderId=${visit.orderId}`;
  throw new ProblemError('order_conflict', `${cause}. It is stored for review as id=${visit.id}`, {
    visit,
    order,
  });
}

/** Returns the function that stores a delivery or an incident exactly once, conflicting or not. */
export function createVisitRecorder(dependencies: AppDependencies): VisitRecorder {
  const { database, clock, config } = dependencies;
  const statements = prepareVisitStatements(database);
  const readZoneArea = createZoneAreaReader(database);

  /** With it, the phone names the conflict's cause before its next download. */
  async function findCancelledOrder(visit: Visit): Promise<Order | undefined> {
    if (!visit.reviewReasons.includes('order_conflict')) return undefined;
    const order = await readOrder(database, visit.orderId, getToday(dependencies));
    return order.status === 'cancelled' && order.courierId === visit.courierId ? order : undefined;
  }

  async function replayVisit({ request, requestHash, courierId }: VisitUpload): Promise<Visit> {
    const [row] = await database.select().from(visits).where(eq(visits.id, request.id));
    if (!row) throw createOrderNotFoundError(request.orderId);
    if (row.requestHash !== requestHash || row.courierId !== courierId)
      throw createIdReuseError(request.id);
    const visit = serializeVisit(row);
    return createResponse(visit, null, await findCancelledOrder(visit));
  }

  /** Issues no statement unless one of the facts changed after the visit. */
  async function resolveVisitedOrder(
    { request, courierId }: VisitUpload,
    order: OrderLookup,
  ): Promise<VisitedOrder> {
    // A visit dated before its order must not get the facts of an earlier holder.
    const timeMs = Math.max(Date.parse(getVisitTime(request)), Date.parse(order.createdAt));
    const isRevised = order.revisedAt !== null && Date.parse(order.revisedAt) > timeMs;
    const facts = isRevised
      ? await readVisitFactsAt(
          database,
          { orderId: order.id, courierId },
          new Date(timeMs).toISOString(),
        )
      : order.facts;
    if (order.frozenCustomer && Date.parse(order.statusChangedAt) <= timeMs) {
      facts.customer = order.frozenCustomer;
    }
    const { zoneId, highValue, requiredProof } = facts.order;
    const isSameZone = zoneId === order.facts.order.zoneId;
    const { polygon, geometry } = await readZoneArea(
      zoneId,
      isSameZone ? order.zoneChangeXid : null,
    );
    const snapshot = buildSnapshot(facts);
    return Object.assign(order, { highValue, requiredProof, polygon, geometry, snapshot });
  }

  /** Returns null when the order changed after it was read. */
  async function attemptWrite(upload: VisitUpload, deviceId: string | null): Promise<Visit | null> {
    const { request, courierId } = upload;
    const order = await statements.findOrder(request.orderId, request.id, courierId);
    if (!order || order.isVisitStored) return replayVisit(upload);
    if (!request.isResent && !wasEverAssigned(order, courierId)) {
      throw createOrderNotFoundError(order.id);
    }
    assertRescheduleDateValid(request, upload.timeZone);
    if (
      order.status === 'rescheduled' &&
      getEffectiveStatus(order, getToday(dependencies)) === 'pending'
    ) {
      await returnDueOrdersToPending(database, dependencies, order.id);
      return null;
    }
    const { visit, row, conflict } = planVisit(upload, await resolveVisitedOrder(upload, order));
    const step = buildVisitStep(order, visit);
    const isStored = await statements.insertVisit({ row, order, step, deviceId });
    if (!isStored) return null;
    return createResponse(visit, conflict, await findCancelledOrder(visit));
  }

  return async (caller, request, deviceTime) => {
    const upload: VisitUpload = {
      request,
      requestHash: computeRequestHash(request),
      courierId: caller.id,
      uploadGrant: caller.uploadGrant,
      deviceTime,
      serverTime: clock.now(),
      timeZone: config.BUSINESS_TIME_ZONE,
    };
    for (let attempt = 0; attempt < MAX_WRITE_ATTEMPTS; attempt += 1) {
      const visit = await attemptWrite(upload, caller.deviceId).catch(convertRuleError);
      if (visit) return visit;
    }
    throw new ProblemError(
      'service_unavailable',
      `orderId=${request.orderId} changed during each of attemptCount=${MAX_WRITE_ATTEMPTS}`,
    );
  };
}
