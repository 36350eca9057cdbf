import * as domain from '@constancia/domain';
import { findOrder, type RequestScope } from './server-state';

export function listOrders(
  scope: RequestScope,
  query: Partial<domain.OrderListQuery>,
): domain.Order[] {
  const courierId = scope.actor.role === 'courier' ? scope.actor.id : query.courier;
  const orders = [...scope.state.orders.keys()].flatMap((id) => findOrder(scope, id) ?? []);
  return orders.filter(
    (order) =>
      (!courierId || order.courierId === courierId) &&
      (query.status?.includes(order.status) ?? true) &&
      (query.zone?.includes(order.zoneId) ?? true) &&
      (query.priority?.includes(order.priority) ?? true) &&
      (!query.from || domain.getScheduledDate(order) >= query.from) &&
      (!query.to || domain.getScheduledDate(order) <= query.to) &&
      (!query.overdue || domain.isOverdue(order, scope.today)),
  );
}

type DatedVisit = domain.Visit & domain.ZonedTime & { order: domain.Order };

function listVisits({ state, timeZone }: RequestScope, orders: domain.Order[]): DatedVisit[] {
  const orderIds = new Set(orders.map(({ id }) => id));
  return [...state.visits.values()].flatMap((visit) => {
    const order = state.visitedOrders.get(visit.id);
    if (!order || !orderIds.has(order.id)) return [];
    return { ...visit, ...domain.getZonedTime(domain.getVisitTime(visit), timeZone), order };
  });
}

export function listOrderChanges(
  scope: RequestScope,
  { cursor = '0_', limit }: { cursor?: string; limit: number },
): domain.OrderChanges {
  const { state, actor } = scope;
  const [, index, epoch] = /^(\d+)_(.*)$/.exec(cursor) ?? [];
  if (!index) throw new domain.RuleError('invalid_cursor', `cursor=${cursor} is not a nextCursor`);
  const startIndex = epoch === state.databaseEpoch ? Number(index) : 0;
  const endIndex = Math.min(startIndex + limit, state.changeLog.length);
  const changedIds = new Set(state.changeLog.slice(startIndex, endIndex));
  const orders = [...changedIds].flatMap((id) => findOrder(scope, id) ?? []);
  return {
    items: orders.filter(({ courierId }) => courierId === actor.id),
    removedOrderIds: orders.filter(({ courierId }) => courierId !== actor.id).map(({ id }) => id),
    zones: actor.zones,
    historyEntries: listVisits(scope, orders)
      .filter((visit) => visit.courierId === actor.id && !domain.isOrderHiddenFromCourier(visit))
      .map(({ order: { receiptNumber, zoneName, customer }, ...visit }) => {
        const { name: customerName, address } = customer;
        return { visit, receiptNumber, customerName, address, zoneName };
      }),
    nextCursor: `${endIndex}_${state.databaseEpoch}`,
    hasMore: endIndex < state.changeLog.length,
    databaseEpoch: state.databaseEpoch,
  };
}

export function buildReport(scope: RequestScope, query: domain.ReportQuery): domain.Report {
  const { to = scope.today, from = to, zone } = query;
  const orders = listOrders(scope, { zone });
  const visits = listVisits(scope, orders);
  const undecided = visits.filter(({ reviewState }) => reviewState === 'pending');
  const periodVisits = visits.filter(({ date }) => date >= from && date <= to);
  const deliveries = periodVisits.filter(({ kind }) => kind === 'delivery');
  const incidents = periodVisits.filter((visit) => visit.kind === 'incident');
  const sumZoneProgress = (zoneIds?: string[]): domain.Progress =>
    domain.sumProgress(listOrders(scope, { from, to, zone: zoneIds }));
  return {
    from,
    to,
    progress: sumZoneProgress(zone),
    zones: scope.actor.zones
      .filter(({ id }) => zone?.includes(id) ?? true)
      .map(({ id, name }) => ({ id, name, progress: sumZoneProgress([id]) })),
    overdueCount: listOrders(scope, { zone, overdue: true }).length,
    rejectedProofCount: domain.sumProgress(orders).proofRejected,
    outOfZoneCount: undecided.filter((visit) => 'outOfZone' in visit && visit.outOfZone).length,
    openIncidentCount: undecided.filter(({ kind }) => kind === 'incident').length,
    ...domain.sumDeliveries(
      deliveries.filter(domain.isVisitCounted).map((visit) => ({ ...visit, count: 1 })),
    ),
    incidentsByReason: [...domain.groupByKey(incidents, ({ reason }) => reason)].map(
      ([reason, { length }]) => ({ reason, count: length }),
    ),
  };
}

/** No phone reports its status to this server, so `lastContactAt` and `unsentCount` are null. */
export function listTeam(scope: RequestScope): domain.TeamMember[] {
  const { state, actor, today } = scope;
  const couriers = [...state.users.values()].filter(
    ({ role, zoneIds }) => role === 'courier' && zoneIds.some((id) => actor.zoneIds.includes(id)),
  );
  const allVisits = listVisits(scope, listOrders(scope, {}));
  return couriers.map(({ id, name, zoneIds, dailyGoal }) => {
    const countOpenOrders = (query: Partial<domain.OrderListQuery>): number =>
      listOrders(scope, { ...query, courier: id }).filter(({ status }) =>
        domain.isOpenStatus(status),
      ).length;
    const visits = allVisits.filter(({ courierId }) => courierId === id);
    const counted = visits.filter((visit) => visit.date === today && domain.isVisitCounted(visit));
    const outcomes = { delivered: 0, rejected: 0, rescheduled: 0 };
    for (const visit of counted) outcomes[domain.getVisitOutcome(visit)] += 1;
    const remainingCount = countOpenOrders({ to: today });
    const firstVisitAt = counted.map(domain.getVisitTime).sort()[0] ?? null;
    const pace = { firstVisitAt, visitCount: counted.length, remainingCount };
    return {
      ...{ id, name, zoneIds, dailyGoal, active: true, lastContactAt: null, unsentCount: null },
      ...domain.computeProductivity(outcomes, dailyGoal),
      progress: domain.sumProgress(listOrders(scope, { courier: id, from: today, to: today })),
      openCount: countOpenOrders({}),
      overdueCount: countOpenOrders({ overdue: true }),
      remainingCount,
      estimatedFinishAt: domain.estimateFinishTime(pace, new Date()),
      lastActivityAt: visits.map(domain.getVisitTime).sort().at(-1) ?? null,
    };
  });
}
