import { runBestEffort } from '../tasks/failureLog';
import type { CaptureContext, CaptureDependencies } from './captureContext';
import { settleAutomaticDraft } from './continuousScanning';
import { recoverPendingPhoto } from './draftPhotos';
import { DraftRepository } from './draftRepository';
import { createLocationTracker } from './location/locationTracker';

/** Loads the user's drafts, and completes what a lock or the death of the process interrupted. */
export async function openCapture(dependencies: CaptureDependencies): Promise<CaptureContext> {
  const capture: CaptureContext = {
    ...dependencies,
    location: createLocationTracker(dependencies.platform.location),
    drafts: new DraftRepository(dependencies.database),
    confirmingDraftIds: new Set(),
  };
  await capture.drafts.loadDrafts();
  await runBestEffort('recoverPendingPhoto', recoverPendingPhoto(capture));
  for (const { id } of capture.drafts.listDrafts()) await settleAutomaticDraft(capture, id);
  return capture;
}

/** Call after the session's signal aborts, and before its database closes. */
export async function closeCapture({ location, drafts }: CaptureContext): Promise<void> {
  location.dispose();
  await drafts.flushChanges();
}
