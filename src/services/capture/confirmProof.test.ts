import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { orders } from '../storage/schema';
import { SIGNATURE_FIXTURE } from '../testing/fixtures';
import { findScanBlocker } from './proofRules';
import {
  advanceTime,
  DOOR,
  openCaptureHarness,
  RECEIVER,
  registerCaptureHooks,
} from './testing/captureHarness';

registerCaptureHooks();

const listVisits = (phone) => phone.session.history.listOrderVisits(phone.orders[0].id);

describe('time and position', () => {
  it('are those of the scan when the courier confirms two minutes later and 300 m away', async () => {
    const phone = await openCaptureHarness({});
    phone.capture.location.retainWatch();
    const draftId = await phone.startProof();
    await advanceTime(120_000);
    phone.gps.emitReading({ lat: -12.1227, lng: -77.03, accuracyM: 3 });
    expect(await phone.confirmProof(draftId)).toBe('saved');
    expect(phone.listPayloads('delivery')).toMatchObject([
      {
        capturedAt: '2027-01-07T15:00:00.000Z',
        locationCapturedAt: '2027-01-07T15:00:00.000Z',
        lat: -12.12,
        accuracyM: 8,
        scanMethod: 'ring',
        biometricPassed: null,
      },
    ]);
  });

  it('block confirmation without a fix, and record the next fix with its own time', async () => {
    const phone = await openCaptureHarness({});
    const { draftId } = phone.scanOrder(phone.orders[0]);
    phone.capture.updateProof(draftId, RECEIVER);
    const getBlocker = () => findScanBlocker(phone.listDrafts()[0].scans);
    expect(getBlocker()).toBe('locating');
    await advanceTime(15_000);
    expect(getBlocker()).toBe('no_fix');
    expect(await phone.confirmProof(draftId)).toBe('not_ready');

    await advanceTime(5000);
    phone.gps.emitReading();
    await phone.confirmProof(draftId);
    expect(phone.listPayloads('delivery')).toMatchObject([
      { capturedAt: '2027-01-07T15:00:00.000Z', locationCapturedAt: '2027-01-07T15:00:20.000Z' },
    ]);
  });

  it('stay those of the scan after 31 minutes and a restart, which sends the delivery to Review', async () => {
    const phone = await openCaptureHarness({});
    const draftId = await phone.startProof(undefined, { signature: SIGNATURE_FIXTURE });
    await advanceTime(31 * 60_000);
    await phone.restart();
    expect(await phone.confirmProof(draftId)).toBe('saved');
    expect(phone.listPayloads('delivery')).toMatchObject([
      {
        ...RECEIVER,
        lat: -12.12,
        capturedAt: '2027-01-07T15:00:00.000Z',
        confirmedAt: '2027-01-07T15:31:00.000Z',
      },
    ]);
    expect(await listVisits(phone)).toMatchObject([{ reviewReasons: ['late_confirmation'] }]);
  });

  it("follow the server's clock when the phone's is set to 2010 and corrected before Confirm", async () => {
    const phone = await openCaptureHarness({});
    const trueTimeMs = Date.now();
    phone.platform.systemClock.getMonotonicTimeMs = () => trueTimeMs;
    phone.session.clock.startContact()('2027-01-07T15:00:00.000Z');
    vi.setSystemTime('2010-01-01T15:00:00Z');
    const draftId = await phone.startProof();
    vi.setSystemTime(trueTimeMs);
    await phone.confirmProof(draftId);
    expect(phone.listPayloads('delivery')).toMatchObject([
      {
        capturedAt: '2027-01-07T15:00:00.000Z',
        locationCapturedAt: '2027-01-07T15:00:00.000Z',
        confirmedAt: '2027-01-07T15:00:00.000Z',
        deviceCapturedAt: '2010-01-01T15:00:00.000Z',
      },
    ]);
    expect(await listVisits(phone)).toMatchObject([{ reviewReasons: ['clock_skew'] }]);
  });
});

