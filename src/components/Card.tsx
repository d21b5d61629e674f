import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../context/ThemeContext';
import { AppPressable } from './AppPressable';

interface CardProps {
  /** `feature` leads a screen, `paper` holds Arabic text, `muted` sits on a white surface. */
  variant?: 'regular' | 'feature' | 'paper' | 'muted';
  /** Makes the whole card one button, so `children` must then contain no control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  variant = 'regular',
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];

  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <AppPressable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </AppPressable>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  card: { gap: spacing.sm, padding: sizes.cardPadding, backgroundColor: colors.surface },
  regular: { borderRadius: radii.lg, boxShadow: shadows.card },
  feature: { borderRadius: radii.xl, boxShadow: shadows.card },
  paper: {
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.paperBorder,
    backgroundColor: colors.paper,
  },
  muted: { borderRadius: radii.lg, backgroundColor: colors.background },
}));
