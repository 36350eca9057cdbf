import { MAX_EXPORT_ROW_COUNT, type Language } from '@constancia/domain';
import { RESOURCES } from '../../i18n/resources';
import { ApiError } from '../api/apiError';
import type { UserSession } from '../session/userSession';
import { readHistoryCoverage } from './historyCoverage';
import { buildHistoryCsv } from './historyCsv';
import { downloadMissingHistory } from './historyDownload';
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
  session: UserSession,
  filter: HistoryFilter,
): Promise<ExportPlan> {
  await downloadMissingHistory(session, filter.range).catch((error: unknown) => {
    // A failed request is reported through `hasMissingDays`.
    if (!(error instanceof ApiError)) throw error;
  });
  return session.database.read(async (db) => {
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

/** The audit entry is stored before the caller can hand the file to another app. */
export async function createHistoryExport(
  session: UserSession,
  filter: HistoryFilter,
  language: Language,
): Promise<{ fileName: string; content: string }> {
  const { id: userId, businessTimeZone } = session.stores.profile.getState();
  const rows = await session.database.read((db) =>
    listHistoryRows(db, filter, MAX_EXPORT_ROW_COUNT),
  );
  const entries = rows.map(({ entry }) => entry);
  const content = buildHistoryCsv(entries, language, businessTimeZone);
  await session.recordAudit('history.exported', userId);
  const { from, to } = filter.range;
  return { fileName: `${RESOURCES[language].history.export.fileName}_${from}_${to}.csv`, content };
}
