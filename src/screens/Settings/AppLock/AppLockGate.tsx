import {
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { IsAppLockedContext } from '../../../context/AppLockContext';
import { useSession, useUserServices } from '../../../context/SessionContext';
import { ToastProvider, useToast } from '../../../context/ToastContext';
import { useStore } from '../../../hooks/useStore';
import { LockScreen } from './LockScreen';

/** Covers `children`, which include every sheet and dialog, while the active account is locked. */
export function AppLockGate({ children }: PropsWithChildren): ReactNode {
  return useSession().user ? <LockableContent>{children}</LockableContent> : children;
}

function LockableContent({ children }: PropsWithChildren): ReactElement {
  const { isLocked } = useStore(useUserServices().appLock.state);
  // Nothing mounts before the first unlock. Later locks keep the screens and their unsaved input.
  const [hasUnlocked, setHasUnlocked] = useState(!isLocked);
  if (!isLocked && !hasUnlocked) setHasUnlocked(true);

  // A toast from the covered screens may contain a name or a grade.
  const { setSuppressed } = useToast();
  useLayoutEffect(() => {
    if (!isLocked) return;
    setSuppressed(true);
    return () => setSuppressed(false);
  }, [isLocked, setSuppressed]);

  return (
    <IsAppLockedContext value={isLocked}>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {hasUnlocked && children}
      </View>
      {isLocked && (
        <ToastProvider>
          <LockScreen />
        </ToastProvider>
      )}
    </IsAppLockedContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
