import { z } from 'zod';
import {
  clientIdSchema,
  coordinatesSchema,
  countSchema,
  dateSchema,
  entityIdSchema,
  timestampSchema,
} from '../model/primitives';
import { INCIDENT_REASONS } from '../model/visit';
import {
  createListParameterSchema,
  createPageSchema,
  createPagingFields,
  dateRangeCheck,
} from './http';

export const MAX_REPORT_RANGE_DAYS = 92;
export const MAX_HEAT_CELL_COUNT = 500;
export const MAX_OUT_OF_ZONE_POINT_COUNT = 100;

const reportScopeFields = {
  /** Business dates. `to` defaults to today, and `from` to `to`. */
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  zone: createListParameterSchema(entityIdSchema),
  /** The zone's contractor at the time of the visit; for an open order, its present one. */
  contractor: createListParameterSchema(entityIdSchema),
  courier: createListParameterSchema(entityIdSchema),
};

/** `GET /reports`. */
export const reportQuerySchema = z.object(reportScopeFields).check(dateRangeCheck);
export type ReportQuery = z.infer<typeof reportQuerySchema>;

/** Orders whose `rescheduledTo ?? dueDate` is in the period, except cancelled ones. */
export const progressSchema = z.object({
  total: countSchema,
  pending: countSchema,
  enRoute: countSchema,
  /** Delivered orders whose delivery counts. The next two are those whose delivery does not. */
  delivered: countSchema,
  proofInReview: countSchema,
  proofRejected: countSchema,
  rejected: countSchema,
  rescheduled: countSchema,
});
export type Progress = z.infer<typeof progressSchema>;

export const reportSchema = z.object({
  from: dateSchema,
  to: dateSchema,
  /** Equals `GET /orders?from&to`, by status and `proofIssue`. */
  progress: progressSchema,
  zones: z.array(z.object({ id: entityIdSchema, name: z.string(), progress: progressSchema })),
  /** Equals `GET /orders?overdue=true`, whatever the period. */
  overdueCount: countSchema,
  /** Equals `GET /reviews?outOfZone=true`, whatever the period. */
  outOfZoneCount: countSchema,
  /** Equals `GET /reviews?kind=incident`, whatever the period. */
  openIncidentCount: countSchema,
  /** Delivered orders with `proofIssue=rejected`, whatever the period. */
  rejectedProofCount: countSchema,
  /** Counted deliveries captured in the period, and those on or before their due date. */
  deliveryCount: countSchema,
  onTimeCount: countSchema,
  /** Of counted visits. Hours, days and reasons with a count of zero are omitted. */
  deliveriesByHour: z.array(z.object({ hour: countSchema, count: countSchema })),
  deliveriesByDay: z.array(z.object({ date: dateSchema, count: countSchema })),
  incidentsByReason: z.array(z.object({ reason: z.enum(INCIDENT_REASONS), count: countSchema })),
});
export type Report = z.infer<typeof reportSchema>;

const mapBoundsSchema = z.object({
  south: z.number(),
  west: z.number(),
  north: z.number(),
  east: z.number(),
});
export type MapBounds = z.infer<typeof mapBoundsSchema>;

const latitudeParameterSchema = z.coerce.number().min(-90).max(90).optional();
const longitudeParameterSchema = z.coerce.number().min(-180).max(180).optional();

/** `GET /reports/heat-map`. An omitted edge defaults to that of the response's `extent`. */
export const heatMapQuerySchema = z
  .object({
    ...reportScopeFields,
    south: latitudeParameterSchema,
    west: longitudeParameterSchema,
    north: latitudeParameterSchema,
    east: longitudeParameterSchema,
  })
  .check(dateRangeCheck);
export type HeatMapQuery = z.infer<typeof heatMapQuerySchema>;

export const heatCellSchema = coordinatesSchema.extend({ count: countSchema });
export type HeatCell = z.infer<typeof heatCellSchema>;

/** Counted out-of-zone deliveries that are close together. `visitId` is the latest of them. */
export const outOfZonePointSchema = heatCellSchema.extend({
  visitId: clientIdSchema,
  bounds: mapBoundsSchema,
});

export const heatMapSchema = z.object({
  cells: z.array(heatCellSchema).max(MAX_HEAT_CELL_COUNT),
  cellSizeM: z.number(),
  /** Counted deliveries in the region. */
  deliveryCount: countSchema,
  /** Counted deliveries anywhere. Equals the report's `deliveryCount`. */
  totalDeliveryCount: countSchema,
  /** Holds the zones and every counted delivery, with a margin. */
  extent: mapBoundsSchema,
  /** Together they hold every counted out-of-zone delivery in the region. */
  outOfZonePoints: z.array(outOfZonePointSchema),
});
export type HeatMap = z.infer<typeof heatMapSchema>;

/** `GET /reports/out-of-zone`: the deliveries behind the `outOfZonePoints` of a region, newest first. */
export const outOfZoneQuerySchema = heatMapQuerySchema.safeExtend(createPagingFields(50));
export type OutOfZoneQuery = z.infer<typeof outOfZoneQuerySchema>;

export const outOfZoneDeliverySchema = z.object({
  visitId: clientIdSchema,
  receiptNumber: z.string(),
  address: z.string(),
  courierName: z.string(),
  capturedAt: timestampSchema,
});
export type OutOfZoneDelivery = z.infer<typeof outOfZoneDeliverySchema>;
export const outOfZonePageSchema = createPageSchema(outOfZoneDeliverySchema);

/** An item of `GET /team`: a courier of the caller's zones, or anyone who holds open orders there. */
export const teamMemberSchema = z.object({
  id: entityIdSchema,
  name: z.string(),
  /** False for a deactivated or promoted courier, who can be given no orders. */
  active: z.boolean(),
  /** The courier may be assigned orders of these zones. */
  zoneIds: z.array(entityIdSchema),
  dailyGoal: countSchema,
  progress: progressSchema,
  /** Open orders, on any date. */
  openCount: countSchema,
  overdueCount: countSchema,
  efficiencyPercent: z.number().nullable(),
  goalPercent: z.number().nullable(),
  lastActivityAt: timestampSchema.nullable(),
  /** Null, as is `unsentCount`, until one of the courier's phones has reported. */
  lastContactAt: timestampSchema.nullable(),
  unsentCount: countSchema.nullable(),
  /** Open orders scheduled for today or earlier. */
  remainingCount: countSchema,
  /** When `remainingCount` reaches 0 at today's pace. Null at 0, or with too few visits today. */
  estimatedFinishAt: timestampSchema.nullable(),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;
export const teamPageSchema = createPageSchema(teamMemberSchema);
