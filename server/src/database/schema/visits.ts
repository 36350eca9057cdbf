import {
  HANDOVER_METHODS,
  INCIDENT_OUTCOMES,
  INCIDENT_REASONS,
  OUTCOME_STATES,
  RECEIVER_RELATIONS,
  REVIEW_REASONS,
  REVIEW_STATES,
  SCAN_METHODS,
  VISIT_KINDS,
  type IntegritySignal,
  type VisitSnapshot,
} from '@constancia/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
} from 'drizzle-orm/pg-core';
import { CURRENT_TRANSACTION_ID, isoTimestamp, transactionId } from '../column-types';
import { orders } from './orders';
import { users } from './organization';

export const visitKindEnum = pgEnum('visit_kind', VISIT_KINDS);
export const visitOutcomeEnum = pgEnum('visit_outcome', ['delivered', ...INCIDENT_OUTCOMES]);
export const outcomeStateEnum = pgEnum('outcome_state', OUTCOME_STATES);
export const reviewStateEnum = pgEnum('review_state', REVIEW_STATES);

export const CERTIFICATE_REFERENCE = sql`substr(sha256("visits"."id"::bytea), 1, 6)`;
export const REVIEW_OPEN_UNTIL = sql`coalesce(reviewed_at, 'infinity')`;
export const EVIDENCE_PATHS = sql`array_remove(array_append(photo_paths, signature_path), null)`;

/** Deliveries and incidents. They share a table because history, review and sync treat them alike. */
export const visits = pgTable(
  'visits',
  {
    id: text().primaryKey(),
    kind: visitKindEnum().notNull(),
    orderId: text()
      .notNull()
      .references(() => orders.id),
    courierId: text()
      .notNull()
      .references(() => users.id),
    /** The order's zone at the time of the visit. */
    zoneId: text().notNull(),
    snapshot: jsonb().$type<VisitSnapshot>().notNull(),
    /** A delivery's `capturedAt`, or an incident's `createdAt`. */
    occurredAt: isoTimestamp().notNull(),
    businessDate: date().notNull(),
    businessHour: smallint().notNull(),
    /** Whether `businessDate` was on or before the order's due date. */
    onTime: boolean().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracyM: doublePrecision(),
    distanceM: doublePrecision(),
    photoPaths: text().array().notNull().default([]),
    outcome: visitOutcomeEnum().notNull(),
    outcomeState: outcomeStateEnum().notNull(),

    scannedValue: text(),
    scanMethod: text({ enum: SCAN_METHODS }),
    locationCapturedAt: isoTimestamp(),
    outOfZone: boolean().notNull().default(false),
    handoverMethod: text({ enum: HANDOVER_METHODS }).notNull().default('in_person'),
    receiverName: text(),
    receiverRelation: text({ enum: RECEIVER_RELATIONS }),
    receiverDocument: text(),
    signaturePath: text(),
    biometricPassed: boolean(),
    integritySignals: jsonb().$type<IntegritySignal[]>().notNull().default([]),

    reason: text({ enum: INCIDENT_REASONS }),
    note: text(),
    rescheduledTo: date(),

    reviewState: reviewStateEnum().notNull(),
    reviewReasons: text({ enum: REVIEW_REASONS }).array().notNull().default([]),
    reviewComment: text(),
    reviewedBy: text().references(() => users.id),
    reviewedAt: isoTimestamp(),

    orderVersion: integer().notNull(),
    /** Identifies the request's content, so that a repeat can be told from a reused id. */
    requestHash: text().notNull(),
    receivedAt: isoTimestamp().notNull(),
    createdXid: transactionId().notNull().default(CURRENT_TRANSACTION_ID),
    changeXid: transactionId()
      .notNull()
      .default(CURRENT_TRANSACTION_ID)
      .$onUpdate(() => CURRENT_TRANSACTION_ID),
  },
  (table) => [
    index('visits_order_index').on(table.orderId),
    index('visits_courier_time_index').on(table.courierId, table.occurredAt),
    index('visits_courier_change_index').on(table.courierId, table.changeXid),
    index('visits_reference_index').on(CERTIFICATE_REFERENCE),
    index('visits_courier_review_index')
      .on(table.courierId, REVIEW_OPEN_UNTIL)
      .where(sql`review_state <> 'none'`),
    index('visits_declared_evidence_index')
      .on(table.receivedAt)
      .where(sql`photo_paths <> '{}' or signature_path is not null`),
    index('visits_feed_index').on(table.createdXid, table.id),
    // The next three hold every column that a report reads, so that it skips the table.
    index('visits_outcome_report_index')
      .on(
        table.zoneId,
        table.businessDate,
        table.outcome,
        table.courierId,
        table.businessHour,
        table.onTime,
      )
      .where(sql`outcome_state = 'applied'`),
    index('visits_heat_map_index')
      .on(table.zoneId, table.businessDate, table.lat, table.lng)
      .where(sql`outcome_state = 'applied' and outcome = 'delivered'`),
    index('visits_incident_report_index')
      .on(table.zoneId, table.businessDate, table.reason)
      .where(sql`kind = 'incident' and outcome_state = 'applied'`),
    index('visits_out_of_zone_index')
      .on(table.zoneId, table.businessDate)
      .where(sql`out_of_zone`),
    index('visits_pending_review_index')
      .on(table.zoneId, table.occurredAt)
      .where(sql`review_state = 'pending'`),
    index('visits_decided_review_index')
      .on(table.zoneId, table.reviewedAt)
      .where(sql`review_state in ('accepted', 'rejected')`),
    index('visits_evidence_path_index').using('gin', EVIDENCE_PATHS).with({ fastupdate: false }),
    check(
      'visits_delivery_check',
      sql`kind <> 'delivery' or (outcome = 'delivered' and (lat, lng, location_captured_at) is not null)`,
    ),
    check(
      'visits_incident_check',
      sql`kind <> 'incident' or (outcome <> 'delivered' and (reason, note) is not null)`,
    ),
  ],
);

/** A row exists only once its file is durably stored. */
export const evidenceFiles = pgTable(
  'evidence_files',
  {
    path: text().primaryKey(),
    visitId: text()
      .notNull()
      .references(() => visits.id),
    sha256: text().notNull(),
    byteCount: integer().notNull(),
    uploadedAt: isoTimestamp().notNull(),
    createdXid: transactionId().notNull().default(CURRENT_TRANSACTION_ID),
  },
  (table) => [
    index('evidence_files_visit_index').on(table.visitId),
    index('evidence_files_backup_index').on(table.createdXid, table.path),
  ],
);
