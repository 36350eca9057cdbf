import { eq, sql } from 'drizzle-orm';
import { getFirstRow, type QueryExecutor } from './client';
import { databaseState, pastEpochs } from './schema/operations';

export interface DatabasePosition {
  epoch: string;
  /** Every transaction with a lower id has ended. */
  oldestActiveXid: string;
}

/** The writes made after `lastWriteAt` and up to `endedAt`, if any, are not in the database. */
export interface LostPeriod {
  lastWriteAt: string;
  endedAt: string;
}

export async function readDatabasePosition(executor: QueryExecutor): Promise<DatabasePosition> {
  return getFirstRow(
    await executor
      .select({
        epoch: databaseState.epoch,
        oldestActiveXid: sql<string>`offset_transaction_id(pg_snapshot_xmin(pg_current_snapshot()))`,
      })
      .from(databaseState),
  );
}

/** True when the data descends from `epoch`, whose transaction ids then keep their meaning. */
export async function isPastEpoch(executor: QueryExecutor, epoch: string): Promise<boolean> {
  return (await executor.$count(pastEpochs, eq(pastEpochs.epoch, epoch))) > 0;
}

export function listLostPeriods(executor: QueryExecutor): Promise<LostPeriod[]> {
  const { lastWriteAt, endedAt } = pastEpochs;
  return executor.select({ lastWriteAt, endedAt }).from(pastEpochs);
}
