import type { LocalNotification, LocalNotifications } from '../../src/platform/device';
import { recordSystemEvent } from './systemEvents';

const timersById = new Map<string, ReturnType<typeof setTimeout>>();
const pressHandlers = new Set<(orderId: string | null) => void>();

function cancelTimer(id: string): void {
  clearTimeout(timersById.get(id));
  timersById.delete(id);
}

export function pressNotification({ orderId }: LocalNotification): void {
  for (const handler of pressHandlers) handler(orderId ?? null);
}

export const localNotifications: LocalNotifications = {
  requestPermission: async () => true,
  async scheduleNotification(notification) {
    cancelTimer(notification.id);
    const delayMs = Math.max(0, (notification.showAtMs ?? 0) - Date.now());
    const timer = setTimeout(
      () => recordSystemEvent({ type: 'notification', notification }),
      delayMs,
    );
    timersById.set(notification.id, timer);
  },
  cancelNotification: async (id) => cancelTimer(id),
  clearNotifications: async () => [...timersById.keys()].forEach(cancelTimer),
  onNotificationPress(handler) {
    pressHandlers.add(handler);
    return () => pressHandlers.delete(handler);
  },
};
