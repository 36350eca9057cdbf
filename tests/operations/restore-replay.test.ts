import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { createBackup } from '../../server/src/backup/create-backup';
import { listBackupIds } from '../../server/src/backup/manifest';
import { restoreBackup } from '../../server/src/backup/restore-backup';
import { listScheduledJobs } from '../../server/src/jobs/scheduled-jobs';
import { getEvidenceKey } from '../../server/src/storage/evidence-storage';
import { createApiClient } from '../../server/src/testing/api-client';
import {
  createApiKeyFixture,
  createSessionFixture,
  createTeamFixture,
  generateTestId,
} from '../../server/src/testing/fixtures';
import { createJpegFixture, decideReview } from '../../server/src/testing/requests';
import { createDeliveryInput } from '../../src/services/testing/fixtures';
import { createInstallation, deliverWithPhoto, startPhone } from './testing/installation';
import { runCli } from './testing/operator';

const WAIT_OPTIONS = { timeout: 60_000, interval: 200 };

/**
 * After a backup, billing creates an order and moves it to Luis, who delivers it. Ana delivers
 * another far away, and Sofía rejects that and reopens the order. Then the backup is restored.
 */
async function restoreAfterWork() {
  const source = await createInstallation();
  const sourceServer = await source.startServer();
  const team = await createTeamFixture(sourceServer);
  const apiKey = await createApiKeyFixture(sourceServer);
  const reviewedOrder = await team.createOrder();
  const [ana, luis, sofia] = await Promise.all(
    [team.courier, team.otherCourier, team.supervisor].map(({ id }) =>
      startPhone(sourceServer, id),
    ),
  );
  await createBackup(source);

  const movedOrderId = generateTestId('o');
  const { customerId, courierId, dueDate } = reviewedOrder;
  const item = {
    id: movedOrderId,
    receiptNumber: 'S001-1',
    qrValue: 'GN1',
    customerId,
    courierId,
    dueDate,
  };
  await apiKey.api.put('/integration/orders', { items: [item] });
  const { updatedAt } = (await apiKey.api.get(`/orders/${movedOrderId}`)).body;
  const movedItem = { ...item, courierId: team.otherCourier.id, updatedAt };
  await apiKey.api.put('/integration/orders', { items: [movedItem] });
  await luis.session.sync.syncNow();
  const { id: movedVisitId } = await luis.deliverOrder(movedOrderId, { isSigned: true });
  const delivery = createDeliveryInput(ana.getOrder(reviewedOrder.id), { lat: -12.13 });
  await ana.session.commands.confirmDelivery([delivery]);
  await ana.waitUntilUploaded();
  const { body: reviewItem } = await team.supervisor.api.get(`/reviews/${delivery.id}`);
  await sofia.session.supervision.decideVisit(reviewItem, {
    decision: 'rejected',
    comment: 'Not delivered',
    reopen: true,
  });
  for (const phone of [ana, luis, sofia]) {
    await phone.waitUntilUploaded();
    await phone.session.dispose();
  }

  const target = await source.createRestoreTarget();
  await restoreBackup(target);
  const server = await target.startServer();
  const api = createApiClient(server.url, apiKey.token);
  return {
    server,
    team,
    luis,
    movedOrderId,
    movedVisitId,
    customerName: reviewedOrder.customer.name,
    senders: {
      async billing() {
        // A delivery that arrives between the two batches goes to Review, which has its own test.
        luis.setOnline(false);
        for (const resentItem of [item, movedItem]) {
          const { body } = await api.put('/integration/orders', { items: [resentItem] });
          expect(body.skippedChanges).toEqual([]);
        }
        luis.setOnline(true);
      },
      supervisor: () => sofia.signIn(server),
      couriers: () => Promise.all([ana.signIn(server), luis.signIn(server)]),
    },
    resendFirstBatch: () => api.put('/integration/orders', { items: [item] }),
    syncPhones: () => Promise.all([ana, luis, sofia].map(({ session }) => session.sync.syncNow())),
    listOutboxItems: () => [ana, luis, sofia].flatMap((phone) => phone.listItems()),
    readMovedOrder: async () => (await api.get(`/orders/${movedOrderId}`)).body,
    readReviewedOrder: async () => (await api.get(`/orders/${reviewedOrder.id}`)).body,
  };
}

