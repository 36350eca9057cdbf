import { MAX_EXPORT_ROW_COUNT, type Language } from '@constancia/domain';
import { RESOURCES } from '../../i18n/resources';
import { ApiError } from '../api/apiError';
import type { RecordAudit } from '../outbox/deviceAudit';
import { readHistoryCoverage } from './historyCoverage';
import { buildHistoryCsv } from './historyCsv';
import {
  downloadHistoryMatches,
  downloadMissingHistory,
  type HistoryDownloadDependencies,
} from './historyDownload';
import type { HistoryFilter, ReadHistoryListing } from './historyQueries';

export interface ExportPlan {
  filter: HistoryFilter;
  matchCount: number;
  /** Less than `matchCount` when the row limit applies. */
  rowCount: number;
  hasMissingDays: boolean;
}

export interface HistoryExportDependencies extends HistoryDownloadDependencies {
  readListing: ReadHistoryListing;
  recordAudit: RecordAudit;
}

/** Converts a failed request to false, and throws any other `error` again. */
function ignoreApiError(error: unknown): false {
  if (error instanceof ApiError) return false;
  throw error;
}

/** Returns whether the phone then holds every visit of the filter. */
async function downloadVisits(
  dependencies: HistoryDownloadDependencies,
  { range, search }: HistoryFilter,
): Promise<boolean> {
  if (!range)
    return downloadHistoryMatches(dependencies, search, MAX_EXPORT_ROW_COUNT).catch(ignoreApiError);
  await downloadMissingHistory(dependencies, range).catch(ignoreApiError);
  const coverage = await dependencies.database.read((db) => readHistoryCoverage(db, range));
  return coverage.missingRanges.length === 0;
}

/** Downloads what it can of `filter`, and reports what an export would leave out. */
export async function planHistoryExport(
  dependencies: HistoryExportDependencies,
  filter: HistoryFilter,
): Promise<ExportPlan> {
  const isComplete = await downloadVisits(dependencies, filter);
  const { visitCount } = await dependencies.readListing(filter, 1);
  return {
    filter,
    matchCount: visitCount,
    rowCount: Math.min(visitCount, MAX_EXPORT_ROW_COUNT),
    hasMissingDays: !isComplete,
  };
}

/** The audit entry is stored before the caller can hand the file to another app. */
export async function createHistoryExport(
  { readListing, profile, recordAudit }: HistoryExportDependencies,
  filter: HistoryFilter,
  language: Language,
): Promise<{ fileName: string; content: string }> {
  const { id: userId, businessTimeZone } = profile.getState();
  const { items } = await readListing(filter, MAX_EXPORT_ROW_COUNT);
  const entries = items.flatMap((item) => ('entry' in item ? item.entry : []));
  const content = buildHistoryCsv(entries, language, businessTimeZone);
  await recordAudit('history.exported', userId);
  const suffix = filter.range ? `_${filter.range.from}_${filter.range.to}` : '';
  return { fileName: `${RESOURCES[language].history.export.fileName}${suffix}.csv`, content };
}
