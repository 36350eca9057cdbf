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

/** Adds the evidence file at `path` to the draft, or deletes it when the draft takes no more. */
export async function attachPhoto(
  dependencies: PhotoDependencies,
  draftId: string,
  path: string,
): Promise<void> {
  await runBestEffort(
    `recordFile with path=${path}`,
    dependencies.evidenceJournal.recordFile(path),
  );
  const draft = dependencies.drafts.findEditableDraft(draftId);
  if (!draft || !canAddPhoto(dependencies, draftId))
    return dependencies.evidenceJournal.deleteFile(path);
  dependencies.drafts.saveDraft({ ...draft, photoPaths: [...draft.photoPaths, path] });
  await dependencies.drafts.flushChanges();
}

/** Opens the camera and attaches its photo. Rejects when the photo cannot be stored. */
export async function addPhoto(
  dependencies: PhotoDependencies,
  draftId: string,
): Promise<PhotoCaptureResult['type']> {
  const { generateId, photoCapture } = dependencies.platform;
  // Behind its camera, the system can suspend the location watch or end the process.
  await waitUntilLocated(dependencies, draftId);
  await dependencies.drafts.flushChanges();
  if (!canAddPhoto(dependencies, draftId)) return 'cancelled';

  const result = await photoCapture.capturePhoto();
  if (dependencies.signal.aborted) return 'cancelled';
  if (result.type === 'captured') {
    const path = `${generateId()}.jpg`;
    await dependencies.evidenceFiles.importPhoto(result.temporaryUri, path);
    await attachPhoto(dependencies, draftId, path);
  }
  return result.type;
}

export async function removePhoto(
  dependencies: PhotoDependencies,
  draftId: string,
  path: string,
): Promise<void> {
  const draft = dependencies.drafts.findEditableDraft(draftId);
  if (!draft) return;
  dependencies.drafts.saveDraft({
    ...draft,
    photoPaths: draft.photoPaths.filter((other) => other !== path),
  });
  await deleteUnreferencedFiles(dependencies, [path]);
}
