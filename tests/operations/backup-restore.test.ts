import { describe, expect, it, vi } from 'vitest';
import { createBackup } from '../../server/src/backup/create-backup';
import { restoreBackup } from '../../server/src/backup/restore-backup';
import { computeSha256 } from '../../server/src/checksum';
import { createFeedReader } from '../../server/src/integration/testing/feed-reader';
import { createApiClient } from '../../server/src/testing/api-client';
import { createApiKeyFixture, createTeamFixture } from '../../server/src/testing/fixtures';
import { createJpegFixture } from '../../server/src/testing/requests';
import { createInstallation, deliverWithPhoto, startPhone } from './testing/installation';
import { runCli, STORAGE_KINDS } from './testing/operator';

const WAIT_OPTIONS = { timeout: 60_000 };
/** The restore, or a phone's own reporting, changes these. */
const VOLATILE_TABLE_NAMES = [
  'backups',
  'database_state',
  'device_statuses',
  'instance_marker',
  'past_epochs',
  'sessions',
  'upload_tokens',
];

/** Returns each row as text and its transaction. */
async function readRows({ queryRows }): Promise<{ content: string; transactionId: string }[]> {
  const tables = await queryRows("select tablename from pg_tables where schemaname = 'public'");
  const queries = tables
    .filter(({ tablename }) => !VOLATILE_TABLE_NAMES.includes(tablename))
    .map(
      ({ tablename }) => `
        select concat('${tablename}', to_jsonb(record)) as content,
          xmin::text as "transactionId"
        from ${tablename} as record`,
    );
  return queryRows(`${queries.join(' union all ')} order by 1`);
}

const listContents = (rows: { content: string }[]) =>
  rows.map(({ content }) => content).filter((content) => !content.includes('"backup.'));

describe.each(STORAGE_KINDS)('backup and restore with a %s', (storageKind) => {
  it('restores the rows and files of one instant, taken under write load', async () => {
    const source = await createInstallation(storageKind);
    const team = await createTeamFixture(await source.startServer());
    await deliverWithPhoto(team);
    await createBackup(source);
    let isWriting = true;
    let deliveryCount = 1;
    const writers = Array.from({ length: 3 }, async () => {
      for (; isWriting; deliveryCount += 1) await deliverWithPhoto(team);
    });
    await vi.waitUntil(() => deliveryCount > 30, WAIT_OPTIONS);
    const manifest = await createBackup(source).finally(() => (isWriting = false));
    await Promise.all(writers);

    const target = await source.createRestoreTarget();
    await restoreBackup(target);

    // Every transaction is restored whole or not at all. Only an order delivered since can differ.
    const sourceRows = await readRows(source);
    const restoredContents = new Set(listContents(await readRows(target)));
    const restoredTransactionIds = new Set(
      sourceRows.filter((row) => restoredContents.has(row.content)).map((row) => row.transactionId),
    );
    expect(
      [...restoredContents].filter((row) => !/^orders.*"status": "pending"/.test(row)),
    ).toEqual(
      listContents(sourceRows.filter((row) => restoredTransactionIds.has(row.transactionId))),
    );
    const files = await target.queryRows('select path, sha256 from evidence_files');
    for (const { path, sha256 } of files) {
      expect(computeSha256(await target.evidenceStorage.readObject(path))).toBe(sha256);
    }
    expect(files.length).toBeGreaterThan(30);
    expect(files.length).toBeLessThan(deliveryCount);
    expect(manifest.newEvidenceCount).toBeGreaterThanOrEqual(files.length - 1);
  });

  it('recovers a delivery made after the backup from the phone, and feeds it on', async () => {
    const source = await createInstallation(storageKind);
    const sourceServer = await source.startServer();
    const team = await createTeamFixture(sourceServer);
    const apiKey = await createApiKeyFixture(sourceServer);
    const orders = [await team.createOrder(), await team.createOrder()];
    const phone = await startPhone(sourceServer, team.courier.id);
    const photo = await createJpegFixture();
    async function deliverOnPhone({ id }) {
      const delivery = await phone.deliverOrder(id, { photos: [photo] });
      await phone.waitUntilUploaded();
      return { id: delivery.id, photoPath: delivery.photoPaths[0] };
    }
    const earlierDelivery = await deliverOnPhone(orders[0]);
    const expectedContents = listContents(await readRows(source));
    expect(await runCli(['create-backup'], source.config)).toMatchObject({
      exitCode: 0,
      stderr: '',
    });
    const laterDelivery = await deliverOnPhone(orders[1]);
    await phone.session.dispose();
    const sourceReader = createFeedReader(apiKey.api);
    await sourceReader.waitForEvent(({ data }) => data.entityId === laterDelivery.photoPath);

    const target = await source.createRestoreTarget();
    expect(await runCli(['restore-backup'], target.config)).toMatchObject({
      exitCode: 0,
      stderr: '',
    });
    expect(listContents(await readRows(target))).toEqual(expectedContents);
    const server = await target.startServer();
    expect((await createApiClient(server.url, team.courier.token).get('/me')).status).toBe(401);
    await phone.signIn(server);
    await phone.waitUntilUploaded();

    expect(
      await target.queryRows('select id, outcome_state from visits order by received_at'),
    ).toEqual([earlierDelivery, laterDelivery].map(({ id }) => ({ id, outcome_state: 'applied' })));
    const api = createApiClient(server.url, apiKey.token);
    expect((await api.get(`/photos/${laterDelivery.photoPath}`)).body).toEqual(photo);
    const { cursor, events: earlierEvents } = sourceReader;
    const reader = createFeedReader(api, { cursor });
    await reader.waitForEvent(({ id }) => id === `delivery:${laterDelivery.id}`);
    const restoreEvent = reader.events.find(({ data }) => data.action === 'backup.restored');
    expect(earlierEvents.map(({ id }) => id)).not.toContain(restoreEvent.id);
  });
});

describe('a restore from a cluster whose transaction ids are ahead of this one', () => {
  it('resumes the feed at the backup, and hides no restored row from a new consumer', async () => {
    const source = await createInstallation();
    const sourceServer = await source.startServer();
    const { token, api } = await createApiKeyFixture(sourceServer);
    const insertAuditEntry = (action: string, xid: string) =>
      source.queryRows(`insert into audit_entries (action, entity_id, at, created_xid)
        values ('${action}', '', now(), ${xid})`);
    const waitForAction = (reader, action: string) =>
      reader.waitForEvent(({ data }) => data.action === action);
    const sourceReader = createFeedReader(api);
    await sourceReader.readAvailableEvents();
    const laggingCursor = sourceReader.cursor;
    await insertAuditEntry('test.read', 'default');
    await waitForAction(sourceReader, 'test.read');
    await insertAuditEntry('test.unread', "'900000000000'");
    await createBackup(source);
    await waitForAction(sourceReader, 'backup.created');

    const target = await source.createRestoreTarget();
    await restoreBackup(target);

    const targetApi = createApiClient((await target.startServer()).url, token);
    async function listActions(cursor?: string) {
      const reader = createFeedReader(targetApi, { cursor });
      await waitForAction(reader, 'backup.restored');
      return reader.events.map(({ data }) => data.action);
    }
    const allActions = ['test.read', 'test.unread', 'backup.restored'];
    expect(await listActions(sourceReader.cursor)).toEqual(allActions.slice(1));
    expect(await listActions(laggingCursor)).toEqual(allActions);
    expect(await listActions()).toEqual(allActions);
  });
});
