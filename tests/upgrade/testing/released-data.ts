import { readdirSync, readFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import initSqlJs from 'sql.js';
import { expect, onTestFinished } from 'vitest';
import { restoreBackup } from '../../../server/src/backup/restore-backup';
import { createSessionFixture } from '../../../server/src/testing/fixtures';
import { getStorageName } from '../../../src/services/storage/storageName';
import { createTestPhone } from '../../../src/services/testing/testPhone';
import { createInstallation } from '../../operations/testing/installation';
import { createDatabaseUrl, createTemporaryDirectory } from '../../operations/testing/operator';

/** Written by release 1.0.2 itself. Each order's id names the state in which it was left. */
const FIXTURE_DIRECTORY = fileURLToPath(new URL('../fixtures/1.0.2', import.meta.url));

export const readFixture = (path: string) => readFileSync(join(FIXTURE_DIRECTORY, path));

/** A phone whose SQLite files, settings and evidence are those of the fixture. */
async function createReleasedPhone(serverUrl: string) {
  const { Database } = await initSqlJs();
  const databaseByName = {};
  const phone = await createTestPhone(() => serverUrl, {
    async openSqliteConnection(storageName) {
      const database = (databaseByName[storageName] ??= new Database(
        readFixture(`phone/${storageName}.sqlite`),
      ));
      return {
        executeScript: async (sql) => void database.exec(sql),
        executeStatement: async (sql, parameters) =>
          database.exec(sql, parameters)[0]?.values ?? [],
        close: async () => {},
      };
    },
  });
  onTestFinished(phone.stop);
  const { keyValueStorage, openEvidenceFiles } = phone.platform;
  for (const [key, value] of Object.entries(JSON.parse(readFixture('phone/key-values.json')))) {
    await keyValueStorage.setItem(key, value);
  }
  const storageName = getStorageName('ana');
  for (const path of readdirSync(join(FIXTURE_DIRECTORY, 'phone', storageName))) {
    await openEvidenceFiles(storageName).writeFile(
      path,
      readFixture(`phone/${storageName}/${path}`),
    );
  }
  return phone;
}

/** Restores the released backup with today's code, and starts today's server and phone. */
export async function upgradeInstallation() {
  const backupDirectory = await createTemporaryDirectory();
  await cp(join(FIXTURE_DIRECTORY, 'backup'), backupDirectory, { recursive: true });
  const installation = await createInstallation('directory', {
    DATABASE_URL: await createDatabaseUrl({ migrate: false }),
    BACKUP_URL: backupDirectory,
  });
  expect(await restoreBackup(installation)).toMatchObject({
    evidenceFileCount: 4,
    damagedEvidencePaths: [],
  });
  const server = await installation.startServer();

  async function signIn(userId: string) {
    const { api, token } = await createSessionFixture(server, userId);
    return { api, token, profile: (await api.get('/me')).body };
  }
  const [ana, sofia] = [await signIn('ana'), await signIn('sofia')];
  return {
    ana,
    sofia,
    queryRows: installation.queryRows,
    phone: await createReleasedPhone(server.url),
    getOrder: async (orderId: string) => (await sofia.api.get(`/orders/${orderId}`)).body,
  };
}
