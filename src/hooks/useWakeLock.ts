import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Prevents the automatic screen lock, which would stop playing audio, while `isActive`. */
export function useWakeLock(isActive: boolean): void {
  const tag = useId();

  useEffect(() => {
    if (!isActive) return;
    // Both calls reject on Android once the activity is destroyed, which also releases the lock.
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void deactivateKeepAwake(tag).catch(() => undefined);
  }, [isActive, tag]);
}
