import {
  evaluateDeliveryLocation,
  handoverSchema,
  isHandoverAllowed,
  listApprovalReasons,
  listMissingProof,
  LOCATION_FIX_TIMEOUT_MS,
  MAX_CONFIRMATION_DELAY_MS,
  MAX_UNREVIEWED_ACCURACY_M,
  PROOF_KINDS,
  receiverDocumentSchema,
  type LocationEvaluation,
  type Order,
  type ProofKind,
  type ReviewReason,
  type Zone,
} from '@constancia/domain';
import { z } from 'zod';
import type { OrderLookup } from '../orders/orderRepository';
import type { DraftScan, OrderSnapshot, ProofDraft, ProofFields } from './draft';
import { isAccurateFix } from './location/locationFix';
import { getEvidencePaths } from './proofEvidence';

const receiverSchema = handoverSchema.safeExtend({
  receiverDocument: receiverDocumentSchema.optional(),
});

/** Applies the domain's rules to the form. A typed receiver is dropped from an unattended handover. */
export const proofFormSchema = z
  .custom<ProofFields>()
  .transform((fields): z.input<typeof receiverSchema> => {
    if (fields.handoverMethod !== 'in_person') return { handoverMethod: fields.handoverMethod };
    return {
      ...fields,
      receiverName: fields.receiverName.trim() || null,
      receiverDocument: fields.receiverDocument.trim() || undefined,
    };
  })
  .pipe(receiverSchema);
export type ProofFormOutput = z.output<typeof proofFormSchema>;

/** Why no further delivery of an order can be started. */
export type OrderClosure = 'cancelled' | 'in_review' | 'proof_rejected' | 'delivered';

export function findOrderClosure({
  status,
  proofIssue,
}: Pick<Order, 'status' | 'proofIssue'>): OrderClosure | null {
  if (status === 'cancelled') return status;
  if (proofIssue === 'in_review') return proofIssue;
  if (status !== 'delivered') return null;
  return proofIssue === 'rejected' ? 'proof_rejected' : status;
}

/** False when the order needs a receiver, for the handover or for the proof that it requires. */
export function allowsUnattended(order: OrderSnapshot): boolean {
  return (
    isHandoverAllowed(order, 'mailbox') && order.requiredProof.every((kind) => kind === 'photo')
  );
}

/** Returns why a proof cannot be confirmed yet, whatever its fields hold. */
export function findScanBlocker(scans: DraftScan[]): 'locating' | 'no_fix' | null {
  if (scans.some(({ isLocating }) => isLocating)) return 'locating';
  return scans.some(({ fix }) => !fix) ? 'no_fix' : null;
}

export function isConfirmationLate({ capturedAt }: DraftScan, timeMs: number): boolean {
  return timeMs - Date.parse(capturedAt) > MAX_CONFIRMATION_DELAY_MS;
}

interface ScanEvaluation {
  /** Null without a fix. */
  location: LocationEvaluation | null;
  isWeakFix: boolean;
  /** Weak enough for Review. */
  isImpreciseFix: boolean;
  isLateFix: boolean;
}

/** Previews what the server will conclude about the scan's position. */
export function evaluateScan(
  { capturedAt, fix, isLocating, order }: DraftScan,
  zones: Zone[],
): ScanEvaluation {
  const zone = zones.find(({ id }) => id === order.zoneId);
  return {
    location: fix && evaluateDeliveryLocation(fix, zone, order.customer),
    isWeakFix: fix !== null && !isLocating && !isAccurateFix(fix),
    isImpreciseFix: fix !== null && (fix.accuracyM ?? Infinity) > MAX_UNREVIEWED_ACCURACY_M,
    isLateFix: fix !== null && fix.capturedAtMs - Date.parse(capturedAt) > LOCATION_FIX_TIMEOUT_MS,
  };
}

/** Returns the order as last downloaded, or its snapshot once it has left the courier. */
export function getCurrentOrder(
  { order }: DraftScan,
  orderById: OrderLookup<Order>,
): OrderSnapshot {
  return orderById.get(order.id) ?? order;
}

/** What the present state of a proof's orders means for its confirmation. */
export interface ProofAssessment {
  requiredProof: ProofKind[];
  missingProof: ProofKind[];
  allowsUnattended: boolean;
  isHighValue: boolean;
  /** Why a delivery of this proof applies only once a supervisor accepts it. */
  approvalReasons: ReviewReason[];
  /** What happened to one of its orders after the scan. */
  conflict: OrderClosure | 'reassigned' | null;
}

export function assessProof(draft: ProofDraft, orderById: OrderLookup<Order>): ProofAssessment {
  const { scans } = draft;
  const orders = scans.map((scan) => getCurrentOrder(scan, orderById));
  const approvalReasons = scans.flatMap((scan) =>
    listApprovalReasons(orderById.get(scan.order.id)?.status ?? 'pending', scan),
  );
  const requiredProof = PROOF_KINDS.filter(
    (kind) =>
      orders.some((order) => order.requiredProof.includes(kind)) ||
      (kind === 'photo' && approvalReasons.includes('code_unreadable')),
  );
  const conflicts = scans.map((scan) => {
    const order = orderById.get(scan.order.id);
    return order ? findOrderClosure(order) : 'reassigned';
  });
  return {
    requiredProof,
    missingProof: listMissingProof(requiredProof, {
      ...getEvidencePaths(draft, scans[0]),
      receiverDocument: draft.handoverMethod === 'in_person' ? draft.receiverDocument.trim() : null,
    }),
    allowsUnattended: orders.every(allowsUnattended),
    isHighValue: orders.some(({ highValue }) => highValue),
    approvalReasons,
    conflict: conflicts.find(Boolean) ?? null,
  };
}
