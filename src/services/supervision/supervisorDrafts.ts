import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalDatabase } from '../storage/localDatabase';
import { readSyncState, writeSyncState } from '../storage/syncState';
import { runInBackground } from '../tasks/failureLog';

export const RECIPIENT_KINDS = ['courier', 'zone'] as const;
export const MAX_COMMENT_DRAFT_COUNT = 50;

const alertDraftSchema = z.object({
  /** `id` is empty until the user chooses a recipient. */
  recipient: z.object({ kind: z.enum(RECIPIENT_KINDS), id: z.string() }),
  message: z.string(),
});
export type AlertDraft = z.infer<typeof alertDraftSchema>;

const draftsSchema = z.object({
  alert: alertDraftSchema.nullable().catch(null),
  /** Most recently edited last. */
  comments: z.array(z.object({ key: z.string(), text: z.string() })).catch([]),
});
type Drafts = z.infer<typeof draftsSchema>;

/** Text that a supervisor has typed and not sent, stored in that user's database. */
export interface SupervisorDrafts {
  store: StoreApi<Drafts>;
  /** Null, or a blank `message`, deletes the draft. */
  saveAlert(alert: AlertDraft | null): void;
  getComment(key: string): string;
  /** A blank `text` deletes the draft. */
  saveComment(key: string, text: string): void;
}

export function createSupervisorDrafts(database: LocalDatabase): SupervisorDrafts {
  const store = createStore<Drafts>(() => ({ alert: null, comments: [] }));

  async function loadDrafts(): Promise<void> {
    const json = await database.read((db) => readSyncState(db, 'supervisorDrafts'));
    if (json) store.setState(draftsSchema.parse(JSON.parse(json)));
  }

  function saveDrafts(changes: Partial<Drafts>): void {
    store.setState(changes);
    const json = JSON.stringify(store.getState());
    runInBackground(database.write((db) => writeSyncState(db, 'supervisorDrafts', json)));
  }

  runInBackground(loadDrafts());
  return {
    store,
    saveAlert: (alert) => saveDrafts({ alert: alert?.message.trim() ? alert : null }),
    getComment: (key) => store.getState().comments.find((draft) => draft.key === key)?.text ?? '',
    saveComment(key, text) {
      const comments = store.getState().comments.filter((draft) => draft.key !== key);
      if (text.trim() !== '') comments.push({ key, text });
      saveDrafts({ comments: comments.slice(-MAX_COMMENT_DRAFT_COUNT) });
    },
  };
}
