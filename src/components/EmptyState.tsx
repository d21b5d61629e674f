import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Illustration, type IllustrationName } from './Illustration';
import { useIsShortScreen } from './useIsShortScreen';

const CIRCLE_SIZES = { compact: 76, short: 88, regular: 148 };

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  /** Says what to do next. */
  message?: string;
  /** A smaller form for a card, a section or a sheet. */
  compact?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  compact = false,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const screenSize = useIsShortScreen() ? 'short' : 'regular';
  const circleSize = CIRCLE_SIZES[compact ? 'compact' : screenSize];

  return (
    <View style={[styles.container, !compact && styles[screenSize]]}>
      <View style={[styles.circle, { width: circleSize, height: circleSize }]}>
        <Illustration name={illustration} size={circleSize * 0.6} />
      </View>
      <AppText role="heading" variant={compact ? 'bodyStrong' : 'title'} align="center">
        {title}
      </AppText>
      {message ? (
        <AppText
          variant={compact ? 'caption' : 'body'}
          color="textSecondary"
          align="center"
          style={styles.message}
        >
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ radii, spacing, tones }) => ({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  short: { flexGrow: 1, paddingVertical: spacing.sm },
  regular: { flexGrow: 1, gap: spacing.md, paddingVertical: spacing.xxl },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: tones.brand.tint,
  },
  message: { maxWidth: 300 },
  actions: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.md },
}));
