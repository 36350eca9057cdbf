import { z } from 'zod';
import { MAX_QR_VALUE_LENGTH } from './order';
import {
  clientIdSchema,
  countSchema,
  createTextSchema,
  dateSchema,
  entityIdSchema,
  latitudeSchema,
  longitudeSchema,
  photoPathSchema,
  signaturePathSchema,
  timestampSchema,
} from './primitives';

export const VISIT_KINDS = ['delivery', 'incident'] as const;
export const SCAN_METHODS = ['camera', 'ring'] as const;
export const RECEIVER_RELATIONS = ['holder', 'family', 'neighbour', 'doorman', 'other'] as const;
export const HANDOVER_METHODS = ['in_person', 'mailbox', 'under_door'] as const;
export const INCIDENT_REASONS = [
  'customer_absent',
  'wrong_address',
  'refused',
  'address_not_found',
  'unsafe_area',
  'other',
] as const;
export const INCIDENT_OUTCOMES = ['rejected', 'rescheduled'] as const;
export const REVIEW_DECISIONS = ['accepted', 'rejected'] as const;
export const REVIEW_STATES = ['none', 'pending', ...REVIEW_DECISIONS] as const;
export const REVIEW_REASONS = [
  'outside_zone_polygon',
  'customer_distance_exceeded',
  'late_location_fix',
  'biometric_unavailable',
  'order_conflict',
  'mock_location',
  'clock_skew',
  'speed_threshold_exceeded',
  'repeated_scan_location',
  'low_accuracy',
  'evidence_missing',
  'predates_order',
  'courier_inactive',
  'outside_session',
  'assignment_unknown',
  'follows_incident',
  'code_unreadable',
  'required_proof_missing',
  'late_confirmation',
  'mistake_reported',
] as const;
/** Whether the visit's outcome stands, is held or rejected, or was undone by a reopening. */
export const OUTCOME_STATES = ['applied', 'not_applied', 'reopened'] as const;

export const MAX_PHOTO_COUNT = 3;
export const MIN_RECEIVER_NAME_LENGTH = 2;
export const MAX_RECEIVER_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;

export type ScanMethod = (typeof SCAN_METHODS)[number];
export type ReceiverRelation = (typeof RECEIVER_RELATIONS)[number];
export type HandoverMethod = (typeof HANDOVER_METHODS)[number];
export type IncidentReason = (typeof INCIDENT_REASONS)[number];
export type IncidentOutcome = (typeof INCIDENT_OUTCOMES)[number];
export type ReviewState = (typeof REVIEW_STATES)[number];
export type ReviewReason = (typeof REVIEW_REASONS)[number];
export type OutcomeState = (typeof OUTCOME_STATES)[number];

export const receiverNameSchema = createTextSchema(
  MIN_RECEIVER_NAME_LENGTH,
  MAX_RECEIVER_NAME_LENGTH,
);
export const receiverDocumentSchema = createTextSchema(4, 20);
export const noteSchema = createTextSchema(0, MAX_NOTE_LENGTH);

/** The figures behind a review reason of the same name. */
export const integritySignalSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('mock_location') }),
  /** `skewSeconds` is positive when the device's clock is ahead of the server's. */
  z.object({ type: z.literal('clock_skew'), skewSeconds: z.number() }),
  z.object({
    type: z.literal('speed_threshold_exceeded'),
    speedKmh: z.number(),
    distanceM: z.number(),
    elapsedSeconds: z.number(),
  }),
  z.object({
    type: z.literal('repeated_scan_location'),
    scanCount: countSchema,
    addressSpreadM: z.number(),
  }),
]);
export type IntegritySignal = z.infer<typeof integritySignalSchema>;

