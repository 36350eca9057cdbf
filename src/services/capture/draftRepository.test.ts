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
    phone.capture.recordScan({ order: phone.orders[1], scanMethod: 'ring' });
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
    phone.capture.recordScan({ order: phone.orders[0], scanMethod: 'ring' });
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
    const phone = await openCaptureHarness({ id: 'order-1' }, { id: 'order-2' });
    const draftId = await phone.startProof();
    phone.capture.addReceipt(draftId, { order: phone.orders[1], scanMethod: 'ring' });
    await phone.capture.removeReceipt(draftId, 'order-1');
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
    const { draftId } = phone.capture.recordScan({ order: phone.orders[0], scanMethod: 'ring' });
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
