import type { EvidenceFile } from '@constancia/domain';
import { eq, sql } from 'drizzle-orm';
import { recordAudit } from '../audit/record-audit';
import type { Caller } from '../auth/caller';
import { computeSha256 } from '../checksum';
import { runTransaction } from '../database/client';
import { lostEvidenceFiles } from '../database/schema/operations';
import { EVIDENCE_PATHS, evidenceFiles, visits } from '../database/schema/visits';
import type { AppDependencies } from '../dependencies';
import { ProblemError } from '../http/problem';
import { clearMissingEvidence } from '../integrity/missing-evidence';
import { publishChanges } from '../notifications/publish-changes';
import { validateEvidence } from './validate-evidence';

/** Stores a file that one of the courier's visits lists. A stored file is never replaced. */
export async function storeEvidence(
  { database, evidenceStorage, clock }: AppDependencies,
  caller: Caller,
  path: string,
  content: Buffer,
): Promise<EvidenceFile> {
  const listingVisits = await database
    .select({
      id: visits.id,
      courierId: visits.courierId,
      zoneId: visits.zoneId,
      reviewState: visits.reviewState,
      receivedAt: visits.receivedAt,
      storedSha256: evidenceFiles.sha256,
    })
    .from(visits)
    .leftJoin(evidenceFiles, eq(evidenceFiles.path, path))
    .where(sql`${EVIDENCE_PATHS} @> array[${path}]`);
  // As a SQL condition, this would make the planner scan the courier's whole history.
  const visit = listingVisits.find(({ courierId }) => courierId === caller.id);
  if (!visit)
    throw new ProblemError(
      'not_found',
      `No delivery or incident of courierId=${caller.id} lists path=${path}`,
    );
  await validateEvidence(path, content);

  const file = { path, sha256: computeSha256(content), byteCount: content.length };
  const assertSameContent = (storedSha256: string | null): void => {
    if (storedSha256 === file.sha256) return;
    throw new ProblemError(
      'idempotency_mismatch',
      `path=${path} already holds sha256=${storedSha256}`,
    );
  };
  if (visit.storedSha256) assertSameContent(visit.storedSha256);
  // The file is written before its row, so it can also be left from an interrupted attempt.
  if (!(await evidenceStorage.createObject(path, content))) {
    const storedContent = await evidenceStorage.readObject(path);
    assertSameContent(storedContent && computeSha256(storedContent));
  }

  await runTransaction(database, async (transaction) => {
    const now = clock.now();
    const { rowCount } = await transaction
      .insert(evidenceFiles)
      .values({ ...file, visitId: visit.id, uploadedAt: now.toISOString() })
      .onConflictDoNothing();
    if (rowCount === 0) {
      await transaction.delete(lostEvidenceFiles).where(eq(lostEvidenceFiles.path, path));
      return;
    }
    await recordAudit(transaction, caller, {
      action: 'evidence.uploaded',
      entityId: path,
      at: now,
      details: { visitId: visit.id, sha256: file.sha256 },
    });
    await clearMissingEvidence(transaction, visit, now);
    if (visit.reviewState === 'pending')
      await publishChanges(transaction, { zoneIds: [visit.zoneId] });
  });
  return file;
}
