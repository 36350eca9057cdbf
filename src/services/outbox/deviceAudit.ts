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

export type RecordAudit = (action: DeviceAuditAction, entityId: string) => Promise<void>;

export async function insertAuditEntry(
  db: Queryable,
  id: string,
  action: DeviceAuditAction,
  entityId: string,
): Promise<void> {
  // Validated here because the server would refuse every batch that contains an invalid entry.
  const at = new Date().toISOString();
  await db.insert(auditEntries).values(deviceAuditEntrySchema.parse({ id, action, entityId, at }));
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
