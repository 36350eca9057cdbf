import { foldCaseAndAccents } from '@constancia/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/client';
import { buildAnyCondition } from '../database/expressions';
import { recordRevisions } from '../database/schema/revisions';
import type { CustomerRecord } from '../reviews/verified-positions';
import type { RowUpdate } from './upsert';

function normalizeAddress(address: string): string {
  return foldCaseAndAccents(address).replace(/\s+/g, ' ');
}

/**
 * Returns the customers whose verified position an update outdates. A respelled address is not a
 * new one, and neither are coordinates that return after a load cleared them.
 */
export async function listRelocatedIds(
  executor: QueryExecutor,
  updates: RowUpdate<CustomerRecord>[],
): Promise<string[]> {
  const verifiedUpdates = updates.filter(({ stored }) => stored.verifiedLat !== null);
  const clearedIds = verifiedUpdates.flatMap(({ stored }) =>
    stored.lat === null ? stored.id : [],
  );
  const revisions = await executor
    .select()
    .from(recordRevisions)
    .where(
      and(
        eq(recordRevisions.entityName, 'customer'),
        buildAnyCondition(recordRevisions.entityId, clearedIds),
        sql`${recordRevisions.previousValues} ->> 'lat' is not null`,
      ),
    )
    .orderBy(recordRevisions.id);
  const clearedById = new Map(revisions.map((row) => [row.entityId, row.previousValues]));
  return verifiedUpdates.flatMap(({ stored, changes }) => {
    const { id, address, lat, lng } = { ...stored, ...changes };
    const previous = clearedById.get(id) ?? stored;
    const hasNewCoordinates = lat !== null && (lat !== previous.lat || lng !== previous.lng);
    return hasNewCoordinates || normalizeAddress(address) !== normalizeAddress(stored.address)
      ? id
      : [];
  });
}
