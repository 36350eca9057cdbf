import { createContext, useContext } from 'react';
import { createStore, useStore } from 'zustand';
import { hasUploadToken, type OutboxSummary } from '../services/sync/outboxRegistry';

export const OutboxSummariesContext = createContext(createStore<OutboxSummary[]>(() => []));

/** The counts of every outbox on the phone, whoever is signed in. */
export function useOutboxSummaries(): OutboxSummary[] {
  return useStore(useContext(OutboxSummariesContext));
}

/** Whether the current user's visits can upload without their session. */
export function useHasUploadToken(): boolean {
  return useStore(useContext(OutboxSummariesContext), (summaries) =>
    hasUploadToken(summaries.find(({ isSignedOut }) => !isSignedOut)),
  );
}

export function useOtherUsersUnsentCount(): number {
  return useStore(useContext(OutboxSummariesContext), (summaries) =>
    summaries.reduce((sum, { isSignedOut, work }) => sum + (isSignedOut ? work.totalCount : 0), 0),
  );
}
