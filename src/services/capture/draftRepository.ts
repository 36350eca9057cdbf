import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { matchAnyValue } from '../storage/batchStatements';
import type { LocalDatabase } from '../storage/localDatabase';
import { drafts as draftsTable } from '../storage/schema';
import { logFailure } from '../tasks/failureLog';
import type { Draft, DraftRowContent, ProofDraft } from './draft';
import { draftRowContentSchema, findProofDraftById, getDraftOrder } from './draft';

export interface DraftsState {
  /** Oldest first. */
  drafts: readonly Draft[];
  /** True while some change is in memory only, because the last write failed. */
  hasWriteFailed: boolean;
}

/** The drafts in memory, where a change applies at once, and the table that follows them. */
export class DraftRepository {
  readonly store = createStore<DraftsState>(() => ({ drafts: [], hasWriteFailed: false }));
  private readonly changedOrderIds = new Set<string>();
  private readonly committingDraftIds = new Set<string>();
  // Orders draft writes and commits, so that a late write cannot recreate a committed draft.
  private readonly mutex = new Mutex();

  constructor(private readonly database: LocalDatabase) {}

  async loadDrafts(): Promise<void> {
    const rows = await this.database.read((db) =>
      db.select().from(draftsTable).orderBy(draftsTable.updatedAt),
    );
    // A row from another schema version is left in place: it must not prevent signing in.
    const drafts = rows.flatMap(
      (row) => draftRowContentSchema.safeParse(row.content).data?.drafts ?? [],
    );
    this.publishState({ drafts });
  }

  listDrafts(): readonly Draft[] {
    return this.store.getState().drafts;
  }

  /** Returns undefined for a draft that is being committed, because it can no longer change. */
  findEditableDraft(draftId: string): Draft | undefined {
    if (this.committingDraftIds.has(draftId)) return undefined;
    return this.listDrafts().find(({ id }) => id === draftId);
  }

  saveDraft(draft: Draft): void {
    if (!this.committingDraftIds.has(draft.id)) this.replaceDraft(draft.id, draft);
  }

  updateProof(draftId: string, getChanges: (draft: ProofDraft) => Partial<ProofDraft>): void {
    const draft = findProofDraftById(this.listDrafts(), draftId);
    if (draft) this.saveDraft({ ...draft, ...getChanges(draft) });
  }

  deleteDraft(draftId: string): void {
    this.replaceDraft(draftId, null);
  }

  /** Runs `saveVisits`, whose transaction deletes the draft's row, and then forgets the draft. */
  async commitDraft(draft: Draft, saveVisits: () => Promise<void>): Promise<void> {
    this.committingDraftIds.add(draft.id);
    try {
      await this.mutex.runExclusive(async () => {
        await saveVisits();
        this.changedOrderIds.delete(getDraftOrder(draft).id);
        this.publishState({
          drafts: this.listDrafts().filter(({ id }) => id !== draft.id),
          hasWriteFailed: false,
        });
      });
    } finally {
      this.committingDraftIds.delete(draft.id);
    }
    void this.flushChanges();
  }

  /** Resolves with whether every change so far is stored. Changes made during a write share the next one. */
  flushChanges(): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      const orderIds = [...this.changedOrderIds];
      if (orderIds.length === 0) return true;
      this.changedOrderIds.clear();
      try {
        await this.writeRows(orderIds);
        this.publishState({ hasWriteFailed: false });
        return true;
      } catch (error) {
        logFailure(`writeRows with orderIds=${orderIds.join(',')}`, error);
        for (const orderId of orderIds) this.changedOrderIds.add(orderId);
        this.publishState({ hasWriteFailed: true });
        return false;
      }
    });
  }

  private replaceDraft(draftId: string, replacement: Draft | null): void {
    const drafts = [...this.listDrafts()];
    const index = drafts.findIndex(({ id }) => id === draftId);
    const added = replacement ? [replacement] : [];
    const removed = drafts.splice(index === -1 ? drafts.length : index, 1, ...added);
    for (const draft of [...removed, ...added]) this.changedOrderIds.add(getDraftOrder(draft).id);
    this.publishState({ drafts });
    void this.flushChanges();
  }

  private async writeRows(orderIds: string[]): Promise<void> {
    const updatedAt = new Date().toISOString();
    const rows = orderIds.flatMap((orderId) => {
      const drafts = this.listDrafts().filter((draft) => getDraftOrder(draft).id === orderId);
      const content: DraftRowContent = { schemaVersion: 1, drafts };
      return drafts.length > 0 ? { orderId, content, updatedAt } : [];
    });
    await this.database.write(async (transaction) => {
      await transaction.delete(draftsTable).where(matchAnyValue(draftsTable.orderId, orderIds));
      if (rows.length > 0) await transaction.insert(draftsTable).values(rows);
    });
  }

  private publishState(changes: Partial<DraftsState>): void {
    try {
      this.store.setState(changes);
    } catch (error) {
      // A subscriber that throws must not make a stored change look failed.
      console.error('Drafts store subscriber failed', error);
    }
  }
}
