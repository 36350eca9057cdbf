import { isHandoverAllowed, planVisitTransitions } from '@constancia/domain';
import type { HandoverMethod, Order } from '@constancia/domain';
import type { CaptureContext } from './captureContext';
import { commitProof } from './confirmProof';
import { findProofDraft, findProofDraftById, isBlankProof, type DraftScan } from './draft';
import { recordScan, type MatchedScan } from './proofScans';

export type UnattendedMethod = Exclude<HandoverMethod, 'in_person'>;

/** With `no_fix` and `not_saved`, the scan remains as a draft. */
export type AutomaticResult =
  { type: 'saved' | 'no_fix' | 'not_saved'; scan: DraftScan } | { type: 'interrupted' };

export type UnattendedScanResult =
  | { type: 'matched'; result: Promise<AutomaticResult> }
  | { type: 'already_scanned' }
  | { type: 'needs_proof' };

export function isDeliverable({ status }: Pick<Order, 'status'>): boolean {
  return planVisitTransitions(status, 'delivered') !== null;
}

/** Returns the first deliverable stop after `lastOrder` on the route, wrapping to skipped ones. */
export function findNextStop<Stop extends Order>(
  orders: readonly Stop[],
  lastOrder: Pick<Order, 'routeSequence'> | null,
  excludedOrderIds: ReadonlySet<string>,
): Stop | undefined {
  const lastSequence = lastOrder?.routeSequence ?? -1;
  const getSequence = (order: Order): number => order.routeSequence ?? Number.MAX_SAFE_INTEGER;
  let firstStop: Stop | undefined;
  let nextStop: Stop | undefined;
  for (const order of orders) {
    if (!isDeliverable(order) || excludedOrderIds.has(order.id)) continue;
    const sequence = getSequence(order);
    if (!firstStop || sequence < getSequence(firstStop)) firstStop = order;
    if (sequence >= lastSequence && (!nextStop || sequence < getSequence(nextStop)))
      nextStop = order;
  }
  return nextStop ?? firstStop;
}

/** Confirms a continuous scan whose acquisition has ended, or turns it into an ordinary draft. */
export async function settleAutomaticDraft(
  capture: CaptureContext,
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
  capture: CaptureContext,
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
