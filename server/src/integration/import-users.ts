import type { BatchResult, UserItem } from '@constancia/domain';
import { revokeSessions } from '../auth/sessions';
import { buildAnyCondition } from '../database/expressions';
import { sessions } from '../database/schema/auth';
import { users } from '../database/schema/organization';
import { publishChanges } from '../notifications/publish-changes';
import { checkZoneReferences, getValidItems, type Batch } from './batch';
import { listUpdates, lockStoredRows, writeUpserts } from './upsert';

export async function importUsers(batch: Batch<UserItem>): Promise<BatchResult> {
  const { transaction, now } = batch;
  await checkZoneReferences<'zoneIds'>(batch, 'zoneIds');
  const items = getValidItems(batch);
  const storedById = await lockStoredRows(batch, users);
  const newRows = items.filter(({ id }) => !storedById.has(id));
  // An existing user sets these two in the app, and a resent batch must not undo that.
  const updates = listUpdates(
    items,
    storedById,
    ({ language, biometricEnabled, ...companyFields }) => companyFields,
  );
  const result = await writeUpserts(batch, users, { entityName: 'user', newRows, updates });

  // A new role needs a new sign-in too, at which the identity provider confirms it.
  const signedOutIds = updates
    .filter(({ changes }) => changes.active === false || changes.role)
    .map(({ stored }) => stored.id);
  await revokeSessions(transaction, buildAnyCondition(sessions.userId, signedOutIds), now);
  await publishChanges(transaction, { userIds: updates.map(({ stored }) => stored.id) });
  return result;
}
