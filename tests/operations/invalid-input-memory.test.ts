import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { MAX_BATCH_BODY_BYTES, MAX_EVIDENCE_BYTES } from '@constancia/domain';
import { expect, it, onTestFinished } from 'vitest';
import { DEFAULT_MAX_BODY_BYTES } from '../../server/src/http/body-limit';
import { createApiKeyFixture, generateTestId } from '../../server/src/testing/fixtures';
import {
  createDeliveryRequest,
  createEvidenceForm,
  createJpegFixture,
} from '../../server/src/testing/requests';
import { startServerProcess } from '../../server/src/testing/server-process';
import { setUpServerSuite } from '../../server/src/testing/suite-server';

const MEBIBYTE = 1024 * 1024;
const MAX_MEMORY_GROWTH_MB = 200;
const MEMORY_SAMPLE_INTERVAL_MS = 100;
const CONCURRENT_REQUEST_COUNT = 3;
const BATCH_PATH = '/integration/zones';
/** One route for each body limit that an authenticated caller has. */
const MAX_BODY_BYTES_BY_PATH = {
  '/deliveries': DEFAULT_MAX_BODY_BYTES,
  '/photos': MAX_EVIDENCE_BYTES,
  [BATCH_PATH]: MAX_BATCH_BODY_BYTES,
};

const { server, team } = setUpServerSuite({}, { time: null });

async function startApiProcess(environment = {}) {
  const apiKey = await createApiKeyFixture(server);
  // The server decodes only a file that one of the caller's visits declares.
  const [photoPath, signaturePath] = [`${generateTestId('p')}.jpg`, `${generateTestId('s')}.json`];
  const delivery = createDeliveryRequest(await team.createOrder(), {
    photoPaths: [photoPath],
    signaturePath,
  });
  await team.courier.api.post('/deliveries', delivery);
  const apiProcess = await startServerProcess({
    DATABASE_URL: server.config.DATABASE_URL,
    ...environment,
  });
  onTestFinished(async () => void (await apiProcess.stop('SIGKILL')));

  function buildOptions(path: string, headers = {}) {
    const [method, { token }] = path === BATCH_PATH ? ['PUT', apiKey] : ['POST', team.courier];
    return { method, headers: { Authorization: `Bearer ${token}`, ...headers } };
  }

  return {
    ...apiProcess,
    photoPath,
    signaturePath,
    /** Returns the response's status. */
    async sendBody(path: string, body: Blob | FormData) {
      const response = await fetch(apiProcess.url + path, { ...buildOptions(path), body });
      await response.arrayBuffer();
      return response.status;
    },
    openRequest(path: string, headers = {}) {
      const type = path === '/photos' ? 'multipart/form-data; boundary=a' : 'application/json';
      const options = buildOptions(path, { 'Content-Type': type, ...headers });
      // One side closes each of these connections mid-body, which is a socket error.
      return createRequest(apiProcess.url + path, options).on('error', () => {});
    },
  };
}

const createJsonBody = (text: string) => new Blob([text], { type: 'application/json' });
const createNestedArray = (byteCount: number) =>
  '['.repeat(byteCount / 2) + ']'.repeat(byteCount / 2);
const runConcurrently = (sendRequest, requestCount = CONCURRENT_REQUEST_COUNT) =>
  Promise.all(Array.from({ length: requestCount }, sendRequest));

async function sendOversizedBodies({ openRequest }) {
  const chunks = Array(512).fill(Buffer.alloc(MEBIBYTE, ' '));
  for (const path of Object.keys(MAX_BODY_BYTES_BY_PATH)) {
    for (const headers of [{}, { 'Content-Length': chunks.length * MEBIBYTE }]) {
      await runConcurrently(async () => {
        const request = openRequest(path, headers);
        // Yields between writes, so that the response is read before the server disconnects.
        const body = Readable.from(chunks).map((chunk) => setImmediate(chunk));
        const [response] = await once(body.pipe(request), 'response');
        request.destroy();
        expect(response.statusCode).toBe(413);
      });
    }
  }
}

async function sendNestedBodies({ sendBody, signaturePath }) {
  for (const [path, maxBodyBytes] of Object.entries(MAX_BODY_BYTES_BY_PATH)) {
    const json = createNestedArray(maxBodyBytes);
    const body =
      path === '/photos' ? createEvidenceForm(signaturePath, json) : createJsonBody(json);
    await runConcurrently(async () => expect(await sendBody(path, body)).toBeOneOf([400, 422]));
  }
}

async function sendTruncatedBodies({ openRequest, sendBody, photoPath }) {
  for (const [path, maxBodyBytes] of Object.entries(MAX_BODY_BYTES_BY_PATH)) {
    await runConcurrently(async () => {
      const request = openRequest(path, { 'Content-Length': maxBodyBytes });
      await new Promise((resolve) => request.write(Buffer.alloc(maxBodyBytes - 1, ' '), resolve));
      request.destroy();
    });
  }
  // Decoded at full size, it would take 75 MB.
  const photo = await createJpegFixture('tan', 5000, 5000);
  const form = createEvidenceForm(photoPath, photo.subarray(0, -1000));
  await runConcurrently(async () => expect(await sendBody('/photos', form)).toBe(422));
}

it.each([
  ['oversized', sendOversizedBodies],
  ['deeply nested', sendNestedBodies],
  ['truncated', sendTruncatedBodies],
])('refuses %s bodies with bounded resident memory', async (_kind, sendBodies) => {
  const apiProcess = await startApiProcess();
  const samplesMb = [apiProcess.readResidentMemoryMb()];
  const sampleMemory = () => samplesMb.push(apiProcess.readResidentMemoryMb());
  const sampleTimer = setInterval(sampleMemory, MEMORY_SAMPLE_INTERVAL_MS);

  await sendBodies(apiProcess).finally(() => clearInterval(sampleTimer));

  expect((await fetch(`${apiProcess.url}/health`)).status).toBe(200);
  sampleMemory();
  expect(Math.max(...samplesMb) - samplesMb[0]).toBeLessThan(MAX_MEMORY_GROWTH_MB);
});

it('refuses concurrent batches that would exceed its heap if all were parsed at once', async () => {
  const { sendBody } = await startApiProcess({ NODE_OPTIONS: '--max-old-space-size=200' });
  // 1 MB of text, which takes about 20 MB once parsed.
  const body = createJsonBody(JSON.stringify({ items: [Array(333_000).fill({})] }));

  await runConcurrently(async () => expect(await sendBody(BATCH_PATH, body)).toBe(422), 16);
});
