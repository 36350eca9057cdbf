import { orderDetailSchema } from '@constancia/domain';
import { describe, expect, it } from 'vitest';
import { createAuthStorage } from '../../src/services/auth/authStorage';
import { readFixture, upgradeInstallation } from './testing/released-data';

const countRecords = (queryRows) =>
  queryRows(`select (select count(*)::int from orders) as orders, (select count(*)::int from visits) as visits,
    (select count(*)::int from status_history) as history, (select count(*)::int from notifications) as notifications`);

describe('a server that was backed up by 1.0.2', () => {
  it('opens whole, with reconstructed snapshots and corrected results', async () => {
    const { getOrder, queryRows, sofia } = await upgradeInstallation();

    expect(await countRecords(queryRows)).toMatchObject([{ orders: 15, visits: 7 }]);
    for (const { id } of await queryRows('select id from orders')) {
      const order = orderDetailSchema.parse(await getOrder(id));
      for (const visit of order.visits) {
        expect((await sofia.api.get(`/reviews/${visit.id}`)).body.snapshot).toMatchObject({
          receiptNumber: order.receiptNumber,
          customerName: order.customer.name,
          courierName: 'Ana Quispe',
          contractorId: 'contractor-1',
          isReconstructed: true,
        });
      }
    }
    expect(await getOrder('rejected-proof')).toMatchObject({
      status: 'delivered',
      proofIssue: 'rejected',
      visits: [{ outcomeState: 'not_applied' }],
    });
    expect(await getOrder('held')).toMatchObject({ courierId: 'luis', proofIssue: 'in_review' });
    expect(await getOrder('accepted-conflict')).toMatchObject({
      courierId: 'ana',
      status: 'delivered',
      proofIssue: null,
    });
    expect(await queryRows('select id from customers where lat is null order by id')).toEqual([
      { id: 'c-distant' },
      { id: 'c-null-island' },
    ]);
    const [delivery] = (await getOrder('sent-delivery')).visits;
    expect((await sofia.api.get(`/deliveries/${delivery.id}/certificate`)).status).toBe(200);
  });

  it('answers a repeat of each stored request as before, and stores nothing', async () => {
    const installation = await upgradeInstallation();
    const expectedCounts = await countRecords(installation.queryRows);

    for (const { userId, path, body, status } of JSON.parse(readFixture('requests.json'))) {
      const response = await installation[userId].api.post(path, body);
      expect(response.status, `${path}: ${response.body.detail}`).toBe(status);
    }
    expect(await countRecords(installation.queryRows)).toEqual(expectedCounts);
  });
});

describe('a phone that ran 1.0.2', () => {
  it('opens its sign-in, settings, orders, history, outbox and drafts with no connection', async () => {
    const { phone } = await upgradeInstallation();
    phone.setOnline(false);
    const { profile } = await createAuthStorage(phone.platform).readRecord();
    await phone.openSession({ profile, token: null });
    const { capture, history, stores } = phone.session;

    expect(stores.settings.getState()).toMatchObject({
      theme: 'dark',
      scannerMode: 'ring',
      language: 'es',
      orderSort: 'priority',
      defaultOrderFilter: { statuses: ['pending'], date: 'today' },
    });
    expect(phone.listOrders()).toHaveLength(13);
    expect(phone.getOrder('queued-delivery')).toMatchObject({
      status: 'delivered',
      requiredProof: [],
      proofIssue: null,
    });
    expect(await history.listOrderVisits('sent-incident')).toMatchObject([
      { outcome: 'rescheduled', integritySignals: [] },
    ]);
    expect(
      phone.listItems().map(({ orderId, kind, state }) => `${orderId} ${kind} ${state}`),
    ).toEqual([
      'held delivery held',
      'refused delivery refused',
      'refused photo queued',
      'refused photo queued',
      'queued-delivery delivery queued',
      'queued-delivery photo queued',
      'queued-delivery photo queued',
      'queued-incident incident queued',
      'queued-route-start status queued',
    ]);
    expect(capture.drafts.getState().drafts).toMatchObject([
      { receiverName: 'Julio Portero', photoPaths: ['draft-photo.jpg'], signature: { width: 300 } },
      { note: 'Calle cerrada' },
    ]);
  });

  it("uploads a courier's queued and refused work, and a proof from an old draft", async () => {
    const { ana, getOrder, phone, queryRows, sofia } = await upgradeInstallation();
    await phone.openSession(ana);
    const { capture } = phone.session;
    const [draft] = capture.drafts.getState().drafts;
    await capture.confirmProof(draft.id, { promptMessage: 'Confirm', cancelLabel: 'Cancel' });
    await phone.waitUntilUploaded();

    for (const orderId of ['refused', 'queued-delivery', 'proof-draft']) {
      const { status, visits } = await getOrder(orderId);
      expect([status, visits.length]).toEqual(['delivered', 1]);
      const [photoPath] = visits[0].photoPaths;
      expect((await sofia.api.get(`/photos/${photoPath}`)).body).toEqual(
        readFixture(`phone/user-ana/${photoPath}`),
      );
      expect((await sofia.api.get(`/photos/${visits[0].signaturePath}`)).status).toBe(200);
    }
    expect((await getOrder('queued-incident')).status).toBe('rejected');
    expect((await getOrder('queued-route-start')).status).toBe('en_route');
    expect(await countRecords(queryRows)).toMatchObject([{ visits: 11 }]);
  });

  it("uploads a supervisor's queued changes", async () => {
    const { ana, getOrder, phone, sofia } = await upgradeInstallation();
    await phone.openSession(sofia);
    await expect.poll(phone.listItems, { timeout: 30_000 }).toEqual([]);

    expect(await getOrder('queued-rejection')).toMatchObject({
      status: 'pending',
      proofIssue: null,
      visits: [{ reviewState: 'rejected' }],
    });
    expect((await getOrder('queued-assignment')).courierId).toBe('luis');
    expect((await getOrder('queued-priority')).priority).toBe('low');
    expect((await ana.api.get('/notifications')).body.items.map(({ body }) => body)).toContain(
      'Return to the depot',
    );
  });
});
