import * as domain from '@constancia/domain';
import { z } from 'zod';
import type { ApiError } from './apiError';
import { createHttpClient, type HttpClientOptions } from './httpClient';

const SIGN_IN_TIMEOUT_MS = 10_000;
// A 200 KB photo takes about a minute on a 2G connection.
const TRANSFER_TIMEOUT_MS = 90_000;

interface PagingQuery {
  cursor?: string;
  limit?: number;
}

/** A failed request rejects with `ApiError`. */
export interface ApiClient {
  endSession(reason: domain.SessionEndReason): Promise<void>;
  getProfile(): Promise<domain.Profile>;
  updateProfile(update: domain.ProfileUpdate): Promise<domain.Profile>;
  listOrders(query?: Partial<domain.OrderListQuery>): Promise<domain.OrderPage>;
  getOrder(orderId: string): Promise<domain.OrderDetail>;
  listOrderChanges(query?: PagingQuery): Promise<domain.OrderChanges>;
  listHistory(query?: Partial<domain.HistoryQuery>): Promise<domain.Page<domain.HistoryEntry>>;
  changeStatus(orderId: string, request: domain.StatusRequest): Promise<domain.Order>;
  assignOrder(orderId: string, request: domain.AssignmentRequest): Promise<domain.Order>;
  changePriority(orderId: string, request: domain.PriorityRequest): Promise<domain.Order>;
  createDelivery(request: domain.DeliveryRequest): Promise<domain.Delivery>;
  createIncident(request: domain.IncidentRequest): Promise<domain.Incident>;
  /** `formData` has the text field `path` and the part `file`. `signal` replaces the client's. */
  uploadEvidence(formData: FormData, signal?: AbortSignal): Promise<domain.EvidenceFile>;
  /** False also when the server cannot be asked. */
  hasEvidence(path: string, signal?: AbortSignal): Promise<boolean>;
  downloadEvidence(path: string): Promise<Uint8Array>;
  downloadCertificate(deliveryId: string, language: domain.Language): Promise<Uint8Array>;
  listNotifications(query?: PagingQuery): Promise<domain.Page<domain.Notification>>;
  markNotificationsRead(ids: string[]): Promise<{ updatedCount: number }>;
  uploadAuditEntries(items: domain.DeviceAuditEntry[]): Promise<{ storedCount: number }>;
  sendAlert(request: domain.AlertRequest): Promise<{ recipientCount: number }>;
  getReport(query?: Partial<domain.ReportQuery>): Promise<domain.Report>;
  getHeatMap(query?: Partial<domain.HeatMapQuery>): Promise<domain.HeatMap>;
  listTeam(): Promise<domain.Page<domain.TeamMember>>;
  listReviews(query?: Partial<domain.ReviewListQuery>): Promise<domain.ReviewPage>;
  getReview(visitId: string): Promise<domain.ReviewItem>;
  decideReview(request: domain.ReviewRequest): Promise<domain.Visit>;
}

/** Resolves to whether the API itself answered within the sign-in timeout without a server error. */
export function checkServerHealth(
  options: Pick<HttpClientOptions, 'baseUrl' | 'deviceId'>,
): Promise<boolean> {
  return createHttpClient(options)
    .requestJson(z.object({}), { url: '/health', timeout: SIGN_IN_TIMEOUT_MS })
    .then(
      () => true,
      (error: ApiError) => error.kind === 'refused',
    );
}

export function exchangeAuthorizationCode(
  options: Pick<HttpClientOptions, 'baseUrl' | 'deviceId' | 'signal'>,
  request: domain.SessionRequest,
): Promise<domain.SessionResponse> {
  return createHttpClient(options).requestJson(domain.sessionResponseSchema, {
    method: 'POST',
    url: '/auth/session',
    data: request,
    timeout: SIGN_IN_TIMEOUT_MS,
  });
}

