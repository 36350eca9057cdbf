import type { Notification, Profile, Zone } from '@constancia/domain';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { LocalOrder } from '../services/orders/localOrder';
import type { OutboxItem } from '../services/outbox/outboxItem';
import type { Settings } from '../services/settings/settingsSchema';
import type { SyncEventHandler } from '../services/sync/syncEvents';
import type { SyncStatus } from '../services/sync/syncStatus';
import { useUserSession } from './UserSessionProvider';

export function useProfile(): Profile {
  return useStore(useUserSession().stores.profile);
}

export function useSettings<Selected>(selector: (settings: Settings) => Selected): Selected {
  return useStore(useUserSession().stores.settings, selector);
}

export function useBusinessDate(): string {
  return useStore(useUserSession().stores.businessDate);
}

/** Undefined once the order has left the courier. */
export function useOrder(orderId: string | undefined): LocalOrder | undefined {
  return useStore(useUserSession().stores.orders, ({ orderById }) =>
    orderId === undefined ? undefined : orderById.get(orderId),
  );
}

export function useZones(): Zone[] {
  return useStore(useUserSession().stores.zones);
}

export function useVisitsRevision(): number {
  return useStore(useUserSession().stores.visitsRevision);
}

export function useSyncStatus<Selected>(selector: (status: SyncStatus) => Selected): Selected {
  return useStore(useUserSession().stores.syncStatus, selector);
}

export function useOutboxItems(): readonly OutboxItem[] {
  const session = useUserSession();
  return useSyncExternalStore(session.sync.onOutboxChange, session.sync.listOutboxItems);
}

export function useNotifications(): Notification[] {
  return useStore(useUserSession().stores.notifications);
}

export function useUnreadNotificationCount(): number {
  return useStore(
    useUserSession().stores.notifications,
    (notifications) => notifications.filter(({ read }) => !read).length,
  );
}

export function useSyncEvent(handler: SyncEventHandler): void {
  const session = useUserSession();
  const handleEvent = useEffectEvent(handler);
  useEffect(() => session.sync.onEvent((event) => handleEvent(event)), [session]);
}
