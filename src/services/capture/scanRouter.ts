import { listApprovalReasons, type Order, type ScanMethod } from '@constancia/domain';
import { createStore } from 'zustand/vanilla';
import type { OrderRepository } from '../orders/orderRepository';
import type { RecordAudit } from '../outbox/deviceAudit';
import { runBestEffort, runInBackground } from '../tasks/failureLog';
import {
  findIncidentDraft,
  findProofDraft,
  isBlankProof,
  type DraftScan,
  type ProofDraft,
  type ProofReference,
} from './draft';
import type { LocationTracker } from './location/locationTracker';
import { allowsUnattended, findOrderClosure } from './proofRules';
import {
  addReceipt,
  createScan,
  replaceScan,
  startProof,
  type ScanDependencies,
} from './proofScans';
import { isPaymentCode, type CodeMatcher } from './scanning/codeMatcher';
import type { PlainNoticeType, ScanNotice, ScanNotices } from './scanNotices';
import type { ScanRun } from './scanRun';

/** What the screen in view expects from a scan. */
export type ScanTarget =
  | { type: 'route' }
  | { type: 'order'; orderId: string }
  /** Receipts for one receiver, limited to `orderIds` when given. The first one starts the draft. */
  | { type: 'receipts'; draftId?: string; orderIds?: readonly string[] }
  | { type: 'proof'; draftId: string };

/** A question that a scan raised about the proof with `draftId`. Ignoring it loses nothing. */
export type ScanOffer = { draftId: string } & (
  { type: 'add'; orderIds: readonly string[] } | { type: 'rescan'; scan: DraftScan }
);

export interface ScanRouterDependencies extends ScanDependencies {
  orders: Pick<OrderRepository, 'store'>;
  codes: CodeMatcher;
  location: LocationTracker;
  notices: ScanNotices;
  run: ScanRun;
  recordAudit: RecordAudit;
  signal: AbortSignal;
}

/** Turns each code into exactly one notice, and each matched one into a stored draft or delivery. */
export class ScanRouter {
  readonly store = createStore<{ offer: ScanOffer | null }>(() => ({ offer: null }));

  constructor(private readonly dependencies: ScanRouterDependencies) {}

  /** Returns the proof that the courier has to complete next, if the scan leads to one. */
  handleCode(code: string, scanMethod: ScanMethod, target: ScanTarget): ProofReference | null {
    const { drafts, notices, signal } = this.dependencies;
    if (signal.aborted) return null;
    const match = this.matchOrder(code, scanMethod, target);
    if ('refusal' in match) {
      notices.publishNotice(match.refusal);
      return null;
    }
    const { order } = match;
    const scan = createScan(this.dependencies, order, scanMethod);
    // A proof that is being saved takes no more receipts.
    const openDraft =
      'draftId' in target && target.draftId && drafts.findEditableDraft(target.draftId);
    if (!openDraft) return this.deliverOrder(order, scan, target);
    const type =
      target.type === 'proof'
        ? this.offerReceipt(openDraft.id, scan)
        : addReceipt(this.dependencies, openDraft.id, scan);
    notices.publishNotice({ type, order });
    return null;
  }

  /** Starts a delivery without a scan, or returns the proof that the order already has. */
  startUnscannedProof(order: Order): ProofReference {
    const draftId =
      this.findProof(order.id)?.id ??
      startProof(this.dependencies, createScan(this.dependencies, order, null));
    return { draftId, orderId: order.id };
  }

  acceptOffer(): void {
    const { offer } = this.store.getState();
    this.store.setState({ offer: null });
    const draft = offer && this.dependencies.drafts.findEditableDraft(offer.draftId);
    if (!offer || draft?.kind !== 'proof') return;
    if (offer.type === 'rescan')
      return replaceScan(this.dependencies, draft, { ...offer.scan, isLocating: false });
    for (const orderId of offer.orderIds) {
      const scan = this.findProof(orderId)?.scans.find(({ order }) => order.id === orderId);
      const type = scan && addReceipt(this.dependencies, draft.id, scan);
      if (type && type !== 'added')
        this.dependencies.notices.publishNotice({ type, order: scan.order });
    }
  }

  dismissOffer(draftId: string): void {
    if (this.store.getState().offer?.draftId === draftId) this.store.setState({ offer: null });
  }

