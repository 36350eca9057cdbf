import { getTableName, sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import { recordAudit } from '../audit/record-audit';
import { getFirstRow, type QueryExecutor } from '../database/client';
import { CURRENT_TRANSACTION_ID } from '../database/column-types';
import { describeError } from '../database/query-error';
import { auditEntries } from '../database/schema/audit';
import { databaseState, instanceMarker } from '../database/schema/operations';
import { orders, statusHistory } from '../database/schema/orders';
import { visits } from '../database/schema/visits';
import type { Clock } from '../dependencies';
import type { ListableStorage } from '../storage/object-storage';
import { replayAccessJournal } from './access-journal';
import { revokeRestoredCredentials, startEpoch } from './start-epoch';

const MARKER_DIRECTORY = 'recovery/markers';

const LOCATION = sql`concat_ws(':',
  (select system_identifier from pg_control_system()),
  (select oid from pg_database where datname = current_database()),
  ${getTableName(instanceMarker)}::regclass::oid)`;
const SERVER_STARTED_AT = sql`pg_postmaster_start_time()::timestamptz(3)`;

interface RecoveryDependencies {
  /** Null for an operator command that has no storage settings. */
  journal: ListableStorage | null;
  clock: Clock;
  logger?: Logger;
}

interface Marker {
  id: string;
  /** Null until the first connection after the migration that added the marker. */
  isSameLocation: boolean | null;
  isCurrent: boolean | null;
}

/** A running server's snapshot, point-in-time recovery and a failover all look like a crash. */
type RecoveryCause = 'dump_restored' | 'crash_recovery' | 'copy_restored';

async function readMarker(executor: QueryExecutor): Promise<Marker | undefined> {
  const { id, location, serverStartedAt } = instanceMarker;
  const isSameLocation = sql<boolean | null>`${location} = ${LOCATION}`;
  const isCurrent = sql<
    boolean | null
  >`${isSameLocation} and ${serverStartedAt} = ${SERVER_STARTED_AT}`;
  const [marker] = await executor.select({ id, isSameLocation, isCurrent }).from(instanceMarker);
  return marker;
}

export async function replaceMarker(transaction: QueryExecutor): Promise<void> {
  await transaction.delete(instanceMarker);
  await transaction
    .insert(instanceMarker)
    .values({ location: LOCATION, serverStartedAt: SERVER_STARTED_AT });
}

async function hasFutureTransactionIds(executor: QueryExecutor): Promise<boolean> {
  const isAhead = sql<boolean>`coalesce(max(${auditEntries.createdXid}) > ${CURRENT_TRANSACTION_ID}, false)`;
  return getFirstRow(await executor.select({ isAhead }).from(auditEntries)).isAhead;
}

/** Returns null when the data provably continues from the state in which `marker` was written. */
async function findRecoveryCause(
  transaction: QueryExecutor,
  marker: Marker | undefined,
  journal: ListableStorage | null,
): Promise<RecoveryCause | null> {
  if (!marker) return 'crash_recovery';
  if (marker.isSameLocation === null) {
    return (await hasFutureTransactionIds(transaction)) ? 'dump_restored' : null;
  }
  if (!marker.isSameLocation) return 'dump_restored';
  // Each restart replaces the marker, so only a copy of a stopped server presents one twice.
  const isFirstRestart = await journal
    ?.createObject(`${MARKER_DIRECTORY}/${marker.id}`, Buffer.from(marker.id))
    .catch(() => false);
  return isFirstRestart ? null : 'copy_restored';
}

/**
 * Starts a new epoch if the database may have lost committed writes. Call it on each new
 * connection: replacing an instance ends its connections, so no write can precede the check.
 */
export async function verifyInstance(
  connection: QueryExecutor,
  { journal, clock, logger }: RecoveryDependencies,
): Promise<void> {
  if ((await readMarker(connection))?.isCurrent) return;
  await connection.transaction(async (transaction) => {
    const { epoch } = getFirstRow(await transaction.select().from(databaseState).for('update'));
    const marker = await readMarker(transaction);
    // Without the journal, a restart is left for the server to judge.
    if (marker?.isCurrent || (marker?.isSameLocation && !journal)) return;
    const cause = await findRecoveryCause(transaction, marker, journal);
    await replaceMarker(transaction);
    if (!cause) return;

    const now = clock.now();
    if (cause === 'dump_restored') {
      // `pg_restore --clean` leaves connections open. Their writes must not straddle the new offset.
      await transaction.execute(
        sql`lock table ${orders}, ${visits}, ${statusHistory}, ${auditEntries} in share mode`,
      );
      await revokeRestoredCredentials(transaction, now);
    }
    await startEpoch(transaction, epoch, now);
    if (journal) {
      await replayAccessJournal(transaction, journal, now).catch((error: unknown) =>
        logger?.error({ error: describeError(error) }, 'Cannot replay the recovery journal'),
      );
    }
    await recordAudit(transaction, null, {
      action: 'database.recovered',
      entityId: epoch,
      at: now,
      details: { cause },
    });
    logger?.warn({ cause }, 'The database may have lost writes; starting a new epoch');
  });
}
