import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { basename, join } from 'node:path';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { LOOPBACK_ADDRESS } from '../../dev/scripts/ports';
import { DATA_DIRECTORY, DEV_DIRECTORY } from '../../dev/scripts/settings';
import { SIGN_IN_REDIRECT_PATH } from '../../dev/signInRedirect';
import { runExpo } from '../../scripts/expo-cli';

const EXPORT_DIRECTORY = join(DATA_DIRECTORY, 'web-export');
const HASH_PATH = join(EXPORT_DIRECTORY, 'sources.sha256');
const SOURCE_PATHS = [
  'App.tsx',
  'assets',
  'babel.config.js',
  'dev',
  'package-lock.json',
  'packages',
  'src',
];
const UNBUNDLED_NAME =
  /^(\..*|node_modules|testing|scripts|identity-provider|in-memory-server|.*\.test\.tsx?)$/;

function listSourceFiles(path: string): string[] {
  if (UNBUNDLED_NAME.test(basename(path))) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) => listSourceFiles(join(path, name)));
}

function computeSourceHash() {
  const hash = createHash('sha256');
  for (const filePath of SOURCE_PATHS.flatMap((path) =>
    listSourceFiles(join(DEV_DIRECTORY, '..', path)),
  )) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Exports the dev entry point for the web, unless the last export has the same sources. */
export async function ensureWebExport() {
  const sourceHash = computeSourceHash();
  if (existsSync(HASH_PATH) && readFileSync(HASH_PATH, 'utf8') === sourceHash) return;
  console.log('Exporting the app for the web…');
  await runExpo(DEV_DIRECTORY, [
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    EXPORT_DIRECTORY,
  ]);
  writeFileSync(HASH_PATH, sourceHash);
}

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
