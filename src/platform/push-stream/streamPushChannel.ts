import {
  APP_VERSION_HEADER,
  DEVICE_ID_HEADER,
  PUSH_HEARTBEAT_INTERVAL_MS,
  pushMessageSchema,
  type PushMessage,
} from '@constancia/domain';
import { createParser } from 'eventsource-parser';
import type { PushChannel, PushChannelOptions } from '../push';

export const CONNECT_TIMEOUT_MS = 10_000;
export const HEARTBEAT_TIMEOUT_MS = 2 * PUSH_HEARTBEAT_INTERVAL_MS + 5000;
const MIN_RECONNECT_DELAY_MS = 1000;
export const MAX_RECONNECT_DELAY_MS = 20_000;

/** The part of `fetch` that browsers, Node and `expo/fetch` have in common. */
export type StreamingFetch = (
  url: string,
  init: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<Pick<Response, 'status' | 'headers' | 'body'>>;

/** Returns undefined for a message that this version of the app does not know. */
function parseMessage(data: string): PushMessage | undefined {
  try {
    return pushMessageSchema.parse(JSON.parse(data));
  } catch {
    return undefined;
  }
}

/** The jitter spreads the reconnections of every phone after a server restart. */
function computeReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** failureCount);
  return delayMs * (0.5 + Math.random() / 2);
}

/** A `PushChannel` over Server-Sent Events. Once registered, it reconnects until unregistered. */
export function createStreamPushChannel(
  fetchStream: StreamingFetch,
  apiBaseUrl: string,
  options: PushChannelOptions,
): PushChannel {
  const handlers = new Set<(message: PushMessage) => void>();
  let registration: Promise<void> | null = null;
  let currentConnection: AbortController | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isConnected = false;

  function setConnected(value: boolean): void {
    if (isConnected === value) return;
    isConnected = value;
    options.onConnectionChange(value);
  }

  function closeChannel(): void {
    clearTimeout(reconnectTimer);
    currentConnection?.abort();
    currentConnection = null;
    registration = null;
    setConnected(false);
  }

  /** Resolves or rejects when the stream ends. */
  async function readStream(connection: AbortController, onOpen: () => void): Promise<void> {
    let timeout = setTimeout(() => connection.abort(), CONNECT_TIMEOUT_MS);
    try {
      const { status, headers, body } = await fetchStream(`${apiBaseUrl}/notifications/stream`, {
        headers: {
          Accept: 'text/event-stream',
          Authorization: `Bearer ${options.token}`,
          [DEVICE_ID_HEADER]: options.deviceId,
          [APP_VERSION_HEADER]: options.appVersion,
        },
        signal: connection.signal,
      });
      if (connection.signal.aborted) return;
      const contentType = headers.get('Content-Type');
      // A captive portal also answers 401, with a page.
      if (status === 401 && contentType?.startsWith('application/problem+json')) {
        closeChannel();
        options.onUnauthorized();
      }
      if (status !== 200 || !body || !contentType?.startsWith('text/event-stream')) {
        throw new Error(`Expected an event stream: status=${status}, contentType=${contentType}`);
      }
      onOpen();

      const parser = createParser({
        onEvent({ data }) {
          const message = parseMessage(data);
          if (message) for (const handler of handlers) handler(message);
        },
      });
      const reader = body.getReader();
      const decoder = new TextDecoder();
      for (;;) {
        clearTimeout(timeout);
        timeout = setTimeout(() => connection.abort(), HEARTBEAT_TIMEOUT_MS);
        const { done, value } = await reader.read();
        if (done || connection.signal.aborted) return;
        parser.feed(decoder.decode(value, { stream: true }));
      }
    } finally {
      clearTimeout(timeout);
      connection.abort();
    }
  }

  /** Resolves when the stream opens, and rejects when it ends before that. */
  function openConnection(isFirstAttempt: boolean): Promise<void> {
    const connection = new AbortController();
    currentConnection = connection;
    return new Promise((resolve, reject) => {
      let openedAtMs: number | null = null;
      const handleOpen = (): void => {
        openedAtMs = Date.now();
        setConnected(true);
        resolve();
      };
      const handleEnd = (cause?: unknown): void => {
        reject(new Error('The push stream did not open', { cause }));
        if (currentConnection !== connection) return;
        if (isFirstAttempt && openedAtMs === null) return closeChannel();
        setConnected(false);
        // A proxy that closes each stream at once must not cause a reconnection every second.
        const wasStable = Date.now() - (openedAtMs ?? Infinity) >= MAX_RECONNECT_DELAY_MS;
        failureCount = wasStable || isFirstAttempt ? 0 : failureCount + 1;
        reconnectTimer = setTimeout(
          () => openConnection(false).catch(() => undefined),
          computeReconnectDelayMs(failureCount),
        );
      };
      readStream(connection, handleOpen).then(handleEnd, handleEnd);
    });
  }

  return {
    register: () => (registration ??= openConnection(true)),
    onMessage(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
    unregister: async () => closeChannel(),
  };
}
