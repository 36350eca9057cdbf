import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { matchAnyValue } from '../storage/batchStatements';
import type { LocalDatabase, Transaction } from '../storage/localDatabase';
import { drafts as draftsTable } from '../storage/schema';
import { logFailure } from '../tasks/failureLog';
import {
  draftSchema,
  findProofDraftById,
  getDraftOrder,
  type Draft,
  type ProofDraft,
} from './draft';

/** The content of an order's row: its proof, its incident, or both. */
const rowContentSchema = z.object({ drafts: z.array(z.unknown()) });

export type WriteDrafts = (transaction: Transaction) => Promise<void>;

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
  /** Stored drafts that `draftSchema` rejects. They are written back unchanged. */
  private readonly unreadableDraftsByOrderId = new Map<string, unknown[]>();
  // Orders draft writes and commits, so that a late write cannot recreate a committed draft.
  private readonly mutex = new Mutex();

  constructor(private readonly database: LocalDatabase) {}

  async loadDrafts(): Promise<void> {
    const rows = await this.database.read((db) =>
      db.select().from(draftsTable).orderBy(draftsTable.updatedAt),
    );
    const drafts = rows.flatMap(({ orderId, content }) => {
      const storedDrafts = rowContentSchema.safeParse(content).data?.drafts ?? [];
      const parsedDrafts = storedDrafts.map((draft) => draftSchema.safeParse(draft).data);
      this.unreadableDraftsByOrderId.set(
        orderId,
        storedDrafts.filter((_, index) => !parsedDrafts[index]),
      );
      return parsedDrafts.filter((draft) => draft !== undefined);
    });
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

  updateProof(draftId: string, changes: Partial<ProofDraft>): void {
    const draft = findProofDraftById(this.listDrafts(), draftId);
    if (draft) this.saveDraft({ ...draft, ...changes });
  }

  deleteDraft(draftId: string): void {
    this.replaceDraft(draftId, null);
  }

  /** Replaces the draft with its visits. `saveVisits` must call its argument in their transaction. */
  async commitDraft(
    draft: Draft,
    saveVisits: (writeDrafts: WriteDrafts) => Promise<void>,
  ): Promise<void> {
    const listOtherDrafts = (): Draft[] => this.listDrafts().filter(({ id }) => id !== draft.id);
    this.committingDraftIds.add(draft.id);
    try {
      await this.mutex.runExclusive(async () => {
        this.changedOrderIds.add(getDraftOrder(draft).id);
        await this.writeChangedRows(listOtherDrafts(), saveVisits);
        this.publishState({ drafts: listOtherDrafts(), hasWriteFailed: false });
      });
    } finally {
      this.committingDraftIds.delete(draft.id);
    }
  }

  /** Unlike `deleteDraft`, rejects and keeps the draft when its row cannot be deleted. */
  withdrawDraft(draft: Draft): Promise<void> {
    return this.commitDraft(draft, (writeDrafts) => this.database.write(writeDrafts));
  }

  /** Resolves with whether every change so far is stored. Changes made during a write share the next one. */
  flushChanges(): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      if (this.changedOrderIds.size === 0) return true;
      try {
        await this.writeChangedRows(this.listDrafts(), (writeDrafts) =>
          this.database.write(writeDrafts),
        );
        this.publishState({ hasWriteFailed: false });
        return true;
      } catch (error) {
        logFailure(`flushChanges with orderIds=${[...this.changedOrderIds].join(',')}`, error);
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
    // A subscriber that commits the draft takes the mutex first, which saves the draft's own write.
    this.publishState({ drafts });
    void this.flushChanges();
  }

  private async writeChangedRows(
    drafts: readonly Draft[],
    runTransaction: (writeDrafts: WriteDrafts) => Promise<void>,
  ): Promise<void> {
    const orderIds = [...this.changedOrderIds];
    const updatedAt = new Date().toISOString();
    const rows = orderIds.flatMap((orderId) => {
      const rowDrafts = [
        ...drafts.filter((draft) => getDraftOrder(draft).id === orderId),
        ...(this.unreadableDraftsByOrderId.get(orderId) ?? []),
      ];
      const content = { schemaVersion: 1, drafts: rowDrafts };
      return rowDrafts.length > 0 ? { orderId, content, updatedAt } : [];
    });
    this.changedOrderIds.clear();
    try {
      await runTransaction(async (transaction) => {
        await transaction.delete(draftsTable).where(matchAnyValue(draftsTable.orderId, orderIds));
        if (rows.length > 0) await transaction.insert(draftsTable).values(rows);
      });
    } catch (error) {
      for (const orderId of orderIds) this.changedOrderIds.add(orderId);
      throw error;
    }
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
