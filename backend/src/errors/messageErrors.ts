import type { ErrorDefinitions } from './errorDefinitions.js';

export const messageErrors = {
  threadReadOnly: { status: 403, message: 'A group thread accepts only announcements' },
  recipientUnavailable: {
    status: 403,
    message: "The thread's other member is deleted or has no access to its student",
  },
} satisfies ErrorDefinitions;
