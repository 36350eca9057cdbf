import { eq, getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { QueryExecutor } from './client';

// These send thousands of rows as one parameter. A parameter for each value would exceed the
// protocol's limit of 65,535, and building such a statement takes longer than running it.

export type TableWithId = PgTable & { id: PgColumn };

function listColumns(
  table: PgTable,
  isIncluded: (field: string) => boolean,
): [field: string, column: Column][] {
  return Object.entries(getTableColumns(table)).filter(([field]) => isIncluded(field));
}

function buildRecordSet(columns: [string, Column][], rows: object[]): SQL {
  const definitions = columns.map(
    ([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`json_to_recordset(${JSON.stringify(rows)}) as input(${sql.join(definitions, sql`, `)})`;
}

/** A field that a row lacks takes its column's default. */
export async function insertRows<Table extends PgTable>(
  executor: QueryExecutor,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = listColumns(table, (field) => rows.some((row) => field in row));
  const names = columns.map(([field]) => sql.identifier(toSnakeCase(field)));
  const values = columns.map(
    ([field, column]) =>
      sql`coalesce(input.${sql.identifier(field)}, ${sql.param(column.default ?? null, column)})`,
  );
  await executor.execute(sql`
    insert into ${table} (${sql.join(names, sql`, `)})
    select ${sql.join(values, sql`, `)} from ${buildRecordSet(columns, rows)}`);
}

/** Sets `fields` in the row with each id. Every row must hold all of `fields`. */
export async function updateRows(
  executor: QueryExecutor,
  table: TableWithId,
  fields: string[],
  rows: { id: string }[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = listColumns(table, (field) => field === 'id' || fields.includes(field));
  await executor
    .update(table)
    .set(Object.fromEntries(fields.map((field) => [field, sql`input.${sql.identifier(field)}`])))
    .from(buildRecordSet(columns, rows))
    .where(eq(table.id, sql`input.id`));
}
