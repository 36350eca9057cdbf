import { z } from 'zod';

export const MAX_POSTGRES_INTEGER = 2_147_483_647;

/** An id assigned by the company. It has no comma, which separates ids in a query string. */
export const entityIdSchema = z
  .string()
  .regex(
    /^[A-Za-z0-9_+/-][A-Za-z0-9_.@:|+/=-]{0,127}$/,
    'Expected 1 to 128 letters, digits or _ . @ : | + / = - characters',
  );

/** The client-generated id that makes a write idempotent. */
export const clientIdSchema = z
  .string()
  .regex(/^[A-Za-z0-9_-]{1,64}$/, 'Expected 1 to 64 letters, digits, _ or - characters');

export const photoPathSchema = z
  .string()
  .regex(/^[A-Za-z0-9_-]{1,64}\.jpg$/, 'Expected a path of the form <id>.jpg');

export const signaturePathSchema = z
  .string()
  .regex(/^[A-Za-z0-9_-]{1,64}\.json$/, 'Expected a path of the form <id>.json');

export const evidencePathSchema = z
  .string()
  .regex(/^[A-Za-z0-9_-]{1,64}\.(jpg|json)$/, 'Expected a path of the form <id>.jpg or <id>.json');

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/u;

export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(
      (text) => !UNSTORABLE_CHARACTERS.test(text),
      'Expected text without NUL characters or unpaired surrogates',
    );
}

// Starts before 1970, because a phone whose clock was reset must still upload its deliveries.
const START_TIME_MS = Date.UTC(1900, 0);
const END_TIME_MS = Date.UTC(3000, 0);
const YEAR_RANGE_MESSAGE = 'Expected a year from 1900 to 2999';

/** A tenth of a millimetre. */
const MIN_DEGREES = 1e-9;

/** Tests the year in UTC, which is the form that responses carry and that the app validates. */
function isSupportedYear(value: string): boolean {
  const timeMs = Date.parse(value);
  return timeMs >= START_TIME_MS && timeMs < END_TIME_MS;
}

/** A calendar date, `YYYY-MM-DD`. Such strings sort chronologically. */
export const dateSchema = z.iso.date().refine(isSupportedYear, YEAR_RANGE_MESSAGE);

export const timestampSchema = z.iso
  .datetime({ offset: true })
  .max(40)
  // PostgreSQL refuses a larger offset, and no time zone has one.
  .refine((value) => !/[+-](1[6-9]|2\d):\d\d$/.test(value), 'Expected a UTC offset below 16:00')
  .refine(isSupportedYear, YEAR_RANGE_MESSAGE)
  // JavaScript truncates to milliseconds. PostgreSQL would round, possibly into the next day.
  .overwrite((value) => value.replace(/(\.\d{3})\d+/, '$1'));

/** PostgreSQL reports an underflow when arithmetic on a tiny value yields zero. */
function flushToZero(degrees: number): number {
  return Math.abs(degrees) < MIN_DEGREES ? 0 : degrees;
}

export const latitudeSchema = z.number().min(-90).max(90).overwrite(flushToZero);
export const longitudeSchema = z.number().min(-180).max(180).overwrite(flushToZero);
export const countSchema = z.number().int().min(0).max(MAX_POSTGRES_INTEGER);

export const coordinatesSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;

export interface DateRange {
  from: string;
  to: string;
}
