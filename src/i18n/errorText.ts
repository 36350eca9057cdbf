import type { ProblemCode } from '@constancia/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { errors } from './en/errors';

type ErrorKey = keyof typeof errors;

// `satisfies` fails the build when the server gains an error code that has no text.
const ERROR_KEYS = Object.keys(errors satisfies Record<ProblemCode, string>) as ErrorKey[];

function getErrorKey(error: unknown): ErrorKey {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : error;
  return ERROR_KEYS.find((key) => key === code) ?? 'unknown';
}

/**
 * Returns a function that maps an error code, or an error with a `code`, to text for the user.
 * An error's own message is never shown: it is technical, and may be a proxy's markup.
 */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback((error) => t(getErrorKey(error)), [t]);
}
