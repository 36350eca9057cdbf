import { once } from 'node:events';
import { createServer, request as sendRequest, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { PROBLEM_STATUSES, type ProblemCode } from '@constancia/domain';

export interface ProxyRequest {
  /** The method and the path without its query, such as `POST /deliveries`. */
  route: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface ProxyResponse {
  status: number;
  headers: IncomingHttpHeaders;
  body: Buffer | string | Readable;
}

/** Returning null, or rejecting, drops the connection. */
export type Interceptor = (
  request: ProxyRequest,
  forwardRequest: () => Promise<ProxyResponse>,
) => ProxyResponse | null | Promise<ProxyResponse | null>;

export const forwardUnchanged: Interceptor = (_request, forwardRequest) => forwardRequest();
export const dropRequest: Interceptor = () => null;
export const dropResponse: Interceptor = async (_request, forwardRequest) => {
  await forwardRequest();
  return null;
};
export const duplicateRequest: Interceptor = async (_request, forwardRequest) =>
  (await Promise.all([forwardRequest(), forwardRequest()]))[1];

export function respondWithProblem(code: ProblemCode): Interceptor {
  const status = PROBLEM_STATUSES[code];
  return () => ({
    status,
    headers: { 'content-type': 'application/problem+json' },
    body: JSON.stringify({ type: 'about:blank', title: code, status, code, detail: code }),
  });
}

export function interceptRoute(route: string, interceptor: Interceptor): Interceptor {
  return (request, forwardRequest) =>
    request.route === route ? interceptor(request, forwardRequest) : forwardRequest();
}

/** Starts the network between one phone and a server on this machine. */
export async function startFaultProxy(getServerUrl: () => string) {
  const server = createServer(async (incoming, outgoing) => {
    const { method, url = '', headers } = incoming;
    async function forwardRequest(body: Buffer): Promise<ProxyResponse> {
      const upstream = sendRequest(`${getServerUrl()}${url}`, { method, headers }).end(body);
      upstream.on('error', () => outgoing.destroy());
      const [response] = await once(upstream, 'response');
      const isStream = response.headers['content-type']?.startsWith('text/event-stream');
      if (isStream) outgoing.once('close', () => response.destroy());
      return {
        status: response.statusCode,
        headers: response.headers,
        body: isStream ? response : Buffer.concat(await response.toArray()),
      };
    }

    try {
      const body = Buffer.concat(await incoming.toArray());
      const request = { route: `${method} ${url.split('?')[0]}`, headers, body };
      proxy.requestedRoutes.push(request.route);
      const intercept = proxy.isOffline ? dropRequest : proxy.interceptor;
      const response = await intercept(request, () => forwardRequest(body));
      if (!response) return outgoing.destroy();
      outgoing.writeHead(response.status, response.headers);
      if (response.body instanceof Readable) await pipeline(response.body, outgoing);
      else outgoing.end(response.body);
    } catch {
      outgoing.destroy();
    }
  });
  // Closing an idle connection could reset a request that a test expects to succeed.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxy = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    interceptor: forwardUnchanged,
    isOffline: false,
    requestedRoutes: [] as string[],
    countRequests: (route: string): number =>
      proxy.requestedRoutes.filter((requested) => requested === route).length,
    dropConnections: () => server.closeAllConnections(),
    stop: () => server.close().closeAllConnections(),
  };
  return proxy;
}
