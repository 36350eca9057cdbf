import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { spawnExpo } from '../../scripts/expo-cli';
import { LOOPBACK_ADDRESS } from './ports';
import { DEV_DIRECTORY } from './settings';

const POLL_INTERVAL_MS = 250;

export interface AppServer {
  /** Resolves once the app is bundled, so that the first page load is quick. */
  ready: Promise<void>;
  /** Rejects when the bundler exits. */
  failure: Promise<never>;
  stop(): Promise<void>;
}

async function waitForBundle(appUrl: string, signal: AbortSignal): Promise<void> {
  let page: Response | null = null;
  while (!page?.ok) {
    await setTimeout(POLL_INTERVAL_MS, null, { signal });
    page = await fetch(appUrl, { signal }).catch(() => null);
  }
  const [, bundlePath = ''] = /<script src="([^"]+)"/.exec(await page.text()) ?? [];
  await (await fetch(new URL(bundlePath, appUrl), { signal })).arrayBuffer();
}

/** Serves the dev entry point through Metro. */
export function startAppServer(port: number, apiUrl: string, databaseEpoch: string): AppServer {
  const child = spawnExpo(
    DEV_DIRECTORY,
    ['start', '--web', '--localhost', '--port', String(port)],
    {
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_DATABASE_EPOCH: databaseEpoch,
      // Metro does not watch files when CI is set.
      CI: undefined,
    },
  );
  const controller = new AbortController();
  const exit = once(child, 'exit').finally(() => controller.abort());

  child.stderr.pipe(process.stderr);
  // Standard output repeats the browser's console, and names the address before it is ready.
  child.stdout.resume();

  return {
    ready: waitForBundle(`http://${LOOPBACK_ADDRESS}:${port}`, controller.signal),
    failure: exit.then(([exitCode]) => {
      throw new Error(`The app bundler stopped: exitCode=${exitCode}.`);
    }),
    async stop() {
      child.kill();
      await exit;
    },
  };
}
