import type { Connectivity } from '../../src/platform/device';
import { deviceSettings, onSettingChange } from './deviceSettings';

const isOffline = (): boolean => deviceSettings.getState().isOffline;

export const connectivity: Connectivity = {
  onConnectionChange(handler) {
    const reportState = (): void => handler(navigator.onLine && !isOffline());
    const unsubscribe = onSettingChange('isOffline', () => handler(!isOffline()));
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    // Ignores navigator.onLine at first: a computer with no network still reaches a local server.
    handler(!isOffline());
    return () => {
      unsubscribe();
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

/** A `fetch` for the push stream that fails while offline, also in the middle of a response. */
export function fetchWhileOnline(url: string, options: RequestInit): Promise<Response> {
  const networkError = new TypeError('Network request failed: isOffline=true');
  if (isOffline()) return Promise.reject(networkError);
  const controller = new AbortController();
  const unsubscribe = onSettingChange('isOffline', () => controller.abort(networkError));
  const signal = AbortSignal.any([controller.signal, options.signal ?? controller.signal]);
  signal.addEventListener('abort', unsubscribe);
  return fetch(url, { ...options, signal });
}

/** Makes each `XMLHttpRequest` end in a network error while offline, those in flight included. */
export function installOfflineSwitch(): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: Document | XMLHttpRequestBodyInit | null): void {
      const failRequest = (): void => {
        this.dispatchEvent(new ProgressEvent('error'));
        this.abort();
      };
      if (isOffline()) return queueMicrotask(failRequest);
      this.addEventListener('loadend', onSettingChange('isOffline', failRequest));
      super.send(body);
    }
  };
}
