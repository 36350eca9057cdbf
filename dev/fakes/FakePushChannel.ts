import type { PushMessage } from '@constancia/domain';
import type { PushChannel } from '../../src/platform/push';

/** Emits messages on demand. Given a real channel, it relays that channel's messages too. */
export class FakePushChannel implements PushChannel {
  private readonly handlers = new Set<(message: PushMessage) => void>();
  private isRegistered = false;

  constructor(private readonly realChannel?: PushChannel) {}

  async register(): Promise<void> {
    this.isRegistered = true;
    await this.realChannel?.register();
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    this.handlers.add(handler);
    const removeRealHandler = this.realChannel?.onMessage(handler);
    return () => {
      this.handlers.delete(handler);
      removeRealHandler?.();
    };
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
    await this.realChannel?.unregister();
  }

  emitMessage(message: PushMessage): void {
    if (!this.isRegistered) return;
    for (const handler of this.handlers) handler(message);
  }
}
