import * as domain from '@constancia/domain';
import { canWriteOrder, getOrder, getToday, Refusal, type RequestScope } from './server-state';

/** Includes the orders that have left a courier. */
function listAccessibleOrders(scope: RequestScope): domain.SyncedOrder[] {
  return [...scope.state.orders.values()]
    .filter((order) => canWriteOrder(scope, order))
    .map(({ id }) => getOrder(scope, id));
}

function listOrderVisits({ state }: RequestScope, order: domain.Order): domain.Visit[] {
  return [...state.visits.values()].filter(({ orderId }) => orderId === order.id);
}

export function listOrders(
  scope: RequestScope,
  query: Partial<domain.OrderListQuery>,
): domain.Order[] {
  const courierId = scope.user.role === 'courier' ? scope.user.id : query.courier;
  return listAccessibleOrders(scope).filter(
    (order) =>
      (!courierId || order.courierId === courierId) &&
      (query.status?.includes(order.status) ?? true) &&
      (query.zone?.includes(order.zoneId) ?? true) &&
      (query.priority?.includes(order.priority) ?? true) &&
      (!query.from || domain.getScheduledDate(order) >= query.from) &&
      (!query.to || domain.getScheduledDate(order) <= query.to) &&
      (!query.overdue || domain.isOverdue(order, getToday(scope))),
  );
}

export function listOrderChanges(
  scope: RequestScope,
  { cursor = '0_', limit }: { cursor?: string; limit: number },
): domain.OrderChanges {
  const { state, user } = scope;
  const [, index, epoch] = /^(\d+)_(.*)$/.exec(cursor) ?? [];
  if (!index) throw new Refusal('invalid_cursor', `cursor=${cursor} is not a nextCursor`);
  const startIndex = epoch === state.databaseEpoch ? Number(index) : 0;
  const endIndex = Math.min(startIndex + limit, state.changeLog.length);
  const changedIds = new Set(state.changeLog.slice(startIndex, endIndex));
  const orders = listAccessibleOrders(scope).filter(({ id }) => changedIds.has(id));
  return {
    items: orders.filter(({ courierId }) => courierId === user.id),
    removedOrderIds: orders.filter(({ courierId }) => courierId !== user.id).map(({ id }) => id),
    zones: user.zones,
    historyEntries: orders.flatMap((order) =>
      listOrderVisits(scope, order)
        .filter(({ courierId }) => courierId === user.id)
        .map((visit) => ({
          visit,
          receiptNumber: order.receiptNumber,
          customerName: order.customer.name,
          address: order.customer.address,
          zoneName: order.zoneName,
        })),
    ),
    nextCursor: `${endIndex}_${state.databaseEpoch}`,
    hasMore: endIndex < state.changeLog.length,
    databaseEpoch: state.databaseEpoch,
  };
}

function countByValue<Value>(values: Value[]): Map<Value, number> {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

type DatedVisit = domain.Visit & domain.ZonedTime & { dueDate: string };

function listDatedVisits(scope: RequestScope, zone?: string[]): DatedVisit[] {
  return listOrders(scope, { zone }).flatMap((order) =>
    listOrderVisits(scope, order).map((visit) => ({
      ...visit,
      ...domain.getZonedTime(domain.getVisitTime(visit), scope.user.businessTimeZone),
      dueDate: order.dueDate,
    })),
  );
}

export function buildReport(scope: RequestScope, query: domain.ReportQuery): domain.Report {
  const { to = getToday(scope), from = to, zone } = query;
  const visits = listDatedVisits(scope, zone);
  const undecided = visits.filter(({ reviewState }) => reviewState === 'pending');
  const periodVisits = visits.filter(({ date }) => date >= from && date <= to);
  const deliveries = periodVisits.filter(
    ({ kind, outcomeState }) => kind === 'delivery' && outcomeState === 'applied',
  );
  const hours = countByValue(deliveries.map(({ hour }) => hour));
  const dates = countByValue(deliveries.map(({ date }) => date));
  const reasons = countByValue(
    periodVisits.flatMap((visit) => (visit.kind === 'incident' ? visit.reason : [])),
  );
  return {
    from,
    to,
    progress: domain.sumProgress(listOrders(scope, { from, to, zone })),
    zones: scope.user.zones
      .filter(({ id }) => zone?.includes(id) ?? true)
      .map(({ id, name }) => ({
        id,
        name,
        progress: domain.sumProgress(listOrders(scope, { from, to, zone: [id] })),
      })),
    overdueCount: listOrders(scope, { zone, overdue: true }).length,
    outOfZoneCount: undecided.filter((visit) => 'outOfZone' in visit && visit.outOfZone).length,
    openIncidentCount: undecided.filter(({ kind }) => kind === 'incident').length,
    rejectedProofCount: domain.sumProgress(listOrders(scope, { zone })).proofRejected,
    deliveryCount: deliveries.length,
    onTimeCount: deliveries.filter(({ date, dueDate }) => date <= dueDate).length,
    deliveriesByHour: Array.from(hours, ([hour, count]) => ({ hour, count })),
    deliveriesByDay: Array.from(dates, ([date, count]) => ({ date, count })),
    incidentsByReason: Array.from(reasons, ([reason, count]) => ({ reason, count })),
  };
}

export function listTeam(scope: RequestScope): domain.TeamMember[] {
  const today = getToday(scope);
  const couriers = [...scope.state.users.values()].filter(
    ({ role, zoneIds }) =>
      role === 'courier' && zoneIds.some((zoneId) => scope.user.zoneIds.includes(zoneId)),
  );
  return couriers.map(({ id, name, zoneIds, dailyGoal }) => {
    const orders = listOrders(scope, { courier: id });
    const visits = listDatedVisits(scope)
      .filter(({ courierId }) => courierId === id)
      .map((visit) => ({
        ...visit,
        outcome: domain.getVisitOutcome(visit),
        occurredAt: domain.getVisitTime(visit),
      }));
    const outcomes = domain.countLatestOutcomes(
      visits.filter(({ date, outcomeState }) => date === today && outcomeState === 'applied'),
    );
    const visitTimes = visits.map(({ occurredAt }) => occurredAt);
    return {
      id,
      name,
      zoneIds,
      dailyGoal,
      progress: domain.sumProgress(listOrders(scope, { courier: id, from: today, to: today })),
      openCount: orders.filter(({ status }) => domain.isOpenStatus(status)).length,
      overdueCount: orders.filter((order) => domain.isOverdue(order, today)).length,
      ...domain.computeProductivity(outcomes, dailyGoal),
      active: true,
      lastContactAt: null,
      unsentCount: null,
      remainingCount: 0,
      estimatedFinishAt: null,
      lastActivityAt: visitTimes.sort().at(-1) ?? null,
    };
  });
}
