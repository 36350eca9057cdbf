import { Semaphore } from 'async-mutex';
import { sql } from 'drizzle-orm';
import { computeSha256 } from '../checksum';
import type { QueryExecutor } from '../database/client';
import { evidenceFiles } from '../database/schema/visits';
import { getEvidenceKey } from '../storage/evidence-storage';
import type { ObjectStorage } from '../storage/object-storage';

const PAGE_SIZE = 2000;
const COPY_CONCURRENCY = 8;

export type EvidenceRow = Pick<typeof evidenceFiles.$inferSelect, 'path' | 'sha256' | 'createdXid'>;

/** Every backup at one destination shares this directory, which mirrors the evidence storage. */
export const BACKUP_EVIDENCE_DIRECTORY = 'evidence';

export function getBackupEvidenceKey(path: string): string {
  return `${BACKUP_EVIDENCE_DIRECTORY}/${getEvidenceKey(path)}`;
}

/** Lists every file, grouped by `getEvidenceDirectory`. Call it at most once in a transaction. */
export async function* listEvidencePages(
  transaction: QueryExecutor,
): AsyncGenerator<EvidenceRow[]> {
  await transaction.execute(sql`set local idle_in_transaction_session_timeout = 0`);
  await transaction.execute(sql`
    declare evidence no scroll cursor for
    select path, sha256, created_xid as "createdXid" from ${evidenceFiles} order by sha256(path::bytea)`);
  for (;;) {
    const { rows } = await transaction.execute<EvidenceRow>(sql.raw(`fetch ${PAGE_SIZE} evidence`));
    if (rows.length === 0) return;
    yield rows;
  }
}

interface CopyOptions {
  source: ObjectStorage;
  destination: ObjectStorage;
  signal?: AbortSignal;
  /** With it, a file that cannot be read or written counts as damaged instead of ending the copy. */
  onError?(error: Error): void;
}

/** Returns whether `destination` holds the file with its recorded checksum afterwards. */
async function copyEvidenceFile(
  file: EvidenceRow,
  { source, destination }: CopyOptions,
): Promise<boolean> {
  const key = file.path;
  const isIntact = (content: Uint8Array | null): content is Uint8Array =>
    content !== null && computeSha256(content) === file.sha256;
  const content = await source.readObject(key);
  if (isIntact(content) && (await destination.createObject(key, content))) return true;
  return isIntact(await destination.readObject(key));
}

export async function copyEvidenceFiles(
  files: EvidenceRow[],
  options: CopyOptions,
): Promise<{ intactFiles: EvidenceRow[]; damagedPaths: string[] }> {
  options.signal?.throwIfAborted();
  const semaphore = new Semaphore(COPY_CONCURRENCY);
  const isIntactByIndex = await Promise.all(
    files.map((file) =>
      semaphore.runExclusive(() => {
        options.signal?.throwIfAborted();
        return copyEvidenceFile(file, options).catch(options.onError);
      }),
    ),
  ).finally(() => semaphore.cancel());
  return {
    intactFiles: files.filter((_, index) => isIntactByIndex[index]),
    damagedPaths: files.filter((_, index) => !isIntactByIndex[index]).map(({ path }) => path),
  };
}
