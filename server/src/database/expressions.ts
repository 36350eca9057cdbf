import { sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';

/** The type parameter makes a missing or misspelled key a compile error. */
export function buildJsonObject<Shape>(fields: Record<keyof Shape, SQLWrapper>): SQL<Shape> {
  const pairs = Object.entries<SQLWrapper>(fields).map(
    ([key, value]) => sql`${sql.raw(`'${key}'`)}, ${value}`,
  );
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** Formats a timestamp as `Date.toISOString` does. */
export function buildIsoString(timestamp: SQLWrapper): SQL<string> {
  return sql`to_char(${timestamp} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export function countWhere(condition: SQLWrapper | undefined): SQL<number> {
  return sql`count(*) filter (where ${condition ?? sql`true`})`.mapWith(Number);
}

/** Like `inArray`, with one parameter for any number of values. */
export function buildAnyCondition(column: Column, values: Iterable<string>): SQL {
  return sql`${column} = any(${sql.param([...new Set(values)])})`;
}
