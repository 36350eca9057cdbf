import {
  APP_VERSION_HEADER,
  DEVICE_ID_HEADER,
  DEVICE_TIME_HEADER,
  SERVER_TIME_HEADER,
} from '@constancia/domain';
import axios, { type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { ApiError, classifyErrorResponse } from './apiError';
import { runControlledRequest, type RequestConfig } from './requestControl';
import { getTolerantSchema } from './tolerantSchema';

const DEFAULT_TIMEOUT_MS = 20_000;
// Buffers can hold a whole 200 KB photo, which a 2G link then sends for a minute with no event.
export const TRANSFER_TIMEOUT_MS = 90_000;

export interface HttpClientOptions {
  baseUrl: string;
  deviceId: string;
  appVersion: string;
  /** Called before each request. Its result receives the response's `X-Server-Time`. */
  startContact?: () => (serverTime: string) => void;
  /** Omitted before sign-in. With null, after an offline unlock, no request is sent. */
  token?: string | null;
  signal?: AbortSignal;
  /** Called with each request's error, or with null on success. Never called after `signal` aborts. */
  onRequestSettled?: (error: ApiError | null, request: RequestConfig) => void;
}

export interface HttpClient {
  requestJson<Schema extends z.ZodType>(
    schema: Schema,
    config: RequestConfig,
  ): Promise<z.output<Schema>>;
  getJson<Output>(
    schema: z.ZodType<Output>,
    url: string,
    params?: object,
    signal?: AbortSignal,
  ): Promise<Output>;
  postJson<Output>(schema: z.ZodType<Output>, url: string, data: object): Promise<Output>;
  requestBytes(mimeType: string, config: RequestConfig): Promise<Uint8Array>;
}

function readErrorBody({ config, data }: AxiosResponse): unknown {
  if (config.responseType !== 'arraybuffer') return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return null;
  }
}

function hasContentType({ headers }: AxiosResponse, mimeType: string): boolean {
  return String(headers['content-type']).startsWith(mimeType);
}

/** A JSON object comes from an incompatible server, and anything else from a proxy or a portal. */
function classifyUnreadableResponse(response: AxiosResponse): ApiError {
  return hasContentType(response, 'application/json') && typeof response.data === 'object'
    ? new ApiError('server', 'unsupported_response', response.status)
    : new ApiError('network', 'invalid_response', response.status);
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const response = axios.isAxiosError(error) ? error.response : undefined;
  return response
    ? classifyErrorResponse(response.status, readErrorBody(response))
    : new ApiError('network', 'network_error');
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const { token, signal, onRequestSettled } = options;
  const instance = axios.create({
    baseURL: options.baseUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    signal,
    paramsSerializer: { indexes: null },
    headers: {
      [DEVICE_ID_HEADER]: options.deviceId,
      [APP_VERSION_HEADER]: options.appVersion,
      ...(token ? { Authorization: `Bearer ${token}` } : {}),
    },
  });

  async function sendRequest<Result>(
    config: RequestConfig,
    parseResponse: (response: AxiosResponse) => Result | undefined,
  ): Promise<Result> {
    if (token === null) throw new ApiError('network', 'network_error');
    const recordServerTime = options.startContact?.();
    let outcome: Result | ApiError;
    try {
      const headers = { ...config.headers, [DEVICE_TIME_HEADER]: new Date().toISOString() };
      const response = await runControlledRequest({ ...config, headers }, signal, instance.request);
      recordServerTime?.(String(response.headers[SERVER_TIME_HEADER.toLowerCase()]));
      outcome = parseResponse(response) ?? classifyUnreadableResponse(response);
    } catch (error) {
      outcome = convertToApiError(error);
    }
    if (signal?.aborted || config.signal?.aborted) throw new ApiError('cancelled', 'cancelled');
    onRequestSettled?.(outcome instanceof ApiError ? outcome : null, config);
    if (outcome instanceof ApiError) throw outcome;
    return outcome;
  }

  const requestJson: HttpClient['requestJson'] = (schema, config) =>
    sendRequest(config, ({ data }) => getTolerantSchema(schema).safeParse(data).data);

  return {
    requestJson,
    getJson: (schema, url, params, signal) => requestJson(schema, { url, params, signal }),
    postJson: (schema, url, data) =>
      requestJson(schema, { method: 'POST', url, data, stallTimeoutMs: DEFAULT_TIMEOUT_MS }),
    requestBytes: (mimeType, config) =>
      sendRequest({ ...config, responseType: 'arraybuffer' }, (response) =>
        hasContentType(response, mimeType) ? new Uint8Array(response.data) : undefined,
      ),
  };
}
