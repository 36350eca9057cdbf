import {
  deviceAuditEntrySchema,
  MAX_UPLOAD_BATCH_SIZE,
  type DeviceAuditAction,
} from '@constancia/domain';
import { isNull } from 'drizzle-orm';
import type { SyncApi } from '../api/syncApi';
import { matchAnyValue } from '../storage/batchStatements';
import type { LocalDatabase, Queryable } from '../storage/localDatabase';
import { auditEntries } from '../storage/schema';
import type { OwnerSource } from './outboxOwner';

export type RecordAudit = (action: DeviceAuditAction, entityId: string) => Promise<void>;

/** Without `entityId`, the entry is about the database's owner. */
export async function storeAuditEntry(
  data: { database: LocalDatabase; profile: OwnerSource; generateId(): string },
  action: DeviceAuditAction,
  entityId = data.profile.getState().id,
): Promise<void> {
  // Validated here because the server would refuse every batch that contains an invalid entry.
  const at = new Date().toISOString();
  const entry = deviceAuditEntrySchema.parse({ id: data.generateId(), action, entityId, at });
  await data.database.write((db) => db.insert(auditEntries).values(entry));
}

export async function hasUnsentAuditEntries(db: Queryable): Promise<boolean> {
  const rows = await db.select().from(auditEntries).where(isNull(auditEntries.uploadedAt)).limit(1);
  return rows.length > 0;
}

export async function uploadAuditEntries(database: LocalDatabase, api: SyncApi): Promise<void> {
  for (;;) {
    const rows = await database.read((db) =>
      db
        .select()
        .from(auditEntries)
        .where(isNull(auditEntries.uploadedAt))
        .limit(MAX_UPLOAD_BATCH_SIZE),
    );
    if (rows.length === 0) return;
    await api.uploadAuditEntries(rows.map(({ uploadedAt, ...entry }) => entry));
    const ids = rows.map(({ id }) => id);
    await database.write((db) =>
      db
        .update(auditEntries)
        .set({ uploadedAt: new Date().toISOString() })
        .where(matchAnyValue(auditEntries.id, ids)),
    );
  }
}
