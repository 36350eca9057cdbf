import type { PushMessage } from '@constancia/domain';
import type { PushChannel, PushChannelOptions } from '../../src/platform/push';
import { createStreamPushChannel } from '../../src/platform/push-stream/streamPushChannel';
import { DEV_API_URL } from '../apiBaseUrl';
import { FakePushChannel } from './FakePushChannel';
import { fetchWhileOnline } from './network';

let latestChannel: FakePushChannel | undefined;

export function createPushChannel(options: PushChannelOptions): PushChannel {
  latestChannel = new FakePushChannel(
    createStreamPushChannel(fetchWhileOnline, DEV_API_URL, options),
  );
  return latestChannel;
}

export function emitPushMessage(message: PushMessage): void {
  latestChannel?.emitMessage(message);
}
