import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  CONNECT_TIMEOUT_MS,
  createStreamPushChannel,
  HEARTBEAT_TIMEOUT_MS,
  MAX_RECONNECT_DELAY_MS,
} from './streamPushChannel';

const NOTIFICATION_MESSAGE = {
  type: 'notification',
  notification: {
    id: 'n1',
    type: 'alert',
    orderId: null,
    title: 'Alerta',
    body: 'Mañana',
    content: { event: 'operational_alert', senderName: 'Sofía', message: 'Mañana' },
    receivedAt: '2027-01-07T15:00:00.000Z',
    read: false,
  },
};

function createChannel() {
  const streams: ReadableStreamDefaultController[] = [];
  const fetchStream = vi.fn(async (_url, { signal }) => {
    const body = new ReadableStream({
      start(controller) {
        streams.push(controller);
        signal.addEventListener('abort', () => controller.error(signal.reason));
      },
    });
    return new Response(body, { headers: { 'Content-Type': 'text/event-stream' } });
  });
  const connectionStates = [];
  const messages = [];
  const onUnauthorized = vi.fn();
  const channel = createStreamPushChannel(fetchStream, 'https://api.invalid', {
    token: 'secret',
    deviceId: 'device-1',
    appVersion: '2.0.0',
    onConnectionChange: (isConnected) => connectionStates.push(isConnected),
    onUnauthorized,
  });
  channel.onMessage((message) => messages.push(message));
  return { channel, fetchStream, streams, connectionStates, messages, onUnauthorized };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('createStreamPushChannel', () => {
  it('parses messages split at any byte, and skips unknown ones', async () => {
    const { channel, streams, messages, fetchStream } = createChannel();
    await channel.register();
    const text = `: ping\n\ndata: {"type":"future"}\n\ndata: <\n\ndata: ${JSON.stringify(NOTIFICATION_MESSAGE)}\n\n`;
    for (const byte of Buffer.from(text)) streams[0].enqueue(Uint8Array.of(byte));
    await vi.advanceTimersByTimeAsync(0);

    expect(messages).toEqual([NOTIFICATION_MESSAGE]);
    expect(fetchStream.mock.calls).toMatchObject([
      [
        'https://api.invalid/notifications/stream',
        { headers: { Authorization: 'Bearer secret', 'X-App-Version': '2.0.0' } },
      ],
    ]);
  });

  it('stays connected on heartbeats, and reconnects when they stop', async () => {
    const { channel, streams, connectionStates } = createChannel();
    await channel.register();
    await vi.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS - 1);
    streams[0].enqueue(Buffer.from(': ping\n\n'));
    await vi.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS - 1);
    expect(connectionStates).toEqual([true]);

    await vi.advanceTimersByTimeAsync(1001);
    expect(connectionStates).toEqual([true, false, true]);
  });

  it('backs off during an outage, and reconnects soon after it', async () => {
    const { channel, streams, fetchStream, connectionStates } = createChannel();
    await channel.register();
    await fetchStream.withImplementation(
      () => Promise.reject(new TypeError('Network request failed')),
      async () => {
        streams[0].close();
        await vi.advanceTimersByTimeAsync(10 * 60_000);
      },
    );
    expect(fetchStream.mock.calls.length).toBeLessThan(70);

    await vi.advanceTimersByTimeAsync(MAX_RECONNECT_DELAY_MS);
    expect(connectionStates).toEqual([true, false, true]);
  });

  it.each([
    ['a captive portal', async () => new Response('<html></html>')],
    ["a captive portal's 401", async () => new Response('<html></html>', { status: 401 })],
    ['a 503', async () => new Response('', { status: 503 })],
    [
      'no response',
      (_url, { signal }) => new Promise((_resolve, reject) => (signal.onabort = reject)),
    ],
  ])('rejects the registration after %s, and can register again', async (_, respond) => {
    const { channel, fetchStream, connectionStates, onUnauthorized } = createChannel();
    fetchStream.mockImplementationOnce(respond);
    const rejection = expect(channel.register()).rejects.toThrow('did not open');
    await vi.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);
    await rejection;
    expect(vi.getTimerCount()).toBe(0);
    expect(onUnauthorized).not.toHaveBeenCalled();

    await channel.register();
    expect(connectionStates).toEqual([true]);
  });

  it('reports a 401 once and stops', async () => {
    const { channel, streams, fetchStream, onUnauthorized } = createChannel();
    await channel.register();
    fetchStream.mockResolvedValue(
      new Response('{}', { status: 401, headers: { 'Content-Type': 'application/problem+json' } }),
    );
    streams[0].close();
    await vi.advanceTimersByTimeAsync(10 * 60_000);
    expect(onUnauthorized).toHaveBeenCalledOnce();
    expect(fetchStream).toHaveBeenCalledTimes(2);
  });

  it('does not reconnect after unregister', async () => {
    const { channel, fetchStream, connectionStates } = createChannel();
    await Promise.all([channel.register(), channel.register()]);
    await channel.unregister();
    await vi.advanceTimersByTimeAsync(10 * 60_000);
    expect(fetchStream).toHaveBeenCalledOnce();
    expect(connectionStates).toEqual([true, false]);
  });
});
