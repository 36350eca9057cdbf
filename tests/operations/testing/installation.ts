import { expect, onTestFinished } from 'vitest';
import { createDatabase } from '../../../server/src/database/client';
import { systemClock } from '../../../server/src/dependencies';
import { createStorage } from '../../../server/src/storage/create-storage';
import { createEvidenceStorage } from '../../../server/src/storage/evidence-storage';
import { generateTestId, type TeamFixture } from '../../../server/src/testing/fixtures';
import { bindQueryRows } from '../../../server/src/testing/query-rows';
import {
  createDeliveryRequest,
  createEvidenceForm,
  createJpegFixture,
} from '../../../server/src/testing/requests';
import { startTestCluster } from '../../../server/src/testing/test-cluster';
import { startTestServer } from '../../../server/src/testing/test-server';
import { createTestPhone } from '../../../src/services/testing/testPhone';
import { signInUser } from '../../integration/testing/server-phone';
import { createDatabaseUrl, createStorageUrl } from './operator';

/** A database and two storages: new ones, except those that `settings` names. */
export async function createInstallation(storageKind = 'directory', settings = {}) {
  const config = {
    DATABASE_URL: settings.DATABASE_URL ?? (await createDatabaseUrl({ migrate: true })),
    EVIDENCE_URL: settings.EVIDENCE_URL ?? (await createStorageUrl(storageKind)),
    BACKUP_URL: settings.BACKUP_URL ?? (await createStorageUrl(storageKind)),
  };
  const database = createDatabase(config.DATABASE_URL);
  onTestFinished(() => database.$client.end());
  return {
    config,
    database,
    evidenceStorage: createEvidenceStorage(config.EVIDENCE_URL),
    backupStorage: createStorage(config.BACKUP_URL),
    clock: systemClock,
    queryRows: bindQueryRows(() => database),
    createRestoreTarget: async () =>
      createInstallation(storageKind, {
        DATABASE_URL: await createDatabaseUrl({ migrate: false }),
        BACKUP_URL: config.BACKUP_URL,
      }),
    async startServer(environment = {}) {
      const server = await startTestServer({ ...config, ...environment });
      onTestFinished(server.stop);
      return server;
    },
  };
}

export async function startCluster() {
  const cluster = await startTestCluster();
  onTestFinished(cluster.stop);
  return cluster;
}

/** Returns a synced phone, whose `signIn` opens a new session on any server. */
export async function startPhone(server, userId: string) {
  const phone = await createTestPhone(() => server.url);
  onTestFinished(phone.stop);
  async function signIn(nextServer) {
    await phone.session?.dispose();
    server = nextServer;
    await phone.openSession(await signInUser(server, userId));
    await phone.session.sync.syncNow();
    await phone.waitUntilIdle();
  }
  await signIn(server);
  return Object.assign(phone, { signIn });
}

/** Returns the path of the delivery's photo, whose content is its own. */
export async function deliverWithPhoto({ courier, createOrder }: TeamFixture) {
  const photoId = generateTestId('p');
  const path = `${photoId}.jpg`;
  const request = createDeliveryRequest(await createOrder(), { photoPaths: [path] });
  await courier.api.post('/deliveries', request);
  const form = createEvidenceForm(path, await createJpegFixture(`#${photoId.slice(-6)}`));
  expect((await courier.api.post('/photos', form)).status).toBe(201);
  return path;
}
