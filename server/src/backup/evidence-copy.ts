import { Semaphore } from 'async-mutex';
import { and, sql, type SQL } from 'drizzle-orm';
import { computeSha256 } from '../checksum';
import type { QueryExecutor } from '../database/client';
import { evidenceFiles } from '../database/schema/visits';
import { getEvidenceKey } from '../storage/evidence-storage';
import type { ObjectStorage } from '../storage/object-storage';

const PAGE_SIZE = 2000;
const COPY_CONCURRENCY = 8;

export type EvidenceRow = typeof evidenceFiles.$inferSelect;

/** Every backup at one destination shares this directory, which mirrors the evidence storage. */
export function getBackupEvidenceKey(path: string): string {
  return `evidence/${getEvidenceKey(path)}`;
}

export async function* listEvidencePages(
  executor: QueryExecutor,
  condition?: SQL,
): AsyncGenerator<EvidenceRow[]> {
  const { createdXid, path } = evidenceFiles;
  let lastRow: EvidenceRow | undefined;
  do {
    const afterLastRow: SQL | undefined =
      lastRow && sql`(${createdXid}, ${path}) > (${lastRow.createdXid}, ${lastRow.path})`;
    const rows = await executor
      .select()
      .from(evidenceFiles)
      .where(and(condition, afterLastRow))
      .orderBy(createdXid, path)
      .limit(PAGE_SIZE);
    if (rows.length > 0) yield rows;
    lastRow = rows[PAGE_SIZE - 1];
  } while (lastRow);
}

interface CopyOptions {
  source: ObjectStorage;
  destination: ObjectStorage;
  signal?: AbortSignal;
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
  const semaphore = new Semaphore(COPY_CONCURRENCY);
  const isIntactByIndex = await Promise.all(
    files.map((file) =>
      semaphore.runExclusive(() => {
        options.signal?.throwIfAborted();
        return copyEvidenceFile(file, options);
      }),
    ),
  ).finally(() => semaphore.cancel());
  return {
    intactFiles: files.filter((_, index) => isIntactByIndex[index]),
    damagedPaths: files.filter((_, index) => !isIntactByIndex[index]).map(({ path }) => path),
  };
}
