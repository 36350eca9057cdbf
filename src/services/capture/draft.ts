import {
  clientIdSchema,
  dateSchema,
  deliverySchema,
  HANDOVER_METHODS,
  INCIDENT_OUTCOMES,
  INCIDENT_REASONS,
  orderSchema,
  RECEIVER_RELATIONS,
  signatureSchema,
} from '@constancia/domain';
import { z } from 'zod';
import { locationFixSchema } from './location/locationFix';

export const SCAN_EXPIRY_MINUTES = 30;
export const MAX_RECEIPTS_PER_PROOF = 200;

/** A draft keeps its own copy, so that it stays usable after the order leaves the courier. */
export const orderSnapshotSchema = orderSchema.pick({
  id: true,
  receiptNumber: true,
  customer: true,
  zoneId: true,
  highValue: true,
  unattendedAllowed: true,
});
export type OrderSnapshot = z.infer<typeof orderSnapshotSchema>;

const draftScanSchema = deliverySchema
  .pick({ scannedValue: true, scanMethod: true, capturedAt: true })
  .extend({
    /** Chosen at the scan, so that every attempt to confirm saves the same delivery. */
    deliveryId: clientIdSchema,
    order: orderSnapshotSchema,
    fix: locationFixSchema.nullable(),
    // An acquisition does not outlive its process.
    isLocating: z.boolean().overwrite(() => false),
  });
export type DraftScan = z.infer<typeof draftScanSchema>;

/** Form values as typed. The domain's schemas validate them at confirmation. */
export const proofFieldsSchema = z.object({
  handoverMethod: z.enum(HANDOVER_METHODS),
  receiverName: z.string(),
  receiverRelation: z.enum(RECEIVER_RELATIONS).nullable(),
});
export type ProofFields = z.infer<typeof proofFieldsSchema>;

export const incidentFieldsSchema = z.object({
  reason: z.enum(INCIDENT_REASONS).nullable(),
  note: z.string(),
  outcome: z.enum(INCIDENT_OUTCOMES).nullable(),
  rescheduledTo: dateSchema.nullable(),
});
export type IncidentFields = z.infer<typeof incidentFieldsSchema>;

const commonFields = { id: clientIdSchema, photoPaths: deliverySchema.shape.photoPaths };

const proofDraftSchema = proofFieldsSchema.extend({
  ...commonFields,
  kind: z.literal('proof'),
  /** One per receipt handed to this receiver. */
  scans: z.tuple([draftScanSchema], draftScanSchema),
  signature: signatureSchema.nullable(),
  /** True for a continuous scan, which is confirmed as soon as its fix is settled. */
  isAutomatic: z.boolean(),
});
export type ProofDraft = z.infer<typeof proofDraftSchema>;

const incidentDraftSchema = incidentFieldsSchema.extend({
  ...commonFields,
  kind: z.literal('incident'),
  order: orderSnapshotSchema,
});
export type IncidentDraft = z.infer<typeof incidentDraftSchema>;

export type Draft = ProofDraft | IncidentDraft;

/** The content of an order's row in the drafts table: its proof, its incident, or both. */
export const draftRowContentSchema = z.object({
  schemaVersion: z.literal(1),
  drafts: z.array(z.discriminatedUnion('kind', [proofDraftSchema, incidentDraftSchema])),
});
export type DraftRowContent = z.infer<typeof draftRowContentSchema>;

/** Returns the order whose row stores the draft. */
export function getDraftOrder(draft: Draft): OrderSnapshot {
  return draft.kind === 'proof' ? draft.scans[0].order : draft.order;
}

export function listDraftOrderIds(draft: Draft): string[] {
  return draft.kind === 'proof' ? draft.scans.map(({ order }) => order.id) : [draft.order.id];
}

export function findProofDraft(drafts: readonly Draft[], orderId: string): ProofDraft | undefined {
  return drafts.find(
    (draft): draft is ProofDraft =>
      draft.kind === 'proof' && listDraftOrderIds(draft).includes(orderId),
  );
}

export function findProofDraftById(
  drafts: readonly Draft[],
  draftId: string | undefined,
): ProofDraft | undefined {
  return drafts.find(
    (draft): draft is ProofDraft => draft.kind === 'proof' && draft.id === draftId,
  );
}

export function findIncidentDraft(
  drafts: readonly Draft[],
  orderId: string,
): IncidentDraft | undefined {
  return drafts.find(
    (draft): draft is IncidentDraft => draft.kind === 'incident' && draft.order.id === orderId,
  );
}

export function isScanExpired(scan: DraftScan, nowMs: number): boolean {
  return Math.abs(nowMs - Date.parse(scan.capturedAt)) > SCAN_EXPIRY_MINUTES * 60_000;
}

/** True when the draft holds one scan and nothing that the courier would have to enter again. */
export function isBlankProof({ scans, receiverName, signature, photoPaths }: ProofDraft): boolean {
  return scans.length === 1 && receiverName === '' && !signature && photoPaths.length === 0;
}
