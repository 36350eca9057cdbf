import { describe, expect, it, vi } from 'vitest';
import { drafts } from '../storage/schema';
import { SIGNATURE_FIXTURE } from '../testing/fixtures';
import {
  advanceTime,
  openCaptureHarness,
  RECEIVER,
  registerCaptureHooks,
} from './testing/captureHarness';

registerCaptureHooks();

describe('stored drafts', () => {
  it("start the next order's proof with nothing from the previous one", async () => {
    const phone = await openCaptureHarness({}, {});
    await phone.capture.addPhoto(
      await phone.startProof(undefined, { signature: SIGNATURE_FIXTURE }),
    );
    phone.scanOrder(phone.orders[1]);
    expect(phone.listDrafts()[1]).toMatchObject({
      receiverName: '',
      receiverRelation: null,
      signature: null,
      photoPaths: [],
      scans: [{ fix: null }],
    });
  });

  it('write a burst of changes in one transaction', async () => {
    const phone = await openCaptureHarness({});
    const draftId = await phone.startProof();
    await phone.listDraftRows();
    const writeSpy = vi.spyOn(phone.session.data.database, 'write');
    for (const receiverName of ['L', 'Lu', 'Luz'])
      phone.capture.updateProof(draftId, { receiverName });
    await phone.restart();
    expect(writeSpy).toHaveBeenCalledOnce();
    expect(phone.listDrafts()).toMatchObject([{ receiverName: 'Luz' }]);
  });

  it('keep the best fix so far, and stop waiting, after a restart', async () => {
    const phone = await openCaptureHarness({});
    phone.scanOrder(phone.orders[0]);
    phone.gps.emitReading({ accuracyM: 90 });
    await phone.restart();
    expect(phone.listDrafts()[0].scans).toMatchObject([
      { isLocating: false, fix: { accuracyM: 90 } },
    ]);
  });

  it('skip a row of another schema version without deleting it', async () => {
    const phone = await openCaptureHarness({});
    await phone.startProof();
    await phone.session.data.database.write((db) =>
      db.insert(drafts).values({ orderId: 'other', content: { schemaVersion: 2 }, updatedAt: '' }),
    );
    await phone.restart();
    expect(phone.listDrafts()).toHaveLength(1);
    expect(await phone.listDraftRows()).toHaveLength(2);
  });

  it('open with defaults for the newer fields, beside an unreadable draft that stays stored', async () => {
    const phone = await openCaptureHarness({ id: 'order-1' });
    const order = {
      id: 'order-1',
      receiptNumber: 'R-1',
      zoneId: 'zone-1',
      highValue: false,
      unattendedAllowed: false,
      customer: { name: 'Ana Muñoz', address: 'Av. Larco 345', lat: -12.12, lng: -77.03 },
    };
    const scan = {
      deliveryId: 'delivery-1',
      order,
      scannedValue: 'QR-order-1',
      scanMethod: 'ring',
      capturedAt: new Date().toISOString(),
      isLocating: false,
      fix: { lat: -12.12, lng: -77.03, accuracyM: 8, capturedAtMs: Date.now(), mocked: false },
    };
    const proof = {
      ...RECEIVER,
      kind: 'proof',
      id: 'draft-1',
      scans: [scan],
      handoverMethod: 'in_person',
      signature: SIGNATURE_FIXTURE,
      photoPaths: [],
      isAutomatic: false,
    };
    const incident = {
      kind: 'incident',
      id: 'draft-2',
      order,
      reason: 'other',
      note: 'Dog',
      outcome: null,
      rescheduledTo: null,
      photoPaths: [],
    };
    const unreadableDraft = { kind: 'survey' };
    const content = { schemaVersion: 1, drafts: [unreadableDraft, proof, incident] };
    await phone.session.data.database.write((db) =>
      db.insert(drafts).values({ orderId: 'order-1', content, updatedAt: '' }),
    );
    await phone.restart();

    expect(phone.listDrafts()).toMatchObject([proof, incident]);
    expect(await phone.confirmProof('draft-1')).toBe('saved');
    expect(await phone.listDraftRows()).toMatchObject([{ content: { drafts: [unreadableDraft] } }]);
  });

  it('are discarded with an audit entry and without their files', async () => {
    const phone = await openCaptureHarness({ id: 'order-1' });
    const draftId = await phone.startProof();
    await phone.capture.addPhoto(draftId);
    const [path] = phone.listDrafts()[0].photoPaths;
    await phone.capture.discardDraft(draftId);
    expect(await phone.listDraftRows()).toEqual([]);
    expect(await phone.session.data.evidenceFiles.hasFile(path)).toBe(false);
    expect(await phone.listAuditEntries()).toMatchObject([
      { action: 'draft.discarded', entityId: 'order-1' },
    ]);
  });

  it('move to the next receipt when the first one is removed', async () => {
    const phone = await openCaptureHarness(
      { id: 'order-1', customerId: 'c1' },
      { id: 'order-2', customerId: 'c1' },
    );
    const draftId = await phone.startProof();
    phone.scanOrder(phone.orders[1], { type: 'receipts', draftId });
    await Promise.all([1, 2].map(() => phone.capture.removeReceipt(draftId, 'order-1')));
    expect(await phone.listAuditEntries()).toHaveLength(1);
    expect(await phone.listDraftRows()).toMatchObject([
      { orderId: 'order-2', content: { drafts: [RECEIVER] } },
    ]);
  });
});

describe('photos', () => {
  async function openSystemCamera(phone, draftId) {
    let finishCapture;
    phone.photoCapture.capturePhoto.mockReturnValueOnce(
      new Promise((resolve) => (finishCapture = resolve)),
    );
    const result = phone.capture.addPhoto(draftId);
    await advanceTime(0);
    return { result, finishCapture };
  }

  it('are restored with the scan, fix, fields and signature after the process dies in the camera', async () => {
    const phone = await openCaptureHarness({});
    const draftId = await phone.startProof(undefined, { signature: SIGNATURE_FIXTURE });
    await phone.capture.addPhoto(draftId);
    const [expectedDraft] = phone.listDrafts();
    await openSystemCamera(phone, draftId);
    await phone.restart();
    expect(phone.listDrafts()).toEqual([expectedDraft]);
  });

  it('are dropped when the camera returns after another user signed in', async () => {
    const phone = await openCaptureHarness({});
    const { result, finishCapture } = await openSystemCamera(phone, await phone.startProof());
    await phone.restart('courier-2');
    await phone.startProof();
    finishCapture({ type: 'captured', temporaryUri: 'cache://late' });
    expect(await result).toBe('cancelled');
    expect(phone.listDrafts()[0].photoPaths).toEqual([]);
  });

  it('wait for the fix before the system camera opens', async () => {
    const phone = await openCaptureHarness({});
    const { draftId } = phone.scanOrder(phone.orders[0]);
    const result = phone.capture.addPhoto(draftId);
    await advanceTime(3000);
    expect(phone.photoCapture.capturePhoto).not.toHaveBeenCalled();
    phone.gps.emitReading();
    expect(await result).toBe('captured');
  });

  it('stop at three', async () => {
    const phone = await openCaptureHarness({});
    const draftId = await phone.startProof();
    await Promise.all([1, 2, 3, 4].map(() => phone.capture.addPhoto(draftId)));
    expect(phone.listDrafts()[0].photoPaths).toHaveLength(3);
  });
});
