import { describe, expect, it, vi } from 'vitest';
import { startScenario } from './testing/in-memory-scenario';

const ROUTE = 'POST /orders/o1/status';
const ITEM = {
  kind: 'status',
  orderId: 'o1',
  subject: null,
  payload: { id: 'start-1', status: 'en_route', version: 1, occurredAt: '2027-01-07T15:00:00Z' },
  delayMs: 10_000,
};

async function startWithDelayedItem() {
  const scenario = await startScenario();
  const { phone } = scenario;
  let monotonicOffsetMs = 0;
  phone.platform.systemClock.getMonotonicTimeMs = () => Date.now() + monotonicOffsetMs;
  await phone.session.sync.commitWrite((db) => phone.session.data.outbox.enqueueItems(db, [ITEM]));
  return {
    ...scenario,
    shiftWallTime(offsetMs: number) {
      vi.setSystemTime(Date.now() + offsetMs);
      monotonicOffsetMs -= offsetMs;
    },
    resetMonotonicTime: () => void (monotonicOffsetMs = -Date.now()),
    withdrawItem: (beforeCommit = async () => {}) =>
      phone.session.sync.commitWrite(async (transaction) => {
        const isWithdrawn = await phone.session.data.outbox.withdrawItem(transaction, 'start-1');
        await beforeCommit();
        return isWithdrawn;
      }),
  };
}

describe('an item with delayMs', () => {
  it.each([
    ['Sync now', ({ phone }) => phone.session.sync.syncNow()],
    ['Retry', ({ phone }) => phone.session.sync.retryOutboxItem('start-1')],
    ['a reconnection', ({ phone }) => [false, true].forEach(phone.setOnline)],
    ['a restart', ({ phone }) => phone.openSession()],
    ...[-1, 1].map((dayCount) => [
      `a restart with the clock moved by ${dayCount} day`,
      ({ phone, shiftWallTime }) => {
        shiftWallTime(dayCount * 86_400_000);
        return phone.openSession();
      },
    ]),
  ])('is sent when the delay ends, and not earlier after %s', async (_name, trigger) => {
    const scenario = await startWithDelayedItem();
    await trigger(scenario);
    await scenario.advanceTime(9999);
    expect(scenario.network.countRequests(ROUTE)).toBe(0);
    await scenario.advanceTime(1);
    expect(scenario.server.orders.get('o1').status).toBe('en_route');
  });

  it('is sent after a reboot', async () => {
    const { phone, resetMonotonicTime, server } = await startWithDelayedItem();
    resetMonotonicTime();
    await phone.openSession();
    await phone.waitUntilUploaded();
    expect(server.orders.get('o1').status).toBe('en_route');
  });

  it('is not sent when its delay ends during the withdrawal', async () => {
    const { phone, network, withdrawItem } = await startWithDelayedItem();
    expect(await withdrawItem(() => vi.advanceTimersByTimeAsync(10_000))).toBe(true);
    await phone.waitUntilIdle();
    expect([network.countRequests(ROUTE), phone.listItems()]).toEqual([0, []]);
  });

  it('cannot be withdrawn after its delay, also while it is unsent', async () => {
    const { phone, advanceTime, withdrawItem } = await startWithDelayedItem();
    phone.setOnline(false);
    await advanceTime(10_000);
    expect(await withdrawItem()).toBe(false);
    expect(phone.listItems()).toHaveLength(1);
  });
});
