import { parseCronItem } from 'graphile-worker';
import { existsSync } from 'node:fs';
import { z } from 'zod';
import { isStorageUrl } from './storage/create-storage';

export const BACKUP_DISABLED = 'disabled';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

function isCronSchedule(schedule: string): boolean {
  try {
    parseCronItem({ task: 'validation', match: schedule });
    return true;
  } catch {
    return false;
  }
}

const commaSeparatedSchema = z.string().transform((list) =>
  list
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean),
);
const positiveIntegerSchema = z.coerce.number().int().positive();
const httpUrlSchema = z.url({ protocol: /^https?$/ });
const STORAGE_URL_MESSAGE = 'Expected /DIRECTORY, ./DIRECTORY or https://KEY:SECRET@HOST/BUCKET';
const BACKUP_URL_MESSAGE = `${STORAGE_URL_MESSAGE}, or "${BACKUP_DISABLED}"`;

export const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// address'),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(16),
  STATEMENT_TIMEOUT_MS: positiveIntegerSchema.default(30_000),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: httpUrlSchema,
  CORS_ORIGINS: commaSeparatedSchema.default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(6000),
  BUSINESS_TIME_ZONE: z.string().refine(isTimeZone, 'Expected an IANA name such as America/Lima'),
  COMPANY_NAME: z.string().max(200).optional(),
  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, 'Expected a version such as 2.0.0')
    .optional(),
  OFFLINE_UNLOCK_HOURS: z.coerce.number().min(0).max(72).default(0),
  EVIDENCE_URL: z.string(STORAGE_URL_MESSAGE).refine(isStorageUrl, STORAGE_URL_MESSAGE),
  BACKUP_URL: z
    .string(BACKUP_URL_MESSAGE)
    .refine((url) => url === BACKUP_DISABLED || isStorageUrl(url), BACKUP_URL_MESSAGE),
  BACKUP_SCHEDULE: z
    .string()
    .refine(isCronSchedule, 'Expected five cron fields in UTC, such as "0 7 * * *"')
    .default('0 7 * * *'),
  OIDC_ISSUER: httpUrlSchema.regex(
    /^https:|^http:\/\/(localhost|127(\.\d+){3}|\[::1\])(:\d+)?(\/|$)/,
    'Expected https://, or http:// on a loopback address',
  ),
  OIDC_CLIENT_ID: z.string().min(1),
  OIDC_CLIENT_SECRET: z.string().min(1),
  OIDC_CLIENT_AUTH_METHOD: z
    .enum(['client_secret_post', 'client_secret_basic'])
    .default('client_secret_post'),
  OIDC_SCOPES: z
    .string()
    .regex(/(^| )openid( |$)/, 'Expected space-separated scopes that include openid')
    .default('openid profile'),
  OIDC_USER_ID_CLAIM: z.string().default('sub'),
  OIDC_NAME_CLAIM: z.string().default('name'),
  OIDC_ROLE_CLAIM: z.string().default('roles'),
  OIDC_COURIER_ROLES: commaSeparatedSchema.default(['courier']),
  OIDC_SUPERVISOR_ROLES: commaSeparatedSchema.default(['supervisor']),
  // Stays below the 15-minute lock, so that a login from before a lock is always too old.
  OIDC_LOGIN_AGE_TOLERANCE_S: z.coerce.number().int().min(0).max(600).default(0),
  APP_REDIRECT_URIS: commaSeparatedSchema.pipe(z.array(z.url())).default(['constancia://auth']),
  // 200 couriers behind one depot address, three requests each, three tries.
  SIGN_IN_RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(1800),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).optional(),
});
export type Config = z.infer<typeof configSchema>;

type Environment = Record<string, string | undefined>;

/** Returns the process's variables, and those of `./.env` that the process lacks. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}

/** Throws one error that names every invalid variable. An empty variable counts as unset. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: Environment,
): Settings {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables), {
    error: (issue) => (issue.input === undefined ? 'Required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid configuration:\n${lines.join('\n')}`);
}

export function parseConfig(environment: Environment): Config {
  return parseSettings(configSchema, environment);
}
