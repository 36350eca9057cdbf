import { problemSchema, type Problem } from '@constancia/domain';

/** `network` and `server` failures are transient. `refused` is the API's own 4xx answer. */
export type ApiErrorKind = 'network' | 'server' | 'unauthorized' | 'refused' | 'cancelled';

export class ApiError extends Error {
  override name = 'ApiError';
  readonly kind: ApiErrorKind;
  /** A `ProblemCode`, `network_error`, `invalid_response` or `cancelled`. */
  readonly code: string;
  readonly status: number | null;
  readonly problem: Problem | null;

  constructor(kind: ApiErrorKind, code: string, status?: number, problem?: Problem) {
    super(problem?.detail ?? `Request failed: code=${code}, status=${status ?? 'none'}`);
    this.kind = kind;
    this.code = code;
    this.status = status ?? null;
    this.problem = problem ?? null;
  }
}

export function classifyErrorResponse(status: number, body: unknown): ApiError {
  const problem = problemSchema.safeParse(body).data;
  if (status === 401) return new ApiError('unauthorized', 'unauthenticated', status, problem);
  if (status >= 500 || status === 408 || status === 429) {
    return new ApiError('server', problem?.code ?? 'service_unavailable', status, problem);
  }
  if (problem) return new ApiError('refused', problem.code, status, problem);
  // A proxy or a captive portal answered, so the API has not judged the request.
  return new ApiError('network', 'invalid_response', status);
}
