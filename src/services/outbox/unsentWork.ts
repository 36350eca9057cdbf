import { isCourierWrite, isUnsent, type OutboxItem } from './outboxItem';
import type { OutboxRepository } from './outboxRepository';

/** An order is described by the first of these kinds that it has unsent. */
export const WORK_KINDS = ['delivery', 'incident', 'mistake', 'status', 'photo', 'change'] as const;
export type WorkKind = (typeof WORK_KINDS)[number];

/** Counts only, so that it can be shown to anyone who holds the phone. */
export interface UnsentWork {
  /** Orders, as in `pendingCount`. */
  totalCount: number;
  /** Items. */
  countByKind: Partial<Record<WorkKind, number>>;
  /** False when every unsent item is a supervisor's, or was refused. */
  isUploadable: boolean;
}

export const NO_UNSENT_WORK: UnsentWork = { totalCount: 0, countByKind: {}, isUploadable: false };

const getWorkKind = (item: OutboxItem): string => (isCourierWrite(item) ? item.kind : 'change');

function isUploadable(item: OutboxItem, _index: number, unsentItems: OutboxItem[]): boolean {
  if (!isCourierWrite(item) || item.state === 'refused') return false;
  return item.kind !== 'photo' || !unsentItems.some(({ id }) => id === item.payload.visitId);
}

export function summarizeUnsentWork(outbox: OutboxRepository): UnsentWork {
  const work: UnsentWork = { ...NO_UNSENT_WORK, countByKind: {} };
  for (const group of outbox.listGroups()) {
    const items = group.filter(isUnsent);
    const kind = WORK_KINDS.find((name) => items.some((item) => getWorkKind(item) === name));
    if (!kind) continue;
    work.totalCount += 1;
    const itemCount = items.filter((item) => getWorkKind(item) === kind).length;
    work.countByKind[kind] = (work.countByKind[kind] ?? 0) + itemCount;
    work.isUploadable ||= items.some(isUploadable);
  }
  return work;
}
