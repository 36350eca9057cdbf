import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { createBackup } from '../../server/src/backup/create-backup';
import { listBackupIds } from '../../server/src/backup/manifest';
import { restoreBackup } from '../../server/src/backup/restore-backup';
import { verifyDatabaseSchema } from '../../server/src/database/verify-schema';
import { createStorage } from '../../server/src/storage/create-storage';
import { getEvidenceKey } from '../../server/src/storage/evidence-storage';
import { createTeamFixture } from '../../server/src/testing/fixtures';
import { createInstallation, deliverWithPhoto } from './testing/installation';
import { createStorageUrl, runProgram, STORAGE_KINDS, TEST_S3_URL } from './testing/operator';

async function createSource() {
  const source = await createInstallation();
  const team = await createTeamFixture(await source.startServer());
  return { ...source, team, photoPath: await deliverWithPhoto(team) };
}

const createFullStorage = (storage) => ({
  ...storage,
  createObject: () => Promise.reject(new Error('No space left')),
});

describe('createBackup', () => {
  it('copies only new files, and lists them for sha256sum', async () => {
    const source = await createSource();
    const settledFilesQuery =
      'select from evidence_files where created_xid < pg_snapshot_xmin(pg_current_snapshot())';
    await vi.waitUntil(async () => (await source.queryRows(settledFilesQuery)).length, 120_000);
    await createBackup(source);
    const newPath = await deliverWithPhoto(source.team);

    const { evidenceChecksumLists } = await createBackup(source);

    const commandLine = ['sha256sum', '--check', ...evidenceChecksumLists.map(({ key }) => key)];
    const { stdout } = await runProgram(commandLine, {}, source.config.BACKUP_URL);
    expect(stdout).toBe(`evidence/${getEvidenceKey(newPath)}: OK\n`);
  });

  it('completes despite an altered file, and copies it once it is intact', async () => {
    const source = await createSource();
    const filePath = join(source.config.EVIDENCE_URL, getEvidenceKey(source.photoPath));
    const content = await readFile(filePath);

    await writeFile(filePath, 'altered');
    expect((await createBackup(source)).damagedEvidencePaths).toEqual([source.photoPath]);
    await writeFile(filePath, content);
    expect(await createBackup(source)).toMatchObject({
      damagedEvidencePaths: [],
      newEvidenceCount: 1,
    });
  });

  it('writes its dump and manifest when the evidence storage fails', async () => {
    const source = await createSource();
    const evidenceStorage = { readObject: () => Promise.reject(new Error('Permission denied')) };

    const manifest = await createBackup({ ...source, evidenceStorage });

    expect(manifest).toMatchObject({
      damagedEvidencePaths: [source.photoPath],
      copyError: 'Permission denied',
    });
    expect(await listBackupIds(source.backupStorage)).toEqual([manifest.id]);
  });

  it('records nothing when the destination is full, pg_dump fails or the job is aborted', async () => {
    const source = await createSource();
    const backupStorage = createFullStorage(source.backupStorage);
    const config = { DATABASE_URL: `${source.config.DATABASE_URL}_missing` };

    await expect(createBackup({ ...source, backupStorage })).rejects.toThrow('No space left');
    await expect(createBackup({ ...source, config })).rejects.toThrow(/pg_dump.*_missing/s);
    await expect(createBackup({ ...source, signal: AbortSignal.abort() })).rejects.toThrow(
      'aborted',
    );

    expect(await listBackupIds(source.backupStorage)).toEqual([]);
    expect(await source.queryRows('select from backups')).toEqual([]);
  });

  it('runs once for simultaneous callers', async () => {
    const source = await createInstallation();

    const manifests = await Promise.all([1, 2, 3].map(() => createBackup(source)));

    expect(manifests.filter(Boolean)).toHaveLength(1);
  });
});

describe('restoreBackup', () => {
  it('joins a dump of several parts, and restores nothing when one is damaged', async () => {
    const source = await createInstallation();
    await source.queryRows(`
      insert into audit_entries (action, entity_id, at)
      select 'test.filled', string_agg(md5(number::text), ''), now()
      from generate_series(1, 1100000) as number group by number % 100`);
    const { dumpParts } = await createBackup(source);
    const partPath = join(source.config.BACKUP_URL, dumpParts[1].key);
    const content = await readFile(partPath);
    const target = await source.createRestoreTarget();

    await writeFile(partPath, content.subarray(1));
    await expect(restoreBackup(target)).rejects.toThrow('differs from sha256');
    await writeFile(partPath, content);
    await restoreBackup(target);

    const query =
      "select md5(entity_id) from audit_entries where action = 'test.filled' order by id";
    expect(await target.queryRows(query)).toEqual(await source.queryRows(query));
  });

  it('restores a chosen backup, and names a file that it lacks', async () => {
    const source = await createSource();
    const { id } = await createBackup(source);
    await deliverWithPhoto(source.team);
    await createBackup(source);
    await rm(join(source.config.BACKUP_URL, 'evidence', getEvidenceKey(source.photoPath)));
    const target = await source.createRestoreTarget();

    await expect(restoreBackup(target, '../other')).rejects.toThrow('holds no backup with id');
    const { damagedEvidencePaths } = await restoreBackup(target, id);

    expect(damagedEvidencePaths).toEqual([source.photoPath]);
    expect(await target.queryRows('select from visits')).toHaveLength(1);
  });

  it('leaves a database on which no server starts when it is interrupted', async () => {
    const source = await createSource();
    await createBackup(source);
    const target = await source.createRestoreTarget();
    const evidenceStorage = createFullStorage(target.evidenceStorage);

    await expect(restoreBackup({ ...target, evidenceStorage })).rejects.toThrow('No space left');

    await expect(verifyDatabaseSchema(target.config.DATABASE_URL)).rejects.toThrow(
      'did not finish',
    );
  });
});

describe('createStorage', () => {
  it.each(STORAGE_KINDS)('never replaces an object in a %s', async (storageKind) => {
    const storage = createStorage(await createStorageUrl(storageKind));

    expect(await storage.readObject('a/b')).toBeNull();
    expect(await storage.listObjectNames('a')).toEqual([]);
    expect(await storage.createObject('a/b', Buffer.from('first'))).toBe(true);
    expect(await storage.createObject('a/b', Buffer.from('second'))).toBe(false);
    expect(String(await storage.readObject('a/b'))).toBe('first');
    expect(await storage.listObjectNames('a')).toEqual(['b']);
  });

  it.runIf(TEST_S3_URL)('reports a refused key as an error, without its secret', async () => {
    const url = Object.assign(new URL(TEST_S3_URL), { password: 'wrong-secret' });

    const { message } = await createStorage(url.href)
      .readObject('a')
      .catch((error) => error);

    expect(message).toContain('status=403');
    expect(message).not.toContain('wrong-secret');
  });
});
