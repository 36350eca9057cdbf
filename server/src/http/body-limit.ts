import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ProblemError } from './problem';

export const DEFAULT_MAX_BODY_BYTES = 256 * 1024;

export function limitBodySize(maxBodyBytes: number): MiddlewareHandler {
  const enforceLimit = bodyLimit({
    maxSize: maxBodyBytes,
    onError: () => {
      throw new ProblemError('payload_too_large', `The body exceeds maxBodyBytes=${maxBodyBytes}`);
    },
  });
  // bodyLimit builds a web stream for every request, which a declared length makes unnecessary.
  return (context, next) => {
    const isWithinLimit =
      !context.req.header('Transfer-Encoding') &&
      Number(context.req.header('Content-Length') ?? 0) <= maxBodyBytes;
    return isWithinLimit ? next() : enforceLimit(context, next);
  };
}
