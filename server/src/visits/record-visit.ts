import {
  getBusinessDate,
  getEffectiveStatus,
  getRescheduleRange,
  type IncidentRequest,
  type Visit,
  type VisitRequest,
} from '@constancia/domain';
import { eq } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import { visits } from '../database/schema/visits';
import { getToday, type AppDependencies } from '../dependencies';
import { computeRequestHash, createIdReuseError } from '../http/idempotency';
import { ProblemError } from '../http/problem';
import { wasEverAssigned } from '../orders/order-updates';
import { createOrderNotFoundError } from '../orders/read-order';
import { returnDueOrdersToPending } from '../orders/return-to-pending';
import { planVisit, type VisitUpload } from './plan-visit';
import { serializeVisit, type VisitRow } from './serialize-visit';
import { prepareVisitStatements } from './visit-statements';

const MAX_WRITE_ATTEMPTS = 5;

export type VisitRecorder = (
  caller: Caller,
  request: VisitRequest,
  deviceTime: string | null,
) => Promise<Visit>;

function validateRescheduleDate(
  { createdAt, rescheduledTo }: IncidentRequest,
  timeZone: string,
): void {
  const { from, to } = getRescheduleRange(getBusinessDate(createdAt, timeZone));
  if (rescheduledTo === null || (rescheduledTo >= from && rescheduledTo <= to)) return;
  throw new ProblemError(
    'invalid_reschedule_date',
    `rescheduledTo=${rescheduledTo} is outside the range ${from} to ${to}`,
  );
}

/** Returns a stored visit, or throws the 409 that carries it when it conflicted. */
function createResponse(row: VisitRow, conflict: string | null): Visit {
  const visit = serializeVisit(row);
  if (!row.reviewReasons.includes('order_conflict')) return visit;
  const cause = conflict ?? `The ${row.kind} conflicted with orderId=${row.orderId}`;
  throw new ProblemError('order_conflict', `${cause}. It is stored for review as id=${row.id}`, {
    visit,
  });
}

/** Returns the function that stores a delivery or an incident exactly once, conflicting or not. */
export function createVisitRecorder(dependencies: AppDependencies): VisitRecorder {
  const { database, clock, config } = dependencies;
  const statements = prepareVisitStatements(database);

  async function replayVisit({ request, requestHash, courierId }: VisitUpload): Promise<Visit> {
    const [row] = await database.select().from(visits).where(eq(visits.id, request.id));
    if (!row) throw createOrderNotFoundError(request.orderId);
    if (row.requestHash !== requestHash || row.courierId !== courierId)
      throw createIdReuseError(request.id);
    return createResponse(row, null);
  }

  /** Returns null when the order changed after it was read. */
  async function attemptWrite(upload: VisitUpload, deviceId: string | null): Promise<Visit | null> {
    const { request } = upload;
    const order = await statements.findOrder(request.orderId, request.id, upload.courierId);
    if (!order || order.isVisitStored) return replayVisit(upload);
    if (!wasEverAssigned(order, upload.courierId)) throw createOrderNotFoundError(order.id);
    if (request.kind === 'incident') validateRescheduleDate(request, upload.timeZone);
    if (order.status === 'rescheduled') {
      order.status = getEffectiveStatus(order, getToday(dependencies));
      await returnDueOrdersToPending(database, dependencies, order.id);
    }
    const { row, transitions, conflict } = planVisit(upload, order);
    const isStored = await statements.insertVisit(row, transitions, deviceId);
    return isStored ? createResponse(row, conflict) : null;
  }

  return async (caller, request, deviceTime) => {
    const upload: VisitUpload = {
      request,
      requestHash: computeRequestHash(request),
      courierId: caller.id,
      deviceTime,
      serverTime: clock.now(),
      timeZone: config.BUSINESS_TIME_ZONE,
    };
    for (let attempt = 0; attempt < MAX_WRITE_ATTEMPTS; attempt += 1) {
      const visit = await attemptWrite(upload, caller.deviceId);
      if (visit) return visit;
    }
    throw new ProblemError(
      'service_unavailable',
      `orderId=${request.orderId} changed during each of attemptCount=${MAX_WRITE_ATTEMPTS}`,
    );
  };
}