  private findProof(orderId: string): ProofDraft | undefined {
    return findProofDraft(this.dependencies.drafts.listDrafts(), orderId);
  }

  private matchOrder(
    code: string,
    scanMethod: ScanMethod,
    target: ScanTarget,
  ): { order: Order } | { refusal: ScanNotice } {
    const { codes, drafts, location, orders, recordAudit } = this.dependencies;
    const { access } = location.store.getState();
    // With only the GPS turned off, the scan is kept until a fix arrives.
    if (access !== null && access !== 'granted' && access !== 'services_disabled') {
      return { refusal: { type: 'location_blocked' } };
    }
    const { order, correction } = codes.matchCode(code, scanMethod);
    if (correction) return { refusal: { type: 'altered', correction } };
    if (!order && isPaymentCode(code)) return { refusal: { type: 'payment_code' } };
    if (target.type === 'order' && order?.id !== target.orderId) {
      if (!orders.store.getState().orderById.has(target.orderId))
        return { refusal: { type: 'reassigned' } };
      void runBestEffort('recordAudit', recordAudit('scan.mismatched', target.orderId));
      return { refusal: { type: 'mismatched' } };
    }
    if (!order) return { refusal: { type: 'unknown' } };
    const closure = findOrderClosure(order);
    if (closure) return { refusal: { type: closure, order } };
    if (target.type === 'receipts' && target.orderIds?.includes(order.id) === false) {
      return { refusal: { type: 'other_stop', order } };
    }
    const draft = this.findProof(order.id);
    const isSaving = draft && (draft.isAutomatic || !drafts.findEditableDraft(draft.id));
    return isSaving ? { refusal: { type: 'already_scanned', order } } : { order };
  }

  private deliverOrder(order: Order, scan: DraftScan, target: ScanTarget): ProofReference | null {
    const { drafts, notices, run } = this.dependencies;
    const orderId = order.id;
    const draft = this.findProof(orderId);
    if (draft && !isBlankProof(draft)) {
      notices.publishNotice({ type: this.handleRescan(draft, scan), order });
      return { draftId: draft.id, orderId };
    }

    const { unattendedMethod } = run.store.getState();
    const needsApproval = listApprovalReasons(order.status, scan).length > 0;
    const handoverMethod =
      target.type === 'route' && allowsUnattended(order) && !needsApproval
        ? unattendedMethod
        : null;
    // Saving would discard an unfinished incident, which Undo cannot restore.
    if (
      handoverMethod &&
      order.requiredProof.length === 0 &&
      !findIncidentDraft(drafts.listDrafts(), orderId)
    ) {
      runInBackground(run.deliverUnattended(scan, handoverMethod));
      return null;
    }
    const draftId = startProof(this.dependencies, scan, handoverMethod ? { handoverMethod } : {});
    const matchType = unattendedMethod && target.type !== 'receipts' ? 'needs_proof' : 'matched';
    notices.publishNotice({ type: needsApproval ? 'needs_approval' : matchType, order });
    return { draftId, orderId };
  }

  /** The first scan stands until the courier chooses the new one. A receipt that had none takes it. */
  private handleRescan(draft: ProofDraft, scan: DraftScan): PlainNoticeType {
    const firstScan = draft.scans.find(({ order }) => order.id === scan.order.id);
    if (firstScan?.scannedValue === null) {
      replaceScan(this.dependencies, draft, scan);
      return this.dependencies.run.store.getState().unattendedMethod ? 'needs_proof' : 'matched';
    }
    if (isBlankProof(draft)) return 'already_scanned';
    this.store.setState({ offer: { type: 'rescan', draftId: draft.id, scan } });
    return 'rescanned';
  }

  /** Stores the scan as a draft of its own, because the bill may already be in a mailbox. */
  private offerReceipt(draftId: string, scan: DraftScan): PlainNoticeType {
    const ownDraft = this.findProof(scan.order.id);
    if (ownDraft?.id === draftId) return this.handleRescan(ownDraft, scan);
    if (ownDraft && !isBlankProof(ownDraft)) return 'in_other_proof';
    startProof(this.dependencies, scan);
    const { offer } = this.store.getState();
    const offeredIds = offer?.type === 'add' && offer.draftId === draftId ? offer.orderIds : [];
    const orderIds = [...new Set([...offeredIds, scan.order.id])];
    this.store.setState({ offer: { type: 'add', draftId, orderIds } });
    return 'offered';
  }
}
