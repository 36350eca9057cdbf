import { expect, it, vi } from 'vitest';
import { FakePushChannel } from './FakePushChannel';

const MESSAGE = { type: 'data_changed' } as const;

it('emits only while registered, and only to current handlers', async () => {
  const channel = new FakePushChannel();
  const [handler, removedHandler] = [vi.fn(), vi.fn()];
  channel.onMessage(handler);
  channel.onMessage(removedHandler)();

  channel.emitMessage(MESSAGE);
  await channel.register();
  channel.emitMessage(MESSAGE);
  await channel.unregister();
  channel.emitMessage(MESSAGE);

  expect(handler).toHaveBeenCalledExactlyOnceWith(MESSAGE);
  expect(removedHandler).not.toHaveBeenCalled();
});

it("relays a real channel's messages and its registration failure", async () => {
  const realChannel = new FakePushChannel();
  vi.spyOn(realChannel, 'register').mockRejectedValueOnce(new Error('Connection refused'));
  const channel = new FakePushChannel(realChannel);
  const handler = vi.fn();
  channel.onMessage(handler);

  await expect(channel.register()).rejects.toThrow('Connection refused');
  await channel.register();
  realChannel.emitMessage(MESSAGE);

  expect(handler).toHaveBeenCalledExactlyOnceWith(MESSAGE);
});
