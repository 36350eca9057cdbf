import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

/** Each proxy appends its peer to X-Forwarded-For. Entries further left are the client's own text. */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  const addresses = [
    ...(context.req.header('X-Forwarded-For')?.split(',') ?? []),
    getConnInfo(context).remote.address,
  ];
  return (addresses.at(-1 - trustedProxyCount) ?? addresses.at(-1))?.trim() ?? 'unknown';
}
