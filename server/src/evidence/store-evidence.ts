import { MAX_EVIDENCE_DELAY_MS, type EvidenceFile } from '@constancia/domain';
import { eq } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import { computeSha256 } from '../checksum';
import { runTransaction } from '../database/client';
import { lostEvidenceFiles } from '../database/schema/operations';
import type { AppDependencies } from '../dependencies';
import { ProblemError } from '../http/problem';
import { clearMissingEvidence } from '../integrity/missing-evidence';
import { publishChanges } from '../notifications/publish-changes';
import { prepareEvidenceStatements } from './evidence-statements';
import { validateEvidence } from './validate-evidence';

/** A visit received more recently cannot be in Review for a missing file. */
const LATE_UPLOAD_DELAY_MS = MAX_EVIDENCE_DELAY_MS / 2;

export type EvidenceRecorder = (
  caller: Caller,
  path: string,
  content: Buffer,
) => Promise<EvidenceFile>;

function assertSameContent({ path, sha256 }: EvidenceFile, storedSha256: string | null): void {
  if (storedSha256 === sha256) return;
  throw new ProblemError(
    'idempotency_mismatch',
    `path=${path} already holds sha256=${storedSha256}`,
  );
}

/** Returns the function that stores a file which a visit of the courier lists, and never replaces one. */
export function createEvidenceRecorder({
  database,
  evidenceStorage,
  clock,
}: AppDependencies): EvidenceRecorder {
  const statements = prepareEvidenceStatements(database);

  return async (caller, path, content) => {
    const visit = await statements.findListingVisit(path, caller.id);
    if (!visit) {
      throw new ProblemError(
        'not_found',
        `No delivery or incident of courierId=${caller.id} lists path=${path}`,
      );
    }
    await validateEvidence(path, content);

    const file = { path, sha256: computeSha256(content), byteCount: content.length };
    if (visit.storedSha256) assertSameContent(file, visit.storedSha256);
    // The file is written before its row, so it can also be left from an interrupted attempt.
    if (!(await evidenceStorage.createObject(path, content))) {
      const storedContent = await evidenceStorage.readObject(path);
      assertSameContent(file, storedContent && computeSha256(storedContent));
    }

    const now = clock.now();
    await (visit.storedSha256
      ? database.delete(lostEvidenceFiles).where(eq(lostEvidenceFiles.path, path))
      : statements.insertFile(file, visit.id, caller, now));
    if (now.getTime() - Date.parse(visit.receivedAt) > LATE_UPLOAD_DELAY_MS) {
      await runTransaction(database, (transaction) =>
        clearMissingEvidence(transaction, visit, now),
      );
    }
    if (visit.reviewState === 'pending')
      await publishChanges(database, { zoneIds: [visit.zoneId] });
    return file;
  };
}
