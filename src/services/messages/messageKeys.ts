/** Identifies a thread by its id, by its other member and student, or by its class. */
export type ThreadAddress =
  { threadId: string } | { userId: string; studentId: string } | { classId: string };

/** Query keys. Message and notification events refetch only the queries under `all`. */
export const messageKeys = {
  all: ['messaging'],
  unreadCounts: ['messaging', 'unreadCounts'],
  notifications: ['messaging', 'notifications'],
  threadList: (filter: string, search: string): string[] => [
    'messaging',
    'threads',
    filter,
    search,
  ],
  thread: (threadId: string): string[] => ['messaging', 'thread', threadId],
  messages: (threadId: string): string[] => ['messaging', 'messages', threadId],
  readers: (threadId: string): string[] => ['messaging', 'readers', threadId],
  threadId: (address: ThreadAddress): unknown[] => ['threadId', address],
  draft: (threadId: string): string[] => ['messageDraft', threadId],
};
