import type { Notification } from '@constancia/domain';
import type { OutboxItem } from '../outbox/outboxItem';

export type OutboxEvent =
  /** A courier's write received a 409. */
  | { type: 'order_reassigned'; item: OutboxItem }
  /** A write without evidence was refused; `item.lastError` says why. */
  | { type: 'write_superseded'; item: OutboxItem }
  | { type: 'review_already_decided'; item: OutboxItem };

export type SyncEvent = OutboxEvent | { type: 'notification_received'; notification: Notification };

export type SyncEventHandler = (event: SyncEvent) => void;

export interface SyncEvents {
  emitEvent(event: SyncEvent): void;
  /** Returns the function that removes the handler. */
  onEvent(handler: SyncEventHandler): () => void;
}

/** Events wait for the first handler, because the first sync can finish before the UI mounts. */
export function createSyncEvents(): SyncEvents {
  const handlers = new Set<SyncEventHandler>();
  const bufferedEvents: SyncEvent[] = [];
  return {
    emitEvent(event) {
      if (handlers.size === 0) bufferedEvents.push(event);
      for (const handler of handlers) handler(event);
    },
    onEvent(handler) {
      handlers.add(handler);
      for (const event of bufferedEvents.splice(0)) handler(event);
      return () => {
        handlers.delete(handler);
      };
    },
  };
}
