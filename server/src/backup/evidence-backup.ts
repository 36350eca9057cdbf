import type { QueryExecutor } from '../database/client';
import { compareXids } from '../database/snapshot';
import { getEvidenceDirectory, mapStorageKeys } from '../storage/evidence-storage';
import type { ListableStorage, ObjectStorage } from '../storage/object-storage';
import {
  BACKUP_EVIDENCE_DIRECTORY,
  copyEvidenceFiles,
  getBackupEvidenceKey,
  listEvidencePages,
  type EvidenceRow,
} from './evidence-copy';
import { readManifest, writeBackupFile, type BackupManifest } from './manifest';

/** Bounds the manifest when a whole storage is lost or unmounted. */
const MAX_NAMED_FILE_COUNT = 100_000;
const CHECKSUM_LIST_LINE_COUNT = 2000;

type EvidenceSummary = Pick<
  BackupManifest,
  | 'evidenceChecksumLists'
  | 'newEvidenceCount'
  | 'damagedEvidencePaths'
  | 'unnamedDamagedEvidenceCount'
  | 'copyError'
>;

/** The returned function lists each directory once, provided that paths arrive grouped by directory. */
function createPresenceCheck(backupStorage: ListableStorage): (path: string) => Promise<boolean> {
  let listing: { directory: string; names: Set<string> } | undefined;
  return async (path) => {
    const directory = `${BACKUP_EVIDENCE_DIRECTORY}/${getEvidenceDirectory(path)}`;
    if (listing?.directory !== directory) {
      // The files of a directory that cannot be listed are verified one by one.
      const names = await backupStorage.listObjectNames(directory).catch(() => []);
      listing = { directory, names: new Set(names) };
    }
    return listing.names.has(path);
  };
}

/** Copies each file that is new, was damaged at the previous backup, or has left the destination. */
export async function backUpEvidence(
  dependencies: {
    evidenceStorage: ObjectStorage;
    backupStorage: ListableStorage;
    signal?: AbortSignal;
  },
  snapshot: QueryExecutor,
  backupId: string,
): Promise<EvidenceSummary> {
  const { evidenceStorage, backupStorage, signal } = dependencies;
  // Without a readable previous manifest, every file counts as new.
  const previous = await readManifest(backupStorage).catch(() => null);
  const previousDamagedPaths = new Set(previous?.damagedEvidencePaths);
  const isPresent = createPresenceCheck(backupStorage);
  const summary: EvidenceSummary = {
    evidenceChecksumLists: [],
    newEvidenceCount: 0,
    damagedEvidencePaths: [],
    unnamedDamagedEvidenceCount: 0,
  };
  const checksumLines: string[] = [];

  async function needsCopy({ path, createdXid }: EvidenceRow): Promise<boolean> {
    const isNew = !previous || compareXids(createdXid, previous.oldestActiveXid) >= 0;
    return isNew || previousDamagedPaths.has(path) || !(await isPresent(path));
  }

  async function writeChecksumList(): Promise<void> {
    const { evidenceChecksumLists } = summary;
    const location = { backupId, name: 'evidence.sha256', index: evidenceChecksumLists.length };
    const content = Buffer.from(checksumLines.splice(0).join(''));
    evidenceChecksumLists.push(await writeBackupFile(backupStorage, location, content));
  }

  for await (const page of listEvidencePages(snapshot)) {
    const files: EvidenceRow[] = [];
    for (const file of page) if (await needsCopy(file)) files.push(file);
    const { intactFiles, damagedPaths } = await copyEvidenceFiles(files, {
      source: evidenceStorage,
      destination: mapStorageKeys(backupStorage, getBackupEvidenceKey),
      signal,
      onError: ({ message }) => void (summary.copyError ??= message),
    });
    for (const path of damagedPaths) {
      const { damagedEvidencePaths } = summary;
      if (damagedEvidencePaths.length < MAX_NAMED_FILE_COUNT) damagedEvidencePaths.push(path);
      else summary.unnamedDamagedEvidenceCount += 1;
    }
    summary.newEvidenceCount += intactFiles.length;
    checksumLines.push(
      ...intactFiles.map(({ sha256, path }) => `${sha256}  ${getBackupEvidenceKey(path)}\n`),
    );
    if (checksumLines.length >= CHECKSUM_LIST_LINE_COUNT) await writeChecksumList();
  }
  if (checksumLines.length > 0) await writeChecksumList();
  return summary;
}
