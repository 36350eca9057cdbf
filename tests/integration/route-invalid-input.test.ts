import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { Readable } from 'node:stream';
import { DEVICE_ID_HEADER, DEVICE_TIME_HEADER } from '@constancia/domain';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { generateTestId } from '../../server/src/testing/fixtures';
import { createEvidenceForm, createIncidentRequest } from '../../server/src/testing/requests';
import {
  listAlteredCursors,
  listBoundaryValues,
  listInvalidValues,
  listRequestFields,
  replaceField,
} from './testing/invalid-values';
import { buildRequestTarget, setUpRouteSuite } from './testing/route-scenario';
import { buildValidRequest, getAllowedToken, ROUTE_TABLE, ROUTES } from './testing/route-table';

const SEED = Number(process.env.INVALID_INPUT_SEED ?? 2027);
const MEBIBYTE = 1024 * 1024;
const { environment, createScenario, sendRouteRequest, fetchOpenApiDocument } = setUpRouteSuite();

let document;
beforeAll(async () => void (document = await fetchOpenApiDocument()));

function getOperation(route: string) {
  const [method, path] = route.split(' ');
  return document.paths[path][method.toLowerCase()];
}

async function prepareRoute(route: string) {
  const scenario = await createScenario();
  const token = getAllowedToken(route, scenario);
  return {
    scenario,
    token,
    validRequest: await buildValidRequest(route, scenario),
    sendRequest: (request) => sendRouteRequest(route, request, token),
  };
}

const describeCase = (input, { text }) =>
  `input=${JSON.stringify(input).slice(0, 150)}, body=${text.slice(0, 300)}`;

function expectRefusal(response, input: unknown, expectedCause: string | RegExp) {
  const label = describeCase(input, response);
  expect.soft(response.status, label).toBeOneOf([400, 413, 415, 422]);
  expect.soft(response.text, label).toMatch(expectedCause);
  expect.soft(response.text.length, label).toBeLessThan(MEBIBYTE);
}

describe.each(ROUTES)('%s', (route) => {
  it('refuses each value that its schema rules out, and names the field', async () => {
    const { validRequest, sendRequest } = await prepareRoute(route);
    for (const field of listRequestFields(getOperation(route))) {
      for (const value of listInvalidValues(field)) {
        const response = await sendRequest(replaceField(validRequest, field.fieldPath, value));
        // A batch names a member of `items` as `item`, with its index.
        expectRefusal(response, [field.fieldPath, value], field.name.replace(/^items$/, 'item'));
      }
    }
    // Shows that the refusals came from the replaced values and consumed nothing.
    expect((await sendRequest(validRequest)).status).toBeLessThan(400);
  });

  it('answers boundary and random values without a server error', async () => {
    const { scenario, validRequest, sendRequest } = await prepareRoute(route);
    const cases = [
      ...listRequestFields(getOperation(route)).flatMap((field, index) =>
        listBoundaryValues(field, SEED + index).map((value) => [field.fieldPath, value]),
      ),
      ...['é'.repeat(500), '0000-01-01T00:00:00Z', '1900-01-01T00:00:00+23:59'].flatMap((value) =>
        [DEVICE_ID_HEADER, DEVICE_TIME_HEADER].map((name) => [['headers', name], value]),
      ),
    ];
    let request = validRequest;
    for (const [fieldPath, value] of cases) {
      const response = await sendRequest(replaceField(request, fieldPath, value));
      expect.soft(response.status, describeCase([fieldPath, value], response)).toBeLessThan(500);
      // An accepted write would turn the later cases into replays and conflicts.
      if (request.body && (response.status < 300 || response.status === 409)) {
        request = await buildValidRequest(route, {
          ...scenario,
          order: await scenario.createOrder(),
        });
      }
    }
  });
});

const hasBody = (route: string) =>
  /^(POST|PUT|PATCH)/.test(route) && ROUTE_TABLE[route].buildRequest;

