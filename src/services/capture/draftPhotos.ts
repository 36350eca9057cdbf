import { MAX_PHOTO_COUNT } from '@constancia/domain';
import type { PhotoCaptureResult } from '../../platform/device';
import { runBestEffort } from '../tasks/failureLog';
import type { CaptureContext } from './captureContext';
import { deleteUnreferencedFiles } from './discardDraft';
import { findProofDraftById } from './draft';

// The pending photo belongs to the phone, not to a user, and so does this key. Only the user whose
// database holds the draft that it names can claim the photo.
const PENDING_PHOTO_DRAFT_KEY = 'capture.pendingPhotoDraftId';

function canAddPhoto({ drafts }: CaptureContext, draftId: string): boolean {
  return (drafts.findEditableDraft(draftId)?.photoPaths.length ?? Infinity) < MAX_PHOTO_COUNT;
}

function waitUntilLocated({ drafts }: CaptureContext, draftId: string): Promise<void> {
  return new Promise((resolve) => {
    function checkScans(): void {
      const draft = findProofDraftById(drafts.listDrafts(), draftId);
      if (draft?.scans.some(({ isLocating }) => isLocating)) return;
      unsubscribe();
      resolve();
    }
    const unsubscribe = drafts.store.subscribe(checkScans);
    checkScans();
  });
}

async function attachPhoto(
  capture: CaptureContext,
  draftId: string,
  temporaryUri: string,
): Promise<void> {
  const path = `${capture.platform.generateId()}.jpg`;
  await capture.evidenceFiles.importPhoto(temporaryUri, path);
  await runBestEffort(`recordFile with path=${path}`, capture.evidenceJournal.recordFile(path));
  const draft = capture.drafts.findEditableDraft(draftId);
  if (!draft || !canAddPhoto(capture, draftId)) return capture.evidenceJournal.deleteFile(path);
  capture.drafts.saveDraft({ ...draft, photoPaths: [...draft.photoPaths, path] });
  await capture.drafts.flushChanges();
}

/** Opens the system camera and attaches its photo. Rejects when the photo cannot be stored. */
export async function addPhoto(
  capture: CaptureContext,
  draftId: string,
): Promise<PhotoCaptureResult['type']> {
  const { photoCapture, keyValueStorage } = capture.platform;
  // Behind the system camera, Android suspends the location watch and may end the process.
  await waitUntilLocated(capture, draftId);
  await capture.drafts.flushChanges();
  if (!canAddPhoto(capture, draftId)) return 'cancelled';
  // Drops another draft's unclaimed photo, which the key would otherwise assign to this one.
  await runBestEffort('recoverPendingPhoto', photoCapture.recoverPendingPhoto());
  await keyValueStorage.setItem(PENDING_PHOTO_DRAFT_KEY, draftId);

  const result = await photoCapture.capturePhoto();
  if (capture.signal.aborted) return 'cancelled';
  if (result.type === 'captured') await attachPhoto(capture, draftId, result.temporaryUri);
  await runBestEffort('removeItem', keyValueStorage.removeItem(PENDING_PHOTO_DRAFT_KEY));
  return result.type;
}

export async function removePhoto(
  capture: CaptureContext,
  draftId: string,
  path: string,
): Promise<void> {
  const draft = capture.drafts.findEditableDraft(draftId);
  if (!draft) return;
  capture.drafts.saveDraft({
    ...draft,
    photoPaths: draft.photoPaths.filter((other) => other !== path),
  });
  await deleteUnreferencedFiles(capture, [path]);
}

/** Attaches a photo that was taken for one of this user's drafts while the process was ended. */
export async function recoverPendingPhoto(capture: CaptureContext): Promise<void> {
  const { photoCapture, keyValueStorage } = capture.platform;
  const draftId = await keyValueStorage.getItem(PENDING_PHOTO_DRAFT_KEY);
  if (draftId === null || !capture.drafts.findEditableDraft(draftId)) return;
  const temporaryUri = await photoCapture.recoverPendingPhoto();
  if (temporaryUri !== null) await attachPhoto(capture, draftId, temporaryUri);
  await keyValueStorage.removeItem(PENDING_PHOTO_DRAFT_KEY);
}
