import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { computeCertificateReference } from '../../server/src/certificate/certificate-reference';
import { createApiKeyFixture, createSessionFixture } from '../../server/src/testing/fixtures';
import {
  createDeliveryRequest,
  createEvidenceForm,
  createJpegFixture,
} from '../../server/src/testing/requests';
import { SUITE_TIME } from '../../server/src/testing/suite-server';
import { startTestServer } from '../../server/src/testing/test-server';
import { createTemporaryDirectory, runProgram } from './testing/operator';

const DELIVERY_ID = 'delivery-1';
const PHOTO_PATH = 'door.jpg';
/** A shell block, and the JSON block that shows part of its output, if one follows. */
const EXAMPLE_PATTERN = /```sh\n([^`]+)```(?:\s+```json\n([^`]+)```)?/g;

it.each([
  ['docs/integration.md', ['constancia.pdf', 'orders.csv', 'photo.jpg', 'proof.zip']],
  ['tests/operations/fixtures/integration-1.0.2.md', ['constancia.pdf', 'photo.jpg']],
])('runs every example of %s in order', async (path, expectedFileNames) => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  server.setTime(SUITE_TIME);
  const { token, api } = await createApiKeyFixture(server);
  const directory = await createTemporaryDirectory();
  const photo = await createJpegFixture();
  const variables = {
    API_URL: server.url,
    API_KEY: token,
    CURSOR: (await api.get('/integration/events')).body.nextCursor,
    DELIVERY_ID,
    PHOTO_PATH,
    REFERENCE: computeCertificateReference(DELIVERY_ID),
  };

  async function deliverOnceLoaded() {
    const { body: order } = await api.get('/orders/o-5001');
    if (order.status !== 'pending') return;
    const courier = await createSessionFixture(server, order.courierId);
    await courier.api.post(
      '/deliveries',
      createDeliveryRequest(order, { id: DELIVERY_ID, photoPaths: [PHOTO_PATH] }),
    );
    await courier.api.post('/photos', createEvidenceForm(PHOTO_PATH, photo));
  }

  const examples = [...(await readFile(path, 'utf8')).matchAll(EXAMPLE_PATTERN)];
  const [, functionDefinition = ''] =
    examples.find(([, script]) => script.startsWith('api()')) ?? [];
  for (const [, script, expectedJson] of examples) {
    const { exitCode, stdout, stderr } = await runProgram(
      ['bash', '-euc', functionDefinition + script],
      variables,
      directory,
    );
    expect(exitCode, script + stdout + stderr).toBe(0);
    if (expectedJson) expect(JSON.parse(stdout)).toMatchObject(JSON.parse(expectedJson));
    await deliverOnceLoaded();
  }

  expect(await readdir(directory)).toEqual(expectedFileNames);
  expect(await readFile(join(directory, 'photo.jpg'))).toEqual(photo);
});
