import type {
  Coordinates,
  DeliveryRequest,
  IncidentReason,
  Priority,
  ProofKind,
  Zone,
} from '@constancia/domain';
import type { VisitUpload } from '../../server/src/visits/plan-visit';
import type { RouteAddress } from './route-addresses';

export interface PlannedIncident {
  reason: IncidentReason;
  /** Null when the outcome is rejected. */
  rescheduledTo: string | null;
}

export interface PlannedReview {
  decision: 'accepted' | 'rejected';
  timeMs: number;
  comment?: string;
  reopensOrder?: boolean;
  verifiesPosition?: boolean;
}

export interface PlannedVisit {
  timeMs: number;
  position: Coordinates;
  incident?: PlannedIncident;
  review?: PlannedReview;
  photoCount?: number;
  fixDelayMs?: number;
  isBiometricUnavailable?: boolean;
  isLocationMocked?: boolean;
  clockSkewMs?: number;
  /** Replace what the phone would send, and what the server would know of the upload. */
  requestValues?: Partial<DeliveryRequest>;
  uploadValues?: Partial<VisitUpload>;
  areFilesMissing?: boolean;
  mistakeReportedAtMs?: number;
}

/** What happens to one order. `buildOrderRows` derives its rows by the server's rules. */
export interface PlannedOrder {
  receiptNumber: string;
  qrValue: string;
  customer: RouteAddress;
  zone: Zone;
  /** The first assignee, who makes every visit. */
  courierId: string;
  assignedAtMs: number;
  dueDate: string;
  routeSequence: number;
  priority: Priority;
  highValue: boolean;
  unattendedAllowed: boolean;
  requiredProof?: ProofKind[];
  cycle: string | null;
  /** Orders with the same account share one customer. */
  accountNumber: string;
  accessNote?: string;
  cancellation?: { timeMs: number; restoredAtMs?: number };
  /** Precedes the visits, which therefore conflict. `userId` is null for the company's systems. */
  reassignment?: { courierId: string; timeMs: number; userId: string | null };
  visits: PlannedVisit[];
  /** Follows the visits. */
  routeStartedAtMs?: number;
}

export function getOrderId({ receiptNumber }: PlannedOrder): string {
  return `o_${receiptNumber}`;
}
