import type { StoreApi } from 'zustand/vanilla';
import type { BiometricLabels, PhotoCaptureResult } from '../../platform/device';
import type { Platform } from '../../platform/platform';
import type { LocalDatabase } from '../storage/localDatabase';
import { runBestEffort } from '../tasks/failureLog';
import {
  confirmProof,
  type ConfirmationDependencies,
  type ConfirmationResult,
} from './confirmProof';
import {
  deliverUnattended,
  settleAutomaticDraft,
  type UnattendedMethod,
  type UnattendedScanResult,
} from './continuousScanning';
import { discardDraft, removeDraftOrder } from './discardDraft';
import type { IncidentDraft, ProofDraft } from './draft';
import { addPhoto, removePhoto, type PhotoDependencies } from './draftPhotos';
import { DraftRepository, type DraftsState } from './draftRepository';
import { createLocationTracker, type LocationTracker } from './location/locationTracker';
import {
  addReceipt,
  recordScan,
  retryLocation,
  type AddReceiptResult,
  type MatchedScan,
  type ScanDependencies,
} from './proofScans';
import { submitIncident, type IncidentDependencies } from './submitIncident';

/** Everything from a scan to a confirmed visit, for one signed-in courier. */
export interface CaptureService {
  drafts: StoreApi<DraftsState>;
  location: LocationTracker;
  signal: AbortSignal;
  generateId(): string;
  recordScan(scan: MatchedScan): { draftId: string; fixSettled: Promise<void> };
  recordMismatch(orderId: string): Promise<void>;
  deliverUnattended(scan: MatchedScan, method: UnattendedMethod): UnattendedScanResult;
  addReceipt(draftId: string, scan: MatchedScan): AddReceiptResult;
  removeReceipt(draftId: string, orderId: string): Promise<void>;
  retryLocation(draftId: string): Promise<void>;
  isDraftEditable(draftId: string): boolean;
  updateProof(draftId: string, changes: Partial<ProofDraft>): void;
  confirmProof(draftId: string, labels: BiometricLabels): Promise<ConfirmationResult>;
  updateIncident(draft: IncidentDraft): void;
  submitIncident(draft: IncidentDraft): Promise<void>;
  addPhoto(draftId: string): Promise<PhotoCaptureResult['type']>;
  removePhoto(draftId: string, path: string): Promise<void>;
  discardDraft(draftId: string): Promise<void>;
  /** Call after the session's signal aborts, and before its database closes. */
  close(): Promise<void>;
}

type CaptureDependencies = Omit<
  ConfirmationDependencies & IncidentDependencies & PhotoDependencies & ScanDependencies,
  'drafts' | 'location' | 'confirmingDraftIds'
> & { database: LocalDatabase; platform: Pick<Platform, 'location'> };

/** Loads the user's drafts, and completes what a lock or the end of the process interrupted. */
export async function openCaptureService(options: CaptureDependencies): Promise<CaptureService> {
  const location = createLocationTracker(options.platform.location);
  const drafts = new DraftRepository(options.database);
  const dependencies = { ...options, location, drafts, confirmingDraftIds: new Set<string>() };
  await drafts.loadDrafts();
  for (const { id } of drafts.listDrafts()) await settleAutomaticDraft(dependencies, id);

  return {
    drafts: drafts.store,
    location,
    signal: options.signal,
    generateId: options.platform.generateId,
    recordScan: (scan) => recordScan(dependencies, scan),
    recordMismatch: (orderId) =>
      runBestEffort('recordAudit', options.recordAudit('scan.mismatched', orderId)),
    deliverUnattended: (scan, method) => deliverUnattended(dependencies, scan, method),
    addReceipt: (draftId, scan) => addReceipt(dependencies, draftId, scan),
    removeReceipt: (draftId, orderId) => removeDraftOrder(dependencies, draftId, orderId),
    retryLocation: (draftId) => retryLocation(dependencies, draftId),
    isDraftEditable: (draftId) => drafts.findEditableDraft(draftId) !== undefined,
    updateProof: (draftId, changes) => drafts.updateProof(draftId, () => changes),
    confirmProof: (draftId, labels) => confirmProof(dependencies, draftId, labels),
    updateIncident: (draft) => drafts.saveDraft(draft),
    submitIncident: (draft) => submitIncident(dependencies, draft),
    addPhoto: (draftId) => addPhoto(dependencies, draftId),
    removePhoto: (draftId, path) => removePhoto(dependencies, draftId, path),
    discardDraft: (draftId) => discardDraft(dependencies, draftId),
    async close() {
      location.dispose();
      await drafts.flushChanges();
    },
  };
}
