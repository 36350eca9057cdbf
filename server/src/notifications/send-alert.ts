import type { AlertRequest } from '@constancia/domain';
import { and, eq, sql } from 'drizzle-orm';
import { recordAudit } from '../audit/record-audit';
import { canSuperviseZone, type Caller } from '../auth/caller';
import { users } from '../database/schema/organization';
import type { AppDependencies } from '../dependencies';
import { runIdempotentWrite } from '../http/idempotency';
import { ProblemError } from '../http/problem';
import { buildTeamCondition } from '../reports/list-team';
import { createNotifications } from './create-notifications';

export function sendAlert(
  { database, clock }: AppDependencies,
  caller: Caller,
  request: AlertRequest,
): Promise<{ recipientCount: number }> {
  const { id, courierId, zoneId, message } = request;
  return runIdempotentWrite(database, caller, request, async (transaction) => {
    if (zoneId && !canSuperviseZone(caller, zoneId))
      throw new ProblemError('not_found', `No zone with zoneId=${zoneId}`);
    const recipients = await transaction
      .select({ userId: users.id })
      .from(users)
      .where(
        and(
          buildTeamCondition(caller),
          courierId ? eq(users.id, courierId) : sql`${zoneId} = any(${users.zoneIds})`,
        ),
      );
    if (courierId && recipients.length === 0)
      throw new ProblemError('not_found', `No courier with courierId=${courierId}`);

    const now = clock.now();
    const content = { event: 'operational_alert', senderName: caller.name, message } as const;
    await createNotifications(
      transaction,
      recipients.map(({ userId }) => ({ userId, orderId: null, content })),
      now,
    );
    await recordAudit(transaction, caller, {
      action: 'alert.sent',
      entityId: id,
      at: now,
      details: { courierId, zoneId, message },
    });
    return { recipientCount: recipients.length };
  });
}
