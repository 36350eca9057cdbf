import * as domain from '@constancia/domain';
import { TRANSFER_TIMEOUT_MS, type HttpClient } from './httpClient';
import { buildOrderUrl } from './ordersApi';

interface PagingQuery {
  cursor?: string;
  limit?: number;
}

/** The outbox's writes, and the downloads that keep the phone's copy current. */
export interface SyncApi {
  listOrderChanges(query?: PagingQuery): Promise<domain.OrderChanges>;
  listNotifications(query?: PagingQuery): Promise<domain.Page<domain.Notification>>;
  changeStatus(
    orderId: string,
    request: domain.StatusRequest,
  ): Promise<domain.OrderAcknowledgement>;
  assignOrder(orderId: string, request: domain.AssignmentRequest): Promise<domain.Order>;
  changePriority(orderId: string, request: domain.PriorityRequest): Promise<domain.Order>;
  resetPosition(orderId: string, request: domain.PositionResetRequest): Promise<domain.Order>;
  createDelivery(request: domain.DeliveryRequest): Promise<domain.VisitAcknowledgement>;
  createIncident(request: domain.IncidentRequest): Promise<domain.VisitAcknowledgement>;
  /** `formData` has the text field `path` and the part `file`. */
  uploadEvidence(formData: FormData, signal?: AbortSignal): Promise<domain.EvidenceFile>;
  getUploadDigest(from: string): Promise<{ items: domain.DailyUploadDigest[] }>;
  listUploads(date: string): Promise<domain.UploadList>;
  reportDeviceStatus(status: domain.DeviceStatus): Promise<domain.DeviceStatus>;
  countUnreadNotifications(): Promise<{ unreadCount: number }>;
  markNotificationsRead(ids: string[]): Promise<{ updatedCount: number }>;
  uploadAuditEntries(items: domain.DeviceAuditEntry[]): Promise<{ storedCount: number }>;
  sendAlert(request: domain.AlertRequest): Promise<{ recipientCount: number }>;
  decideReview(request: domain.ReviewRequest): Promise<domain.Visit>;
  reportMistake(request: domain.MistakeRequest): Promise<domain.VisitAcknowledgement>;
  assignOrders(request: domain.BulkAssignmentRequest): Promise<domain.BulkWriteResult>;
  changePriorities(request: domain.BulkPriorityRequest): Promise<domain.BulkWriteResult>;
  decideReviews(request: domain.BulkReviewRequest): Promise<domain.BulkWriteResult>;
}

export function createSyncApi({ requestJson, getJson, postJson }: HttpClient): SyncApi {
  return {
    listOrderChanges: (params) =>
      requestJson(domain.orderChangesSchema, {
        url: '/orders/changes',
        params,
        stallTimeoutMs: TRANSFER_TIMEOUT_MS,
      }),
    listNotifications: (query) => getJson(domain.notificationPageSchema, '/notifications', query),
    changeStatus: (orderId, request) =>
      postJson(domain.orderAcknowledgementSchema, buildOrderUrl(orderId, '/status'), request),
    assignOrder: (orderId, request) =>
      postJson(domain.orderSchema, buildOrderUrl(orderId, '/assignment'), request),
    changePriority: (orderId, request) =>
      postJson(domain.orderSchema, buildOrderUrl(orderId, '/priority'), request),
    resetPosition: (orderId, request) =>
      postJson(domain.orderSchema, buildOrderUrl(orderId, '/position-reset'), request),
    createDelivery: (request) =>
      postJson(domain.visitAcknowledgementSchema, '/deliveries', request),
    createIncident: (request) => postJson(domain.visitAcknowledgementSchema, '/incidents', request),
    uploadEvidence: (data, signal) =>
      requestJson(domain.evidenceFileSchema, {
        method: 'POST',
        url: '/photos',
        data,
        signal,
        headers: { 'Content-Type': 'multipart/form-data' },
        stallTimeoutMs: TRANSFER_TIMEOUT_MS,
      }),
    getUploadDigest: (from) => getJson(domain.uploadDigestSchema, '/uploads/digest', { from }),
    listUploads: (date) =>
      requestJson(domain.uploadListSchema, {
        url: '/uploads',
        params: { date },
        stallTimeoutMs: TRANSFER_TIMEOUT_MS,
      }),
    reportDeviceStatus: (data) =>
      requestJson(domain.deviceStatusSchema, { method: 'PUT', url: '/me/device-status', data }),
    countUnreadNotifications: () =>
      getJson(domain.unreadCountSchema, '/notifications/unread-count'),
    markNotificationsRead: (ids) =>
      postJson(domain.notificationReadResponseSchema, '/notifications/read', { ids }),
    uploadAuditEntries: (items) =>
      postJson(domain.auditUploadResponseSchema, '/audit-entries', { items }),
    sendAlert: (request) => postJson(domain.alertResponseSchema, '/alerts', request),
    decideReview: (request) => postJson(domain.visitSchema, '/reviews', request),
    reportMistake: (request) => postJson(domain.visitAcknowledgementSchema, '/mistakes', request),
    assignOrders: (request) =>
      postJson(domain.bulkWriteResultSchema, '/orders/bulk-assignment', request),
    changePriorities: (request) =>
      postJson(domain.bulkWriteResultSchema, '/orders/bulk-priority', request),
    decideReviews: (request) => postJson(domain.bulkWriteResultSchema, '/reviews/bulk', request),
  };
}
