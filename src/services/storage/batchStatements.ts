import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Queryable } from './localDatabase';

// Keeps a statement far below SQLite's limit of 32,766 parameters.
const MAX_ROWS_PER_STATEMENT = 500;

/** Inserts `rows`, replacing every column of a stored row that has the same `id`. */
export async function upsertRows<Table extends SQLiteTable & { id: SQLiteColumn }>(
  db: Queryable,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const set = Object.fromEntries(
    Object.entries(getTableColumns(table)).map(([key, column]) => [
      key,
      sql`excluded.${sql.identifier(column.name)}`,
    ]),
  );
  for (let offset = 0; offset < rows.length; offset += MAX_ROWS_PER_STATEMENT) {
    await db
      .insert<SQLiteTable>(table)
      .values(rows.slice(offset, offset + MAX_ROWS_PER_STATEMENT))
      .onConflictDoUpdate({ target: table.id, set });
  }
}

/** Like `inArray`, with one parameter for any number of values. */
export function matchAnyValue(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
