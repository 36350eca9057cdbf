import {
  groupByKey,
  type CycleReport,
  type OrderResult,
  type ResultGroup,
  type ResultTotals,
} from '@constancia/domain';
import { sql, type SQL } from 'drizzle-orm';
import { getFirstRow, type QueryExecutor } from '../database/client';
import { users, zones } from '../database/schema/organization';
import { BILL_COLUMNS, BILL_SOURCE } from './bill-query';

type CountRow = {
  contractorId: string;
  zoneId: string;
  zoneName: string;
  courierId: string;
  courierName: string;
  result: OrderResult;
  dueDate: string;
  orderCount: number;
};

function sumResults(rows: CountRow[]): ResultTotals {
  const totals = {
    total: 0,
    delivered_on_time: 0,
    delivered_late: 0,
    in_review: 0,
    proof_rejected: 0,
    not_delivered: 0,
    open: 0,
    cancelled: 0,
  };
  for (const { result, orderCount } of rows) {
    totals.total += orderCount;
    totals[result] += orderCount;
  }
  return totals;
}

function groupResults(
  rows: CountRow[],
  idField: 'contractorId' | 'zoneId' | 'courierId',
  nameField: 'contractorId' | 'zoneName' | 'courierName',
): ResultGroup[] {
  return [...groupByKey(rows, (row) => row[idField])]
    .map(([id, group]) => ({ id, name: getFirstRow(group)[nameField], totals: sumResults(group) }))
    .sort((left, right) => left.name.localeCompare(right.name) || left.id.localeCompare(right.id));
}

export async function buildCycleReport(
  executor: QueryExecutor,
  cycle: string,
  condition: SQL | undefined,
): Promise<CycleReport> {
  const { contractorId, zoneId, courierId, result, dueDate } = BILL_COLUMNS;
  const { rows } = await executor.execute<CountRow>(sql`
    select counts.*, ${zones.name} as "zoneName", ${users.name} as "courierName"
    from (
      select ${contractorId} as "contractorId", ${zoneId} as "zoneId", ${courierId} as "courierId",
        ${result} as result, ${dueDate} as "dueDate", count(*)::int as "orderCount"
      from ${BILL_SOURCE} where ${condition} group by 1, 2, 3, 4, 5) as counts
    join ${zones} on ${zones.id} = "zoneId"
    join ${users} on ${users.id} = "courierId"
    order by "dueDate"`);
  return {
    cycle,
    firstDueDate: rows.at(0)?.dueDate ?? null,
    lastDueDate: rows.at(-1)?.dueDate ?? null,
    totals: sumResults(rows),
    contractors: groupResults(rows, 'contractorId', 'contractorId'),
    zones: groupResults(rows, 'zoneId', 'zoneName'),
    couriers: groupResults(rows, 'courierId', 'courierName'),
  };
}
