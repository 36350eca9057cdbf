import { clientIdSchema, DEVICE_ID_HEADER } from '@constancia/domain';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { HonoRequest } from 'hono';
import { computeSha256 } from '../checksum';
import { buildJsonObject } from '../database/expressions';
import { apiKeys, sessions, uploadTokens } from '../database/schema/auth';
import { users } from '../database/schema/organization';
import type { AppDependencies } from '../dependencies';
import { ProblemError } from '../http/problem';
import { createRateLimiter } from '../http/rate-limit';
import type { Caller } from './caller';
import { API_KEY_PREFIX, buildActiveSessionCondition } from './sessions';
import { UPLOAD_TOKEN_PREFIX } from './upload-tokens';

export type Authenticator = (request: HonoRequest) => Promise<Caller>;

// Every request reads this, and one JSON column is cheaper to decode than seven.
const SESSION_CALLER_JSON = buildJsonObject<Omit<Caller, 'uploadGrant'>>({
  role: users.role,
  id: users.id,
  name: users.name,
  zoneIds: users.zoneIds,
  contractorId: users.contractorId,
  readOnly: sql`${users.readOnly} and ${users.role} = 'supervisor'`,
  language: sql`coalesce(${users.language}, 'en')`,
  tokenHash: sessions.tokenHash,
  deviceId: sessions.deviceId,
});

export function readDeviceIdHeader(request: HonoRequest): string | null {
  return clientIdSchema.safeParse(request.header(DEVICE_ID_HEADER)).data ?? null;
}

export function createAuthenticator({ database, clock, config }: AppDependencies): Authenticator {
  const consumeRateLimit = createRateLimiter(config.RATE_LIMIT_PER_MINUTE);
  const sessionQuery = database
    .select({ caller: SESSION_CALLER_JSON })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        buildActiveSessionCondition(sql.placeholder('now')),
      ),
    )
    .prepare('find_session');

  async function findUser(tokenHash: string, request: HonoRequest): Promise<Caller | undefined> {
    const [row] = await sessionQuery.execute({ tokenHash, now: clock.now().toISOString() });
    if (!row) return undefined;
    row.caller.deviceId ??= readDeviceIdHeader(request);
    return row.caller;
  }

  /** The token stays a courier's after its user is deactivated or promoted. */
  async function findUploader(tokenHash: string): Promise<Caller | undefined> {
    const [row] = await database
      .select({ user: users, token: uploadTokens })
      .from(uploadTokens)
      .innerJoin(users, eq(users.id, uploadTokens.userId))
      .where(
        and(
          eq(uploadTokens.tokenHash, tokenHash),
          isNull(uploadTokens.revokedAt),
          gt(uploadTokens.expiresAt, clock.now().toISOString()),
        ),
      );
    if (!row) return undefined;
    const { user, token } = row;
    return {
      role: 'courier',
      id: user.id,
      name: user.name,
      zoneIds: user.zoneIds,
      contractorId: null,
      readOnly: false,
      uploadGrant: {
        isActiveCourier: user.active && user.role === 'courier',
        captureDeadline: token.captureDeadline,
      },
      language: user.language ?? 'en',
      tokenHash,
      deviceId: token.deviceId,
    };
  }

  async function findApiKey(tokenHash: string): Promise<Caller | undefined> {
    const [apiKey] = await database
      .select({ id: apiKeys.name, name: apiKeys.name, readOnly: apiKeys.readOnly })
      .from(apiKeys)
      .where(and(eq(apiKeys.keyHash, tokenHash), isNull(apiKeys.revokedAt)));
    if (!apiKey) return undefined;
    return {
      ...apiKey,
      role: 'api_key',
      zoneIds: null,
      contractorId: null,
      language: 'en',
      tokenHash,
      deviceId: null,
    };
  }

  function findCaller(token: string, request: HonoRequest): Promise<Caller | undefined> {
    const tokenHash = computeSha256(token);
    if (token.startsWith(API_KEY_PREFIX)) return findApiKey(tokenHash);
    if (token.startsWith(UPLOAD_TOKEN_PREFIX)) return findUploader(tokenHash);
    return findUser(tokenHash, request);
  }

  return async (request) => {
    const token = /^Bearer (\S+)$/i.exec(request.header('Authorization') ?? '')?.[1];
    if (!token) throw new ProblemError('unauthenticated', 'Expected Authorization: Bearer <token>');
    const caller = await findCaller(token, request);
    if (!caller) {
      throw new ProblemError('unauthenticated', 'The bearer token is unknown, expired or revoked');
    }
    await consumeRateLimit(`${caller.role}:${caller.id}`);
    return caller;
  };
}
