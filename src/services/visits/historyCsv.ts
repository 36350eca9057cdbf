import type { CsvValue, HistoryEntry, Language, Visit } from '@constancia/domain';
import {
  formatCsv,
  formatSpreadsheetCode,
  getVisitOutcome,
  getVisitResult,
  getVisitTime,
  getZonedTime,
  isVisitCounted,
} from '@constancia/domain';
import { RESOURCES } from '../../i18n/resources';

type Column = keyof typeof RESOURCES.en.history.csv.columns;
type Cells = Partial<Record<Column, CsvValue>>;

const COLUMNS = Object.keys(RESOURCES.en.history.csv.columns) as Column[];

const roundMeters = (meters: number | null): number | null => meters && Math.round(meters);

function formatBoolean(value: boolean | undefined, language: Language): string | null {
  return value === undefined ? null : RESOURCES[language].history.csv[value ? 'yes' : 'no'];
}

function buildKindCells(visit: Visit, language: Language): Cells {
  const { common } = RESOURCES[language];
  if (visit.kind === 'incident') {
    const { reason, note, rescheduledTo } = visit;
    return { reason: common.incidentReason[reason], note, rescheduledTo };
  }
  return {
    handoverMethod: common.handoverMethod[visit.handoverMethod],
    receiverName: visit.receiverName,
    receiverRelation: visit.receiverRelation && common.relation[visit.receiverRelation],
    scanMethod: common.scanMethod[visit.scanMethod ?? 'none'],
    outOfZone: formatBoolean(visit.outOfZone, language),
    signature: formatBoolean(visit.signaturePath !== null, language),
    // `onTime` is absent from a visit that was stored before version 2.0.
    onTime: formatBoolean(isVisitCounted(visit) && visit.onTime, language),
  };
}

/** Dates and times are the company's. Numbers stay numbers, so coordinates are not escaped. */
export function buildHistoryCsv(
  entries: readonly HistoryEntry[],
  language: Language,
  timeZone: string,
): string {
  const { common, history } = RESOURCES[language];
  const rows = entries.map(({ visit, receiptNumber, customerName, address, zoneName }) => {
    const { date, hour, minute, second } = getZonedTime(getVisitTime(visit), timeZone);
    const result = getVisitResult(visit);
    const cells: Cells = {
      date,
      time: [hour, minute, second].map((field) => String(field).padStart(2, '0')).join(':'),
      receiptNumber: formatSpreadsheetCode(receiptNumber),
      customerName,
      address,
      zoneName,
      outcome:
        result === 'counted' ? common.status[getVisitOutcome(visit)] : common.visitResult[result],
      kind: common.visitKind[visit.kind],
      isCounted: formatBoolean(result === 'counted', language),
      lat: visit.lat,
      lng: visit.lng,
      accuracyM: roundMeters(visit.accuracyM),
      distanceM: roundMeters(visit.distanceM),
      photoCount: visit.photoPaths.length,
      reviewState: common.reviewState[visit.reviewState],
      reviewComment: visit.reviewComment,
      ...buildKindCells(visit, language),
    };
    return COLUMNS.map((column) => cells[column] ?? null);
  });
  return formatCsv(
    COLUMNS.map((column) => history.csv.columns[column]),
    rows,
  );
}
