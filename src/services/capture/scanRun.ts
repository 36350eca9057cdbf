import { hasCountedDelivery, type HandoverMethod } from '@constancia/domain';
import { createStore } from 'zustand/vanilla';
import type { FeedbackSound } from '../../platform/device';
import type { ZoneRepository } from '../orders/zoneRepository';
import { runBestEffort, runInBackground } from '../tasks/failureLog';
import { commitProof, type CommitDependencies } from './confirmProof';
import { isAutomaticDraft, type DraftScan, type ProofDraft } from './draft';
import type { LocationTracker } from './location/locationTracker';
import { evaluateScan, findScanBlocker } from './proofRules';
import { startProof, type ScanDependencies } from './proofScans';
import { SOUND_BY_NOTICE_TYPE, type PlainNoticeType, type ScanNotices } from './scanNotices';

export const UNDO_PERIOD_MS = 10_000;

export type UnattendedMethod = Exclude<HandoverMethod, 'in_person'>;

export interface RunEntry {
  scan: DraftScan;
  /** `waiting` is an automatic draft that lacks its final fix. */
  state: 'waiting' | 'saved' | 'in_review' | 'undone' | 'reported';
  /** The end of the upload's delay, in `Date.now()` time. */
  holdUntilMs?: number;
}

export interface ScanRunState {
  /** Null while continuous scanning is off. */
  unattendedMethod: UnattendedMethod | null;
  /** The session's continuous scans, and the proofs confirmed between them. Oldest first. */
  entries: readonly RunEntry[];
}

export interface ScanRunDependencies extends CommitDependencies, ScanDependencies {
  zones: Pick<ZoneRepository, 'store'>;
  location: LocationTracker;
  notices: ScanNotices;
}

/** Continuous scanning: each scan becomes a delivery by itself, whichever screen is showing. */
export class ScanRun {
  readonly store = createStore<ScanRunState>(() => ({ unattendedMethod: null, entries: [] }));
  private readonly commitByVisitId = new Map<string, Promise<void>>();
  private readonly soundByVisitId = new Map<string, FeedbackSound>();
  private releaseWatch: (() => void) | null = null;

  constructor(private readonly dependencies: ScanRunDependencies) {
    const { drafts, location, notices } = dependencies;
    for (const { scans } of drafts.listDrafts().filter(isAutomaticDraft)) {
      this.storeEntry({ scan: scans[0], state: 'waiting' });
    }
    this.commitLocatedDrafts();
    drafts.store.subscribe(() => this.commitLocatedDrafts());
    location.store.subscribe(({ access }, previous) => {
      if (access === previous.access || !this.store.getState().unattendedMethod) return;
      if (previous.access === 'granted') notices.publishNotice({ type: 'location_lost' });
      else if (notices.getNotice()?.type === 'location_lost') notices.showNotice(null);
    });
  }

  /** While a method is set, the GPS stays on, so that a scan on any screen has a fix. */
  setUnattendedMethod(unattendedMethod: UnattendedMethod | null): void {
    const releasePreviousWatch = this.releaseWatch;
    this.releaseWatch = unattendedMethod && this.dependencies.location.retainWatch();
    releasePreviousWatch?.();
    this.store.setState({ unattendedMethod });
  }

  /** Announces the scan once it is stored: as a delivery with an accurate fix, else as a draft. */
  async deliverUnattended(scan: DraftScan, handoverMethod: UnattendedMethod): Promise<void> {
    const { drafts, notices } = this.dependencies;
    notices.showNotice({ type: 'matched', order: scan.order });
    this.storeEntry({ scan, state: 'waiting' });
    startProof(this.dependencies, scan, { handoverMethod, isAutomatic: true });
    if (!scan.isLocating) return;
    const isStored = await drafts.flushChanges();
    // A fix that arrived during the write has already led to the final result.
    if (this.soundByVisitId.has(scan.deliveryId)) return;
    this.reportProgress(scan, isStored ? this.classifyWaitingScan(scan) : 'not_saved');
  }

  /** Lists a proof that the courier confirmed in the course of the run. */
  recordProof({ scans }: ProofDraft): void {
    if (!this.store.getState().unattendedMethod) return;
    const { orderById } = this.dependencies.orders.store.getState();
    for (const scan of scans) {
      const order = orderById.get(scan.order.id);
      this.storeEntry({ scan, state: order && hasCountedDelivery(order) ? 'saved' : 'in_review' });
    }
  }

  /** Leaves the draft's confirmation to the courier. */
  stopAutomaticSave(draftId: string): void {
    const { drafts } = this.dependencies;
    const draft = drafts.findEditableDraft(draftId);
    if (!draft || !isAutomaticDraft(draft)) return;
    drafts.updateProof(draftId, { isAutomatic: false });
    this.store.setState(({ entries }) => ({
      entries: entries.filter(({ scan }) => scan.deliveryId !== draft.scans[0].deliveryId),
    }));
  }

