import * as domain from '@constancia/domain';
import { TRANSFER_TIMEOUT_MS, type HttpClient } from './httpClient';

/** A supervisor's reads. Writes go through the outbox. */
export interface SupervisionApi {
  downloadCertificate(deliveryId: string, language: domain.Language): Promise<Uint8Array>;
  getReport(query?: Partial<domain.ReportQuery>): Promise<domain.Report>;
  getHeatMap(query?: Partial<domain.HeatMapQuery>): Promise<domain.HeatMap>;
  listTeam(): Promise<domain.Page<domain.TeamMember>>;
  listReviews(query?: Partial<domain.ReviewListQuery>): Promise<domain.ReviewPage>;
  getReview(visitId: string): Promise<domain.ReviewItem>;
}

export function createSupervisionApi({ getJson, requestBytes }: HttpClient): SupervisionApi {
  return {
    downloadCertificate: (deliveryId, language) =>
      requestBytes('application/pdf', {
        url: `/deliveries/${deliveryId}/certificate`,
        params: { language },
        timeout: TRANSFER_TIMEOUT_MS,
      }),
    getReport: (query) => getJson(domain.reportSchema, '/reports', query),
    getHeatMap: (query) => getJson(domain.heatMapSchema, '/reports/heat-map', query),
    listTeam: () => getJson(domain.teamPageSchema, '/team'),
    listReviews: (query) => getJson(domain.reviewPageSchema, '/reviews', query),
    getReview: (visitId) => getJson(domain.reviewItemSchema, `/reviews/${visitId}`),
  };
}
