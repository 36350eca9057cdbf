import { clientIdSchema, type EventPage, type EventQuery } from '@constancia/domain';
import {
  and,
  gt,
  gte,
  inArray,
  lt,
  lte,
  notInArray,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import { z } from 'zod';
import type { QueryExecutor } from '../database/client';
import { isPastEpoch } from '../database/epoch';
import {
  activeXidsSchema,
  compareXids,
  readSnapshot,
  xidSchema,
  type Snapshot,
} from '../database/snapshot';
import { decodeCursor, encodeCursor } from '../http/cursor';
import { EVENT_SOURCES, type EventRow } from './event-sources';

/**
 * The consumer has every event of the snapshot that `xid` ends. A pass pages through the
 * transactions that the later snapshot `passEnd` adds to it, and has reached `lastRow`.
 */
const positionSchema = z.strictObject({
  epoch: z.uuid(),
  xid: xidSchema,
  activeXids: activeXidsSchema,
  passEnd: z.object({ endXid: xidSchema, activeXids: activeXidsSchema.unwrap() }).optional(),
  /** The transaction of `lastRow`. Defaults to `xid`. */
  lastXid: xidSchema.optional(),
  lastRow: z
    .union([
      z.object({ sourceIndex: z.literal(0), rowId: clientIdSchema }),
      z.object({ sourceIndex: z.int().positive(), rowId: z.int() }),
    ])
    .optional(),
});
type Position = z.infer<typeof positionSchema>;

type FeedRow = EventRow & { sourceIndex: number };
type TransactionFilter = (createdXid: Column) => SQL | undefined;

/** In transaction order. They are separate because an OR of them cannot be read in index order. */
function listPassFilters(
  { xid, activeXids = [] }: Position,
  passEnd: Snapshot,
): TransactionFilter[] {
  const endedXids = activeXids.filter((activeXid) => !passEnd.activeXids.includes(activeXid));
  const matchEnded: TransactionFilter = (createdXid) => inArray(createdXid, endedXids);
  const matchNew: TransactionFilter = (createdXid) =>
    and(
      gte(createdXid, xid),
      lt(createdXid, passEnd.endXid),
      notInArray(createdXid, passEnd.activeXids),
    );
  return endedXids.length > 0 ? [matchEnded, matchNew] : [matchNew];
}

/** Returns the rows after `lastRow` in feed order: all of them, or more than `limit`. */
async function listFeedRows(
  executor: QueryExecutor,
  { xid, lastXid = xid, lastRow }: Position,
  matchTransactions: TransactionFilter,
  { limit, type }: EventQuery,
): Promise<FeedRow[]> {
  const rows: FeedRow[] = [];
  let maxXid: string | undefined;
  for (const [sourceIndex, { table, listRows }] of EVENT_SOURCES.entries()) {
    const { createdXid, id } = table;
    const startCondition =
      lastRow &&
      (sourceIndex === lastRow.sourceIndex
        ? sql`(${createdXid}, ${id}) > (${lastXid}, ${lastRow.rowId})`
        : (sourceIndex < lastRow.sourceIndex ? gt : gte)(createdXid, lastXid));
    const sourceRows = await listRows(executor, {
      where: and(
        startCondition,
        // Of several lower bounds, an index scan can start at any; this one keeps each of them near.
        lastRow && gte(createdXid, lastXid),
        matchTransactions(createdXid),
        maxXid ? lte(createdXid, maxXid) : undefined,
      ),
      orderBy: [createdXid, id],
      limit: limit + 1,
      types: type,
    });
    rows.push(...sourceRows.map((row) => ({ ...row, sourceIndex })));
    // The page ends at or before this row, which bounds the scans of the remaining sources.
    maxXid = sourceRows[limit]?.xid ?? maxXid;
  }
  return rows.toSorted((left, right) => compareXids(left.xid, right.xid));
}

/** A position from a state that this database never had starts again at the first event. */
async function resolvePosition(
  executor: QueryExecutor,
  received: Position | undefined,
  { epoch, endXid }: { epoch: string; endXid: string },
): Promise<Position> {
  const isUsable =
    received &&
    compareXids(received.passEnd?.endXid ?? received.xid, endXid) <= 0 &&
    (received.epoch === epoch || (await isPastEpoch(executor, received.epoch)));
  return isUsable ? received : { epoch, xid: '0' };
}

/** Lists each event exactly once, as soon as its own transaction has committed. */
export async function listEvents(executor: QueryExecutor, query: EventQuery): Promise<EventPage> {
  const { cursor, limit } = query;
  const received = decodeCursor(cursor, positionSchema);
  const { epoch, ...snapshot } = await readSnapshot(executor);
  const position = await resolvePosition(executor, received, { epoch, ...snapshot });
  const { passEnd = snapshot } = position;

  const rows: FeedRow[] = [];
  for (const matchTransactions of listPassFilters(position, passEnd)) {
    if (rows.length > limit) break;
    rows.push(...(await listFeedRows(executor, position, matchTransactions, query)));
  }

  const endRow = rows.length > limit ? rows[limit - 1] : undefined;
  const nextPosition: Position = endRow
    ? {
        ...position,
        epoch,
        passEnd,
        lastXid: endRow.xid,
        lastRow: { sourceIndex: endRow.sourceIndex, rowId: endRow.rowId } as Position['lastRow'],
      }
    : { epoch, xid: passEnd.endXid, activeXids: passEnd.activeXids };
  return {
    items: rows.slice(0, limit).map(({ event }) => event),
    nextCursor: encodeCursor(nextPosition),
    // Events that followed the start of a continued pass belong to the next one.
    hasMore: endRow !== undefined || position.passEnd !== undefined,
    databaseEpoch: epoch,
  };
}
