import { parseArgs } from 'node:util';
import { readDatabasePosition } from '../../server/src/database/epoch';
import { startJobs } from '../../server/src/jobs/start-jobs';
import { startAppServer } from './app-server';
import { startBackend, type Backend } from './backend';
import { prepareDatabase } from './development-database';
import { assertPortFree, LOOPBACK_ADDRESS } from './ports';
import { runScript } from '../../scripts/run-script';
import { readDevSettings } from './settings';

/** The handlers stay, because npm and tsx each relay the terminal's signal again. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
}

function printAddresses(backend: Backend, appPort?: number): void {
  const lines = [
    appPort && `  App                http://localhost:${appPort}`,
    appPort && `  Second phone       http://${LOOPBACK_ADDRESS}:${appPort}`,
    `  API                ${backend.url} (documentation at /docs)`,
    `  Identity provider  ${backend.config.OIDC_ISSUER}`,
  ];
  console.log(`\nConstancia is running. Ctrl-C stops it.\n\n${lines.filter(Boolean).join('\n')}\n`);
}

async function serveApp(
  backend: Backend,
  appPort: number,
  stopSignal: Promise<unknown>,
): Promise<void> {
  console.log('Bundling the app. The first time takes about a minute…');
  const { epoch } = await readDatabasePosition(backend.database);
  const { ready, failure, stop } = startAppServer(appPort, backend.url, epoch);
  const serving = ready.then(() => printAddresses(backend, appPort)).then(() => failure);
  await Promise.race([stopSignal, failure, serving]).finally(stop);
}

await runScript(async () => {
  const isApiOnly = parseArgs({ options: { 'api-only': { type: 'boolean' } } }).values['api-only'];
  const settings = readDevSettings(process.env);
  await assertPortFree(settings.apiPort, 'the API', 'PORT');
  await assertPortFree(settings.identityPort, 'the identity provider (PORT + 1)', 'PORT');
  if (!isApiOnly) await assertPortFree(settings.appPort, 'the app', 'APP_PORT');
  await prepareDatabase(settings);

  const backend = await startBackend({ ...settings, environment: process.env });
  const jobs = startJobs(backend);
  const stopSignal = waitForStopSignal();
  try {
    if (isApiOnly) printAddresses(backend);
    else await serveApp(backend, settings.appPort, stopSignal);
    await stopSignal;
  } finally {
    await jobs.stop();
    await backend.stop();
  }
});
