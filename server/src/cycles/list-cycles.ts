import { entityIdSchema, type CycleListQuery, type CyclePage } from '@constancia/domain';
import { isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import { buildZoneCondition, type Caller } from '../auth/caller';
import type { QueryExecutor } from '../database/client';
import { orders } from '../database/schema/orders';
import { zones } from '../database/schema/organization';
import { createPage, decodeCursor } from '../http/cursor';

function selectLastCycle(condition: SQL): SQL {
  return sql`(select max(${orders.cycle}) from ${orders} where ${condition})`;
}

/** Moves from one cycle to the next by an index probe, and so reads none of their orders. */
export async function listCycles(
  executor: QueryExecutor,
  caller: Caller,
  { cursor, limit }: CycleListQuery,
): Promise<CyclePage> {
  const lastId = decodeCursor(cursor, entityIdSchema);
  const { rows } = await executor.execute<{ id: string }>(sql`
    with recursive cycles (id) as (
      select ${selectLastCycle(lastId ? lt(orders.cycle, lastId) : isNotNull(orders.cycle))}
      union all
      select ${selectLastCycle(lt(orders.cycle, sql`cycles.id`))} from cycles where id is not null)
    select id from cycles
    where exists (
      select from ${zones}
      where ${buildZoneCondition(zones.id, caller) ?? sql`true`} and (
        select min(${orders.receiptNumber}) from ${orders}
        where ${orders.cycle} = cycles.id and ${orders.zoneId} = ${zones.id}) is not null
      offset 0)
    limit ${limit + 1}`);
  return createPage(rows, limit, { getItem: (row) => row, getPosition: ({ id }) => id });
}
