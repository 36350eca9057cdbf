import { countSchema, evidencePathSchema, timestampSchema } from '@constancia/domain';
import { z } from 'zod';
import { computeSha256 } from '../checksum';
import type { ListableStorage, ObjectStorage } from '../storage/object-storage';

const MANIFEST_DIRECTORY = 'manifests';
const BACKUP_ID_PATTERN = /^\d{8}T\d{9}Z$/;

const backupFileSchema = z.object({
  key: z.string().regex(/^backups\/\w+\/[\w.-]+$/),
  sha256: z.string(),
  byteCount: countSchema,
});
export type BackupFile = z.infer<typeof backupFileSchema>;

const manifestSchema = z.object({
  formatVersion: z.literal(1),
  id: z.string().regex(BACKUP_ID_PATTERN),
  startedAt: timestampSchema,
  databaseEpoch: z.uuid(),
  /** The backup holds every transaction with a lower id. */
  oldestActiveXid: z.string().regex(/^\d+$/),
  /** Concatenated, they are one `pg_dump --format=custom` archive. */
  dumpParts: z.array(backupFileSchema).min(1),
  /** `sha256sum` lists of the evidence files that this backup added. */
  evidenceChecksumLists: z.array(backupFileSchema),
  newEvidenceCount: countSchema,
  /** Files of which the destination holds no intact copy. The next backup tries them again. */
  damagedEvidencePaths: z.array(evidencePathSchema),
  /** Further such files, beyond the length of that list. */
  unnamedDamagedEvidenceCount: countSchema.default(0),
  /** The first storage error that prevented a copy. */
  copyError: z.string().optional(),
});
export type BackupManifest = z.infer<typeof manifestSchema>;

/** Ids sort chronologically. */
export function createBackupId(startedAt: Date): string {
  return startedAt.toISOString().replace(/[-:.]/g, '');
}

/** Stores the part at `index` of a backup's file `name`. Part keys sort by index. */
export async function writeBackupFile(
  storage: ObjectStorage,
  { backupId, name, index }: { backupId: string; name: string; index: number },
  content: Uint8Array,
): Promise<BackupFile> {
  const key = `backups/${backupId}/${name}.${String(index).padStart(6, '0')}`;
  if (!(await storage.createObject(key, content))) throw new Error(`key=${key} already exists`);
  return { key, sha256: computeSha256(content), byteCount: content.length };
}

/** A backup exists only once its manifest does, so this is its last write. */
export async function writeManifest(
  storage: ObjectStorage,
  manifest: BackupManifest,
): Promise<void> {
  const content = Buffer.from(JSON.stringify(manifest, null, 2));
  await storage.createObject(`${MANIFEST_DIRECTORY}/${manifest.id}.json`, content);
}

/** Oldest first. */
export async function listBackupIds(storage: ListableStorage): Promise<string[]> {
  return (await storage.listObjectNames(MANIFEST_DIRECTORY))
    .map((name) => name.replace(/\.json$/, ''))
    .filter((id) => BACKUP_ID_PATTERN.test(id))
    .sort();
}

/** Returns the manifest of `backupId`, by default the newest, or null when there is none. */
export async function readManifest(
  storage: ListableStorage,
  backupId?: string,
): Promise<BackupManifest | null> {
  const id = backupId ?? (await listBackupIds(storage)).at(-1);
  if (!id || !BACKUP_ID_PATTERN.test(id)) return null;
  const content = await storage.readObject(`${MANIFEST_DIRECTORY}/${id}.json`);
  return content && manifestSchema.parse(JSON.parse(new TextDecoder().decode(content)));
}
