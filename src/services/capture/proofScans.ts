import type { Order, ScanMethod } from '@constancia/domain';
import { isAccurateFix } from './location/locationFix';
import type { DraftRepository } from './draftRepository';
import type { LocationTracker } from './location/locationTracker';
import {
  findProofDraft,
  findProofDraftById,
  isBlankProof,
  isScanExpired,
  MAX_RECEIPTS_PER_PROOF,
  orderSnapshotSchema,
} from './draft';
import type { DraftScan, ProofDraft } from './draft';

export interface ScanDependencies {
  platform: { generateId(): string };
  drafts: DraftRepository;
  location: LocationTracker;
  signal: AbortSignal;
}

export interface MatchedScan {
  order: Order;
  scanMethod: ScanMethod;
}

export type AddReceiptResult = 'added' | 'already_scanned' | 'in_other_proof' | 'limit_reached';

function createScan({ platform }: ScanDependencies, { order, scanMethod }: MatchedScan): DraftScan {
  return {
    deliveryId: platform.generateId(),
    order: orderSnapshotSchema.parse(order),
    scannedValue: order.qrValue,
    scanMethod,
    capturedAt: new Date().toISOString(),
    fix: null,
    isLocating: true,
  };
}

/** Replaces the scan of the same order, or appends `scan`. */
function upsertScan(scans: ProofDraft['scans'], scan: DraftScan): ProofDraft['scans'] {
  const index = scans.findIndex(({ order }) => order.id === scan.order.id);
  const updatedScans: ProofDraft['scans'] = [...scans];
  updatedScans[index === -1 ? scans.length : index] = scan;
  return updatedScans;
}

/** Writes each better fix to the scan's draft, whichever screen is showing. */
async function locateScan(
  capture: ScanDependencies,
  { deliveryId, order }: DraftScan,
): Promise<void> {
  const { drafts, location, signal } = capture;
  function updateScan(changes: Partial<DraftScan>): void {
    const draft = findProofDraft(drafts.listDrafts(), order.id);
    // A newer scan of the same order has another deliveryId, and its own acquisition.
    const scan = draft?.scans.find((candidate) => candidate.deliveryId === deliveryId);
    if (!draft || !scan || signal.aborted) return;
    drafts.saveDraft({ ...draft, scans: upsertScan(draft.scans, { ...scan, ...changes }) });
  }
  updateScan({ isLocating: true });
  // An accurate fix ends the wait in the same change, so that the usual scan costs one write.
  const bestFix = await location.acquireLocationFix((fix) =>
    updateScan({ fix, isLocating: !isAccurateFix(fix) }),
  );
  if (!bestFix || !isAccurateFix(bestFix)) updateScan({ isLocating: false });
}

/** Starts the order's proof, or gives its existing one a new time and position and keeps the fields. */
export function recordScan(
  capture: ScanDependencies,
  matchedScan: MatchedScan,
): { draftId: string; fixSettled: Promise<void> } {
  const scan = createScan(capture, matchedScan);
  const draft: ProofDraft = findProofDraft(capture.drafts.listDrafts(), scan.order.id) ?? {
    kind: 'proof',
    id: capture.platform.generateId(),
    scans: [scan],
    handoverMethod: 'in_person',
    receiverName: '',
    receiverRelation: null,
    signature: null,
    photoPaths: [],
    isAutomatic: false,
  };
  capture.drafts.saveDraft({ ...draft, scans: upsertScan(draft.scans, scan), isAutomatic: false });
  return { draftId: draft.id, fixSettled: locateScan(capture, scan) };
}

/** Adds a receipt for the same receiver, or renews its scan if that one expired or has no fix. */
export function addReceipt(
  capture: ScanDependencies,
  draftId: string,
  matchedScan: MatchedScan,
): AddReceiptResult {
  const { drafts } = capture;
  const orderId = matchedScan.order.id;
  const scans = findProofDraftById(drafts.listDrafts(), draftId)?.scans ?? [];
  const previousScan = scans.find(({ order }) => order.id === orderId);
  if (previousScan) {
    const isLocated = previousScan.fix !== null || previousScan.isLocating;
    if (isLocated && !isScanExpired(previousScan, Date.now())) return 'already_scanned';
  } else {
    if (scans.length >= MAX_RECEIPTS_PER_PROOF) return 'limit_reached';
    const otherDraft = findProofDraft(drafts.listDrafts(), orderId);
    if (otherDraft && (otherDraft.isAutomatic || !isBlankProof(otherDraft)))
      return 'in_other_proof';
    if (otherDraft) drafts.deleteDraft(otherDraft.id);
  }
  const scan = createScan(capture, matchedScan);
  drafts.updateProof(draftId, (draft) => ({ scans: upsertScan(draft.scans, scan) }));
  void locateScan(capture, scan);
  return 'added';
}

/** Tries again for each scan without a fix. The scan keeps its time, so the fix counts as late. */
export async function retryLocation(capture: ScanDependencies, draftId: string): Promise<void> {
  if ((await capture.location.checkAccess()) !== 'granted') return;
  const scans = findProofDraftById(capture.drafts.listDrafts(), draftId)?.scans ?? [];
  const unlocatedScans = scans.filter(({ fix, isLocating }) => !fix && !isLocating);
  await Promise.all(unlocatedScans.map((scan) => locateScan(capture, scan)));
}
