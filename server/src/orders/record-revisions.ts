import { and, desc, eq, getTableColumns, gt, sql, type SQL } from 'drizzle-orm';
import { insertRows, type TableWithId } from '../database/bulk-write';
import { getFirstRow, type QueryExecutor } from '../database/client';
import { buildJsonObject } from '../database/expressions';
import { orders } from '../database/schema/orders';
import { customers, users, zones } from '../database/schema/organization';
import { recordRevisions } from '../database/schema/revisions';

export type EntityName = typeof recordRevisions.$inferSelect.entityName;

const TABLES = { zone: zones, user: users, customer: customers, order: orders };

/** The fields from which a visit's snapshot is built and its proof is checked. */
const REVISED_FIELDS = {
  zone: ['name', 'contractorId'],
  user: ['name'],
  customer: ['name', 'address', 'accountNumber', 'lat', 'lng', 'verifiedLat', 'verifiedLng'],
  order: ['receiptNumber', 'customerId', 'zoneId', 'dueDate', 'highValue', 'requiredProof'],
} as const;

type StoredRecord<Name extends EntityName> = (typeof TABLES)[Name]['$inferSelect'];
export type RevisedFacts<Name extends EntityName> = Pick<
  StoredRecord<Name>,
  (typeof REVISED_FIELDS)[Name][number] & keyof StoredRecord<Name>
>;

function isRevisedField(entityName: EntityName, field: string): boolean {
  return REVISED_FIELDS[entityName].some((revisedField) => revisedField === field);
}

/** The present values of a record's revised fields, for a query that reads its table. */
export function buildFactsJson<Name extends EntityName>(entityName: Name): SQL<RevisedFacts<Name>> {
  const table: TableWithId = TABLES[entityName];
  const columns = Object.entries(getTableColumns(table)).filter(([field]) =>
    isRevisedField(entityName, field),
  );
  return sql`${buildJsonObject<Record<string, unknown>>(Object.fromEntries(columns))}`;
}

/** Returns a record's revised fields as the server held them at `time`. */
export async function readFactsAt<Name extends EntityName>(
  executor: QueryExecutor,
  entityName: Name,
  entityId: string,
  time: string,
): Promise<RevisedFacts<Name>> {
  const table: TableWithId = TABLES[entityName];
  const laterRevisions = executor
    .select({ previousValues: recordRevisions.previousValues })
    .from(recordRevisions)
    .where(
      and(
        eq(recordRevisions.entityName, entityName),
        eq(recordRevisions.entityId, entityId),
        gt(recordRevisions.replacedAt, time),
      ),
    )
    .orderBy(desc(recordRevisions.id));
  const { facts, replacedValues } = getFirstRow(
    await executor
      .select({
        facts: sql<object>`${buildFactsJson(entityName)}`,
        replacedValues: sql<object[]>`to_json(array${laterRevisions})`,
      })
      .from(table)
      .where(eq(table.id, entityId)),
  );
  return Object.assign(facts, ...replacedValues) as RevisedFacts<Name>;
}

/**
 * Call it in the transaction of every update, with each record as it was before. Returns the ids of
 * the records whose `revisedAt` the caller must set to `now`.
 */
export async function insertRevisions(
  transaction: QueryExecutor,
  entityName: EntityName,
  updates: { stored: { id: string }; changes: object }[],
  now: Date,
): Promise<string[]> {
  const replacedAt = now.toISOString();
  const rows = updates.flatMap(({ stored, changes }) => {
    const entries = Object.entries(stored).filter(
      ([field]) => field in changes && isRevisedField(entityName, field),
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
  return rows.map(({ entityId }) => entityId);
}
