import { createContext, useContext } from 'react';

export const IsAppLockedContext = createContext(false);

/** Whether the lock screen covers the app. The screens below it stay mounted. */
export function useIsAppLocked(): boolean {
  return useContext(IsAppLockedContext);
}
