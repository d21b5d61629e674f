import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useIsAppLocked } from '../context/AppLockContext';
import { makeStyles } from '../context/ThemeContext';
import { useOverlay } from './overlayStack';
import { useScreenReaderAnnouncement } from './useScreenReaderAnnouncement';

const FADE_DURATION_MS = 150;

interface DialogProps {
  /** The accessible name. */
  label: string;
  /** Called for Android's back button. */
  onClose: () => void;
  /** Drawn over the whole screen; it receives no touches. */
  overlay?: ReactNode;
  children: ReactNode;
}

/**
 * A centred modal card over its parent, which must fill the screen. It is not a native `Modal`,
 * because iOS drops one that is presented while another modal or the file picker is still closing.
 */
export function Dialog(props: DialogProps): ReactElement | null {
  // Behind the lock screen it would be announced, and would take Android's back button.
  return useIsAppLocked() ? null : <PresentedDialog {...props} />;
}

function PresentedDialog({ label, onClose, overlay, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const overlayProps = useOverlay('dialog', onClose);
  useScreenReaderAnnouncement(label);

  return (
    <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={styles.backdrop}>
      <View role="dialog" aria-modal aria-label={label} style={styles.dialog} {...overlayProps}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.card}>{children}</View>
        </ScrollView>
      </View>
      {overlay ? (
        <View aria-hidden style={styles.overlay}>
          {overlay}
        </View>
      ) : null}
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, spacing }) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  dialog: { flex: 1 },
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
