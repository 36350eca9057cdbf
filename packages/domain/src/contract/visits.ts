import { z } from 'zod';
import { countSchema, evidencePathSchema, timestampSchema } from '../model/primitives';
import { deliverySchema, incidentSchema } from '../model/visit';

const delivery = deliverySchema.shape;
const incident = incidentSchema.shape;

/** The Proof form's fields, which the server validates with the same rules. */
export const handoverSchema = z
  .object({
    handoverMethod: delivery.handoverMethod.default('in_person'),
    receiverName: delivery.receiverName.default(null),
    receiverRelation: delivery.receiverRelation.default(null),
  })
  .superRefine((handover, context) => {
    const needsReceiver = handover.handoverMethod === 'in_person';
    for (const field of ['receiverName', 'receiverRelation'] as const) {
      if (needsReceiver === (handover[field] !== null)) continue;
      context.addIssue({
        code: 'custom',
        path: [field],
        message: `${needsReceiver ? 'Required' : 'Not allowed'} with handoverMethod=${handover.handoverMethod}`,
      });
    }
  });
export type Handover = z.infer<typeof handoverSchema>;

// A field added to a request is optional or defaults to null, so that stored hashes still match.
const uploadFields = {
  version: countSchema,
  /** The phone's own clock at the visit, when it differed from the time that is reported. */
  deviceCapturedAt: timestampSchema.optional(),
  /** True when the server acknowledged this visit before, and then lost it. */
  isResent: z.boolean().optional(),
};

/** `POST /deliveries`. */
export const deliveryRequestSchema = handoverSchema
  .safeExtend({
    id: delivery.id,
    orderId: delivery.orderId,
    ...uploadFields,
    scannedValue: delivery.scannedValue,
    scanMethod: delivery.scanMethod,
    capturedAt: delivery.capturedAt,
    /** Defaults to `capturedAt`. */
    locationCapturedAt: timestampSchema.optional(),
    lat: delivery.lat,
    lng: delivery.lng,
    accuracyM: delivery.accuracyM,
    locationMocked: z.boolean().default(false),
    signaturePath: delivery.signaturePath.default(null),
    photoPaths: delivery.photoPaths,
    biometricPassed: delivery.biometricPassed.default(null),
    receiverDocument: delivery.receiverDocument.optional(),
    /** When the courier confirmed the proof. Defaults to `capturedAt`. */
    confirmedAt: timestampSchema.optional(),
  })
  .refine(({ scannedValue, scanMethod }) => (scannedValue === null) === (scanMethod === null), {
    path: ['scanMethod'],
    message: 'Expected both scannedValue and scanMethod, or neither',
  })
  .refine(({ scannedValue, photoPaths }) => scannedValue !== null || photoPaths.length > 0, {
    path: ['photoPaths'],
    message: 'Expected a photo of the bill with scannedValue=null',
  });
export type DeliveryRequest = z.infer<typeof deliveryRequestSchema>;

/** The Incident form's fields, which the server validates with the same rules. */
export const incidentReportSchema = z
  .object({
    reason: incident.reason,
    note: incident.note.default(''),
    outcome: incident.outcome,
    rescheduledTo: incident.rescheduledTo.default(null),
  })
  .refine(({ reason, note }) => reason !== 'other' || note !== '', {
    path: ['note'],
    message: 'Required with reason=other',
  })
  .refine(
    ({ outcome, rescheduledTo }) => (outcome === 'rescheduled') === (rescheduledTo !== null),
    {
      path: ['rescheduledTo'],
      message: 'Required with outcome=rescheduled, and not allowed with outcome=rejected',
    },
  );
export type IncidentReport = z.infer<typeof incidentReportSchema>;

/** `POST /incidents`. */
export const incidentRequestSchema = incidentReportSchema
  .safeExtend({
    id: incident.id,
    orderId: incident.orderId,
    ...uploadFields,
    createdAt: incident.createdAt,
    lat: incident.lat.default(null),
    lng: incident.lng.default(null),
    accuracyM: incident.accuracyM.default(null),
    locationMocked: z.boolean().optional(),
    photoPaths: incident.photoPaths.default([]),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), {
    path: ['lng'],
    message: 'Expected both lat and lng, or neither',
  });
export type IncidentRequest = z.infer<typeof incidentRequestSchema>;

export type VisitRequest =
  ({ kind: 'delivery' } & DeliveryRequest) | ({ kind: 'incident' } & IncidentRequest);

/** `POST /mistakes`: the courier withdraws a delivery of their own. The response is that delivery. */
export const mistakeRequestSchema = z.object({
  id: delivery.id,
  visitId: delivery.id,
  reportedAt: timestampSchema,
});
export type MistakeRequest = z.infer<typeof mistakeRequestSchema>;

export const MAX_EVIDENCE_BYTES = 5 * 1024 * 1024;

/**
 * The response of `POST /photos`. The request is multipart, with the text field `path` and the
 * part `file`, for a path that one of the courier's stored visits lists.
 */
export const evidenceFileSchema = z.object({
  path: evidencePathSchema,
  sha256: z.string(),
  byteCount: countSchema,
});
export type EvidenceFile = z.infer<typeof evidenceFileSchema>;
