import { gte, or, sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { getFirstRow, type QueryExecutor } from './client';
import { buildAnyCondition } from './expressions';
import { databaseState } from './schema/operations';

/** Keeps two snapshots within a cursor's length. */
export const MAX_ACTIVE_XID_COUNT = 24;

export const xidSchema = z.string().regex(/^(0|[1-9]\d{0,18})$/);
export const activeXidsSchema = z.array(xidSchema).max(MAX_ACTIVE_XID_COUNT).optional();

/** Holds every transaction below `endXid`, except those in `activeXids`. */
export interface Snapshot {
  endXid: string;
  activeXids: string[];
}

/** Read it before the rows: a later reading could hold a transaction that their statement missed. */
export async function readSnapshot(executor: QueryExecutor): Promise<Snapshot & { epoch: string }> {
  const { epoch, endXid, activeXids } = getFirstRow(
    await executor
      .select({
        epoch: databaseState.epoch,
        endXid: sql<string>`offset_transaction_id(pg_snapshot_xmax(pg_current_snapshot()))`,
        activeXids: sql<string[]>`array(
          select offset_transaction_id(xid)::text from pg_snapshot_xip(pg_current_snapshot()) as xid
          order by xid)`,
      })
      .from(databaseState),
  );
  return {
    epoch,
    endXid: activeXids[MAX_ACTIVE_XID_COUNT] ?? endXid,
    activeXids: activeXids.slice(0, MAX_ACTIVE_XID_COUNT),
  };
}

/** Matches the rows whose transaction, in `column`, is not in `snapshot`. */
export function buildAfterSnapshotCondition(column: Column, snapshot: Snapshot): SQL | undefined {
  const { endXid, activeXids } = snapshot;
  return or(
    gte(column, endXid),
    activeXids.length > 0 ? buildAnyCondition(column, activeXids) : undefined,
  );
}

export function compareXids(left: string, right: string): number {
  return Number(BigInt(left) - BigInt(right));
}