  /** Withdraws a scan that has not been released for upload. Resolves with false for any other. */
  async undoScan(visitId: string): Promise<boolean> {
    const { commands, drafts, notices, recordAudit } = this.dependencies;
    const commit = this.commitByVisitId.get(visitId);
    if (commit) await commit;
    const entry = this.findEntry(visitId);
    if (!entry) return false;

    const { scan } = entry;
    const draft = drafts
      .listDrafts()
      .filter(isAutomaticDraft)
      .find(({ scans }) => scans[0].deliveryId === visitId);
    if (draft) {
      await drafts.withdrawDraft(draft);
    } else if (!(await commands.withdrawDelivery(visitId))) {
      return this.findEntry(visitId)?.state === 'undone';
    }
    if (this.findEntry(visitId)?.state === 'undone') return true;
    this.storeEntry({ scan, state: 'undone' });
    notices.publishNotice({ type: 'undone', order: scan.order });
    await runBestEffort('recordAudit', recordAudit('scan.undone', scan.order.id));
    return true;
  }

  /** Undoes the delivery while that is possible, and otherwise sends it to Review. */
  async reportMistake(visitId: string): Promise<'undone' | 'reported'> {
    if (await this.undoScan(visitId)) return 'undone';
    await this.dependencies.commands.reportMistake(visitId);
    const entry = this.findEntry(visitId);
    if (entry) this.storeEntry({ scan: entry.scan, state: 'reported' });
    return 'reported';
  }

  async waitForCommits(): Promise<void> {
    await Promise.allSettled(this.commitByVisitId.values());
  }

  private commitLocatedDrafts(): void {
    const { drafts } = this.dependencies;
    for (const draft of drafts.listDrafts().filter(isAutomaticDraft)) {
      const { deliveryId } = draft.scans[0];
      if (this.commitByVisitId.has(deliveryId) || findScanBlocker(draft.scans)) continue;
      const commit = this.commitDraft(draft).finally(() => this.commitByVisitId.delete(deliveryId));
      this.commitByVisitId.set(deliveryId, commit);
      runInBackground(commit);
    }
  }

  private async commitDraft({ id: draftId, scans: [scan] }: ProofDraft): Promise<void> {
    const holdUntilMs = Date.now() + UNDO_PERIOD_MS;
    const result = await commitProof(this.dependencies, draftId, { delayMs: UNDO_PERIOD_MS });
    if (result === 'ignored') return;
    if (result === 'saved') this.storeEntry({ scan, state: 'saved', holdUntilMs });
    else this.stopAutomaticSave(draftId);
    this.reportProgress(scan, result === 'saved' ? this.classifySavedScan(scan) : 'not_saved');
  }

  /** Sounds a scan's first result, and a later one only when it is worse. */
  private reportProgress({ deliveryId, order }: DraftScan, type: PlainNoticeType): void {
    const { notices } = this.dependencies;
    const [sound, previousSound] = [
      SOUND_BY_NOTICE_TYPE[type],
      this.soundByVisitId.get(deliveryId),
    ];
    const isWorse = sound !== previousSound && (sound === 'error' || previousSound === 'success');
    this.soundByVisitId.set(deliveryId, sound);
    // The result of a later scan stays on screen.
    if (isWorse || notices.getNotice()?.order?.id === order.id) notices.showNotice({ type, order });
    if (isWorse || !previousSound) notices.announceNotice({ type, order });
  }

  private classifyWaitingScan(scan: DraftScan): PlainNoticeType {
    const { location, isImpreciseFix } = evaluateScan(
      scan,
      this.dependencies.zones.store.getState(),
    );
    if (!location) return 'no_fix';
    if (location.outOfZone) return 'out_of_zone';
    return isImpreciseFix ? 'imprecise_fix' : 'locating';
  }

  private classifySavedScan(scan: DraftScan): PlainNoticeType {
    const evaluation = evaluateScan(scan, this.dependencies.zones.store.getState());
    if (evaluation.location?.outOfZone) return 'saved_out_of_zone';
    if (evaluation.isImpreciseFix || evaluation.isLateFix) return 'saved_for_review';
    return evaluation.isWeakFix ? 'saved_weak_fix' : 'saved';
  }

  private findEntry(visitId: string): RunEntry | undefined {
    return this.store.getState().entries.find(({ scan }) => scan.deliveryId === visitId);
  }

  private storeEntry(entry: RunEntry): void {
    const previous = this.findEntry(entry.scan.deliveryId);
    this.store.setState(({ entries }) => ({
      entries: previous
        ? entries.map((other) => (other === previous ? entry : other))
        : [...entries, entry],
    }));
  }
}
