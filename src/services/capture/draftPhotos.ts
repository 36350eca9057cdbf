import { MAX_PHOTO_COUNT } from '@constancia/domain';
import type { PhotoCaptureResult } from '../../platform/device';
import { runBestEffort } from '../tasks/failureLog';
import type { Platform } from '../../platform/platform';
import type { EvidenceFiles } from '../../platform/storage';
import { deleteUnreferencedFiles, type DiscardDependencies } from './discardDraft';
import { findProofDraftById } from './draft';

export interface PhotoDependencies extends DiscardDependencies {
  platform: Pick<Platform, 'generateId' | 'photoCapture'>;
  evidenceFiles: EvidenceFiles;
  signal: AbortSignal;
}

function canAddPhoto({ drafts }: PhotoDependencies, draftId: string): boolean {
  return (drafts.findEditableDraft(draftId)?.photoPaths.length ?? Infinity) < MAX_PHOTO_COUNT;
}

function waitUntilLocated({ drafts }: PhotoDependencies, draftId: string): Promise<void> {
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
  capture: PhotoDependencies,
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
  capture: PhotoDependencies,
  draftId: string,
): Promise<PhotoCaptureResult['type']> {
  const { photoCapture } = capture.platform;
  // Behind the system camera, Android suspends the location watch and may end the process.
  await waitUntilLocated(capture, draftId);
  await capture.drafts.flushChanges();
  if (!canAddPhoto(capture, draftId)) return 'cancelled';

  const result = await photoCapture.capturePhoto();
  if (capture.signal.aborted) return 'cancelled';
  if (result.type === 'captured') await attachPhoto(capture, draftId, result.temporaryUri);
  return result.type;
}

export async function removePhoto(
  capture: PhotoDependencies,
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
