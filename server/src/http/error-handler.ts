import { STATUS_CODES } from 'node:http';
import { PROBLEM_STATUSES, type Problem, type ProblemCode } from '@constancia/domain';
import type { Context, ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { Logger } from 'pino';
import { describeError, isDatabaseUnavailable } from '../database/query-error';
import { ProblemError } from './problem';

const RETRY_DELAY_S = 5;
const CODE_BY_HTTP_STATUS: Partial<Record<number, ProblemCode>> = {
  400: 'validation_failed',
  415: 'unsupported_media_type',
};

export function sendProblem(context: Context, error: ProblemError): Response {
  const { headers, ...extensions } = error.options;
  const status = PROBLEM_STATUSES[error.code];
  const problem: Problem = {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? error.code,
    status,
    code: error.code,
    detail: error.message,
    ...extensions,
  };
  return context.json(problem, status, {
    'Content-Type': 'application/problem+json',
    ...(status === 401 && { 'WWW-Authenticate': 'Bearer' }),
    ...headers,
  });
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    if (error instanceof ProblemError) return sendProblem(context, error);
    const code = error instanceof HTTPException && CODE_BY_HTTP_STATUS[error.status];
    if (code) return sendProblem(context, new ProblemError(code, error.message));

    const { path, raw } = context.req;
    const level = raw.signal.aborted ? 'debug' : 'error';
    logger[level]({ path, error: describeError(error) }, 'Request failed');
    if (isDatabaseUnavailable(error)) {
      const detail = 'The database is busy or unreachable, and the request can be repeated';
      const headers = { 'Retry-After': String(RETRY_DELAY_S) };
      return sendProblem(context, new ProblemError('service_unavailable', detail, { headers }));
    }
    return sendProblem(
      context,
      new ProblemError('internal_error', 'The request failed on the server and can be repeated'),
    );
  };
}
