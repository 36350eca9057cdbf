import * as domain from '@constancia/domain';
import { z } from 'zod';
import type { ApiError } from './apiError';
import { createHttpClient, type HttpClient, type HttpClientOptions } from './httpClient';

const SIGN_IN_TIMEOUT_MS = 10_000;

export interface AccountApi {
  endSession(reason: domain.SessionEndReason): Promise<void>;
  createUploadToken(): Promise<domain.UploadTokenResponse>;
  revokeUploadToken(): Promise<void>;
  /** With `includeZones=false`, `zones` is empty. */
  getProfile(query?: { includeZones: boolean }): Promise<domain.Profile>;
  updateProfile(update: domain.ProfileUpdate): Promise<domain.Profile>;
}

/** Resolves to whether the API itself answered within the sign-in timeout without a server error. */
export function checkServerHealth(options: HttpClientOptions): Promise<boolean> {
  return createHttpClient(options)
    .requestJson(z.object({}), { url: '/health', timeout: SIGN_IN_TIMEOUT_MS })
    .then(
      () => true,
      (error: ApiError) => error.kind === 'refused',
    );
}

export function exchangeAuthorizationCode(
  options: HttpClientOptions,
  request: domain.SessionRequest,
): Promise<domain.SessionResponse> {
  return createHttpClient(options).requestJson(domain.sessionResponseSchema, {
    method: 'POST',
    url: '/auth/session',
    data: request,
    timeout: SIGN_IN_TIMEOUT_MS,
  });
}

export function createAccountApi({ requestJson, getJson }: HttpClient): AccountApi {
  return {
    endSession: async (reason) => {
      await requestJson(z.literal(''), {
        method: 'DELETE',
        url: '/auth/session',
        params: { reason },
        timeout: SIGN_IN_TIMEOUT_MS,
      });
    },
    createUploadToken: () =>
      requestJson(domain.uploadTokenResponseSchema, { method: 'POST', url: '/auth/upload-token' }),
    revokeUploadToken: async () => {
      await requestJson(z.literal(''), { method: 'DELETE', url: '/auth/upload-token' });
    },
    getProfile: (query) => getJson(domain.profileSchema, '/me', query),
    updateProfile: (data) =>
      requestJson(domain.profileSchema, { method: 'PATCH', url: '/me', data }),
  };
}
