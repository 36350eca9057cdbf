import type { ProblemCode } from '../contract/http';
import type { Order, StatusHistoryEntry } from '../model/order';
import type { Visit } from '../model/visit';
import type { AssignedOrder } from './order-assignment';
import type { OrderNotification } from './order-notifications';
import type { Reviewer } from './review-policy';
import { computeProofIssue } from './visit-effect';

/** A write that the business rules refuse. */
export class RuleError extends Error {
  readonly code: ProblemCode;
  readonly visit: Visit | undefined;

  constructor(code: ProblemCode, detail: string, visit?: Visit) {
    super(detail);
    this.code = code;
    this.visit = visit;
  }
}

export interface CommandContext {
  actor: Reviewer & { id: string; role: string };
  now: string;
  timeZone: string;
}

/** `status` is the effective one. */
export type PlannedOrder = AssignedOrder &
  Pick<
    Order,
    | 'id'
    | 'receiptNumber'
    | 'zoneId'
    | 'priority'
    | 'rescheduledTo'
    | 'routeSequence'
    | 'proofIssue'
    | 'qrValue'
    | 'highValue'
    | 'unattendedAllowed'
  > & { customer: { address: string } };

export interface PlannedHistoryEntry extends Pick<
  StatusHistoryEntry,
  'event' | 'status' | 'occurredAt' | 'userId'
> {
  fromCourierId?: string;
  toCourierId?: string;
}

export interface PlannedAuditEvent {
  /** `<entity>.<past participle>`. Every change of a stored visit has a `review.` event. */
  action: string;
  entityId: string;
  details: Record<string, unknown>;
}

/**
 * An order and all of its visits after some commands, with the records that those commands add.
 * A command returns a new plan or throws a `RuleError`. What it leaves unchanged keeps its identity.
 */
export interface OrderPlan {
  order: PlannedOrder;
  visits: Visit[];
  history: PlannedHistoryEntry[];
  notifications: OrderNotification[];
  auditEvents: PlannedAuditEvent[];
}

export function createOrderPlan(order: PlannedOrder, visits: Visit[]): OrderPlan {
  return { order, visits, history: [], notifications: [], auditEvents: [] };
}

export interface PlanStep extends Partial<Omit<OrderPlan, 'order' | 'visits'>> {
  changes?: Partial<PlannedOrder>;
  /** Replaces the visit with the same id, if there is one. */
  visit?: Visit;
}

/** Also derives the order's `proofIssue`, so that no command can leave it stale. */
export function extendPlan(
  plan: OrderPlan,
  { changes, visit, history = [], notifications = [], auditEvents = [] }: PlanStep,
): OrderPlan {
  const { order } = plan;
  const visits = visit ? [...plan.visits.filter(({ id }) => id !== visit.id), visit] : plan.visits;
  const proofIssue = computeProofIssue(changes?.status ?? order.status, visits);
  return {
    order:
      changes || proofIssue !== order.proofIssue ? { ...order, ...changes, proofIssue } : order,
    visits,
    history: plan.history.concat(history),
    notifications: plan.notifications.concat(notifications),
    auditEvents: plan.auditEvents.concat(auditEvents),
  };
}

export function getPlannedVisit({ visits }: OrderPlan, visitId: string): Visit {
  const visit = visits.find(({ id }) => id === visitId);
  if (!visit) throw new RuleError('not_found', `No delivery or incident with visitId=${visitId}`);
  return visit;
}

/** Marks each visit that `isUndone` selects as `reopened`, which no later decision reverses. */
export function undoVisits(plan: OrderPlan, isUndone: (visit: Visit) => boolean): OrderPlan {
  const details = { orderId: plan.order.id, outcomeState: 'reopened' } as const;
  return plan.visits.filter(isUndone).reduce((result, visit) => {
    const isDateSource =
      visit.kind === 'incident' && visit.rescheduledTo === result.order.rescheduledTo;
    return extendPlan(result, {
      changes: isDateSource ? { rescheduledTo: null } : undefined,
      visit: { ...visit, outcomeState: details.outcomeState },
      auditEvents: [{ action: 'review.outcome_changed', entityId: visit.id, details }],
    });
  }, plan);
}
