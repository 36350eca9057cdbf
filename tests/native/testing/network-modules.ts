import { SharedObject } from './expo-objects';
import { BUNDLED_API_URL } from './native-export';
import type { Runtime } from './runtime';

/** Sends a request for the bundled address to the test's server. Any other address is a fault. */
async function fetchFromServer({ phone, signal }: Runtime, url: string, options: RequestInit) {
  const isApiUrl = url.startsWith(`${BUNDLED_API_URL}/`);
  if (!isApiUrl) phone.recordFault(`Request to another host: url=${url}`);
  if (!isApiUrl || !phone.isOnline) throw new Error(`Unable to resolve host: url=${url}`);
  return fetch(url.replace(BUNDLED_API_URL, phone.serverUrl), {
    ...options,
    redirect: 'error',
    signal: AbortSignal.any([signal, options.signal!]),
  });
}

function buildFormData({ phone }: Runtime, parts) {
  const formData = new FormData();
  for (const { fieldName, string, uri, name, type } of parts) {
    if (uri === undefined) {
      formData.append(fieldName, string);
      continue;
    }
    const content = phone.fileByUri.get(uri);
    if (!content || !type) throw new Error(`Invalid file part: uri=${uri}, type=${type}`);
    formData.append(fieldName, new Blob([content], { type }), name);
  }
  return formData;
}

/** React Native's `Networking`, which serves XMLHttpRequest. */
export function createNetworkingModule(runtime: Runtime) {
  const controllerByRequestId = new Map<number, AbortController>();

  async function sendRequest(requestId: number, { method, url, headers, data, responseType }) {
    const controller = new AbortController();
    controllerByRequestId.set(requestId, controller);
    const emitEvent = (name: string, ...values: unknown[]) =>
      runtime.emitDeviceEvent(name, [requestId, ...values]);
    try {
      const requestHeaders = new Headers(headers);
      // The native side replaces the header with one that names its boundary.
      if (data.formData) requestHeaders.delete('Content-Type');
      const body = data.formData ? buildFormData(runtime, data.formData) : data.string;
      const response = await fetchFromServer(runtime, url, {
        method,
        headers: requestHeaders,
        body,
        signal: controller.signal,
      });
      const content = Buffer.from(await response.arrayBuffer());
      emitEvent(
        'didReceiveNetworkResponse',
        response.status,
        Object.fromEntries(response.headers),
        url,
      );
      emitEvent(
        'didReceiveNetworkData',
        content.toString(responseType === 'base64' ? 'base64' : 'utf8'),
      );
      emitEvent('didCompleteNetworkResponse', null);
    } catch (error) {
      setImmediate(emitEvent, 'didCompleteNetworkResponse', error.message, false);
    }
  }

  const sendRequestByPlatform = {
    android(method, url, requestId, headers, data, responseType) {
      void runtime.trackCall(sendRequest(requestId, { method, url, headers, data, responseType }));
    },
    ios(request, reportRequestId) {
      const requestId = controllerByRequestId.size + 1;
      reportRequestId(requestId);
      void runtime.trackCall(sendRequest(requestId, request));
    },
  };
  return {
    sendRequest: sendRequestByPlatform[runtime.phone.platformName],
    abortRequest: (requestId: number) => controllerByRequestId.get(requestId)?.abort(),
  };
}

/** The native half of `expo/fetch`, which carries the push stream. */
export function createFetchModule(runtime: Runtime) {
  class NativeResponse extends SharedObject {
    source: Response;

    get status() {
      return this.source.status;
    }

    get _rawHeaders() {
      return [...this.source.headers];
    }

    async startStreaming() {
      const emitEvent = (name: string, value?: unknown) =>
        runtime.invokeCallback(() => this.emit(name, value));
      const target = new WritableStream({
        write: (chunk) =>
          emitEvent('didReceiveResponseData', runtime.global.Uint8Array.from(chunk)),
      });
      this.source.body!.pipeTo(target).then(
        () => emitEvent('didComplete'),
        (error) => emitEvent('didFailWithError', error.message),
      );
      return null;
    }

    cancelStreaming() {}
  }

  class NativeRequest extends SharedObject {
    controller = new AbortController();

    constructor(readonly response: NativeResponse) {
      super();
    }

    async start(url: string, { method, headers }, body) {
      const { signal } = this.controller;
      this.response.source = await fetchFromServer(runtime, url, { method, headers, body, signal });
    }

    cancel() {
      this.controller.abort();
    }
  }
  return { NativeRequest, NativeResponse };
}
