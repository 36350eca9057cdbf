import type { DateRange, HistoryEntry, Language, Visit } from '@constancia/domain';
import { listDailyOutcomes, type DailyOutcomes } from './dailyOutcomes';
import { readHistoryCoverage, type HistoryCoverage } from './historyCoverage';
import { downloadMissingHistory, type HistoryDownloadDependencies } from './historyDownload';
import {
  createHistoryExport,
  planHistoryExport,
  type ExportPlan,
  type HistoryExportDependencies,
} from './historyExport';
import { readHistoryListing, type HistoryFilter, type HistoryListing } from './historyQueries';
import { findHistoryEntry, listOrderVisits } from './visitQueries';

/** The courier's own visits, for History, Productivity and Order detail. */
export interface HistoryService {
  listOrderVisits(orderId: string): Promise<Visit[]>;
  findEntry(visitId: string): Promise<HistoryEntry | null>;
  readListing(filter: HistoryFilter, limit: number): Promise<HistoryListing>;
  readCoverage(range: DateRange): Promise<HistoryCoverage>;
  listDailyOutcomes(today: string): Promise<DailyOutcomes[]>;
  downloadMissingDays(range: DateRange, signal?: AbortSignal): Promise<void>;
  planExport(filter: HistoryFilter): Promise<ExportPlan>;
  createExport(filter: HistoryFilter, language: Language): ReturnType<typeof createHistoryExport>;
}

export function createHistoryService(
  dependencies: HistoryDownloadDependencies & HistoryExportDependencies,
): HistoryService {
  const { read } = dependencies.database;
  return {
    listOrderVisits: (orderId) => read((db) => listOrderVisits(db, orderId)),
    findEntry: (visitId) => read((db) => findHistoryEntry(db, visitId)),
    readListing: (filter, limit) => read((db) => readHistoryListing(db, filter, limit)),
    readCoverage: (range) => read((db) => readHistoryCoverage(db, range)),
    listDailyOutcomes: (today) => read((db) => listDailyOutcomes(db, today)),
    downloadMissingDays: (range, signal) => downloadMissingHistory(dependencies, range, signal),
    planExport: (filter) => planHistoryExport(dependencies, filter),
    createExport: (filter, language) => createHistoryExport(dependencies, filter, language),
  };
}
