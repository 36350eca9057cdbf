import type { StoreApi } from 'zustand/vanilla';
import type { ApiError } from '../api/apiError';
import type { SyncStatus } from './syncStatus';

/** Combines the device's connectivity report, which can be wrong, with the results of requests. */
export class Reachability {
  /** True from the device's offline report until a reconnection or a response from the API. */
  isDisconnected = false;
  private hasOutage = false;
  private recoveryHandler: (() => void) | null = null;

  constructor(private readonly syncStatus: StoreApi<SyncStatus>) {}

  /** `handler` is called for the first successful request after an outage. */
  onRecovery(handler: () => void): void {
    this.recoveryHandler = handler;
  }

  recordConnectivity(isConnected: boolean): void {
    this.isDisconnected = !isConnected;
    this.hasOutage = !isConnected;
    this.publishOnlineState(isConnected);
  }

  /** A 5xx alone is no outage: one item can fail while the server accepts every other request. */
  recordRequest(error: ApiError | null): void {
    const hasResponse = error?.kind !== 'network';
    this.publishOnlineState(hasResponse);
    if (hasResponse) this.isDisconnected = false;
    else this.recordOutage();
    if (error || !this.hasOutage) return;
    this.hasOutage = false;
    this.recoveryHandler?.();
  }

  recordOutage(): void {
    this.hasOutage = true;
  }

  private publishOnlineState(isOnline: boolean): void {
    if (this.syncStatus.getState().isOnline !== isOnline) this.syncStatus.setState({ isOnline });
  }
}
