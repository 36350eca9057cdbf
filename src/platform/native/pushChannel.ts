import { fetch } from 'expo/fetch';
import type { PushChannel, PushChannelOptions } from '../push';
import { createStreamPushChannel } from '../push-stream/streamPushChannel';

/** Uses `expo/fetch`, because React Native's XMLHttpRequest cannot stream a response. */
export function createNativePushChannel(
  apiBaseUrl: string,
  options: PushChannelOptions,
): PushChannel {
  return createStreamPushChannel(fetch, apiBaseUrl, options);
}
