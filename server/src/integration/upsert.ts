import type { BatchResult } from '@constancia/domain';
import { isDeepStrictEqual } from 'node:util';
import { insertRows, updateRows, type TableWithId } from '../database/bulk-write';
import { buildAnyCondition } from '../database/expressions';
import { auditEntries } from '../database/schema/audit';
import { insertRevisions, type EntityName } from '../orders/record-revisions';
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

/** Locks and returns the stored rows with `ids`, by default those of the batch's items. */
export async function lockStoredRows<Table extends TableWithId>(
  { transaction, entries }: Batch<Identified>,
  table: Table,
  ids: string[] = entries.map(({ item }) => item.id),
): Promise<Map<string, Table['$inferSelect']>> {
  const rows = await transaction
    .select()
    .from<TableWithId>(table)
    .where(buildAnyCondition(table.id, ids))
    // Every writer of several rows locks them in this order, which prevents deadlocks.
    .orderBy(table.id)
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

/** The audit log can never be erased, so it names these fields and omits their values. */
const OMITTED_AUDIT_FIELDS: Record<EntityName, string[]> = {
  zone: ['geometry'],
  user: [],
  customer: ['name', 'address', 'accessNote'],
  order: ['searchText', 'frozenCustomer'],
};

function describeUpdate(entityName: EntityName, { stored, changes }: RowUpdate<object>): object {
  const omittedFields = OMITTED_AUDIT_FIELDS[entityName].filter((field) => field in changes);
  const selectValues = (row: object): object =>
    Object.fromEntries(
      Object.entries(row).filter(([field]) => field in changes && !omittedFields.includes(field)),
    );
  return {
    changes: selectValues(changes),
    previous: selectValues(stored),
    ...(omittedFields.length > 0 && { omittedFields }),
  };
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
  const at = now.toISOString();
  const revisedIds = new Set(await insertRevisions(transaction, entityName, updates, now));
  const changedFields = new Set(updates.flatMap(({ changes }) => Object.keys(changes)));
  const updatedRows = updates.map(({ stored, changes }) => ({
    ...stored,
    ...changes,
    ...(revisedIds.has(stored.id) && { revisedAt: at }),
  }));
  await insertRows(transaction, table, newRows);
  await updateRows(transaction, table, [...changedFields, 'revisedAt'], updatedRows);

  const apiKeyName = caller.id;
  await insertRows(transaction, auditEntries, [
    ...newRows.map(({ id }) => ({
      action: `${entityName}.created`,
      entityId: id,
      at,
      details: { apiKeyName },
    })),
    ...updates.map((update) => ({
      action: `${entityName}.updated`,
      entityId: update.stored.id,
      at,
      details: { apiKeyName, ...describeUpdate(entityName, update) },
    })),
  ]);
  return {
    createdCount: newRows.length,
    updatedCount: updates.length,
    unchangedCount: entries.length - newRows.length - updates.length,
  };
}
