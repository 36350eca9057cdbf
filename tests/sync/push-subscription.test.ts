import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { FakePushChannel } from '../../dev/fakes/FakePushChannel';
import { SYNC_INTERVAL_MS } from '../../src/services/sync/syncScheduler';
import { COURIER, OTHER_COURIER, startScenario, SUPERVISOR } from './testing/in-memory-scenario';
import { waitUntil } from '../../src/services/testing/waitUntil';
import {
  DATA_CHANGE_INTERVAL_MS,
  REGISTRATION_RETRY_DELAY_MS,
} from '../../src/services/sync/pushSubscription';

const listNotifications = (phone) => phone.session.stores.notifications.getState();

async function startWithPush(credentials, channel = new FakePushChannel()) {
  let channelOptions;
  const createPushChannel = (options) => {
    channelOptions = options;
    return channel;
  };
  return { ...(await startScenario({ credentials, createPushChannel })), channel, channelOptions };
}

describe('push', () => {
  it('announces an assignment once, and downloads its order', async () => {
    const { phone, server, channel, reassignOrder } = await startWithPush(OTHER_COURIER);
    await reassignOrder('o1', OTHER_COURIER);
    const notification = server.notifications.find(({ userId }) => userId === 'courier-2');
    channel.emitMessage({ type: 'notification', notification });
    await waitUntil(() => phone.getOrder('o1'));
    await phone.session.sync.syncNow();

    expect(phone.events).toMatchObject([{ notification: { type: 'assignment', orderId: 'o1' } }]);
    expect(listNotifications(phone)).toHaveLength(1);
  });

  it('catches up when the stream reconnects', async () => {
    const { phone, channelOptions, reassignOrder } = await startWithPush(COURIER);
    await reassignOrder('o1', OTHER_COURIER);
    channelOptions.onConnectionChange(true);
    await waitUntil(() => !phone.getOrder('o1') && phone.events.length > 0);
    expect(listNotifications(phone)).toMatchObject([{ title: 'Order reassigned' }]);
  });

  it('coalesces a burst of changes into an immediate refresh and a later one', async () => {
    const { phone, channel } = await startWithPush(SUPERVISOR);
    const invalidateQueries = vi.spyOn(phone.session.queryClient, 'invalidateQueries');
    for (let index = 0; index < 50; index += 1) {
      channel.emitMessage({ type: 'data_changed' });
      await vi.advanceTimersByTimeAsync(10);
    }
    expect(invalidateQueries).toHaveBeenCalledTimes(1);
    await vi.advanceTimersByTimeAsync(5 * DATA_CHANGE_INTERVAL_MS);
    expect(invalidateQueries).toHaveBeenCalledTimes(2);
  });

  it('registers again after a failed registration', async () => {
    const channel = new FakePushChannel();
    const register = vi.spyOn(channel, 'register').mockRejectedValueOnce(new Error('Refused'));
    await startWithPush(COURIER, channel);
    await vi.advanceTimersByTimeAsync(3 * REGISTRATION_RETRY_DELAY_MS);
    expect(register).toHaveBeenCalledTimes(2);
  });
});

describe('without push', () => {
  it.each([
    ['on foregrounding', ({ phone }) => phone.platform.setForeground(true)],
    ['every 5 minutes', ({ advanceTime }) => advanceTime(SYNC_INTERVAL_MS)],
  ])('polls notifications %s', async (_, trigger) => {
    const scenario = await startScenario();
    await scenario.reassignOrder('o1', OTHER_COURIER);
    await trigger(scenario);
    await scenario.phone.waitUntilIdle();
    expect(scenario.phone.events).toMatchObject([{ type: 'notification_received' }]);
  });
});

describe('the inbox', () => {
  it("fills with a new phone's backlog silently", async () => {
    const { phone, reassignOrder } = await startScenario();
    await reassignOrder('o1', OTHER_COURIER);
    await phone.openSession(OTHER_COURIER);
    await phone.waitUntilIdle();
    expect(listNotifications(phone)).toMatchObject([{ read: false }]);
    expect(phone.events).toEqual([]);
  });

  it('announces only the newest of many missed notifications', async () => {
    const { phone, supervisorApi } = await startScenario({ orderCount: 6 });
    for (const { id } of phone.listOrders()) {
      await supervisorApi.changePriority(id, { id: randomUUID(), priority: 'high' });
    }
    await phone.session.sync.syncNow();
    expect(listNotifications(phone)).toHaveLength(6);
    expect(phone.events.map((event) => event.notification.orderId)).toEqual(['o4', 'o5', 'o6']);
  });

  it('keeps a notification read offline as read, and tells the server later', async () => {
    const { phone, server, reassignOrder } = await startScenario();
    await reassignOrder('o1', OTHER_COURIER);
    await phone.session.sync.syncNow();
    const [{ id }] = listNotifications(phone);
    phone.setOnline(false);
    await phone.session.sync.markNotificationsRead([id]);

    phone.setOnline(true);
    await phone.waitUntilIdle();
    expect(listNotifications(phone)).toMatchObject([{ read: true }]);
    expect(server.notifications.find((stored) => stored.id === id).read).toBe(true);
  });
});
