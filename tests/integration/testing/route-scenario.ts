import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect } from 'vitest';
import { computeSha256 } from '../../../server/src/checksum';
import { apiKeys } from '../../../server/src/database/schema/auth';
import {
  createApiKeyFixture,
  createTeamFixture,
  createUserFixture,
  generateTestId,
} from '../../../server/src/testing/fixtures';
import { bindQueryRows } from '../../../server/src/testing/query-rows';
import {
  createDeliveryRequest,
  createEvidenceForm,
  createJpegFixture,
} from '../../../server/src/testing/requests';
import { createUploadTokenFixture } from '../../../server/src/testing/upload-token';
import { startSignInEnvironment, type SignInEnvironment } from './sign-in-environment';

export interface RouteRequest {
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
  /** Sent as JSON, unless it is a FormData or a Blob. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** A courier's records of every kind, and one token for each kind of caller. */
async function createScenario(environment: SignInEnvironment) {
  const { server } = environment;
  const [team, otherTeam, apiKey, readOnlyApiKey, photo] = await Promise.all([
    createTeamFixture(server),
    createTeamFixture(server),
    createApiKeyFixture(server),
    createApiKeyFixture(server),
    createJpegFixture(),
  ]);
  const { courier, supervisor, zone } = team;
  const zoneIds = [zone.id];
  const [uploadToken, otherUploadToken, contractorSupervisor, readOnlySupervisor] =
    await Promise.all([
      createUploadTokenFixture(server, courier),
      createUploadTokenFixture(server, team.otherCourier),
      createUserFixture(server, 'supervisor', { zoneIds, contractorId: zone.contractorId }),
      createUserFixture(server, 'supervisor', { zoneIds, readOnly: true }),
      server.database
        .update(apiKeys)
        .set({ readOnly: true })
        .where(eq(apiKeys.keyHash, computeSha256(readOnlyApiKey.token))),
    ]);
  const order = await team.createOrder();
  const storedPhotoPath = `${generateTestId('p')}.jpg`;
  const unsentPhotoPath = `${generateTestId('p')}.jpg`;
  const unsentSignaturePath = `${generateTestId('s')}.json`;
  // A high-value delivery without a biometric check waits in Review.
  const delivery = createDeliveryRequest(await team.createOrder({ highValue: true }), {
    photoPaths: [storedPhotoPath, unsentPhotoPath],
    signaturePath: unsentSignaturePath,
  });
  const alert = { id: generateTestId('a'), courierId: courier.id, message: generateTestId('text') };
  const responses = [
    await courier.api.post('/deliveries', delivery),
    await courier.api.post('/photos', createEvidenceForm(storedPhotoPath, photo)),
    await supervisor.api.post('/alerts', alert),
  ];
  for (const { status, body } of responses) expect(status, body.detail).toBeLessThan(300);

  return {
    ...team,
    environment,
    order,
    delivery,
    photo,
    storedPhotoPath,
    unsentPhotoPath,
    unsentSignaturePath,
    notificationId: (await courier.api.get('/notifications')).body.items[0].id as string,
    tokens: {
      none: undefined,
      otherCourier: team.otherCourier.token,
      otherSupervisor: otherTeam.supervisor.token,
      courier: courier.token,
      supervisor: supervisor.token,
      apiKey: apiKey.token,
      uploadToken: uploadToken.token,
      otherUploadToken: otherUploadToken.token,
      contractorSupervisor: contractorSupervisor.token,
      readOnlySupervisor: readOnlySupervisor.token,
      readOnlyApiKey: readOnlyApiKey.token,
    },
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** `route` has the form `POST /orders/{id}/status`. */
export function buildRequestTarget(route: string, { path, query = {} }: RouteRequest) {
  const [method, template] = route.split(' ');
  const encodeParameter = (value: unknown) =>
    encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());
  const queryString = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeParameter(value)}`)
    .join('&');
  const pathname = template.replace(/\{(\w+)\}/g, (_match, name) => encodeParameter(path[name]));
  return { method, url: `${pathname}?${queryString}` };
}

export function setUpRouteSuite() {
  const environment = {} as SignInEnvironment;
  const limits = { RATE_LIMIT_PER_MINUTE: '100000', SIGN_IN_RATE_LIMIT_PER_MINUTE: '100000' };
  beforeAll(async () => void Object.assign(environment, await startSignInEnvironment(limits)));
  afterAll(() => environment.stop?.());

  async function sendRouteRequest(route: string, request: RouteRequest, token?: string) {
    const { method, url } = buildRequestTarget(route, request);
    const { body } = request;
    const isEncoded = body === undefined || body instanceof FormData || body instanceof Blob;
    const response = await fetch(environment.server.url + url, {
      method,
      redirect: 'manual',
      headers: { ...(token && { Authorization: `Bearer ${token}` }), ...request.headers },
      body: isEncoded ? body : new Blob([JSON.stringify(body)], { type: 'application/json' }),
    });
    const isStream = response.headers.get('Content-Type')?.startsWith('text/event-stream');
    if (isStream) await response.body.cancel();
    return { status: response.status, text: isStream ? '' : await response.text() };
  }

  return {
    environment,
    sendRouteRequest,
    createScenario: () => createScenario(environment),
    fetchOpenApiDocument: async () => (await environment.anonymousApi.get('/openapi.json')).body,
    queryRows: bindQueryRows(() => environment.server.database),
  };
}
