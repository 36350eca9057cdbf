import type {
  AlertRequest,
  AssignmentRequest,
  BulkAssignmentRequest,
  BulkPriorityRequest,
  BulkReviewRequest,
  BulkWriteResult,
  DeliveryRequest,
  IncidentRequest,
  MistakeRequest,
  Order,
  PriorityRequest,
  ReviewRequest,
  StatusRequest,
} from '@constancia/domain';

export type OutboxWrite =
  | { kind: 'status'; orderId: string; payload: StatusRequest }
  | { kind: 'delivery'; orderId: string; payload: DeliveryRequest }
  | { kind: 'incident'; orderId: string; payload: IncidentRequest }
  /** One evidence file: a photo or a signature. */
  | { kind: 'photo'; orderId: string; payload: { visitId: string; path: string } }
  | { kind: 'assignment'; orderId: string; payload: AssignmentRequest }
  | { kind: 'priority'; orderId: string; payload: PriorityRequest }
  | { kind: 'review'; orderId: string; payload: ReviewRequest }
  | { kind: 'mistake'; orderId: string; payload: MistakeRequest }
  | { kind: 'bulk_assignment'; orderId: null; payload: BulkAssignmentRequest }
  | { kind: 'bulk_priority'; orderId: null; payload: BulkPriorityRequest }
  | { kind: 'bulk_review'; orderId: null; payload: BulkReviewRequest }
  | { kind: 'alert'; orderId: null; payload: AlertRequest };

export type OutboxItemState =
  /** Waiting for its first attempt, or for the retry at `nextAttemptAtMs`. */
  | 'queued'
  /** Its retries are exhausted. */
  | 'flagged'
  /** A delivery, incident or file that received a 4xx. It keeps its payload and files. */
  | 'refused'
  /** The server stored the conflicting visit, and a supervisor has not decided yet. */
  | 'held'
  /** A write without evidence that the server refused; the server's state applies. */
  | 'superseded'
  /** Superseded, and removed from the queue screen by the user. */
  | 'dismissed'
  /** Acknowledged. The row remains, to be sent again if the server is restored from a backup. */
  | 'sent';

/** The states of the items that the queue lists. */
export const LISTED_STATES: OutboxItemState[] = [
  'queued',
  'flagged',
  'refused',
  'held',
  'superseded',
];

/** Identifies the order to the user, also after it has left the phone. */
export interface OutboxSubject {
  receiptNumber: string;
  customerName: string;
  address: string;
}

export interface OutboxProgress {
  state: OutboxItemState;
  attempts: number;
  nextAttemptAtMs: number | null;
  /** An `ApiError.code`, or `file_missing`. Never a response's text. */
  lastError: string | null;
  /** When the server gave its final answer. It remains when a restore queues the item again. */
  completedAt: string | null;
  /** The records that a bulk write left unchanged. */
  skippedRecords: BulkWriteResult['skipped'] | null;
}

export type NewOutboxItem = OutboxWrite & {
  subject: OutboxSubject | null;
  /** Delays the first attempt, in `Date.now()` time. Until then, the item can be withdrawn. */
  nextAttemptAtMs?: number | null;
};

export type OutboxItem = NewOutboxItem &
  OutboxProgress & { id: string; sequence: number; createdAt: string };

export function isUnsent({ state }: OutboxItem): boolean {
  return state === 'queued' || state === 'flagged' || state === 'refused';
}

/** True when no timer will send the item again. */
export function hasFailed({ state }: OutboxItem): boolean {
  return state === 'flagged' || state === 'refused';
}

export function buildOutboxSubject({ receiptNumber, customer }: Order): OutboxSubject {
  return { receiptNumber, customerName: customer.name, address: customer.address };
}
