import type { AxiosRequestConfig } from 'axios';

export interface RequestConfig extends AxiosRequestConfig {
  signal?: AbortSignal;
  /** Replaces `timeout`: the request fails only after this long without a byte sent or received. */
  stallTimeoutMs?: number;
}

/** Runs `sendRequest` with a configuration that also obeys `clientSignal` and `stallTimeoutMs`. */
export async function runControlledRequest<Response>(
  { stallTimeoutMs, signal, ...config }: RequestConfig,
  clientSignal: AbortSignal | undefined,
  sendRequest: (config: AxiosRequestConfig) => Promise<Response>,
): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const sources = [signal, clientSignal];
  for (const source of sources) {
    if (source?.aborted) abortRequest();
    source?.addEventListener('abort', abortRequest);
  }

  let stallTimer = stallTimeoutMs ? setTimeout(abortRequest, stallTimeoutMs) : undefined;
  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    stallTimer &&= setTimeout(abortRequest, stallTimeoutMs);
  }

  try {
    return await sendRequest({
      ...config,
      signal: controller.signal,
      ...(stallTimer && {
        timeout: 0,
        onUploadProgress: restartStallTimer,
        onDownloadProgress: restartStallTimer,
      }),
    });
  } finally {
    clearTimeout(stallTimer);
    stallTimer = undefined;
    for (const source of sources) source?.removeEventListener('abort', abortRequest);
  }
}
