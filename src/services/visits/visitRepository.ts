import {
  applyMistakeReport,
  buildOrderSearchText,
  getBusinessDate,
  getVisitOutcome,
  getVisitTime,
  VISIT_KINDS,
  type HistoryEntry,
  type Visit,
  type VisitAcknowledgement,
} from '@constancia/domain';
import { and, eq, inArray, lt, notInArray, sql } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';
import type { OwnerSource } from '../outbox/outboxOwner';
import { matchAnyValue, upsertRows } from '../storage/batchStatements';
import type { Transaction } from '../storage/localDatabase';
import { outbox, visits } from '../storage/schema';
import { trimHistoryCoverage } from './historyCoverage';

/** Writes the visits table. */
export class VisitRepository {
  /** Increases when the table changes. */
  readonly revision = createStore(() => 0);

  constructor(private readonly profile: OwnerSource) {}

  async storeVisits(
    transaction: Transaction,
    entries: HistoryEntry[],
    { isDownloaded }: { isDownloaded: boolean },
  ): Promise<void> {
    if (entries.length === 0) return;
    // The server's copy of a visit lacks a mistake report that is still unsent.
    const reports = await transaction
      .select({ id: sql<string>`json_extract(${outbox.payload}, '$.visitId')` })
      .from(outbox)
      .where(
        and(eq(outbox.kind, 'mistake'), inArray(outbox.state, ['queued', 'flagged', 'refused'])),
      );
    const overlayReport = (visit: Visit): Visit =>
      reports.some(({ id }) => id === visit.id) && !visit.reviewReasons.includes('mistake_reported')
        ? applyMistakeReport(visit)
        : visit;
    // A newer server can send a kind of visit that this version cannot show.
    const rows = entries
      .filter(({ visit }) => VISIT_KINDS.includes(visit.kind))
      .map((entry) => this.buildRow({ ...entry, visit: overlayReport(entry.visit) }, isDownloaded));
    await upsertRows(transaction, visits, rows);
    this.publishAfterCommit(transaction);
  }

  /** Returns false, and changes nothing, when a visit with the same id is stored. */
  async insertProvisionalVisit(transaction: Transaction, entry: HistoryEntry): Promise<boolean> {
    const insertedRows = await transaction
      .insert(visits)
      .values(this.buildRow(entry, false))
      .onConflictDoNothing({ target: visits.id })
      .returning({ id: visits.id });
    if (insertedRows.length === 0) return false;
    this.publishAfterCommit(transaction);
    return true;
  }

  async deleteProvisionalVisit(transaction: Transaction, visitId: string): Promise<void> {
    await transaction.delete(visits).where(eq(visits.id, visitId));
    this.publishAfterCommit(transaction);
  }

  /** Keeps a visit while its outbox item exists, because it may then still have to be sent. */
  async deleteVisitsBefore(transaction: Transaction, businessDate: string): Promise<void> {
    const itemIds = transaction.select({ id: outbox.id }).from(outbox);
    const deletedRows = await transaction
      .delete(visits)
      .where(and(lt(visits.businessDate, businessDate), notInArray(visits.id, itemIds)))
      .returning({ id: visits.id });
    if (deletedRows.length === 0) return;
    await trimHistoryCoverage(transaction, businessDate);
    this.publishAfterCommit(transaction);
  }

  /** Skips stored visits: the delta download keeps those current, and may be more recent. */
  async storeMissingVisits(transaction: Transaction, entries: HistoryEntry[]): Promise<void> {
    const visitIds = entries.map(({ visit }) => visit.id);
    const storedRows = await transaction
      .select({ id: visits.id })
      .from(visits)
      .where(matchAnyValue(visits.id, visitIds));
    const storedIds = new Set(storedRows.map(({ id }) => id));
    const missingEntries = entries.filter(({ visit }) => !storedIds.has(visit.id));
    await this.storeVisits(transaction, missingEntries, { isDownloaded: true });
  }

  /** Stores an upload's response unless a download has overtaken it, and returns the stored visit. */
  async storeAcknowledgedVisit(
    transaction: Transaction,
    acknowledgement: VisitAcknowledgement,
  ): Promise<Visit> {
    const { id } = acknowledgement;
    const [row] = await transaction.select().from(visits).where(eq(visits.id, id));
    if (!row) throw new Error(`No local visit for the acknowledged visitId=${id}`);
    if (row.isDownloaded) return row.entry.visit;
    const visit = { ...row.entry.visit, ...acknowledgement };
    await this.storeVisits(transaction, [{ ...row.entry, visit }], { isDownloaded: false });
    return visit;
  }

  private buildRow(entry: HistoryEntry, isDownloaded: boolean): typeof visits.$inferInsert {
    const { visit, receiptNumber, customerName, address } = entry;
    const occurredAt = new Date(getVisitTime(visit));
    return {
      id: visit.id,
      orderId: visit.orderId,
      outcome: getVisitOutcome(visit),
      outcomeState: visit.outcomeState,
      occurredAt: occurredAt.toISOString(),
      businessDate: getBusinessDate(occurredAt, this.profile.getState().businessTimeZone),
      searchText: buildOrderSearchText(receiptNumber, { name: customerName, address }),
      isDownloaded,
      entry,
    };
  }

  private publishAfterCommit(transaction: Transaction): void {
    transaction.afterCommit(() => this.revision.setState((revision) => revision + 1));
  }
}
