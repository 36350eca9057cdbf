import { isCourierWrite, isResent, isUnsent, type OutboxItem } from '../outbox/outboxItem';
import type { OutboxRepository } from '../outbox/outboxRepository';

type Group = readonly OutboxItem[];

function isDue(outbox: OutboxRepository, item: OutboxItem): boolean {
  return item.state === 'queued' && outbox.getRemainingDelayMs(item) === 0;
}

/** A refused record blocks no successor, except among the writes that a supervisor resends. */
function findNextRecord(group: Group): OutboxItem | undefined {
  let hasWaitingWrite = false;
  return group.find((item) => {
    if (item.kind === 'photo') return false;
    hasWaitingWrite ||= item.state === 'refused' && !isCourierWrite(item);
    if (hasWaitingWrite && isResent(item)) return false;
    return item.state === 'queued' || item.state === 'flagged';
  });
}

/** A record waits for the earlier records of its order. */
export function findDueRecord(outbox: OutboxRepository, group: Group): OutboxItem | undefined {
  const record = findNextRecord(group);
  return record && isDue(outbox, record) ? record : undefined;
}

/** A supervisor's write waits for all her earlier ones, since a bulk write can share any order. */
export function findDueSupervisorWrite(outbox: OutboxRepository): OutboxItem | undefined {
  let oldestWrite: OutboxItem | undefined;
  for (const group of outbox.listGroups()) {
    if (group.every(isCourierWrite)) continue;
    const write = findNextRecord(group.filter((item) => !isCourierWrite(item)));
    if (write && write.sequence < (oldestWrite?.sequence ?? Infinity)) oldestWrite = write;
  }
  return oldestWrite && isDue(outbox, oldestWrite) ? oldestWrite : undefined;
}

/** A file waits only until the server has stored its visit. */
export function findDueFile(
  outbox: OutboxRepository,
  group: Group,
  canSend: (item: OutboxItem) => boolean,
): OutboxItem | undefined {
  return group.find(
    (item) =>
      item.kind === 'photo' &&
      isDue(outbox, item) &&
      canSend(item) &&
      !group.some((other) => other.id === item.payload.visitId && isUnsent(other)),
  );
}
