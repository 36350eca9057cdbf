import { and, eq } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import { computeSha256 } from '../checksum';
import { orders } from '../database/schema/orders';
import { evidenceFiles, visits } from '../database/schema/visits';
import type { AppDependencies } from '../dependencies';
import { ProblemError } from '../http/problem';
import type { ObjectStorage } from '../storage/object-storage';
import { buildVisitAccessCondition } from '../visits/visit-access';

/** Throws rather than return a file that changed after its upload. */
export async function readVerifiedFile(
  storage: ObjectStorage,
  { path, sha256 }: { path: string; sha256: string },
): Promise<Uint8Array<ArrayBuffer>> {
  const content = await storage.readObject(path);
  if (content && computeSha256(content) === sha256) return content;
  throw new Error(`Evidence at path=${path} is missing or differs from sha256=${sha256}`);
}

export async function readEvidence(
  { database, evidenceStorage }: AppDependencies,
  caller: Caller,
  path: string,
): Promise<Uint8Array<ArrayBuffer>> {
  const [file] = await database
    .select({ path: evidenceFiles.path, sha256: evidenceFiles.sha256 })
    .from(evidenceFiles)
    .innerJoin(visits, eq(visits.id, evidenceFiles.visitId))
    .innerJoin(orders, eq(orders.id, visits.orderId))
    .where(and(eq(evidenceFiles.path, path), buildVisitAccessCondition(caller)));
  if (!file) throw new ProblemError('not_found', `No uploaded evidence with path=${path}`);
  return readVerifiedFile(evidenceStorage, file);
}
