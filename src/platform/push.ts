import type { PushMessage } from '@constancia/domain';

export interface PushChannel {
  /** Resolves once connected, and rejects when the first attempt fails. */
  register(): Promise<void>;
  /** Returns the function that removes the handler. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  unregister(): Promise<void>;
}

export interface PushChannelOptions {
  token: string;
  deviceId: string;
  appVersion: string;
  /** Messages sent while disconnected are not replayed: catch up on each `true`. */
  onConnectionChange(isConnected: boolean): void;
  onUnauthorized(): void;
}