function buildOrderUrl(orderId: string, suffix = ''): string {
  return `/orders/${encodeURIComponent(orderId)}${suffix}`;
}

export function createApiClient(options: HttpClientOptions & { token: string | null }): ApiClient {
  const { requestJson, requestBytes, probeResource } = createHttpClient(options);
  const getJson = <Output>(
    schema: z.ZodType<Output>,
    url: string,
    params?: object,
  ): Promise<Output> => requestJson(schema, { url, params });
  const postJson = <Output>(
    schema: z.ZodType<Output>,
    url: string,
    data: object,
  ): Promise<Output> => requestJson(schema, { method: 'POST', url, data });

  return {
    endSession: async (reason) => {
      await requestJson(z.literal(''), {
        method: 'DELETE',
        url: '/auth/session',
        params: { reason },
        timeout: SIGN_IN_TIMEOUT_MS,
      });
    },
    getProfile: () => getJson(domain.profileSchema, '/me'),
    updateProfile: (data) =>
      requestJson(domain.profileSchema, { method: 'PATCH', url: '/me', data }),
    listOrders: (query) => getJson(domain.orderPageSchema, '/orders', query),
    getOrder: (orderId) => getJson(domain.orderDetailSchema, buildOrderUrl(orderId)),
    listOrderChanges: (params) =>
      requestJson(domain.orderChangesSchema, {
        url: '/orders/changes',
        params,
        timeout: TRANSFER_TIMEOUT_MS,
      }),
    listHistory: (query) => getJson(domain.historyPageSchema, '/history', query),
    changeStatus: (orderId, request) =>
      postJson(domain.orderSchema, buildOrderUrl(orderId, '/status'), request),
    assignOrder: (orderId, request) =>
      postJson(domain.orderSchema, buildOrderUrl(orderId, '/assignment'), request),
    changePriority: (orderId, request) =>
      postJson(domain.orderSchema, buildOrderUrl(orderId, '/priority'), request),
    createDelivery: (request) => postJson(domain.deliverySchema, '/deliveries', request),
    createIncident: (request) => postJson(domain.incidentSchema, '/incidents', request),
    uploadEvidence: (data, signal) =>
      requestJson(domain.evidenceFileSchema, {
        method: 'POST',
        url: '/photos',
        data,
        signal,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: TRANSFER_TIMEOUT_MS,
      }),
    hasEvidence: (path, signal) =>
      probeResource(domain.getEvidenceMimeType(path), { url: `/photos/${path}`, signal }),
    downloadEvidence: (path) =>
      requestBytes(domain.getEvidenceMimeType(path), {
        url: `/photos/${path}`,
        timeout: TRANSFER_TIMEOUT_MS,
      }),
    downloadCertificate: (deliveryId, language) =>
      requestBytes('application/pdf', {
        url: `/deliveries/${deliveryId}/certificate`,
        params: { language },
        timeout: TRANSFER_TIMEOUT_MS,
      }),
    listNotifications: (query) => getJson(domain.notificationPageSchema, '/notifications', query),
    markNotificationsRead: (ids) =>
      postJson(domain.notificationReadResponseSchema, '/notifications/read', { ids }),
    uploadAuditEntries: (items) =>
      postJson(domain.auditUploadResponseSchema, '/audit-entries', { items }),
    sendAlert: (request) => postJson(domain.alertResponseSchema, '/alerts', request),
    getReport: (query) => getJson(domain.reportSchema, '/reports', query),
    getHeatMap: (query) => getJson(domain.heatMapSchema, '/reports/heat-map', query),
    listTeam: () => getJson(domain.teamPageSchema, '/team'),
    listReviews: (query) => getJson(domain.reviewPageSchema, '/reviews', query),
    getReview: (visitId) => getJson(domain.reviewItemSchema, `/reviews/${visitId}`),
    decideReview: (request) => postJson(domain.visitSchema, '/reviews', request),
  };
}
