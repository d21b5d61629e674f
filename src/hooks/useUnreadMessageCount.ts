import { useUnreadCounts } from './useNotifications';

/** The count on the Messages tab. */
export function useUnreadMessageCount(): number {
  return useUnreadCounts().messageCount;
}
