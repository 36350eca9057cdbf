import { getTableColumns, is, SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { QueryExecutor } from '../../server/src/database/client';

/** Inserts `rows` in order through one JSON parameter, which has no limit on the row count. */
export async function insertRows<Table extends PgTable>(
  executor: QueryExecutor,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table))
    .filter(([key]) => rows.some((row) => key in row))
    .map(([key, column]) => ({
      key,
      name: toSnakeCase(key),
      defaultValue: is(column.default, SQL) ? null : column.default,
    }));
  const records = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(
      columns.map(({ key, name, defaultValue }) => [name, row[key] ?? defaultValue]),
    ),
  );
  const columnList = sql.join(
    columns.map(({ name }) => sql.identifier(name)),
    sql`, `,
  );
  await executor.execute(sql`
    insert into ${table} (${columnList})
    select ${columnList} from json_populate_recordset(null::${table}, ${JSON.stringify(records)})`);
}
