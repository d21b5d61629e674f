import type { ApiPaths } from '../api/types';
import { useUserServices } from '../context/SessionContext';

/**
 * Mutation options that keep the mutation pending until the queries of `paths` are fresh, so that
 * a control does not show its previous value in between.
 */
export function useAwaitedRefetch(...paths: (keyof ApiPaths)[]): {
  onSuccess: () => Promise<unknown>;
} {
  const { queryClient } = useUserServices();
  return {
    onSuccess: () =>
      Promise.all(paths.map((path) => queryClient.invalidateQueries({ queryKey: ['get', path] }))),
  };
}
