import {
  listEvidencePaths,
  type Language,
  type Visit,
  type VisitSnapshot,
} from '@constancia/domain';
import { eq } from 'drizzle-orm';
import { computeSha256 } from '../checksum';
import type { Config } from '../config';
import { evidenceFiles } from '../database/schema/visits';
import type { AppDependencies } from '../dependencies';
import { serializeVisit, type VisitRow } from '../visits/serialize-visit';
import { computeCertificateReference } from './certificate-reference';

export interface CertificateDependencies extends Pick<
  AppDependencies,
  'database' | 'evidenceStorage' | 'clock'
> {
  config: Pick<Config, 'BUSINESS_TIME_ZONE' | 'COMPANY_NAME'>;
}

export interface CertificateFile {
  path: string;
  /** The checksum recorded at upload. Null while the file is still on the phone. */
  sha256: string | null;
  /** Null unless the storage holds a file with that checksum. */
  content: Uint8Array | null;
}

export interface CertificateData {
  visit: Visit;
  snapshot: VisitSnapshot;
  reference: string;
  receivedAt: string;
  /** The signature, if any, and then the photos. */
  files: CertificateFile[];
  companyName: string | undefined;
  issuedAt: string;
  timeZone: string;
  language: Language;
}

export async function readCertificateData(
  { database, evidenceStorage, clock, config }: CertificateDependencies,
  row: VisitRow,
  language: Language,
): Promise<CertificateData> {
  const uploads = await database
    .select()
    .from(evidenceFiles)
    .where(eq(evidenceFiles.visitId, row.id));

  async function readFile(path: string): Promise<CertificateFile> {
    const sha256 = uploads.find((upload) => upload.path === path)?.sha256 ?? null;
    const content = sha256 ? await evidenceStorage.readObject(path) : null;
    return { path, sha256, content: content && computeSha256(content) === sha256 ? content : null };
  }

  return {
    visit: serializeVisit(row),
    snapshot: row.snapshot,
    reference: computeCertificateReference(row.id),
    receivedAt: row.receivedAt,
    files: await Promise.all(listEvidencePaths(row).map(readFile)),
    companyName: config.COMPANY_NAME,
    issuedAt: clock.now().toISOString(),
    timeZone: config.BUSINESS_TIME_ZONE,
    language,
  };
}
