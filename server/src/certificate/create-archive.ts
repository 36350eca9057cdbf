import {
  formatCsv,
  getVisitResult,
  groupByKey,
  type CsvValue,
  type Language,
} from '@constancia/domain';
import { makeZip } from 'client-zip';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { recordAudit } from '../audit/record-audit';
import { buildZoneCondition, type Caller } from '../auth/caller';
import { computeSha256 } from '../checksum';
import { listBills } from '../cycles/bill-query';
import type { QueryExecutor } from '../database/client';
import { buildAnyCondition } from '../database/expressions';
import { orders } from '../database/schema/orders';
import { recordRevisions } from '../database/schema/revisions';
import { sanitizeFileName } from '../http/file-response';
import { readCertificateData, type CertificateDependencies } from './certificate-data';
import { listReadableVisits } from './list-readable-visits';
import { renderInWorker } from './render-in-worker';

const INDEX_HEADERS = [
  'receiptNumber',
  'orderId',
  'result',
  'visitId',
  'visitKind',
  'visitResult',
  'visitedAt',
  'reference',
  'certificate',
  'files',
  'missingFiles',
] as const;
type IndexRow = Partial<Record<(typeof INDEX_HEADERS)[number], CsvValue>>;

interface ArchiveEntry {
  name: string;
  input: Uint8Array | string;
}

export interface ArchiveRequest {
  /** Null for the operator command. */
  caller: Caller | null;
  receiptNumbers: string[];
  language: Language;
}

export interface Archive {
  /** The numbers that no order readable by the caller has. */
  unknownReceiptNumbers: string[];
  /** The ZIP file. It holds the files of one visit in memory at a time. */
  content: ReadableStream<Uint8Array>;
}

async function* appendChecksums(
  entries: AsyncIterable<ArchiveEntry>,
): AsyncGenerator<ArchiveEntry> {
  let checksums = '';
  for await (const entry of entries) {
    checksums += `${computeSha256(entry.input)}  ${entry.name}\n`;
    yield entry;
  }
  yield { name: 'SHA256SUMS', input: checksums };
}

/** Also matches a number that a load has replaced, which a visit's snapshot can still hold. */
function listReceiptOrders(
  executor: QueryExecutor,
  caller: Caller | null,
  receiptNumbers: string[],
): Promise<{ id: string; receiptNumber: string }[]> {
  const isReadable = caller ? buildZoneCondition(orders.zoneId, caller) : undefined;
  const replacedNumber = sql<string>`(${recordRevisions.previousValues} ->> 'receiptNumber')`;
  return executor
    .select({ id: orders.id, receiptNumber: orders.receiptNumber })
    .from(orders)
    .where(and(buildAnyCondition(orders.receiptNumber, receiptNumbers), isReadable))
    .union(
      executor
        .select({ id: orders.id, receiptNumber: replacedNumber })
        .from(recordRevisions)
        .innerJoin(orders, eq(orders.id, recordRevisions.entityId))
        .where(and(inArray(replacedNumber, receiptNumbers), isReadable)),
    );
}

/** Audits the request, and returns the certificate and original files of each receipt's visits. */
export async function createArchive(
  dependencies: CertificateDependencies,
  { caller, language, ...request }: ArchiveRequest,
): Promise<Archive> {
  const { database, clock } = dependencies;
  const receiptNumbers = [...new Set(request.receiptNumbers)];
  const matchesByNumber = groupByKey(
    await listReceiptOrders(database, caller, receiptNumbers),
    ({ receiptNumber }) => receiptNumber,
  );
  const unknownReceiptNumbers = receiptNumbers.filter((number) => !matchesByNumber.has(number));
  await recordAudit(database, caller, {
    action: 'archive.exported',
    entityId: computeSha256(JSON.stringify(receiptNumbers)),
    at: clock.now(),
    details: { receiptNumbers },
  });

  const indexRows: IndexRow[] = [];

  async function* generateOrderEntries(
    orderFields: Record<'receiptNumber' | 'orderId' | 'result', string>,
  ): AsyncGenerator<ArchiveEntry> {
    const directory = sanitizeFileName(orderFields.receiptNumber);
    const visitRows = await listReadableVisits(
      database,
      caller,
      eq(orders.id, orderFields.orderId),
    );
    if (visitRows.length === 0) indexRows.push(orderFields);
    for (const row of visitRows) {
      const data = await readCertificateData(dependencies, row, language);
      const certificate = `${directory}/constancia-${data.reference}.pdf`;
      const fileEntries = data.files.flatMap(({ path, content }) =>
        content ? { name: `${directory}/${path}`, input: content } : [],
      );
      yield { name: certificate, input: new Uint8Array(await renderInWorker(data)) };
      yield* fileEntries;
      indexRows.push({
        ...orderFields,
        visitId: row.id,
        visitKind: row.kind,
        visitResult: getVisitResult(row),
        visitedAt: row.occurredAt,
        reference: data.reference,
        certificate,
        files: fileEntries.map(({ name }) => name).join(' '),
        missingFiles: data.files.flatMap(({ path, content }) => (content ? [] : path)).join(' '),
      });
    }
  }

  async function* generateEntries(): AsyncGenerator<ArchiveEntry> {
    for (const receiptNumber of receiptNumbers) {
      const orderIds = (matchesByNumber.get(receiptNumber) ?? []).map(({ id }) => id);
      const bills = await listBills(database, buildAnyCondition(orders.id, orderIds));
      if (bills.length === 0) indexRows.push({ receiptNumber, result: 'unknown' });
      for (const { orderId, result } of bills) {
        yield* generateOrderEntries({ receiptNumber, orderId, result });
      }
    }
    const rows = indexRows.map((row) => INDEX_HEADERS.map((header) => row[header] ?? null));
    yield { name: 'index.csv', input: formatCsv([...INDEX_HEADERS], rows) };
  }

  return { unknownReceiptNumbers, content: makeZip(appendChecksums(generateEntries())) };
}
