import { z } from 'zod';
import {
  countSchema,
  createTextSchema,
  entityIdSchema,
  latitudeSchema,
  longitudeSchema,
} from './primitives';

export const ROLES = ['courier', 'supervisor'] as const;
export const LANGUAGES = ['es', 'en'] as const;
export const MAX_POLYGON_POINTS = 5000;
export const MAX_GEOMETRY_POINTS = 50_000;

export type Role = (typeof ROLES)[number];
export type Language = (typeof LANGUAGES)[number];

export const userSchema = z.object({
  id: entityIdSchema,
  name: createTextSchema(1, 200),
  role: z.enum(ROLES),
  zoneIds: z.array(entityIdSchema).max(1000),
  /** Null until the user chooses one; the device's language applies meanwhile. */
  language: z.enum(LANGUAGES).nullable(),
  dailyGoal: countSchema,
  biometricEnabled: z.boolean(),
  /** The contractor that a supervisor leads. Null for the company's analyst. */
  contractorId: entityIdSchema.nullable().default(null),
  /** True for a supervisor who may read and share, and change nothing. */
  readOnly: z.boolean().default(false),
});
export type User = z.infer<typeof userSchema>;

/** A GeoJSON MultiPolygon: parts, each with an outer ring and its holes, of `[lng, lat]` points. */
export const zoneGeometrySchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.array(z.array(z.array(z.tuple([longitudeSchema, latitudeSchema])))),
});
export type ZoneGeometry = z.infer<typeof zoneGeometrySchema>;

export const zoneSchema = z.object({
  id: entityIdSchema,
  name: createTextSchema(1, 200),
  /** `[lat, lng]` points. The ring may be open or closed. */
  polygon: z
    .array(z.tuple([latitudeSchema, longitudeSchema]))
    .min(3)
    .max(MAX_POLYGON_POINTS),
  /** The exact area, when the company sent one. `polygon` is then its bounding box. */
  geometry: zoneGeometrySchema.nullish(),
  contractorId: entityIdSchema,
});
export type Zone = z.infer<typeof zoneSchema>;
export type Polygon = Zone['polygon'];

export const customerSchema = z.object({
  id: entityIdSchema,
  name: createTextSchema(1, 200),
  address: createTextSchema(1, 300),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  accountNumber: createTextSchema(1, 64).nullable().default(null),
  accessNote: createTextSchema(1, 200).nullable().default(null),
  zoneId: entityIdSchema,
});
export type Customer = z.infer<typeof customerSchema>;
