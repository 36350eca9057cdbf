import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { LOOPBACK_ADDRESS } from '../../dev/scripts/ports';
import { DATA_DIRECTORY, DEV_DIRECTORY } from '../../dev/scripts/settings';
import { SIGN_IN_REDIRECT_PATH } from '../../dev/signInRedirect';
import { runExpo } from '../../scripts/expo-cli';
import { ensureExport } from './cached-export';

const EXPORT_DIRECTORY = join(DATA_DIRECTORY, 'web-export');

/** Exports the dev entry point for the web, unless the last export has the same sources. */
export const ensureWebExport = () =>
  ensureExport(EXPORT_DIRECTORY, ['dev'], () =>
    runExpo(DEV_DIRECTORY, [
      'export',
      '--platform',
      'web',
      '--no-minify',
      '--output-dir',
      EXPORT_DIRECTORY,
    ]),
  );

/** Serves the export on a free port, connected to the API at `apiUrl`. */
export async function serveWebExport(apiUrl: string) {
  const html = readFileSync(join(EXPORT_DIRECTORY, 'index.html'), 'utf8').replace(
    '</head>',
    `<meta name="api-url" content="${apiUrl}"></head>`,
  );
  const app = new Hono()
    .on('GET', ['/', SIGN_IN_REDIRECT_PATH], (context) => context.html(html))
    .use(
      async (context, next) => {
        context.header('Cache-Control', 'max-age=3600');
        await next();
      },
      serveStatic({ root: EXPORT_DIRECTORY }),
    );
  const server = serve({ fetch: app.fetch, hostname: LOOPBACK_ADDRESS, port: 0 }) as Server;
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    stop: () => server.close().closeAllConnections(),
  };
}
