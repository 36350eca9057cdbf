import * as domain from '@constancia/domain';
import { createHash } from 'node:crypto';
import {
  getOrder,
  notifyCourier,
  Refusal,
  runIdempotentWrite,
  saveOrder,
  type RequestScope,
} from './server-state';

function moveOrder(
  { state, user }: RequestScope,
  order: domain.SyncedOrder,
  statuses: domain.OrderStatus[],
  occurredAt: string,
): domain.SyncedOrder {
  const author = { userId: user.id, userName: user.name };
  return saveOrder(state, {
    ...order,
    status: statuses.at(-1) ?? order.status,
    statusChangedAt: occurredAt,
    version: order.version + 1,
    statusHistory: order.statusHistory.concat(
      statuses.map((status) => ({
        event: status === 'pending' ? 'reopened' : 'status_changed',
        status,
        occurredAt,
        ...author,
      })),
    ),
  });
}

function applyVisit(scope: RequestScope, visit: domain.Visit): domain.Visit {
  const order = getOrder(scope, visit.orderId);
  const outcome = domain.getVisitOutcome(visit);
  const statuses = domain.planVisitTransitions(order.status, outcome) ?? [outcome];
  if (visit.kind === 'incident') order.rescheduledTo = visit.rescheduledTo ?? order.rescheduledTo;
  const { version } = moveOrder(scope, order, statuses, domain.getVisitTime(visit));
  return { ...visit, outcomeState: 'applied', orderVersion: version };
}

function holdVisit(visit: domain.Visit, orderVersion: number): domain.Visit {
  return {
    ...visit,
    orderVersion,
    outcomeState: 'not_applied',
    reviewState: 'pending',
    reviewReasons: [...new Set([...visit.reviewReasons, 'order_conflict' as const])],
  };
}

export function changeStatus(
  scope: RequestScope,
  order: domain.SyncedOrder,
  { status, version, occurredAt }: domain.StatusRequest,
): domain.Order {
  const { state, user } = scope;
  const courierId = user.role === 'courier' ? user.id : undefined;
  const conflict = domain.findWriteConflict(order, { courierId, version });
  if (conflict || state.failureMode === 'conflict') {
    const isReadable = !courierId || courierId === order.courierId;
    const detail = conflict ?? 'failureMode=conflict';
    throw new Refusal('order_conflict', detail, isReadable ? { order } : {});
  }
  const needsVisit = status !== 'en_route' && status !== 'pending';
  if (needsVisit || !domain.validateStatusTransition(order.status, status, user.role)) {
    throw new Refusal('invalid_transition', `status=${order.status} cannot become ${status}`);
  }
  if (status === 'en_route') return moveOrder(scope, order, [status], occurredAt);
  const visit = [...state.visits.values()].findLast(
    ({ orderId, outcomeState }) => orderId === order.id && outcomeState === 'applied',
  );
  if (visit) state.visits.set(visit.id, { ...visit, outcomeState: 'reopened' });
  return moveOrder(scope, { ...order, rescheduledTo: null }, [status], occurredAt);
}

export function assignOrder(
  { state }: RequestScope,
  order: domain.SyncedOrder,
  { courierId }: domain.AssignmentRequest,
): domain.Order {
  if (!domain.isOpenStatus(order.status)) {
    throw new Refusal('invalid_transition', `status=${order.status} cannot be reassigned`);
  }
  if (courierId === order.courierId) return order;
  const courier = state.users.get(courierId);
  if (courier?.role !== 'courier' || !courier.zoneIds.includes(order.zoneId)) {
    throw new Refusal('courier_not_eligible', `courierId=${courierId} lacks the order's zone`);
  }
  const { receiptNumber, customer } = order;
  const saved = saveOrder(state, { ...order, courierId, version: order.version + 1 });
  state.formerAssignments.add(`${order.id}/${order.courierId}`);
  notifyCourier(state, order, { event: 'order_unassigned', receiptNumber });
  notifyCourier(state, saved, {
    event: 'order_assigned',
    receiptNumber,
    address: customer.address,
  });
  return saved;
}

export function changePriority(
  { state }: RequestScope,
  order: domain.SyncedOrder,
  { priority }: domain.PriorityRequest,
): domain.Order {
  const { receiptNumber } = order;
  notifyCourier(state, order, { event: 'priority_changed', receiptNumber, priority });
  return saveOrder(state, { ...order, priority });
}

function getVisit({ state }: RequestScope, visitId: string): domain.Visit {
  const visit = state.visits.get(visitId);
  if (!visit) throw new Refusal('not_found', `No visit with visitId=${visitId}`);
  return visit;
}

export function recordVisit(
  scope: RequestScope,
  request: domain.DeliveryRequest | domain.IncidentRequest,
): domain.Visit {
  const { state, user } = scope;
  runIdempotentWrite(state, request, () => {
    const order = getOrder(scope, request.orderId);
    const zone = user.zones.find(({ id }) => id === order.zoneId);
    const { visit } = domain.evaluateVisit(
      'scannedValue' in request
        ? { kind: 'delivery', ...request }
        : { kind: 'incident', ...request },
      {
        order,
        snapshot: { ...order.customer, dueDate: order.dueDate },
        zone,
        courierId: user.id,
        timeZone: user.businessTimeZone,
        deviceTime: null,
        serverTime: new Date(),
      },
    );
    const isHeld = state.failureMode === 'conflict' || visit.outcomeState !== 'applied';
    state.visits.set(visit.id, isHeld ? holdVisit(visit, order.version) : applyVisit(scope, visit));
  });
  const visit = getVisit(scope, request.id);
  if (!visit.reviewReasons.includes('order_conflict')) return visit;
  throw new Refusal('order_conflict', `id=${visit.id} is stored for review`, { visit });
}

export function storeFile(
  { state, user }: RequestScope,
  path: string,
  content: Uint8Array<ArrayBuffer>,
): domain.EvidenceFile {
  const isListed = [...state.visits.values()].some(
    (visit) => visit.courierId === user.id && domain.listEvidencePaths(visit).includes(path),
  );
  if (!isListed) throw new Refusal('not_found', `No visit lists path=${path}`);
  if (Buffer.compare(state.files.get(path) ?? content, content) !== 0) {
    throw new Refusal('idempotency_mismatch', `path=${path} holds other content`);
  }
  state.files.set(path, content);
  const sha256 = createHash('sha256').update(content).digest('hex');
  return { path, sha256, byteCount: content.length };
}

export function decideReview(scope: RequestScope, request: domain.ReviewRequest): domain.Visit {
  return runIdempotentWrite(scope.state, request, () => {
    const visit = getVisit(scope, request.visitId);
    const isOpen = domain.isOpenStatus(getOrder(scope, visit.orderId).status);
    if (visit.reviewState !== 'pending') {
      throw new Refusal('review_already_decided', `reviewState=${visit.reviewState}`, { visit });
    }
    const isApplied = request.decision === 'accepted' && visit.outcomeState === 'not_applied';
    const decided = {
      ...(isApplied && isOpen ? applyVisit(scope, visit) : visit),
      reviewState: request.decision,
      reviewComment: request.comment || null,
      reviewedAt: new Date().toISOString(),
    };
    scope.state.visits.set(visit.id, decided);
    scope.state.changeLog.push(visit.orderId);
    return decided;
  });
}
