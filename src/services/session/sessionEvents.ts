import type { Notification } from '@constancia/domain';
import type { OutboxItem } from '../outbox/outboxItem';

export type SessionEvent =
  /** A courier's write received a 409. */
  | { type: 'order_reassigned'; item: OutboxItem }
  /** A write without evidence was refused; `item.lastError` says why. */
  | { type: 'write_superseded'; item: OutboxItem }
  | { type: 'review_already_decided'; item: OutboxItem }
  | { type: 'notification_received'; notification: Notification };

export type SessionEventHandler = (event: SessionEvent) => void;

export interface SessionEvents {
  emitEvent(event: SessionEvent): void;
  /** Returns the function that removes the handler. */
  onEvent(handler: SessionEventHandler): () => void;
}

/** Events wait for the first handler, because the first sync can finish before the UI mounts. */
export function createSessionEvents(): SessionEvents {
  const handlers = new Set<SessionEventHandler>();
  const bufferedEvents: SessionEvent[] = [];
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
