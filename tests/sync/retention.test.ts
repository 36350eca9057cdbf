import { describe, expect, it, vi } from 'vitest';
import { notifications, orders, outbox, visits } from '../../src/services/storage/schema';
import { interceptRoute, respondWithProblem } from '../../src/services/testing/faultProxy';
import { SIGNATURE_FIXTURE } from '../../src/services/testing/fixtures';
import { readHistoryCoverage } from '../../src/services/visits/historyCoverage';
import { OTHER_COURIER, startScenario } from './testing/in-memory-scenario';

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

  it.each([40, -40])(
    "keeps the last uploads when the phone's clock is off by %i days",
    async (dayCount) => {
      const { phone, network } = await startScenario();
      let offsetMs = 0;
      const getTrueTimeMs = () => Date.now() - offsetMs;
      phone.platform.systemClock.getMonotonicTimeMs = getTrueTimeMs;
      network.interceptor = async (_request, forwardRequest) => {
        const response = await forwardRequest();
        response.headers['x-server-time'] = new Date(getTrueTimeMs()).toISOString();
        return response;
      };
      function setClockOffset(days: number) {
        vi.setSystemTime(getTrueTimeMs() + days * 86_400_000);
        offsetMs = days * 86_400_000;
      }
      await phone.session.sync.syncNow();

      setClockOffset(Math.min(dayCount, 0));
      const { signaturePath } = await phone.deliverOrder('o1', { isSigned: true });
      await phone.waitUntilUploaded();
      setClockOffset(Math.max(dayCount, 0));
      await syncAfterDays(phone, 1);
      const { database, evidenceFiles } = phone.session.data;
      expect(await evidenceFiles.hasFile(signaturePath)).toBe(true);
      expect(await database.read((db) => db.select().from(outbox))).toHaveLength(2);
    },
  );

  it('deletes an acknowledged visit after 35 days, and reports its day as missing', async () => {
    const { phone, network } = await startScenario();
    const { database } = phone.session.data;
    const date = phone.session.stores.businessDate.getState();
    await phone.deliverOrder('o1');
    await phone.waitUntilUploaded();
    network.interceptor = interceptRoute('POST /deliveries', respondWithProblem('forbidden'));
    const { id } = await phone.deliverOrder('o2');

    await syncAfterDays(phone, 35);
    expect(await database.read((db) => db.select().from(visits))).toHaveLength(2);
    await syncAfterDays(phone, 1);
    expect(await database.read((db) => db.select().from(visits))).toMatchObject([{ id }]);
    const range = { from: date, to: date };
    const coverage = await database.read((db) => readHistoryCoverage(db, range));
    expect(coverage.missingRanges).toEqual([range]);
  });

  it('deletes an order that left the courier at the second daily cleanup', async () => {
    const { phone, reassignOrder } = await startScenario();
    const listRows = () => phone.session.data.database.read((db) => db.select().from(orders));
    await reassignOrder('o1', OTHER_COURIER);
    await syncAfterDays(phone, 1);
    expect(await listRows()).toHaveLength(2);
    await syncAfterDays(phone, 1);
    expect(await listRows()).toMatchObject([{ id: 'o2' }]);
  });

  it('keeps only the newest 100 of the notifications that are over 30 days old', async () => {
    const { phone } = await startScenario();
    const { database } = phone.session.data;
    const rows = Array.from({ length: 150 }, (_, index) => ({
      id: `n${index}`,
      receivedAt: new Date(Date.now() - index).toISOString(),
      readState: 'read',
      content: {},
    }));
    await database.write((db) => db.insert(notifications).values(rows));
    await syncAfterDays(phone, 31);
    expect(await database.read((db) => db.select().from(notifications))).toEqual(
      rows.slice(0, 100),
    );
  });

  it('stops listing a superseded route start after a week, but not a held visit', async () => {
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
