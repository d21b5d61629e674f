import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useIsAppLocked } from '../context/AppLockContext';

const subscribeToAppState = (listener: () => void) => focusManager.subscribe(listener);
const isAppInForeground = () => focusManager.isFocused();

/** Whether the screen is on top of its navigator and the app is in the foreground and unlocked. */
export function useIsScreenActive(): boolean {
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
  const isAppLocked = useIsAppLocked();
  return useIsFocused() && isInForeground && !isAppLocked;
}
