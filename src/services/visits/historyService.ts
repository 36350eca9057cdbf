import type { DateRange, HistoryEntry, Language, Visit } from '@constancia/domain';
import { listDailyOutcomes, type DailyOutcomes } from './dailyOutcomes';
import { readHistoryCoverage, type HistoryCoverage } from './historyCoverage';
import { downloadHistoryMatches, downloadMissingHistory } from './historyDownload';
import {
  createHistoryExport,
  planHistoryExport,
  type ExportPlan,
  type HistoryExportDependencies,
} from './historyExport';
import { createHistoryReader, type HistoryFilter, type ReadHistoryListing } from './historyQueries';
import { findHistoryEntry, listOrderVisits } from './visitQueries';

export const MAX_DOWNLOADED_MATCH_COUNT = 200;

/** The courier's own visits, for History, Productivity and Order detail. */
export interface HistoryService {
  listOrderVisits(orderId: string): Promise<Visit[]>;
  findEntry(visitId: string): Promise<HistoryEntry | null>;
  readListing: ReadHistoryListing;
  readCoverage(range: DateRange): Promise<HistoryCoverage>;
  listDailyOutcomes(today: string): Promise<DailyOutcomes[]>;
  downloadMissingDays(range: DateRange, signal?: AbortSignal): Promise<void>;
  /** Resolves with false when more than `MAX_DOWNLOADED_MATCH_COUNT` visits match at any date. */
  downloadMatches(search: string, signal?: AbortSignal): Promise<boolean>;
  planExport(filter: HistoryFilter): Promise<ExportPlan>;
  createExport(filter: HistoryFilter, language: Language): ReturnType<typeof createHistoryExport>;
}

export function createHistoryService(
  dependencies: Omit<HistoryExportDependencies, 'readListing'>,
): HistoryService {
  const { read } = dependencies.database;
  const readListing = createHistoryReader(dependencies.database, dependencies.visits);
  const exportDependencies = { ...dependencies, readListing };
  return {
    listOrderVisits: (orderId) => read((db) => listOrderVisits(db, orderId)),
    findEntry: (visitId) => read((db) => findHistoryEntry(db, visitId)),
    readListing,
    readCoverage: (range) => read((db) => readHistoryCoverage(db, range)),
    listDailyOutcomes: (today) => read((db) => listDailyOutcomes(db, today)),
    downloadMissingDays: (range, signal) => downloadMissingHistory(dependencies, range, signal),
    downloadMatches: (search, signal) =>
      downloadHistoryMatches(dependencies, search, MAX_DOWNLOADED_MATCH_COUNT, signal),
    planExport: (filter) => planHistoryExport(exportDependencies, filter),
    createExport: (filter, language) => createHistoryExport(exportDependencies, filter, language),
  };
}
