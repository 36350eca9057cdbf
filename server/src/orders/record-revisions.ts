import { insertRows, updateRows } from '../database/bulk-write';
import type { QueryExecutor } from '../database/client';
import { orders } from '../database/schema/orders';
import { customers, users, zones } from '../database/schema/organization';
import { recordRevisions } from '../database/schema/revisions';

export type EntityName = typeof recordRevisions.$inferSelect.entityName;

const TABLES = { zone: zones, user: users, customer: customers, order: orders };

/** The fields from which a visit's snapshot is built. */
const SNAPSHOT_FIELDS: Record<EntityName, string[]> = {
  zone: ['name', 'contractorId'],
  user: ['name'],
  customer: ['name', 'address', 'accountNumber', 'lat', 'lng', 'verifiedLat', 'verifiedLng'],
  order: ['receiptNumber', 'customerId', 'zoneId', 'dueDate', 'highValue'],
};

/** Call it in the transaction of every update, with each record as it was before. */
export async function storeRevisions(
  transaction: QueryExecutor,
  entityName: EntityName,
  updates: { stored: { id: string }; changes: object }[],
  now: Date,
): Promise<void> {
  const replacedAt = now.toISOString();
  const rows = updates.flatMap(({ stored, changes }) => {
    const entries = Object.entries(stored).filter(
      ([field]) => field in changes && SNAPSHOT_FIELDS[entityName].includes(field),
    );
    if (entries.length === 0) return [];
    return {
      entityName,
      entityId: stored.id,
      replacedAt,
      previousValues: Object.fromEntries(entries),
    };
  });
  await insertRows(transaction, recordRevisions, rows);
  const revisedRows = rows.map(({ entityId }) => ({ id: entityId, revisedAt: replacedAt }));
  await updateRows(transaction, TABLES[entityName], ['revisedAt'], revisedRows);
}
