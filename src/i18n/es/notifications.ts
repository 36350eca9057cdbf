import type { notifications as english } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof english> = {
  title: 'Notificaciones',
  bellLabel_one: 'Notificaciones, {{count}} sin leer',
  bellLabel_other: 'Notificaciones, {{count}} sin leer',
  unreadCount_one: '{{count}} sin leer',
  unreadCount_other: '{{count}} sin leer',
  unread: 'Sin leer',
  allRead: 'Todas leídas',
  markAllRead: 'Marcar como leídas',
  emptyTitle: 'No hay notificaciones',
  emptyMessage: 'Aquí verás las órdenes nuevas, los cambios de prioridad y las alertas.',
  channelName: 'Órdenes y alertas',
};
