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
});
export type User = z.infer<typeof userSchema>;

export const zoneSchema = z.object({
  id: entityIdSchema,
  name: createTextSchema(1, 200),
  /** `[lat, lng]` points. The ring may be open or closed. */
  polygon: z
    .array(z.tuple([latitudeSchema, longitudeSchema]))
    .min(3)
    .max(MAX_POLYGON_POINTS),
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
  zoneId: entityIdSchema,
});
export type Customer = z.infer<typeof customerSchema>;
