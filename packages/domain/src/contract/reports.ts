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
import { createListParameterSchema, createPageSchema, dateRangeCheck } from './http';

export const MAX_REPORT_RANGE_DAYS = 92;
export const MAX_HEAT_CELL_COUNT = 500;
export const MAX_OUT_OF_ZONE_POINT_COUNT = 100;

const reportScopeFields = {
  /** Business dates. `to` defaults to today, and `from` to `to`. */
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  zone: createListParameterSchema(entityIdSchema),
};

/** `GET /reports`. */
export const reportQuerySchema = z.object(reportScopeFields).check(dateRangeCheck);
export type ReportQuery = z.infer<typeof reportQuerySchema>;

/** Orders whose `rescheduledTo ?? dueDate` is in the period, by effective status. */
export const progressSchema = z.object({
  total: countSchema,
  pending: countSchema,
  enRoute: countSchema,
  delivered: countSchema,
  rejected: countSchema,
  rescheduled: countSchema,
});
export type Progress = z.infer<typeof progressSchema>;

export const reportSchema = z.object({
  from: dateSchema,
  to: dateSchema,
  /** Equals `GET /orders?from&to`, by status. */
  progress: progressSchema,
  zones: z.array(z.object({ id: entityIdSchema, name: z.string(), progress: progressSchema })),
  /** Equals `GET /orders?overdue=true`, whatever the period. */
  overdueCount: countSchema,
  /** Equals `GET /reviews?outOfZone=true`, whatever the period. */
  outOfZoneCount: countSchema,
  /** Equals `GET /reviews?kind=incident`, whatever the period. */
  openIncidentCount: countSchema,
  /** Applied deliveries captured in the period, and those on or before their due date. */
  deliveryCount: countSchema,
  onTimeCount: countSchema,
  /** Hours, days and reasons with a count of zero are omitted. */
  deliveriesByHour: z.array(z.object({ hour: countSchema, count: countSchema })),
  deliveriesByDay: z.array(z.object({ date: dateSchema, count: countSchema })),
  incidentsByReason: z.array(z.object({ reason: z.enum(INCIDENT_REASONS), count: countSchema })),
});
export type Report = z.infer<typeof reportSchema>;

export interface MapBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const latitudeParameterSchema = z.coerce.number().min(-90).max(90).optional();
const longitudeParameterSchema = z.coerce.number().min(-180).max(180).optional();

/** `GET /reports/heat-map`. An omitted edge defaults to the zones' extent with a margin. */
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

export const heatMapSchema = z.object({
  cells: z.array(heatCellSchema).max(MAX_HEAT_CELL_COUNT),
  cellSizeM: z.number(),
  deliveryCount: countSchema,
  /** The most recent out-of-zone deliveries in the region. */
  outOfZonePoints: z.array(coordinatesSchema.extend({ visitId: clientIdSchema })),
});
export type HeatMap = z.infer<typeof heatMapSchema>;

/** An item of `GET /team`: an active courier, with today's figures in the caller's zones. */
export const teamMemberSchema = z.object({
  id: entityIdSchema,
  name: z.string(),
  /** The courier may be assigned orders of these zones. */
  zoneIds: z.array(entityIdSchema),
  dailyGoal: countSchema,
  progress: progressSchema,
  /** Orders that are neither delivered nor rejected, on any date. */
  openCount: countSchema,
  overdueCount: countSchema,
  efficiencyPercent: z.number().nullable(),
  goalPercent: z.number().nullable(),
  lastActivityAt: timestampSchema.nullable(),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;
export const teamPageSchema = createPageSchema(teamMemberSchema);
