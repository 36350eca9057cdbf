import type { StoreApi } from 'zustand/vanilla';
import type { ApiError } from '../api/apiError';
import type { RequestConfig } from '../api/requestControl';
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

  /**
   * Only a request with no response at all starts an outage, and never that of a file. Any other
   * failure can be specific to one item, which each later success would then send again.
   */
  recordRequest(error: ApiError | null, { data }: RequestConfig): void {
    if (error && data instanceof FormData) return;
    const hasResponse = error?.kind !== 'network';
    this.publishOnlineState(hasResponse);
    if (hasResponse) this.isDisconnected = false;
    if (error?.status === null) this.recordOutage();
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
