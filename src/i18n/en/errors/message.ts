import type { messageErrors as turkish } from '../../tr/errors/message';

export const messageErrors: typeof turkish = {
  threadReadOnly: 'Announcements cannot be replied to.',
  recipientUnavailable: 'This person can no longer be messaged.',
};
