import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { runTransaction } from '../database/client';
import { orders } from '../database/schema/orders';
import { setUpServerSuite } from '../testing/suite-server';
import { returnDueOrdersToPending } from './return-to-pending';

const { server, team } = setUpServerSuite({ STATEMENT_TIMEOUT_MS: '5000' });

const createDueOrder = () =>
  team.createOrder({ status: 'rescheduled', rescheduledTo: '2027-01-07' });

describe('returnDueOrdersToPending', () => {
  it('does not deadlock with a batch that locks due orders, and returns them on its next run', async () => {
    const [firstOrder, secondOrder] = [await createDueOrder(), await createDueOrder()];

    await runTransaction(server.database, async (batch) => {
      const lockOrder = (id: string) =>
        batch.select().from(orders).where(eq(orders.id, id)).for('no key update');
      await lockOrder(secondOrder.id);
      expect(await returnDueOrdersToPending(server.database, server)).toBe(1);
      await lockOrder(firstOrder.id);
    });

    expect(await returnDueOrdersToPending(server.database, server)).toBe(1);
  });
});
