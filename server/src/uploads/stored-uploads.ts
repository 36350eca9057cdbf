import {
  addCalendarDays,
  DAY_MS,
  UPLOAD_RETENTION_DAYS,
  type DailyUploadDigest,
  type UploadList,
} from '@constancia/domain';
import { and, eq, gte, lt, notExists, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../database/client';
import { lostEvidenceFiles } from '../database/schema/operations';
import { evidenceFiles, visits } from '../database/schema/visits';

function buildPeriodCondition(courierId: string, from: string, dayCount: number): SQL | undefined {
  return and(
    eq(visits.courierId, courierId),
    gte(visits.occurredAt, `${from}T00:00:00Z`),
    lt(visits.occurredAt, `${addCalendarDays(from, dayCount)}T00:00:00Z`),
  );
}

/** Leaves out a file whose row outlived its object, so that the phone sends it again. */
function buildStoredFileCondition(executor: QueryExecutor): SQL | undefined {
  const lostFile = executor
    .select()
    .from(lostEvidenceFiles)
    .where(eq(lostEvidenceFiles.path, evidenceFiles.path));
  return and(eq(evidenceFiles.visitId, visits.id), notExists(lostFile));
}

/** Summarises the courier's stored visits and files of `UPLOAD_RETENTION_DAYS` days from `from`. */
export function computeUploadDigest(
  executor: QueryExecutor,
  courierId: string,
  from: string,
): Promise<DailyUploadDigest[]> {
  const { occurredAt } = visits;
  const fileCount = executor.$count(evidenceFiles, buildStoredFileCondition(executor));
  const uploads = executor
    .select({
      date: sql<string>`to_char(${occurredAt} at time zone 'UTC', 'YYYY-MM-DD')`.as('visit_date'),
      timeMs: sql`floor(extract(epoch from ${occurredAt}) * 1000)::bigint % ${DAY_MS}`.as(
        'time_ms',
      ),
      count: sql`1 + ${fileCount}`.as('upload_count'),
    })
    .from(visits)
    .where(buildPeriodCondition(courierId, from, UPLOAD_RETENTION_DAYS))
    // Keeps this a subquery, so that `fileCount` is evaluated once for each visit.
    .orderBy(occurredAt)
    .as('uploads');
  return executor
    .select({
      date: uploads.date,
      count: sql`sum(${uploads.count})`.mapWith(Number),
      checksum: sql`sum(${uploads.count} * ${uploads.timeMs})`.mapWith(Number),
    })
    .from(uploads)
    .groupBy(sql`${uploads.date}`);
}

export async function listUploads(
  executor: QueryExecutor,
  courierId: string,
  date: string,
): Promise<UploadList> {
  const rows = await executor
    .select({ visitId: visits.id, path: evidenceFiles.path })
    .from(visits)
    .leftJoin(evidenceFiles, buildStoredFileCondition(executor))
    .where(buildPeriodCondition(courierId, date, 1));
  return {
    visitIds: [...new Set(rows.map(({ visitId }) => visitId))],
    paths: rows.flatMap(({ path }) => path ?? []),
  };
}
