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
  acknowledge: 'Entendido',
  moreAlerts_one: '{{count}} alerta más',
  moreAlerts_other: '{{count}} alertas más',
  background: {
    title_one: 'Tienes {{count}} mensaje sin leer',
    title_other: 'Tienes {{count}} mensajes sin leer',
    body: 'Abre Constancia para ver qué cambió.',
  },
  channelName: 'Órdenes y alertas',
};
