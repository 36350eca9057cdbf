import { getTableName, lt, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/client';
import { auditEntries } from '../database/schema/audit';
import { integrityProgress } from '../database/schema/integrity';
import { statusHistory } from '../database/schema/orders';

// PostgreSQL assigns transaction ids from 3, so both precede every new write in any cluster.
const RESTORED_EARLIER_XID = '1';
export const RESTORED_RECENT_XID = '2';

/**
 * Transaction ids belong to the cluster that assigned them, and may lie in this one's future.
 * Replaces those below a boundary with one constant and the rest with another, and returns the
 * boundary. A reader that had reached the boundary repeats only the recent rows.
 */
export async function renumberTransactionIds(
  transaction: QueryExecutor,
  oldestActiveXid: string,
): Promise<string> {
  const [progress] = await transaction
    .select()
    .from(integrityProgress)
    .where(lt(integrityProgress.nextXid, oldestActiveXid));
  const boundaryXid = progress?.nextXid ?? oldestActiveXid;

  const { rows } = await transaction.execute<{ tableName: string; columnNames: string[] }>(sql`
    select table_name as "tableName", array_agg(column_name::text) as "columnNames"
    from information_schema.columns
    where table_schema = 'public' and udt_name = 'xid8'
    group by table_name`);
  for (const { tableName, columnNames } of rows) {
    const changes = columnNames.map((name) => {
      const column = sql.identifier(name);
      return sql`alter column ${column} type xid8 using (case when ${column} < ${boundaryXid}
        then ${RESTORED_EARLIER_XID} else ${RESTORED_RECENT_XID} end)::xid8`;
    });
    // Unlike UPDATE, a table rewrite leaves no dead rows and is allowed on append-only tables.
    await transaction.execute(
      sql`alter table ${sql.identifier(tableName)} ${sql.join(changes, sql`, `)}`.inlineParams(),
    );
  }
  return boundaryXid;
}

/**
 * Feed consumers hold event ids that were issued after the backup. Continuing from the time in
 * microseconds keeps new ids distinct from those, however often a database is restored.
 */
export async function advanceEventSequences(transaction: QueryExecutor, now: Date): Promise<void> {
  for (const table of [auditEntries, statusHistory]) {
    await transaction.execute(sql`
      select setval(
        pg_get_serial_sequence(${getTableName(table)}, 'id'),
        greatest(max(id), ${now.getTime() * 1000})
      ) from ${table}`);
  }
}
