import { MAX_EVIDENCE_DELAY_MS, planEvidenceUpdate } from '@constancia/domain';
import { and, eq, gt, lte, min, sql } from 'drizzle-orm';
import { recordAudit } from '../audit/record-audit';
import { runExclusively } from '../database/advisory-lock';
import { getFirstRow, runTransaction, type QueryExecutor } from '../database/client';
import { evidenceCheckProgress } from '../database/schema/integrity';
import { EVIDENCE_PATHS, evidenceFiles, visits } from '../database/schema/visits';
import type { AppDependencies } from '../dependencies';
import { publishChanges } from '../notifications/publish-changes';

/** One query covers the visits received within this period. */
const BATCH_PERIOD_MS = 6 * 3_600_000;
/** Allows for the clocks of the process that flags a visit and the one that receives its file. */
const CLOCK_TOLERANCE_MS = 3_600_000;

// Literal values, so that the planner can match the partial index.
const DECLARES_FILES = sql`(${visits.photoPaths} <> '{}' or ${visits.signaturePath} is not null)`;
const LACKS_FILE = sql`exists (select from unnest(${EVIDENCE_PATHS}) as declared_path
  where not exists (select from ${evidenceFiles} where ${evidenceFiles.path} = declared_path))`;

async function updateEvidenceReason(
  transaction: QueryExecutor,
  visitId: string,
  { isMissing, now }: { isMissing: boolean; now: Date },
): Promise<void> {
  const condition = eq(visits.id, visitId);
  // FOR UPDATE waits for a transaction that is storing one of the visit's files.
  const lockStrength = isMissing ? 'update' : 'no key update';
  const visit = getFirstRow(
    await transaction.select().from(visits).where(condition).for(lockStrength),
  );
  const changes = planEvidenceUpdate(visit, isMissing);
  if (!changes) return;
  const lacksFile = (await transaction.$count(visits, and(condition, LACKS_FILE))) > 0;
  if (lacksFile !== isMissing) return;
  await transaction.update(visits).set(changes).where(condition);
  await recordAudit(transaction, null, {
    action: 'review.evidence_changed',
    entityId: visitId,
    at: now,
    details: { orderId: visit.orderId, ...changes },
  });
  await publishChanges(transaction, { zoneIds: [visit.zoneId], userIds: [visit.courierId] });
}

/** Call it in the transaction that stored a file. For a recent visit it issues no statement. */
export async function clearMissingEvidence(
  transaction: QueryExecutor,
  visit: { id: string; receivedAt: string },
  now: Date,
): Promise<void> {
  const delayMs = now.getTime() - Date.parse(visit.receivedAt);
  if (delayMs < MAX_EVIDENCE_DELAY_MS - CLOCK_TOLERANCE_MS) return;
  await updateEvidenceReason(transaction, visit.id, { isMissing: false, now });
}

/** Checks each visit once, `MAX_EVIDENCE_DELAY_MS` after the server received it. */
export async function flagMissingEvidence(
  { database, clock }: Pick<AppDependencies, 'database' | 'clock'>,
  signal?: AbortSignal,
): Promise<void> {
  await runExclusively(database, 'constancia_missing_evidence', async () => {
    const now = clock.now();
    const deadlineMs = now.getTime() - MAX_EVIDENCE_DELAY_MS;
    for (;;) {
      signal?.throwIfAborted();
      const [progress] = await database.select().from(evidenceCheckProgress);
      const isUnchecked = and(
        DECLARES_FILES,
        progress && gt(visits.receivedAt, progress.checkedUntil),
      );
      const { receivedAt } = getFirstRow(
        await database
          .select({ receivedAt: min(visits.receivedAt) })
          .from(visits)
          .where(isUnchecked),
      );
      if (!receivedAt || Date.parse(receivedAt) > deadlineMs) return;
      const batchEndMs = Math.min(Date.parse(receivedAt) + BATCH_PERIOD_MS, deadlineMs);
      const checkedUntil = new Date(batchEndMs).toISOString();
      const incompleteVisits = await database
        .select({ id: visits.id })
        .from(visits)
        .where(and(isUnchecked, lte(visits.receivedAt, checkedUntil), LACKS_FILE));
      for (const { id } of incompleteVisits) {
        await runTransaction(database, (transaction) =>
          updateEvidenceReason(transaction, id, { isMissing: true, now }),
        );
      }
      await database
        .insert(evidenceCheckProgress)
        .values({ checkedUntil })
        .onConflictDoUpdate({ target: evidenceCheckProgress.singleton, set: { checkedUntil } });
    }
  });
}
