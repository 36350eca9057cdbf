import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { createRoutes } from './routes';
import { createServerState, type ServerSeed, type ServerState } from './server-state';

export interface InMemoryServer {
  url: string;
  /** Tests read and change it directly, `failureMode` included. */
  state: ServerState;
  stop(): Promise<void>;
}

/** Starts a stand-in for the API on a free loopback port. It has no push stream. */
export async function startInMemoryServer(seed: ServerSeed): Promise<InMemoryServer> {
  const state = createServerState(seed);
  const handleRequest = getRequestListener(createRoutes(state).fetch);
  const server = createServer((request, response) => {
    if (state.failureMode === 'offline') response.destroy();
    else void handleRequest(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    state,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