describe('confirmation', () => {
  it('saves one delivery, after one prompt, when Confirm is tapped repeatedly', async () => {
    const phone = await openCaptureHarness({ highValue: true });
    const draftId = await phone.startProof();
    expect(await Promise.all([phone.confirmProof(draftId), phone.confirmProof(draftId)])).toEqual([
      'saved',
      'ignored',
    ]);
    expect(await phone.confirmProof(draftId)).toBe('ignored');
    expect(phone.biometrics.authenticate).toHaveBeenCalledOnce();
    expect(phone.listPayloads('delivery')).toMatchObject([{ biometricPassed: true }]);
    expect(await phone.listDraftRows()).toEqual([]);
  });

  it.each(['cancelled', 'failed', 'locked_out'])(
    'saves nothing when the prompt is %s',
    async (result) => {
      const phone = await openCaptureHarness({ highValue: true });
      phone.biometrics.authenticate.mockResolvedValue(result);
      expect(await phone.confirmProof(await phone.startProof())).toBe(result);
      expect(phone.session.sync.listOutboxItems()).toEqual([]);
      expect(await phone.listDraftRows()).toHaveLength(1);
    },
  );

  it('saves a high-value delivery as unverified on a phone without biometrics', async () => {
    const phone = await openCaptureHarness({ highValue: true });
    phone.biometrics.isAvailable.mockResolvedValue(false);
    await phone.confirmProof(await phone.startProof());
    expect(phone.listPayloads('delivery')).toMatchObject([{ biometricPassed: false }]);
  });

  it('keeps the draft on a full disk, and saves it once there is space', async () => {
    const phone = await openCaptureHarness({});
    phone.disk.isFull = true;
    const draftId = await phone.startProof(undefined, { signature: SIGNATURE_FIXTURE });
    expect(await phone.confirmProof(draftId)).toBe('write_failed');
    expect(phone.capture.drafts.getState()).toMatchObject({
      drafts: [RECEIVER],
      hasWriteFailed: true,
    });
    expect(phone.session.sync.listOutboxItems()).toEqual([]);
    phone.disk.isFull = false;
    expect(await phone.confirmProof(draftId)).toBe('saved');
    expect(await phone.listDraftRows()).toEqual([]);
  });

  it('reports the delivery as saved when the UI throws after the commit', async () => {
    const phone = await openCaptureHarness({});
    const draftId = await phone.startProof();
    vi.spyOn(console, 'error').mockImplementation(() => {});
    for (const store of [phone.capture.drafts, phone.session.stores.orders]) {
      store.subscribe(() => {
        throw new Error('Render failed');
      });
    }
    expect(await phone.confirmProof(draftId)).toBe('saved');
    expect(phone.listPayloads('delivery')).toHaveLength(1);
  });

  it('ignores edits, photo removal and Discard while the commit is in flight', async () => {
    const phone = await openCaptureHarness({});
    const draftId = await phone.startProof();
    await phone.capture.addPhoto(draftId);
    const [path] = phone.listDrafts()[0].photoPaths;
    const confirmation = phone.confirmProof(draftId);
    phone.capture.updateProof(draftId, { receiverName: 'Late edit' });
    await Promise.all([
      phone.capture.removePhoto(draftId, path),
      phone.capture.discardDraft(draftId),
      confirmation,
    ]);
    expect(phone.listPayloads('delivery')).toMatchObject([{ ...RECEIVER, photoPaths: [path] }]);
    expect(await phone.session.data.evidenceFiles.hasFile(path)).toBe(true);
    expect(await phone.listDraftRows()).toEqual([]);
  });

  it('saves the proof of an order that has left the courier', async () => {
    const phone = await openCaptureHarness({ id: 'order-1' });
    const draftId = await phone.startProof();
    await phone.session.data.database.write((db) =>
      db.update(orders).set({ isHidden: true }).where(eq(orders.id, 'order-1')),
    );
    await phone.restart();
    expect(phone.session.stores.orders.getState().orders).toEqual([]);
    expect(await phone.confirmProof(draftId)).toBe('saved');
  });

  it('does not store a dot as a signature', async () => {
    const phone = await openCaptureHarness({});
    const signature = { ...SIGNATURE_FIXTURE, strokes: [[[5, 5]]] };
    await phone.confirmProof(await phone.startProof(undefined, { signature }));
    expect(phone.listPayloads('delivery')).toMatchObject([{ signaturePath: null }]);
  });

  it.each([
    { receiverName: ' A ' },
    { receiverName: 'A'.repeat(81) },
    { receiverRelation: null },
    { handoverMethod: 'mailbox' },
  ])('refuses %o', async (changes) => {
    const phone = await openCaptureHarness({});
    expect(await phone.confirmProof(await phone.startProof(undefined, changes))).toBe('not_ready');
  });

  it('drops the receiver and signature from an unattended handover', async () => {
    const phone = await openCaptureHarness({ unattendedAllowed: true });
    await phone.confirmProof(
      await phone.startProof(undefined, {
        handoverMethod: 'under_door',
        signature: SIGNATURE_FIXTURE,
      }),
    );
    expect(phone.listPayloads('delivery')).toMatchObject([
      {
        handoverMethod: 'under_door',
        receiverName: null,
        receiverRelation: null,
        signaturePath: null,
      },
    ]);
  });
});

