import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** The name of the root stack's top screen, for overlays, which are outside every navigator. */
export function useTopScreenName(): string | undefined {
  const navigation = useContext(NavigationContainerRefContext);
  if (!navigation) throw new Error('useTopScreenName requires a NavigationContainer ancestor');

  const subscribe = useCallback(
    (listener: () => void) => navigation.addListener('state', listener),
    [navigation],
  );
  return useSyncExternalStore(subscribe, () =>
    navigation.isReady() ? navigation.getRootState()?.routes.at(-1)?.name : undefined,
  );
}
