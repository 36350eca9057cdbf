export const notifications = {
  title: 'Notifications',
  bellLabel_one: 'Notifications, {{count}} unread',
  bellLabel_other: 'Notifications, {{count}} unread',
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  unread: 'Unread',
  allRead: 'All read',
  markAllRead: 'Mark all as read',
  emptyTitle: 'No notifications',
  emptyMessage: 'New orders, priority changes and alerts appear here.',
  channelName: 'Orders and alerts',
} as const;
