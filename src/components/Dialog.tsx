import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useIsAppLocked } from '../context/AppLockContext';
import { makeStyles } from '../context/ThemeContext';

interface DialogProps {
  /** The accessible name. */
  label: string;
  /** Called for Android's back button. */
  onClose: () => void;
  /** Drawn over the whole screen; it receives no touches. */
  overlay?: ReactNode;
  children: ReactNode;
}

/** A centred modal card, shown while it is mounted. */
export function Dialog({ label, onClose, overlay, children }: DialogProps): ReactElement | null {
  const styles = useStyles();
  const isAppLocked = useIsAppLocked();
  // A modal would draw above the lock screen, and iOS cannot present a second one to cover it.
  if (isAppLocked) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.backdrop}
        contentContainerStyle={styles.content}
      >
        <View style={styles.card}>{children}</View>
      </ScrollView>
      {overlay ? (
        <View aria-hidden style={styles.overlay}>
          {overlay}
        </View>
      ) : null}
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, spacing }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 2 * spacing.xxl,
  },
  card: {
    width: '100%',
    maxWidth: 360,
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
    boxShadow: shadows.overlay,
  },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
}));
