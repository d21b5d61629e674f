import { useUserServices } from '../context/SessionContext';

/** Returns the pull-to-refresh handler of a screen that shows more than one query. */
export function useRefetchActiveQueries(): () => Promise<void> {
  const { queryClient } = useUserServices();
  return () => queryClient.refetchQueries({ type: 'active' });
}
