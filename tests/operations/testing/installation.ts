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
import { startTestServer } from '../../../server/src/testing/test-server';
import { createDatabaseUrl, createStorageUrl } from './operator';

/** A database and an evidence storage. With `backupUrl` it is an empty target for a restore. */
export async function createInstallation(storageKind = 'directory', backupUrl?: string) {
  const config = {
    DATABASE_URL: await createDatabaseUrl({ migrate: !backupUrl }),
    EVIDENCE_URL: await createStorageUrl(storageKind),
    BACKUP_URL: backupUrl ?? (await createStorageUrl(storageKind)),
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
    createRestoreTarget: () => createInstallation(storageKind, config.BACKUP_URL),
    async startServer() {
      const server = await startTestServer(config);
      onTestFinished(server.stop);
      return server;
    },
  };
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
