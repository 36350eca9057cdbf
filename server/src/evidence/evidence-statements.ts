import type { EvidenceFile } from '@constancia/domain';
import { eq, sql } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import type { Database } from '../database/client';
import { auditEntries } from '../database/schema/audit';
import { EVIDENCE_PATHS, evidenceFiles, visits } from '../database/schema/visits';

export type ListingVisit = Pick<
  typeof visits.$inferSelect,
  'id' | 'courierId' | 'zoneId' | 'reviewState' | 'receivedAt'
> & { storedSha256: string | null };

export interface EvidenceStatements {
  findListingVisit(path: string, courierId: string): Promise<ListingVisit | undefined>;
  /** Writes the file's row and its audit entry, unless the row exists. */
  insertFile(file: EvidenceFile, visitId: string, caller: Caller, now: Date): Promise<unknown>;
}

/** Nearly every visit has a file, so these are prepared, and the second is a whole transaction. */
export function prepareEvidenceStatements(database: Database): EvidenceStatements {
  const { id, courierId, zoneId, reviewState, receivedAt } = visits;
  const visitQuery = database
    .select({ id, courierId, zoneId, reviewState, receivedAt, storedSha256: evidenceFiles.sha256 })
    .from(visits)
    .leftJoin(evidenceFiles, eq(evidenceFiles.path, sql.placeholder('path')))
    // A condition on the courier would make the planner scan that courier's whole history.
    .where(sql`${EVIDENCE_PATHS} @> array[${sql.placeholder('path')}]`)
    .prepare('find_listing_visits');

  const file = database.$with('file').as(
    database
      .insert(evidenceFiles)
      .values({
        path: sql.placeholder('path'),
        visitId: sql.placeholder('visitId'),
        sha256: sql.placeholder('sha256'),
        byteCount: sql.placeholder('byteCount'),
        uploadedAt: sql.placeholder('uploadedAt'),
      })
      .onConflictDoNothing()
      .returning(),
  );
  const audit = database.$with('audit', {}).as(sql`
    insert into ${auditEntries} (user_id, device_id, action, entity_id, at, details)
    select ${sql.placeholder('userId')}::text, ${sql.placeholder('deviceId')}::text, 'evidence.uploaded',
      path, uploaded_at, jsonb_build_object('visitId', visit_id, 'sha256', sha256)
    from file`);
  const insertStatement = database
    .with(file, audit)
    .select({ path: file.path })
    .from(file)
    .prepare('insert_evidence_file');

  return {
    findListingVisit: async (path, callerId) =>
      (await visitQuery.execute({ path })).find((visit) => visit.courierId === callerId),
    insertFile: (values, visitId, { id: userId, deviceId }, now) =>
      insertStatement.execute({
        ...values,
        visitId,
        userId,
        deviceId,
        uploadedAt: now.toISOString(),
      }),
  };
}
