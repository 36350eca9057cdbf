import { describe, expect, it } from 'vitest';
import { createIncidentRequest, reassignOrder } from '../testing/requests';
import { setUpServerSuite } from '../testing/suite-server';
import { returnDueOrdersToPending } from './return-to-pending';

const { server, team } = setUpServerSuite();

const WRITES = {
  'a reassignment': (order) => reassignOrder(team.supervisor, order.id, team.otherCourier.id),
  'a return to pending': () => returnDueOrdersToPending(server.database, server),
  'a visit': (order) => team.courier.api.post('/incidents', createIncidentRequest(order)),
};

describe('updatedAt', () => {
  it.each(Object.keys(WRITES))(
    'advances with %s on a process whose clock is behind',
    async (name) => {
      const order = await team.createOrder({ status: 'rescheduled', rescheduledTo: '2027-01-07' });
      server.setTime(new Date(Date.parse(order.updatedAt) - 1000));

      await WRITES[name](order);

      const { body } = await team.supervisor.api.get(`/orders/${order.id}`);
      expect(Date.parse(body.updatedAt)).toBeGreaterThan(Date.parse(order.updatedAt));
    },
  );
});
