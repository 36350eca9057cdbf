import { describe, expect, it } from 'vitest';
import { createApiKeyFixture, createTeamFixture } from '../testing/fixtures';
import { createDeliveryRequest, createIncidentRequest } from '../testing/requests';
import { setUpServerSuite } from '../testing/suite-server';

const { server, team } = setUpServerSuite();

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

  it('has no certificate for an incident', async () => {
    const incident = createIncidentRequest(await team.createOrder());
    await team.courier.api.post('/incidents', incident);

    const { body } = await team.supervisor.api.get(`/deliveries/${incident.id}/certificate`);

    expect(body).toMatchObject({ status: 404, detail: expect.stringContaining('is an incident') });
  });
});
