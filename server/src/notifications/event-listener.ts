import pg from 'pg';
import type { Logger } from 'pino';
import { EVENT_CHANNEL, type ServerEvent } from './events';

export const LISTENER_APPLICATION_NAME = 'constancia_listener';
const RECONNECT_DELAY_MS = 1000;
const PROBE_INTERVAL_MS = 30_000;
const RESPONSE_TIMEOUT_MS = 10_000;

interface EventListenerOptions {
  databaseUrl: string;
  logger: Logger;
  onEvent(event: ServerEvent): void;
  /** Events published before this call were not received. */
  onListening(): void;
}

/** Keeps one LISTEN connection open. Resolves after the first attempt, to the function that stops it. */
export async function startEventListener(
  options: EventListenerOptions,
): Promise<() => Promise<void>> {
  let currentClient: pg.Client | null = null;
  let reconnectTimer: NodeJS.Timeout | undefined;

  function handleFailure(client: pg.Client, error: Error): void {
    if (client !== currentClient) return;
    options.logger.warn({ reason: error.message }, 'LISTEN connection lost');
    currentClient = null;
    void client.end();
    reconnectTimer = setTimeout(() => void connectClient(), RECONNECT_DELAY_MS);
  }

  async function connectClient(): Promise<void> {
    const client = new pg.Client({
      connectionString: options.databaseUrl,
      application_name: LISTENER_APPLICATION_NAME,
      connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
    });
    currentClient = client;
    client.on('error', (error) => handleFailure(client, error));
    client.on('notification', ({ payload }) => {
      if (payload) options.onEvent(JSON.parse(payload) as ServerEvent);
    });
    try {
      await client.connect();
      await client.query(`listen ${EVENT_CHANNEL}`);
      options.onListening();
    } catch (error) {
      handleFailure(client, error as Error);
    }
  }

  // A connection that a firewall dropped reports nothing until it is written to.
  const probeTimer = setInterval(() => {
    const client = currentClient;
    client?.query('select 1').catch((error: Error) => handleFailure(client, error));
  }, PROBE_INTERVAL_MS);

  await connectClient();
  return async () => {
    clearInterval(probeTimer);
    clearTimeout(reconnectTimer);
    const client = currentClient;
    currentClient = null;
    await client?.end();
  };
}
