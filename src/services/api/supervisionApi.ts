import * as domain from '@constancia/domain';
import { TRANSFER_TIMEOUT_MS, type HttpClient } from './httpClient';

type Read<Query, Result> = (query: Query, signal?: AbortSignal) => Promise<Result>;

/** A cycle, or the part of it that the filters select. */
export type CycleScope = domain.CycleFilter & { cycle: string };

/** A supervisor's reads. Writes go through the outbox. */
export interface SupervisionApi {
  getReport: Read<domain.ReportQuery, domain.Report>;
  getHeatMap: Read<domain.HeatMapQuery, domain.HeatMap>;
  listOutOfZoneDeliveries: Read<
    Partial<domain.OutOfZoneQuery>,
    domain.Page<domain.OutOfZoneDelivery>
  >;
  listTeam(signal?: AbortSignal): Promise<domain.Page<domain.TeamMember>>;
  listReviews: Read<Partial<domain.ReviewListQuery>, domain.ReviewPage>;
  listReviewGroups: Read<domain.ReviewFilter, domain.ReviewGroupList>;
  getReview(visitId: string, signal?: AbortSignal): Promise<domain.ReviewItem>;
  listCycles: Read<Partial<domain.CycleListQuery>, domain.CyclePage>;
  getCycleReport: Read<CycleScope, domain.CycleReport>;
  listCycleBills: Read<CycleScope & { cursor?: string }, domain.Page<domain.Bill>>;
  /** `customer` is an exact account number or customer id. */
  findCustomerBills(customer: string, signal?: AbortSignal): Promise<domain.CustomerBills[]>;
  findCertifiedVisits(reference: string, signal?: AbortSignal): Promise<domain.CertifiedVisit[]>;
  downloadCycleCsv(scope: CycleScope): Promise<Uint8Array>;
  downloadCertificate(
    visit: Pick<domain.Visit, 'kind' | 'id'>,
    language: domain.Language,
  ): Promise<Uint8Array>;
}

const buildCycleUrl = (cycle: string): string => `/reports/cycles/${encodeURIComponent(cycle)}`;

export function createSupervisionApi({ getJson, requestBytes }: HttpClient): SupervisionApi {
  return {
    getReport: (query, signal) => getJson(domain.reportSchema, '/reports', query, signal),
    getHeatMap: (query, signal) =>
      getJson(domain.heatMapSchema, '/reports/heat-map', query, signal),
    listOutOfZoneDeliveries: (query, signal) =>
      getJson(domain.outOfZonePageSchema, '/reports/out-of-zone', query, signal),
    listTeam: (signal) => getJson(domain.teamPageSchema, '/team', undefined, signal),
    listReviews: (query, signal) => getJson(domain.reviewPageSchema, '/reviews', query, signal),
    listReviewGroups: (query, signal) =>
      getJson(domain.reviewGroupListSchema, '/reviews/groups', query, signal),
    getReview: (visitId, signal) =>
      getJson(domain.reviewItemSchema, `/reviews/${visitId}`, undefined, signal),
    listCycles: (query, signal) =>
      getJson(domain.cyclePageSchema, '/reports/cycles', query, signal),
    getCycleReport: ({ cycle, ...query }, signal) =>
      getJson(domain.cycleReportSchema, buildCycleUrl(cycle), query, signal),
    listCycleBills: ({ cycle, ...query }, signal) =>
      getJson(domain.billPageSchema, `${buildCycleUrl(cycle)}/orders`, query, signal),
    findCustomerBills: async (customer, signal) =>
      (await getJson(domain.customerBillsListSchema, '/reports/bills', { customer }, signal)).items,
    findCertifiedVisits: async (reference, signal) =>
      (await getJson(domain.certifiedVisitListSchema, '/certificates', { reference }, signal))
        .items,
    downloadCycleCsv: ({ cycle, ...params }) =>
      requestBytes('text/csv', {
        url: `${buildCycleUrl(cycle)}/orders.csv`,
        params,
        timeout: TRANSFER_TIMEOUT_MS,
      }),
    downloadCertificate: (visit, language) =>
      requestBytes('application/pdf', {
        url: domain.getCertificatePath(visit),
        params: { language },
        timeout: TRANSFER_TIMEOUT_MS,
      }),
  };
}
