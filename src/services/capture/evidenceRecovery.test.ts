import { describe, expect, it, vi } from 'vitest';
import { evidenceJournal } from '../storage/schema';
import { advanceTime, openCaptureHarness, registerCaptureHooks } from './testing/captureHarness';
import { SIGNATURE_FIXTURE } from '../testing/fixtures';

registerCaptureHooks();

const MINUTE_MS = 60_000;
const PHOTO_CONTENT = 'cache://door';
const SIGNATURE_CONTENT = JSON.stringify(SIGNATURE_FIXTURE);
const EXPECTED_CONTENTS = [SIGNATURE_CONTENT, PHOTO_CONTENT, SIGNATURE_CONTENT, PHOTO_CONTENT];

async function startProofWithPhoto() {
  const phone = await openCaptureHarness({}, { id: 'order-2' }, { id: 'order-3' });
  const draftId = await phone.startProof(undefined, { signature: SIGNATURE_FIXTURE });
  phone.scanOrder(phone.orders[1], { type: 'receipts', draftId });
  phone.gps.emitReading();
  await phone.capture.addPhoto(draftId);
  return { phone, draftId, photoPath: phone.listDrafts()[0].photoPaths[0] };
}

async function deliverTwoReceipts() {
  const { phone, draftId } = await startProofWithPhoto();
  expect(await phone.confirmProof(draftId)).toBe('saved');
  return { phone, paths: phone.listPayloads('photo').map(({ path }) => path) };
}

const truncateFiles = (phone, paths) =>
  Promise.all(paths.map((path) => phone.session.data.evidenceFiles.writeFile(path, '')));
const readFiles = (phone, paths) =>
  Promise.all(paths.map((path) => phone.session.data.evidenceFiles.readText(path)));
const listJournalRows = (phone) =>
  phone.session.data.database.read((db) => db.select().from(evidenceJournal));
const takeAnotherPhoto = async (phone) =>
  phone.capture.addPhoto(await phone.startProof(phone.orders[2]));

describe('after a power loss', () => {
  it.each([
    ['missing', (files, path) => files.deleteFile(path)],
    ['empty', (files, path) => files.writeFile(path, '')],
    ['truncated', (files, path, content) => files.writeFile(path, content.slice(0, 5))],
    ['zeroed', (files, path, content) => files.writeFile(path, new Uint8Array(content.length))],
  ])('restores the %s files of every receipt, a day later too', async (_name, damageFile) => {
    const { phone, paths } = await deliverTwoReceipts();
    const files = phone.session.data.evidenceFiles;
    for (const path of paths) await damageFile(files, path, await files.readText(path));
    vi.setSystemTime(Date.now() + 24 * 60 * MINUTE_MS);
    await phone.restart();
    expect(await readFiles(phone, paths)).toEqual(EXPECTED_CONTENTS);

    // A restored file is not on disk yet either.
    await truncateFiles(phone, paths);
    await phone.restart();
    expect(await readFiles(phone, paths)).toEqual(EXPECTED_CONTENTS);
  });

  it("restores a draft's photo", async () => {
    const { phone, photoPath } = await startProofWithPhoto();
    await truncateFiles(phone, [photoPath]);
    await phone.restart();
    expect(await readFiles(phone, [photoPath])).toEqual([PHOTO_CONTENT]);
  });

  it('restores a downloaded file', async () => {
    const phone = await openCaptureHarness();
    const path = `${phone.platform.generateId()}.jpg`;
    vi.spyOn(phone.session.api, 'downloadEvidence').mockResolvedValue(Buffer.from('jpeg'));
    await phone.session.evidence.getPhotoUri(path);
    await advanceTime(0);
    await truncateFiles(phone, [path]);
    await phone.restart();
    expect(await readFiles(phone, [path])).toEqual(['jpeg']);
  });

  it('opens when a file cannot be restored, spares its copy, and retries at the next start', async () => {
    const { phone, paths } = await deliverTwoReceipts();
    const [, photoPath, , copyPath] = paths;
    await truncateFiles(phone, [photoPath]);
    const files = phone.session.data.evidenceFiles;
    vi.spyOn(files, 'writeBase64').mockRejectedValueOnce(new Error('ENOSPC'));
    vi.spyOn(phone.platform, 'openEvidenceFiles').mockReturnValueOnce(files);
    await phone.restart();
    expect(await readFiles(phone, [photoPath, copyPath])).toEqual(['', PHOTO_CONTENT]);

    await advanceTime(60 * MINUTE_MS);
    await takeAnotherPhoto(phone);
    await phone.restart();
    expect(await readFiles(phone, paths)).toEqual(EXPECTED_CONTENTS);
  });
});

describe('the journal', () => {
  it('adds no transaction to a confirmation, and no content but one signature', async () => {
    const { phone, draftId } = await startProofWithPhoto();
    const write = vi.spyOn(phone.session.data.database, 'write');
    await phone.confirmProof(draftId);
    expect(write).toHaveBeenCalledOnce();
    const contents = (await listJournalRows(phone)).flatMap((row) => row.contentBase64 ?? []);
    expect(contents.map(atob)).toEqual([PHOTO_CONTENT, SIGNATURE_CONTENT]);
  });

  it.each(['removePhoto', 'discardDraft'])('does not undo a deletion by %s', async (methodName) => {
    const { phone, draftId, photoPath } = await startProofWithPhoto();
    await phone.capture[methodName](draftId, photoPath);
    await phone.restart();
    expect(await phone.session.data.evidenceFiles.hasFile(photoPath)).toBe(false);
  });

  it.each([
    ['start', 1, (phone) => phone.restart()],
    ['file', 10 * MINUTE_MS, takeAnotherPhoto],
  ])(
    'keeps entries for 10 minutes, and deletes them at a later %s',
    async (_name, delayMs, runAction) => {
      const { phone, paths } = await deliverTwoReceipts();
      const countEntries = async () =>
        (await listJournalRows(phone)).filter(({ path }) => paths.includes(path)).length;
      await advanceTime(10 * MINUTE_MS);
      await runAction(phone);
      expect(await countEntries()).toBe(4);
      await advanceTime(delayMs);
      await runAction(phone);
      expect(await countEntries()).toBe(0);
    },
  );

  it('keeps a photo that it has no space to journal', async () => {
    const { phone, draftId } = await startProofWithPhoto();
    phone.disk.isFull = true;
    expect(await phone.capture.addPhoto(draftId)).toBe('captured');
    expect(phone.listDrafts()[0].photoPaths).toHaveLength(2);
  });
});