describe('work done after the backup', () => {
  it.each([
    ['billing', 'supervisor', 'couriers'],
    ['billing', 'couriers', 'supervisor'],
    ['supervisor', 'billing', 'couriers'],
    ['supervisor', 'couriers', 'billing'],
    ['couriers', 'billing', 'supervisor'],
    ['couriers', 'supervisor', 'billing'],
  ])('converges when it returns in the order %s, %s, %s', async (...senderNames) => {
    const scenario = await restoreAfterWork();

    for (const name of senderNames) await scenario.senders[name]();

    await vi.waitFor(async () => {
      await scenario.syncPhones();
      expect(await scenario.readMovedOrder()).toMatchObject({
        status: 'delivered',
        courierId: scenario.team.otherCourier.id,
        visits: [{ outcomeState: 'applied', reviewReasons: [] }],
      });
      expect(await scenario.readReviewedOrder()).toMatchObject({
        status: 'pending',
        visits: [{ reviewState: 'rejected' }],
      });
      expect(scenario.listOutboxItems()).toEqual([]);
    }, WAIT_OPTIONS);
  });

  it("waits for an analyst, and hides the customer, when a delivery's assignment never returns", async () => {
    const scenario = await restoreAfterWork();
    const { server, team, luis, movedOrderId, movedVisitId, customerName } = scenario;
    await scenario.resendFirstBatch();

    await luis.signIn(server);

    await vi.waitFor(async () => {
      expect((await scenario.readMovedOrder()).visits).toMatchObject([
        { outcomeState: 'not_applied', reviewReasons: ['assignment_unknown'] },
      ]);
    }, WAIT_OPTIONS);
    const { api } = await createSessionFixture(server, team.otherCourier.id);
    const paths = ['/orders/changes', '/history', `/orders/${movedOrderId}`];
    const readTexts = () =>
      Promise.all(paths.map(async (path) => JSON.stringify((await api.get(path)).body)));
    for (const text of await readTexts()) expect(text).not.toContain(customerName);

    await decideReview(
      await createSessionFixture(server, team.supervisor.id),
      movedVisitId,
      'accepted',
    );

    for (const text of await readTexts()) expect(text).toContain(customerName);
  });
});

describe('lost files', () => {
  it('are copied to the backup again, named when they cannot be, and then sent by the phone', async () => {
    const source = await createInstallation();
    const { config } = source;
    const server = await source.startServer();
    const team = await createTeamFixture(server);
    await deliverWithPhoto(team);
    const order = await team.createOrder();
    const phone = await startPhone(server, team.courier.id);
    const {
      photoPaths: [lostPath],
    } = await phone.deliverOrder(order.id, { photos: [await createJpegFixture()] });
    await phone.waitUntilUploaded();
    await createBackup(source);
    await rm(join(config.BACKUP_URL, 'evidence'), { recursive: true });
    await rm(join(config.EVIDENCE_URL, getEvidenceKey(lostPath)));

    expect(await runCli(['create-backup'], config)).toMatchObject({
      exitCode: 1,
      stdout: expect.stringContaining('New evidence files: 1'),
      stderr: expect.stringContaining(lostPath),
    });
    expect(await listBackupIds(source.backupStorage)).toHaveLength(2);

    await phone.signIn(server);
    await vi.waitUntil(() => source.evidenceStorage.readObject(lostPath), WAIT_OPTIONS);
    await createBackup(source);
    expect(await restoreBackup(await source.createRestoreTarget())).toMatchObject({
      evidenceFileCount: 2,
      damagedEvidencePaths: [],
    });
  });
});

describe('credentials after a restore', () => {
  it('stay revoked, also where the command had no storage settings, and upload tokens end', async () => {
    const source = await createInstallation();
    const { config } = source;
    const sourceServer = await source.startServer();
    const team = await createTeamFixture(sourceServer);
    const { token: uploadToken } = (await team.courier.api.post('/auth/upload-token', {})).body;
    const createKey = async (name: string) =>
      (await runCli(['create-api-key', name], config)).stdout.trim();
    const apiKeys = await Promise.all(['first', 'second', 'third'].map(createKey));
    const listStatuses = ({ url }) =>
      Promise.all([
        ...apiKeys.map(async (key) => (await createApiClient(url, key).get('/orders')).status),
        createApiClient(url, uploadToken)
          .get('/notifications/unread-count')
          .then(({ status }) => status),
      ]);
    expect(await listStatuses(sourceServer)).toEqual([200, 200, 200, 200]);
    await createBackup(source);

    await runCli(['revoke-api-key', 'first'], { DATABASE_URL: config.DATABASE_URL });
    await listScheduledJobs(sourceServer)
      .find(({ name }) => name === 'update_recovery_journal')
      .runJob();
    await runCli(['revoke-api-key', 'second'], config);
    const target = await source.createRestoreTarget();
    await restoreBackup(target);

    expect(await listStatuses(await target.startServer())).toEqual([401, 401, 200, 401]);
  });
});
