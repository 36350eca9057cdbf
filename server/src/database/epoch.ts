import { sql } from 'drizzle-orm';
import { getFirstRow, type QueryExecutor } from './client';
import { databaseState } from './schema/operations';

export interface DatabasePosition {
  epoch: string;
  /** Every transaction with a lower id has ended. */
  oldestActiveXid: string;
}

export async function readDatabasePosition(executor: QueryExecutor): Promise<DatabasePosition> {
  return getFirstRow(
    await executor
      .select({
        epoch: databaseState.epoch,
        oldestActiveXid: sql<string>`pg_snapshot_xmin(pg_current_snapshot())`,
      })
      .from(databaseState),
  );
}
