import { addCalendarDays, UPLOAD_RETENTION_DAYS, type DailyUploadDigest } from '@constancia/domain';
import { and, between, eq, gte, inArray, or, sql } from 'drizzle-orm';
import type { SyncApi } from '../api/syncApi';
import { REQUEUED_PROGRESS } from '../outbox/outboxRepository';
import { matchAnyValue } from '../storage/batchStatements';
import type { Queryable } from '../storage/localDatabase';
import { outbox, visits } from '../storage/schema';
import { deleteSyncState } from '../storage/syncState';
import type { OutboxData } from './localData';

const VISIT_UTC_DATE = sql<string>`substr(${visits.occurredAt}, 1, 10)`;
// The unary plus keeps SQLite from using the index on `state`, which matches almost every row.
const IS_ACKNOWLEDGED = sql`+${outbox.state} in ('sent', 'held')`;

/** An acknowledged visit, whose `itemId` is its id, or file, whose `itemId` is `<visitId>/<path>`. */
interface Upload {
  itemId: string;
  visitId: string;
  orderId: string;
  occurredAt: string;
}

async function listUploadDates(db: Queryable, fromBusinessDate: string): Promise<string[]> {
  const rows = await db
    .selectDistinct({ date: VISIT_UTC_DATE })
    .from(visits)
    .innerJoin(outbox, and(eq(outbox.id, visits.id), IS_ACKNOWLEDGED))
    .where(gte(visits.businessDate, fromBusinessDate));
  return rows.map(({ date }) => date).sort();
}

function listUploads(db: Queryable, date: string): Promise<Upload[]> {
  const { id, orderId, occurredAt, businessDate } = visits;
  // "0" follows "/", so this range holds the ids of the visit's files, and reads the index on `id`.
  const isFileOfVisit = sql`${outbox.id} > ${id} || '/' and ${outbox.id} < ${id} || '0'`;
  return db
    .select({ itemId: outbox.id, visitId: id, orderId, occurredAt })
    .from(visits)
    .innerJoin(outbox, and(or(eq(outbox.id, id), sql`(${isFileOfVisit})`), IS_ACKNOWLEDGED))
    .where(
      and(
        between(businessDate, addCalendarDays(date, -1), addCalendarDays(date, 1)),
        eq(VISIT_UTC_DATE, date),
      ),
    );
}

function computeDigest(date: string, uploads: Upload[]): DailyUploadDigest {
  const midnightMs = Date.parse(date);
  const checksum = uploads.reduce(
    (sum, { occurredAt }) => sum + Date.parse(occurredAt) - midnightMs,
    0,
  );
  return { date, count: uploads.length, checksum };
}

const formatDigest = (digest?: DailyUploadDigest): string => `${digest?.count}:${digest?.checksum}`;

/** Also queues the route starts and mistake reports of the orders whose visit was lost. */
function requeueUploads(data: OutboxData, uploads: Upload[]): Promise<void> {
  const lostVisits = uploads.filter(({ itemId, visitId }) => itemId === visitId);
  const orderIds = lostVisits.map(({ orderId }) => orderId);
  const visitIds = lostVisits.map(({ visitId }) => visitId);
  return data.database.write(async (transaction) => {
    const relatedItems = await transaction
      .select({ itemId: outbox.id })
      .from(outbox)
      .where(
        and(
          eq(outbox.state, 'sent'),
          inArray(outbox.kind, ['status', 'mistake']),
          matchAnyValue(outbox.orderId, orderIds),
        ),
      );
    const itemIds = [...uploads, ...relatedItems].map(({ itemId }) => itemId);
    await data.outbox.updateItems(transaction, itemIds, REQUEUED_PROGRESS);
    if (lostVisits.length === 0) return;
    // The server's versions can now be lower, and only a first page may lower the phone's.
    await deleteSyncState(transaction, 'changesCursor');
    await transaction
      .update(visits)
      .set({ isDownloaded: false })
      .where(matchAnyValue(visits.id, visitIds));
  });
}

/** Checks the visits from `fromBusinessDate` on, or all. Resolves to whether any upload was lost. */
export type VerifyUploads = (fromBusinessDate?: string) => Promise<boolean>;

/** Compares what the server acknowledged with what it holds now, and queues the difference. */
export function createUploadVerifier(data: OutboxData, api: SyncApi): VerifyUploads {
  const { database } = data;
  /** Digests that differ although nothing is lost, as when the courier also used another phone. */
  const explainedDifferences = new Set<string>();

  async function listLostUploads(date: string, digest?: DailyUploadDigest): Promise<Upload[]> {
    // Read before the server's list, which then holds each of these unless it was lost.
    const uploads = await database.read((db) => listUploads(db, date));
    const [local, remote] = [formatDigest(computeDigest(date, uploads)), formatDigest(digest)];
    const difference = `${date} ${local} ${remote}`;
    if (local === remote || explainedDifferences.has(difference)) return [];
    const { visitIds, paths } = await api.listUploads(date);
    const storedNames = new Set([...visitIds, ...paths]);
    const lostUploads = uploads.filter(
      ({ itemId }) => !storedNames.has(itemId.replace(/.*\//, '')),
    );
    if (digest && lostUploads.length === 0) explainedDifferences.add(difference);
    return lostUploads;
  }

  return async (fromBusinessDate = '') => {
    let lostUploads: Upload[] = [];
    let digests: DailyUploadDigest[] = [];
    let digestEndDate = '';
    for (const date of await database.read((db) => listUploadDates(db, fromBusinessDate))) {
      if (date >= digestEndDate) {
        digests = (await api.getUploadDigest(date)).items;
        digestEndDate = addCalendarDays(date, UPLOAD_RETENTION_DAYS);
      }
      const digest = digests.find((item) => item.date === date);
      lostUploads = lostUploads.concat(await listLostUploads(date, digest));
    }
    if (lostUploads.length > 0) await requeueUploads(data, lostUploads);
    return lostUploads.length > 0;
  };
}
