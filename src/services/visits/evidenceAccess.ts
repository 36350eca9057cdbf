import { evidencePathSchema, signatureSchema, type Signature } from '@constancia/domain';
import type { EvidenceFiles } from '../../platform/storage';
import type { OrdersApi } from '../api/ordersApi';
import type { ServerClock } from '../clock/serverClock';
import type { LocalDatabase, Queryable } from '../storage/localDatabase';
import { evidenceCopies } from '../storage/schema';
import { runInBackground } from '../tasks/failureLog';
import type { EvidenceJournal } from './evidenceJournal';

/** Reads the local file, downloading it first when the phone lacks it. */
export interface EvidenceAccess {
  /** The URI is valid for this process only. */
  getPhotoUri(path: string): Promise<string>;
  readSignature(path: string): Promise<Signature>;
}

/** Records that the server holds the file, which starts the local copy's retention period. */
export async function recordEvidenceCopy(
  db: Queryable,
  clock: ServerClock,
  path: string,
): Promise<void> {
  const acknowledgedAt = new Date(clock.getTimeMs()).toISOString();
  await db
    .insert(evidenceCopies)
    .values({ path, acknowledgedAt })
    .onConflictDoUpdate({ target: evidenceCopies.path, set: { acknowledgedAt } });
}

interface EvidenceAccessDependencies {
  api: OrdersApi;
  clock: ServerClock;
  database: LocalDatabase;
  evidenceFiles: EvidenceFiles;
  evidenceJournal: EvidenceJournal;
}

export function createEvidenceAccess(dependencies: EvidenceAccessDependencies): EvidenceAccess {
  const { api, clock, database, evidenceFiles, evidenceJournal } = dependencies;
  const downloadByPath = new Map<string, Promise<void>>();

  async function downloadIfAbsent(path: string): Promise<void> {
    if (await evidenceFiles.hasFile(evidencePathSchema.parse(path))) return;
    const content = await api.downloadEvidence(path);
    await database.write((db) => recordEvidenceCopy(db, clock, path));
    await evidenceFiles.writeFile(path, content);
    runInBackground(evidenceJournal.recordFile(path));
  }

  function ensureLocalFile(path: string): Promise<void> {
    const download =
      downloadByPath.get(path) ?? downloadIfAbsent(path).finally(() => downloadByPath.delete(path));
    downloadByPath.set(path, download);
    return download;
  }

  return {
    async getPhotoUri(path) {
      await ensureLocalFile(path);
      return evidenceFiles.getDisplayUri(path);
    },
    async readSignature(path) {
      await ensureLocalFile(path);
      return signatureSchema.parse(JSON.parse(await evidenceFiles.readText(path)));
    },
  };
}
