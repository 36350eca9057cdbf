import { eventPageSchema } from '@constancia/domain';
import { expect, it } from 'vitest';
import { createDeliveryRequest, createIncidentRequest, decideReview } from '../testing/requests';
import { setUpIntegrationSuite } from './testing/integration-suite';

const { server, team, api, putItems, storeOrder } = setUpIntegrationSuite();

async function listEvents(types: string) {
  const events = [];
  for (let cursor = '', hasMore = true; hasMore;) {
    const { body } = await api.get(
      `/integration/events?type=${types}&limit=1${cursor && `&cursor=${cursor}`}`,
    );
    events.push(...eventPageSchema.parse(body).items);
    [cursor, hasMore] = [body.nextCursor, body.hasMore];
  }
  return events;
}

it("lists only the requested types, with each visit's fixed facts, arrival and result", async () => {
  const { order, customer } = await storeOrder();
  const delivery = createDeliveryRequest(order, { locationMocked: true });
  const receivedAt = '2027-01-07T18:00:00.000Z';
  server.setTime(receivedAt);
  await team.courier.api.post('/deliveries', delivery);
  await team.courier.api.post('/incidents', createIncidentRequest(await team.createOrder()));
  await decideReview(team.supervisor, delivery.id, 'rejected', 'Simulated');
  await putItems('customers', [{ ...customer, name: 'Pedro Zevallos' }]);

  const snapshot = { customerName: customer.name, receiptNumber: order.receiptNumber };
  const data = { id: delivery.id, snapshot, receivedAt, result: 'proof_rejected' };
  expect(await listEvents('delivery,review')).toMatchObject([
    { type: 'delivery', occurredAt: delivery.capturedAt, data },
    { type: 'review', data },
  ]);
  expect(await listEvents('incident')).toMatchObject([{ type: 'incident' }]);
  expect((await api.get('/integration/events?type=deliveries')).status).toBe(400);
});