const visitFields = {
  id: clientIdSchema,
  orderId: entityIdSchema,
  courierId: entityIdSchema,
  /** Null when the provider did not report it. */
  accuracyM: z.number().min(0).max(40_000_000).nullable(),
  photoPaths: z.array(photoPathSchema).max(MAX_PHOTO_COUNT),
  /** Distance to the customer; null when either point is unknown. */
  distanceM: z.number().nullable(),
  /** Whether the visit's date was on or before the due date. */
  onTime: z.boolean(),
  integritySignals: z.array(integritySignalSchema),
  outcomeState: z.enum(OUTCOME_STATES),
  reviewState: z.enum(REVIEW_STATES),
  reviewReasons: z.array(z.enum(REVIEW_REASONS)),
  reviewComment: z.string().nullable(),
  reviewedAt: timestampSchema.nullable(),
  /** The order's version right after the server stored the visit. */
  orderVersion: countSchema,
};

export const deliverySchema = z.object({
  kind: z.literal('delivery'),
  ...visitFields,
  /** Null, as is `scanMethod`, when the code could not be read. */
  scannedValue: createTextSchema(1, MAX_QR_VALUE_LENGTH).nullable(),
  scanMethod: z.enum(SCAN_METHODS).nullable(),
  /** The time of the matching scan. */
  capturedAt: timestampSchema,
  locationCapturedAt: timestampSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  outOfZone: z.boolean(),
  handoverMethod: z.enum(HANDOVER_METHODS),
  receiverName: receiverNameSchema.nullable(),
  receiverRelation: z.enum(RECEIVER_RELATIONS).nullable(),
  receiverDocument: receiverDocumentSchema.nullable(),
  signaturePath: signaturePathSchema.nullable(),
  biometricPassed: z.boolean().nullable(),
});
export type Delivery = z.infer<typeof deliverySchema>;

export const incidentSchema = z.object({
  kind: z.literal('incident'),
  ...visitFields,
  reason: z.enum(INCIDENT_REASONS),
  note: noteSchema,
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  createdAt: timestampSchema,
  outcome: z.enum(INCIDENT_OUTCOMES),
  rescheduledTo: dateSchema.nullable(),
});
export type Incident = z.infer<typeof incidentSchema>;

/** What a courier recorded at an address. */
export const visitSchema = z.discriminatedUnion('kind', [deliverySchema, incidentSchema]);
export type Visit = z.infer<typeof visitSchema>;

/** The order's facts as the server held them at the time of the visit. It never changes. */
export const visitSnapshotSchema = z.object({
  receiptNumber: z.string(),
  customerId: entityIdSchema,
  customerName: z.string(),
  accountNumber: z.string().nullable(),
  address: z.string(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  dueDate: dateSchema,
  highValue: z.boolean(),
  zoneId: entityIdSchema,
  zoneName: z.string(),
  contractorId: entityIdSchema,
  courierName: z.string(),
  /** True when a migration built it for a visit that was stored without one. */
  isReconstructed: z.boolean(),
});
export type VisitSnapshot = z.infer<typeof visitSnapshotSchema>;

export const reviewDecisionRecordSchema = z.object({
  decision: z.enum(REVIEW_DECISIONS),
  comment: z.string().nullable(),
  reviewerName: z.string(),
  decidedAt: timestampSchema,
});
export type ReviewDecisionRecord = z.infer<typeof reviewDecisionRecordSchema>;

/** Also removes duplicates. */
export function sortReviewReasons(reasons: ReviewReason[]): ReviewReason[] {
  return REVIEW_REASONS.filter((reason) => reasons.includes(reason));
}

export function getVisitTime(
  visit: Pick<Delivery, 'kind' | 'capturedAt'> | Pick<Incident, 'kind' | 'createdAt'>,
): string {
  return visit.kind === 'delivery' ? visit.capturedAt : visit.createdAt;
}

export type VisitOutcome = 'delivered' | IncidentOutcome;

export function getVisitOutcome(visit: Visit): VisitOutcome {
  return visit.kind === 'delivery' ? 'delivered' : visit.outcome;
}

export function listEvidencePaths(visit: {
  photoPaths: string[];
  signaturePath?: string | null;
}): string[] {
  return visit.signaturePath ? [visit.signaturePath, ...visit.photoPaths] : visit.photoPaths;
}

export function getEvidenceMimeType(path: string): 'image/jpeg' | 'application/json' {
  return path.endsWith('.jpg') ? 'image/jpeg' : 'application/json';
}
