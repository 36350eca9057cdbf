import type { Problem, ProblemCode } from '@constancia/domain';
import type { z } from 'zod';

const MAX_REPORTED_ISSUE_COUNT = 20;

export interface ProblemOptions extends Pick<Problem, 'errors' | 'visit' | 'order'> {
  headers?: Record<string, string>;
}

/** A refusal that the client receives as problem details. */
export class ProblemError extends Error {
  readonly code: ProblemCode;
  readonly options: ProblemOptions;

  constructor(code: ProblemCode, detail: string, options: ProblemOptions = {}) {
    super(detail);
    this.code = code;
    this.options = options;
  }
}

export function createValidationError(
  issues: Pick<z.core.$ZodIssue, 'path' | 'message'>[],
): ProblemError {
  const errors = issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => ({ field: issue.path.join('.') || 'body', cause: issue.message }));
  const detail = errors.map(({ field, cause }) => `${field}: ${cause}`).join('; ');
  return new ProblemError('validation_failed', detail, { errors });
}
