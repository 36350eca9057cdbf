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
  timestampSchema,
} from '@constancia/domain';
import { z } from 'zod';
import { getTolerantSchema } from '../api/tolerantSchema';
import { locationFixSchema } from './location/locationFix';

// These schemas also read the drafts of earlier releases, so each new field needs a default.

export const MAX_RECEIPTS_PER_PROOF = 200;

/** A draft keeps its own copy, so that it stays usable after the order leaves the courier. */
export const orderSnapshotSchema = getTolerantSchema(
  orderSchema
    .pick({
      id: true,
      receiptNumber: true,
      customer: true,
      zoneId: true,
      highValue: true,
      unattendedAllowed: true,
      requiredProof: true,
    })
    .extend({ customerId: orderSchema.shape.customerId.nullable().default(null) }),
);
export type OrderSnapshot = z.infer<typeof orderSnapshotSchema>;

/** The time and position at the door. `capturedAt` and `fix.capturedAtMs` are `ServerClock` times. */
const visitStampSchema = z.object({
  capturedAt: timestampSchema,
  deviceCapturedAt: timestampSchema.optional(),
  fix: locationFixSchema.nullable(),
  /** True while a better fix may replace `fix`. An acquisition does not outlive its process. */
  isLocating: z.boolean().overwrite(() => false),
});
export type VisitStamp = z.infer<typeof visitStampSchema>;

const draftScanSchema = visitStampSchema.extend({
  /** Chosen at the scan, so that every attempt to confirm saves the same delivery. */
  deliveryId: clientIdSchema,
  order: orderSnapshotSchema,
  /** Null, as is `scanMethod`, when the code could not be read. */
  scannedValue: z.string().nullable(),
  scanMethod: deliverySchema.shape.scanMethod,
});
export type DraftScan = z.infer<typeof draftScanSchema>;

export const otherRelationSchema = z.enum(RECEIVER_RELATIONS).exclude(['holder']);

/** Form values as typed. The domain's schemas validate them at confirmation. */
export const proofFieldsSchema = z.object({
  handoverMethod: z.enum(HANDOVER_METHODS),
  receiverName: z.string(),
  receiverRelation: z.enum(RECEIVER_RELATIONS).nullable(),
  /** The relation to the other customers, when the receiver is the first receipt's holder. */
  otherRelation: otherRelationSchema.default('other'),
  receiverDocument: z.string().default(''),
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
  signature: getTolerantSchema(signatureSchema).nullable(),
  /** True for a continuous scan, which is confirmed as soon as it has its final fix. */
  isAutomatic: z.boolean(),
});
export type ProofDraft = z.infer<typeof proofDraftSchema>;

const incidentDraftSchema = incidentFieldsSchema.extend({
  ...commonFields,
  kind: z.literal('incident'),
  order: orderSnapshotSchema,
  stamp: visitStampSchema.nullable().default(null),
});
export type IncidentDraft = z.infer<typeof incidentDraftSchema>;

export const draftSchema = z.discriminatedUnion('kind', [proofDraftSchema, incidentDraftSchema]);
export type Draft = z.infer<typeof draftSchema>;

/** Identifies a proof and the receipt through which it was reached. */
export interface ProofReference {
  draftId: string;
  orderId: string;
}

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

export function isAutomaticDraft(draft: Draft): draft is ProofDraft & { isAutomatic: true } {
  return draft.kind === 'proof' && draft.isAutomatic;
}

/** True when the draft holds one scan and nothing that the courier would have to enter again. */
export function isBlankProof(draft: ProofDraft): boolean {
  const { scans, receiverName, receiverDocument, signature, photoPaths } = draft;
  return (
    scans.length === 1 &&
    !receiverName &&
    !receiverDocument &&
    !signature &&
    photoPaths.length === 0
  );
}

export function isSameCustomer(left: OrderSnapshot, right: OrderSnapshot): boolean {
  return left.customerId && right.customerId
    ? left.customerId === right.customerId
    : left.customer.name === right.customer.name;
}
