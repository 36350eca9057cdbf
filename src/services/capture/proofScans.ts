import type { Order, ScanMethod } from '@constancia/domain';
import {
  findProofDraft,
  findProofDraftById,
  isBlankProof,
  MAX_RECEIPTS_PER_PROOF,
  orderSnapshotSchema,
  type DraftScan,
  type ProofDraft,
} from './draft';
import type { DraftRepository } from './draftRepository';
import type { DraftLocator } from './location/draftLocator';

export interface ScanDependencies {
  platform: { generateId(): string };
  drafts: DraftRepository;
  locator: DraftLocator;
}

export type AddReceiptResult = 'added' | 'already_scanned' | 'in_other_proof' | 'limit_reached';

/** A null `scanMethod` stands for a code that could not be read. */
export function createScan(
  { platform, locator }: ScanDependencies,
  order: Order,
  scanMethod: ScanMethod | null,
): DraftScan {
  return {
    ...locator.createStamp(),
    deliveryId: platform.generateId(),
    order: orderSnapshotSchema.parse(order),
    scannedValue: scanMethod && order.qrValue,
    scanMethod,
  };
}

function saveScan({ drafts, locator }: ScanDependencies, draft: ProofDraft, scan: DraftScan): void {
  drafts.saveDraft(draft);
  locator.trackStamp(draft, scan.deliveryId);
}

/** Starts the proof of an order that has none, or only a blank one. Returns the draft's id. */
export function startProof(
  dependencies: ScanDependencies,
  scan: DraftScan,
  values?: Partial<Pick<ProofDraft, 'handoverMethod' | 'isAutomatic'>>,
): string {
  const draft: ProofDraft = {
    kind: 'proof',
    id: dependencies.platform.generateId(),
    handoverMethod: 'in_person',
    receiverName: '',
    receiverRelation: null,
    otherRelation: 'other',
    receiverDocument: '',
    signature: null,
    photoPaths: [],
    isAutomatic: false,
    ...findProofDraft(dependencies.drafts.listDrafts(), scan.order.id),
    ...values,
    scans: [scan],
  };
  saveScan(dependencies, draft, scan);
  return draft.id;
}

/** Gives a receipt of the draft another time and position, and keeps everything entered. */
export function replaceScan(
  dependencies: ScanDependencies,
  draft: ProofDraft,
  scan: DraftScan,
): void {
  const scans = draft.scans.map((other) => (other.order.id === scan.order.id ? scan : other));
  saveScan(dependencies, { ...draft, scans: scans as ProofDraft['scans'] }, scan);
}

/** Adds a receipt for the same receiver. The receipt's own blank draft, if any, ends. */
export function addReceipt(
  dependencies: ScanDependencies,
  draftId: string,
  scan: DraftScan,
): AddReceiptResult {
  const { drafts } = dependencies;
  const draft = findProofDraftById(drafts.listDrafts(), draftId);
  if (!draft) throw new Error(`No proof draft with draftId=${draftId}`);
  const ownDraft = findProofDraft(drafts.listDrafts(), scan.order.id);
  if (ownDraft === draft) return 'already_scanned';
  if (ownDraft && !isBlankProof(ownDraft)) return 'in_other_proof';
  if (draft.scans.length >= MAX_RECEIPTS_PER_PROOF) return 'limit_reached';

  const extendedDraft: ProofDraft = { ...draft, scans: [...draft.scans, scan] };
  if (ownDraft?.scans[0] === scan) drafts.saveDraft(extendedDraft);
  else saveScan(dependencies, extendedDraft, scan);
  if (ownDraft) drafts.deleteDraft(ownDraft.id);
  return 'added';
}
