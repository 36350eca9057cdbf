import {
  orderAcknowledgementSchema,
  problemSchema,
  visitAcknowledgementSchema,
} from '@constancia/domain';
import type { z } from 'zod';
import { getTolerantSchema } from './tolerantSchema';

type ReceivedProblem = z.infer<typeof receivedProblemSchema>;

/** `network` and `server` failures are transient. `refused` is a final 4xx answer. */
export type ApiErrorKind = 'network' | 'server' | 'unauthorized' | 'refused' | 'cancelled';

export class ApiError extends Error {
  override name = 'ApiError';
  readonly kind: ApiErrorKind;
  /** A `ProblemCode`, `network_error`, `invalid_response`, `unsupported_response` or `cancelled`. */
  readonly code: string;
  readonly status: number | null;
  readonly problem: ReceivedProblem | null;

  constructor(kind: ApiErrorKind, code: string, status?: number, problem?: ReceivedProblem) {
    super(problem?.detail ?? `Request failed: code=${code}, status=${status ?? 'none'}`);
    this.kind = kind;
    this.code = code;
    this.status = status ?? null;
    this.problem = problem ?? null;
  }
}

const receivedProblemSchema = getTolerantSchema(
  problemSchema.extend({
    visit: visitAcknowledgementSchema.optional(),
    order: orderAcknowledgementSchema.optional(),
  }),
);

export function classifyErrorResponse(status: number, body: unknown): ApiError {
  const problem = receivedProblemSchema.safeParse(body).data;
  if (status >= 500 || status === 408 || status === 429) {
    return new ApiError('server', problem?.code ?? 'service_unavailable', status, problem);
  }
  if (problem) {
    return new ApiError(status === 401 ? 'unauthorized' : 'refused', problem.code, status, problem);
  }
  // Without problem details, a proxy or a captive portal answered. Only its size limit is final.
  if (status === 413) return new ApiError('refused', 'payload_too_large', status);
  return new ApiError('network', 'invalid_response', status);
}
