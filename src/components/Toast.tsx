import type { ReactElement } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../context/ThemeContext';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

const TOAST_ICONS = {
  success: { icon: 'checkmark', tone: 'green' },
  error: { icon: 'alert', tone: 'red' },
} as const;

export interface ToastProps {
  kind: keyof typeof TOAST_ICONS;
  message: string;
}

/** Appears at the top, clear of the keyboard and footers, and lets touches pass through. */
export function Toast({ kind, message }: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Animated.View
      testID="toast"
      role={kind === 'error' ? 'alert' : 'status'}
      entering={FadeInUp}
      style={[styles.toast, { top: insets.top + spacing.xs }]}
    >
      <IconTile round size={32} {...TOAST_ICONS[kind]} />
      <AppText color="onInverseSurface" style={styles.message}>
        {message}
      </AppText>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.overlay,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
