import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ProblemError } from './problem';

export const DEFAULT_MAX_BODY_BYTES = 256 * 1024;

export function limitBodySize(maxBodyBytes: number): MiddlewareHandler {
  const refuseBody = (): never => {
    throw new ProblemError('payload_too_large', `The body exceeds maxBodyBytes=${maxBodyBytes}`);
  };
  const limitChunkedBody = bodyLimit({ maxSize: maxBodyBytes, onError: refuseBody });
  // bodyLimit opens the body as a web stream. That is slow, and after a refusal it stalls the
  // connection's next request, so a declared length is checked here instead.
  return (context, next) => {
    if (context.req.header('Transfer-Encoding')) return limitChunkedBody(context, next);
    return Number(context.req.header('Content-Length')) > maxBodyBytes ? refuseBody() : next();
  };
}
