import {
  buildOrderSearchText,
  getBusinessDate,
  getVisitOutcome,
  getVisitTime,
  type HistoryEntry,
  type Visit,
} from '@constancia/domain';
import { eq } from 'drizzle-orm';
import { matchAnyValue, upsertRows } from '../storage/batchStatements';
import type { Transaction } from '../storage/localDatabase';
import { visits } from '../storage/schema';
import type { SessionContext } from '../session/sessionContext';

function buildVisitRow(
  { stores }: SessionContext,
  entry: HistoryEntry,
  isDownloaded: boolean,
): typeof visits.$inferInsert {
  const { visit, receiptNumber, customerName, address } = entry;
  const occurredAt = new Date(getVisitTime(visit));
  return {
    id: visit.id,
    orderId: visit.orderId,
    outcome: getVisitOutcome(visit),
    outcomeState: visit.outcomeState,
    occurredAt: occurredAt.toISOString(),
    businessDate: getBusinessDate(occurredAt, stores.profile.getState().businessTimeZone),
    searchText: buildOrderSearchText(receiptNumber, { name: customerName, address }),
    isDownloaded,
    entry,
  };
}

function publishAfterCommit({ stores }: SessionContext, transaction: Transaction): void {
  transaction.afterCommit(() => stores.visitsRevision.setState((revision) => revision + 1));
}

export async function storeVisits(
  context: SessionContext,
  transaction: Transaction,
  entries: HistoryEntry[],
  { isDownloaded }: { isDownloaded: boolean },
): Promise<void> {
  if (entries.length === 0) return;
  const rows = entries.map((entry) => buildVisitRow(context, entry, isDownloaded));
  await upsertRows(transaction, visits, rows);
  publishAfterCommit(context, transaction);
}

/** Returns false, and changes nothing, when a visit with the same id is stored. */
export async function insertProvisionalVisit(
  context: SessionContext,
  transaction: Transaction,
  entry: HistoryEntry,
): Promise<boolean> {
  const insertedRows = await transaction
    .insert(visits)
    .values(buildVisitRow(context, entry, false))
    .onConflictDoNothing({ target: visits.id })
    .returning({ id: visits.id });
  if (insertedRows.length === 0) return false;
  publishAfterCommit(context, transaction);
  return true;
}

/** Leaves stored visits alone: the delta download keeps those current, and may be more recent. */
export async function storeMissingVisits(
  context: SessionContext,
  transaction: Transaction,
  entries: HistoryEntry[],
): Promise<void> {
  const visitIds = entries.map(({ visit }) => visit.id);
  const storedRows = await transaction
    .select({ id: visits.id })
    .from(visits)
    .where(matchAnyValue(visits.id, visitIds));
  const storedIds = new Set(storedRows.map(({ id }) => id));
  const missingEntries = entries.filter(({ visit }) => !storedIds.has(visit.id));
  await storeVisits(context, transaction, missingEntries, { isDownloaded: true });
}

/** Stores an upload's response unless a download has overtaken it, and returns the stored visit. */
export async function storeAcknowledgedVisit(
  context: SessionContext,
  transaction: Transaction,
  visit: Visit,
): Promise<Visit> {
  const [row] = await transaction.select().from(visits).where(eq(visits.id, visit.id));
  if (!row) throw new Error(`No local visit for the acknowledged visitId=${visit.id}`);
  if (row.isDownloaded) return row.entry.visit;
  await storeVisits(context, transaction, [{ ...row.entry, visit }], { isDownloaded: false });
  return visit;
}
