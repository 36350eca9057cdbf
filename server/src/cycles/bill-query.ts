import {
  getOrderResult,
  isVisitCounted,
  ORDER_STATUSES,
  PROOF_ISSUES,
  REVIEW_STATES,
  type Bill,
  type OrderResult,
  type VisitSnapshot,
} from '@constancia/domain';
import { and, desc, eq, sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import type { QueryExecutor } from '../database/client';
import { buildIsoString } from '../database/expressions';
import { orders } from '../database/schema/orders';
import { customers, users, zones } from '../database/schema/organization';
import { recordRevisions } from '../database/schema/revisions';
import { visits } from '../database/schema/visits';

/** The visit that decides the order's result. An open or a cancelled order has none. */
const visit = new QueryBuilder({ casing: 'snake_case' })
  .select({
    id: visits.id,
    kind: visits.kind,
    courierId: visits.courierId,
    zoneId: visits.zoneId,
    snapshot: visits.snapshot,
    occurredAt: visits.occurredAt,
    businessDate: visits.businessDate,
    onTime: visits.onTime,
    reason: visits.reason,
    outcomeState: visits.outcomeState,
    reviewState: visits.reviewState,
  })
  .from(visits)
  .where(
    and(
      eq(visits.orderId, orders.id),
      sql`case
        when ${orders.status} = 'cancelled' then false
        when ${orders.proofIssue} = 'in_review' then ${visits.kind} = 'delivery'
          and ${visits.outcomeState} = 'not_applied' and ${visits.reviewState} = 'pending'
        when ${orders.status} = 'delivered' then ${visits.kind} = 'delivery'
        when ${orders.status} = 'rejected' then ${visits.outcome} = 'rejected'
      end`,
    ),
  )
  .orderBy(
    desc(sql`${visits.outcomeState} = 'applied'`),
    desc(eq(visits.occurredAt, orders.statusChangedAt)),
    desc(visits.receivedAt),
  )
  .limit(1)
  .as('visit');

/** The FROM clause that `BILL_COLUMNS` need. */
export const BILL_SOURCE = sql`${orders}
  join ${zones} on ${zones.id} = ${orders.zoneId}
  left join lateral ${visit} on true`;

/** Applies `getOrderResult` to every possible input, so that SQL needs no copy of the rule. */
function buildResultTable(): Record<string, OrderResult> {
  const table: Record<string, OrderResult> = {};
  for (const status of ORDER_STATUSES) {
    for (const proofIssue of [null, ...PROOF_ISSUES]) {
      const orderKey = proofIssue ? `${status} ${proofIssue}` : status;
      table[orderKey] = getOrderResult({ status, proofIssue }, undefined);
      for (const reviewState of REVIEW_STATES) {
        const isCounted = isVisitCounted({
          kind: 'delivery',
          outcomeState: 'applied',
          reviewState,
        });
        for (const onTime of [true, false]) {
          const delivery = isCounted ? { reviewState, onTime } : undefined;
          table[`${orderKey} ${reviewState} ${onTime}`] = getOrderResult(
            { status, proofIssue },
            delivery,
          );
        }
      }
    }
  }
  return table;
}

const RESULT = sql<OrderResult>`(${JSON.stringify(buildResultTable())}::jsonb ->> concat_ws(' ',
  ${orders.status}, ${orders.proofIssue},
  case when ${visit.kind} = 'delivery' and ${visit.outcomeState} = 'applied'
    then ${visit.reviewState} || ' ' || ${visit.onTime} end))`;

function selectVisitFact(field: keyof VisitSnapshot, fallback: SQLWrapper): SQL<string> {
  return sql`(case when ${visit.id} is null then ${fallback}
    else ${visit.snapshot} ->> ${sql.raw(`'${field}'`)} end)`;
}

function selectById(column: Column, table: typeof users | typeof customers, id: Column): SQL {
  return sql`(select ${column} from ${table} where ${table.id} = ${id})`;
}

function selectCustomerField(field: 'name' | 'address' | 'accountNumber'): SQL {
  return sql`(case when ${orders.frozenCustomer} is null
    then ${selectById(customers[field], customers, orders.customerId)}
    else ${orders.frozenCustomer} ->> ${sql.raw(`'${field}'`)} end)`;
}

/** A cancelled order stays with the contractor that had the zone at the cancellation. */
const ZONE_CONTRACTOR_ID = sql`coalesce(
  case when ${orders.status} = 'cancelled' and ${zones.revisedAt} >= ${orders.statusChangedAt} then (
    select ${recordRevisions.previousValues} ->> 'contractorId' from ${recordRevisions}
    where ${recordRevisions.entityName} = 'zone' and ${recordRevisions.entityId} = ${zones.id}
      and ${recordRevisions.replacedAt} >= ${orders.statusChangedAt}
      and ${recordRevisions.previousValues} ? 'contractorId'
    order by ${recordRevisions.replacedAt}, ${recordRevisions.id} limit 1) end,
  ${zones.contractorId})`;

/** In the order of the CSV's columns. */
export const BILL_COLUMNS = {
  orderId: orders.id,
  receiptNumber: selectVisitFact('receiptNumber', orders.receiptNumber),
  cycle: orders.cycle,
  result: RESULT,
  dueDate: selectVisitFact('dueDate', sql`to_char(${orders.dueDate}::timestamp, 'YYYY-MM-DD')`),
  customerId: selectVisitFact('customerId', orders.customerId),
  accountNumber: selectVisitFact('accountNumber', selectCustomerField('accountNumber')),
  customerName: selectVisitFact('customerName', selectCustomerField('name')),
  address: selectVisitFact('address', selectCustomerField('address')),
  contractorId: selectVisitFact('contractorId', ZONE_CONTRACTOR_ID),
  zoneId: sql<string>`coalesce(${visit.zoneId}, ${orders.zoneId})`,
  zoneName: selectVisitFact('zoneName', zones.name),
  courierId: sql<string>`coalesce(${visit.courierId}, ${orders.courierId})`,
  courierName: selectVisitFact('courierName', selectById(users.name, users, orders.courierId)),
  visitId: visit.id,
  visitKind: visit.kind,
  visitedAt: buildIsoString(visit.occurredAt),
  visitDate: visit.businessDate,
  incidentReason: visit.reason,
} satisfies Record<keyof Bill, SQLWrapper>;

/** The contractor that an order counts for, in a query that reads `orders` alone. */
export const ORDER_CONTRACTOR_ID = sql<string>`(select ${BILL_COLUMNS.contractorId}
  from ${zones} left join lateral ${visit} on true where ${zones.id} = ${orders.zoneId})`;

/** The select list whose rows are `Bill`s. */
export const BILL_SELECTION = sql.join(
  Object.entries(BILL_COLUMNS).map(([field, column]) => sql`${column} as ${sql.identifier(field)}`),
  sql`, `,
);

/** `condition` must select few orders. They are listed by descending due date. */
export async function listBills(
  executor: QueryExecutor,
  condition: SQL | undefined,
): Promise<Bill[]> {
  const { rows } = await executor.execute<Bill>(sql`
    select ${BILL_SELECTION} from ${BILL_SOURCE} where ${condition}
    order by ${orders.dueDate} desc, ${orders.createdAt} desc, ${orders.id}`);
  return rows;
}