describe.each(ROUTES.filter(hasBody))('%s', (route) => {
  it('refuses malformed, mislabelled and deeply nested bodies', async () => {
    const { validRequest, sendRequest } = await prepareRoute(route);
    const json = JSON.stringify(validRequest.body);
    const nestedArray = '['.repeat(50_000) + ']'.repeat(50_000);
    const jsonBodies = [
      ...['', 'null', '[]', '\0', json.slice(0, -1), nestedArray],
      ...Object.keys(validRequest.body).flatMap((key) =>
        [nestedArray, `[${'0,'.repeat(100_000)}0]`].map(
          (value) => `${json.slice(0, -1)},"${key}":${value}}`,
        ),
      ),
    ];
    const bodies = [
      ...jsonBodies.map((content) => [content, 'application/json']),
      [json, 'text/plain'],
      [json, ''],
      [json, 'multipart/form-data'],
      ['--a\r\nContent-Disposition: form-data; name="path"', 'multipart/form-data; boundary=a'],
    ];
    for (const [content, type] of bodies) {
      const response = await sendRequest({ ...validRequest, body: new Blob([content], { type }) });
      expectRefusal(response, [type, content], /"detail":"[^"]/);
    }
  });

  it('refuses a 256 MiB stream without reading it all', async () => {
    const { token, validRequest } = await prepareRoute(route);
    const { method, url } = buildRequestTarget(route, validRequest);
    const request = createRequest(environment.server.url + url, {
      method,
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
    });
    const body = Readable.from(Array(256).fill(Buffer.alloc(MEBIBYTE, ' ')));
    const [response] = await once(body.pipe(request), 'response');
    const sentByteCount = request.socket.bytesWritten;
    request.on('error', () => {}).destroy();

    expect(response.statusCode).toBe(413);
    expect(sentByteCount).toBeLessThan(64 * MEBIBYTE);
  });
});

it('answers an altered cursor of any list without a server error', async () => {
  const pagedRoutes = ROUTES.filter((route) =>
    listRequestFields(getOperation(route)).some(({ name }) => name === 'cursor'),
  );
  expect(pagedRoutes).not.toEqual([]);
  for (const route of pagedRoutes) {
    const { scenario, validRequest, sendRequest } = await prepareRoute(route);
    const { courier, supervisor, order, zone } = scenario;
    await courier.api.post('/incidents', createIncidentRequest(order));
    await supervisor.api.post('/alerts', {
      id: generateTestId('a'),
      zoneId: zone.id,
      message: 'a',
    });
    const { nextCursor } = JSON.parse(
      (await sendRequest({ ...validRequest, query: { limit: 1 } })).text,
    );
    for (const cursor of listAlteredCursors(nextCursor)) {
      const response = await sendRequest({ ...validRequest, query: { cursor, limit: 1 } });
      const content = Buffer.from(cursor, 'base64url').toString();
      expect.soft(response.status, describeCase([route, content], response)).toBeLessThan(500);
    }
  }
});

it('refuses truncated images, other content and invalid signatures', async () => {
  const { scenario, validRequest, sendRequest } = await prepareRoute('POST /photos');
  const { photo, unsentPhotoPath, unsentSignaturePath } = scenario;
  const lengths = fc.sample(fc.nat(photo.length - 3), { seed: SEED, numRuns: 20 });
  const invalidPhotos = [...lengths.map((length) => photo.subarray(0, length)), '', '<svg/>'];
  const invalidSignatures = [photo, 'null', '{"strokes":[[[1e999,0]]]}', '['.repeat(100_000)];
  const cases = [
    ...invalidPhotos.map((content) => [unsentPhotoPath, content, /JPEG|file/i]),
    ...invalidSignatures.map((content) => [unsentSignaturePath, content, /signature/i]),
    ...['../a.jpg', 'a\0.jpg', 'a.svg', ''].map((path) => [path, photo, 'path']),
  ];
  for (const [path, content, expectedCause] of cases) {
    const response = await sendRequest({ body: createEvidenceForm(path, content) });
    expectRefusal(response, [path, content.length], expectedCause);
  }
  expect((await sendRequest(validRequest)).status).toBe(201);
});
