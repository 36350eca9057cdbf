import { MAX_EXPORT_ROW_COUNT, type Language, type Profile } from '@constancia/domain';
import type { StoreApi } from 'zustand/vanilla';
import { RESOURCES } from '../../i18n/resources';
import { ApiError } from '../api/apiError';
import type { RecordAudit } from '../outbox/deviceAudit';
import type { LocalDatabase } from '../storage/localDatabase';
import { readHistoryCoverage } from './historyCoverage';
import { buildHistoryCsv } from './historyCsv';
import { downloadMissingHistory, type HistoryDownloadDependencies } from './historyDownload';
import {
  countVisits,
  listHistoryDays,
  listHistoryRows,
  type HistoryFilter,
} from './historyQueries';

export interface ExportPlan {
  filter: HistoryFilter;
  matchCount: number;
  /** Less than `matchCount` when the row limit applies. */
  rowCount: number;
  hasMissingDays: boolean;
}

/** Downloads what it can of the range, and reports what an export would leave out. */
export async function planHistoryExport(
  dependencies: HistoryDownloadDependencies,
  filter: HistoryFilter,
): Promise<ExportPlan> {
  await downloadMissingHistory(dependencies, filter.range).catch((error: unknown) => {
    // A failed request is reported through `hasMissingDays`.
    if (!(error instanceof ApiError)) throw error;
  });
  return dependencies.database.read(async (db) => {
    const matchCount = countVisits(await listHistoryDays(db, filter));
    const { missingRanges } = await readHistoryCoverage(db, filter.range);
    return {
      filter,
      matchCount,
      rowCount: Math.min(matchCount, MAX_EXPORT_ROW_COUNT),
      hasMissingDays: missingRanges.length > 0,
    };
  });
}

export interface HistoryExportDependencies {
  database: LocalDatabase;
  profile: StoreApi<Profile>;
  recordAudit: RecordAudit;
}

/** The audit entry is stored before the caller can hand the file to another app. */
export async function createHistoryExport(
  { database, profile, recordAudit }: HistoryExportDependencies,
  filter: HistoryFilter,
  language: Language,
): Promise<{ fileName: string; content: string }> {
  const { id: userId, businessTimeZone } = profile.getState();
  const rows = await database.read((db) => listHistoryRows(db, filter, MAX_EXPORT_ROW_COUNT));
  const entries = rows.map(({ entry }) => entry);
  const content = buildHistoryCsv(entries, language, businessTimeZone);
  await recordAudit('history.exported', userId);
  const { from, to } = filter.range;
  return { fileName: `${RESOURCES[language].history.export.fileName}_${from}_${to}.csv`, content };
}
