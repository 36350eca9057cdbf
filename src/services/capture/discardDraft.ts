import type { RecordAudit } from '../outbox/deviceAudit';
import { runBestEffort } from '../tasks/failureLog';
import type { EvidenceJournal } from '../visits/evidenceJournal';
import { listDraftOrderIds } from './draft';
import type { DraftRepository } from './draftRepository';
import { listDraftFiles } from './proofEvidence';

export interface DiscardDependencies {
  drafts: DraftRepository;
  evidenceJournal: EvidenceJournal;
  recordAudit: RecordAudit;
}

/** Deletes files only once no stored draft refers to them. */
export async function deleteUnreferencedFiles(
  capture: DiscardDependencies,
  paths: string[],
): Promise<void> {
  if (!(await capture.drafts.flushChanges())) return;
  for (const path of paths) {
    await runBestEffort(`deleteFile with path=${path}`, capture.evidenceJournal.deleteFile(path));
  }
}

function auditDiscard(capture: DiscardDependencies, orderId: string): Promise<void> {
  return runBestEffort(
    `recordAudit with orderId=${orderId}`,
    capture.recordAudit('draft.discarded', orderId),
  );
}

export async function discardDraft(capture: DiscardDependencies, draftId: string): Promise<void> {
  const draft = capture.drafts.findEditableDraft(draftId);
  if (!draft) return;
  capture.drafts.deleteDraft(draftId);
  await Promise.all([
    deleteUnreferencedFiles(capture, listDraftFiles(draft)),
    ...listDraftOrderIds(draft).map((orderId) => auditDiscard(capture, orderId)),
  ]);
}

/** Takes an order out of a draft. The draft is discarded when that was its only order. */
export async function removeDraftOrder(
  capture: DiscardDependencies,
  draftId: string,
  orderId: string,
): Promise<void> {
  const draft = capture.drafts.findEditableDraft(draftId);
  const [firstScan, ...otherScans] =
    draft?.kind === 'proof' ? draft.scans.filter(({ order }) => order.id !== orderId) : [];
  if (!firstScan) return discardDraft(capture, draftId);
  capture.drafts.updateProof(draftId, () => ({ scans: [firstScan, ...otherScans] }));
  await auditDiscard(capture, orderId);
}

/** After a visit, ends the other drafts of its order, such as the proof that led to an incident. */
export async function discardSupersededDrafts(
  capture: DiscardDependencies,
  orderId: string,
): Promise<void> {
  const drafts = capture.drafts
    .listDrafts()
    .filter((draft) => listDraftOrderIds(draft).includes(orderId));
  for (const { id } of drafts) await removeDraftOrder(capture, id, orderId);
}
