import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { createHttpBrowser } from '../../dev/identity-provider/testing/http-browser';
import { buildServer } from '../../scripts/build-server';
import { createFeedReader } from '../../server/src/integration/testing/feed-reader';
import { createApiClient } from '../../server/src/testing/api-client';
import {
  createDeliveryRequest,
  createEvidenceForm,
  createJpegFixture,
} from '../../server/src/testing/requests';
import { startServerProcess } from '../../server/src/testing/server-process';
import {
  createSignInAttempt,
  startTestIdentityProvider,
} from '../integration/testing/sign-in-environment';
import { createDatabaseUrl, createTemporaryDirectory, runProgram } from './testing/operator';

const DOCUMENTED_COURIER = { id: 'aquispe', name: 'Ana Quispe', role: 'courier' } as const;
const PHOTO_PATH = 'door.jpg';

async function signInAsCourier(serverUrl: string) {
  const { authorizePath, codeVerifier } = createSignInAttempt();
  const { followRedirect, chooseAccount } = createHttpBrowser();
  const providerUrl = await followRedirect(serverUrl + authorizePath);
  const { search } = new URL(await chooseAccount(providerUrl, DOCUMENTED_COURIER.id));
  const appUrl = new URL(await followRedirect(`${serverUrl}/auth/callback${search}`));
  const request = { code: appUrl.searchParams.get('code'), codeVerifier };
  const { body } = await createApiClient(serverUrl).post('/auth/session', request);
  return createApiClient(serverUrl, body.token);
}

it('runs outside the checkout, from an empty database to a delivery in the feed', async () => {
  const directory = await createTemporaryDirectory();
  const provider = await startTestIdentityProvider([DOCUMENTED_COURIER]);
  onTestFinished(() => provider.close());
  const settings = {
    DATABASE_URL: await createDatabaseUrl({ migrate: false }),
    OIDC_ISSUER: provider.issuer,
  };
  async function runScript(script: string, environment = {}) {
    const result = await runProgram(
      ['bash', '-euc', script],
      { ...settings, ...environment },
      directory,
    );
    expect(result.exitCode, result.stdout + result.stderr).toBe(0);
    return result.stdout.trim();
  }
  const startBuiltServer = () => startServerProcess(settings, join(directory, 'bin/main.js'));
  const examples = (await readFile('tests/operations/fixtures/integration-1.0.2.md', 'utf8')).match(
    /(?<=```sh\n)[^`]+/g,
  );
  const joinExamples = (isWrite: boolean) =>
    examples.filter((example) => example.includes('-X PUT') === isWrite).join('\n');

  await buildServer(directory);
  await runScript('npm ci --prefer-offline --no-audit --prefix .', process.env);
  await expect(startBuiltServer()).rejects.toThrow('Run migrate first');
  await runScript('node bin/cli.js migrate');
  const API_KEY = await runScript('node bin/cli.js create-api-key billing');
  const server = await startBuiltServer();
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  const exampleVariables = { API_KEY, API_URL: server.url, PHOTO_PATH };
  await runScript(joinExamples(true), exampleVariables);

  const courierApi = await signInAsCourier(server.url);
  const [order] = (await courierApi.get('/orders')).body.items;
  const delivery = createDeliveryRequest(order, { photoPaths: [PHOTO_PATH] });
  const photo = await createJpegFixture();
  await courierApi.post('/deliveries', delivery);
  await courierApi.post('/photos', createEvidenceForm(PHOTO_PATH, photo));

  const integrationApi = createApiClient(server.url, API_KEY);
  const reader = createFeedReader(integrationApi);
  expect(await reader.waitForEvent(({ type }) => type === 'delivery')).toMatchObject({
    orderId: 'o-5001',
    data: { id: delivery.id, courierId: 'aquispe', outcomeState: 'applied', outOfZone: false },
  });
  await runScript(joinExamples(false), {
    ...exampleVariables,
    CURSOR: reader.cursor,
    DELIVERY_ID: delivery.id,
  });
  expect(await readFile(join(directory, 'photo.jpg'))).toEqual(photo);
  expect(await runScript('pdftotext constancia.pdf -')).toContain('S001-0005001');
  expect((await integrationApi.get('/docs/swagger-ui-bundle.js')).status).toBe(200);

  await runScript(
    'node bin/cli.js revoke-api-key billing; node bin/cli.js revoke-sessions aquispe',
  );
  expect((await integrationApi.get('/integration/events')).status).toBe(401);
  expect((await courierApi.get('/me')).status).toBe(401);
  expect(await server.readLog()).not.toContain(API_KEY);
  expect(await server.stop('SIGTERM')).toBe(0);
});
