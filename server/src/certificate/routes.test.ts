import { describe, expect, it } from 'vitest';
import { createApiKeyFixture, createTeamFixture } from '../testing/fixtures';
import { createDeliveryRequest, createIncidentRequest } from '../testing/requests';
import { setUpServerSuite } from '../testing/suite-server';
import { renderInWorker } from './render-in-worker';

const { server, team, queryRows } = setUpServerSuite();

// tests/operations/certificate.test.ts checks what the page says, which needs Poppler.
describe('GET /deliveries/:id/certificate', () => {
  it("serves a PDF to the zone's supervisor and to an API key, and to nobody else", async () => {
    const order = await team.createOrder({ receiptNumber: 'S001/"ñ"\r\n42' });
    const { body: delivery } = await team.courier.api.post(
      '/deliveries',
      createDeliveryRequest(order),
    );
    const path = `/deliveries/${delivery.id}/certificate`;

    const { status, headers, body } = await team.supervisor.api.get(path);

    expect(status).toBe(200);
    expect(headers.get('Content-Type')).toBe('application/pdf');
    expect(headers.get('Content-Disposition')).toBe(
      'attachment; filename="constancia-S001_42.pdf"',
    );
    expect(body.subarray(0, 5).toString()).toBe('%PDF-');
    expect((await (await createApiKeyFixture(server)).api.get(path)).status).toBe(200);
    expect((await team.courier.api.get(path)).status).toBe(403);
    expect((await (await createTeamFixture(server)).supervisor.api.get(path)).status).toBe(404);
    expect((await team.supervisor.api.get(`${path}?language=fr`)).status).toBe(400);
  });

  it("names an incident's own route, which audits the certificate", async () => {
    const incident = createIncidentRequest(await team.createOrder());
    await team.courier.api.post('/incidents', incident);
    const path = `/incidents/${incident.id}/certificate`;

    const { body } = await team.supervisor.api.get(`/deliveries/${incident.id}/certificate`);

    expect(body).toMatchObject({ status: 404, detail: expect.stringContaining(path) });
    expect((await team.supervisor.api.get(path)).status).toBe(200);
    expect(
      await queryRows(
        "select user_id from audit_entries where action = 'certificate.issued' and entity_id = $1",
        [incident.id],
      ),
    ).toEqual([{ user_id: team.supervisor.id }]);
  });
});

it('reports a failed rendering, and starts a new worker for the next', async () => {
  const delivery = createDeliveryRequest(await team.createOrder());
  await team.courier.api.post('/deliveries', delivery);

  await expect(renderInWorker({})).rejects.toThrow('The certificate worker exited');

  expect((await team.supervisor.api.get(`/deliveries/${delivery.id}/certificate`)).status).toBe(
    200,
  );
});
