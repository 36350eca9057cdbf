import type { Order, ScanMethod } from '@constancia/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { PhotoCaptureResult } from '../../platform/device';
import type { Platform } from '../../platform/platform';
import type { LocalDatabase } from '../storage/localDatabase';
import { runBestEffort } from '../tasks/failureLog';
import {
  createProofConfirmer,
  type ConfirmationDependencies,
  type ConfirmProof,
} from './confirmProof';
import { discardDraft, removeDraftOrder } from './discardDraft';
import {
  findProofDraft,
  findProofDraftById,
  type ProofDraft,
  type ProofFields,
  type ProofReference,
} from './draft';
import { addPhoto, removePhoto } from './draftPhotos';
import { DraftRepository, type DraftsState } from './draftRepository';
import {
  createIncidentCapture,
  type IncidentCapture,
  type IncidentDependencies,
} from './incidentCapture';
import { createDraftLocator } from './location/draftLocator';
import { createLocationTracker, type LocationTracker } from './location/locationTracker';
import { openCodeMatcher, type CodeMatcher } from './scanning/codeMatcher';
import type { ScannerCorrection } from './scanning/scannerCorrection';
import { ScanNotices, type AnnouncementHandler } from './scanNotices';
import { ScanRouter, type ScanTarget } from './scanRouter';
import { ScanRun, type ScanRunDependencies, type UnattendedMethod } from './scanRun';

/** Everything from a scan to a confirmed visit, for one signed-in courier. */
export interface CaptureService extends IncidentCapture {
  drafts: StoreApi<DraftsState>;
  notices: ScanNotices['store'];
  offers: ScanRouter['store'];
  run: ScanRun['store'];
  location: LocationTracker;
  codes: CodeMatcher;

  handleCode(code: string, scanMethod: ScanMethod, target: ScanTarget): ProofReference | null;
  onAnnouncement(handler: AnnouncementHandler): () => void;
  clearNotice(): void;
  correctScanner(correction: ScannerCorrection): void;
  acceptOffer(): void;
  dismissOffer(draftId: string): void;

  setUnattendedMethod(method: UnattendedMethod | null): void;
  undoScan: ScanRun['undoScan'];
  reportMistake: ScanRun['reportMistake'];
  /** Call when a form opens for the order: its continuous scan then no longer saves by itself. */
  stopAutomaticSave(orderId: string): void;

  startUnscannedProof(order: Order): ProofReference;
  updateProof(draftId: string, changes: Partial<ProofFields & Pick<ProofDraft, 'signature'>>): void;
  removeReceipt(draftId: string, orderId: string): Promise<void>;
  confirmProof: ConfirmProof;

  /** False once the draft is being saved, or is gone. */
  isDraftEditable(draftId: string): boolean;
  addPhoto(draftId: string): Promise<PhotoCaptureResult['type']>;
  removePhoto(draftId: string, path: string): Promise<void>;
  discardDraft(draftId: string): Promise<void>;

  /** Saves the continuous scans that have any fix. Call after `signal` aborts, before the database closes. */
  close(): Promise<void>;
}

type CaptureDependencies = Omit<
  ConfirmationDependencies & IncidentDependencies & ScanRunDependencies,
  'drafts' | 'location' | 'locator' | 'notices'
> & { database: LocalDatabase; platform: Pick<Platform, 'keyValueStorage' | 'location'> };

/** Loads the user's drafts, and completes what the end of the process interrupted. */
export async function openCaptureService(options: CaptureDependencies): Promise<CaptureService> {
  const { clock, database, orders, platform } = options;
  const drafts = new DraftRepository(database);
  await drafts.loadDrafts();
  const codes = await openCodeMatcher(platform.keyValueStorage, orders.store);
  const location = createLocationTracker(platform.location);
  const locator = createDraftLocator({ drafts, location, clock });
  const notices = new ScanNotices();
  const dependencies = { ...options, drafts, location, locator, notices };
  const run = new ScanRun(dependencies);
  const router = new ScanRouter({ ...dependencies, codes, run });
  const confirmProof = createProofConfirmer(dependencies);
  await run.waitForCommits();

  return {
    ...createIncidentCapture(dependencies),
    drafts: drafts.store,
    notices: notices.store,
    offers: router.store,
    run: run.store,
    location,
    codes,

    handleCode: (code, scanMethod, target) => router.handleCode(code, scanMethod, target),
    onAnnouncement: (handler) => notices.onAnnouncement(handler),
    clearNotice: () => notices.showNotice(null),
    correctScanner(correction) {
      void runBestEffort('setCorrection', codes.setCorrection(correction));
      notices.publishNotice({ type: 'scanner_corrected' });
    },
    acceptOffer: () => router.acceptOffer(),
    dismissOffer: (draftId) => router.dismissOffer(draftId),

    setUnattendedMethod: (method) => run.setUnattendedMethod(method),
    undoScan: (visitId) => run.undoScan(visitId),
    reportMistake: (visitId) => run.reportMistake(visitId),
    stopAutomaticSave(orderId) {
      const draft = findProofDraft(drafts.listDrafts(), orderId);
      if (draft) run.stopAutomaticSave(draft.id);
    },

    startUnscannedProof: (order) => router.startUnscannedProof(order),
    updateProof: (draftId, changes) => drafts.updateProof(draftId, changes),
    removeReceipt: (draftId, orderId) => removeDraftOrder(dependencies, draftId, orderId),
    async confirmProof(draftId, labels) {
      const draft = findProofDraftById(drafts.listDrafts(), draftId);
      const result = await confirmProof(draftId, labels);
      if (draft && result === 'saved') run.recordProof(draft);
      return result;
    },

    isDraftEditable: (draftId) => drafts.findEditableDraft(draftId) !== undefined,
    addPhoto: (draftId) => addPhoto(dependencies, draftId),
    removePhoto: (draftId, path) => removePhoto(dependencies, draftId, path),
    discardDraft: (draftId) => discardDraft(dependencies, draftId),

    async close() {
      locator.dispose();
      location.dispose();
      await run.waitForCommits();
      await drafts.flushChanges();
    },
  };
}
