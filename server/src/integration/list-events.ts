import { clientIdSchema, type EventPage, type EventQuery } from '@constancia/domain';
import { and, gt, gte, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { RESTORED_RECENT_XID } from '../backup/renumber';
import { getFirstRow, type QueryExecutor } from '../database/client';
import { readDatabasePosition } from '../database/epoch';
import { databaseState } from '../database/schema/operations';
import { decodeCursor, encodeCursor } from '../http/cursor';
import { EVENT_SOURCES, type EventRow } from './event-sources';

/** The first event of transaction `xid`, or with `lastRow`, the event after that one. */
const positionSchema = z.strictObject({
  epoch: z.uuid(),
  xid: z.string().regex(/^(0|[1-9]\d{0,18})$/),
  lastRow: z
    .union([
      z.object({ sourceIndex: z.literal(0), rowId: clientIdSchema }),
      z.object({ sourceIndex: z.int().positive(), rowId: z.int() }),
    ])
    .optional(),
});
type Position = z.infer<typeof positionSchema>;

/** After a restore, resumes at the latest point that the consumer is known to have passed. */
async function resolvePosition(
  executor: QueryExecutor,
  received: Position | undefined,
  epoch: string,
): Promise<Position> {
  if (received?.epoch === epoch) return received;
  const state = getFirstRow(await executor.select().from(databaseState));
  const hasPassedBoundary =
    received?.epoch === state.previousEpoch &&
    state.previousEpochBoundaryXid !== null &&
    BigInt(received.xid) >= BigInt(state.previousEpochBoundaryXid);
  return { epoch, xid: hasPassedBoundary ? RESTORED_RECENT_XID : '0' };
}

/**
 * Lists events by transaction id, and only below the oldest running transaction. Nothing can
 * commit behind the cursor, so each event is listed exactly once.
 */
export async function listEvents(
  executor: QueryExecutor,
  { cursor, limit }: EventQuery,
): Promise<EventPage> {
  const received = decodeCursor(cursor, positionSchema);
  const { epoch, oldestActiveXid } = await readDatabasePosition(executor);
  const { xid, lastRow } = await resolvePosition(executor, received, epoch);

  const rows: (EventRow & { sourceIndex: number })[] = [];
  let endXid = oldestActiveXid;
  for (const [sourceIndex, { table, listRows }] of EVENT_SOURCES.entries()) {
    const { createdXid, id } = table;
    const compareXid = lastRow && sourceIndex < lastRow.sourceIndex ? gt : gte;
    const startCondition =
      sourceIndex === lastRow?.sourceIndex
        ? sql`(${createdXid}, ${id}) > (${xid}, ${lastRow.rowId})`
        : compareXid(createdXid, xid);
    const sourceRows = await listRows(executor, {
      where: and(startCondition, lt(createdXid, endXid)),
      orderBy: [createdXid, id],
      limit: limit + 1,
    });
    rows.push(...sourceRows.map((row) => ({ ...row, sourceIndex })));
    // The page ends at or before this row, which bounds the scans of the remaining sources.
    const overflowRow = sourceRows[limit];
    if (overflowRow) endXid = String(BigInt(overflowRow.xid) + 1n);
  }

  const pageRows = rows
    .toSorted((left, right) => Number(BigInt(left.xid) - BigInt(right.xid)))
    .slice(0, limit);
  const endRow = rows.length > limit ? pageRows.at(-1) : undefined;
  return {
    items: pageRows.map(({ event }) => event),
    nextCursor: encodeCursor({
      epoch,
      xid: endRow?.xid ?? oldestActiveXid,
      lastRow: endRow && { sourceIndex: endRow.sourceIndex, rowId: endRow.rowId },
    }),
    hasMore: endRow !== undefined,
    databaseEpoch: epoch,
  };
}
