import type { CertifiedVisit } from '@constancia/domain';
import { sql } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import { computeSha256 } from '../checksum';
import type { QueryExecutor } from '../database/client';
import { visits } from '../database/schema/visits';
import { serializeVisit } from '../visits/serialize-visit';
import { listReadableVisits } from './list-readable-visits';

/** Derived from the id alone, so that a visit resent after a restore keeps its reference. */
export function computeCertificateReference(visitId: string): string {
  const digest = computeSha256(visitId).toUpperCase();
  return `${digest.slice(0, 4)}-${digest.slice(4, 8)}-${digest.slice(8, 12)}`;
}

export async function listCertifiedVisits(
  executor: QueryExecutor,
  caller: Caller,
  reference: string,
): Promise<CertifiedVisit[]> {
  const condition = sql`substr(sha256(${visits.id}::bytea), 1, 6) = decode(${reference.replaceAll('-', '')}, 'hex')`;
  const rows = await listReadableVisits(executor, caller, condition);
  return rows.map((row) => ({ reference, visit: serializeVisit(row), snapshot: row.snapshot }));
}
