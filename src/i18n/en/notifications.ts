import type { notifications as turkish } from '../tr/notifications';

export const notifications: typeof turkish = {
  title: 'Notifications',
  unread: 'Unread',
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  markAllRead: 'Mark all as read',
  emptyTitle: 'No notifications yet',
  emptyMessage: 'Messages, announcements, grades and piggy bank points appear here.',
  emptyMessage_teacher: 'Messages and radar alerts appear here.',
  emptyMessage_admin: 'You are told here when a teacher or admin PIN is used.',
  permission: {
    undetermined: {
      message: 'Your phone can tell you when there is a new message or update.',
      action: 'Turn on notifications',
    },
    denied: {
      message: "Rahle's notifications are turned off in the phone's settings.",
      action: 'Open phone settings',
    },
  },
};
