import { describe, expect, it } from 'vitest';
import { saveOrder } from '../../dev/in-memory-server/server-state';
import { createOrderFixture } from '../../src/services/testing/fixtures';
import { COURIER, startScenario } from './testing/in-memory-scenario';

/** `o1` is delivered before the backup; `o2` is delivered, and `o3` started, after it. */
async function startWithBackup() {
  const { phone, server } = await startScenario({ orderCount: 3 });
  await phone.deliverOrder('o1', { isSigned: true });
  await phone.session.sync.syncNow();
  const backup = structuredClone(server);
  saveOrder(server, createOrderFixture({ id: 'o4' }));
  await phone.session.commands.startRoute('o2');
  await phone.deliverOrder('o2', { isSigned: true, photos: [Buffer.from('photo')] });
  await phone.session.commands.startRoute('o3');
  await phone.session.sync.recordAudit('scan.mismatched', 'o3');
  await phone.waitUntilUploaded();
  await phone.session.sync.syncNow();
  const restoreBackup = () => Object.assign(server, backup, { databaseEpoch: 'epoch-2' });
  return { phone, server, restoreBackup };
}

const summarizeOrders = (orders) =>
  Array.from(orders, ({ id, status, version }) => `${id}:${status}:${version}`).sort();

describe('a new databaseEpoch', () => {
  it('sends the lost records before their queued successors after the next sign-in', async () => {
    const { phone, server, restoreBackup } = await startWithBackup();
    await phone.openSession({ ...COURIER, token: null });
    await phone.deliverOrder('o3');
    restoreBackup();

    const profile = { ...COURIER.profile, databaseEpoch: 'epoch-2' };
    await phone.openSession({ ...COURIER, profile });
    await phone.waitUntilUploaded();
    await phone.session.sync.syncNow();

    const expectedOrders = ['o1:delivered:2', 'o2:delivered:3', 'o3:delivered:3'];
    expect(summarizeOrders(server.orders.values())).toEqual(expectedOrders);
    expect(summarizeOrders(phone.listOrders())).toEqual(expectedOrders);
    expect([server.visits.size, server.files.size, server.auditEntries.size]).toEqual([3, 3, 1]);
    expect(phone.listItems()).toEqual([]);
  });

  it('is also noticed by a download, and uploads only the files that were lost', async () => {
    const { phone, server, restoreBackup } = await startWithBackup();
    restoreBackup();
    phone.network.requestedRoutes.length = 0;
    await phone.session.sync.syncNow();
    await phone.waitUntilUploaded();

    expect([server.visits.size, server.files.size]).toEqual([2, 3]);
    expect(phone.network.countRequests('POST /photos')).toBe(2);
    expect(summarizeOrders(phone.listOrders())).toEqual(summarizeOrders(server.orders.values()));
  });
});