describe('several receipts for one receiver', () => {
  it('gives each its own time, position and copies of the evidence', async () => {
    const phone = await openCaptureHarness(
      { customerId: 'c1' },
      { customerId: 'c1', highValue: true },
    );
    const draftId = await phone.startProof(undefined, { signature: SIGNATURE_FIXTURE });
    await phone.capture.addPhoto(draftId);
    await advanceTime(20_000);
    for (let index = 0; index < 2; index++)
      phone.scanOrder(phone.orders[1], { type: 'receipts', draftId });
    expect(await phone.takeSounds()).toEqual(['added:success', 'already_scanned:duplicate']);
    phone.gps.emitReading({ lat: -12.1201 });
    await advanceTime(0);
    await phone.confirmProof(draftId);

    const deliveries = phone.listPayloads('delivery');
    expect(deliveries).toMatchObject([
      { ...RECEIVER, capturedAt: '2027-01-07T15:00:00.000Z', lat: -12.12, biometricPassed: null },
      { ...RECEIVER, capturedAt: '2027-01-07T15:00:20.000Z', lat: -12.1201, biometricPassed: true },
    ]);
    expect(new Set(phone.listPayloads('photo').map(({ path }) => path)).size).toBe(4);
    for (const { signaturePath, photoPaths } of deliveries) {
      expect(JSON.parse(await phone.session.data.evidenceFiles.readText(signaturePath))).toEqual(
        SIGNATURE_FIXTURE,
      );
      expect(await phone.session.data.evidenceFiles.readText(photoPaths[0])).toBe('cache://door');
    }
  });

  it('takes a receipt from its own blank draft, but not from one with a receiver', async () => {
    const phone = await openCaptureHarness({}, {}, {});
    const [, blankOrder, namedOrder] = phone.orders;
    const draftId = await phone.startProof();
    await phone.startProof(blankOrder, { receiverName: '' });
    await phone.startProof(namedOrder);
    for (const order of [blankOrder, namedOrder])
      phone.scanOrder(order, { type: 'receipts', draftId });
    expect(await phone.takeSounds()).toEqual(['added:success', 'in_other_proof:error']);
    expect(phone.listDrafts().map(({ scans }) => scans.length)).toEqual([2, 1]);
  });

  async function startProofForTwoCustomers() {
    const phone = await openCaptureHarness(
      { customerId: 'c1' },
      { customerId: 'c2' },
      { customerId: 'c1' },
    );
    const draftId = await phone.startProof();
    for (const order of phone.orders.slice(1))
      phone.scanOrder(order, { type: 'receipts', draftId });
    phone.gps.emitReading();
    async function confirmRelations() {
      await phone.confirmProof(draftId);
      return phone.listPayloads('delivery').map(({ receiverRelation }) => receiverRelation);
    }
    return { phone, draftId, confirmRelations };
  }

  it.each([
    [{}, 'other'],
    [{ otherRelation: 'neighbour' }, 'neighbour'],
  ])(
    "records the holder only for that customer's receipts, with %o",
    async (changes, expectedRelation) => {
      const { phone, draftId, confirmRelations } = await startProofForTwoCustomers();
      phone.capture.updateProof(draftId, changes);
      expect(await confirmRelations()).toEqual(['holder', expectedRelation, 'holder']);
    },
  );

  it.each([
    [[0], ['holder', 'other']],
    [[0, 2], ['other']],
  ])(
    'never makes another customer the holder when receipts %o are removed',
    async (indexes, expectedRelations) => {
      const { phone, draftId, confirmRelations } = await startProofForTwoCustomers();
      for (const index of indexes)
        await phone.capture.removeReceipt(draftId, phone.orders[index].id);
      expect(await confirmRelations()).toEqual(expectedRelations);
      expect(phone.listPayloads('delivery').at(-1).orderId).toBe(phone.orders[1].id);
    },
  );
});

describe('required proof', () => {
  it.each([
    [
      'signature',
      (phone, draftId) => phone.capture.updateProof(draftId, { signature: SIGNATURE_FIXTURE }),
    ],
    ['photo', (phone, draftId) => phone.capture.addPhoto(draftId)],
    [
      'receiver_document',
      (phone, draftId) => phone.capture.updateProof(draftId, { receiverDocument: ' 40123456 ' }),
    ],
  ])(
    'refuses a proof until it has the %s that any of its orders demands',
    async (kind, addProof) => {
      const phone = await openCaptureHarness({}, { requiredProof: [kind] });
      const draftId = await phone.startProof();
      phone.scanOrder(phone.orders[1], { type: 'receipts', draftId });
      phone.gps.emitReading(DOOR);
      expect(await phone.confirmProof(draftId)).toBe('not_ready');
      await addProof(phone, draftId);
      expect(await phone.confirmProof(draftId)).toBe('saved');
      expect(await phone.session.history.listOrderVisits(phone.orders[1].id)).toMatchObject([
        { reviewReasons: [] },
      ]);
    },
  );

  it('takes a photo instead of an unreadable code, and leaves the order to a supervisor', async () => {
    const phone = await openCaptureHarness({});
    const { draftId } = phone.capture.startUnscannedProof(phone.orders[0]);
    phone.gps.emitReading(DOOR);
    phone.capture.updateProof(draftId, RECEIVER);
    expect(await phone.confirmProof(draftId)).toBe('not_ready');
    await phone.capture.addPhoto(draftId);
    await phone.confirmProof(draftId);
    expect(await listVisits(phone)).toMatchObject([
      { scannedValue: null, outcomeState: 'not_applied', reviewReasons: ['code_unreadable'] },
    ]);
    expect(phone.scanOrder()).toBeNull();
    expect(await phone.takeSounds()).toEqual(['in_review:duplicate']);
  });
});
