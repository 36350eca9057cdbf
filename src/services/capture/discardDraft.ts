import type { RecordAudit } from '../outbox/deviceAudit';
import { runBestEffort } from '../tasks/failureLog';
import type { EvidenceJournal } from '../visits/evidenceJournal';
import { isSameCustomer, listDraftOrderIds } from './draft';
import type { DraftRepository } from './draftRepository';
import { listDraftFiles } from './proofEvidence';

export interface DiscardDependencies {
  drafts: DraftRepository;
  evidenceJournal: EvidenceJournal;
  recordAudit: RecordAudit;
}

/** Deletes files only once no stored draft refers to them. */
export async function deleteUnreferencedFiles(
  dependencies: DiscardDependencies,
  paths: string[],
): Promise<void> {
  if (!(await dependencies.drafts.flushChanges())) return;
  for (const path of paths) {
    await runBestEffort(
      `deleteFile with path=${path}`,
      dependencies.evidenceJournal.deleteFile(path),
    );
  }
}

function auditDiscard(dependencies: DiscardDependencies, orderId: string): Promise<void> {
  return runBestEffort(
    `recordAudit with orderId=${orderId}`,
    dependencies.recordAudit('draft.discarded', orderId),
  );
}

export async function discardDraft(
  dependencies: DiscardDependencies,
  draftId: string,
): Promise<void> {
  const draft = dependencies.drafts.findEditableDraft(draftId);
  if (!draft) return;
  dependencies.drafts.deleteDraft(draftId);
  await Promise.all([
    deleteUnreferencedFiles(dependencies, listDraftFiles(draft)),
    ...listDraftOrderIds(draft).map((orderId) => auditDiscard(dependencies, orderId)),
  ]);
}

/** Takes an order out of a draft. The draft is discarded when that was its only order. */
export async function removeDraftOrder(
  dependencies: DiscardDependencies,
  draftId: string,
  orderId: string,
): Promise<void> {
  const draft = dependencies.drafts.findEditableDraft(draftId);
  if (!draft || !listDraftOrderIds(draft).includes(orderId)) return;
  if (draft.kind === 'incident') return discardDraft(dependencies, draftId);
  const scans = draft.scans.filter(({ order }) => order.id !== orderId);
  // `holder` refers to the first receipt's customer, and must not pass to another one.
  const holderScan = scans.find(({ order }) => isSameCustomer(order, draft.scans[0].order));
  const firstScan = holderScan ?? scans[0];
  if (!firstScan) return discardDraft(dependencies, draftId);
  dependencies.drafts.updateProof(draftId, {
    scans: [firstScan, ...scans.filter((scan) => scan !== firstScan)],
    receiverRelation:
      draft.receiverRelation === 'holder' && !holderScan
        ? draft.otherRelation
        : draft.receiverRelation,
  });
  await auditDiscard(dependencies, orderId);
}

/** After a visit, ends the other drafts of its order, such as the proof that led to an incident. */
export async function discardSupersededDrafts(
  dependencies: DiscardDependencies,
  orderId: string,
): Promise<void> {
  const drafts = dependencies.drafts
    .listDrafts()
    .filter((draft) => listDraftOrderIds(draft).includes(orderId));
  for (const { id } of drafts) await removeDraftOrder(dependencies, id, orderId);
}
