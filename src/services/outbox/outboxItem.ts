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
  PositionResetRequest,
  PriorityRequest,
  ReviewRequest,
  StatusRequest,
} from '@constancia/domain';
import type { ServerClock } from '../clock/serverClock';

export type OutboxWrite =
  | { kind: 'status'; orderId: string; payload: StatusRequest }
  | { kind: 'delivery'; orderId: string; payload: DeliveryRequest }
  | { kind: 'incident'; orderId: string; payload: IncidentRequest }
  /** One evidence file: a photo or a signature. */
  | { kind: 'photo'; orderId: string; payload: { visitId: string; path: string } }
  | { kind: 'assignment'; orderId: string; payload: AssignmentRequest }
  | { kind: 'priority'; orderId: string; payload: PriorityRequest }
  | { kind: 'review'; orderId: string; payload: ReviewRequest }
  | { kind: 'position_reset'; orderId: string; payload: PositionResetRequest }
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
  /** Received a 4xx, and can be tried again: a visit, a file, or a write that the server lost. */
  | 'refused'
  /** The server stored the visit without applying it, and a supervisor has not decided yet. */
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
  /** In the time since boot, which a change of the phone's clock does not affect. */
  nextAttemptAtMs: number | null;
  /** An `ApiError.code`, `file_missing`, or why a visit is held. Never a response's text. */
  lastError: string | null;
  /** When the server gave its final answer, or when it may have lost what the item needs. */
  completedAt: string | null;
  /** The records that a bulk write left unchanged. */
  skippedRecords: BulkWriteResult['skipped'] | null;
}

export const BACKOFF_SCHEDULE_MS = [30_000, 2 * 60_000, 10 * 60_000];
export const MAX_FIRST_DELAY_MS = 30_000;

export type NewOutboxItem = OutboxWrite & {
  subject: OutboxSubject | null;
  /** Delays the first attempt, by at most `MAX_FIRST_DELAY_MS`. Until then, it can be withdrawn. */
  delayMs?: number;
};

export type OutboxItem = OutboxWrite &
  OutboxProgress & {
    id: string;
    sequence: number;
    createdAt: string;
    subject: OutboxSubject | null;
  };

export type VisitItem = Extract<OutboxItem, { kind: 'delivery' | 'incident' }>;

export function isVisit(item: OutboxItem): item is VisitItem {
  return item.kind === 'delivery' || item.kind === 'incident';
}

/** True for the items that an upload token can send. The others are a supervisor's. */
export function isCourierWrite(item: OutboxItem): boolean {
  if (item.kind === 'status') return item.payload.status !== 'pending';
  return isVisit(item) || item.kind === 'photo' || item.kind === 'mistake';
}

/** For an unsent item: true when the server may have lost it, or a write on which it depends. */
export function isResent({ completedAt }: OutboxItem): boolean {
  return completedAt !== null;
}

/** A visit, a file or a mistake report can never be removed while it is unsent. */
export function isDismissible(item: OutboxItem): boolean {
  if (item.state === 'superseded') return true;
  return hasFailed(item) && (!isCourierWrite(item) || (item.kind === 'status' && isResent(item)));
}

/** Uses the server's time, because `completedAt` starts the item's retention period. */
export function buildFinalProgress(
  clock: ServerClock,
  state: OutboxItemState,
  lastError: string | null,
): Partial<OutboxProgress> {
  return {
    state,
    lastError,
    nextAttemptAtMs: null,
    completedAt: new Date(clock.getTimeMs()).toISOString(),
  };
}

/** True from an enqueueing with `delayMs` until the first attempt starts. */
export function isDelayed({ attempts, nextAttemptAtMs }: OutboxItem): boolean {
  return attempts === 0 && nextAttemptAtMs !== null;
}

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
