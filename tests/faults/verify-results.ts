import { computeSha256 } from '../../server/src/checksum';
import { bindQueryRows } from '../../server/src/testing/query-rows';
import type { FinalState, Simulation } from './shared-phone';

/** Maps each requirement to its violations. */
export type Violations = Record<string, string[]>;

// Each write and its audit entries are counted per entity, and the two counts must agree.
const AUDIT_MISMATCH_QUERY = `
  with writes (action, entity_id) as (
    select 'delivery.recorded', id from visits
    union all select 'evidence.uploaded', path from evidence_files
    union all select 'order.reassigned', order_id from status_history where event = 'reassigned'
    union all
    select 'order.route_started', response ->> 'id'
    from idempotency_keys join users on users.id = user_id where role = 'courier'
  )
  select action, entity_id, write_count, audit_count
  from (select action, entity_id, count(*) as write_count from writes group by 1, 2) expected
  full join (
    select action, entity_id, count(*) as audit_count from audit_entries
    where action in (select action from writes) group by 1, 2
  ) actual using (action, entity_id)
  where write_count is distinct from audit_count`;

const INCONSISTENT_ORDER_QUERY = `
  select id from orders
  where (status = 'delivered')::int <> any (array[
    (select count(*) from visits where order_id = orders.id and outcome_state = 'applied'),
    (select count(*) from status_history history
      where order_id = orders.id and history.status = 'delivered')
  ])`;

export async function verifyResults(
  { controlServer, confirmedDeliveries, cluster, faultCounts }: Simulation,
  finalStates: FinalState[],
  contestedOrderIds: Set<string>,
): Promise<Violations> {
  const queryRows = bindQueryRows(() => controlServer.database);
  const visits = await queryRows(
    'select id, order_id, courier_id, outcome_state, review_reasons from visits',
  );
  const orders = await queryRows('select id, courier_id, status, version from orders');
  const files = await queryRows('select path, sha256 from evidence_files');
  const visitById = new Map(visits.map((visit) => [visit.id, visit]));
  const confirmedIds = new Set(confirmedDeliveries.map(({ id }) => id));
  const conflicts = visits.filter((visit) => visit.outcome_state !== 'applied');
  faultCounts.conflictingDeliveries = conflicts.length;

  const recordedSha256ByPath = new Map(files.map(({ path, sha256 }) => [path, sha256]));
  const damagedPaths: string[] = [];
  for (const [path, sha256] of confirmedDeliveries.flatMap((entry) => [...entry.sha256ByPath])) {
    const content = await controlServer.evidenceStorage.readObject(path);
    const isIntact = content && computeSha256(content) === sha256;
    if (!isIntact || recordedSha256ByPath.get(path) !== sha256) damagedPaths.push(path);
  }

  const summarizeOrders = (rows: readonly { id: string; status: string; version: number }[]) =>
    String(rows.map(({ id, status, version }) => `${id}:${status}:${version}`).sort());

  return {
    'no delivery is lost': confirmedDeliveries
      .filter(({ id, orderId, courierId }) => {
        const visit = visitById.get(id);
        return visit?.order_id !== orderId || visit.courier_id !== courierId;
      })
      .map(({ id }) => id),
    'no delivery is duplicated': [
      ...visits.filter(({ id }) => !confirmedIds.has(id)),
      ...(await queryRows(INCONSISTENT_ORDER_QUERY)),
    ].map(({ id }) => id),
    'every evidence checksum is equal': damagedPaths,
    'every write is audited once': (await queryRows(AUDIT_MISMATCH_QUERY)).map((row) =>
      JSON.stringify(row),
    ),
    'only reassigned and rolled-back orders have conflicts': conflicts
      .filter((visit) => !contestedOrderIds.has(visit.order_id))
      .map(
        (visit) =>
          `${visit.id} ${visit.review_reasons} orderVisitCount=${visits.filter(({ order_id }) => order_id === visit.order_id).length}`,
      ),
    'no item stays unsent': finalStates
      .filter(({ pendingCount }) => pendingCount > 0)
      .map(({ courierId }) => courierId),
    'every phone ends equal to the server': finalStates
      .filter(
        (state) =>
          summarizeOrders(state.orders) !==
          summarizeOrders(orders.filter((order) => order.courier_id === state.courierId)),
      )
      .map(({ courierId }) => courierId),
    'no API process exits by itself': cluster.unexpectedExits,
    'every kind of fault took effect': Object.entries(faultCounts)
      .filter(([, count]) => count === 0)
      .map(([name]) => name),
  };
}
