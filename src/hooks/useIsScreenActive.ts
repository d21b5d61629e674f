import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToAppState = (listener: () => void) => focusManager.subscribe(listener);
const isAppInForeground = () => focusManager.isFocused();

/** Whether the screen is on top of its navigator and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
  return useIsFocused() && isInForeground;
}
