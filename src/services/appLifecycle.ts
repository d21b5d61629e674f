import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Connectivity, Unsubscribe } from './platformServices';

/** Feeds React Query's managers, which are the app's one source for "online" and "foreground". */
export function trackAppLifecycle(connectivity: Connectivity): Unsubscribe {
  const unsubscribe = connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
  });
  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}

/** Calls `listener` when the app comes back online or returns to the foreground. */
export function subscribeToResume(listener: () => void): Unsubscribe {
  const subscriptions = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((isActive) => {
      if (isActive) listener();
    }),
  );
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
