import { describe, expect, it, vi } from 'vitest';
import { outbox, visits } from '../../src/services/storage/schema';
import { interceptRoute, respondWithProblem } from '../../src/services/testing/faultProxy';
import { SIGNATURE_FIXTURE } from '../../src/services/testing/fixtures';
import { startScenario } from './testing/in-memory-scenario';

async function syncAfterDays(phone, dayCount) {
  await phone.waitUntilIdle();
  vi.setSystemTime(Date.now() + dayCount * 24 * 60 * 60_000);
  phone.platform.setForeground(true);
  await phone.waitUntilIdle();
}

describe('deleteExpiredData', () => {
  it('keeps a finished order for 7 days, and an open one indefinitely', async () => {
    const { phone } = await startScenario();
    await phone.deliverOrder('o1');
    await syncAfterDays(phone, 7);
    expect(phone.listOrders()).toHaveLength(2);
    await syncAfterDays(phone, 1);
    expect(phone.listOrders()).toMatchObject([{ id: 'o2' }]);
  });

  it('evicts an acknowledged file after 30 days, and never an unsent file or a visit', async () => {
    const { phone, network } = await startScenario();
    const { evidence } = phone.session;
    const { database, evidenceFiles } = phone.session.data;
    const acknowledged = await phone.deliverOrder('o1', { isSigned: true });
    await phone.waitUntilUploaded();
    network.interceptor = interceptRoute('POST /photos', respondWithProblem('invalid_evidence'));
    const refused = await phone.deliverOrder('o2', { isSigned: true });

    await syncAfterDays(phone, 30);
    expect(await evidenceFiles.hasFile(acknowledged.signaturePath)).toBe(true);
    await syncAfterDays(phone, 1);
    expect(await evidenceFiles.hasFile(acknowledged.signaturePath)).toBe(false);
    expect(await evidence.readSignature(acknowledged.signaturePath)).toEqual(SIGNATURE_FIXTURE);

    expect(await evidenceFiles.hasFile(refused.signaturePath)).toBe(true);
    expect(await database.read((db) => db.select().from(visits))).toHaveLength(2);
    expect(await database.read((db) => db.select().from(outbox))).toMatchObject([
      { orderId: 'o2', state: 'refused' },
    ]);
    expect(phone.listOrders()).toMatchObject([{ id: 'o2', isUnsent: true }]);
  });

  it('stops listing a superseded write after a week, but not a held visit', async () => {
    const { phone, server } = await startScenario();
    server.failureMode = 'conflict';
    await phone.session.commands.startRoute('o1');
    await phone.deliverOrder('o1');
    await syncAfterDays(phone, 7);
    expect(phone.listItems()).toHaveLength(2);
    await syncAfterDays(phone, 40);
    expect(phone.listItems()).toMatchObject([{ state: 'held' }]);
  });
});
