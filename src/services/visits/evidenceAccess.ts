import { evidencePathSchema, signatureSchema, type Signature } from '@constancia/domain';
import type { Queryable } from '../storage/localDatabase';
import { evidenceCopies } from '../storage/schema';
import type { SessionContext } from '../session/sessionContext';
import { runInBackground } from '../tasks/backgroundTasks';

/** Reads the local file, downloading it first when the phone lacks it. */
export interface EvidenceAccess {
  /** The URI is valid for this process only. */
  getPhotoUri(path: string): Promise<string>;
  readSignature(path: string): Promise<Signature>;
}

/** Records that the server holds the file, which starts the local copy's retention period. */
export async function recordEvidenceCopy(db: Queryable, path: string): Promise<void> {
  const acknowledgedAt = new Date().toISOString();
  await db
    .insert(evidenceCopies)
    .values({ path, acknowledgedAt })
    .onConflictDoUpdate({ target: evidenceCopies.path, set: { acknowledgedAt } });
}

export function createEvidenceAccess(context: SessionContext): EvidenceAccess {
  const { api, database, evidenceFiles, evidenceJournal } = context;
  const downloadByPath = new Map<string, Promise<void>>();

  async function downloadIfAbsent(path: string): Promise<void> {
    if (await evidenceFiles.hasFile(evidencePathSchema.parse(path))) return;
    const content = await api.downloadEvidence(path);
    await database.write((db) => recordEvidenceCopy(db, path));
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
