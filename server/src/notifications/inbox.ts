import { INBOX_SIZE, type Notification, type Page } from '@constancia/domain';
import { and, desc, eq, inArray, lt } from 'drizzle-orm';
import { z } from 'zod';
import { recordAudit } from '../audit/record-audit';
import type { Caller } from '../auth/caller';
import { runTransaction, type QueryExecutor } from '../database/client';
import { notifications } from '../database/schema/notifications';
import type { AppDependencies } from '../dependencies';
import { createPage, decodeCursor } from '../http/cursor';
import { serializeNotification } from './create-notifications';

export async function listNotifications(
  executor: QueryExecutor,
  caller: Caller,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<Notification>> {
  const position = decodeCursor(cursor, z.int());
  const rows = await executor
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, caller.id),
        position === undefined ? undefined : lt(notifications.sequenceNumber, position),
      ),
    )
    .orderBy(desc(notifications.sequenceNumber))
    .limit(limit + 1);
  return createPage(rows, limit, {
    getItem: (row) => serializeNotification(row, caller.language),
    getPosition: (row) => row.sequenceNumber,
  });
}

export async function countUnreadNotifications(
  executor: QueryExecutor,
  userId: string,
): Promise<number> {
  const rows = await executor
    .select({ read: notifications.read })
    .from(notifications)
    .where(eq(notifications.userId, userId))
    .orderBy(desc(notifications.sequenceNumber))
    .limit(INBOX_SIZE);
  return rows.filter(({ read }) => !read).length;
}

/** Returns how many of the caller's notifications were unread. */
export function markNotificationsRead(
  { database, clock }: AppDependencies,
  caller: Caller,
  ids: string[],
): Promise<number> {
  return runTransaction(database, async (transaction) => {
    const updatedRows = await transaction
      .update(notifications)
      .set({ read: true })
      .where(
        and(
          eq(notifications.userId, caller.id),
          inArray(notifications.id, ids),
          eq(notifications.read, false),
        ),
      )
      .returning({ id: notifications.id });
    if (updatedRows.length > 0) {
      await recordAudit(transaction, caller, {
        action: 'notifications.read',
        entityId: caller.id,
        at: clock.now(),
        details: { ids: updatedRows.map(({ id }) => id) },
      });
    }
    return updatedRows.length;
  });
}
