import { describe, expect, it } from 'vitest';
import { createApp } from '../../server/src/app';
import { resolveAccess } from './testing/route-access';
import { setUpRouteSuite } from './testing/route-scenario';
import { buildValidRequest, getAllowedToken, ROUTE_TABLE, ROUTES } from './testing/route-table';

const { environment, createScenario, sendRouteRequest, fetchOpenApiDocument, queryRows } =
  setUpRouteSuite();

const BUSINESS_TABLES = [
  'zones',
  'users',
  'customers',
  'orders',
  'visits',
  'evidence_files',
  'notifications',
];

/** The fixtures' customer name, address, position, receipt number and code. */
const CUSTOMER_DATA = /Huamán|Arequipa|-12\.08|S001-|"GN[0-9A-F]{10}/;

/** `xmin` is the transaction that wrote a row, so any insert or update changes the sum. */
const readWriteMarkers = () =>
  queryRows(
    BUSINESS_TABLES.map((table) => `select sum(xmin::text::bigint) from ${table}`).join(
      ' union all ',
    ),
  );

describe('the route table', () => {
  it('has exactly the routes of the OpenAPI document', async () => {
    const { paths } = await fetchOpenApiDocument();
    const documentedRoutes = Object.entries(paths).flatMap(([path, operations]) =>
      Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
    );
    expect(ROUTES.toSorted()).toEqual(documentedRoutes.toSorted());
  });

  it('has every route that the server serves, other than the API documentation', () => {
    const servedRoutes = createApp(environment.server)
      .routes.filter(({ path }) => !/^\/(\*|openapi\.json|docs(\/.+)?)$/.test(path))
      .map(({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`);
    expect(new Set(servedRoutes)).toEqual(new Set(ROUTES));
  });
});

describe.each(Object.entries(ROUTE_TABLE))('%s', (route, entry) => {
  const { getPrivateText, isUnaudited } = entry;
  const access = resolveAccess(route, entry.access);
  const isWrite = !route.startsWith('GET');

  it('answers each kind of caller as its entry says', async () => {
    let scenario = await createScenario();
    for (const [callerKind, outcome] of Object.entries(access)) {
      const request = await buildValidRequest(route, scenario);
      const markers = await readWriteMarkers();
      const { status, text } = await sendRouteRequest(route, request, scenario.tokens[callerKind]);

      const label = `callerKind=${callerKind}, body=${text.slice(0, 200)}`;
      if (typeof outcome === 'number') expect.soft(status, label).toBe(outcome);
      else expect.soft(status, label).toBeLessThan(400);
      if (getPrivateText) {
        expect.soft(text.includes(getPrivateText(scenario)), label).toBe(outcome === 'allowed');
      }
      if (callerKind === 'uploadToken' && access.none === 401) {
        expect.soft(text, label).not.toMatch(CUSTOMER_DATA);
      }
      if (outcome !== 'allowed') expect.soft(await readWriteMarkers(), label).toEqual(markers);
      else if (isWrite) scenario = await createScenario();
    }
  });

  if (access.none === 401) {
    it('refuses a revoked token', async () => {
      const scenario = await createScenario();
      const request = await buildValidRequest(route, scenario);
      for (const table of ['sessions', 'api_keys', 'upload_tokens']) {
        await queryRows(`update ${table} set revoked_at = now() where revoked_at is null`);
      }
      const response = await sendRouteRequest(route, request, getAllowedToken(route, scenario));
      expect(response.status).toBe(401);
      expect((await sendRouteRequest(route, request, scenario.tokens.uploadToken)).status).toBe(
        401,
      );
    });
  }

  if (isWrite && !isUnaudited) {
    it('adds an audit entry that names the user and device, or the API key', async () => {
      const scenario = await createScenario();
      const request = await buildValidRequest(route, scenario);
      const [{ max: lastId }] = await queryRows('select max(id) from audit_entries');
      await sendRouteRequest(route, request, getAllowedToken(route, scenario));

      const entries = await queryRows('select * from audit_entries where id > $1', [lastId]);
      expect(entries).not.toEqual([]);
      for (const { details, user_id, device_id } of entries) {
        expect(details?.apiKeyName ?? (user_id && device_id)).toBeTruthy();
      }
    });

    it('stores nothing when its audit entry cannot be written', async ({ onTestFinished }) => {
      const scenario = await createScenario();
      const request = await buildValidRequest(route, scenario);
      const markers = await readWriteMarkers();
      await queryRows('alter table audit_entries add constraint refuse check (false) not valid');
      onTestFinished(() => queryRows('alter table audit_entries drop constraint refuse'));

      const response = await sendRouteRequest(route, request, getAllowedToken(route, scenario));
      expect(response.status).toBe(500);
      expect(await readWriteMarkers()).toEqual(markers);
    });
  }
});
