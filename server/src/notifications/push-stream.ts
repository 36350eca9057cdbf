import type { Caller } from '../auth/caller';
import type { PushHub } from './push-hub';

/** A client this far behind is disconnected, and catches up when it reconnects. */
const MAX_BUFFERED_EVENT_COUNT = 1000;

export function openPushStream(pushHub: PushHub, caller: Caller): ReadableStream<Uint8Array> {
  let removeSubscriber: () => void;
  return new ReadableStream<Uint8Array>(
    {
      start(controller) {
        controller.enqueue(Buffer.from(': connected\n\n'));
        removeSubscriber = pushHub.addSubscriber({
          caller,
          writeText(text) {
            if (controller.desiredSize) return controller.enqueue(Buffer.from(text));
            removeSubscriber();
            controller.close();
          },
          closeStream: () => controller.close(),
        });
      },
      cancel: () => removeSubscriber(),
    },
    { highWaterMark: MAX_BUFFERED_EVENT_COUNT },
  );
}
