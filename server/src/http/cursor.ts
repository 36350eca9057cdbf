import type { Page } from '@constancia/domain';
import type { z } from 'zod';
import { ProblemError } from './problem';

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<Position>(
  cursor: string | undefined,
  schema: z.ZodType<Position>,
): Position | undefined {
  if (cursor === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ProblemError('invalid_cursor', 'cursor: Expected a nextCursor from this route');
  }
}

/** Builds a page from up to `limit + 1` rows; the extra row shows that another page exists. */
export function createPage<Row, Item>(
  rows: Row[],
  limit: number,
  { getItem, getPosition }: { getItem: (row: Row) => Item; getPosition: (row: Row) => unknown },
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(getItem),
    nextCursor: lastRow ? encodeCursor(getPosition(lastRow)) : null,
  };
}
