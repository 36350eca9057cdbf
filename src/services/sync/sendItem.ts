import type {
  BulkWriteResult,
  OrderAcknowledgement,
  VisitAcknowledgement,
} from '@constancia/domain';
import type { EvidenceFiles } from '../../platform/storage';
import { ApiError } from '../api/apiError';
import type { SyncApi } from '../api/syncApi';
import { isResent, isVisit, type OutboxItem } from '../outbox/outboxItem';

export interface Transport {
  api: SyncApi;
  evidenceFiles: EvidenceFiles;
}

export type SendResult =
  /** `orderVersion` is present when the write itself produced that version. */
  | { type: 'accepted'; orderVersion?: number; visit?: VisitAcknowledgement }
  /** The server stored the visit for review, and left the order unchanged. */
  | { type: 'held'; visit: VisitAcknowledgement; currentOrder?: OrderAcknowledgement }
  | {
      type: 'refused';
      errorCode: string;
      currentOrder?: OrderAcknowledgement;
      skippedRecords?: BulkWriteResult['skipped'];
    }
  | { type: 'failed'; errorCode: string }
  /** The session ended, or a record took the file's slot. The item is unchanged. */
  | { type: 'interrupted' };

export type CompletedResult = Exclude<SendResult, { type: 'interrupted' }>;
export type ResultOf<Type> = Extract<SendResult, { type: Type }>;

async function sendFile(
  transport: Transport,
  path: string,
  signal?: AbortSignal,
): Promise<SendResult> {
  const { api, evidenceFiles } = transport;
  // Android reports a missing file as a network error, which would be retried indefinitely.
  if (!(await evidenceFiles.hasFile(path))) return { type: 'refused', errorCode: 'file_missing' };
  const formData = new FormData();
  formData.append('path', path);
  await evidenceFiles.appendToFormData(formData, 'file', path);
  await api.uploadEvidence(formData, signal);
  return { type: 'accepted' };
}

async function sendRequest(
  transport: Transport,
  item: OutboxItem,
  signal?: AbortSignal,
): Promise<SendResult> {
  const { api } = transport;
  const resendFields = isResent(item) && { isResent: true };
  const acceptOrder = (order: OrderAcknowledgement): SendResult => ({
    type: 'accepted',
    orderVersion: order.version,
  });
  const acceptVisit = (visit: VisitAcknowledgement): SendResult =>
    visit.outcomeState === 'not_applied'
      ? { type: 'held', visit }
      : { type: 'accepted', orderVersion: visit.orderVersion, visit };
  const acceptBulkWrite = ({ skipped }: BulkWriteResult): SendResult =>
    skipped[0]
      ? { type: 'refused', errorCode: skipped[0].cause, skippedRecords: skipped }
      : { type: 'accepted' };
  switch (item.kind) {
    case 'delivery':
      return acceptVisit(await api.createDelivery({ ...item.payload, ...resendFields }));
    case 'incident':
      return acceptVisit(await api.createIncident({ ...item.payload, ...resendFields }));
    case 'status':
      return acceptOrder(
        await api.changeStatus(item.orderId, { ...item.payload, ...resendFields }),
      );
    case 'assignment':
      return acceptOrder(await api.assignOrder(item.orderId, item.payload));
    case 'photo':
      return sendFile(transport, item.payload.path, signal);
    case 'priority':
      await api.changePriority(item.orderId, item.payload);
      return { type: 'accepted' };
    case 'review':
      await api.decideReview({ ...item.payload, ...resendFields });
      return { type: 'accepted' };
    case 'position_reset':
      await api.resetPosition(item.orderId, item.payload);
      return { type: 'accepted' };
    case 'mistake':
      return { type: 'accepted', visit: await api.reportMistake(item.payload) };
    case 'bulk_assignment':
      return acceptBulkWrite(await api.assignOrders(item.payload));
    case 'bulk_priority':
      return acceptBulkWrite(await api.changePriorities(item.payload));
    case 'bulk_review':
      return acceptBulkWrite(await api.decideReviews({ ...item.payload, ...resendFields }));
    case 'alert':
      await api.sendAlert(item.payload);
      return { type: 'accepted' };
  }
}

/** Makes one attempt, and never rejects. `signal` cancels a file's upload. */
export async function sendItem(
  transport: Transport,
  item: OutboxItem,
  signal?: AbortSignal,
): Promise<SendResult> {
  try {
    return await sendRequest(transport, item, signal);
  } catch (error) {
    // Only reading an evidence file throws anything else.
    if (!(error instanceof ApiError)) return { type: 'failed', errorCode: 'file_missing' };
    const { kind, code: errorCode, problem } = error;
    if (kind === 'cancelled' || kind === 'unauthorized') return { type: 'interrupted' };
    if (kind !== 'refused') return { type: 'failed', errorCode };
    if (isVisit(item) && errorCode === 'order_conflict' && problem?.visit) {
      return { type: 'held', visit: problem.visit, currentOrder: problem.order };
    }
    return { type: 'refused', errorCode, currentOrder: problem?.order };
  }
}
