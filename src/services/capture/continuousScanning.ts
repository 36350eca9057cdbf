import { isHandoverAllowed } from '@constancia/domain';
import type { HandoverMethod } from '@constancia/domain';
import { commitProof, type ConfirmationDependencies } from './confirmProof';
import { findProofDraft, findProofDraftById, isBlankProof, type DraftScan } from './draft';
import { recordScan, type MatchedScan, type ScanDependencies } from './proofScans';

export type UnattendedMethod = Exclude<HandoverMethod, 'in_person'>;

/** With `no_fix` and `not_saved`, the scan remains as a draft. */
export type AutomaticResult =
  { type: 'saved' | 'no_fix' | 'not_saved'; scan: DraftScan } | { type: 'interrupted' };

export type UnattendedScanResult =
  | { type: 'matched'; result: Promise<AutomaticResult> }
  | { type: 'already_scanned' }
  | { type: 'needs_proof' };

export { findNextStop, isDeliverable } from '../orders/nextStop';

/** Confirms a continuous scan whose acquisition has ended, or turns it into an ordinary draft. */
export async function settleAutomaticDraft(
  capture: ConfirmationDependencies & ScanDependencies,
  draftId: string,
): Promise<AutomaticResult> {
  const draft = findProofDraftById(capture.drafts.listDrafts(), draftId);
  if (!draft?.isAutomatic || draft.scans[0].isLocating) return { type: 'interrupted' };
  const [scan] = draft.scans;
  const result = await commitProof(capture, draftId, { biometricPassed: false });
  if (result === 'ignored') return { type: 'interrupted' };
  if (result === 'saved') return { type: 'saved', scan };
  capture.drafts.updateProof(draftId, () => ({ isAutomatic: false }));
  return { type: scan.fix ? 'not_saved' : 'no_fix', scan };
}

/** Stores the scan at once, and saves its delivery when its own fix is settled. */
export function deliverUnattended(
  capture: ConfirmationDependencies & ScanDependencies,
  matchedScan: MatchedScan,
  handoverMethod: UnattendedMethod,
): UnattendedScanResult {
  const existingDraft = findProofDraft(capture.drafts.listDrafts(), matchedScan.order.id);
  if (existingDraft?.isAutomatic) return { type: 'already_scanned' };
  const hasEnteredProof = existingDraft !== undefined && !isBlankProof(existingDraft);
  if (hasEnteredProof || !isHandoverAllowed(matchedScan.order, handoverMethod))
    return { type: 'needs_proof' };

  const { draftId, fixSettled } = recordScan(capture, matchedScan);
  capture.drafts.updateProof(draftId, () => ({ handoverMethod, isAutomatic: true }));
  return {
    type: 'matched',
    result: fixSettled.then(() => settleAutomaticDraft(capture, draftId)),
  };
}
