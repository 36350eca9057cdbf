import type { NotificationContent } from '@constancia/domain';
import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/client';

export const EVENT_CHANNEL = 'constancia_events';

export interface StoredNotification {
  id: string;
  userId: string;
  orderId: string | null;
  content: NotificationContent;
  receivedAt: string;
  read: boolean;
}

/** What API processes tell each other. Field limits keep it under NOTIFY's 8,000 bytes. */
export type ServerEvent =
  | { type: 'zone_changed'; zoneId: string }
  | { type: 'user_changed'; userId: string }
  | { type: 'notification_created'; notification: StoredNotification }
  | { type: 'sessions_revoked' };

/** Listeners receive the events when the transaction commits. */
export async function publishEvents(executor: QueryExecutor, events: ServerEvent[]): Promise<void> {
  if (events.length === 0) return;
  const payloads = sql.param(events.map((event) => JSON.stringify(event)));
  await executor.execute(
    sql`select pg_notify(${EVENT_CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`,
  );
}
