import * as domain from '@constancia/domain';
import { createHash } from 'node:crypto';
import { findOrder, saveOrder, type RequestScope } from './server-state';

/** Stores the plan that one of the domain's commands returns. */
export function runOrderCommand(
  scope: RequestScope,
  { orderId, isResent }: { orderId: string; isResent?: boolean },
  command: (plan: domain.OrderPlan, order: domain.Order) => domain.OrderPlan,
): domain.Order {
  const { state, now } = scope;
  const order = findOrder(scope, orderId, isResent);
  if (!order) throw new domain.RuleError('not_found', `No order with orderId=${orderId}`);
  const visits = [...state.visits.values()].filter((visit) => visit.orderId === orderId);
  const plan = command(domain.createOrderPlan(order, visits), order);
  for (const visit of plan.visits) state.visits.set(visit.id, visit);
  for (const notification of plan.notifications) {
    const id = `notification-${state.notifications.length + 1}`;
    const text = domain.formatNotification(notification.content, 'en');
    state.notifications.unshift({ ...notification, ...text, id, receivedAt: now, read: false });
  }
  const statusHistory = order.statusHistory.concat(
    plan.history.map((entry) => ({
      ...entry,
      userName: state.users.get(entry.userId ?? '')?.name ?? null,
    })),
  );
  return saveOrder(state, { ...order, ...plan.order, customer: order.customer, statusHistory });
}

export function getVisit({ state, actor }: RequestScope, visitId: string): domain.Visit {
  const visit = state.visits.get(visitId);
  if (!visit) throw new domain.RuleError('not_found', `No visit with visitId=${visitId}`);
  return actor.role === 'courier' ? domain.redactVisitForCourier(visit) : visit;
}

export function recordVisit(scope: RequestScope, request: domain.VisitRequest): void {
  const { state, actor, timeZone } = scope;
  runOrderCommand(scope, request, (plan, order) => {
    domain.assertRescheduleDateValid(request, timeZone);
    const { visit } = domain.evaluateVisit(request, {
      order,
      snapshot: { ...order.customer, dueDate: order.dueDate },
      zone: actor.zones.find(({ id }) => id === order.zoneId),
      courierId: actor.id,
      timeZone,
      deviceTime: null,
      serverTime: new Date(),
      isAssignmentUnknown: !domain.wasEverAssigned(plan.order, actor.id),
    });
    state.visitedOrders.set(visit.id, order);
    return domain.extendPlan(plan, { visit, ...domain.buildVisitStep(order, visit) });
  });
}

export function storeFile(
  { state, actor }: RequestScope,
  path: string,
  content: Uint8Array<ArrayBuffer>,
): domain.EvidenceFile {
  const isListed = [...state.visits.values()].some(
    (visit) => visit.courierId === actor.id && domain.listEvidencePaths(visit).includes(path),
  );
  if (!isListed) throw new domain.RuleError('not_found', `No visit lists path=${path}`);
  if (Buffer.compare(state.files.get(path) ?? content, content) !== 0) {
    throw new domain.RuleError('idempotency_mismatch', `path=${path} holds other content`);
  }
  state.files.set(path, content);
  const sha256 = createHash('sha256').update(content).digest('hex');
  return { path, sha256, byteCount: content.length };
}
