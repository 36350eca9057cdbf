import type { BatchResult } from '@constancia/domain';
import { isDeepStrictEqual } from 'node:util';
import { insertRows, updateRows, type TableWithId } from '../database/bulk-write';
import { buildAnyCondition } from '../database/expressions';
import { auditEntries } from '../database/schema/audit';
import { storeRevisions, type EntityName } from '../orders/record-revisions';
import type { Batch, BatchContext } from './batch';

interface Identified {
  id: string;
}

export interface RowUpdate<Row> {
  stored: Row;
  changes: Partial<Row>;
}

export function indexById<Row extends Identified>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Locks and returns the stored rows of the batch's items. */
export async function lockStoredRows<Table extends TableWithId>(
  { transaction, entries }: Batch<Identified>,
  table: Table,
): Promise<Map<string, Table['$inferSelect']>> {
  const ids = entries.map(({ item }) => item.id);
  const rows = await transaction
    .select()
    .from<TableWithId>(table)
    .where(buildAnyCondition(table.id, ids))
    .for('no key update');
  return indexById(rows as (Table['$inferSelect'] & Identified)[]);
}

/** Returns the fields of `values` that are present and differ from `stored`. */
function findChanges<Row extends object>(stored: Row, values: Partial<Row>): Partial<Row> {
  const changes: Partial<Row> = {};
  for (const field in values) {
    const value = values[field];
    if (value !== undefined && !isDeepStrictEqual(value, stored[field])) changes[field] = value;
  }
  return changes;
}

export function listUpdates<Row extends Identified, Item extends Identified>(
  items: Item[],
  storedById: Map<string, Row>,
  getValues: (item: Item, stored: Row) => Partial<Row>,
): RowUpdate<Row>[] {
  return items.flatMap((item) => {
    const stored = storedById.get(item.id);
    if (!stored) return [];
    const changes = findChanges(stored, getValues(item, stored));
    return Object.keys(changes).length > 0 ? { stored, changes } : [];
  });
}

interface Upserts<Table extends TableWithId> {
  entityName: EntityName;
  newRows: (Table['$inferInsert'] & Identified)[];
  updates: RowUpdate<Table['$inferSelect'] & Identified>[];
}

/** Writes the rows, with one audit entry for each. */
export async function writeUpserts<Table extends TableWithId>(
  { transaction, caller, now, entries }: BatchContext & { entries: unknown[] },
  table: Table,
  { entityName, newRows, updates }: Upserts<Table>,
): Promise<BatchResult> {
  const changedFields = new Set(updates.flatMap(({ changes }) => Object.keys(changes)));
  const updatedRows = updates.map(({ stored, changes }) => ({ ...stored, ...changes }));
  await insertRows(transaction, table, newRows);
  await updateRows(transaction, table, [...changedFields], updatedRows);

  await storeRevisions(transaction, entityName, updates, now);

  const at = now.toISOString();
  const apiKeyName = caller.id;
  await insertRows(transaction, auditEntries, [
    ...newRows.map(({ id }) => ({
      action: `${entityName}.created`,
      entityId: id,
      at,
      details: { apiKeyName },
    })),
    ...updates.map(({ stored, changes }) => {
      const previous = Object.entries(stored).filter(([field]) => field in changes);
      const details = { apiKeyName, changes, previous: Object.fromEntries(previous) };
      return { action: `${entityName}.updated`, entityId: stored.id, at, details };
    }),
  ]);
  return {
    createdCount: newRows.length,
    updatedCount: updates.length,
    unchangedCount: entries.length - newRows.length - updates.length,
  };
}
